import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useOverlays } from '../../../ui';
import { useIsForeground } from '../../location/foreground';
import { useBlockedUserIds } from '../../moderation';
import { getSubjectId } from '../storage/message-operations';
import { listThreadItems } from '../thread-items';
import { useLiveThread } from '../use-live-thread';
import { useFirstUnreadId } from './use-first-unread-id';

export type ThreadView = ReturnType<typeof useThread>;

/** The content of a thread screen. It marks the messages as read while the screen is visible. */
export function useThread(threadId: string) {
  const { messages: messageStore, outbox, userId } = useAccountRuntime();
  const { showError } = useOverlays();
  const sync = messageStore.getThread(threadId);
  const { thread, messages, firstSequenceNumber } = useStore(sync.window.store);
  const { error } = useStore(sync.store);
  const blockedUserIds = useBlockedUserIds();
  const entries = useStore(
    outbox.store,
    useShallow((state) =>
      state.entries.filter(({ subjectId }) => subjectId === getSubjectId(threadId)),
    ),
  );
  const items = useMemo(
    () => listThreadItems(messages, entries, { userId, blockedUserIds }),
    [blockedUserIds, entries, messages, userId],
  );
  const olderPage = useMutation({ mutationFn: () => sync.loadOlderPage() });
  const firstUnreadId = useFirstUnreadId(sync, { userId, blockedUserIds });

  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const lastSequenceNumber = thread?.lastSequenceNumber ?? 0;
  useLiveThread(threadId);
  useEffect(() => {
    if (isFocused && isForeground && lastSequenceNumber > 0) sync.markRead().catch(showError);
  }, [isFocused, isForeground, showError, sync, lastSequenceNumber]);
  useEffect(() => () => void sync.window.trimMessages(), [sync]);

  return {
    threadId,
    items,
    firstUnreadId,
    error,
    olderPage,
    isLoaded: thread !== null,
    hasOlderMessages: firstSequenceNumber > 1,
    refreshThread: () => sync.refreshThread(),
  };
}
