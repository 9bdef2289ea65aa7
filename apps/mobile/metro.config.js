const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./scripts/build-settings');

const workspaceRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(workspaceRoot, 'node_modules'), path.join(workspaceRoot, 'packages')],
  // Babel inlines this value, and Metro's cache key would not include it.
  cacheVersion: `APP_SERVER_URL=${readBuildSettings().APP_SERVER_URL}`,
});
