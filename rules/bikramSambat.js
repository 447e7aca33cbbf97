// Conversion between Gregorian dates (YYYY-MM-DD) and Bikram Sambat dates ({ year, month, day }).
// `corrections` maps a BS year to the 12 month lengths that an editor confirmed for it.
import { dateConfigMap } from 'nepali-date-converter';
import { addDays, countDaysBetween } from './nepalTime.js';

const DEFAULT_MONTH_LENGTHS = Object.fromEntries(
  Object.entries(dateConfigMap).map(([year, months]) => [year, Object.values(months)]),
);
const TABLE_YEARS = Object.keys(DEFAULT_MONTH_LENGTHS).map(Number);

export const FIRST_BS_YEAR = Math.min(...TABLE_YEARS);
export const LAST_BS_YEAR = Math.max(...TABLE_YEARS);

// 1 Baisakh 2000, the first day of the table.
const FIRST_AD_DATE = '1943-04-14';

const sumLengths = (lengths) => lengths.reduce((total, length) => total + length, 0);

/** Returns the 12 month lengths of `year`, or undefined outside the table. */
export function getMonthLengths(year, corrections = {}) {
  return corrections[year] ?? DEFAULT_MONTH_LENGTHS[year];
}

/** Returns null for a date outside the table. */
export function convertAdToBs(adDate, corrections) {
  let remainingDays = countDaysBetween(FIRST_AD_DATE, adDate);
  for (let year = FIRST_BS_YEAR; remainingDays >= 0; year += 1) {
    const monthLengths = getMonthLengths(year, corrections);
    if (!monthLengths) break;
    for (const [monthIndex, length] of monthLengths.entries()) {
      if (remainingDays < length) return { year, month: monthIndex + 1, day: remainingDays + 1 };
      remainingDays -= length;
    }
  }
  return null;
}

/** Returns null for a date that does not exist or is outside the table. */
export function convertBsToAd({ year, month, day }, corrections) {
  const monthLengths = getMonthLengths(year, corrections);
  const isValidDay = day >= 1 && day <= monthLengths?.[month - 1];
  if (!isValidDay) return null;

  let dayOffset = sumLengths(monthLengths.slice(0, month - 1)) + day - 1;
  for (let earlierYear = FIRST_BS_YEAR; earlierYear < year; earlierYear += 1) {
    dayOffset += sumLengths(getMonthLengths(earlierYear, corrections));
  }
  return addDays(FIRST_AD_DATE, dayOffset);
}
