const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { SERVER_HOST = '' } = process.env;
if (!/^[a-z\d.-]*$/.test(SERVER_HOST)) {
  throw new Error(
    `SERVER_HOST must be a host name such as news.example.com, not "${SERVER_HOST}".`,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds the hoisted node_modules and the rules workspace.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines SERVER_HOST, so a transform cached under another value must not be reused.
  cacheVersion: `SERVER_HOST=${SERVER_HOST}`,
});
