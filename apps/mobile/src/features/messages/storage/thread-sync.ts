import type { ApiClient } from '@hiking/api/client';
import { hasErrorCode } from '@hiking/api/errors';
import {
  listOlderMessagesEndpoint,
  listThreadChangesEndpoint,
  markThreadReadEndpoint,
  threadChannel,
  type Message,
} from '@hiking/api/messages';
import { SECOND_MS } from '@hiking/domain/time';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../../platform/subscription';
import { coalesceRuns } from '../../../sync/coalesce-runs';
import type { RealtimeClient } from '../../realtime/realtime-client';
import { ThreadRepository, type ThreadRepositoryDependencies } from './thread-repository';
import { ThreadWindow } from './thread-window';

/** Applies after a failed pull, and on a network that blocks WebSockets. */
const POLL_INTERVAL_MS = 20 * SECOND_MS;

export interface ThreadSyncDependencies extends ThreadRepositoryDependencies {
  api: ApiClient;
  realtime: RealtimeClient;
}

/** Keeps the phone's copy of one thread equal to the server's. */
export class ThreadSync {
  readonly window: ThreadWindow;
  /** `error` is that of the latest pull. */
  readonly store = createStore<{ error: unknown }>(() => ({ error: null }));
  /** Fetches every missing change, or deletes the copy when access has ended. */
  readonly pullChanges = coalesceRuns(() => this.runPull());
  private readonly threadId: string;
  private readonly dependencies: ThreadSyncDependencies;

  constructor(threadId: string, dependencies: ThreadSyncDependencies) {
    this.threadId = threadId;
    this.dependencies = dependencies;
    this.window = new ThreadWindow(new ThreadRepository(threadId, dependencies));
  }

  /** Applies changes as they happen, until the returned function is called. */
  followChanges(): Unsubscribe {
    const { realtime } = this.dependencies;
    const refreshThread = () => void this.refreshThread();
    const unsubscribe = realtime.subscribe(threadChannel, this.threadId, {
      onEvent: (message) =>
        this.receiveMessage(message).catch((error: unknown) => this.store.setState({ error })),
      onSubscribed: refreshThread,
      onDenied: refreshThread,
    });
    const pollTimer = setInterval(() => {
      const { error } = this.store.getState();
      const isCurrent = error === null && realtime.isSubscribed(threadChannel, this.threadId);
      if (!isCurrent && !hasErrorCode(error, 'notFound')) refreshThread();
    }, POLL_INTERVAL_MS);
    refreshThread();

    return () => {
      clearInterval(pollTimer);
      unsubscribe();
    };
  }

  /** Never rejects; `store` has the error. */
  refreshThread(): Promise<void> {
    return this.pullChanges().catch(() => undefined);
  }

  /** Resolves once `message` and every earlier change are stored. */
  async receiveMessage(message: Message): Promise<void> {
    const isStored = await this.window.applyMessage(message);
    if (!isStored) await this.pullChanges();
  }

  loadOlderPage(): Promise<void> {
    return this.window.loadOlderPage(async (beforeSequenceNumber) => {
      const { messages } = await this.dependencies.api.request(listOlderMessagesEndpoint, {
        params: { threadId: this.threadId },
        query: { beforeSequenceNumber },
      });
      return messages;
    });
  }

  async markRead(): Promise<void> {
    const readSequenceNumber = await this.window.markRead();
    if (readSequenceNumber !== null) await this.sendReadMarker(readSequenceNumber);
  }

  private async runPull(): Promise<void> {
    try {
      let hasMore = true;
      while (hasMore) hasMore = await this.pullPage();
      this.store.setState({ error: null });
    } catch (error) {
      this.store.setState({ error });
      if (!hasErrorCode(error, 'notFound')) throw error;
      await this.window.deleteThread();
    }
  }

  /** Returns true when the server has further changes. */
  private async pullPage(): Promise<boolean> {
    const { thread } = await this.window.getState();
    const changes = await this.dependencies.api.request(listThreadChangesEndpoint, {
      params: { threadId: this.threadId },
      query: { afterRevision: thread?.revision },
    });
    await this.window.applyChanges(changes);
    if (thread !== null && thread.readSequenceNumber > changes.readSequenceNumber) {
      await this.sendReadMarker(thread.readSequenceNumber);
    }
    return changes.hasMore;
  }

  /** After a failure, the next pull sends the marker again. */
  private sendReadMarker(sequenceNumber: number): Promise<void> {
    const input = { params: { threadId: this.threadId }, body: { sequenceNumber } };
    return this.dependencies.api.request(markThreadReadEndpoint, input).catch(() => undefined);
  }
}
