import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { PhotoError, type Photo, type PhotoOptions } from '../../platform/photo-picker';
import { useServices } from '../../platform/services-context';
import { useOverlays } from '../../ui';

interface PhotoChooserOptions extends PhotoOptions {
  maxCount: number;
  /** Not called when the user cancels. A rejection is shown to the user. */
  onChosen: (photos: Photo[]) => Promise<void>;
}

/** Returns a function that offers the camera and the photo library. */
export function usePhotoChooser(): (options: PhotoChooserOptions) => void {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();
  const { showActionSheet, showError, showToast } = useOverlays();

  return ({ onChosen, ...options }) => {
    async function choosePhotos(selection: Promise<Photo[] | Photo | null>): Promise<void> {
      try {
        const photos = [(await selection) ?? []].flat();
        if (photos.length > 0) await onChosen(photos);
      } catch (error) {
        if (!(error instanceof PhotoError)) return showError(error);
        showToast({ message: t(`chooser.errors.${error.code}`), tone: 'danger' });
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
