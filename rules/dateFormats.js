// Month and weekday names and the date formats of both languages.
import { getWeekday } from './nepalTime.js';
import { localizeDigits } from './numbers.js';

const splitNames = (names) => names.split(' ');

export const BS_MONTH_NAMES = {
  en: splitNames(
    'Baisakh Jestha Asar Shrawan Bhadra Asoj Kartik Mangsir Poush Magh Falgun Chaitra',
  ),
  ne: splitNames('वैशाख जेठ असार साउन भदौ असोज कात्तिक मंसिर पुस माघ फागुन चैत'),
};

export const AD_MONTH_NAMES = {
  en: splitNames(
    'January February March April May June July August September October November December',
  ),
  ne: splitNames('जनवरी फेब्रुअरी मार्च अप्रिल मे जुन जुलाई अगस्ट सेप्टेम्बर अक्टोबर नोभेम्बर डिसेम्बर'),
};

export const WEEKDAY_NAMES = {
  en: splitNames('Sunday Monday Tuesday Wednesday Thursday Friday Saturday'),
  ne: splitNames('आइतबार सोमबार मंगलबार बुधबार बिहीबार शुक्रबार शनिबार'),
};

export const SHORT_WEEKDAY_NAMES = {
  en: splitNames('Sun Mon Tue Wed Thu Fri Sat'),
  ne: splitNames('आइत सोम मंगल बुध बिही शुक्र शनि'),
};

/** Splits a YYYY-MM-DD date of either calendar into `{ year, month, day }`. */
export function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Joins the parts of a date of either calendar into YYYY-MM-DD. */
export function joinDate({ year, month, day }) {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

export function formatWeekday(adDate, language) {
  return WEEKDAY_NAMES[language][getWeekday(adDate)];
}

/** Formats a BS month as "Poush 2083". */
export function formatBsMonth({ year, month }, language) {
  return localizeDigits(`${BS_MONTH_NAMES[language][month - 1]} ${year}`, language);
}

/** Formats a BS date as "23 Poush 2083". */
export function formatBsDate({ year, month, day }, language) {
  return localizeDigits(`${day} ${BS_MONTH_NAMES[language][month - 1]} ${year}`, language);
}

/** Formats a YYYY-MM-DD date as "7 January 2027". */
export function formatAdDate(adDate, language) {
  const { year, month, day } = splitDate(adDate);
  return localizeDigits(`${day} ${AD_MONTH_NAMES[language][month - 1]} ${year}`, language);
}

// Printed Nepali calendars give the Gregorian dates in English, so these two take no language.

const getShortAdMonthName = (month) => AD_MONTH_NAMES.en[month - 1].slice(0, 3);

/** Formats the day of a YYYY-MM-DD date as "7", or as "Jan 1" when it starts a month. */
export function formatAdDay(adDate) {
  const { month, day } = splitDate(adDate);
  return day === 1 ? `${getShortAdMonthName(month)} 1` : String(day);
}

/** Formats the months of two YYYY-MM-DD dates as "Dec 2026 – Jan 2027". */
export function formatAdMonthRange(startDate, endDate) {
  return [startDate, endDate]
    .map(splitDate)
    .map(({ year, month }) => `${getShortAdMonthName(month)} ${year}`)
    .join(' – ');
}
