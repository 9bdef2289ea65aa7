import type { ToxicityDescription } from '@hiking/domain/plant';
import { StyleSheet } from 'react-native';
import { Column, Icon, radii, Row, spacing, Text, toneColors, useTheme } from '../../../ui';
import { TOXICITY_STYLES } from '../status-styles';

export function ToxicityCard({ toxicity }: { toxicity: ToxicityDescription }) {
  const { colors } = useTheme();
  const { level, title, message, runnerUpWarning, disclaimer } = toxicity;
  const { icon, tone } = TOXICITY_STYLES[level];
  const { foreground, background } = toneColors[runnerUpWarning === null ? tone : 'danger'];

  return (
    <Column gap="sm" style={[styles.card, { backgroundColor: colors[background] }]}>
      <Row gap="sm">
        <Icon icon={icon} color={foreground} />
        <Text role="heading" variant="rowTitle" color={foreground} style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text weight="medium">{message}</Text>
      {runnerUpWarning !== null && (
        <Text weight="bold" color="danger">
          {runnerUpWarning}
        </Text>
      )}
      <Text variant="label" color="textSecondary">
        {disclaimer}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  title: { flex: 1 },
});
