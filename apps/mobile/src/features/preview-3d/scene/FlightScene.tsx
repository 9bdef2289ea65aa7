import type { ImageSize } from '@hiking/terrain/camera';
import type { FlightTiming } from '@hiking/terrain/flight';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useFormatter } from '../../../i18n';
import { spacing } from '../../../ui';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { estimateTextWidth, truncatePeakName } from '../../map/peak-label';
import type { TrailPreview } from '../load-preview';
import { createFlightModel } from './flight-model';
import { computeFrameGeometry, LABEL_HEIGHT, LABEL_STEM_HEIGHT } from './frame-geometry';
import { PeakLabel } from './PeakLabel';
import { RouteCanvas } from './RouteCanvas';
import { TerrainCanvas } from './TerrainCanvas';
import { usePixelBudget } from './use-pixel-budget';

// In a split screen, the header and the panel can cover every row.
const MAX_TOP_FRACTION = 0.33;
const MIN_BOTTOM_FRACTION = 0.5;

interface FlightSceneProps {
  preview: TrailPreview;
  timing: FlightTiming;
  timeSec: SharedValue<number>;
  size: ImageSize;
  /** The heights that controls cover at the top and the bottom. The camera avoids them. */
  headerHeight: number;
  footerHeight: number;
}

function usePeakLabels({ peaks }: TrailPreview) {
  const { formatElevation } = useFormatter();
  const { formatName } = useCatalogText();
  return useMemo(
    () =>
      peaks.map((peak) => {
        const name = truncatePeakName(formatName(peak.summitName ?? peak));
        const text = `${name} ${formatElevation(peak.summitElevM)}`;
        return { ...peak, text, labelWidth: Math.ceil(estimateTextWidth(text)) + spacing.lg };
      }),
    [peaks, formatElevation, formatName],
  );
}

/** After its first render, only the UI thread and the GPU draw the flight. */
export const FlightScene = memo(function FlightScene({
  preview,
  timing,
  timeSec,
  size,
  headerHeight,
  footerHeight,
}: FlightSceneProps) {
  const { t } = useTranslation('preview3d');
  const name = useCatalogText().formatName(preview.trail);
  const peaks = usePeakLabels(preview);
  const pixelBudget = usePixelBudget(timeSec);
  const { terrain, profile } = preview;
  const { width, height } = size;

  const model = useMemo(() => {
    const topFraction = (headerHeight + LABEL_HEIGHT + LABEL_STEM_HEIGHT + spacing.lg) / height;
    const bottomFraction = 1 - footerHeight / height;
    const viewport = {
      width,
      height,
      topFraction: Math.min(MAX_TOP_FRACTION, topFraction),
      bottomFraction: Math.max(MIN_BOTTOM_FRACTION, bottomFraction),
    };
    return createFlightModel({
      landform: terrain.landform,
      profile,
      peaks,
      timing,
      viewport,
      minLabelY: headerHeight,
    });
  }, [terrain, profile, peaks, timing, width, height, headerHeight, footerHeight]);
  const frame = useDerivedValue(() => computeFrameGeometry(model, timeSec.get()));

  return (
    <View
      accessible
      role="img"
      aria-label={t('scene', { name })}
      style={[StyleSheet.absoluteFill, styles.scene]}
    >
      <TerrainCanvas terrain={terrain} size={size} pixelBudget={pixelBudget} frame={frame} />
      <RouteCanvas size={size} frame={frame} />
      {peaks.map(({ id, text, labelWidth }, index) => (
        <PeakLabel key={id} text={text} width={labelWidth} index={index} frame={frame} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ scene: { overflow: 'hidden', pointerEvents: 'none' } });
