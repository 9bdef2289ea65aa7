import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { createThemedStyles, Icon, radii, spacing, Touchable } from '../../ui';
import { CachedPhoto } from '../photos';
import type { AlbumItem } from './album-items';
import type { AlbumView } from './use-album';

/** Returns a function that names a photo by its author. */
export function useDescribeItem(): (item: AlbumItem) => string {
  const { t } = useTranslation('albums');
  const { userId } = useAccountRuntime();
  return (item) =>
    item.userId === userId ? t('ownPhoto') : t('photoBy', { name: item.displayName ?? '' });
}

interface AlbumTileProps {
  album: AlbumView;
  item: AlbumItem;
  /** Must give the tile a size. */
  style: StyleProp<ViewStyle>;
  onPress: (item: AlbumItem) => void;
}

export function AlbumTile({ album, item, style, onPress }: AlbumTileProps) {
  const styles = useStyles();
  const label = useDescribeItem()(item);
  const isRejected = item.uploadEntry?.state === 'rejected';

  return (
    <Touchable aria-label={label} style={style} onPress={() => onPress(item)}>
      <CachedPhoto
        photo={item}
        label={label}
        refreshPhoto={album.refreshPhoto}
        style={StyleSheet.absoluteFill}
      />
      {item.uploadEntry && (
        <View style={[styles.badge, isRejected && styles.rejectedBadge]}>
          <Icon
            icon={isRejected ? TriangleAlert : CloudUpload}
            size={16}
            color={isRejected ? 'onDanger' : 'onImageOverlay'}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
  rejectedBadge: { backgroundColor: colors.danger },
}));
