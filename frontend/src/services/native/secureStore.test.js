import * as Keychain from 'react-native-keychain';
import { secureStore } from './secureStore.js';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'com.sarsarti.app.session';

test('stores the token for this device only', async () => {
  await secureStore.setToken('token');
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('reads the token', async () => {
  Keychain.getGenericPassword.mockResolvedValue({ password: 'token' });
  expect(await secureStore.getToken()).toBe('token');
});

test('reads null from an empty keychain', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);
  expect(await secureStore.getToken()).toBeNull();
});

test('clears the entry that it wrote', async () => {
  await secureStore.clearToken();
  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
