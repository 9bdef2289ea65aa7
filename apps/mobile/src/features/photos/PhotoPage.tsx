import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { PhotoRefresher, PhotoSource, PhotoVariant } from './photo-store';
import { usePhotoUri } from './use-photo-uri';

/** Both platforms decode an image at the size of its view, which would blur when it is zoomed. */
const DECODE_SCALE_BY_VARIANT = { thumbnail: 1, original: 2.5 };

interface PhotoPageProps {
  photo: PhotoSource;
  isCurrent: boolean;
  refreshPhoto: PhotoRefresher | undefined;
}

/** Shows the thumbnail, and on the current page the original above it once that has loaded. */
export function PhotoPage({ photo, isCurrent, refreshPhoto }: PhotoPageProps) {
  const { t } = useTranslation('photos');
  const windowSize = useWindowDimensions();
  const { widthPx = windowSize.width, heightPx = windowSize.height } = photo;
  const size = fitContainer(widthPx / heightPx, windowSize);

  return (
    <View
      accessible
      role="img"
      aria-label={t('photo')}
      aria-hidden={!isCurrent}
      style={[styles.page, size]}
    >
      <PhotoLayer photo={photo} variant="thumbnail" refreshPhoto={refreshPhoto} />
      {isCurrent && <PhotoLayer photo={photo} variant="original" refreshPhoto={refreshPhoto} />}
    </View>
  );
}

function PhotoLayer({
  photo,
  variant,
  refreshPhoto,
}: Omit<PhotoPageProps, 'isCurrent'> & { variant: PhotoVariant }) {
  const { data: uri } = usePhotoUri(photo, variant, refreshPhoto);
  const scale = DECODE_SCALE_BY_VARIANT[variant];
  const length = `${100 * scale}%` as const;

  if (uri === undefined) return null;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      style={[styles.layer, { width: length, height: length, transform: [{ scale: 1 / scale }] }]}
    />
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
