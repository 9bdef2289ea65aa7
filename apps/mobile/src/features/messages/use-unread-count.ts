import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useBlockedUserIds } from '../moderation';
import { listUnreadMessages } from './thread-items';
import { useLiveThread } from './use-live-thread';

const MAX_EXACT_UNREAD_COUNT = 99;

/** The phone may hold only one page of a thread, so a higher count is a lower bound. */
export function formatUnreadCount(count: number): string {
  return count > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : String(count);
}

/** Counts the stored unread messages, and subscribes to the thread. */
export function useUnreadCount(threadId: string): number {
  const { messages: messageStore, userId } = useAccountRuntime();
  const viewer = { userId, blockedUserIds: useBlockedUserIds() };
  useLiveThread(threadId);

  return useStore(messageStore.getThread(threadId).window.store, ({ messages, thread }) =>
    thread === null ? 0 : listUnreadMessages(messages, thread.readSequenceNumber, viewer).length,
  );
}
