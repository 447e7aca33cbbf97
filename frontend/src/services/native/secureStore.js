import * as Keychain from 'react-native-keychain';

const service = 'com.sarsarti.app.session';

export const secureStore = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  setToken: (token) =>
    Keychain.setGenericPassword('session', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearToken: () => Keychain.resetGenericPassword({ service }),
};
