import type { ChannelKind } from '@hiking/api/realtime';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useIsForeground } from '../location/foreground';

interface ChannelRefreshOptions<Event> {
  queryKey: QueryKey;
  /** Replaces the refetch after an event, unless it rejects. */
  applyEvent?: (event: Event) => Promise<void>;
}

/** Refetches a query in the foreground whenever the data behind a channel may have changed. */
export function useChannelRefresh<Event>(
  kind: ChannelKind<Event>,
  channelId: string,
  { queryKey, applyEvent }: ChannelRefreshOptions<Event>,
): void {
  const { realtime } = useAccountRuntime();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();

  async function refetchQuery(): Promise<void> {
    // Invalidation alone reuses a first request that is in flight, which may precede the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  const handleChange = useEffectEvent((event?: Event) => {
    if (event !== undefined && applyEvent) applyEvent(event).catch(refetchQuery);
    else void refetchQuery();
  });

  useEffect(() => {
    if (!isForeground) return;
    return realtime.subscribe(kind, channelId, {
      onEvent: (event) => handleChange(event),
      onSubscribed: () => handleChange(),
      onDenied: () => handleChange(),
    });
  }, [channelId, isForeground, kind, realtime]);
}
