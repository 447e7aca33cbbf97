// The entry point of a debug build: the phone's native services, local push and a placeholder ad.
import { AppRegistry } from 'react-native';
import { createApp } from '../../frontend/App.jsx';
import { name as appName } from '../../frontend/app.json';
import { nativeServices } from '../../frontend/src/services/native/index.js';
import { createLocalPushService } from '../standIns/localPushService.js';
import { createPlaceholderAdSlot } from '../standIns/placeholderAdSlot.jsx';

// Exposed so that the React Native DevTools console can drive a stand-in.
globalThis.standIns = { adSlot: createPlaceholderAdSlot(), push: createLocalPushService() };

const App = createApp({ ...nativeServices, ...globalThis.standIns });
AppRegistry.registerComponent(appName, () => App);
