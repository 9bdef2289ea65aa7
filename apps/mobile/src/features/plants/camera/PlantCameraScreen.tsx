import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseButton, EmptyState, ErrorIllustration, Screen } from '../../../ui';
import { usePermission } from '../../permissions';
import { PlantIllustration } from '../PlantIllustration';
import { usePhotoScan } from './use-photo-scan';
import { Viewfinder } from './Viewfinder';

export function PlantCameraScreen() {
  const { t } = useTranslation(['plants', 'photos', 'common']);
  const { status, isGranted, requestAccess } = usePermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const scan = usePhotoScan();

  if (isGranted && !hasCameraFailed) {
    return <Viewfinder scan={scan} onCameraError={() => setHasCameraFailed(true)} />;
  }

  const libraryAction = {
    label: t('photos:chooser.library'),
    icon: Images,
    isLoading: scan.isBusy,
    onPress: scan.pickPhoto,
  };
  return (
    <Screen title={t('actions.scan')} leading={<CloseButton />}>
      {isGranted ? (
        <EmptyState
          illustration={<ErrorIllustration />}
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
          action={{ label: t('common:actions.retry'), onPress: () => setHasCameraFailed(false) }}
          secondaryAction={libraryAction}
        />
      ) : (
        <EmptyState
          illustration={<PlantIllustration />}
          title={t('camera.permissionTitle')}
          message={t('camera.permissionMessage')}
          action={{
            label: t(status === 'blocked' ? 'camera.openSettings' : 'camera.allow'),
            onPress: requestAccess,
          }}
          secondaryAction={libraryAction}
        />
      )}
    </Screen>
  );
}
