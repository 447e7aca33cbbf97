// Browser versions of frontend/src/services/native.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { imageCache } from './imageCache.js';
import Pager from './Pager.jsx';
import { photos } from './photos.js';
import { share } from './share.js';
import WebView from './WebView.jsx';

const device = {
  async getId() {
    if (!localStorage.getItem('deviceId')) localStorage.setItem('deviceId', crypto.randomUUID());
    return localStorage.getItem('deviceId');
  },
  getLanguageCode: () => navigator.language.split('-')[0],
};

const haptics = {
  playTap: () => navigator.vibrate?.(8),
  playSuccess: () => navigator.vibrate?.([10, 60, 10]),
};

const network = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    reportStatus();
  },
};

const secureStore = {
  getToken: async () => localStorage.getItem('sessionToken'),
  setToken: async (token) => localStorage.setItem('sessionToken', token),
  clearToken: async () => localStorage.removeItem('sessionToken'),
};

export const browserServices = {
  device,
  haptics,
  imageCache,
  network,
  photos,
  secureStore,
  share,
  storage: AsyncStorage,
  Pager,
  WebView,
};
