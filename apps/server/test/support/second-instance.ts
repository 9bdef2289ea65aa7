import { onTestFinished } from 'vitest';
import { buildApp } from '../../src/app';

/** Starts another app on the database, storage and fakes of `server`, until the test ends. */
export async function startSecondInstance(server) {
  const { app, services } = await buildApp(server);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function close() {
    app.server.closeAllConnections();
    await app.close();
  }
  onTestFinished(close);
  const createClient = (sessionToken) => server.createClient(sessionToken, url);
  return { ...server, app, services, url, createClient, close };
}
