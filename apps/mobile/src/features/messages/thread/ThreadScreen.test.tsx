import { ApiError } from '@hiking/api/errors';
import {
  listOlderMessagesEndpoint,
  listThreadChangesEndpoint,
  MESSAGE_PAGE_SIZE,
} from '@hiking/api/messages';
import { reportContentEndpoint } from '@hiking/api/moderation';
import { act, screen, waitFor } from '@testing-library/react-native';
import { OTHER_USER, THREAD_ID } from '../../../../test/messaging/build-message';
import { FakeThreadServer } from '../../../../test/messaging/fake-thread-server';
import { renderSignedIn } from '../../../../test/render-app';
import { createTestServices } from '../../../../test/test-services';
import { buildUser } from '../../../../test/test-session';
import { enterText, pressButton } from '../../../../test/user-actions';
import { Text } from '../../../ui';
import { BlockedUsersScreen } from '../../moderation/BlockedUsersScreen';
import { useUnreadCount } from '../use-unread-count';
import { ThreadScreen } from './ThreadScreen';

const threadScreen = (
  <ThreadScreen threadId={THREAD_ID} title="Sample crew" emptyMessage="Say hello" />
);

function renderWithServer(server, element = threadScreen) {
  return renderSignedIn(element, createTestServices({ fetch: server.fetch }));
}

async function sendText(text) {
  await enterText('Message', text);
  await pressButton('Send');
}

test('keeps the text when the terms are declined', async () => {
  await renderWithServer(new FakeThreadServer());

  await sendText('Hello');
  await pressButton('Cancel');

  expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
});

test('explains a prohibited term beside the field', async () => {
  await renderWithServer(new FakeThreadServer());

  await sendText('Free porn');

  expect(await screen.findByText(/words that aren’t allowed/)).toBeOnTheScreen();
});

test('sends a rejected message again on request', async () => {
  const server = new FakeThreadServer();
  await renderWithServer(server);
  await screen.findByText('Say hello');
  server.isSuspended = true;
  await sendText('Hello');
  await pressButton('I agree');
  await screen.findByText(/^Not sent/);

  server.isSuspended = false;
  await pressButton('You: Hello');
  await pressButton(/^Try again/);

  await waitFor(() => expect(server.messages).toMatchObject([{ text: 'Hello' }]));
});

test('shows an own message as deleted at once, while offline', async () => {
  const server = new FakeThreadServer();
  server.addMessage({ userId: buildUser().id, text: 'Hello' });
  await renderWithServer(server);
  await pressButton('You: Hello');
  server.isReachable = false;

  await pressButton('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
});

test('reports a message with the chosen reason', async () => {
  const server = new FakeThreadServer(1);
  server.setHandler(reportContentEndpoint, () => undefined);
  await renderWithServer(server);

  for (const name of ['Hiker B: Message 1', 'Report', 'Spam or a scam']) await pressButton(name);

  const body = { contentId: server.messages[0].id, reason: 'spam' };
  await waitFor(() => expect(server.getRequests(reportContentEndpoint)).toMatchObject([{ body }]));
});

test('hides the messages of a blocked user', async () => {
  await renderWithServer(new FakeThreadServer(1));

  for (const name of ['Hiker B: Message 1', 'Block Hiker B', 'Block']) await pressButton(name);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('unblocks a user from the list', async () => {
  const { account } = await renderWithServer(new FakeThreadServer(), <BlockedUsersScreen />);
  await act(() => account.moderation.setBlock(OTHER_USER, true));

  await pressButton('Unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test.each([
  [1, 3],
  [0, MESSAGE_PAGE_SIZE + 1],
])('shows %d unread markers for %d unread messages', async (expectedCount, messageCount) => {
  const server = new FakeThreadServer(messageCount);
  server.setHandler(listOlderMessagesEndpoint, () => new ApiError('internal', 'Failure'));

  await renderWithServer(server);
  await screen.findAllByText(/^Message \d+$/);

  expect(screen.queryAllByText('New messages')).toHaveLength(expectedCount);
});

test('shows a notice when the thread is no longer available', async () => {
  const server = new FakeThreadServer();
  server.setHandler(listThreadChangesEndpoint, () => new ApiError('notFound', 'No access'));

  await renderWithServer(server);

  expect(await screen.findByText('This conversation isn’t available')).toBeOnTheScreen();
});

test('counts only unread messages that other hikers wrote', async () => {
  const server = Object.assign(new FakeThreadServer(3), { readSequenceNumber: 1 });
  for (const overrides of [
    { userId: buildUser().id },
    { systemEvent: 'joined' },
    { isDeleted: true },
  ]) {
    server.addMessage(overrides);
  }
  const UnreadCount = () => <Text>{useUnreadCount(THREAD_ID)}</Text>;

  await renderWithServer(server, <UnreadCount />);

  expect(await screen.findByText('2')).toBeOnTheScreen();
});
