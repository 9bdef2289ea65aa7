import assert from 'node:assert/strict';
import { basename, join, relative } from 'node:path';
import { loadConfig, runBuild } from 'metro';
import { WORKSPACE_ROOT } from './environment.mjs';

const METRO_CONFIG_PATH = join(import.meta.dirname, 'metro.config.js');

const FORBIDDEN_MODULE_PATTERNS = [
  /^apps\/(server|mobile\/(dev|scripts|test))\//,
  /^packages\/[^/]+\/test\//,
  /node_modules\/(better-sqlite3|maplibre-gl|react-dom|react-native-web)\//,
  // The CommonJS builds, which would duplicate the ES modules.
  /node_modules\/(react-hook-form|valibot)\/.*\.cjs/,
];

/** The libraries that react-native.config.js does not link on a platform. They throw at import. */
const UNLINKED_LIBRARY_PATTERNS = {
  android: /@react-native-community\/push-notification-ios\//,
  ios: /@react-native-firebase\//,
};

/** Builds a release bundle, unminified as Gradle and Xcode do for Hermes. */
export async function buildBundle({ platform, entryPath, outputDirectory }) {
  Object.assign(process.env, { NODE_ENV: 'production', APP_SERVER_URL: 'https://api.example.com' });
  const config = await loadConfig({ config: METRO_CONFIG_PATH });
  const bundlePath = join(outputDirectory, `${basename(entryPath)}.${platform}.js`);
  const { map } = await runBuild(config, {
    entry: entryPath,
    platform,
    dev: false,
    minify: false,
    out: bundlePath,
  });
  // Polyfills precede the entry in `sources`; from the entry on, the index is the module ID.
  const { sources } = JSON.parse(map);
  const modulePaths = sources
    .slice(sources.indexOf(entryPath))
    .map((path) => relative(WORKSPACE_ROOT, path).replaceAll('\\', '/'));
  return { bundlePath, modulePaths };
}

export function checkModules(platform, modulePaths) {
  const patterns = [...FORBIDDEN_MODULE_PATTERNS, UNLINKED_LIBRARY_PATTERNS[platform]];
  const forbiddenPaths = modulePaths.filter((path) =>
    patterns.some((pattern) => pattern.test(path)),
  );
  assert.equal(modulePaths[0], 'apps/mobile/index.js');
  assert.ok(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );
  console.log(`${platform}: bundled ${modulePaths.length} modules`);
}

export async function checkDebugBundleUrl() {
  const { server } = await loadConfig({ config: METRO_CONFIG_PATH });
  const url = server.rewriteRequestUrl('/dev/phone-entry.bundle?dev=true&lazy=true');
  assert.doesNotMatch(url, /lazy=true/, 'A lazy debug bundle cannot load the camera view');
}
