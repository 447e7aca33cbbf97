// Month and weekday names and the date formats of both languages.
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

/** Formats a BS date as "23 Poush 2083". */
export function formatBsDate({ year, month, day }, language) {
  return localizeDigits(`${day} ${BS_MONTH_NAMES[language][month - 1]} ${year}`, language);
}

/** Formats a YYYY-MM-DD date as "7 January 2027". */
export function formatAdDate(adDate, language) {
  const [year, month, day] = adDate.split('-').map(Number);
  return localizeDigits(`${day} ${AD_MONTH_NAMES[language][month - 1]} ${year}`, language);
}
