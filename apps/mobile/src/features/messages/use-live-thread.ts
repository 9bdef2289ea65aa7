import { useEffect } from 'react';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useIsForeground } from '../location/foreground';

/** Follows the changes of a thread in the foreground. In the background, pushes report them. */
export function useLiveThread(threadId: string): void {
  const { messages } = useAccountRuntime();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) return messages.getThread(threadId).followChanges();
  }, [isForeground, messages, threadId]);
}
