// After a session expires the member's data is still on the device. Leaving Sign-in then would show
// it to a guest, so this clears it first, and asks if that would lose unsent work.
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { hasUnsentChanges, switchToGuest } from '../../state/authentication.js';

export default function GuestSwitchGuard({ onSwitched }) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  async function continueAsGuest() {
    setIsConfirming(false);
    await switchToGuest();
    onSwitched();
  }

  usePreventRemove(true, () => {
    if (hasUnsentChanges()) setIsConfirming(true);
    else continueAsGuest();
  });

  return (
    <ConfirmSheet
      isOpen={isConfirming}
      title={t('auth.guestSwitch.title')}
      message={t('auth.guestSwitch.message')}
      confirmLabel={t('auth.guestSwitch.confirm')}
      onConfirm={continueAsGuest}
      onClose={() => setIsConfirming(false)}
    />
  );
}
