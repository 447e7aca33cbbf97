// Who is signed in on this device. authentication.js signs members in and out.
import { z } from 'zod';
import { create } from 'zustand';
import { userSchema } from '@sarsarti/rules/schemas/account.js';
import { fetchAccount } from '../services/api/account.js';
import { platform } from '../services/platform.js';
import { createPersistedStore } from './persistedStore.js';

export const useStoredUser = createPersistedStore(
  'session',
  z.object({ user: userSchema.nullable().catch(null) }),
);
export const useCredentials = create(() => ({ token: null, deviceId: null }));

/** The navigator opens Sign-in whenever `request` is replaced. */
export const useSignInRequest = create(() => ({ request: null }));

/** Returns the signed-in User, or null for a guest. */
export function getMember() {
  return useCredentials.getState().token ? useStoredUser.getState().user : null;
}

export function useMember() {
  const hasToken = useCredentials((credentials) => credentials.token !== null);
  return useStoredUser((stored) => (hasToken ? stored.user : null));
}

export const useIsSuspended = () => useMember()?.status === 'suspended';

/** Whether the device holds the data of a member who has no valid token. */
export function isSessionExpired() {
  return useStoredUser.getState().user !== null && getMember() === null;
}

export function openSignIn(onSignedIn) {
  useSignInRequest.setState({ request: { onSignedIn } });
}

/** Runs `action` now for a member. For a guest, opens Sign-in and runs it after sign-in. */
export function requireMember(action) {
  if (getMember()) action();
  else openSignIn(action);
}

/** If the keychain fails, the session still lasts until the app closes. */
export async function storeSession({ token, user }) {
  await platform.secureStore.setToken(token).catch(console.warn);
  useStoredUser.setState({ user });
  useCredentials.setState({ token });
}

/** Ignores a late response about a member who has since signed out. */
export function updateStoredUser(user) {
  if (getMember()?.id === user.id) useStoredUser.setState({ user });
}

export function markMemberSuspended() {
  updateStoredUser({ ...getMember(), status: 'suspended' });
}

function clearToken() {
  useCredentials.setState({ token: null });
  platform.secureStore.clearToken().catch(console.warn);
}

export function clearSession() {
  useStoredUser.setState({ user: null });
  clearToken();
}

/** Keeps the stored user, which identifies the owner of the drafts and unsent changes. */
export function handleRejectedToken() {
  clearToken();
  openSignIn();
}

/** Runs at launch, after the stores are loaded and before any request. */
export async function loadCredentials() {
  useCredentials.setState({ deviceId: await platform.device.getId() });
  if (useStoredUser.getState().user === null) {
    // The iOS keychain outlives an uninstall, so a fresh install can contain an old token.
    clearToken();
    return;
  }
  const token = await platform.secureStore.getToken().catch(console.warn);
  if (token) useCredentials.setState({ token });
  else openSignIn();
}

export const sessionSubject = {
  stores: [useStoredUser],
  async sync() {
    if (!getMember()) return;
    const userBeforeRequest = getMember();
    const user = await fetchAccount();
    // A sign-out or a profile edit made during the request is newer than its response.
    if (getMember() === userBeforeRequest) useStoredUser.setState({ user });
  },
};
