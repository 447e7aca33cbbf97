import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { codeRequestSchema, isPhoneNumber } from '@sarsarti/rules/schemas/account.js';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import ActionButton from '../../components/ActionButton.jsx';
import CheckboxRow from '../../components/form/CheckboxRow.jsx';
import FormField from '../../components/form/FormField.jsx';
import SegmentedChoice from '../../components/form/SegmentedChoice.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useSendCode } from '../../state/authentication.js';
import { useServerConfig } from '../../state/serverConfig.js';
import { isSessionExpired } from '../../state/session.js';
import SignInStep from './SignInStep.jsx';
import TermsSummary from './TermsSummary.jsx';

const INPUT_PROPS_BY_METHOD = {
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '98XXXXXXXX' },
};

export default function AddressStep({
  initialAddress,
  hasAcceptedTerms,
  onAcceptanceChange,
  onCodeSent,
}) {
  const { t, language } = useLocale();
  const isPhoneAvailable = useServerConfig()?.isPhoneSignInAvailable;
  const [selectedMethod, setSelectedMethod] = useState(
    initialAddress && isPhoneNumber(initialAddress) ? 'phone' : 'email',
  );
  const method = isPhoneAvailable ? selectedMethod : 'email';
  const sendCode = useSendCode();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { address: initialAddress },
    resolver: zodResolver(codeRequestSchema, getParseOptions(language)),
  });
  const { field, fieldState } = useController({ control, name: 'address' });

  const submitAddress = handleSubmit(({ address }) =>
    sendCode.mutate(address, { onSuccess: () => onCodeSent(address) }),
  );

  function changeMethod(newMethod) {
    if (newMethod !== method) reset({ address: '' });
    setSelectedMethod(newMethod);
  }

  return (
    <SignInStep
      title={t('auth.signIn')}
      message={isSessionExpired() ? t('auth.sessionExpired') : t('auth.introduction')}
      error={sendCode.error}
      footer={
        <>
          <CheckboxRow
            label={t('auth.acceptTerms')}
            isChecked={hasAcceptedTerms}
            onChange={onAcceptanceChange}
          />
          <ActionButton
            label={t('auth.signInWithCode')}
            disabled={!hasAcceptedTerms}
            isLoading={sendCode.isPending}
            onPress={submitAddress}
          />
        </>
      }
    >
      {isPhoneAvailable && (
        <SegmentedChoice
          label={t('auth.method')}
          options={Object.keys(INPUT_PROPS_BY_METHOD).map((value) => ({
            value,
            label: t(`auth.${value}.name`),
          }))}
          value={method}
          onChange={changeMethod}
        />
      )}
      <FormField
        {...INPUT_PROPS_BY_METHOD[method]}
        label={t(`auth.${method}.label`)}
        hint={t(`auth.${method}.hint`)}
        value={field.value}
        error={fieldState.error?.message}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={field.onChange}
        onSubmitEditing={hasAcceptedTerms && !sendCode.isPending ? submitAddress : undefined}
      />
      <TermsSummary />
    </SignInStep>
  );
}
