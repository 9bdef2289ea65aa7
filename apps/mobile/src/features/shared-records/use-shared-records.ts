import { hasErrorCode } from '@hiking/api/errors';
import {
  listSharedRecordsEndpoint,
  MAX_SHARED_RECORDS_PER_USER,
  shareRecordEndpoint,
  unshareRecordEndpoint,
} from '@hiking/api/shared-records';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useStoredQuery } from '../../storage/use-stored-query';
import { useOverlays } from '../../ui';

export function getSharedRecordsQueryKey(threadId: string): string[] {
  return ['sharedRecords', threadId];
}

export function useSharedRecords(threadId: string) {
  const { t } = useTranslation('sharedRecords');
  const { api } = useAccountRuntime();
  const { showError, showToast } = useOverlays();
  const query = useStoredQuery({
    queryKey: getSharedRecordsQueryKey(threadId),
    schema: listSharedRecordsEndpoint.response,
    fetchData: () => api.request(listSharedRecordsEndpoint, { params: { threadId } }),
  });

  function showShareError(error: unknown): void {
    if (hasErrorCode(error, 'notFound')) {
      showToast({ message: t('notBackedUp'), tone: 'danger' });
    } else if (hasErrorCode(error, 'conflict')) {
      showToast({ message: t('limit', { maxCount: MAX_SHARED_RECORDS_PER_USER }), tone: 'danger' });
    } else {
      showError(error);
    }
  }

  const sharing = useMutation({
    mutationFn: (recordId: string) =>
      api.request(shareRecordEndpoint, { params: { threadId, recordId } }),
    onSuccess: () => query.refetch(),
    onError: showShareError,
  });
  const unsharing = useMutation({
    mutationFn: (recordId: string) =>
      api.request(unshareRecordEndpoint, { params: { threadId, recordId } }),
    onSuccess: () => query.refetch(),
    onError: showError,
  });

  return {
    query,
    shareRecord: sharing.mutate,
    unshareRecord: unsharing.mutate,
    isSaving: sharing.isPending || unsharing.isPending,
  };
}
