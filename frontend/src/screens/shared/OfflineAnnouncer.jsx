// Every mounted screen has its own offline banner, so the announcement is made once, at the root.
import { useLocale } from '../../i18n/useLocale.js';
import { useIsOffline } from '../../state/connectivity.js';
import { useIosLiveRegion } from '../../utils/useAnnouncement.js';

export default function OfflineAnnouncer() {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  useIosLiveRegion([isOffline && t('common.offlineBanner')]);
  return null;
}
