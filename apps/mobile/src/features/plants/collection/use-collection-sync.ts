import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useOverlays } from '../../../ui';
import { isPlantEntry } from '../storage/plant-operations';

export type CollectionSync = ReturnType<typeof useCollectionSync>;

export function useCollectionSync() {
  const { outbox, plants } = useAccountRuntime();
  const { showError } = useOverlays();
  const { pullStatus } = useStore(plants.pullStore);
  const hasRejectedWrite = useStore(outbox.store, ({ entries }) =>
    entries.some((entry) => entry.state === 'rejected' && isPlantEntry(entry)),
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCollection(): Promise<void> {
    setIsRefreshing(true);
    Promise.all([outbox.resume(), outbox.retryRejectedEntries(isPlantEntry)]).catch(showError);
    await plants.synchronize();
    setIsRefreshing(false);
  }

  return {
    isFirstPullPending: pullStatus === 'pending',
    hasFailed: pullStatus === 'failed' || hasRejectedWrite,
    isRefreshing,
    refreshCollection,
  };
}
