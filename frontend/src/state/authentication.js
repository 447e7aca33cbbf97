// Signing in, signing out and deleting the account: the changes of member that every subject follows.
import { useMutation } from '@tanstack/react-query';
import {
  deleteAccount,
  postCodeRequest,
  postSignIn,
  postSignOut,
} from '../services/api/account.js';
import { syncSubjects } from './lifecycle.js';
import { queryClient } from './queryClient.js';
import { clearSession, isSessionExpired, storeSession, useStoredUser } from './session.js';
import { subjects } from './subjects.js';

const hasUnsentChanges = () => subjects.some((subject) => subject.hasUnsentChanges?.());

async function clearMemberData() {
  if (isSessionExpired()) {
    const { user } = useStoredUser.getState();
    subjects.forEach((subject) => subject.stashUnsentChanges?.(user.id));
  }
  // Subjects are called while the member is still current, and one failure does not stop the rest.
  const cleanups = subjects.map(async (subject) => subject.clearMemberData?.());
  clearSession();
  // A request in flight carries the member's token. Static queries are never refetched, so they stay.
  const cancellation = queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
  await Promise.allSettled([...cleanups, cancellation]);
}

function reloadServerData() {
  queryClient.invalidateQueries();
  syncSubjects();
}

/** Removes the session and the member's data from the device, without contacting the server. */
export async function switchToGuest() {
  await clearMemberData();
  reloadServerData();
}

export function signOut() {
  // Sign-out also works offline: the server then ends the session at the next PUT /device.
  postSignOut().catch(() => {});
  return switchToGuest();
}

/** Returns false, and stays signed in, if some changes could not be sent. */
async function syncAndSignOut() {
  if (hasUnsentChanges()) await syncSubjects();
  if (hasUnsentChanges()) return false;
  await signOut();
  return true;
}

async function signIn({ credential, termsAcceptedAt }) {
  const session = await postSignIn({ credential, termsAcceptedAt });
  const previousUser = useStoredUser.getState().user;
  if (previousUser && previousUser.id !== session.user.id) await clearMemberData();
  await storeSession(session);
  await Promise.allSettled(
    subjects.map((subject) => subject.restoreUnsentChanges?.(session.user.id)),
  );
  reloadServerData();
}

export const useSendCode = () => useMutation({ mutationFn: postCodeRequest });
export const useSignIn = () => useMutation({ mutationFn: signIn });
export const useSyncAndSignOut = () => useMutation({ mutationFn: syncAndSignOut });
export const useDeleteAccount = ({ onSuccess }) =>
  useMutation({ mutationFn: () => deleteAccount().then(switchToGuest), onSuccess });
