import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../platform/services-context';
import { useAccountRuntime } from '../../runtime/runtime-context';
import {
  Column,
  createThemedStyles,
  IconButton,
  Notice,
  Row,
  spacing,
  Text,
  useOverlays,
} from '../../ui';
import type { PhotoRefresher, PhotoSource } from './photo-store';
import { usePhotoUri } from './use-photo-uri';

interface ViewerControlsProps {
  photo: PhotoSource;
  index: number;
  photoCount: number;
  caption: string | undefined;
  refreshPhoto: PhotoRefresher | undefined;
  onClose: () => void;
  onSelectIndex: (index: number) => void;
  onShowActions: (() => void) | undefined;
}

export function ViewerControls({
  photo,
  caption,
  refreshPhoto,
  onClose,
  onShowActions,
  ...pagerProps
}: ViewerControlsProps) {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const original = usePhotoUri(photo, 'original', refreshPhoto);
  const sharePhoto = useSharePhoto(photo, refreshPhoto);

  return (
    <View style={[StyleSheet.absoluteFill, styles.controls]}>
      <Row style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
        <IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />
        <Text variant="control" numberOfLines={2} style={styles.caption}>
          {caption}
        </Text>
        <IconButton
          icon={Share}
          label={t('common:actions.share')}
          isLoading={original.isFetching}
          onPress={sharePhoto}
        />
        {onShowActions && (
          <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={onShowActions} />
        )}
      </Row>
      <Column style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}>
        {original.isError && (
          <Notice
            icon={ImageOff}
            message={t('viewer.originalNotLoaded')}
            action={{ label: t('common:actions.retry'), onPress: original.refetch }}
            style={styles.notice}
          />
        )}
        {pagerProps.photoCount > 1 && <Pager {...pagerProps} />}
      </Column>
    </View>
  );
}

function Pager({
  index,
  photoCount,
  onSelectIndex,
}: Pick<ViewerControlsProps, 'index' | 'photoCount' | 'onSelectIndex'>) {
  const { t } = useTranslation('photos');
  return (
    <Row justify="center" gap="lg">
      <IconButton
        icon={ChevronLeft}
        label={t('viewer.previous')}
        isDisabled={index === 0}
        onPress={() => onSelectIndex(index - 1)}
      />
      <Text variant="control" isTabular aria-live="polite">
        {t('viewer.position', { number: index + 1, photoCount })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('viewer.next')}
        isDisabled={index === photoCount - 1}
        onPress={() => onSelectIndex(index + 1)}
      />
    </Row>
  );
}

function useSharePhoto(photo: PhotoSource, refreshPhoto: PhotoRefresher | undefined) {
  const { fileSystem, shareSheet } = useServices();
  const { photos } = useAccountRuntime();
  const { showError } = useOverlays();

  async function sharePhoto(): Promise<void> {
    const path = `${fileSystem.cacheDirectory}/shared-photos/${photo.id}.jpg`;
    await fileSystem.copyFile(await photos.getPhotoPath(photo, 'original', refreshPhoto), path);
    await shareSheet.shareFile({ path, contentType: 'image/jpeg' });
  }

  return () => sharePhoto().catch(showError);
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  bar: { padding: spacing.xs, backgroundColor: colors.imageOverlay },
  caption: { flex: 1, paddingHorizontal: spacing.xs },
  notice: { margin: spacing.md },
}));
