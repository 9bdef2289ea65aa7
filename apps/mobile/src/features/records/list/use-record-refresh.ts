import { useState } from 'react';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useOverlays } from '../../../ui';
import { isRecordEntry } from '../storage/record-operations';

/** A refresh retries the unsent writes and pulls the changes of other phones. */
export function useRecordRefresh() {
  const { outbox, records } = useAccountRuntime();
  const { showError } = useOverlays();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    Promise.all([outbox.resume(), outbox.retryRejectedEntries(isRecordEntry)]).catch(showError);
    await records.sync.synchronize();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: refreshRecords };
}
