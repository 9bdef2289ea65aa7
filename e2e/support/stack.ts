import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { build, preview } from 'vite';
import { getDatabaseName, replaceDatabaseName } from '../../apps/server/dev/postgres-admin';
import { loadBaseConfig } from '../../apps/server/src/config';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const VITE_CONFIG_PATH = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dev/vite.config.mts');

/** Returns DATABASE_URL with `suffix` appended to its database name. */
export function getSiblingDatabaseUrl(suffix) {
  const { databaseUrl } = loadBaseConfig();
  return replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_${suffix}`);
}

/** Runs the entry point of `npm run dev` and resolves when it prints its address. */
async function startApiServer(environment, isSample) {
  const entryArguments = [
    'apps/server/dev/main.ts',
    '--no-preview',
    ...(isSample ? ['--sample'] : []),
  ];
  const child = spawn(process.execPath, ['--import', 'tsx', ...entryArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...environment, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => child.kill());
  const exit = once(child, 'exit');

  const url = await new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`API server exited with code ${exitCode}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.startsWith('API: ')) resolve(line.slice('API: '.length));
      else console.log(line);
    });
  });
  return {
    url,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

/** Starts the API server and a production build of the preview, and sets E2E_BASE_URL. */
export async function startStack({ databaseUrl, storageDirectory, isSample, serverEnvironment }) {
  // The API server needs the preview's origin before the preview can start, so its port is held.
  const portReservation = createServer().listen(0, 'localhost');
  await once(portReservation, 'listening');
  const { port } = portReservation.address();
  const baseUrl = `http://localhost:${port}`;

  const outDir = await mkdtemp(path.join(tmpdir(), 'hiking-preview-'));
  const viteConfig = { configFile: VITE_CONFIG_PATH, logLevel: 'error', build: { outDir } };
  const environment = {
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    PUBLIC_URL: baseUrl,
    // Otherwise each recorded hike would occupy a core.
    VIDEO_RENDERING: 'off',
    ...serverEnvironment,
  };
  const [apiServer] = await Promise.all([startApiServer(environment, isSample), build(viteConfig)]);

  await once(portReservation.close(), 'close');
  process.env.API_URL = apiServer.url;
  const previewServer = await preview({ ...viteConfig, preview: { port } });
  // Otherwise Vite compresses 20 MB of assets again for each browser profile.
  previewServer.httpServer.prependListener(
    'request',
    ({ headers }) => delete headers['accept-encoding'],
  );
  process.env.E2E_BASE_URL = baseUrl;
  process.env.E2E_STORAGE_DIRECTORY = storageDirectory;

  return async function stopStack() {
    await Promise.all([previewServer.close(), apiServer.stop()]);
    await rm(outDir, { recursive: true });
  };
}
