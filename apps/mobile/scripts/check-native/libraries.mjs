import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIRECTORY, NODE_MODULES, PLATFORMS, runCommand } from './environment.mjs';

const CLI_PATH = join(NODE_MODULES, 'react-native/cli.js');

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

export async function checkAutolinking() {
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

export async function checkCodegen(outputDirectory) {
  const scriptPath = join(NODE_MODULES, 'react-native/scripts/generate-codegen-artifacts.js');
  await runCommand(
    process.execPath,
    scriptPath,
    `--path=${APP_DIRECTORY}`,
    `--outputPath=${outputDirectory}`,
    '--targetPlatform=all',
  );
  const generatedPaths = readdirSync(outputDirectory, { recursive: true });
  const libraryDirectories = listNativeLibraries().map((name) => join(NODE_MODULES, name));
  const specNames = [APP_DIRECTORY, ...libraryDirectories]
    .map((directory) => readJson(join(directory, 'package.json')).codegenConfig)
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
