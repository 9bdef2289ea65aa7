import * as v from 'valibot';
import { createTextSchema, idSchema, timeMsSchema, urlNumberSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';
import { signedPhotoSchema } from './photos';
import { defineChannelKind } from './realtime';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 100;

/** What a system message announces about its `userId`. */
export const SYSTEM_EVENTS = ['joined', 'left', 'removed', 'becameLeader', 'crewEnded'] as const;

export type SystemEvent = (typeof SYSTEM_EVENTS)[number];

const messageSchema = v.object({
  id: uuidSchema,
  threadId: uuidSchema,
  /** Null once the author's account is deleted. */
  userId: v.nullable(uuidSchema),
  displayName: v.string(),
  text: v.string(),
  photo: v.nullable(signedPhotoSchema),
  /** One of SYSTEM_EVENTS; a newer server may send others. */
  systemEvent: v.nullable(v.string()),
  /** A deleted message keeps its position, without its text and photo. */
  isDeleted: v.boolean(),
  /** The position in the thread: 1, 2, 3 and so on, without gaps. */
  sequenceNumber: v.number(),
  /** The value of the thread's change counter when the message was created or deleted. */
  revision: v.number(),
  /** When the server accepted the message. */
  t: timeMsSchema,
});

const newMessageSchema = v.pipe(
  v.object({ text: createTextSchema(0, MAX_MESSAGE_LENGTH), photoId: v.nullable(uuidSchema) }),
  v.check(({ text, photoId }) => text !== '' || photoId !== null, 'Expected text or photoId'),
);

const threadChangesSchema = v.object({
  messages: v.array(messageSchema),
  /** True when `messages` is the newest page and replaces what the client has stored. */
  isReset: v.boolean(),
  /** The `afterRevision` of the next request. */
  revision: v.number(),
  hasMore: v.boolean(),
  readSequenceNumber: v.number(),
});

export type Message = v.InferOutput<typeof messageSchema>;
export type NewMessage = v.InferOutput<typeof newMessageSchema>;
export type ThreadChanges = v.InferOutput<typeof threadChangesSchema>;

/** Each event is a message that was created or deleted. */
export const threadChannel = defineChannelKind({ name: 'thread', eventSchema: messageSchema });

const counterSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31 - 1));
const urlCounterSchema = v.pipe(urlNumberSchema, counterSchema);
const threadParamsSchema = v.object({ threadId: idSchema });
const messageParamsSchema = v.object({ threadId: idSchema, messageId: idSchema });

export const sendMessageEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/threads/:threadId/messages/:messageId',
  summary: 'Post a message; a repeat returns the stored message',
  params: messageParamsSchema,
  body: newMessageSchema,
  response: messageSchema,
});

export const deleteMessageEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/threads/:threadId/messages/:messageId',
  summary: "Delete one of the user's own messages",
  params: messageParamsSchema,
});

export const listThreadChangesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/threads/:threadId/changes',
  summary: 'List the messages created or deleted after a revision, or else the newest page',
  params: threadParamsSchema,
  query: v.object({ afterRevision: v.optional(urlCounterSchema) }),
  response: threadChangesSchema,
});

export const listOlderMessagesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/threads/:threadId/messages',
  summary: 'List the page of messages before a sequence number, oldest first',
  params: threadParamsSchema,
  query: v.object({ beforeSequenceNumber: urlCounterSchema }),
  response: v.object({ messages: v.array(messageSchema) }),
});

export const markThreadReadEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/threads/:threadId/read-marker',
  summary: 'Mark the messages up to a sequence number as read',
  params: threadParamsSchema,
  body: v.object({ sequenceNumber: counterSchema }),
});

export const getThreadPhotoEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/threads/:threadId/photos/:photoId',
  summary: "Get new signed URLs for a message's photo",
  params: v.object({ threadId: idSchema, photoId: idSchema }),
  response: signedPhotoSchema,
});
