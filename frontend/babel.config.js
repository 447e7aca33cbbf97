module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['SERVER_HOST'] }],
  ],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
