import type { ImageSize } from '@hiking/terrain/camera';
import type { FlightTiming } from '@hiking/terrain/flight';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n';
import { sizes, spacing } from '../../../ui';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { estimateTextWidth, truncatePeakName } from '../../map/peak-label';
import type { TrailPreview } from '../load-preview';
import { createFlightModel } from './flight-model';
import { computeFrameGeometry, LABEL_HEIGHT, LABEL_STEM_HEIGHT } from './frame-geometry';
import { PeakLabel } from './PeakLabel';
import { RouteCanvas } from './RouteCanvas';
import { TerrainCanvas } from './TerrainCanvas';
import { usePixelBudget } from './use-pixel-budget';

/** The playback panel with its margins, at the default text size. */
const PANEL_HEIGHT = 204;
const APPROXIMATE_TAG_HEIGHT = 32;

interface FlightSceneProps {
  preview: TrailPreview;
  timing: FlightTiming;
  timeSec: SharedValue<number>;
  size: ImageSize;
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
}: FlightSceneProps) {
  const { t } = useTranslation('preview3d');
  const { top, bottom } = useSafeAreaInsets();
  const name = useCatalogText().formatName(preview.trail);
  const { fontScale } = useWindowDimensions();
  const peaks = usePeakLabels(preview);
  const pixelBudget = usePixelBudget(timeSec);
  const { terrain, profile } = preview;
  const { width, height } = size;
  const tagHeight = preview.isApproximate ? APPROXIMATE_TAG_HEIGHT : 0;
  const footerHeight = bottom + (PANEL_HEIGHT + tagHeight) * Math.max(1, fontScale);

  const model = useMemo(() => {
    const minLabelY = top + sizes.header;
    const topFraction = (minLabelY + LABEL_HEIGHT + LABEL_STEM_HEIGHT + spacing.lg) / height;
    const bottomFraction = 1 - footerHeight / height;
    // In a split screen, the header and the panel can cover every row.
    const viewport = {
      width,
      height,
      topFraction: Math.min(0.3, topFraction),
      bottomFraction: Math.max(0.5, bottomFraction),
    };
    return createFlightModel({
      landform: terrain.landform,
      profile,
      peaks,
      timing,
      viewport,
      minLabelY,
    });
  }, [terrain, profile, peaks, timing, width, height, top, footerHeight]);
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
