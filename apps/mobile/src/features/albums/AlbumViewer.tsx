import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { useModerationActions } from '../moderation';
import { PhotoViewer } from '../photos';
import type { AlbumItem } from './album-items';
import { useDescribeItem } from './AlbumTile';
import type { AlbumView } from './use-album';

interface AlbumViewerProps {
  album: AlbumView;
  initialItem: AlbumItem;
  onClose: () => void;
}

export function AlbumViewer({ album, initialItem, onClose }: AlbumViewerProps) {
  const { t } = useTranslation(['albums', 'common']);
  const { albums, userId } = useAccountRuntime();
  const { requestConfirmation, showActionSheet, showError } = useOverlays();
  const listModerationActions = useModerationActions();
  const describeItem = useDescribeItem();

  async function deletePhoto(photoId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await albums.deletePhoto({ threadId: album.threadId, photoId });
  }

  function showActions(item: AlbumItem): void {
    const { id: contentId, userId: authorId, displayName: authorName = '' } = item;
    const deleteAction = {
      label: t('delete.action'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deletePhoto(item.id).catch(showError),
    };
    showActionSheet({
      title: describeItem(item),
      actions:
        authorId === userId
          ? [deleteAction]
          : listModerationActions({ contentType: 'albumPhoto', contentId, authorId, authorName }),
    });
  }

  return (
    <PhotoViewer
      photos={album.items}
      initialIndex={album.items.findIndex(({ id }) => id === initialItem.id)}
      refreshPhoto={album.refreshPhoto}
      getCaption={describeItem}
      onShowActions={showActions}
      onClose={onClose}
    />
  );
}
