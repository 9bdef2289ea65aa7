import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import packageJson from '../package.json';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');
const SOURCE_DIRECTORY = join(SERVER_DIRECTORY, 'src');
const OUTPUT_DIRECTORY = join(SERVER_DIRECTORY, 'dist');
const COMMAND_PATHS = [
  'main.ts',
  'cli/import-catalog.ts',
  'cli/download-data.ts',
  'cli/moderate.ts',
  'cli/identify-plants.ts',
];

const sourcePaths = await readdir(SOURCE_DIRECTORY, { recursive: true });
const workerPaths = sourcePaths.filter((path) => path.endsWith('.worker.ts'));

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: [...COMMAND_PATHS, ...workerPaths].map((path) => join(SOURCE_DIRECTORY, path)),
  // The output is flat, so that each worker stays in the directory of the module that starts it.
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The workspace packages are TypeScript source, so they are bundled with their own dependencies.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@hiking/')),
  logLevel: 'info',
});
