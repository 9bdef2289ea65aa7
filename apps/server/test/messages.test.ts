import { randomUUID } from 'node:crypto';
import {
  getThreadPhotoEndpoint,
  listOlderMessagesEndpoint,
  markThreadReadEndpoint,
  MAX_MESSAGE_LENGTH,
  threadChannel,
} from '@hiking/api/messages';
import { setUserBlockEndpoint } from '@hiking/api/moderation';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { MESSAGE_LIMIT } from '../src/features/messages/service';
import { MAX_REPLAYED_CHANGES } from '../src/features/messages/thread-reader';
import { test } from './support/fixtures';
import { registerPushToken } from './support/register-push-token';
import { startSecondInstance } from './support/second-instance';
import { openTestSocket } from './support/test-socket';
import { createTestThread } from './support/test-thread';
import { uploadPhoto } from './support/upload-photo';

function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listSequenceNumbers(messages) {
  return messages.map(({ sequenceNumber }) => sequenceNumber);
}

async function createFilledThread(server, messageCount) {
  const thread = await createTestThread(server);
  await sql`
    with updated as (
      update threads set last_sequence_number = ${messageCount}, revision = ${messageCount}
      where id = ${thread.threadId} returning id, revision
    )
    insert into messages (thread_id, user_id, text, sequence_number, revision, t)
    select id, ${thread.author.user.id}, 'Text', number, number, now()
    from updated, generate_series(1, revision) as number
  `.execute(server.database);
  return thread;
}

async function subscribeToThread(server, { sessionToken }, threadId) {
  const socket = await openTestSocket(server, sessionToken);
  await socket.subscribe(threadChannel, threadId);
  return socket;
}

