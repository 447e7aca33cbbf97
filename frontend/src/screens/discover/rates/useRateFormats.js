import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import { BS_MONTH_NAMES, formatAdDate, formatBsDate } from '@sarsarti/rules/dateFormats.js';
import { toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { formatPrice } from '@sarsarti/rules/rates/prices.js';
import { useLocale } from '../../../i18n/useLocale.js';
import { useBsCorrections } from '../../../state/calendar.js';
import { useToday } from '../../../state/clock.js';

/** Returns the locale, with the formatters that the rate screens share. Times are Nepal's. */
export function useRateFormats() {
  const { t, language } = useLocale();
  const today = useToday();
  const corrections = useBsCorrections();

  /** Formats an instant as "15 Asoj", with the year only if it is not the current one. */
  function formatShortDate(instant) {
    const bsDate = convertAdToBs(toNepalDate(instant), corrections);
    if (!bsDate) return formatAdDate(toNepalDate(instant), language);
    if (bsDate.year !== convertAdToBs(today, corrections)?.year)
      return formatBsDate(bsDate, language);
    return localizeDigits(`${bsDate.day} ${BS_MONTH_NAMES[language][bsDate.month - 1]}`, language);
  }

  return {
    t,
    language,
    formatShortDate,
    formatLongDate: (instant) =>
      `${formatAdDate(toNepalDate(instant), language)} (${formatShortDate(instant)})`,
    formatTime: (instant) => localizeDigits(toNepalTime(instant), language),
    formatPrice: (price, kind) => formatPrice(price, kind, language),
    getName: (rate) => (language === 'ne' ? rate.nepaliLabel : rate.label),
    isToday: (instant) => toNepalDate(instant) === today,
  };
}
