import { isYearConfirmed } from '@sarsarti/rules/bikramSambat.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import Notice from '../../../components/Notice.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useBsCorrections } from '../../../state/calendar.js';

/** Renders nothing for a confirmed year. */
export default function ProvisionalNotice({ year }) {
  const { t, language } = useLocale();
  const corrections = useBsCorrections();
  if (isYearConfirmed(year, corrections)) return null;
  return (
    <Notice tone="warning">
      {t('calendar.provisional', { year: localizeDigits(year, language) })}
    </Notice>
  );
}
