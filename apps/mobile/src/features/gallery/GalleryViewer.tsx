import type { GalleryPhoto } from '@hiking/api/gallery';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays, type SheetAction } from '../../ui';
import { PhotoViewer } from '../photos';
import { useUnsentEntryLookup } from './use-gallery-photos';

interface GalleryViewerProps {
  photos: readonly GalleryPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function GalleryViewer(props: GalleryViewerProps) {
  const { t } = useTranslation(['gallery', 'common']);
  const { formatFullDate } = useFormatter();
  const { gallery, outbox } = useAccountRuntime();
  const { requestConfirmation, showActionSheet, showError } = useOverlays();
  const findUnsentEntry = useUnsentEntryLookup();

  async function deletePhoto(photo: GalleryPhoto): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await gallery.deletePhoto(photo.id).catch(showError);
  }

  function showActions(photo: GalleryPhoto): void {
    const entry = findUnsentEntry(photo);
    const actions: SheetAction[] = [
      {
        label: t('deletion.action'),
        icon: Trash,
        isDestructive: true,
        onPress: () => deletePhoto(photo),
      },
    ];
    if (entry?.state === 'rejected') {
      const retryBackup = () => outbox.retryEntries([entry.id]).catch(showError);
      actions.unshift({ label: t('retryBackup'), icon: RotateCw, onPress: retryBackup });
    }
    showActionSheet({ title: formatFullDate(photo.createdAt), actions });
  }

  function getCaption(photo: GalleryPhoto): string {
    const backupState = findUnsentEntry(photo)?.state ?? 'sent';
    return `${formatFullDate(photo.createdAt)}\n${t(`backup.${backupState}`)}`;
  }

  return <PhotoViewer {...props} getCaption={getCaption} onShowActions={showActions} />;
}
