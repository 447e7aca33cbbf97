import { SERVER_URL } from '../../config/server.js';
import { device } from './device.js';
import { haptics } from './haptics.js';
import { imageCache } from './imageCache.js';
import { network } from './network.js';
import Pager from './Pager.jsx';
import { photos } from './photos.js';
import { secureStore } from './secureStore.js';
import { share } from './share.js';
import { storage } from './storage.js';
import WebView from './WebView.jsx';

export const nativeServices = {
  serverUrl: SERVER_URL,
  device,
  haptics,
  imageCache,
  network,
  photos,
  secureStore,
  share,
  storage,
  Pager,
  WebView,
};
