// The browser entry point: the app through react-native-web, with browser services.
// `window.previewSettings` is `{ serverUrl, standIns }`, set by the dev server or by a test.
import { AppRegistry } from 'react-native';
import { createApp } from '../../frontend/App.jsx';
import { createStandIns } from '../standIns/index.js';
import { browserServices } from './services/index.js';

const { serverUrl, standIns: standInNames } = window.previewSettings;

// React Native has this function, but Safari does not.
window.requestIdleCallback ??= (callback) => setTimeout(callback);

// Exposed so that the browser console and tests can drive a stand-in.
window.standIns = createStandIns(standInNames);

const App = createApp({ ...browserServices, ...window.standIns, serverUrl });
AppRegistry.registerComponent('Sarsarti', () => App);
AppRegistry.runApplication('Sarsarti', { rootTag: document.getElementById('root') });
