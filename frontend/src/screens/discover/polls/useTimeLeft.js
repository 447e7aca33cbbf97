import { formatDuration } from '../../../i18n/relativeTime.js';
import { useLocale } from '../../../i18n/useLocale.js';
import { useNowMs } from '../../../state/clock.js';

/** Returns a text such as "Closes in 6 h", or null without a `poll`. */
export function useTimeLeft(poll) {
  const { t } = useLocale();
  const nowMs = useNowMs();
  if (!poll) return null;
  return t('polls.closesIn', { duration: formatDuration(Date.parse(poll.closesAt) - nowMs) });
}
