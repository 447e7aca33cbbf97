enum HolidayScope {
  national
  regional
  community
  women
  education
  disability
}

/// The month lengths of a Bikram Sambat year that an editor confirmed.
model BsYear {
  year         Int   @id
  monthLengths Int[]
}

/// Keyed by BS date (YYYY-MM-DD), as the government announces holidays, so that correcting a month
/// length does not move an event to another BS day.
model CalendarEvent {
  id        String       @id @default(uuid(7))
  bsDate    String
  nameEn    String
  nameNe    String
  scope     HolidayScope
  isHoliday Boolean

  @@unique([bsDate, nameEn])
}

/// The lunar day: 1 to 15 waxing, 16 to 30 waning.
model Tithi {
  bsDate String @id
  number Int
}

/// The weekdays (0 is Sunday) that are off from `startsOn` until the next rule starts.
model DayOffRule {
  startsOn DateTime @id @db.Date
  weekdays Int[]
}
