// Conversion between Gregorian dates (YYYY-MM-DD) and Bikram Sambat dates ({ year, month, day }).
// `corrections` maps a BS year to the 12 month lengths that an editor confirmed for it.
import { dateConfigMap } from 'nepali-date-converter';
import { addDays, countDaysBetween } from './nepalTime.js';

const DEFAULT_MONTH_LENGTHS = Object.fromEntries(
  Object.entries(dateConfigMap).map(([year, months]) => [year, Object.values(months)]),
);
export const TABLE_YEARS = Object.keys(DEFAULT_MONTH_LENGTHS).map(Number);

export const FIRST_BS_YEAR = Math.min(...TABLE_YEARS);
export const LAST_BS_YEAR = Math.max(...TABLE_YEARS);

// The table's later years are projections until an editor confirms them.
export const LAST_SETTLED_BS_YEAR = 2083;

// 1 Baisakh 2000, the first day of the table.
const FIRST_AD_DATE = '1943-04-14';
const NO_CORRECTIONS = {};

const yearOffsetsByCorrections = new WeakMap();

export const sumLengths = (lengths) => lengths.reduce((total, length) => total + length, 0);

/** Returns the 12 month lengths of `year`, or undefined outside the table. */
export function getMonthLengths(year, corrections = NO_CORRECTIONS) {
  return corrections[year] ?? DEFAULT_MONTH_LENGTHS[year];
}

export function isYearConfirmed(year, corrections = NO_CORRECTIONS) {
  return year <= LAST_SETTLED_BS_YEAR || year in corrections;
}

// Returns the days from FIRST_AD_DATE to the start of each year and to the end of the table. The
// result is memoized because every story card converts a date.
function getYearOffsets(corrections = NO_CORRECTIONS) {
  if (!yearOffsetsByCorrections.has(corrections)) {
    const offsets = [0];
    for (const [index, year] of TABLE_YEARS.entries()) {
      offsets.push(offsets[index] + sumLengths(getMonthLengths(year, corrections)));
    }
    yearOffsetsByCorrections.set(corrections, offsets);
  }
  return yearOffsetsByCorrections.get(corrections);
}

/** Returns null for a date outside the table. */
export function convertAdToBs(adDate, corrections) {
  const dayOffset = countDaysBetween(FIRST_AD_DATE, adDate);
  const yearOffsets = getYearOffsets(corrections);
  const yearIndex = yearOffsets.findIndex((offset) => offset > dayOffset) - 1;
  if (yearIndex < 0) return null;

  const year = FIRST_BS_YEAR + yearIndex;
  const monthLengths = getMonthLengths(year, corrections);
  let month = 1;
  let day = dayOffset - yearOffsets[yearIndex] + 1;
  while (day > monthLengths[month - 1]) {
    day -= monthLengths[month - 1];
    month += 1;
  }
  return { year, month, day };
}

/** Returns null for a date that does not exist or is outside the table. */
export function convertBsToAd({ year, month, day }, corrections) {
  const monthLengths = getMonthLengths(year, corrections);
  const isValidDay = Number.isInteger(day) && day >= 1 && day <= monthLengths?.[month - 1];
  if (!isValidDay) return null;

  const yearOffset = getYearOffsets(corrections)[year - FIRST_BS_YEAR];
  const monthOffset = sumLengths(monthLengths.slice(0, month - 1));
  return addDays(FIRST_AD_DATE, yearOffset + monthOffset + day - 1);
}

/** Returns the `{ year, month }` that is `monthCount` months later, or null outside the table. */
export function addBsMonths({ year, month }, monthCount) {
  const monthIndex = year * 12 + month - 1 + monthCount;
  const result = { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
  return getMonthLengths(result.year) ? result : null;
}
