// Runs every step of a phone release build that needs neither the Android SDK nor Xcode.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildBundle, checkDebugBundleUrl, checkModules } from './bundles.mjs';
import { APP_DIRECTORY, PLATFORMS } from './environment.mjs';
import { checkCompilation, checkOnHermes } from './hermes.mjs';
import { checkLaunch } from './launch.mjs';
import { checkAutolinking, checkCodegen } from './libraries.mjs';

const entryPath = join(APP_DIRECTORY, 'index.js');
const outputDirectory = mkdtempSync(join(tmpdir(), 'check-native-'));

try {
  await checkAutolinking();
  await checkCodegen(outputDirectory);
  await checkDebugBundleUrl();
  for (const platform of PLATFORMS) {
    const bundle = await buildBundle({ platform, entryPath, outputDirectory });
    checkModules(platform, bundle.modulePaths);
    await checkCompilation(platform, bundle.bundlePath);
    await checkLaunch(platform, bundle);
  }
  await checkOnHermes(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
