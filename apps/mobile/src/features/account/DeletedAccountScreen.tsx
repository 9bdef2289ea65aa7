import { useMutation, useQuery } from '@tanstack/react-query';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime, useAppRuntime } from '../../runtime/runtime-context';
import { Button, EmptyRecordsIllustration, EmptyState, Screen, useOverlays } from '../../ui';
import { QueryFallback } from '../catalog/QueryFallback';
import { useGpxExport } from '../gpx/use-gpx-export';
import { useActiveHikeGuard } from '../settings/use-active-hike-guard';
import { eraseAccount } from './account-deletion';

/** Lists the records whose track is on this phone. The server no longer has the other tracks. */
function useExportableRecords() {
  const { recordRepository, trackStore } = useAccountRuntime().records;
  return useQuery({
    queryKey: ['exportableRecords'],
    gcTime: 0,
    async queryFn() {
      const storedIds = await trackStore.listStoredRecordIds();
      return (await recordRepository.listRecords()).filter(({ id }) => storedIds.has(id));
    },
  });
}

/** Offers an export before the user erases the copy of an account that was deleted elsewhere. */
export function DeletedAccountScreen() {
  const { t } = useTranslation('account');
  const runtime = useAppRuntime();
  const { userId } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const { exportArchive, isExporting } = useGpxExport();
  const checkNoActiveHike = useActiveHikeGuard();
  const query = useExportableRecords();
  const erasure = useMutation({
    mutationFn: () => eraseAccount(runtime, userId),
    onError: showError,
  });
  const records = query.data;

  async function confirmErasure(): Promise<void> {
    if (!(await checkNoActiveHike())) return;
    const isConfirmed = await requestConfirmation({
      title: t('deletedElsewhere.confirmTitle'),
      message: t('deletedElsewhere.confirmMessage'),
      confirmLabel: t('deletion.confirmAction'),
      isDestructive: true,
    });
    if (isConfirmed) erasure.mutate();
  }

  if (!records) return <QueryFallback query={query} />;
  return (
    <Screen
      footer={
        <>
          {records.length > 0 && (
            <Button
              icon={FolderArchive}
              label={t('deletedElsewhere.export')}
              isLoading={isExporting}
              onPress={() =>
                exportArchive(records, { signal: new AbortController().signal, onProgress() {} })
              }
            />
          )}
          <Button
            variant="secondary"
            label={t('deletedElsewhere.erase')}
            isDisabled={isExporting}
            isLoading={erasure.isPending}
            onPress={confirmErasure}
          />
        </>
      }
    >
      <EmptyState
        illustration={<EmptyRecordsIllustration />}
        title={t('deletedElsewhere.title')}
        message={t('deletedElsewhere.message')}
      />
    </Screen>
  );
}
