enum Sign {
  aries
  taurus
  gemini
  cancer
  leo
  virgo
  libra
  scorpio
  sagittarius
  capricorn
  aquarius
  pisces
}

model Horoscope {
  date     DateTime @db.Date
  sign     Sign
  language Language
  text     String

  @@id([date, sign, language])
}

/// An editor's replacement for the computed score and notes of a pair, with signA <= signB.
model Compatibility {
  signA  Sign
  signB  Sign
  score  Int
  noteEn String
  noteNe String

  @@id([signA, signB])
}
