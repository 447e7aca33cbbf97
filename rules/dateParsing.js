// Parses BS and AD dates as editors type them and as spreadsheets rewrite them.
import { convertBsToAd, getMonthLengths, LAST_BS_YEAR } from './bikramSambat.js';
import { AD_MONTH_NAMES, BS_MONTH_NAMES } from './dateFormats.js';
import { addDays } from './nepalTime.js';
import { toAsciiDigits } from './numbers.js';

// BS runs 56 or 57 years ahead of AD, so the year of a recent date identifies its calendar.
const FIRST_INFERRED_BS_YEAR = 2060;
const FIRST_AD_YEAR = 1944;
const EXCEL_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 60;

const BS_MONTH_PATTERNS = [
  /^([bv]a[iy]?sh?a+kh?a?|[वब]ै[शस]ाख)$/,
  /^(jy?e(sh?)?th?a?|जेठ|(ज्ये|जे)ष्[ठट])$/,
  /^(a+sh?a+(rh?|dh?a?)|असार|[अआ][षस]ाढ)$/,
  /^(sh?ra+[wv]an|sa+(un|wan)|साउन|श्रा[वब]ण)$/,
  /^(bha+d(ra|au)|भदौ|भाद्र)$/,
  /^(ash?oj|a+sh?[wv]in|असोज|[अआ]श्विन)$/,
  /^(ka+[rt]?tika?|का(त्|र्)?तिक)$/,
  /^(mang?sh?ir|marga?|(मं|मङ्|मङ)[सश][िी]र|मार्ग)$/,
  /^(p(ou|au|u|oo)sh?a?|प[ुूौ][सषश])$/,
  /^(ma+gha?|माघ)$/,
  /^((f|ph)a+l?guna?|फा(ल्)?गु[नण])$/,
  /^(chait(ra)?|चैत(्र)?)$/,
];

const TIME_SUFFIX = /[t\s]\s*\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?$/;
const MIDNIGHT_UTC_SUFFIX = /t00:00:00(\.0+)?(z|\+00:00)$/;
const BS_ERA = /\bb\.?s\b\.?|[वब]ि\.?\s?सं\.?|साल/;
const AD_ERA = /\ba\.?d\b\.?|सन्/;
const FILLER_WORD = /^(st|nd|rd|th|of|साल|गते|.+[बव]ार|(sun|mon|tue|wed|thu|fri|sat)[a-z]*)$/;

const FORMAT_HINT = 'Write it as 2083-09-23, 23 Poush 2083 or 2027-01-07.';

const normalizeDateText = (text) => toAsciiDigits(text).normalize('NFC').toLowerCase().trim();

function splitTokens(text) {
  const dateText = [MIDNIGHT_UTC_SUFFIX, TIME_SUFFIX, BS_ERA, AD_ERA].reduce(
    (remainder, pattern) => remainder.replace(pattern, ' '),
    normalizeDateText(text),
  );
  const tokens = dateText.match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  return tokens.filter((token) => !FILLER_WORD.test(token));
}

/** Describes tokens as letters: Y for four digits, N for one or two, W for a word. */
function describeShape(tokens) {
  const describeToken = (token) => {
    if (!/^\d/.test(token)) return 'W';
    return { 1: 'N', 2: 'N', 4: 'Y' }[token.length] ?? token.length;
  };
  return tokens.map(describeToken).join('');
}

function findMonth(word) {
  const bsIndex = BS_MONTH_PATTERNS.findIndex((pattern) => pattern.test(word));
  if (bsIndex >= 0) return { month: bsIndex + 1, calendar: 'bs' };
  // An AD month name does not fix the calendar: Excel rewrites BS 2083-09-23 as 23-Sep-2083.
  const adIndex = AD_MONTH_NAMES.en.findIndex(
    (name, index) =>
      (word.length >= 3 && name.toLowerCase().startsWith(word)) ||
      AD_MONTH_NAMES.ne[index] === word,
  );
  return adIndex >= 0 ? { month: adIndex + 1 } : null;
}

