const { mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(require('../../metro.config'), {
  // One worker runs in the calling process, so all bundles share the transformer's results and
  // V8 optimizes Babel only once.
  maxWorkers: 1,
  transformerPath: require.resolve('./transformer'),
  // Renaming `require` in each module changes no behavior, and takes a Babel pass.
  transformer: { unstable_renameRequire: false },
  reporter: { update() {} },
});
