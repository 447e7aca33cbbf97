import Notice from '../../components/Notice.jsx';
import { useLocale } from '../../i18n/useLocale.js';

/** Warns that the scores on screen may be stale. The offline banner covers a network error. */
export default function RefreshWarning({ error }) {
  const { t } = useLocale();
  if (!error || error.code === 'network') return null;
  return <Notice tone="warning">{t('matches.refreshFailed')}</Notice>;
}
