import StatusMessage from '../../components/StatusMessage.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { openSignIn, useMember } from '../../state/session.js';

/** Renders `children` for a member, and for a guest `message` with a way to sign in. */
export default function MemberGate({ message, children }) {
  const { t } = useLocale();
  if (useMember()) return children;
  return (
    <StatusMessage
      icon="account-group-outline"
      title={t('community.guestTitle')}
      message={message}
      action={{ label: t('auth.signIn'), onPress: () => openSignIn() }}
    />
  );
}
