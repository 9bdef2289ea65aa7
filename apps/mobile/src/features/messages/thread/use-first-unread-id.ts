import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ThreadSync } from '../storage/thread-sync';
import { listUnreadMessages, type Viewer } from '../thread-items';

/** Returns the first message that was unread when the screen opened, including in its first pull. */
export function useFirstUnreadId(sync: ThreadSync, viewer: Viewer): string | undefined {
  const { thread, messages, firstSequenceNumber } = useStore(sync.window.store);
  const [readSequenceNumber, setReadSequenceNumber] = useState<number>();
  const [pulledSequenceNumber, setPulledSequenceNumber] = useState(Infinity);
  if (readSequenceNumber === undefined && thread) setReadSequenceNumber(thread.readSequenceNumber);

  useEffect(() => {
    void sync.refreshThread().then(() => {
      setPulledSequenceNumber(sync.window.store.getState().thread?.lastSequenceNumber ?? 0);
    });
  }, [sync]);

  const isLoaded =
    readSequenceNumber !== undefined && firstSequenceNumber <= readSequenceNumber + 1;
  if (!isLoaded) return undefined;
  const [message] = listUnreadMessages(messages, readSequenceNumber, viewer);
  return message && message.sequenceNumber <= pulledSequenceNumber ? message.id : undefined;
}
