import { translateError } from '../i18n/errors.js';
import { useLocale } from '../i18n/useLocale.js';
import StatusMessage from './StatusMessage.jsx';

/** The state of a screen whose request failed and that has nothing cached. */
export default function LoadFailure({ error, title, onRetry }) {
  const { t } = useLocale();
  const isNetworkError = error.code === 'network';
  return (
    <StatusMessage
      icon={isNetworkError ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title ?? (isNetworkError ? t('common.offlineTitle') : t('common.errorTitle'))}
      message={translateError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
