import type { Crew } from '@hiking/api/crews';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../../i18n';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Column, Row, Tag, Text, useIsOnline } from '../../../ui';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { useCrewState, useServerTimeMs } from '../hooks';
import { POLL_INTERVAL_MS } from '../state/crew-sync';
import { SharingChip } from './SharingChip';

/** Returns the time of the latest data while no more is arriving, and else null. */
function useDisconnectedDataTime(): number | null {
  const { isConnected } = useStore(useAccountRuntime().realtime.store);
  const isOnline = useIsOnline();
  const nowMs = useServerTimeMs();
  const dataTimeMs = useCrewState().snapshot?.serverTime ?? nowMs;
  const isPolling = nowMs - dataTimeMs < 3 * POLL_INTERVAL_MS;
  return isOnline && (isConnected || isPolling) ? null : dataTimeMs;
}

/** The part of the sheet that stays visible when it is collapsed. */
export function CrewHeading({ crew }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  const { formatTime } = useFormatter();
  const { formatName } = useCatalogText();
  const dataTimeMs = useDisconnectedDataTime();

  return (
    <Row gap="sm">
      <Column flex={1}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {crew.name}
        </Text>
        {dataTimeMs === null ? (
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {joinDetails([
              t('memberCount', { count: crew.members.length }),
              crew.route && formatName(crew.route),
            ])}
          </Text>
        ) : (
          <Tag
            icon={WifiOff}
            tone="warning"
            label={t('offline', { time: formatTime(dataTimeMs) })}
          />
        )}
      </Column>
      <SharingChip />
    </Row>
  );
}
