import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ErrorNotice, radii, Row, SectionHeader, Skeleton, Text } from '../../ui';
import { AddPhotosButton } from './AddPhotosButton';
import type { AlbumItem } from './album-items';
import { AlbumTile } from './AlbumTile';
import { AlbumViewer } from './AlbumViewer';
import { UploadNotice } from './UploadNotice';
import { useAlbum, type AlbumView } from './use-album';

const MOSAIC_ROWS = [
  { startIndex: 0, endIndex: 2, height: 168 },
  { startIndex: 2, endIndex: 5, height: 112 },
] as const;

function AlbumMosaic({
  album,
  onSelect,
}: {
  album: AlbumView;
  onSelect: (item: AlbumItem) => void;
}) {
  const { t } = useTranslation('albums');
  const { items, isLoaded, error } = album;

  if (items.length === 0) {
    if (isLoaded) return <Text color="textSecondary">{t('empty.message')}</Text>;
    if (error) return <ErrorNotice error={error} onRetry={album.refreshAlbum} />;
    return <Skeleton height={MOSAIC_ROWS[0].height} radius={radii.card} />;
  }
  return (
    <Column gap="xxs" style={styles.mosaic}>
      {MOSAIC_ROWS.filter(({ startIndex }) => startIndex < items.length).map(
        ({ startIndex, endIndex, height }) => (
          <Row key={startIndex} gap="xxs">
            {items.slice(startIndex, endIndex).map((item) => (
              <AlbumTile
                key={item.id}
                album={album}
                item={item}
                style={[styles.tile, { height }]}
                onPress={onSelect}
              />
            ))}
          </Row>
        ),
      )}
    </Column>
  );
}

/** The newest photos of a meetup's or a crew's album, and a way to add more. */
export function AlbumSection({ threadId }: { threadId: string }) {
  const { t } = useTranslation('albums');
  const navigation = useNavigation();
  const album = useAlbum(threadId);
  const [viewedItem, setViewedItem] = useState<AlbumItem | null>(null);
  const photoCount = album.items.length;
  const seeAllAction = {
    label: t('seeAll', { photoCount }),
    onPress: () => navigation.navigate('Album', { threadId }),
  };

  return (
    <Column gap="sm">
      <SectionHeader title={t('title')} action={photoCount > 0 ? seeAllAction : undefined} />
      <AlbumMosaic album={album} onSelect={setViewedItem} />
      <UploadNotice album={album} />
      <AddPhotosButton album={album} variant="secondary" />
      {viewedItem && (
        <AlbumViewer album={album} initialItem={viewedItem} onClose={() => setViewedItem(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  mosaic: { overflow: 'hidden', borderRadius: radii.card },
  tile: { flex: 1 },
});
