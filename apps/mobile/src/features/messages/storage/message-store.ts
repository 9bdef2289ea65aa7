import { hasErrorCode } from '@hiking/api/errors';
import { deleteMessageEndpoint, sendMessageEndpoint } from '@hiking/api/messages';
import type { Photo } from '../../../platform/photo-picker';
import type { Services } from '../../../platform/services';
import type { Outbox } from '../../../sync/outbox';
import type { ModerationStore } from '../../moderation/moderation-store';
import {
  deleteMessageOperation,
  getSubjectId,
  isSendEntry,
  sendPhotoOperation,
  sendTextOperation,
  type MessageKey,
  type UnsentMessage,
} from './message-operations';
import { ThreadSync, type ThreadSyncDependencies } from './thread-sync';

interface MessageStoreDependencies
  extends ThreadSyncDependencies, Pick<Services, 'clock' | 'createUuid'> {
  moderation: ModerationStore;
  outbox: Outbox;
}

function getDraftKey(threadId: string): string {
  return `messages.draft.${threadId}`;
}

/** The threads of one account. Each write is stored in the outbox, and sent when possible. */
export class MessageStore {
  private readonly dependencies: MessageStoreDependencies;
  private readonly threads = new Map<string, ThreadSync>();

  constructor(dependencies: MessageStoreDependencies) {
    const { outbox } = dependencies;
    this.dependencies = dependencies;
    outbox.registerHandler(sendTextOperation, (message) => this.postOrDropMessage(message));
    outbox.registerHandler(sendPhotoOperation, (message) => this.postOrDropMessage(message));
    outbox.registerHandler(deleteMessageOperation, (key) => this.postDeletion(key));
  }

  getThread(threadId: string): ThreadSync {
    const thread = this.threads.get(threadId) ?? new ThreadSync(threadId, this.dependencies);
    this.threads.set(threadId, thread);
    return thread;
  }

  sendText(threadId: string, text: string): Promise<void> {
    return this.enqueueMessage({ threadId, text, photo: null });
  }

  async sendPhotos(threadId: string, pickedPhotos: readonly Photo[]): Promise<void> {
    for (const pickedPhoto of pickedPhotos) {
      const photo = await this.dependencies.photos.keepPhoto(pickedPhoto);
      await this.enqueueMessage({ threadId, text: '', photo });
    }
  }

  /** An unsent message is deleted on the server too, because only its response may be missing. */
  async deleteMessage(key: MessageKey): Promise<void> {
    const { database, outbox, photos } = this.dependencies;
    const sendEntry = await this.findSendEntry(key);
    if (sendEntry) await outbox.discardEntry(sendEntry.id);
    await database.write((transaction) =>
      outbox.enqueue(transaction, deleteMessageOperation, getSubjectId(key.threadId), key),
    );
    if (sendEntry?.payload.photo) await photos.removePhoto(sendEntry.payload.photo.id);
  }

  async retryMessage(key: MessageKey): Promise<void> {
    const sendEntry = await this.findSendEntry(key);
    if (sendEntry) await this.dependencies.outbox.retryEntries([sendEntry.id]);
  }

  async getDraft(threadId: string): Promise<string> {
    return (await this.dependencies.database.localStorage.get<string>(getDraftKey(threadId))) ?? '';
  }

  saveDraft(threadId: string, text: string): Promise<void> {
    return this.dependencies.database.localStorage.set(getDraftKey(threadId), text);
  }

  private enqueueMessage(content: Omit<UnsentMessage, 'messageId' | 't'>): Promise<void> {
    const { clock, createUuid, database, outbox } = this.dependencies;
    const message = { ...content, messageId: createUuid(), t: clock.getTimeMs() };
    const operation = message.photo ? sendPhotoOperation : sendTextOperation;
    return database.write((transaction) =>
      outbox.enqueue(transaction, operation, getSubjectId(message.threadId), message),
    );
  }

  private async findSendEntry({ threadId, messageId }: MessageKey) {
    const entries = await this.dependencies.outbox.getEntries(getSubjectId(threadId));
    return entries.filter(isSendEntry).find(({ payload }) => payload.messageId === messageId);
  }

  /** Drops a message whose thread is gone, because no screen could show it as rejected. */
  private async postOrDropMessage(message: UnsentMessage): Promise<void> {
    try {
      await this.postMessage(message);
    } catch (error) {
      if (!hasErrorCode(error, 'notFound')) throw error;
      const thread = this.getThread(message.threadId);
      await thread.pullChanges();
      if (!hasErrorCode(thread.store.getState().error, 'notFound')) throw error;
      if (message.photo) await this.dependencies.photos.removePhoto(message.photo.id);
    }
  }

  private async postMessage({ threadId, messageId, text, photo }: UnsentMessage): Promise<void> {
    const { api, moderation, photos } = this.dependencies;
    const key = { threadId, messageId };
    const isDeleted = async () => (await this.findSendEntry(key)) === undefined;
    await moderation.sendTermsAcceptance();
    if (photo) await photos.uploadPhoto(photo);
    if (await isDeleted()) return;

    const body = { text, photoId: photo?.id ?? null };
    const message = await api
      .request(sendMessageEndpoint, { params: key, body })
      .finally(async () => {
        // A deletion during this request may have reached the server before it.
        if (await isDeleted()) await this.deleteMessage(key);
      });
    await this.getThread(threadId).receiveMessage(message);
    if (photo) await photos.releasePhoto(photo.id);
  }

  private async postDeletion(key: MessageKey): Promise<void> {
    await this.dependencies.api
      .request(deleteMessageEndpoint, { params: key })
      .catch((error: unknown) => {
        if (!hasErrorCode(error, 'notFound')) throw error;
      });
    await this.getThread(key.threadId).pullChanges();
  }
}
