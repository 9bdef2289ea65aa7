import type { RecordTotals } from '@hiking/domain/record';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormatter } from '../../../i18n';
import { Card, spacing, Stat, StatRow, useHasLargeText, useTheme } from '../../../ui';

function RidgeBackdrop() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={150} height={64} viewBox="0 0 150 64">
        <Circle cx={122} cy={16} r={8} fill={colors.accent} />
        <Path
          d="M2 62 36 28l14 13L82 6l30 36 10-9 26 29"
          fill="none"
          stroke={colors.onBrand}
          strokeOpacity={0.3}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M56 62c22-3 40-8 30-17s-12-9-6-16 3-14 2-21"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray="1 5"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** The totals of every hike. */
export function TotalsCard({ totals }: { totals: RecordTotals }) {
  const { t } = useTranslation('records');
  const { formatDistance, formatElevation, formatNumber } = useFormatter();
  const hasLargeText = useHasLargeText();
  return (
    <Card variant="brand" style={styles.card}>
      {!hasLargeText && <RidgeBackdrop />}
      <Stat label={t('totals.distance')} value={formatDistance(totals.distanceM)} color="accent" />
      <StatRow>
        <Stat
          label={t('totals.hikes')}
          value={formatNumber(totals.hikeCount)}
          size="small"
          color="onBrand"
        />
        <Stat
          label={t('totals.summits')}
          value={formatNumber(totals.summitCount)}
          size="small"
          color="onBrand"
        />
        <Stat
          label={t('totals.climb')}
          value={formatElevation(totals.elevGainM)}
          size="small"
          color="onBrand"
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  backdrop: { position: 'absolute', top: spacing.md, right: spacing.lg },
});
