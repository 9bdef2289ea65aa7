import { getAlertFix } from '@hiking/domain/crew';
import type { LatLon } from '@hiking/domain/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Notice } from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';
import { useCrewState, usePositionAlerts } from '../hooks';
import { findMemberName } from '../state/crew-state';

export function PositionAlertNotice({
  onShowPosition,
}: {
  onShowPosition: (position: LatLon) => void;
}) {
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
      icon={MapPin}
      tone="info"
      message={joinDetails([t('positionAlert.received', { name }), formatTime(fix.t)])}
      action={{ label: t('positionAlert.show'), onPress: () => onShowPosition(fix) }}
      onDismiss={() => alerts.dismissAlert(alert)}
    />
  );
}
