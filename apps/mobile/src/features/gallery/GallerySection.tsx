import type { GalleryPhoto } from '@hiking/api/gallery';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Column,
  createThemedStyles,
  Icon,
  radii,
  SectionHeader,
  spacing,
  Touchable,
} from '../../ui';
import { joinDetails } from '../catalog/use-catalog-text';
import { CachedPhoto } from '../photos';
import { GalleryViewer } from './GalleryViewer';
import { useGalleryPhotos, useUnsentEntryLookup } from './use-gallery-photos';

interface ThumbnailProps {
  photo: GalleryPhoto;
  index: number;
  onPress: () => void;
}

function Thumbnail({ photo, index, onPress }: ThumbnailProps) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const unsentState = useUnsentEntryLookup()(photo)?.state;
  const label = t('photo', { number: index + 1 });

  return (
    <Touchable
      aria-label={joinDetails([label, unsentState && t(`backup.${unsentState}`)])}
      onPress={onPress}
    >
      <CachedPhoto photo={photo} label={label} style={styles.thumbnail} />
      {unsentState && (
        <View style={[styles.badge, styles[unsentState]]}>
          <Icon
            icon={unsentState === 'rejected' ? CloudAlert : CloudUpload}
            color={unsentState === 'rejected' ? 'onDanger' : 'onImageOverlay'}
            size={16}
          />
        </View>
      )}
    </Touchable>
  );
}

/** A record's proof photos, or the AR photos for a null `recordId`. Without any, it draws nothing. */
export function GallerySection({ recordId }: { recordId: string | null }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const photos = useGalleryPhotos(recordId);
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);

  return (
    <>
      {photos.length > 0 && (
        <Column gap="md">
          <SectionHeader title={t(recordId === null ? 'arPhotos' : 'proofPhotos')} />
          <FlatList
            horizontal
            data={photos}
            showsHorizontalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.listContent}
            renderItem={({ item, index }) => (
              <Thumbnail photo={item} index={index} onPress={() => setOpenedIndex(index)} />
            )}
          />
        </Column>
      )}
      {openedIndex !== null && (
        <GalleryViewer
          photos={photos}
          initialIndex={openedIndex}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { marginHorizontal: -spacing.lg },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { width: 112, height: 140, borderRadius: radii.field },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
  },
  pending: { backgroundColor: colors.imageOverlay },
  rejected: { backgroundColor: colors.danger },
}));
