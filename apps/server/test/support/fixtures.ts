import { test as baseTest } from 'vitest';
import { createTestDatabase } from './test-database';
import { createTestServer } from './test-server';

const PINO_ERROR_LEVEL = 50;

export function listLoggedErrors({ logLines }) {
  return logLines.map((line) => JSON.parse(line)).filter(({ level }) => level >= PINO_ERROR_LEVEL);
}

function printLoggedErrors(server) {
  for (const entry of listLoggedErrors(server)) console.error(entry.err?.stack ?? entry.msg);
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
export const test = baseTest.extend({
  /** An empty, migrated database for one test. */
  async database({}, use) {
    const { database, close } = await createTestDatabase();
    await use(database);
    await close();
  },

  /** A server for one test. */
  async server({ onTestFailed }, use) {
    const server = await createTestServer();
    onTestFailed(() => printLoggedErrors(server));
    await use(server);
    await server.close();
  },

  fileServer: [
    async ({}, use) => {
      const server = await createTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],

  /** One server for the whole file. Prefer it when each test works with its own users. */
  async sharedServer({ fileServer, onTestFailed }, use) {
    onTestFailed(() => printLoggedErrors(fileServer));
    await use(fileServer);
  },
});
