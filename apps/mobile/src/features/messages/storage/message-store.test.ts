import { ApiError } from '@hiking/api/errors';
import {
  listThreadChangesEndpoint,
  MESSAGE_PAGE_SIZE,
  sendMessageEndpoint,
} from '@hiking/api/messages';
import fc from 'fast-check';
import { buildMessage, THREAD_ID } from '../../../../test/messaging/build-message';
import { FakeThreadServer } from '../../../../test/messaging/fake-thread-server';
import { startMessaging } from '../../../../test/messaging/start-messaging';
import { createTestServices } from '../../../../test/test-services';
import { mergeMessages } from './merge-messages';

async function launchPhone(server, services = createTestServices({ fetch: server.fetch })) {
  const account = await startMessaging(services);
  const thread = account.messages.getThread(THREAD_ID);
  await thread.refreshThread();
  return {
    ...account,
    server,
    thread,
    listMessages: () => thread.window.store.getState().messages,
    relaunchApp() {
      account.outbox.stop();
      return launchPhone(server, services);
    },
  };
}

/** Makes the server store each sent message, and the phone receive no response. */
function dropSendResponses(server) {
  server.setHandler(sendMessageEndpoint, ({ url, body }) => {
    server.postMessage(url.pathname.split('/').at(-1), body);
    throw new TypeError('Network request failed');
  });
}

test('mergeMessages gives the latest versions in order, for any order of arrival', () => {
  const created = Array.from({ length: 12 }, (_, index) => buildMessage(index + 1));
  const latest = created.map((message, index) =>
    index % 3 ? message : { ...message, revision: 20 + index },
  );
  const arrivals = fc.shuffledSubarray([...created, ...latest], { minLength: 24 });

  fc.assert(
    fc.property(arrivals, fc.integer({ min: 1, max: 24 }), (messages, batchSize) => {
      let merged = [];
      for (let index = 0; index < messages.length; index += batchSize) {
        merged = mergeMessages(merged, messages.slice(index, index + batchSize));
      }
      expect(merged).toEqual(latest);
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('receiving', () => {
  test('stores the next message without a request', async () => {
    const { listMessages, server, thread } = await launchPhone(new FakeThreadServer(1));
    server.isReachable = false;

    await thread.receiveMessage(server.addMessage());

    expect(listMessages()).toEqual(server.messages);
  });

  test('has no gap or duplicate after missed, repeated and reordered events', async () => {
    const { listMessages, server, thread } = await launchPhone(new FakeThreadServer(1));
    const [first, , third] = server.addMessages(3);

    await Promise.all([third, first, first].map((message) => thread.receiveMessage(message)));

    expect(listMessages()).toEqual(server.messages);
  });

  test('replaces its copy when the server resets it', async () => {
    const { listMessages, server, thread } = await launchPhone(new FakeThreadServer(5));
    server.deleteMessage(server.messages[0].id);
    server.addMessages(150);
    server.maxReplayedChanges = 100;

    await thread.refreshThread();
    await thread.loadOlderPage();

    expect(listMessages()).toEqual(server.messages);
  });

  test('erases its copy when access has ended', async () => {
    const phone = await launchPhone(new FakeThreadServer(3));
    phone.server.setHandler(listThreadChangesEndpoint, () => new ApiError('notFound', 'No access'));

    await phone.thread.refreshThread();
    phone.server.isReachable = false;

    expect((await phone.relaunchApp()).listMessages()).toEqual([]);
  });
});

describe('history', () => {
  async function relaunchOfflineWithTwoPages() {
    const phone = await launchPhone(new FakeThreadServer(150));
    await phone.thread.loadOlderPage();
    await phone.thread.markRead();
    phone.server.isReachable = false;
    return phone.relaunchApp();
  }

  test('loads one page at launch', async () => {
    const { listMessages } = await relaunchOfflineWithTwoPages();

    expect(listMessages()).toHaveLength(MESSAGE_PAGE_SIZE);
  });

  test('reads an older page from the database while offline', async () => {
    const { listMessages, server, thread } = await relaunchOfflineWithTwoPages();

    await thread.loadOlderPage();

    expect(listMessages()).toEqual(server.messages);
  });

  test('does not restore a deleted message from an outdated page', async () => {
    const { listMessages, server, thread } = await launchPhone(new FakeThreadServer(101));
    const outdatedMessage = { ...server.messages[0] };

    await thread.window.loadOlderPage(async () => {
      await thread.receiveMessage(server.deleteMessage(outdatedMessage.id));
      return [outdatedMessage];
    });

    expect(listMessages()[0]).toMatchObject({ id: outdatedMessage.id, isDeleted: true });
  });

  test('sends a read marker from offline with the next pull', async () => {
    const { server, thread } = await launchPhone(new FakeThreadServer(3));
    server.isReachable = false;
    await thread.markRead();

    server.isReachable = true;
    await thread.refreshThread();

    expect(server.readSequenceNumber).toBe(3);
  });
});

describe('sending', () => {
  test('sends the terms and then the messages from offline, in order, after a relaunch', async () => {
    const { messages, moderation, outbox, relaunchApp, server } = await launchPhone(
      new FakeThreadServer(),
    );
    Object.assign(server, { isReachable: false, hasAcceptedTerms: false });
    await moderation.acceptTerms();
    for (const text of ['First', 'Second']) await messages.sendText(THREAD_ID, text);
    await outbox.flush();

    server.isReachable = true;
    const phone = await relaunchApp();

    expect(phone.listMessages()).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  test('deletes an unsent message on the server when only its response was lost', async () => {
    const { messages, outbox, server } = await launchPhone(new FakeThreadServer());
    dropSendResponses(server);
    await messages.sendText(THREAD_ID, 'Text');
    await outbox.flush();

    await messages.deleteMessage({ threadId: THREAD_ID, messageId: server.messages[0].id });
    await outbox.resume();

    expect(server.messages).toMatchObject([{ isDeleted: true }]);
  });

  test('drops an unsent message when access has ended', async () => {
    const { messages, outbox, server } = await launchPhone(new FakeThreadServer());
    for (const endpoint of [sendMessageEndpoint, listThreadChangesEndpoint]) {
      server.setHandler(endpoint, () => new ApiError('notFound', 'No access'));
    }

    await messages.sendText(THREAD_ID, 'Text');
    await outbox.flush();

    expect(outbox.store.getState().entries).toEqual([]);
  });

  test('sends text while a photo upload fails', async () => {
    const { messages, outbox, server, services } = await launchPhone(new FakeThreadServer());
    const path = `${services.fileSystem.cacheDirectory}/a.jpg`;
    await services.fileSystem.writeText(path, 'a');

    await messages.sendPhotos(THREAD_ID, [{ path, byteCount: 1, widthPx: 4, heightPx: 3 }]);
    await messages.sendText(THREAD_ID, 'Text');
    await outbox.flush();

    expect(server.messages).toMatchObject([{ text: 'Text' }]);
  });
});
