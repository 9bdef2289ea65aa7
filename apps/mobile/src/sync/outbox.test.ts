import { ApiError, NetworkError } from '@hiking/api/errors';
import { addCleanup } from '../../test/cleanup';
import { createTestServices } from '../../test/test-services';
import { openAccountDatabase } from '../database/open-account-database';
import { Outbox } from './outbox';
import { outboxTable } from './outbox-entry';
import { MAX_BACKOFF_MS } from './queue-schedule';

const sos = { name: 'sos', queue: 'sos' };
const position = { name: 'position', queue: 'position', isReplacing: true };
const message = { name: 'message', queue: 'data' };
const photo = { name: 'photo', queue: 'media' };

/** `responses` maps a payload to a function that answers it. Any other payload is accepted. */
function startOutbox(services = createTestServices()) {
  const database = openAccountDatabase('user-a', services.createDatabaseAdapter);
  const outbox = new Outbox({ ...services, database });
  const accepted = [];
  const responses = new Map();
  for (const operation of [sos, position, message, photo]) {
    outbox.registerHandler(operation, async (payload) => {
      if (!services.networkMonitor.isOnline()) throw new NetworkError('offline');
      await responses.get(payload)?.();
      accepted.push(payload);
    });
  }
  outbox.start();
  addCleanup(() => outbox.stop());

  return {
    ...services,
    database,
    outbox,
    accepted,
    responses,
    getEntries: () => outbox.store.getState().entries,
    failWith: (payload, error) => responses.set(payload, () => Promise.reject(error)),
    enqueue: (operation, payload, subjectId = 'subject') =>
      database.write((transaction) => outbox.enqueue(transaction, operation, subjectId, payload)),
  };
}

test('deletes an entry that the server accepts', async () => {
  const { outbox, enqueue, accepted, getEntries } = startOutbox();

  await enqueue(message, 'hello');
  await outbox.flush();

  expect(accepted).toEqual(['hello']);
  expect(getEntries()).toEqual([]);
});

test('sends nothing from a transaction that fails', async () => {
  const { database, outbox, accepted } = startOutbox();

  const write = database.write(async (transaction) => {
    await outbox.enqueue(transaction, message, 'subject', 'hello');
    throw new Error('local write failed');
  });

  await expect(write).rejects.toThrow();
  await outbox.flush();
  expect(accepted).toEqual([]);
});

test('keeps entries and their order across a restart', async () => {
  const services = createTestServices();
  services.networkMonitor.setOnline(false);
  const firstLaunch = startOutbox(services);
  await firstLaunch.enqueue(message, 'first');
  await firstLaunch.enqueue(message, 'second');
  firstLaunch.outbox.stop();

  const { outbox, enqueue, accepted } = startOutbox(services);
  await enqueue(message, 'third');
  await outbox.flush();
  services.networkMonitor.setOnline(true);
  await outbox.flush();

  expect(accepted).toEqual(['first', 'second', 'third']);
});

test('keeps an entry whose response arrives after stop', async () => {
  const { database, outbox, enqueue, responses } = startOutbox();
  responses.set('hello', () => outbox.stop());

  await enqueue(message, 'hello');
  await outbox.flush();

  expect(await database.fetchRows(outboxTable)).toMatchObject([{ payload: 'hello' }]);
});

test('sends the SOS, the latest position, data and media in that order after a reconnection', async () => {
  const { outbox, enqueue, accepted, networkMonitor } = startOutbox();
  networkMonitor.setOnline(false);
  await enqueue(photo, 'photo');
  await enqueue(message, 'message');
  for (let count = 1; count <= 40; count++) await enqueue(position, `position ${count}`);
  await enqueue(sos, 'sos');
  await outbox.flush();

  networkMonitor.setOnline(true);
  await outbox.flush();

  expect(accepted).toEqual(['sos', 'position 40', 'message', 'photo']);
});

test('sends an SOS while a media upload is in flight', async () => {
  const { outbox, enqueue, accepted, responses } = startOutbox();
  const sosRequest = new Promise((resolve) => responses.set('sos', resolve));
  responses.set('photo', () => sosRequest);

  await enqueue(photo, 'photo');
  await enqueue(sos, 'sos');
  await outbox.flush();

  expect(accepted).toContain('sos');
});

test('does not retry before the backoff has elapsed', async () => {
  const { outbox, enqueue, accepted, failWith, responses } = startOutbox();
  failWith('hello', new ApiError('rateLimited', 'rate limit', { retryAfterSec: 60 }));
  await enqueue(message, 'hello');
  await outbox.flush();

  responses.clear();
  await outbox.flush();

  expect(accepted).toEqual([]);
});

test('retries from flush within MAX_BACKOFF_MS after many failures', async () => {
  const { outbox, enqueue, accepted, clock, failWith, responses } = startOutbox();
  failWith('sos', new ApiError('unavailable', 'server down'));
  await enqueue(sos, 'sos');
  for (let count = 0; count < 20; count++) {
    await outbox.flush();
    clock.advanceTime(MAX_BACKOFF_MS.sos);
  }

  responses.clear();
  await outbox.flush();

  expect(accepted).toEqual(['sos']);
});

test('an entry that keeps timing out delays only its own subject', async () => {
  const { outbox, enqueue, accepted, failWith } = startOutbox();
  failWith('a1', new NetworkError('timeout'));
  await enqueue(message, 'a1', 'a');
  await enqueue(message, 'a2', 'a');
  await enqueue(message, 'b1', 'b');

  await outbox.resume();

  expect(accepted).toEqual(['b1']);
});

test('keeps a rejected entry and sends the next one', async () => {
  const { outbox, enqueue, accepted, failWith, getEntries } = startOutbox();
  failWith('first', new ApiError('forbidden', 'not a member'));

  await enqueue(message, 'first');
  await enqueue(message, 'second');
  await outbox.flush();

  expect(accepted).toEqual(['second']);
  expect(getEntries()).toMatchObject([
    { payload: 'first', state: 'rejected', errorCode: 'forbidden' },
  ]);
});

test('sends a rejected entry after retryEntries', async () => {
  const { outbox, enqueue, accepted, failWith, getEntries, responses } = startOutbox();
  failWith('hello', new Error('file is missing'));
  await enqueue(message, 'hello');
  await outbox.flush();

  responses.clear();
  await outbox.retryEntries([getEntries()[0].id]);

  expect(accepted).toEqual(['hello']);
});

test('pauses from an unauthorized response until resume', async () => {
  const { outbox, enqueue, accepted, failWith, responses } = startOutbox();
  failWith('message', new ApiError('unauthorized', 'session expired'));
  await enqueue(message, 'message');
  await outbox.flush();
  responses.clear();
  await enqueue(photo, 'photo');
  await outbox.flush();
  expect(accepted).toEqual([]);

  await outbox.resume();

  expect(accepted).toEqual(['message', 'photo']);
});

test('does not pause for a request that started before the session was renewed', async () => {
  const { outbox, enqueue, accepted, responses } = startOutbox();
  let rejectRequest;
  responses.set('sos', () => new Promise((_resolve, reject) => (rejectRequest = reject)));
  await enqueue(sos, 'sos');

  responses.clear();
  const flush = outbox.resume();
  rejectRequest(new ApiError('unauthorized', 'session expired'));
  await flush;

  expect(accepted).toEqual(['sos']);
});
