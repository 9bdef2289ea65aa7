import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CloseButton,
  EmptyState,
  ErrorIllustration,
  LocationIllustration,
  NoResultsIllustration,
  Screen,
  SummitIllustration,
} from '../../ui';
import { GallerySection } from '../gallery/GallerySection';
import { usePermission } from '../permissions';
import { ArViewfinder } from './ArViewfinder';
import { useArTry } from './use-ar-try';

function PermissionExplainer({ name }: { name: 'camera' | 'location' }) {
  const { t } = useTranslation('ar');
  const { status, requestAccess } = usePermission(name);
  const label =
    status === 'requestable' ? t(`permissions.${name}.allow`) : t('permissions.openSettings');
  return (
    <EmptyState
      illustration={name === 'camera' ? <NoResultsIllustration /> : <LocationIllustration />}
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.message`)}
      action={{ label, onPress: requestAccess }}
    />
  );
}

export function ArFinderScreen() {
  const { t } = useTranslation(['ar', 'common', 'premium']);
  const { isLimitReached, limit, countTry, openPaywall } = useArTry();
  const { isGranted: isCameraGranted } = usePermission('camera');
  const { isGranted: isLocationGranted } = usePermission('location');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function renderBlockingState() {
    if (isLimitReached) {
      return (
        <EmptyState
          illustration={<SummitIllustration />}
          title={t('premium:features.ar.limitReached', { limit })}
          message={t('limit.message')}
          action={{ label: t('limit.action'), onPress: openPaywall }}
        />
      );
    }
    if (!isCameraGranted) return <PermissionExplainer name="camera" />;
    if (!isLocationGranted) return <PermissionExplainer name="location" />;
    if (!hasCameraFailed) return null;
    return (
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t('cameraFailed.title')}
        message={t('cameraFailed.message')}
        action={{ label: t('common:actions.retry'), onPress: () => setHasCameraFailed(false) }}
      />
    );
  }

  const blockingState = renderBlockingState();
  if (blockingState === null) {
    return <ArViewfinder onReady={countTry} onCameraError={() => setHasCameraFailed(true)} />;
  }
  // Earlier photos stay reachable, also after the last free try.
  return (
    <Screen title={t('common:navigation.arFinder')} leading={<CloseButton />}>
      {blockingState}
      <GallerySection recordId={null} />
    </Screen>
  );
}
