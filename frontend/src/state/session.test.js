import { installPlatform } from '../services/platform.js';
import {
  getMember,
  isSessionExpired,
  loadCredentials,
  storeSession,
  useCredentials,
  useSignInRequest,
  useStoredUser,
} from './session.js';

const user = { id: 'member-1' };
const keychainError = new Error('The keystore is unavailable');
let secureStore;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  secureStore = {
    getToken: jest.fn().mockResolvedValue('stored-token'),
    setToken: jest.fn().mockResolvedValue(),
    clearToken: jest.fn().mockResolvedValue(),
  };
  installPlatform({
    secureStore,
    device: { getId: async () => 'device-1' },
    storage: { setItem: async () => {} },
  });
  useStoredUser.setState({ user: null });
  useCredentials.setState({ token: null });
  useSignInRequest.setState({ request: null });
});

test('a launch restores the stored member', async () => {
  useStoredUser.setState({ user });
  await loadCredentials();
  expect(getMember()).toBe(user);
});

test('a fresh install discards a token left in the keychain', async () => {
  await loadCredentials();
  expect(secureStore.clearToken).toHaveBeenCalled();
  expect(useCredentials.getState().token).toBeNull();
});

test('a fresh install launches when the keychain cannot be cleared', async () => {
  secureStore.clearToken.mockRejectedValue(keychainError);
  await expect(loadCredentials()).resolves.toBeUndefined();
});

test('an unreadable keychain opens Sign-in and keeps the stored member', async () => {
  useStoredUser.setState({ user });
  secureStore.getToken.mockRejectedValue(keychainError);
  await loadCredentials();
  expect(isSessionExpired()).toBe(true);
  expect(useSignInRequest.getState().request).not.toBeNull();
});

test('sign-in succeeds when the keychain cannot be written', async () => {
  secureStore.setToken.mockRejectedValue(keychainError);
  await storeSession({ token: 'new-token', user });
  expect(getMember()).toBe(user);
});
