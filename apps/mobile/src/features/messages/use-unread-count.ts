import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useBlockedUserIds } from '../moderation';
import { listUnreadMessages } from './thread-items';
import { useLiveThread } from './use-live-thread';

/** Counts only stored messages, so show a count above 99 as "99+". It keeps the thread live. */
export function useUnreadCount(threadId: string): number {
  const { messages: messageStore, userId } = useAccountRuntime();
  const viewer = { userId, blockedUserIds: useBlockedUserIds() };
  useLiveThread(threadId);

  return useStore(messageStore.getThread(threadId).window.store, ({ messages, thread }) =>
    thread === null ? 0 : listUnreadMessages(messages, thread.readSequenceNumber, viewer).length,
  );
}
