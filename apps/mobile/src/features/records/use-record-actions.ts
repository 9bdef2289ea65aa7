import { recordTitleSchema } from '@hiking/api/records';
import { MAX_TITLE_LENGTH, type HikeRecord } from '@hiking/domain/record';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { useGpxExport } from '../gpx/use-gpx-export';

/** The commands that My records and Record summary share. Each shows its own dialog and error. */
export function useRecordActions(record: HikeRecord, onDeleted?: () => void) {
  const { t } = useTranslation(['records', 'common']);
  const { recordRepository } = useAccountRuntime().records;
  const { requestConfirmation, requestText, showActionSheet, showToast } = useOverlays();
  const { exportRecord } = useGpxExport();
  const showSaveError = () => showToast({ tone: 'danger', message: t('saveFailed') });

  async function renameRecord(): Promise<void> {
    const title = await requestText({
      title: t('actions.rename'),
      label: t('rename.label'),
      initialValue: record.title,
      schema: recordTitleSchema,
      invalidMessage: t('rename.invalid', { maxLength: MAX_TITLE_LENGTH }),
    });
    if (title === null || title === record.title) return;
    await recordRepository.renameRecord(record.id, title).catch(showSaveError);
  }

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message', { title: record.title }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await recordRepository.deleteRecord(record.id).then(onDeleted, showSaveError);
  }

  function showRecordMenu(): void {
    showActionSheet({
      title: record.title,
      actions: [
        { label: t('actions.rename'), icon: Pencil, onPress: renameRecord },
        { label: t('actions.export'), icon: Share, onPress: () => exportRecord(record) },
        {
          label: t('common:actions.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: deleteRecord,
        },
      ],
    });
  }

  return { renameRecord, showRecordMenu };
}
