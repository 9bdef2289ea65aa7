const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./scripts/build-settings');

const WORKSPACE_ROOT = path.resolve(__dirname, '../..');

/** The app imports these and @hookform/resolvers requires them, which would bundle both builds. */
const DUAL_BUILD_PACKAGE_NAMES = ['react-hook-form', 'valibot'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(WORKSPACE_ROOT, 'node_modules'), path.join(WORKSPACE_ROOT, 'packages')],
  // Babel inlines this value, and Metro's cache key would not include it.
  cacheVersion: `APP_SERVER_URL=${readBuildSettings().APP_SERVER_URL}`,
  resolver: {
    resolveRequest(context, moduleName, platform) {
      const isESMImport = context.isESMImport || DUAL_BUILD_PACKAGE_NAMES.includes(moduleName);
      return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
    },
  },
  server: {
    // A lazy debug bundle fetches each import() by its path from the project root, and a URL cannot
    // reach the hoisted node_modules above it. react-native-camera-kit loads its view that way.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
});
