import { randomUUID } from 'node:crypto';
import {
  deleteMessageEndpoint,
  listThreadChangesEndpoint,
  sendMessageEndpoint,
} from '@hiking/api/messages';
import { acceptContentTermsEndpoint } from '@hiking/api/moderation';

function createThreadClient(account, threadId) {
  const { api } = account;
  return {
    ...account,
    sendMessage: (text, { messageId = randomUUID(), photoId = null } = {}) =>
      api.request(sendMessageEndpoint, {
        params: { threadId, messageId },
        body: { text, photoId },
      }),
    deleteMessage: ({ id }) =>
      api.request(deleteMessageEndpoint, { params: { threadId, messageId: id } }),
    listChanges: (afterRevision) =>
      api.request(listThreadChangesEndpoint, { params: { threadId }, query: { afterRevision } }),
  };
}

/** Creates a thread of its own kind on each of `instances`, with an author who may post. */
export async function createTestThread(...instances) {
  const [server] = instances;
  const threadId = randomUUID();
  const memberIds = new Set();
  for (const { services } of instances) {
    services.messages.registerThreadKind(threadId, {
      hasAccess: async (userId) => memberIds.has(userId),
      getAudience: async () => ({
        getTitle: () => 'Sample crew',
        userIds: [...memberIds],
        link: { type: 'crewChat', id: threadId },
      }),
    });
  }
  await server.services.messages.createThread(server.database, threadId, threadId);

  async function addUser({
    hasAccess = true,
    hasAcceptedTerms = true,
    instance = server,
    ...profile
  } = {}) {
    const { user, sessionToken } = await server.signIn(profile);
    const api = instance.createClient(sessionToken);
    if (hasAccess) memberIds.add(user.id);
    if (hasAcceptedTerms) await api.request(acceptContentTermsEndpoint);
    return createThreadClient({ api, user, sessionToken }, threadId);
  }

  return { threadId, addUser, author: await addUser() };
}
