import type { HikeRecord } from '@hiking/domain/record';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, IconButton, ProgressBar, useOverlays } from '../../ui';
import { useGpxExport } from './use-gpx-export';

/** A menu button for "Export all", with the dialog that shows its progress. */
export function ExportAllButton({ records }: { records: readonly HikeRecord[] }) {
  const { t } = useTranslation(['gpx', 'common', 'records']);
  const { showActionSheet } = useOverlays();
  const { exportArchive, isExporting } = useGpxExport();
  const [controller, setController] = useState<AbortController>();
  const [completedCount, setCompletedCount] = useState(0);
  const cancelExport = () => controller?.abort();

  function exportAllRecords(): Promise<void> {
    const newController = new AbortController();
    setController(newController);
    setCompletedCount(0);
    return exportArchive(records, { signal: newController.signal, onProgress: setCompletedCount });
  }

  function showMenu(): void {
    showActionSheet({
      title: t('records:list.title'),
      actions: [
        {
          label: t('export.all'),
          description: t('export.allDescription'),
          icon: FolderArchive,
          onPress: exportAllRecords,
        },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        isDisabled={records.length === 0}
        onPress={showMenu}
      />
      <Dialog
        isOpen={isExporting}
        title={t('export.inProgress')}
        message={t('progress', { completedCount, totalCount: records.length })}
        actions={[
          { label: t('common:actions.cancel'), variant: 'secondary', onPress: cancelExport },
        ]}
        onClose={cancelExport}
      >
        <ProgressBar label={t('export.inProgress')} fraction={completedCount / records.length} />
      </Dialog>
    </>
  );
}
