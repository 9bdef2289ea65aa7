import { randomUUID } from 'node:crypto';
import { signOutEndpoint } from '@hiking/api/auth';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { deleteExpiredPushesJob } from '../src/features/push/push-jobs';
import { enqueuePush } from '../src/features/push/push-queue';
import { replaceToken } from '../src/features/push/repository';
import { enqueueJob } from '../src/jobs/job';
import { waitForBlockedQuery } from './support/database-connections';
import { test } from './support/fixtures';
import { registerPushToken } from './support/register-push-token';

async function createRecipient(server, profile) {
  const account = await server.signIn(profile);
  return { ...account, token: await registerPushToken(account.api) };
}

function enqueueTestPush({ database }, recipients, overrides) {
  return enqueuePush(database, {
    userIds: recipients.map(({ user }) => user.id),
    category: 'sos',
    link: { type: 'crew', id: randomUUID() },
    createText: ({ lang }) => ({ title: 'Title', body: lang }),
    ...overrides,
  });
}

async function sendTestPush(server, recipients, overrides) {
  await enqueueTestPush(server, recipients, overrides);
  await server.runPendingJobs();
}

function countAttempts({ pushSender }, { token }) {
  return pushSender.attempts.filter((push) => push.token === token).length;
}

test("writes each push in its recipient's language", async ({ sharedServer: server }) => {
  const recipients = [
    await createRecipient(server, { lang: 'ko' }),
    await createRecipient(server, { lang: 'ja' }),
  ];

  await sendTestPush(server, recipients);

  const pushes = recipients.flatMap(({ token }) => server.pushSender.listPushes(token));
  expect(pushes).toMatchObject([{ body: 'ko' }, { body: 'ja' }]);
});

test('shortens a long body without splitting a character', async ({ sharedServer: server }) => {
  const recipient = await createRecipient(server);

  await sendTestPush(server, [recipient], {
    createText: () => ({ title: 'Title', body: '𠮷'.repeat(1000) }),
  });

  expect(server.pushSender.listPushes(recipient.token)[0].body).toBe(`${'𠮷'.repeat(240)}…`);
});

test('sends an SOS before the pushes that are already queued', async ({ sharedServer: server }) => {
  const recipient = await createRecipient(server);
  await enqueueTestPush(server, [recipient], { category: 'updates' });

  await sendTestPush(server, [recipient], { category: 'sos' });

  expect(server.pushSender.listPushes(recipient.token)).toMatchObject([
    { category: 'sos' },
    { category: 'updates' },
  ]);
});

test('sends a push while another recipient is signing out', async ({ sharedServer: server }) => {
  const recipients = [await createRecipient(server), await createRecipient(server)];
  const signOut = await server.database.startTransaction().execute();
  await signOut.deleteFrom('sessions').where('userId', '=', recipients[1].user.id).execute();

  await Promise.all([
    sendTestPush(server, recipients),
    waitForBlockedQuery(server.database).then(() => signOut.commit().execute()),
  ]);

  expect(countAttempts(server, recipients[0])).toBe(1);
});

test('sends no queued push after a sign-out', async ({ sharedServer: server }) => {
  const recipient = await createRecipient(server);
  await enqueueTestPush(server, [recipient]);

  await recipient.api.request(signOutEndpoint);
  await server.runPendingJobs();

  expect(countAttempts(server, recipient)).toBe(0);
});

test('sends nothing to a phone that another user has signed in on', async ({
  sharedServer: server,
}) => {
  const previousOwner = await createRecipient(server);
  await registerPushToken((await server.signIn()).api, previousOwner.token);

  await sendTestPush(server, [previousOwner]);

  expect(countAttempts(server, previousOwner)).toBe(0);
});

test('removes a token that the provider reports as invalid', async ({ sharedServer: server }) => {
  const recipient = await createRecipient(server);
  server.pushSender.invalidTokens.add(recipient.token);

  await sendTestPush(server, [recipient]);
  await sendTestPush(server, [recipient]);

  expect(countAttempts(server, recipient)).toBe(1);
});

test('retries 3 times, and only for the phone that failed', async ({ sharedServer: server }) => {
  const [failing, working] = [await createRecipient(server), await createRecipient(server)];
  server.pushSender.failingTokens.add(failing.token);

  await enqueueTestPush(server, [failing, working]);
  for (let runIndex = 0; runIndex < 5; runIndex++) await server.runPendingJobs();

  expect([countAttempts(server, failing), countAttempts(server, working)]).toEqual([4, 1]);
});

test('does not retry a push that a later one with its collapseKey replaces', async ({
  sharedServer: server,
}) => {
  const { user, token } = await createRecipient(server);
  const link = { type: 'crewAlert', id: randomUUID() };
  const request = { userIds: [user.id], category: 'sos', link, collapseKey: 'alert' };
  async function sendPush(title) {
    await enqueuePush(server.database, { ...request, createText: () => ({ title, body: '' }) });
    await server.runPendingJobs();
  }
  server.pushSender.failingTokens.add(token);
  await sendPush('SOS');
  server.pushSender.failingTokens.delete(token);

  await sendPush('Withdrawn');

  expect(server.pushSender.attempts.filter((push) => push.token === token)).toMatchObject([
    { title: 'SOS' },
    { title: 'Withdrawn' },
  ]);
});

test('deletes a push that has had no attempt for a day', async ({ sharedServer: server }) => {
  await enqueueTestPush(server, [await createRecipient(server)]);
  await sql`
    select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs));
    update pending_pushes set updated_at = now() - interval '25 hours';
  `.execute(server.database);

  await enqueueJob(server.database, deleteExpiredPushesJob, {});
  await server.runPendingJobs();

  expect(await server.database.selectFrom('pendingPushes').selectAll().execute()).toEqual([]);
});

test('does not move a token to a session that was just deleted', async ({
  sharedServer: server,
}) => {
  const recipient = await createRecipient(server);

  await replaceToken(server.database, randomUUID(), { provider: 'fcm', token: recipient.token });
  await sendTestPush(server, [recipient]);

  expect(server.pushSender.listPushes(recipient.token)).toHaveLength(1);
});
