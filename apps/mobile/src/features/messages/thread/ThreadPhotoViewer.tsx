import { useMemo } from 'react';
import { useFormatter } from '../../../i18n';
import { joinDetails } from '../../catalog/use-catalog-text';
import { PhotoViewer } from '../../photos';
import type { ThreadItem } from '../thread-items';
import { usePhotoRefresher } from './use-photo-refresher';

interface ThreadPhotoViewerProps {
  items: readonly ThreadItem[];
  initialItem: ThreadItem;
  onShowActions: (item: ThreadItem) => void;
  onClose: () => void;
}

/** Pages through the photos of the loaded messages. */
export function ThreadPhotoViewer({
  items,
  initialItem,
  onShowActions,
  onClose,
}: ThreadPhotoViewerProps) {
  const formatter = useFormatter();
  const refreshPhoto = usePhotoRefresher(initialItem.threadId);
  const photos = useMemo(
    () => items.flatMap((item) => (item.photo ? { ...item.photo, item } : [])),
    [items],
  );

  return (
    <PhotoViewer
      photos={photos}
      initialIndex={photos.findIndex(({ item }) => item.id === initialItem.id)}
      refreshPhoto={refreshPhoto}
      getCaption={({ item }) => joinDetails([item.displayName, formatter.formatDateTime(item.t)])}
      onShowActions={({ item }) => onShowActions(item)}
      onClose={onClose}
    />
  );
}
