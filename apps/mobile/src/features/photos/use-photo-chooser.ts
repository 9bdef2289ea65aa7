import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import type { Photo, PhotoOptions } from '../../platform/photo-picker';
import { useServices } from '../../platform/services-context';
import { useOverlays } from '../../ui';
import { useShowPhotoError } from './use-show-photo-error';

interface PhotoChooserOptions extends PhotoOptions {
  maxCount: number;
  /** Not called when the user cancels. A rejection is shown to the user. */
  onChosen: (photos: Photo[]) => Promise<void>;
}

/** Returns a function that offers the camera and the photo library. */
export function usePhotoChooser(): (options: PhotoChooserOptions) => void {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();
  const { showActionSheet } = useOverlays();
  const showPhotoError = useShowPhotoError();

  return ({ onChosen, ...options }) => {
    async function choosePhotos(selection: Promise<Photo[] | Photo | null>): Promise<void> {
      try {
        const photos = [(await selection) ?? []].flat();
        if (photos.length > 0) await onChosen(photos);
      } catch (error) {
        showPhotoError(error);
      }
    }

    showActionSheet({
      title: t('chooser.title'),
      actions: [
        {
          label: t('chooser.camera'),
          icon: Camera,
          onPress: () => choosePhotos(photoPicker.takePhoto(options)),
        },
        {
          label: t('chooser.library'),
          icon: Images,
          onPress: () => choosePhotos(photoPicker.pickPhotos(options)),
        },
      ],
    });
  };
}
