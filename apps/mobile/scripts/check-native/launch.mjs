import assert from 'node:assert/strict';
import { join } from 'node:path';
import { runCommand } from './environment.mjs';

/** Large tables and libraries that the first screen must not evaluate. */
const LAZY_MODULE_PATTERNS = [
  /\/generated\/geoid\.json$/,
  /\/audiobooks\/stories\//,
  /\/multi-byte\.encodings\.json$/,
  /node_modules\/(@shopify\/react-native-skia|geomagnetism|ical\.js|proj4)\//,
];

export async function checkLaunch(platform, { bundlePath, modulePaths }) {
  // Like Hermes, these flags make V8 interpret bytecode that was compiled before the launch.
  const nodeFlags = ['--jitless', '--no-expose-wasm', '--no-lazy'];
  const scriptPath = join(import.meta.dirname, 'run-bundle.mjs');
  const { texts, errors, moduleIds, cpuTimeMs } = JSON.parse(
    await runCommand(process.execPath, ...nodeFlags, scriptPath, bundlePath),
  );
  assert.deepEqual(errors, []);
  assert.ok(texts.includes('Hike'), `The first screen has no Hike tab: ${texts.join(', ')}`);

  const eagerPaths = moduleIds
    .map((moduleId) => modulePaths[moduleId])
    .filter((path) => LAZY_MODULE_PATTERNS.some((pattern) => pattern.test(path)));
  assert.ok(eagerPaths.length === 0, `The launch evaluates ${eagerPaths.join(', ')}`);
  console.log(`${platform}: launched with ${moduleIds.length} modules in ${cpuTimeMs} ms of CPU`);
}
