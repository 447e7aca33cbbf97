import { useState } from 'react';
import { View } from 'react-native';
import {
  isPhoneNumber,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@sarsarti/rules/schemas/account.js';
import CodeField from '../../components/account/CodeField.jsx';
import ActionButton from '../../components/ActionButton.jsx';
import TextLink from '../../components/TextLink.jsx';
import Typography from '../../components/Typography.jsx';
import { translateError } from '../../i18n/errors.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useSendCode, useSignIn } from '../../state/authentication.js';
import { showToast } from '../../state/toasts.js';
import { createStyleHook } from '../../theme/theme.js';
import { useCountdown } from '../../utils/useCountdown.js';
import SignInStep from './SignInStep.jsx';

const RESEND_DELAY_SECONDS = 30;

export default function CodeStep({ address, termsAcceptedAt, onChangeAddress }) {
  const styles = useStyles();
  const { t } = useLocale();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const signIn = useSignIn();
  const sendCode = useSendCode();
  const method = isPhoneNumber(address) ? 'phone' : 'email';
  const isCodeRejected = signIn.error?.code === 'invalid_code';

  function submitCode(completeCode) {
    signIn.mutate(
      { credential: { address, code: completeCode }, termsAcceptedAt },
      // After a network failure the code stays in the cells, ready for a retry.
      { onError: (error) => error.code === 'invalid_code' && setCode('') },
    );
  }

  function changeCode(newCode) {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    signIn.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  }

  function handleCodeResent() {
    setCode('');
    signIn.reset();
    restartCountdown();
    showToast(t('auth.codeResent'));
  }

  return (
    <SignInStep
      title={t('auth.enterCode')}
      message={t('auth.codeSent', { address, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      error={sendCode.error ?? (isCodeRejected ? null : signIn.error)}
      footer={
        <ActionButton
          label={t('auth.verify')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeField
        label={t('auth.code')}
        value={code}
        isInvalid={isCodeRejected}
        onChange={changeCode}
      />
      <View>
        <Typography variant="caption" aria-live="polite" color={isCodeRejected ? 'red' : 'muted'}>
          {isCodeRejected ? translateError(signIn.error) : t(`auth.${method}.deliveryHint`)}
        </Typography>
        <View style={styles.links}>
          <TextLink label={t(`auth.${method}.change`)} onPress={onChangeAddress} />
          <TextLink
            label={
              remainingSeconds > 0
                ? t('auth.resendIn', { seconds: remainingSeconds })
                : t('auth.resend')
            }
            disabled={remainingSeconds > 0 || sendCode.isPending}
            onPress={() => sendCode.mutate(address, { onSuccess: handleCodeResent })}
          />
        </View>
      </View>
    </SignInStep>
  );
}

const useStyles = createStyleHook(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
}));
