const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { SERVER_HOST = '' } = process.env;
if (!/^[a-z\d.-]*$/.test(SERVER_HOST)) {
  throw new Error(
    `SERVER_HOST must be a host name such as news.example.com, not "${SERVER_HOST}".`,
  );
}

// Metro checks a flag's path against a nested package.json instead of the package's own, and warns
// about each one. Node resolves it to the same file without the warning.
function resolveRequest(context, moduleName, platform) {
  if (moduleName.startsWith('country-flag-icons/')) {
    return { type: 'sourceFile', filePath: require.resolve(moduleName) };
  }
  return context.resolveRequest(context, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds the hoisted node_modules and the rules workspace.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines SERVER_HOST, so a transform cached under another value must not be reused.
  cacheVersion: `SERVER_HOST=${SERVER_HOST}`,
  resolver: { resolveRequest },
});