function readNamedMonthParts(tokens, shape) {
  const [year, word, day] = ['Y', 'W', 'N'].map((letter) => tokens[shape.indexOf(letter)]);
  const month = findMonth(word);
  if (!month) return { problem: `has an unknown month, "${word}". ${FORMAT_HINT}` };
  return { year: Number(year), day: Number(day), ...month };
}

function readYearLastParts([first, second, year], dateOrder) {
  if (first > 12 || first === second) return { year, month: second, day: first };
  if (second > 12 || dateOrder === 'month-first') return { year, month: first, day: second };
  if (dateOrder === 'day-first') return { year, month: second, day: first };
  return { problem: `is ambiguous: the month may be ${first} or ${second}. ${FORMAT_HINT}` };
}

function readParts(text, dateOrder) {
  const tokens = text.length > MAX_DATE_LENGTH ? [] : splitTokens(text);
  const numbers = tokens.map(Number);
  const shape = describeShape(tokens);

  if (shape === '5') return readParts(addDays(EXCEL_EPOCH, numbers[0]));
  if (shape === '8') return readParts(tokens[0].replace(/(....)(..)/, '$1-$2-'));
  if (shape === 'YNN') return { year: numbers[0], month: numbers[1], day: numbers[2] };
  if (shape === 'NNY') return readYearLastParts(numbers, dateOrder);
  if (['NWY', 'WNY', 'YWN'].includes(shape)) return readNamedMonthParts(tokens, shape);
  if (['NNN', 'NWN', 'WNN', 'NW', 'WN'].includes(shape)) {
    return { problem: `needs a four-digit year. ${FORMAT_HINT}` };
  }
  return { problem: `is not a date. ${FORMAT_HINT}` };
}

function resolveBsDate({ year, month, day }, corrections) {
  const date = convertBsToAd({ year, month, day }, corrections);
  if (date) return { date, calendar: 'bs' };
  const monthLengths = getMonthLengths(year, corrections);
  if (!monthLengths)
    return { problem: `is outside the calendar, which ends in ${LAST_BS_YEAR} BS.` };
  const monthName = BS_MONTH_NAMES.en[month - 1];
  if (!monthName) return { problem: `does not exist: there is no month ${month}.` };
  return { problem: `does not exist: ${monthName} ${year} has ${monthLengths[month - 1]} days.` };
}

function resolveAdDate({ year, month, day }) {
  if (year < FIRST_AD_YEAR) return { problem: `is before ${FIRST_AD_YEAR}. ${FORMAT_HINT}` };
  const instant = new Date(Date.UTC(year, month - 1, day));
  if (instant.getUTCMonth() !== month - 1) return { problem: 'does not exist.' };
  return { date: instant.toISOString().slice(0, 10), calendar: 'ad' };
}

function resolveDate(text, { corrections, dateOrder }) {
  const parts = readParts(text, dateOrder);
  if (parts.problem) return parts;
  const normalizedText = normalizeDateText(text);
  const isBs =
    parts.calendar === 'bs' ||
    BS_ERA.test(normalizedText) ||
    (parts.year >= FIRST_INFERRED_BS_YEAR && !AD_ERA.test(normalizedText));
  return isBs ? resolveBsDate(parts, corrections) : resolveAdDate(parts);
}

/**
 * Returns `{ date, calendar }`, where `date` is the Gregorian YYYY-MM-DD and `calendar` ('bs' or
 * 'ad') is the one that `text` uses, or `{ problem }`. `dateOrder` comes from `detectDateOrder`.
 */
export function parseDate(text, options = {}) {
  const result = resolveDate(text, options);
  if (!result.problem) return result;
  return { problem: `"${[...text].slice(0, MAX_DATE_LENGTH).join('')}" ${result.problem}` };
}

/**
 * Returns 'day-first' or 'month-first' when the year-last dates among `texts` prove one order, as
 * 23/9/2083 does, and null when they prove neither or both.
 */
export function detectDateOrder(texts) {
  const yearLastDates = texts
    .filter((text) => text.length <= MAX_DATE_LENGTH)
    .map(splitTokens)
    .filter((tokens) => describeShape(tokens) === 'NNY');
  const hasDayFirst = yearLastDates.some(([first]) => Number(first) > 12);
  const hasMonthFirst = yearLastDates.some(([, second]) => Number(second) > 12);
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'day-first' : 'month-first';
}
