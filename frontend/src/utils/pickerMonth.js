// The month that a date picker shows, in either calendar. Dates are Gregorian YYYY-MM-DD.
import { convertAdToBs, getMonthLengths } from '@sarsarti/rules/bikramSambat.js';
import { AD_MONTH_NAMES, BS_MONTH_NAMES } from '@sarsarti/rules/dateFormats.js';
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';

function describeAdDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return { year, month, day, dayCount, monthNames: AD_MONTH_NAMES };
}

function describeBsDate(date, bsCorrections) {
  const { year, month, day } = convertAdToBs(date, bsCorrections);
  const dayCount = getMonthLengths(year, bsCorrections)[month - 1];
  return { year, month, day, dayCount, monthNames: BS_MONTH_NAMES };
}

/** Returns the `title` and `dates` of the month that contains `date`. `calendar` is "bs" or "ad". */
export function getPickerMonth(date, { calendar, language, bsCorrections }) {
  const { year, month, day, dayCount, monthNames } =
    calendar === 'bs' ? describeBsDate(date, bsCorrections) : describeAdDate(date);
  return {
    title: localizeDigits(`${monthNames[language][month - 1]} ${year}`, language),
    dates: Array.from({ length: dayCount }, (_, index) => addDays(date, index + 1 - day)),
  };
}
