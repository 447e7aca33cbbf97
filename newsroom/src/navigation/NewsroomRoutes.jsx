import { LoadingOverlay, Modal, Text } from '@mantine/core';
import { Navigate, Route, Routes } from 'react-router';
import { hasPermission } from '@sarsarti/rules/roles.js';
import SignInForm from '../screens/auth/SignInForm.jsx';
import SignInScreen from '../screens/auth/SignInScreen.jsx';
import { signOut, useSession } from '../state/session.js';
import { DESKS } from './desks/index.js';
import NewsroomLayout from './NewsroomLayout.jsx';

// Above the desks' own dialogs.
const SIGN_IN_Z_INDEX = 300;

export default function NewsroomRoutes() {
  const { user, isExpired, isLoading } = useSession();
  if (isLoading) return <LoadingOverlay visible />;
  if (!user || !hasPermission(user.role, 'staff')) return <SignInScreen user={user} />;

  const desks = DESKS.filter((desk) => hasPermission(user.role, desk.permission));
  return (
    <NewsroomLayout key={user.id} user={user} desks={desks.filter((desk) => desk.label)}>
      <Routes>
        {desks.map(({ path, Screen }) => (
          <Route key={path} path={path} element={<Screen />} />
        ))}
        <Route path="*" element={<Navigate to={desks[0].path} replace />} />
      </Routes>
      <Modal
        opened={isExpired}
        title="Sign in again"
        zIndex={SIGN_IN_Z_INDEX}
        closeOnClickOutside={false}
        closeOnEscape={false}
        closeButtonProps={{ 'aria-label': 'Sign out' }}
        onClose={signOut}
      >
        <Text c="secondary" mb="sm">
          Your session has ended. What you typed is still here.
        </Text>
        <SignInForm initialAddress={user.address} />
      </Modal>
    </NewsroomLayout>
  );
}
