import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, IconButton, radii, Row, sizes, spacing, Touchable } from '../../ui';
import { GalleryViewer } from '../gallery/GalleryViewer';
import { useGalleryPhotos } from '../gallery/use-gallery-photos';
import { CachedPhoto } from '../photos';

const SHUTTER_DIAMETER = 76;

function GalleryButton() {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const photos = useGalleryPhotos(null);
  const [isOpen, setIsOpen] = useState(false);
  const [latestPhoto] = photos;

  return (
    <View style={styles.gallerySlot}>
      {latestPhoto && (
        <Touchable aria-label={t('arPhotos')} onPress={() => setIsOpen(true)}>
          <CachedPhoto
            photo={latestPhoto}
            label={t('photo', { number: 1 })}
            style={styles.thumbnail}
          />
        </Touchable>
      )}
      {isOpen && (
        <GalleryViewer photos={photos} initialIndex={0} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

interface ViewfinderControlsProps {
  canCapture: boolean;
  canListPeaks: boolean;
  onCapture: () => void;
  onListPeaks: () => void;
}

export function ViewfinderControls({
  canCapture,
  canListPeaks,
  onCapture,
  onListPeaks,
}: ViewfinderControlsProps) {
  const { t } = useTranslation('ar');
  const styles = useStyles();

  return (
    <Row justify="space-between" style={styles.row}>
      <GalleryButton />
      <Touchable
        aria-label={t('photo.capture')}
        disabled={!canCapture}
        onPress={() => onCapture()}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <IconButton
        variant="floating"
        size="large"
        icon={List}
        label={t('peakList')}
        isDisabled={!canListPeaks}
        onPress={onListPeaks}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  gallerySlot: { width: sizes.walkingTouchTarget },
  thumbnail: {
    height: sizes.walkingTouchTarget,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.onImageOverlay,
  },
  shutter: {
    width: SHUTTER_DIAMETER,
    height: SHUTTER_DIAMETER,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.onImageOverlay,
    backgroundColor: colors.backdrop,
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onImageOverlay },
}));
