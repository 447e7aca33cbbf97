// Who is signed in on this device.
import { z } from 'zod';
import { create } from 'zustand';
import { userSchema } from '@sarsarti/rules/schemas/account.js';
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

/** Runs `action` now for a member. For a guest, opens Sign-in and runs it after sign-in. */
export function requireMember(action) {
  if (getMember()) action();
  else useSignInRequest.setState({ request: { onSignedIn: action } });
}

export function handleRejectedToken() {
  useCredentials.setState({ token: null });
  useSignInRequest.setState({ request: { isSessionExpired: true } });
  platform.secureStore.clearToken().catch(console.warn);
}

/** Runs at launch, after the stores are loaded and before any request. */
export async function loadCredentials() {
  const [deviceId, token] = await Promise.all([
    platform.device.getId(),
    platform.secureStore.getToken(),
  ]);
  useCredentials.setState({ deviceId, token });
}

export const sessionSubject = { stores: [useStoredUser] };
