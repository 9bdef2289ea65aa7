import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { UsageError } from '../src/usage-error';

const CONFIG_PATH = 'apps/mobile/dev/vite.config.mts';

interface PreviewProcess {
  /** Rejects if Vite exits with an error. */
  waitForExit(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts Vite, which prints the preview's address once it is listening. */
export function startPreview(apiUrl: string): PreviewProcess {
  const vitePath = fileURLToPath(new URL('bin/vite.js', import.meta.resolve('vite/package.json')));
  const child = spawn(process.execPath, [vitePath, '--config', CONFIG_PATH], {
    env: { ...process.env, API_URL: apiUrl },
    // Vite exits when its standard input closes, so the pipe also ends it if this process is killed.
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');

  return {
    async waitForExit() {
      const [exitCode] = await exited;
      if (exitCode === 1) {
        throw new UsageError(
          'The preview failed. If its port is in use, set PREVIEW_PORT in .env.',
        );
      }
    },

    async stop() {
      child.kill();
      await exited;
    },
  };
}
