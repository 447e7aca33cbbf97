import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';
import MenuRow from '../../components/MenuRow.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useDeleteAccount } from '../../state/authentication.js';
import { showToast } from '../../state/toasts.js';

export default function DeleteAccountRow() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useDeleteAccount({
    onSuccess() {
      navigation.goBack();
      showToast(t('profile.deletion.done'));
    },
  });

  function openConfirmation() {
    deleteAccount.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <MenuRow
        icon="trash-can-outline"
        label={t('profile.deletion.label')}
        isDestructive
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('profile.deletion.title')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.confirm')}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={deleteAccount.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
