module.exports = (api) => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Metro evaluates a module on first use (inline requires). Jest gets the same behavior here,
      // so a test file transforms and evaluates only the modules that it reaches.
      api.env('test') ? { lazyImportExportTransform: () => true } : {},
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
});
