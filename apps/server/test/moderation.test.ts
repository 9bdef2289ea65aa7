import { randomUUID } from 'node:crypto';
import { createCrewEndpoint } from '@hiking/api/crews';
import {
  getModerationStateEndpoint,
  reportContentEndpoint,
  setUserBlockEndpoint,
} from '@hiking/api/moderation';
import { updateProfileEndpoint } from '@hiking/api/users';
import { describe, expect } from 'vitest';
import { runOperatorCommand } from '../src/features/moderation/operator-command';
import { test } from './support/fixtures';
import { createTestThread } from './support/test-thread';
import { uploadPhoto } from './support/upload-photo';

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

async function createReportedMessage(server, { hasPhoto = false } = {}) {
  const { author, addUser } = await createTestThread(server);
  const reporter = await addUser();
  const photoId = hasPhoto ? (await uploadPhoto(server, author.api)).id : null;
  const message = await author.sendMessage('Buy boots at example.com', { photoId });
  await reportMessage(reporter, message);
  const [{ reportId, photoUrl }] = await listReports(server, message);
  return { author, reporter, message, reportId, photoUrl };
}

async function getDownloadStatus({ app }, photoUrl) {
  const { pathname, search } = new URL(photoUrl);
  return (await app.inject(pathname + search)).statusCode;
}

test('refuses a post before the terms are accepted', async ({ sharedServer }) => {
  const sender = await (await createTestThread(sharedServer)).addUser({ hasAcceptedTerms: false });

  await expect(sender.sendMessage('Text')).rejects.toMatchObject({ code: 'termsNotAccepted' });
});

test('refuses a post with a prohibited term', async ({ sharedServer }) => {
  const { author } = await createTestThread(sharedServer);

  await expect(author.sendMessage('Free porn')).rejects.toMatchObject({ code: 'contentRejected' });
});

test.for([
  ['display name', updateProfileEndpoint, { displayName: 'Free porn' }],
  ['crew name', createCrewEndpoint, { name: 'Free porn' }],
])('refuses a %s with a prohibited term', async ([, endpoint, body], { sharedServer }) => {
  const { api } = await sharedServer.signIn();

  const request = api.request(endpoint, { params: { crewId: randomUUID() }, body });

  await expect(request).rejects.toMatchObject({ code: 'invalidRequest' });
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

  test('keeps the photo after its author deletes it', async ({ sharedServer }) => {
    const { author, message, photoUrl } = await createReportedMessage(sharedServer, {
      hasPhoto: true,
    });

    await author.deleteMessage(message);

    expect(await getDownloadStatus(sharedServer, photoUrl)).toBe(200);
  });

  test('deletes the copy of the photo with the report', async ({ sharedServer }) => {
    const { reportId, photoUrl } = await createReportedMessage(sharedServer, { hasPhoto: true });

    await runCommand(sharedServer, 'dismiss', reportId);

    expect(await getDownloadStatus(sharedServer, photoUrl)).toBe(404);
  });

  test('refuses a report from another user who cannot see the content', async ({
    sharedServer,
  }) => {
    const { author, addUser } = await createTestThread(sharedServer);
    const message = await author.sendMessage('Text');

    await expect(reportMessage(await addUser({ hasAccess: false }), message)).rejects.toMatchObject(
      {
        code: 'notFound',
      },
    );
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
