import { clamp } from '@hiking/terrain/math';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useFormatter } from '../../i18n';
import { spacing, useTheme, type ColorName } from '../theme';
import {
  buildChartModel,
  interpolateElevationM,
  type ChartModel,
  type ElevationSample,
} from './chart-model';
import { ChartAxes, DISTANCE_AXIS_HEIGHT, ELEVATION_AXIS_WIDTH } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_FRACTION = 0.1;

interface ElevationChartProps {
  /** Ascending by `distanceM`, and compared by identity. */
  profile: readonly ElevationSample[];
  color?: Extract<ColorName, 'route' | 'primary' | 'accent'>;
  height?: number;
  /** Called when the user taps the chart or drags along it. */
  onCursorChange?: (distanceM: number) => void;
}

/** Renders nothing when `profile` covers no distance. */
export function ElevationChart({ profile, height = 140, ...plotProps }: ElevationChartProps) {
  const { units } = useFormatter();
  const model = useMemo(() => buildChartModel(profile, units), [profile, units]);

  if (model === null) return null;
  return (
    <View style={[styles.chart, { height }]}>
      <InteractivePlot model={model} {...plotProps} />
    </View>
  );
}

type InteractivePlotProps = Pick<ElevationChartProps, 'color' | 'onCursorChange'> & {
  model: ChartModel;
};

function InteractivePlot({ model, color = 'route', onCursorChange }: InteractivePlotProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const plotWidth = useRef(1);
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const distanceM = (cursorFraction ?? 0) * model.lengthM;
  const cursorSample =
    cursorFraction === null ? null : { distanceM, elevM: interpolateElevationM(model, distanceM) };
  const description = useChartDescription(model, cursorSample);

  function moveCursor(fraction: number) {
    const clampedFraction = clamp(fraction, 0, 1);
    setCursorFraction(clampedFraction);
    onCursorChange?.(clampedFraction * model.lengthM);
  }

  const moveCursorToTouch = ({ x }: { x: number }) => moveCursor(x / plotWidth.current);
  // Vertical drags fail the pan, so that they scroll the screen or move the sheet.
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-4, 4],
      failOffsetY: [-12, 12],
      onUpdate: moveCursorToTouch,
    }),
    useTapGesture({ runOnJS: true, maxDistance: 12, onActivate: moveCursorToTouch }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('elevationChart.label')}
        aria-valuetext={description}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          moveCursor((cursorFraction ?? 0) + direction * ACCESSIBILITY_STEP_FRACTION);
        }}
        onLayout={({ nativeEvent }) => (plotWidth.current = nativeEvent.layout.width)}
        style={styles.plot}
      >
        <View aria-hidden style={styles.layers}>
          <ChartAxes model={model} />
          <ChartPlot model={model} color={colors[color]} />
          {cursorSample && (
            <ChartCursor model={model} sample={cursorSample} color={colors[color]} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

function useChartDescription(model: ChartModel, cursorSample: ElevationSample | null): string {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatter();

  if (cursorSample) {
    return t('elevationChart.cursor', {
      elevation: formatElevation(cursorSample.elevM),
      distance: formatDistance(cursorSample.distanceM),
    });
  }
  return t('elevationChart.range', {
    lowest: formatElevation(model.lowestElevM),
    highest: formatElevation(model.highestElevM),
    distance: formatDistance(model.lengthM),
  });
}

const styles = StyleSheet.create({
  chart: {
    paddingTop: spacing.md,
    paddingLeft: ELEVATION_AXIS_WIDTH,
    paddingBottom: DISTANCE_AXIS_HEIGHT,
  },
  plot: { flex: 1 },
  layers: { flex: 1, pointerEvents: 'none' },
});
