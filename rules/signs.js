// The 12 signs. Readers in Nepal find theirs by the first syllable of their name.

export const SIGN_DETAILS = {
  aries: { en: 'Aries', ne: 'मेष', roman: 'Mesh', syllables: 'चू चे चो ला ली लू ले लो अ' },
  taurus: { en: 'Taurus', ne: 'वृष', roman: 'Brish', syllables: 'इ उ ए ओ वा वी वू वे वो' },
  gemini: { en: 'Gemini', ne: 'मिथुन', roman: 'Mithun', syllables: 'का की कू घ ङ छ के को हा' },
  cancer: { en: 'Cancer', ne: 'कर्कट', roman: 'Karkat', syllables: 'ही हू हे हो डा डी डू डे डो' },
  leo: { en: 'Leo', ne: 'सिंह', roman: 'Simha', syllables: 'मा मी मू मे मो टा टी टू टे' },
  virgo: { en: 'Virgo', ne: 'कन्या', roman: 'Kanya', syllables: 'टो पा पी पू ष ण ठ पे पो' },
  libra: { en: 'Libra', ne: 'तुला', roman: 'Tula', syllables: 'रा री रू रे रो ता ती तू ते' },
  scorpio: { en: 'Scorpio', ne: 'वृश्चिक', roman: 'Brishchik', syllables: 'तो ना नी नू ने नो या यी यू' },
  sagittarius: {
    en: 'Sagittarius',
    ne: 'धनु',
    roman: 'Dhanu',
    syllables: 'ये यो भा भी भू धा फा ढा भे',
  },
  capricorn: { en: 'Capricorn', ne: 'मकर', roman: 'Makar', syllables: 'भो जा जी खी खू खे खो गा गी' },
  aquarius: { en: 'Aquarius', ne: 'कुम्भ', roman: 'Kumbha', syllables: 'गू गे गो सा सी सू से सो दा' },
  pisces: { en: 'Pisces', ne: 'मीन', roman: 'Meen', syllables: 'दी दू थ झ ञ दे दो चा ची' },
};

export const SIGNS = Object.keys(SIGN_DETAILS);

/** Formats a sign as "Simha · Leo" in English and as "सिंह राशि" in Nepali. */
export function formatSign(sign, language) {
  const { en, ne, roman } = SIGN_DETAILS[sign];
  return language === 'ne' ? `${ne} राशि` : `${roman} · ${en}`;
}

/** Returns the reading of `sign` in `language`, else in the other language, else null. */
export function selectReading(readings, { sign, language }) {
  const signReadings = readings.filter((reading) => reading.sign === sign);
  return signReadings.find((reading) => reading.language === language) ?? signReadings[0] ?? null;
}

export const countSigns = (readings) => new Set(readings.map((reading) => reading.sign)).size;

export const getReadingKey = ({ sign, language }) => `${sign}:${language}`;
