// A debug build requests /index.bundle, which Metro resolves against projectRoot.
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../frontend/metro.config.js');

module.exports = mergeConfig(appConfig, { projectRoot: __dirname });
