import { LENGTH_UNITS } from '@hiking/domain/format';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Text } from '../content/Text';
import { createThemedStyles, spacing } from '../theme';
import { getLeftOffset, getTopOffset, type ChartModel } from './chart-model';

export const ELEVATION_AXIS_WIDTH = 44;
export const DISTANCE_AXIS_HEIGHT = 22;

const DISTANCE_LABEL_WIDTH = 64;

/** Grid lines across the plot, with their labels to the left of it and below it. */
export const ChartAxes = memo(function ChartAxes({ model }: { model: ChartModel }) {
  const { units, formatNumber, formatLongDistance } = useFormatter();
  const styles = useStyles();
  const labelProps = {
    variant: 'caption',
    color: 'textSecondary',
    allowFontScaling: false,
  } as const;

  return (
    <>
      {model.elevationTicksM.map((elevM) => (
        <View key={elevM} style={[styles.gridLine, { top: getTopOffset(model, elevM) }]}>
          <Text {...labelProps} align="right" style={styles.elevationLabel}>
            {formatNumber(elevM / LENGTH_UNITS[units].short.lengthM)}
          </Text>
        </View>
      ))}
      {model.distanceTicksM.map((distanceM) => (
        <Text
          key={distanceM}
          {...labelProps}
          align="center"
          style={[styles.distanceLabel, { left: getLeftOffset(model, distanceM) }]}
        >
          {formatLongDistance(distanceM, model.distanceFractionDigits)}
        </Text>
      ))}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  elevationLabel: {
    position: 'absolute',
    top: -spacing.sm,
    left: -ELEVATION_AXIS_WIDTH - spacing.sm,
    width: ELEVATION_AXIS_WIDTH,
    height: spacing.lg,
  },
  distanceLabel: {
    position: 'absolute',
    bottom: -DISTANCE_AXIS_HEIGHT,
    width: DISTANCE_LABEL_WIDTH,
    marginLeft: -DISTANCE_LABEL_WIDTH / 2,
  },
}));
