import {
  convertBsToAd,
  FIRST_BS_YEAR,
  getMonthLengths,
  LAST_BS_YEAR,
} from '@sarsarti/rules/bikramSambat.js';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import i18n from '../../../i18n/index.js';

export function describeCalendarRange(corrections) {
  const { language } = i18n;
  const formatInAd = (bsDate) => formatAdDate(convertBsToAd(bsDate, corrections), language);
  const lastDay = getMonthLengths(LAST_BS_YEAR, corrections).at(-1);
  return i18n.t('calendar.outOfRange', {
    firstYear: localizeDigits(FIRST_BS_YEAR, language),
    lastYear: localizeDigits(LAST_BS_YEAR, language),
    firstDate: formatInAd({ year: FIRST_BS_YEAR, month: 1, day: 1 }),
    lastDate: formatInAd({ year: LAST_BS_YEAR, month: 12, day: lastDay }),
  });
}
