import { hasErrorCode } from '@hiking/api/errors';
import {
  listSharedRecordsEndpoint,
  MAX_SHARED_RECORDS_PER_USER,
  shareRecordEndpoint,
  unshareRecordEndpoint,
} from '@hiking/api/shared-records';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';

export function useSharedRecords(threadId: string) {
  const { t } = useTranslation('sharedRecords');
  const { api } = useAccountRuntime();
  const { showError, showToast } = useOverlays();
  const query = useQuery({
    queryKey: ['sharedRecords', threadId],
    queryFn: () => api.request(listSharedRecordsEndpoint, { params: { threadId } }),
    staleTime: 0,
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
