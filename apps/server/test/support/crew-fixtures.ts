import { crewChannel } from '@hiking/api/crew-events';
import { listThreadChangesEndpoint } from '@hiking/api/messages';
import { createTestCrew, signInHiker } from './crew-hiker';
import { test as serverTest } from './fixtures';
import { openTestSocket } from './test-socket';

export const test = serverTest.extend({
  group: async ({ sharedServer }, use) => use(await createTestCrew(sharedServer)),
  nonMember: async ({ sharedServer }, use) => use(await signInHiker(sharedServer)),
});

export async function listSystemEvents({ api }, { id: threadId }) {
  const { messages } = await api.request(listThreadChangesEndpoint, {
    params: { threadId },
    query: {},
  });
  return messages.map(({ displayName, systemEvent }) => `${displayName} ${systemEvent}`);
}

export async function listErrorCodes(requests) {
  return (await Promise.allSettled(requests)).flatMap(({ reason }) => reason?.code ?? []);
}

export async function subscribeHiker(server, { sessionToken }, crew) {
  const socket = await openTestSocket(server, sessionToken);
  await socket.subscribe(crewChannel, crew.id);
  return socket;
}
