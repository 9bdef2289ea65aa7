import { isStale } from '@hiking/domain/crew';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Column, Icon, ListRow, Row, Tag, Text } from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';
import type { MemberView } from '../state/member-views';
import { APPEARANCE_BY_STATUS } from './member-appearance';
import { MemberDisc } from './MemberDisc';

const LOW_BATTERY_PERCENT = 20;

function BatteryLevel({ percent }: { percent: number }) {
  const { t } = useTranslation('crew');
  const isLow = percent <= LOW_BATTERY_PERCENT;
  const color = isLow ? 'danger' : 'textSecondary';
  return (
    <Row accessible role="img" aria-label={t('member.battery', { percent })} gap="xs">
      <Icon icon={isLow ? BatteryLow : BatteryMedium} size={14} color={color} />
      <Text isTabular variant="caption" color={color}>
        {percent}%
      </Text>
    </Row>
  );
}

function StatusTag({ member: { status, flags } }: { member: MemberView }) {
  const { t } = useTranslation('crew');
  const { formatDistance } = useFormatter();
  const { icon, tone } = APPEARANCE_BY_STATUS[status];
  const label =
    status === 'lagging'
      ? t('member.behind', { distance: formatDistance(flags?.behindLeaderM ?? 0) })
      : t(`status.${status}`);
  return <Tag icon={icon} tone={tone} label={label} />;
}

interface MemberRowProps {
  member: MemberView;
  ownPosition: LatLon | null;
  serverNowMs: number;
  onPress?: () => void;
}

export function MemberRow({ member, ownPosition, serverNowMs, onPress }: MemberRowProps) {
  const { t } = useTranslation('crew');
  const { formatDistance, formatRelativeTime, formatTime } = useFormatter();
  const { displayName, fix, batteryPercent, isLeader, isSelf } = member;
  const distanceM = fix && ownPosition && !isSelf ? computeDistanceM(ownPosition, fix) : null;

  function describeFixTime(): string {
    if (fix === null) return t('member.noPosition');
    return isStale(fix, serverNowMs)
      ? t('member.lastSeen', { time: formatTime(fix.t) })
      : formatRelativeTime(fix.t, serverNowMs);
  }

  return (
    <ListRow
      title={isSelf ? t('member.self', { name: displayName }) : displayName}
      subtitle={joinDetails([
        isLeader && t('member.leader'),
        distanceM !== null && t('member.distance', { distance: formatDistance(distanceM) }),
        describeFixTime(),
      ])}
      leading={
        <View aria-hidden>
          <MemberDisc member={member} />
        </View>
      }
      trailing={
        <Column align="flex-end" gap="xxs" style={{ maxWidth: '42%' }}>
          <StatusTag member={member} />
          {batteryPercent !== null && <BatteryLevel percent={batteryPercent} />}
        </Column>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
