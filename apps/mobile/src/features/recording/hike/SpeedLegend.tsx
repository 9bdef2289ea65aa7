import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, Row, spacing, Text, useTheme } from '../../../ui';

const LEGEND_COLORS = ['speedSlow', 'speedMedium', 'speedFast'] as const;

export function SpeedLegend() {
  const { t } = useTranslation('recording');
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Row gap="xs" style={styles.legend}>
      <Text variant="caption" weight="bold">
        {t('legend.slow')}
      </Text>
      {LEGEND_COLORS.map((color) => (
        <View key={color} style={[styles.swatch, { backgroundColor: colors[color] }]} />
      ))}
      <Text variant="caption" weight="bold">
        {t('legend.fast')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  legend: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  swatch: { width: 14, height: 5, borderRadius: radii.pill },
}));
