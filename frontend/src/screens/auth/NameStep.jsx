import NameField, { useNameForm } from '../../components/account/NameField.jsx';
import ActionButton from '../../components/ActionButton.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useUpdateProfile } from '../../state/profile.js';
import SignInStep from './SignInStep.jsx';

export default function NameStep() {
  const { t } = useLocale();
  const { control, handleSubmit } = useNameForm('');
  const updateProfile = useUpdateProfile();
  const submitName = handleSubmit((values) => updateProfile.mutate(values));

  return (
    <SignInStep
      title={t('auth.welcome')}
      message={t('auth.askName')}
      error={updateProfile.error}
      footer={
        <ActionButton
          label={t('auth.continue')}
          isLoading={updateProfile.isPending}
          onPress={submitName}
        />
      }
    >
      <NameField control={control} autoFocus onSubmitEditing={submitName} />
    </SignInStep>
  );
}
