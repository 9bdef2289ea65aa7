import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './support/chromium';

export default defineConfig({
  testIgnore: '**/screenshots/**',
  globalSetup: './support/global-setup.ts',
  outputDir: path.join(import.meta.dirname, '../test-results'),
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--font-render-hinting=none',
        // No test may contact another host.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
