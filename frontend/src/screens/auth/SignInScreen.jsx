// Sign-in in three steps: the address with the Terms, the code, and a name for a new member.
import { useEffect, useState } from 'react';
import { getNowMs } from '../../state/clock.js';
import {
  getMember,
  isSessionExpired,
  useMember,
  useSignInRequest,
  useStoredUser,
} from '../../state/session.js';
import AddressStep from './AddressStep.jsx';
import CodeStep from './CodeStep.jsx';
import GuestSwitchGuard from './GuestSwitchGuard.jsx';
import NameStep from './NameStep.jsx';

/** Resumes the action that opened Sign-in once the screen has closed, if it ended in a session. */
function useResumeRequestedAction() {
  const [request] = useState(useSignInRequest.getState().request);
  useEffect(() => {
    useSignInRequest.setState({ request: null });
    return () => {
      if (getMember()) request?.onSignedIn?.();
    };
  }, [request]);
}

export default function SignInScreen({ navigation }) {
  const member = useMember();
  const [expiredUser] = useState(useStoredUser.getState().user);
  const [hasSwitchedToGuest, setHasSwitchedToGuest] = useState(false);
  const [step, setStep] = useState('address');
  const [address, setAddress] = useState(expiredUser?.address ?? '');
  const [termsAcceptedAt, setTermsAcceptedAt] = useState(null);
  useResumeRequestedAction();

  const needsName = member?.displayName === '' && member.status === 'active';
  if (needsName && step !== 'name') setStep('name');
  if (!member && step === 'name') setStep('address');

  const isComplete = hasSwitchedToGuest || (member !== null && !needsName);
  const hasReaderChanged = expiredUser !== null && expiredUser.id !== member?.id;
  useEffect(() => {
    if (!isComplete) return;
    // The screens underneath, such as a half-filled form, belong to the previous member.
    if (hasReaderChanged) navigation.popToTop();
    else navigation.goBack();
  }, [isComplete, hasReaderChanged, navigation]);

  function handleCodeSent(recipientAddress) {
    setAddress(recipientAddress);
    setStep('code');
  }

  return (
    <>
      {step === 'address' && (
        <AddressStep
          initialAddress={address}
          hasAcceptedTerms={termsAcceptedAt !== null}
          onAcceptanceChange={(isAccepted) =>
            setTermsAcceptedAt(isAccepted ? new Date(getNowMs()).toISOString() : null)
          }
          onCodeSent={handleCodeSent}
        />
      )}
      {step === 'code' && (
        <CodeStep
          address={address}
          termsAcceptedAt={termsAcceptedAt}
          onChangeAddress={() => setStep('address')}
        />
      )}
      {step === 'name' && <NameStep />}
      {isSessionExpired() && <GuestSwitchGuard onSwitched={() => setHasSwitchedToGuest(true)} />}
    </>
  );
}
