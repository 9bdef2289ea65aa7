import type { RecordTotals } from '@hiking/domain/record';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Row, spacing, Text } from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';

/** `month` is YYYY-MM. */
export function MonthHeader({ month, totals }: { month: string; totals: RecordTotals }) {
  const { t } = useTranslation('records');
  const { formatMonth, formatDistance, formatElevation } = useFormatter();
  const figures = [
    t('list.hikeCount', { count: totals.hikeCount }),
    formatDistance(totals.distanceM),
    `↑ ${formatElevation(totals.elevGainM)}`,
  ];
  return (
    <Row canWrap align="baseline" justify="space-between" style={styles.header}>
      <Text role="heading" variant="rowTitle">
        {formatMonth(Date.parse(`${month}-01T00:00:00Z`), 'UTC')}
      </Text>
      <Text variant="label" weight="medium" color="textSecondary">
        {joinDetails(figures)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
