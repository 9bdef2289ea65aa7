import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { waitForListeningUrl } from '../../dev/listening-url';
import { TEST_ENVIRONMENT } from './test-server';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

/** Runs the production entry on the database of `server`, until it is killed or the test ends. */
export async function startServerProcess({ config }) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...TEST_ENVIRONMENT,
      PORT: '0',
      DATABASE_URL: config.databaseUrl,
      DATA_DIRECTORY: config.dataDirectory,
      STORAGE_DIRECTORY: config.storageDirectory,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);

  return { url: await waitForListeningUrl(child), killProcess };
}
