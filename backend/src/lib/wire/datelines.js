// Removes the place and date with which news outlets open a story.

const NEPALI_WORD = String.raw`[\u0900-\u0963()/\u200c-\u200d]+`;
const NEPALI_MONTH =
  '(?:[बव]ैशाख|जेठ|ज्?य?ेष्ठ|असार|आषाढ|साउन|श्रावण|भदौ|भाद्र|असोज|आश्विन|का[तर]्तिक|मंसिर|मङ्सिर|पु[सष]|पौष|माघ|फागुन|फाल्गुन|चैत|चैत्र)';
const NEPALI_DAY = '[०-९0-9]{1,2}';
const NEPALI_DATE = `(?:${NEPALI_DAY} ?${NEPALI_MONTH}|${NEPALI_MONTH} ?${NEPALI_DAY})(?:,? [०-९0-9]{4})?(?: गते)?`;

const ENGLISH_MONTHS = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';
const ENGLISH_DAY = String.raw`\.? \d{1,2}(?:, \d{4})?(?!\d)`;
const UPPERCASE_PLACE = '[A-Z]{3,}(?:[ /-][A-Z]+){0,2}';

const AGENCY = String.raw`(?: ?\([^)]{2,20}\))?`;
const SEPARATOR = `${AGENCY}(?: ?[।|:–—]| -+ )`;

const DATELINE_PATTERNS = [
  // १ भदौ, काठमाडौं ।
  `${NEPALI_DATE} ?, ?${NEPALI_WORD}(?: ${NEPALI_WORD}){0,2}${SEPARATOR}`,
  // काठमाडौँ, भदौ १० गते । A byline may precede the place, with or without a space.
  `${NEPALI_WORD}(?: ${NEPALI_WORD}){0,5} ?, ?${NEPALI_DATE}${SEPARATOR}`,
  // पोखरा ।
  `${NEPALI_WORD}${SEPARATOR}`,
  // KATHMANDU, AUGUST 21, which may run into the first word.
  `${UPPERCASE_PLACE}, (?:${ENGLISH_MONTHS.toUpperCase()})[A-Z]*${ENGLISH_DAY}(?:${SEPARATOR})?`,
  // Kathmandu, Aug. 21:
  `[A-Z][A-Za-z]+(?: [A-Z][A-Za-z]+){0,2}, (?:${ENGLISH_MONTHS})[a-z]*${ENGLISH_DAY}${SEPARATOR}`,
  // POKHARA (RSS) —
  `${UPPERCASE_PLACE}${SEPARATOR}`,
];

const DATELINE = new RegExp(`^(?:${DATELINE_PATTERNS.join('|')}) ?`);

/** `text` must have single spaces and no line breaks. */
export const removeDateline = (text) => text.replace(DATELINE, '');
