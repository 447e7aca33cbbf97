import ActionButton from '../../components/ActionButton.jsx';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { signOut, useSyncAndSignOut } from '../../state/authentication.js';

export default function SignOutButton() {
  const { t } = useLocale();
  const { data: isSignedOut, isPending, mutate, reset } = useSyncAndSignOut();
  return (
    <>
      <ActionButton
        variant="secondary"
        icon="logout"
        label={t('profile.signOut')}
        isLoading={isPending}
        onPress={mutate}
      />
      <ConfirmSheet
        isOpen={isSignedOut === false}
        title={t('profile.unsent.title')}
        message={t('profile.unsent.message')}
        confirmLabel={t('profile.unsent.confirm')}
        onConfirm={signOut}
        onClose={reset}
      />
    </>
  );
}
