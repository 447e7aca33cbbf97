// The release entry point: the app with the phone's native services.
import { AppRegistry } from 'react-native';
import { createApp } from './App.jsx';
import { name as appName } from './app.json';
import { nativeServices } from './src/services/native/index.js';

const App = createApp(nativeServices);

AppRegistry.registerComponent(appName, () => App);
