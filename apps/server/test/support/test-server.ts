import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from '@hiking/api/client';
import { userSchema } from '@hiking/api/users';
import * as v from 'valibot';
import { createFakeStoreGateway } from '../../dev/fake-store-gateway';
import { createSamplePlantIdentifier } from '../../dev/sample-plant-identifier';
import { createSampleWeatherProvider } from '../../dev/sample-weather-provider';
import { buildApp } from '../../src/app';
import { loadConfig } from '../../src/config';
import { findOrInsertUser, updateUser } from '../../src/features/users/repository';
import { createJobHandlers } from '../../src/job-handlers';
import { FakeClock } from './fake-clock';
import { FakeEmailSender } from './fake-email-sender';
import { FakePushSender } from './fake-push-sender';
import { runPendingJobs } from './pending-jobs';
import { createTestDatabase } from './test-database';

export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://hiking.example.com',
  SECRET_KEY: 'test-secret-key-with-32-characters',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'sign-in@example.com',
  VIDEO_RENDERING: 'off',
};

function createFakeAdapters() {
  const clock = new FakeClock();
  return {
    clock,
    emailSender: new FakeEmailSender(),
    plantIdentifier: createSamplePlantIdentifier(),
    pushSender: new FakePushSender(),
    storeGateways: { apple: createFakeStoreGateway() },
    weatherProvider: createSampleWeatherProvider(clock),
  };
}

async function insertUser(
  { database, clock },
  { email = `${randomUUID()}@example.com`, ...profile },
) {
  const settings = { lang: 'en', units: 'metric', timeZone: 'Asia/Seoul' };
  const { id } = await findOrInsertUser(database, email, settings, clock.getTimeMs());
  return v.parse(
    userSchema,
    await updateUser(database, id, { displayName: 'Hiker A', ...profile }),
  );
}

/**
 * Starts the real app on a free port, with its own database and directories and with fake adapters.
 * `environment` overrides configuration variables and `poolSize` the connection count; any other
 * option replaces that adapter. Jobs run only through `runPendingJobs`.
 */
export async function createTestServer({ environment = {}, poolSize, ...adapters } = {}) {
  const { database, databaseUrl, close: closeDatabase } = await createTestDatabase(poolSize);
  const directory = await mkdtemp(join(tmpdir(), 'hiking-test-'));
  const config = loadConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: join(directory, 'data'),
    STORAGE_DIRECTORY: join(directory, 'storage'),
    ...environment,
  });
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const dependencies = { config, database, logStream, ...createFakeAdapters(), ...adapters };
  const { app, services, routes } = await buildApp(dependencies);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  function createClient(sessionToken, baseUrl = url) {
    const client = createApiClient({ baseUrl, fetch, getSessionToken: () => sessionToken });
    // The app's own timeout is too short under CPU contention.
    return {
      request: (endpoint, input = {}) => client.request(endpoint, input, { timeoutMs: 60_000 }),
    };
  }

  return {
    ...dependencies,
    app,
    services,
    routes,
    url,
    logLines,
    createClient,
    /** A client without a session. */
    api: createClient(null),

    /** Signs in as a new user, or as an existing one when `profile.email` is theirs. */
    async signIn(profile = {}) {
      const user = await insertUser(dependencies, profile);
      const sessionToken = await services.sessions.createSession(user.id);
      return { user, sessionToken, api: createClient(sessionToken) };
    },

    runPendingJobs: () =>
      runPendingJobs({ app, config, database }, createJobHandlers(services, database)),

    async close() {
      app.server.closeAllConnections();
      await app.close();
      await Promise.all([closeDatabase(), rm(directory, { recursive: true, force: true })]);
    },
  };
}
