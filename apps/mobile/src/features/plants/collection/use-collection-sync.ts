import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import type { OutboxState } from '../../../sync/outbox';
import { useOverlays } from '../../../ui';

export type CollectionSync = ReturnType<typeof useCollectionSync>;

function listRejectedEntryIds({ entries }: OutboxState): string[] {
  return entries
    .filter(
      ({ operationName, state }) => operationName.startsWith('plants.') && state === 'rejected',
    )
    .map(({ id }) => id);
}

export function useCollectionSync() {
  const { outbox, plants } = useAccountRuntime();
  const { showError } = useOverlays();
  const { pullStatus } = useStore(plants.pullStore);
  const rejectedEntryIds = useStore(outbox.store, useShallow(listRejectedEntryIds));
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCollection(): Promise<void> {
    setIsRefreshing(true);
    outbox.retryEntries(rejectedEntryIds).catch(showError);
    await plants.synchronize();
    setIsRefreshing(false);
  }

  return {
    isFirstPullPending: pullStatus === 'pending',
    hasFailed: pullStatus === 'failed' || rejectedEntryIds.length > 0,
    isRefreshing,
    refreshCollection,
  };
}
