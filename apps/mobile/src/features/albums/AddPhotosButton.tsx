import { MAX_ALBUM_PHOTOS, MAX_ALBUM_PHOTOS_PER_USER } from '@hiking/api/albums';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Button, useOverlays, type ButtonProps } from '../../ui';
import { useContentTerms } from '../moderation';
import { usePhotoChooser } from '../photos';
import { PHOTO_LIMITS } from './album-items';
import type { AlbumView } from './use-album';

const MAX_SELECTION_COUNT = 30;
/** The largest size that stays within the server's pixel limit. */
const MAX_DIMENSION_PX = 8192;

export function AddPhotosButton({
  album,
  variant,
}: { album: AlbumView } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation('albums');
  const { albums, userId } = useAccountRuntime();
  const { showError, showToast } = useOverlays();
  const requestTermsAcceptance = useContentTerms();
  const choosePhotos = usePhotoChooser();
  const ownCount = album.items.filter((item) => item.userId === userId).length;
  const remainingCount = Math.min(
    MAX_ALBUM_PHOTOS - album.items.length,
    MAX_ALBUM_PHOTOS_PER_USER - ownCount,
  );

  async function addPhotos(): Promise<void> {
    if (remainingCount <= 0) return showToast({ message: t('limit', PHOTO_LIMITS) });
    if (!(await requestTermsAcceptance())) return;
    choosePhotos({
      maxCount: Math.min(remainingCount, MAX_SELECTION_COUNT),
      maxDimensionPx: MAX_DIMENSION_PX,
      onChosen: (photos) => albums.addPhotos(album.threadId, photos),
    });
  }

  return (
    <Button
      icon={ImagePlus}
      variant={variant}
      label={t('add')}
      onPress={() => addPhotos().catch(showError)}
    />
  );
}
