import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { spacing, ThemeContext, themes } from '../../ui';
import { ModalLayer } from '../../ui/overlays/ModalLayer';
import type { PhotoRefresher, PhotoSource } from './photo-store';
import { PhotoPage } from './PhotoPage';
import { ViewerControls } from './ViewerControls';

const CLOSE_PULL_DISTANCE = 120;

interface PhotoViewerProps<Item extends PhotoSource> {
  photos: readonly Item[];
  initialIndex: number;
  onClose: () => void;
  /** Required for other users' photos. */
  refreshPhoto?: PhotoRefresher;
  getCaption?: (photo: Item, index: number) => string;
  /** Adds a "More options" button. */
  onShowActions?: (photo: Item, index: number) => void;
}

/** Covers the app with photos that zoom on a pinch, page on a swipe and close on a pull. */
export function PhotoViewer<Item extends PhotoSource>({
  photos,
  initialIndex,
  onClose,
  refreshPhoto,
  getCaption,
  onShowActions,
}: PhotoViewerProps<Item>) {
  const { t } = useTranslation('photos');
  const galleryRef = useRef<GalleryRefType>(null);
  const [selection, setSelection] = useState({ id: photos[initialIndex]?.id, index: initialIndex });
  // The selection follows its photo when `photos` changes, or else keeps its index.
  const foundIndex = photos.findIndex(({ id }) => id === selection.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, photos.length - 1);
  const photo = photos[index];

  useEffect(() => {
    if (photo === undefined) onClose();
  }, [photo, onClose]);

  function handlePull({ translateY, released }: VerticalPullOptions) {
    'worklet';
    if (released && Math.abs(translateY) > CLOSE_PULL_DISTANCE) scheduleOnRN(onClose);
  }

  if (photo === undefined) return null;
  return (
    <ModalLayer label={t('viewer.title')} justify="center" onClose={onClose}>
      <ThemeContext value={themes.dark}>
        <StatusBar barStyle="light-content" />
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <Gallery
            key={photos.length}
            ref={galleryRef}
            data={[...photos]}
            initialIndex={index}
            windowSize={3}
            gap={spacing.lg}
            tapOnEdgeToItem={false}
            keyExtractor={({ id }) => id}
            renderItem={(item) => (
              <PhotoPage
                photo={item}
                isCurrent={item.id === photo.id}
                refreshPhoto={refreshPhoto}
              />
            )}
            onIndexChange={(newIndex) =>
              setSelection({ id: photos[newIndex]?.id, index: newIndex })
            }
            onVerticalPull={handlePull}
          />
          <ViewerControls
            photo={photo}
            index={index}
            photoCount={photos.length}
            caption={getCaption?.(photo, index)}
            refreshPhoto={refreshPhoto}
            onClose={onClose}
            onSelectIndex={(newIndex) => galleryRef.current?.setIndex(newIndex)}
            onShowActions={onShowActions && (() => onShowActions(photo, index))}
          />
        </View>
      </ThemeContext>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: themes.dark.colors.background } });
