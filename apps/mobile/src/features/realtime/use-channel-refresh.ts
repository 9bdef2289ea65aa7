import type { ChannelKind } from '@hiking/api/realtime';
import { useEffect, useEffectEvent } from 'react';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useIsForeground } from '../location/foreground';

/** Calls `refreshData` in the foreground whenever the data behind a channel may have changed. */
export function useChannelRefresh(
  kind: ChannelKind,
  channelId: string,
  refreshData: () => unknown,
): void {
  const { realtime } = useAccountRuntime();
  const isForeground = useIsForeground();
  const handleChange = useEffectEvent(refreshData);

  useEffect(() => {
    if (!isForeground) return;
    const onChange = () => void handleChange();
    return realtime.subscribe(kind, channelId, {
      onEvent: onChange,
      onSubscribed: onChange,
      onDenied: onChange,
    });
  }, [channelId, isForeground, kind, realtime]);
}
