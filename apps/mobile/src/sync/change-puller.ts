import { hasErrorCode } from '@hiking/api/errors';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '../database/account-database';
import { coalesceRuns } from './coalesce-runs';

interface ChangePage {
  cursor: number;
  hasMore: boolean;
}

interface ChangePullerOptions<Page extends ChangePage> {
  database: AccountDatabase;
  /** The key of the cursor in `database.localStorage`. */
  cursorKey: string;
  fetchPage: (cursor: number) => Promise<Page>;
  /** Must be idempotent, because a kill before the cursor is stored repeats the page. */
  applyPage: (page: Page) => Promise<void>;
}

interface PullState {
  /** The outcome of the latest pull since launch. */
  pullStatus: 'pending' | 'succeeded' | 'failed';
}

export type ChangePuller = ReturnType<typeof createChangePuller>;

/** Follows one of the server's change lists from a stored cursor. */
export function createChangePuller<Page extends ChangePage>({
  database,
  cursorKey,
  fetchPage,
  applyPage,
}: ChangePullerOptions<Page>) {
  const store = createStore<PullState>(() => ({ pullStatus: 'pending' }));
  let isStopped = false;
  let isRestartRequested = false;

  async function pullPages(): Promise<void> {
    if (isRestartRequested) {
      isRestartRequested = false;
      await database.localStorage.remove(cursorKey);
    }
    let hasMore = true;
    while (hasMore && !isStopped) {
      const page = await fetchPage((await database.localStorage.get<number>(cursorKey)) ?? 0);
      if (isStopped) return;
      await applyPage(page);
      await database.localStorage.set(cursorKey, page.cursor);
      hasMore = page.hasMore;
    }
  }

  const pullChanges = coalesceRuns(() =>
    pullPages().then(
      () => store.setState({ pullStatus: 'succeeded' }),
      () => store.setState({ pullStatus: 'failed' }),
    ),
  );

  return {
    store,
    /** Never rejects; the outcome is in `store`. */
    pullChanges,

    /** Pulls the whole list again, from cursor 0. */
    pullAllChanges(): Promise<void> {
      isRestartRequested = true;
      return pullChanges();
    },

    /** Awaits a write, then starts the pull that brings its result or, after `gone`, a tombstone. */
    async pullAfter(request: Promise<void>): Promise<void> {
      try {
        await request;
      } catch (error) {
        if (!hasErrorCode(error, 'gone')) throw error;
      }
      void pullChanges();
    },

    stop(): void {
      isStopped = true;
    },
  };
}
