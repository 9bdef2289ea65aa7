const { readBuildSettings, resolveServerUrl } = require('./scripts/build-settings');

module.exports = (api) => {
  const serverUrl = resolveServerUrl(readBuildSettings(), { isRelease: api.env('production') });
  // Metro evaluates a module on first use (inline requires). Jest gets the same behavior here, so
  // a test file transforms and evaluates only the modules that it reaches.
  const presetOptions = api.env('test') ? { lazyImportExportTransform: () => true } : {};
  return {
    presets: [['module:@react-native/babel-preset', presetOptions]],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        test: (filePath) => filePath === require.resolve('./register-app.js'),
        plugins: [['transform-define', { 'process.env.APP_SERVER_URL': serverUrl }]],
      },
    ],
  };
};
