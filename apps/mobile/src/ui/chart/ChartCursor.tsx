import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Text } from '../content/Text';
import { createThemedStyles, radii, spacing } from '../theme';
import { getLeftOffset, getTopOffset, type ChartModel, type ElevationSample } from './chart-model';

const DOT_SIZE = 14;
const LABEL_WIDTH = 72;

interface ChartCursorProps {
  model: ChartModel;
  sample: ElevationSample;
  color: string;
}

export function ChartCursor({ model, sample, color }: ChartCursorProps) {
  const { formatElevation } = useFormatter();
  const styles = useStyles();
  const isInLeftQuarter = sample.distanceM < model.lengthM / 4;

  return (
    <View
      style={[
        styles.cursor,
        {
          left: getLeftOffset(model, sample.distanceM),
          top: getTopOffset(model, sample.elevM),
          backgroundColor: color,
        },
      ]}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={[styles.labelContainer, isInLeftQuarter ? styles.rightOfDot : styles.leftOfDot]}>
        <Text
          variant="caption"
          weight="bold"
          isTabular
          allowFontScaling={false}
          style={styles.label}
        >
          {formatElevation(sample.elevM)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cursor: { position: 'absolute', bottom: 0, width: 1 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  labelContainer: {
    position: 'absolute',
    top: -spacing.xl,
    width: LABEL_WIDTH,
    height: spacing.lg,
  },
  leftOfDot: { right: 0, alignItems: 'flex-end' },
  rightOfDot: { left: 0, alignItems: 'flex-start' },
  label: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
  },
}));
