import { UNKNOWN_VALUE } from '@hiking/domain/format';
import { getWalkingDurationSec, isRoute, type HikeRecord } from '@hiking/domain/record';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Card, Column, Divider, Row, SectionHeader, spacing, Stat, StatRow } from '../../../ui';
import { RecordEndpoints } from './RecordEndpoints';

export function MainFigures({ record }: { record: HikeRecord }) {
  const { t } = useTranslation('records');
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  return (
    <StatRow>
      <Stat label={t('figures.distance')} value={formatDistance(record.distanceM)} />
      <Stat
        label={t(isRoute(record) ? 'figures.estimatedTime' : 'figures.movingTime')}
        value={formatDuration(getWalkingDurationSec(record))}
      />
      <Stat
        label={t('figures.elevationGain')}
        value={record.maxAltM === null ? UNKNOWN_VALUE : formatElevation(record.elevGainM)}
      />
    </StatRow>
  );
}

/** The start and end of the track, and the figures that it has data for. */
export function DetailFigures({ record }: { record: HikeRecord }) {
  const { t } = useTranslation('records');
  const { formatDuration, formatElevation, formatSpeed } = useFormatter();
  const { distanceM, durationSec, movingSec, maxAltM, elevLossM } = record;
  const figures = [
    !isRoute(record) && { label: t('figures.totalTime'), value: formatDuration(durationSec) },
    movingSec > 0 && {
      label: t('figures.averageSpeed'),
      value: formatSpeed(distanceM / movingSec),
    },
    maxAltM !== null && { label: t('figures.highestPoint'), value: formatElevation(maxAltM) },
    maxAltM !== null && { label: t('figures.elevationLoss'), value: formatElevation(elevLossM) },
  ].filter((figure) => figure !== false);

  return (
    <Column gap="sm">
      <SectionHeader title={t('summary.details')} />
      <Card style={styles.card}>
        <RecordEndpoints record={record} />
        {figures.length > 0 && (
          <>
            <Divider />
            <Row canWrap align="flex-start" style={styles.grid}>
              {figures.map((figure) => (
                <View key={figure.label} style={styles.cell}>
                  <Stat size="small" {...figure} />
                </View>
              ))}
            </Row>
          </>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  grid: { rowGap: spacing.lg },
  cell: { minWidth: '50%' },
});
