import { getAlertFix } from '@hiking/domain/crew';
import type { LatLon } from '@hiking/domain/geo';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../../i18n';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Notice, useIsOnline } from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';
import { LocationNotice, usePermission } from '../../permissions';
import { useCrewState, useIsSharing, usePositionAlerts, useServerTimeMs } from '../hooks';
import { findMemberName } from '../state/crew-state';
import { POLL_INTERVAL_MS } from '../state/crew-sync';

/** Returns the time of the latest data while no more is arriving, and else null. */
function useDisconnectedDataTime(): number | null {
  const { isConnected } = useStore(useAccountRuntime().realtime.store);
  const isOnline = useIsOnline();
  const nowMs = useServerTimeMs();
  const dataTimeMs = useCrewState().snapshot?.serverTime ?? nowMs;
  const isPolling = nowMs - dataTimeMs < 3 * POLL_INTERVAL_MS;
  return isOnline && (isConnected || isPolling) ? null : dataTimeMs;
}

function useSharingProblem() {
  const { errorCode, isForegroundOnly } = useStore(
    useAccountRuntime().crew.sharer.locationWatch.store,
  );
  if (!useIsSharing()) return null;
  if (errorCode === 'providerDisabled') return 'gpsOff';
  return isForegroundOnly ? 'foregroundOnly' : null;
}

function PositionAlertNotice({ onShowPosition }: MapNoticeProps) {
  const { t } = useTranslation('crew');
  const { alerts } = useAccountRuntime().crew;
  const { formatTime } = useFormatter();
  const state = useCrewState();
  const [alert] = usePositionAlerts();
  const fix = alert && getAlertFix(alert);

  if (!alert || !fix) return null;
  const name = findMemberName(state, alert.fromUserId) ?? t('member.unknown');
  return (
    <Notice
      isFloating
      icon={MapPin}
      tone="info"
      message={joinDetails([t('positionAlert.received', { name }), formatTime(fix.t)])}
      action={{ label: t('positionAlert.show'), onPress: () => onShowPosition(fix) }}
      onDismiss={() => alerts.dismissAlert(alert)}
    />
  );
}

interface MapNoticeProps {
  onShowPosition: (position: LatLon) => void;
}

/** Shows only the most important notice, so that the map stays visible. */
export function MapNotice({ onShowPosition }: MapNoticeProps) {
  const { t } = useTranslation('crew');
  const { formatTime } = useFormatter();
  const { isGranted } = usePermission('location');
  const dataTimeMs = useDisconnectedDataTime();
  const problem = useSharingProblem();

  if (dataTimeMs !== null) {
    const message = t('offline', { time: formatTime(dataTimeMs) });
    return <Notice isFloating icon={WifiOff} tone="warning" message={message} />;
  }
  if (!isGranted) return <LocationNotice isFloating />;
  if (problem !== null) {
    return <Notice isFloating icon={LocateOff} tone="warning" message={t(`sharing.${problem}`)} />;
  }
  return <PositionAlertNotice onShowPosition={onShowPosition} />;
}