describe('sending', () => {
  test('delivers the longest Korean message to a subscriber', async ({ sharedServer }) => {
    const { threadId, author, addUser } = await createTestThread(sharedServer);
    const socket = await subscribeToThread(sharedServer, await addUser(), threadId);
    const text = '산'.repeat(MAX_MESSAGE_LENGTH);

    await author.sendMessage(text);

    expect(await socket.waitForEvent()).toMatchObject({ text, displayName: 'Hiker A' });
  });

  test('numbers concurrent, repeated messages from two instances without gaps or duplicates', async ({
    sharedServer,
  }) => {
    const instance = await startSecondInstance(sharedServer);
    const { author, addUser } = await createTestThread(sharedServer, instance);
    const senders = [author, await addUser({ instance })];

    await Promise.all(
      createRange(1, 20).flatMap((number) => {
        const messageId = randomUUID();
        const sendMessage = () => senders[number % 2].sendMessage('Text', { messageId });
        return [sendMessage(), sendMessage()];
      }),
    );

    expect(listSequenceNumbers((await author.listChanges(0)).messages)).toEqual(createRange(1, 20));
  });

  test('delivers a system message when its transaction commits', async ({ sharedServer }) => {
    const { database, services } = sharedServer;
    const { threadId, author } = await createTestThread(sharedServer);
    const socket = await subscribeToThread(sharedServer, author, threadId);

    await database
      .transaction()
      .execute((transaction) =>
        services.messages.addSystemMessage(transaction, threadId, author.user.id, 'joined'),
      );

    expect(await socket.waitForEvent()).toMatchObject({ systemEvent: 'joined' });
  });

  test.for([
    ['blank text', ' \n'],
    ['text above MAX_MESSAGE_LENGTH', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ])('refuses %s', async ([, text], { sharedServer }) => {
    const { author } = await createTestThread(sharedServer);

    await expect(author.sendMessage(text)).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('refuses a message above MESSAGE_LIMIT', async ({ sharedServer }) => {
    const { author } = await createTestThread(sharedServer);
    for (let index = 0; index < MESSAGE_LIMIT.maxAttempts; index++) {
      await sharedServer.services.attemptLimiter.consumeAttempt(MESSAGE_LIMIT, author.user.id);
    }

    await expect(author.sendMessage('Text')).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('access', () => {
  test('hides the thread from another user', async ({ sharedServer }) => {
    const { addUser } = await createTestThread(sharedServer);
    const nonMember = await addUser({ hasAccess: false });

    await expect(nonMember.listChanges()).rejects.toMatchObject({ code: 'notFound' });
  });

  test('denies its channel to another user', async ({ sharedServer }) => {
    const { threadId, addUser } = await createTestThread(sharedServer);
    const { sessionToken } = await addUser({ hasAccess: false });
    const socket = await openTestSocket(sharedServer, sessionToken);

    expect(await socket.subscribe(threadChannel, threadId)).toBe('denied');
  });

  test('refuses a message from another user', async ({ sharedServer }) => {
    const sender = await (await createTestThread(sharedServer)).addUser({ hasAccess: false });

    await expect(sender.sendMessage('Text')).rejects.toMatchObject({ code: 'notFound' });
  });

  test('reveals no message to another user who repeats its id', async ({ sharedServer }) => {
    const { id } = await (await createTestThread(sharedServer)).author.sendMessage('Private');
    const { author: nonMember } = await createTestThread(sharedServer);

    await expect(nonMember.sendMessage('Text', { messageId: id })).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

describe('history', () => {
  test('starts with the newest page', async ({ sharedServer }) => {
    const { author } = await createFilledThread(sharedServer, 250);

    expect(listSequenceNumbers((await author.listChanges()).messages)).toEqual(
      createRange(151, 250),
    );
  });

  test('lists the page before a sequence number', async ({ sharedServer }) => {
    const { threadId, author } = await createFilledThread(sharedServer, 250);

    const { messages } = await author.api.request(listOlderMessagesEndpoint, {
      params: { threadId },
      query: { beforeSequenceNumber: 151 },
    });

    expect(listSequenceNumbers(messages)).toEqual(createRange(51, 150));
  });

  test('replays missed changes a page at a time', async ({ sharedServer }) => {
    const { author } = await createFilledThread(sharedServer, 250);

    expect(await author.listChanges(100)).toMatchObject({
      isReset: false,
      revision: 200,
      hasMore: true,
    });
  });

  test('resets a client that missed more than MAX_REPLAYED_CHANGES', async ({ sharedServer }) => {
    const { author } = await createFilledThread(sharedServer, MAX_REPLAYED_CHANGES + 2);

    expect(await author.listChanges(1)).toMatchObject({ isReset: true, hasMore: false });
  });

  test('never moves the read marker back', async ({ sharedServer }) => {
    const { threadId, author } = await createFilledThread(sharedServer, 5);

    for (const sequenceNumber of [4, 2]) {
      await author.api.request(markThreadReadEndpoint, {
        params: { threadId },
        body: { sequenceNumber },
      });
    }

    expect((await author.listChanges()).readSequenceNumber).toBe(4);
  });
});

describe('deletion', () => {
  test('reports a deletion as a change without content', async ({ sharedServer }) => {
    const { author } = await createTestThread(sharedServer);
    const message = await author.sendMessage('Text');

    await author.deleteMessage(message);

    expect((await author.listChanges(message.revision)).messages).toMatchObject([
      { id: message.id, text: '', isDeleted: true },
    ]);
  });

  test('refuses to delete the message of another user', async ({ sharedServer }) => {
    const { author, addUser } = await createTestThread(sharedServer);
    const message = await author.sendMessage('Text');

    await expect((await addUser()).deleteMessage(message)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('erases every message of a deleted account, each with its own revision', async ({
    sharedServer,
  }) => {
    const { author } = await createFilledThread(sharedServer, 2);

    await sharedServer.services.messages.deleteUserMessages(author.user.id);

    expect((await author.listChanges(2)).messages).toMatchObject([
      { revision: 3, text: '', displayName: '' },
      { revision: 4, text: '', displayName: '' },
    ]);
  });
});

describe('photos', () => {
  async function createThreadWithPhoto(server) {
    const thread = await createTestThread(server);
    const { id: photoId } = await uploadPhoto(server, thread.author.api);
    return { ...thread, photoId, message: await thread.author.sendMessage('', { photoId }) };
  }

  test('gives a member a working URL', async ({ sharedServer }) => {
    const { threadId, photoId, addUser } = await createThreadWithPhoto(sharedServer);
    const { api } = await addUser();

    const { photoUrl } = await api.request(getThreadPhotoEndpoint, {
      params: { threadId, photoId },
    });

    expect((await fetch(sharedServer.url + photoUrl)).status).toBe(200);
  });

  test('gives another user no URL through a thread of their own', async ({ sharedServer }) => {
    const { photoId } = await createThreadWithPhoto(sharedServer);
    const { threadId, author } = await createTestThread(sharedServer);

    await expect(
      author.api.request(getThreadPhotoEndpoint, { params: { threadId, photoId } }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  test('refuses to post the photo of another user', async ({ sharedServer }) => {
    const { photoId, addUser } = await createThreadWithPhoto(sharedServer);

    await expect((await addUser()).sendMessage('', { photoId })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('invalidates the URL when the message is deleted', async ({ sharedServer }) => {
    const { author, message } = await createThreadWithPhoto(sharedServer);

    await author.deleteMessage(message);

    expect((await fetch(sharedServer.url + message.photo.photoUrl)).status).toBe(404);
  });
});

describe('pushes', () => {
  async function listPushesAfterJobs(server, token) {
    await server.runPendingJobs();
    return server.pushSender.listPushes(token);
  }

  test('notifies another member', async ({ sharedServer }) => {
    const { threadId, author, addUser } = await createTestThread(sharedServer);
    const token = await registerPushToken((await addUser()).api);

    await author.sendMessage('At the summit');

    expect(await listPushesAfterJobs(sharedServer, token)).toMatchObject([
      { title: 'Sample crew', body: 'Hiker A: At the summit', link: { id: threadId } },
    ]);
  });

  test('skips the author', async ({ sharedServer }) => {
    const { author } = await createTestThread(sharedServer);
    const token = await registerPushToken(author.api);

    await author.sendMessage('Text');

    expect(await listPushesAfterJobs(sharedServer, token)).toEqual([]);
  });

  test('skips a member who has read the message', async ({ sharedServer }) => {
    const { threadId, author, addUser } = await createTestThread(sharedServer);
    const { api } = await addUser();
    const token = await registerPushToken(api);

    const { sequenceNumber } = await author.sendMessage('Text');
    await api.request(markThreadReadEndpoint, { params: { threadId }, body: { sequenceNumber } });

    expect(await listPushesAfterJobs(sharedServer, token)).toEqual([]);
  });

  test('skips a member who blocks the author', async ({ sharedServer }) => {
    const { author, addUser } = await createTestThread(sharedServer);
    const { api } = await addUser();
    const token = await registerPushToken(api);
    await api.request(setUserBlockEndpoint, {
      params: { userId: author.user.id },
      body: { isBlocked: true },
    });

    await author.sendMessage('Text');

    expect(await listPushesAfterJobs(sharedServer, token)).toEqual([]);
  });
});
