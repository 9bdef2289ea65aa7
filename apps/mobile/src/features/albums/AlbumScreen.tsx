import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { EmptyState, ErrorState, Screen, Skeleton, spacing, SummitIllustration } from '../../ui';
import { AddPhotosButton } from './AddPhotosButton';
import type { AlbumItem } from './album-items';
import { AlbumTile } from './AlbumTile';
import { AlbumViewer } from './AlbumViewer';
import { UploadNotice } from './UploadNotice';
import { useAlbum, type AlbumView } from './use-album';

function AlbumPlaceholder({ album }: { album: AlbumView }) {
  const { t } = useTranslation('albums');
  if (album.isLoaded) {
    return (
      <EmptyState
        illustration={<SummitIllustration />}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  if (album.error) return <ErrorState error={album.error} onRetry={album.refreshAlbum} />;
  return <Skeleton height={260} radius={0} />;
}

export function AlbumScreen({ route }: RootScreenProps<'Album'>) {
  const { t } = useTranslation('albums');
  const album = useAlbum(route.params.threadId);
  const [viewedItem, setViewedItem] = useState<AlbumItem | null>(null);
  const count = album.items.length;

  return (
    <Screen
      title={t('title')}
      subtitle={count > 0 ? t('photoCount', { count }) : undefined}
      isScrollable={false}
      footer={<AddPhotosButton album={album} />}
    >
      <UploadNotice album={album} style={styles.notice} />
      <FlashList
        data={album.items}
        numColumns={3}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <AlbumTile album={album} item={item} style={styles.tile} onPress={setViewedItem} />
        )}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<AlbumPlaceholder album={album} />}
      />
      {viewedItem && (
        <AlbumViewer album={album} initialItem={viewedItem} onClose={() => setViewedItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  tile: { aspectRatio: 1, margin: 1 },
});
