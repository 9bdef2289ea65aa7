import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, Icon } from '../../ui';
import type { PhotoRefresher, PhotoSource, PhotoVariant } from './photo-store';
import { usePhotoUri } from './use-photo-uri';

interface CachedPhotoProps {
  photo: PhotoSource;
  /** The accessible name. */
  label: string;
  variant?: PhotoVariant;
  /** Required for another user's photo. */
  refreshPhoto?: PhotoRefresher;
  /** Must give the view a size; the photo is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
}

/** A photo that is downloaded once and then shown without a connection. */
export function CachedPhoto({
  photo,
  label,
  variant = 'thumbnail',
  refreshPhoto,
  style,
}: CachedPhotoProps) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { data: uri, isError } = usePhotoUri(photo, variant, refreshPhoto);

  return (
    <View
      accessible
      role="img"
      aria-label={isError ? t('notLoaded', { label }) : label}
      style={[styles.frame, style]}
    >
      {uri === undefined ? (
        <Icon
          icon={isError ? ImageOff : ImageIcon}
          size={28}
          color={isError ? 'textSecondary' : 'borderStrong'}
        />
      ) : (
        <Image key={photo.id} aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
