// Fakes of the native side of each library, so that a test runs the library's real JavaScript.
// Import this module before anything that loads one of the libraries.
import { NativeModules } from 'react-native';

const storedValues = new Map();

export const nativeModules = {
  ImageResizer: {},
  ReactNativeFs: {
    getConstants: () => ({ CachesDirectoryPath: '/cache', DocumentDirectoryPath: '/documents' }),
    downloadFile: jest.fn(async () => ({ statusCode: 200 })),
    mkdir: jest.fn(async () => {}),
    moveFile: jest.fn(async () => {}),
    readDir: jest.fn(async () => []),
    writeFile: jest.fn(async () => {}),
    unlink: jest.fn(async () => {}),
  },
  RNAsyncStorage: {
    getKeys: async () => [...storedValues.keys()],
    getValues: async (databaseName, keys) =>
      keys.map((key) => ({ key, value: storedValues.get(key) ?? null })),
    setValues: jest.fn(async (databaseName, entries) => {
      for (const { key, value } of entries) storedValues.set(key, value);
    }),
    removeValues: async (databaseName, keys) => keys.forEach((key) => storedValues.delete(key)),
  },
  RNCNetInfo: {
    addListener() {},
    removeListeners() {},
    configure() {},
    getCurrentState: async () => ({ type: 'cellular', isConnected: true }),
  },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 360, height: 640 },
        insets: { top: 24, right: 0, bottom: 16, left: 0 },
      },
    }),
  },
  RNCWebViewModule: {},
  RNDeviceInfo: {
    addListener() {},
    removeListeners() {},
    getUniqueId: async () => 'dd96dec43fb81c97',
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: { getConstants: () => ({}), resetGenericPasswordForOptions: async () => true },
  RNLocalize: { getLocales: jest.fn(() => [{ languageCode: 'en' }]) },
  RNShare: { getConstants: () => ({}), open: jest.fn(async () => ({ success: true })) },
  RNViewShot: { captureRef: jest.fn() },
};

Object.assign(NativeModules, nativeModules);
