import { LoadingOverlay } from '@mantine/core';
import { Navigate, Route, Routes } from 'react-router';
import { hasPermission } from '@sarsarti/rules/roles.js';
import SessionExpiredDialog from '../screens/auth/SessionExpiredDialog.jsx';
import SignInScreen from '../screens/auth/SignInScreen.jsx';
import { useSession } from '../state/session.js';
import { DESK_GROUPS, HOME_DESK } from './desks.js';
import NewsroomLayout from './NewsroomLayout.jsx';

export default function NewsroomRoutes() {
  const { user, isExpired, isLoading } = useSession();
  if (isLoading) return <LoadingOverlay visible />;
  if (!user || !hasPermission(user.role, 'staff')) return <SignInScreen user={user} />;

  const deskGroups = DESK_GROUPS.filter((group) => hasPermission(user.role, group.permission));
  const desks = deskGroups.flatMap((group) => group.desks);
  return (
    <>
      <NewsroomLayout key={user.id} user={user} deskGroups={deskGroups}>
        <Routes>
          {desks.map(({ path, Screen }) => (
            <Route key={path} path={path} element={<Screen />} />
          ))}
          <Route path="*" element={<Navigate to={HOME_DESK.path} replace />} />
        </Routes>
      </NewsroomLayout>
      <SessionExpiredDialog user={user} isOpen={isExpired} />
    </>
  );
}
