const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds the hoisted node_modules and the rules workspace.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines SERVER_HOST, so a transform cached under another value must not be reused.
  cacheVersion: `SERVER_HOST=${process.env.SERVER_HOST}`,
});
