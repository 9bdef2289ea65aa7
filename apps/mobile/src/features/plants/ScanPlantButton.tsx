import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';
import { useOpenScanner } from './use-open-scanner';

/** The camera button of the recording map. */
export function ScanPlantButton() {
  const { t } = useTranslation('plants');
  const openScanner = useOpenScanner();
  return (
    <IconButton
      icon={Camera}
      label={t('actions.scan')}
      variant="floating"
      size="large"
      onPress={openScanner}
    />
  );
}
