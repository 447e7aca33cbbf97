// Packages that ship ES modules or Flow types, which Jest must pass through Babel.
const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native',
  '@[^/]+/react-native',
  '@react-navigation',
  'country-flag-icons',
  'thumbhash',
];

module.exports = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.jsx?$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  testTimeout: 60_000,
};
