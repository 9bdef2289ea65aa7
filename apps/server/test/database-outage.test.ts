import { randomUUID } from 'node:crypto';
import { getHealthEndpoint } from '@hiking/api/health';
import { sql } from 'kysely';
import * as v from 'valibot';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../src/database/open-database';
import { lockThread } from '../src/features/messages/thread-repository';
import { createJobHandler, defineJob, enqueueJob } from '../src/jobs/job';
import { startJobRunners } from '../src/jobs/job-runners';
import {
  setConnectionsAllowed,
  terminateConnections,
  waitForBlockedQuery,
} from './support/database-connections';
import { listLoggedErrors, test as serverTest } from './support/fixtures';
import { listTemporaryFiles, startPartialUpload } from './support/partial-upload';
import { createTestThread } from './support/test-thread';

const test = serverTest.extend({
  /** The file's server, with an empty log and a reachable database. */
  async server({ sharedServer }, use) {
    sharedServer.logLines.length = 0;
    await use(sharedServer);
    await endOutage(sharedServer);
  },
});

async function startOutage(server) {
  await setConnectionsAllowed(server, false);
  await terminateConnections(server);
}

function endOutage(server) {
  return setConnectionsAllowed(server, true);
}

test('names DATABASE_URL when the first connection fails', async ({ server }) => {
  await startOutage(server);

  await expect(openDatabase(server.config.databaseUrl)).rejects.toThrow(/set DATABASE_URL/);
});

describe('the health check', () => {
  test('reports unavailable during an outage', async ({ server }) => {
    await startOutage(server);

    await expect(server.api.request(getHealthEndpoint)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('succeeds again after an outage', async ({ server }) => {
    await server.api.request(getHealthEndpoint);

    await terminateConnections(server);

    await expect(server.api.request(getHealthEndpoint)).resolves.toEqual({ status: 'ok' });
  });
});

describe('an upload that an outage interrupts', () => {
  const CONTENT = '0123456789';

  async function interruptUpload(server) {
    const { api, user } = await server.signIn();
    const upload = await startPartialUpload(server, api, CONTENT);
    await startOutage(server);
    const response = await upload.sendRemainder();
    await endOutage(server);
    return { ...upload, response, user };
  }

  test('gets a status after which the phone retries', async ({ server }) => {
    expect((await interruptUpload(server)).response.status).toBe(500);
  });

  test('is logged as an error', async ({ server }) => {
    await interruptUpload(server);

    expect(listLoggedErrors(server)).toMatchObject([{ req: { route: '/api/media-content' } }]);
  });

  test('leaves no temporary file', async ({ server }) => {
    await interruptUpload(server);

    expect(await listTemporaryFiles(server)).toEqual([]);
  });

  test('is stored by its retry', async ({ server }) => {
    const { mediaId, putContent, user } = await interruptUpload(server);

    await putContent(CONTENT);

    expect(String(await server.services.mediaStore.readMedia(user.id, mediaId))).toBe(CONTENT);
  });
});

test('stores a message once when its transaction is terminated and it is sent again', async ({
  server,
}) => {
  const { threadId, author } = await createTestThread(server);
  const messageId = randomUUID();
  const sendMessage = () => author.sendMessage('Text', { messageId });
  const transaction = server.database.transaction().execute(async (lockHolder) => {
    await lockThread(lockHolder, threadId);
    const termination = waitForBlockedQuery(server.database).then(() =>
      terminateConnections(server),
    );
    await Promise.allSettled([sendMessage(), termination]);
  });
  await Promise.allSettled([transaction]);

  await sendMessage();

  expect((await author.listChanges(0)).messages).toMatchObject([
    { id: messageId, sequenceNumber: 1 },
  ]);
});

describe('a job runner', () => {
  const job = defineJob({
    name: 'slowJob',
    runner: 'slow',
    maxAttempts: 1,
    payloadSchema: v.object({}),
  });

  async function startRunner(server, handleJob) {
    const runners = await startJobRunners({ ...server, logger: server.app.log }, [
      createJobHandler(job, handleJob),
    ]);
    onTestFinished(runners.stop);
  }

  async function listUnlockedJobErrors({ database }) {
    const { rows } = await sql`
      select last_error from graphile_worker.jobs where locked_by is null
    `.execute(database);
    return rows.map(({ lastError }) => lastError);
  }

  test('runs a job after its connections were terminated', async ({ server }) => {
    const handleJob = vi.fn();
    await startRunner(server, handleJob);

    await terminateConnections(server);
    await enqueueJob(server.database, job, {});

    await expect.poll(() => handleJob).toHaveBeenCalled();
  });

  test('unlocks a job that failed during an outage when the outage ends', async ({ server }) => {
    await startRunner(server, async () => {
      await startOutage(server);
      throw new Error('Query failed');
    });
    await enqueueJob(server.database, job, {});
    await expect.poll(() => server.logLines.join()).toContain('waiting for PostgreSQL');

    await endOutage(server);

    await expect.poll(() => listUnlockedJobErrors(server)).toContain('Query failed');
  });
});
