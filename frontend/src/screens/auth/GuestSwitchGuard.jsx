// After a session expires the member's data is still on the device. Leaving Sign-in then would show
// it to a guest, so this clears it first, and asks if that would lose unsent work.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { hasUnsentChanges, switchToGuest } from '../../state/authentication.js';

export default function GuestSwitchGuard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  async function continueAsGuest(navigationAction) {
    setBlockedAction(null);
    await switchToGuest();
    navigation.dispatch(navigationAction);
  }

  usePreventRemove(true, ({ data }) => {
    if (hasUnsentChanges()) setBlockedAction(data.action);
    else continueAsGuest(data.action);
  });

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('auth.guestSwitch.title')}
      message={t('auth.guestSwitch.message')}
      confirmLabel={t('auth.guestSwitch.confirm')}
      onConfirm={() => continueAsGuest(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
