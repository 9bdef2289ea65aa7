// Runs every step of a phone release build that needs neither the Android SDK nor Xcode.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';
import { promisify } from 'node:util';

const APP_DIRECTORY = join(import.meta.dirname, '../..');
const WORKSPACE_ROOT = join(APP_DIRECTORY, '../..');
const NODE_MODULES = join(WORKSPACE_ROOT, 'node_modules');
const CLI_PATH = join(NODE_MODULES, 'react-native/cli.js');
const BINARY_DIRECTORY = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
  process.platform
];
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_MODULE_PATTERNS = [
  /^apps\/(server|mobile\/(dev|scripts|test))\//,
  /^packages\/[^/]+\/test\//,
  /node_modules\/(better-sqlite3|maplibre-gl|react-dom|react-native-web)\//,
];

const outputDirectory = mkdtempSync(join(tmpdir(), 'check-native-'));

try {
  await checkAutolinking();
  await checkCodegen();
  for (const platform of PLATFORMS) await checkBundle(platform);
  await checkOnHermes();
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}

async function runCommand(command, ...args) {
  const env = {
    ...process.env,
    APP_SERVER_URL: 'https://api.example.com',
    SHARED_TRANSFORM_DIRECTORY: outputDirectory,
  };
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: APP_DIRECTORY,
    env,
    maxBuffer: Infinity,
  });
  return stdout;
}

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listNativeLibraries() {
  const { dependencies } = readJson(join(APP_DIRECTORY, 'package.json'));
  return Object.keys(dependencies).filter((name) => {
    const directory = join(NODE_MODULES, name);
    const fileNames =
      name !== 'react-native' && existsSync(directory) ? readdirSync(directory) : [];
    return fileNames.some((fileName) => fileName.endsWith('.podspec'));
  });
}

async function checkAutolinking() {
  const { project, dependencies } = JSON.parse(
    await runCommand(process.execPath, CLI_PATH, 'config'),
  );
  const { default: overrides } = await import('../../react-native.config.js');
  for (const platform of PLATFORMS) {
    assert.ok(project[platform], `The CLI found no ${platform} project`);
    const expectedNames = listNativeLibraries().filter(
      (name) => overrides.dependencies[name]?.platforms[platform] !== null,
    );
    const linkedNames = Object.keys(dependencies).filter(
      (name) => dependencies[name].platforms[platform],
    );
    assert.deepEqual(linkedNames.sort(), expectedNames.sort());
    console.log(`${platform}: autolinked ${linkedNames.length} libraries`);
  }
}

async function checkCodegen() {
  const scriptPath = join(NODE_MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
  await runCommand(
    process.execPath,
    scriptPath,
    `--path=${APP_DIRECTORY}`,
    `--outputPath=${outputDirectory}`,
    '--targetPlatform=all',
  );
  const generatedPaths = readdirSync(outputDirectory, { recursive: true });
  const specNames = listNativeLibraries()
    .map((name) => readJson(join(NODE_MODULES, name, 'package.json')).codegenConfig)
    .filter((config) => config?.name && !config.includesGeneratedCode)
    .map((config) => config.name);
  for (const specName of specNames) {
    assert.ok(
      generatedPaths.some((path) => path.includes(specName)),
      `Codegen wrote no file for ${specName}`,
    );
  }
  console.log(`codegen: generated ${specNames.length} specs`);
}

async function buildBundle(platform, entryPath) {
  const bundlePath = join(outputDirectory, `${basename(entryPath)}.${platform}.js`);
  await runCommand(
    process.execPath,
    CLI_PATH,
    'bundle',
    `--config=${join(import.meta.dirname, 'metro.config.js')}`,
    `--entry-file=${entryPath}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

async function checkBundle(platform) {
  const bundlePath = await buildBundle(platform, 'index.js');
  const modulePaths = readJson(`${bundlePath}.map`).sources.map((path) =>
    relative(WORKSPACE_ROOT, path).replaceAll('\\', '/'),
  );
  const forbiddenPaths = modulePaths.filter((path) =>
    FORBIDDEN_MODULE_PATTERNS.some((pattern) => pattern.test(path)),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );

  // Optimization finds no further errors and multiplies the compile time.
  const hermescPath = join(NODE_MODULES, 'hermes-compiler/hermesc', BINARY_DIRECTORY, 'hermesc');
  await runCommand(hermescPath, '-emit-binary', '-w', '-O0', `-out=${bundlePath}.hbc`, bundlePath);
  const sizeMb = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: compiled ${modulePaths.length} modules to ${sizeMb} MB of Hermes bytecode`,
  );
}

async function checkOnHermes() {
  const bundlePath = await buildBundle('android', join(import.meta.dirname, 'hermes-entry.ts'));
  const hermesPath = join(NODE_MODULES, 'hermes-engine-cli', BINARY_DIRECTORY, 'hermes');
  assert.deepEqual(JSON.parse(await runCommand(hermesPath, '-w', bundlePath)), {
    titles: ['산', '산', '山'],
    stats: { distanceM: 1001, movingSec: 1200, maxAltM: 500 },
    searchResults: ['북한산', '북한산', 'Pedraforça'],
  });
  console.log('hermes: GPX import, track statistics and search returned the expected results');
}
