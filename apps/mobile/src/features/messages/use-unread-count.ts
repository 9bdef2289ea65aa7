import { useCallback, useSyncExternalStore } from 'react';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useBlockedUserIds } from '../moderation';
import { listUnreadMessages } from './thread-items';
import { useLiveThread } from './use-live-thread';

/** Counts only stored messages, so show a count above 99 as "99+". It keeps the thread live. */
export function useUnreadCount(threadId: string | null): number {
  const { messages, userId } = useAccountRuntime();
  const blockedUserIds = useBlockedUserIds();
  const store = threadId === null ? undefined : messages.getThread(threadId).window.store;
  useLiveThread(threadId);

  const subscribe = useCallback(
    (listener: () => void) => store?.subscribe(listener) ?? (() => {}),
    [store],
  );
  return useSyncExternalStore(subscribe, () => {
    const state = store?.getState();
    if (!state?.thread) return 0;
    return listUnreadMessages(state.messages, state.thread.readSequenceNumber, {
      userId,
      blockedUserIds,
    }).length;
  });
}
