import { randomUUID } from 'node:crypto';
import {
  getModerationStateEndpoint,
  reportContentEndpoint,
  setUserBlockEndpoint,
} from '@hiking/api/moderation';
import { describe, expect } from 'vitest';
import { runOperatorCommand } from '../src/features/moderation/operator-command';
import { test } from './support/fixtures';
import { createTestThread } from './support/test-thread';

function reportMessage({ api }, { id }) {
  return api.request(reportContentEndpoint, {
    body: { contentType: 'message', contentId: id, reason: 'spam' },
  });
}

async function runCommand(server, ...commandArguments) {
  const lines = await runOperatorCommand({ ...server, ...server.services }, commandArguments);
  return lines.map((line) => JSON.parse(line));
}

async function listReports(server, message) {
  return (await runCommand(server, 'list')).filter(({ contentId }) => contentId === message.id);
}

async function createReportedMessage(server) {
  const { author, addUser } = await createTestThread(server);
  const reporter = await addUser();
  const message = await author.sendMessage('Buy boots at example.com');
  await reportMessage(reporter, message);
  const [{ reportId }] = await listReports(server, message);
  return { author, reporter, message, reportId };
}

test('refuses a post before the terms are accepted', async ({ sharedServer }) => {
  const sender = await (await createTestThread(sharedServer)).addUser({ hasAcceptedTerms: false });

  await expect(sender.sendMessage('Text')).rejects.toMatchObject({ code: 'termsNotAccepted' });
});

test('refuses a post with a prohibited term', async ({ sharedServer }) => {
  const { author } = await createTestThread(sharedServer);

  await expect(author.sendMessage('Free porn')).rejects.toMatchObject({ code: 'contentRejected' });
});

test('lists a blocked user until the block ends', async ({ sharedServer }) => {
  const [{ api }, { user }] = [await sharedServer.signIn(), await sharedServer.signIn()];
  async function setBlock(isBlocked) {
    await api.request(setUserBlockEndpoint, { params: { userId: user.id }, body: { isBlocked } });
    return (await api.request(getModerationStateEndpoint)).blockedUsers;
  }

  expect(await setBlock(true)).toEqual([{ id: user.id, displayName: 'Hiker A' }]);
  expect(await setBlock(false)).toEqual([]);
});

describe('reports', () => {
  test('stores one report for a repeated request', async ({ sharedServer }) => {
    const { reporter, message } = await createReportedMessage(sharedServer);

    await reportMessage(reporter, message);

    expect(await listReports(sharedServer, message)).toHaveLength(1);
  });

  test('keeps the text after its author deletes it', async ({ sharedServer }) => {
    const { author, message } = await createReportedMessage(sharedServer);

    await author.deleteMessage(message);

    expect(await listReports(sharedServer, message)).toMatchObject([
      { text: message.text, authorId: author.user.id },
    ]);
  });

  test('refuses a report from another user who cannot see the content', async ({
    sharedServer,
  }) => {
    const { author, addUser } = await createTestThread(sharedServer);
    const message = await author.sendMessage('Text');

    await expect(reportMessage(await addUser({ access: 'none' }), message)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('operator command', () => {
  test.for([
    ['remove', true],
    ['dismiss', false],
  ])(
    '%s closes the report and leaves isDeleted %s',
    async ([command, isDeleted], { sharedServer }) => {
      const { reporter, message, reportId } = await createReportedMessage(sharedServer);

      await runCommand(sharedServer, command, reportId);

      expect(await listReports(sharedServer, message)).toEqual([]);
      expect((await reporter.listChanges()).messages).toMatchObject([{ isDeleted }]);
    },
  );

  test('suspend refuses posts until reinstate', async ({ sharedServer }) => {
    const { author } = await createTestThread(sharedServer);

    await runCommand(sharedServer, 'suspend', author.user.id);
    await expect(author.sendMessage('Text')).rejects.toMatchObject({ code: 'postingSuspended' });

    await runCommand(sharedServer, 'reinstate', author.user.id);
    await expect(author.sendMessage('Text')).resolves.toMatchObject({ text: 'Text' });
  });

  test('names an unknown report id', async ({ sharedServer }) => {
    const reportId = randomUUID();

    await expect(runCommand(sharedServer, 'remove', reportId)).rejects.toThrow(reportId);
  });
});
