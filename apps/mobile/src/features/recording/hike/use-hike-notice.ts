import { LONG_STOP_MIN } from '@hiking/domain/track';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Car from 'lucide-react-native/icons/car';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { LocationErrorCode } from '../../../platform/location-provider';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import type { NoticeProps } from '../../../ui/feedback/Notice';
import { useFollowerState } from '../../follow/use-follower-state';
import type { en } from '../locales';
import { useRecorderState } from '../use-recorder';
import { useHikeLayout } from './use-hike-layout';

function useAlertText() {
  const { t } = useTranslation('recording');
  const isMinimal = useHikeLayout() === 'minimal';
  return (id: keyof typeof en.shortAlerts) => {
    if (isMinimal) return { message: t(`shortAlerts.${id}`) };
    return {
      title: t(`alerts.${id}.title`),
      message: t(`alerts.${id}.message`, { minutes: LONG_STOP_MIN }),
    };
  };
}

/** Returns the notice for a condition that can interrupt the recording. */
function useFailureNotice(locationErrorCode: LocationErrorCode | null): NoticeProps | null {
  const { t } = useTranslation(['recording', 'common']);
  const { locationWatch } = useAccountRuntime().hike;
  const { status, isStorageFailing } = useRecorderState();
  const { isForegroundOnly } = useStore(locationWatch.store);
  const getAlertText = useAlertText();

  if (isStorageFailing) return { ...getAlertText('storageFull'), icon: HardDrive, tone: 'danger' };
  if (locationErrorCode === 'providerDisabled')
    return { ...getAlertText('gpsOff'), icon: LocateOff, tone: 'danger' };
  if (status !== 'recording' || !isForegroundOnly) return null;
  return {
    icon: TriangleAlert,
    tone: 'warning',
    message: t('foregroundOnly'),
    action: { label: t('common:actions.retry'), onPress: () => locationWatch.retryRequest() },
  };
}

function useAdviceNotice(): NoticeProps | null {
  const { t } = useTranslation('recording');
  const { recorder, batterySaver } = useAccountRuntime().hike;
  const { status, track } = useRecorderState();
  const { offer } = useStore(batterySaver.store);
  const getAlertText = useAlertText();
  const [isStopDismissed, setIsStopDismissed] = useState(false);
  if (isStopDismissed && !track.isLongStop) setIsStopDismissed(false);

  if (offer === 'open') {
    return {
      ...getAlertText('lowBattery'),
      icon: BatteryLow,
      tone: 'warning',
      action: { label: t('batterySaver.enable'), onPress: () => batterySaver.setEnabled(true) },
      onDismiss: () => batterySaver.setEnabled(false),
    };
  }
  if (status !== 'recording') return null;
  if (track.isLongStop && !isStopDismissed) {
    return {
      ...getAlertText('longStop'),
      icon: Timer,
      tone: 'surface',
      action: { label: t('actions.pause'), onPress: () => recorder.pauseRecording() },
      onDismiss: () => setIsStopDismissed(true),
    };
  }
  return track.lastAcceptedPoint?.excluded
    ? { icon: Car, tone: 'surface', message: t('vehicle') }
    : null;
}

/** Returns only the most important notice, so that the map stays visible. */
export function useHikeNotice(locationErrorCode: LocationErrorCode | null): NoticeProps | null {
  const failureNotice = useFailureNotice(locationErrorCode);
  const adviceNotice = useAdviceNotice();
  const isOffRoute = useFollowerState().guidance?.status === 'offRoute';
  // In the smaller layouts a notice replaces the guidance, and so its off-route warning.
  const hasRoomForAdvice = useHikeLayout() === 'regular' || !isOffRoute;
  return failureNotice ?? (hasRoomForAdvice ? adviceNotice : null);
}
