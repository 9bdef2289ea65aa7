import { useTranslation } from 'react-i18next';
import { PhotoError } from '../../platform/photo-picker';
import { useOverlays } from '../../ui';

/** Returns a function that shows any error, with specific wording for a PhotoError. */
export function useShowPhotoError(): (error: unknown) => void {
  const { t } = useTranslation('photos');
  const { showError, showToast } = useOverlays();

  return (error) => {
    if (!(error instanceof PhotoError)) return showError(error);
    showToast({ message: t(`chooser.errors.${error.code}`), tone: 'danger' });
  };
}
