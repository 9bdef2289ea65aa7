import type { HikeRecord } from '@hiking/domain/record';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Column, Icon, Row, Text } from '../../../ui';
import { useLocalityLabel } from '../use-locality-labels';

export function RecordEndpoints({ record }: { record: HikeRecord }) {
  const { t } = useTranslation('records');
  const { formatDateTime } = useFormatter();
  const startLabel = useLocalityLabel(record, 'start');
  const endLabel = useLocalityLabel(record, 'end');
  const endpoints = [
    { icon: CircleDot, label: t('summary.start'), locality: startLabel, timeMs: record.startedAt },
    { icon: MapPin, label: t('summary.finish'), locality: endLabel, timeMs: record.endedAt },
  ];

  return (
    <Row align="flex-start">
      {endpoints.map(({ icon, label, locality, timeMs }) => (
        <Column key={label} accessible flex={1} gap="xxs">
          <Row gap="xs">
            <Icon icon={icon} size={14} color="textSecondary" />
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
          </Row>
          {locality !== undefined && <Text variant="rowTitle">{locality}</Text>}
          {timeMs !== null && (
            <Text variant="label" color="textSecondary">
              {formatDateTime(timeMs, record.timeZone)}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}
