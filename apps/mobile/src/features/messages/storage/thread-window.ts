import { MESSAGE_PAGE_SIZE, type Message, type ThreadChanges } from '@hiking/api/messages';
import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../../sync/serial-queue';
import { mergeMessages } from './merge-messages';
import type { ThreadRow } from './tables';
import type { ThreadRepository } from './thread-repository';

/** The first window extends back to the first unread message, up to this size. */
const MAX_INITIAL_WINDOW_SIZE = 5 * MESSAGE_PAGE_SIZE;

interface WindowState {
  /** Null while the phone has no copy of the thread. */
  thread: ThreadRow | null;
  /** Every message from `firstSequenceNumber` on, in order. */
  messages: readonly Message[];
  firstSequenceNumber: number;
}

const EMPTY_STATE: WindowState = { thread: null, messages: [], firstSequenceNumber: 1 };

/** The newest stored messages of a thread, in memory. Its updates run one at a time. */
export class ThreadWindow {
  readonly store = createStore(() => EMPTY_STATE);
  private readonly repository: ThreadRepository;
  private readonly enqueueTask = createSerialQueue();
  private isLoaded = false;

  constructor(repository: ThreadRepository) {
    this.repository = repository;
  }

  /** Resolves with the state after the updates in progress. */
  getState(): Promise<WindowState> {
    return this.runUpdate(async (state) => state);
  }

  applyChanges(changes: ThreadChanges): Promise<void> {
    return this.runUpdate((state) => this.storeChanges(state, changes));
  }

  /** Resolves with false, and stores nothing, when an earlier change is missing. */
  applyMessage(message: Message): Promise<boolean> {
    return this.runUpdate(async (state) => {
      const { thread } = state;
      const { revision } = message;
      if (thread === null || revision > thread.revision + 1) return false;
      if (revision <= thread.revision) return true;
      await this.storeChanges(state, { ...thread, revision, messages: [message], isReset: false });
      return true;
    });
  }

  /** Adds the page before the window, from the phone or else from `fetchPage`. */
  async loadOlderPage(
    fetchPage: (beforeSequenceNumber: number) => Promise<Message[]>,
  ): Promise<void> {
    const { thread, firstSequenceNumber } = await this.getState();
    const isStored = thread?.oldestSequenceNumber !== firstSequenceNumber;
    const page = isStored ? null : await fetchPage(firstSequenceNumber);
    await this.runUpdate(async (state) => {
      if (page !== null) await this.repository.storeOlderPage(page, firstSequenceNumber);
      await this.extendWindow(state);
    });
  }

  /** Resolves with the new read marker, or with null when every message was read already. */
  markRead(): Promise<number | null> {
    return this.runUpdate(async ({ thread }) => {
      if (thread === null || thread.readSequenceNumber >= thread.lastSequenceNumber) return null;
      const readSequenceNumber = thread.lastSequenceNumber;
      await this.repository.storeReadMarker(readSequenceNumber);
      this.store.setState({ thread: { ...thread, readSequenceNumber } });
      return readSequenceNumber;
    });
  }

  /** Drops the read history from memory. */
  trimMessages(): Promise<void> {
    return this.runUpdate(() => this.loadNewestMessages());
  }

  deleteThread(): Promise<void> {
    return this.runUpdate(async () => {
      await this.repository.deleteThread();
      this.store.setState(EMPTY_STATE);
    });
  }

  private runUpdate<Result>(update: (state: WindowState) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      if (!this.isLoaded) await this.loadNewestMessages();
      this.isLoaded = true;
      return update(this.store.getState());
    });
  }

  private async loadNewestMessages(): Promise<void> {
    const thread = await this.repository.findThread();
    if (thread === null) return;
    const { oldestSequenceNumber, lastSequenceNumber, readSequenceNumber } = thread;
    const unreadCount = lastSequenceNumber - readSequenceNumber;
    const size = Math.min(Math.max(unreadCount, MESSAGE_PAGE_SIZE), MAX_INITIAL_WINDOW_SIZE);
    const firstSequenceNumber = Math.max(oldestSequenceNumber, lastSequenceNumber - size + 1);
    const messages = await this.repository.listMessages(firstSequenceNumber, lastSequenceNumber);
    this.store.setState({ thread, firstSequenceNumber, messages: mergeMessages([], messages) });
  }

  private async extendWindow(state: WindowState): Promise<void> {
    const thread = await this.repository.findThread();
    if (thread === null) return;
    const firstSequenceNumber = Math.max(
      thread.oldestSequenceNumber,
      state.firstSequenceNumber - MESSAGE_PAGE_SIZE,
    );
    const page = await this.repository.listMessages(
      firstSequenceNumber,
      state.firstSequenceNumber - 1,
    );
    this.store.setState({
      thread,
      firstSequenceNumber,
      messages: mergeMessages(state.messages, page),
    });
  }

  private async storeChanges(
    state: WindowState,
    changes: Omit<ThreadChanges, 'hasMore'>,
  ): Promise<void> {
    const thread = await this.repository.storeChanges(changes);
    const { messages, firstSequenceNumber } = changes.isReset
      ? { messages: [], firstSequenceNumber: thread.oldestSequenceNumber }
      : state;
    const changedMessages = changes.messages.filter(
      ({ sequenceNumber }) => sequenceNumber >= firstSequenceNumber,
    );
    this.store.setState({
      thread,
      firstSequenceNumber,
      messages: mergeMessages(messages, changedMessages),
    });
  }
}
