module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // `.env` also holds the server's secrets; only this value may reach the app.
    ['module:react-native-dotenv', { allowlist: ['SERVER_URL'], quiet: true }],
  ],
};
