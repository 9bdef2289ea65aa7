import assert from 'node:assert/strict';
import { join } from 'node:path';
import { buildBundle } from './bundles.mjs';
import { NODE_MODULES, runCommand } from './environment.mjs';

const HOST_NAME = `${process.platform}-${process.arch}`;

/** Undefined on a host for which the Hermes packages have no binary, such as Linux on Arm. */
const BINARY_DIRECTORY = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
}[HOST_NAME];

export async function checkCompilation(platform, bundlePath) {
  if (BINARY_DIRECTORY === undefined) {
    console.log(`${platform}: skipped hermesc, which has no binary for ${HOST_NAME}`);
    return;
  }
  const hermescPath = join(NODE_MODULES, 'hermes-compiler/hermesc', BINARY_DIRECTORY, 'hermesc');
  // Optimization finds no further errors and multiplies the compile time.
  await runCommand(hermescPath, '-emit-binary', '-w', '-O0', `-out=${bundlePath}.hbc`, bundlePath);
  console.log(`${platform}: compiled to Hermes bytecode`);
}

export async function checkOnHermes(outputDirectory) {
  if (BINARY_DIRECTORY === undefined) {
    console.log(`hermes: skipped the VM, which has no binary for ${HOST_NAME}`);
    return;
  }
  const entryPath = join(import.meta.dirname, 'hermes-entry.ts');
  const { bundlePath } = await buildBundle({ platform: 'android', entryPath, outputDirectory });
  const hermesPath = join(NODE_MODULES, 'hermes-engine-cli', BINARY_DIRECTORY, 'hermes');
  assert.deepEqual(JSON.parse(await runCommand(hermesPath, '-w', bundlePath)), {
    titles: ['산', '산', '山'],
    stats: { distanceM: 1001, movingSec: 1200, maxAltM: 500 },
    searchResults: ['북한산', '북한산', 'Pedraforça'],
  });
  console.log('hermes: GPX import, track statistics and search returned the expected results');
}
