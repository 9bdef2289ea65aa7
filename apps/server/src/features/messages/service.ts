import { albumChannel } from '@hiking/api/albums';
import { ApiError } from '@hiking/api/errors';
import {
  threadChannel,
  type Message,
  type NewMessage,
  type SystemEvent,
} from '@hiking/api/messages';
import { MINUTE_MS, type Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { JobHandler } from '../../jobs/job';
import type { AttemptLimit, AttemptLimiter } from '../attempts/attempt-limiter';
import type { ModerationService } from '../moderation/service';
import type { UserContent } from '../moderation/tables';
import type { PhotoService } from '../photos/service';
import type { EventBus, Topic } from '../realtime/event-bus';
import type { RealtimeHub } from '../realtime/realtime-hub';
import { createMessagePushHandler, scheduleMessagePush } from './message-push';
import * as repository from './repository';
import type { ThreadKind } from './tables';
import { createThreadNotFoundError, ThreadDirectory, type ThreadPolicy } from './thread-directory';
import { createThreadReader, type ThreadReader } from './thread-reader';
import * as threadRepository from './thread-repository';

export const MESSAGE_LIMIT: AttemptLimit = {
  name: 'messages',
  maxAttempts: 60,
  windowMs: MINUTE_MS,
};

/** A message can exceed the size of an event, so each instance reads it from the database. */
const messageChangedTopic: Topic<MessageKey> = { name: 'messageChanged' };

interface MessageKey {
  id: string;
  threadId: string;
}

type PostedMessage = MessageKey & NewMessage & { userId: string };

interface MessageServiceDependencies {
  database: Database;
  clock: Clock;
  attemptLimiter: AttemptLimiter;
  eventBus: EventBus;
  moderation: ModerationService;
  photos: PhotoService;
  realtime: RealtimeHub;
}

export class MessageService {
  readonly reader: ThreadReader;
  readonly pushJobHandler: JobHandler;
  private readonly threads: ThreadDirectory;

  constructor(private readonly dependencies: MessageServiceDependencies) {
    const { database, eventBus, moderation, realtime } = dependencies;
    this.threads = new ThreadDirectory(database);
    this.reader = createThreadReader({ ...dependencies, threads: this.threads });
    this.pushJobHandler = createMessagePushHandler(database, this.threads);

    eventBus.subscribe(messageChangedTopic, (key) => this.sendToLocalSubscribers(key));
    realtime.registerChannel(threadChannel, {
      canSubscribe: (userId, threadId) => this.hasAccess(userId, threadId),
    });
    moderation.registerContentType('message', {
      findContent: (viewerId, messageId) => this.findContent(viewerId, messageId),
      removeContent: (id) => this.eraseMessages({ id }),
    });
  }

  registerThreadKind(kind: ThreadKind, policy: ThreadPolicy): void {
    this.threads.registerKind(kind, policy);
  }

  async hasAccess(userId: string, threadId: string): Promise<boolean> {
    return (await this.threads.findReadableThread(userId, threadId)) !== null;
  }

  /** Throws conflict when `threadId` is in use, so that no owner can adopt another's thread. */
  async createThread(transaction: Database, threadId: string, kind: ThreadKind): Promise<void> {
    if (await threadRepository.findThread(transaction, threadId)) {
      throw new ApiError('conflict', `Thread id ${threadId} is in use`);
    }
    await threadRepository.insertThread(transaction, threadId, kind);
  }

  async deleteThread(transaction: Database, threadId: string): Promise<void> {
    const { photos } = this.dependencies;
    await threadRepository.lockThread(transaction, threadId);
    const messages = await repository.listMessageKeys(transaction, { threadId });
    await threadRepository.deleteThread(transaction, threadId);
    await photos.deletePhotos(
      transaction,
      messages.flatMap(({ photoId }) => photoId ?? []),
    );
    await this.endSubscriptions(transaction, threadId);
  }

  /** Covers the thread and its album, for `userId` or else for every user, on commit. */
  async endSubscriptions(transaction: Database, threadId: string, userId?: string): Promise<void> {
    for (const channelKind of [threadChannel, albumChannel]) {
      await this.dependencies.realtime.revokeAccess(transaction, channelKind, threadId, userId);
    }
  }

  /** Subscribers receive the message when `transaction` commits. It causes no push. */
  async addSystemMessage(
    transaction: Database,
    threadId: string,
    userId: string,
    systemEvent: SystemEvent,
  ): Promise<void> {
    const { clock, eventBus } = this.dependencies;
    const message = { threadId, userId, text: '', systemEvent, t: clock.getTimeMs() };
    const id = await repository.appendMessage(transaction, message);
    await eventBus.publish(messageChangedTopic, { id, threadId }, transaction);
  }

  async postMessage(postedMessage: PostedMessage): Promise<Message> {
    const { database, eventBus } = this.dependencies;
    const { id, threadId, userId } = postedMessage;
    await this.threads.getReadableThread(userId, threadId);
    if ((await repository.findMessage(database, id)) === undefined) {
      await this.insertMessage(postedMessage);
    }

    const message = await this.reader.findMessage(id);
    if (message?.userId !== userId || message.threadId !== threadId) {
      throw new ApiError('conflict', `Message id ${id} is in use`);
    }
    // A repeat also publishes, because the first request may have ended right after its commit.
    await eventBus.publish(messageChangedTopic, { id, threadId });
    return message;
  }

  /** An author can delete a message even after losing access to its thread. */
  async deleteOwnMessage(userId: string, { id, threadId }: MessageKey): Promise<void> {
    const message = await repository.findMessage(this.dependencies.database, id);
    if (message?.userId !== userId || message.threadId !== threadId || message.systemEvent) {
      throw new ApiError('notFound', `The user has no message ${id} in thread ${threadId}`);
    }
    await this.eraseMessages({ id });
  }

  /** Must precede the deletion of the user. Phones erase their copies at their next sync. */
  deleteUserMessages(userId: string): Promise<void> {
    return this.eraseMessages({ userId });
  }

  private async insertMessage(message: PostedMessage): Promise<void> {
    const { database, clock, attemptLimiter, moderation, photos } = this.dependencies;
    const { id, threadId, userId, text, photoId } = message;
    await attemptLimiter.consumeAttempt(MESSAGE_LIMIT, userId);
    await moderation.checkPost(userId, [text]);

    await database.transaction().execute(async (transaction) => {
      const thread = await threadRepository.lockThread(transaction, threadId);
      if (thread === undefined) throw createThreadNotFoundError(threadId);
      if (await repository.findMessage(transaction, id)) return;
      if (photoId !== null) await photos.attachPhoto(transaction, userId, photoId);
      await repository.appendMessage(transaction, { ...message, t: clock.getTimeMs() });
      await scheduleMessagePush(transaction, id);
    });
  }

  private async eraseMessages(filter: repository.MessageFilter): Promise<void> {
    const { database, eventBus, photos } = this.dependencies;
    const matches = await repository.listMessageKeys(database, filter);
    for (const threadId of new Set(matches.map((message) => message.threadId))) {
      await database.transaction().execute(async (transaction) => {
        await threadRepository.lockThread(transaction, threadId);
        const messages = await repository.listMessageKeys(transaction, { ...filter, threadId });
        const lastMessage = messages.at(-1);
        if (lastMessage === undefined) return;
        await repository.eraseMessages(
          transaction,
          threadId,
          messages.map(({ id }) => id),
        );
        await photos.deletePhotos(
          transaction,
          messages.flatMap(({ photoId }) => photoId ?? []),
        );
        // The gap before the revision of the last message makes subscribers fetch the others.
        await eventBus.publish(messageChangedTopic, lastMessage, transaction);
      });
    }
  }

  private async findContent(viewerId: string, messageId: string): Promise<UserContent | null> {
    const message = await repository.findMessage(this.dependencies.database, messageId);
    if (!message?.userId || message.isDeleted || message.systemEvent !== null) return null;
    const thread = await this.threads.findReadableThread(viewerId, message.threadId);
    return thread && { authorId: message.userId, text: message.text, photoId: message.photoId };
  }

  private async sendToLocalSubscribers({ id, threadId }: MessageKey): Promise<void> {
    const { realtime } = this.dependencies;
    if (!realtime.hasLocalSubscribers(threadChannel, threadId)) return;
    const message = await this.reader.findMessage(id);
    if (message !== undefined) realtime.sendLocalEvent(threadChannel, threadId, message);
  }
}
