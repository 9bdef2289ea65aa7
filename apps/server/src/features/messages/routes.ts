import {
  deleteMessageEndpoint,
  getThreadPhotoEndpoint,
  listOlderMessagesEndpoint,
  listThreadChangesEndpoint,
  markThreadReadEndpoint,
  sendMessageEndpoint,
} from '@hiking/api/messages';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { MessageService } from './service';

export function registerMessageRoutes(app: FastifyInstance, messages: MessageService): void {
  const { reader } = messages;

  registerEndpoint(app, sendMessageEndpoint, ({ userId, params, body }) =>
    messages.postMessage({ ...body, id: params.messageId, threadId: params.threadId, userId }),
  );

  registerEndpoint(app, deleteMessageEndpoint, ({ userId, params }) =>
    messages.deleteOwnMessage(userId, { id: params.messageId, threadId: params.threadId }),
  );

  registerEndpoint(app, listThreadChangesEndpoint, ({ userId, params, query }) =>
    reader.listChanges(userId, params.threadId, query.afterRevision),
  );

  registerEndpoint(app, listOlderMessagesEndpoint, ({ userId, params, query }) =>
    reader.listOlderMessages(userId, params.threadId, query.beforeSequenceNumber),
  );

  registerEndpoint(app, markThreadReadEndpoint, ({ userId, params, body }) =>
    reader.markRead(userId, params.threadId, body.sequenceNumber),
  );

  registerEndpoint(app, getThreadPhotoEndpoint, ({ userId, params }) =>
    reader.signPhoto(userId, params.threadId, params.photoId),
  );
}
