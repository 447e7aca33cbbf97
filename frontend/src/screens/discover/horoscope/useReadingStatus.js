import { selectReading } from '@sarsarti/rules/signs.js';
import { useLocale } from '../../../i18n/useLocale.js';
import { useTodayReadings } from '../../../state/horoscope.js';

/**
 * Returns today's `reading` of `sign`, and a `statusText` that is null while loading. With a null
 * `sign`, the status is that of any sign.
 */
export function useReadingStatus(sign) {
  const { t, language } = useLocale();
  const { data: readings, error } = useTodayReadings();
  if (!readings) return { reading: null, statusText: error ? t('horoscope.notDownloaded') : null };

  const reading = selectReading(readings, { sign, language });
  const isPublished = sign ? reading !== null : readings.length > 0;
  return { reading, statusText: isPublished ? t('horoscope.ready') : t('horoscope.notPublished') };
}
