import { Modal, Text } from '@mantine/core';
import { signOut } from '../../state/session.js';
import SignInForm from './SignInForm.jsx';

// Above the desks' own dialogs.
const Z_INDEX = 300;

export default function SessionExpiredDialog({ user, isOpen }) {
  return (
    <Modal
      opened={isOpen}
      title="Sign in again"
      zIndex={Z_INDEX}
      closeOnEscape={false}
      closeButtonProps={{ 'aria-label': 'Sign out' }}
      onClose={signOut}
    >
      <Text c="secondary" mb="sm">
        Your session has ended. What you typed is still here.
      </Text>
      <SignInForm initialAddress={user.address} />
    </Modal>
  );
}
