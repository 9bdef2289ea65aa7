import {
  computeLabelLength,
  layOutLabels,
  selectRotationDeg,
  smoothBaseline,
  type CameraOrientation,
  type LabelLayout,
  type SightedPeak,
  type ViewSize,
} from '@hiking/domain/ar';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useOpenMountain } from '../catalog/use-open-mountain';
import { DEFAULT_FRAME_DURATION_MS } from './OrientationTracker';
import { PeakLabel } from './PeakLabel';

/** Holds a label that has lost its anchor until React unmounts it. */
const OFFSCREEN_TRANSFORM = [{ translateX: -1000 }, { translateY: 0 }];

interface LayoutProps {
  layout: SharedValue<LabelLayout>;
  /** Labels are shortened to end below this y coordinate. */
  topInset: number;
}

const MovingLabel = memo(function MovingLabel({
  peak,
  layout,
  topInset,
}: LayoutProps & { peak: SightedPeak }) {
  const openMountain = useOpenMountain();
  const peakId = peak.id;
  const positionStyle = useAnimatedStyle(() => {
    const { anchors, baselineY } = layout.value;
    const anchor = anchors.find(({ id }) => id === peakId);
    if (anchor === undefined) return { height: 0, transform: OFFSCREEN_TRANSFORM };
    return {
      height: Math.max(0, anchor.y - baselineY),
      transform: [{ translateX: anchor.x }, { translateY: baselineY }],
    };
  });
  const lengthStyle = useAnimatedStyle(() => ({
    width: computeLabelLength(layout.value.baselineY - topInset),
  }));

  return (
    <Animated.View testID={`peak/${peakId}`} style={[styles.label, positionStyle]}>
      <PeakLabel
        peak={peak}
        lengthStyle={lengthStyle}
        onPress={() => openMountain(peak.mountain)}
      />
    </Animated.View>
  );
});

/** Renders again only when a label enters or leaves `layout`. */
function PlacedLabels({
  peaks,
  layout,
  topInset,
}: LayoutProps & { peaks: readonly SightedPeak[] }) {
  const [placedIds, setPlacedIds] = useState<string[]>([]);
  useAnimatedReaction(
    () => layout.value.anchors.map(({ id }) => id),
    (ids, previousIds) => {
      if (ids.join() !== previousIds?.join()) scheduleOnRN(setPlacedIds, ids);
    },
  );

  return peaks
    .filter(({ id }) => placedIds.includes(id))
    .map((peak) => <MovingLabel key={peak.id} peak={peak} layout={layout} topInset={topInset} />);
}

interface LiveLabelsProps {
  peaks: readonly SightedPeak[];
  orientation: SharedValue<CameraOrientation | null>;
  size: ViewSize;
  /** The height of the status bar and the header, which are above the labels only in portrait. */
  headerHeight: number;
}

/** Labels that follow `orientation` on the UI thread, and turn with a phone held sideways. */
export function LiveLabels({ peaks, orientation, size, headerHeight }: LiveLabelsProps) {
  const layout = useSharedValue<LabelLayout>({ anchors: [], baselineY: 0 });
  const [rotationDeg, setRotationDeg] = useState(0);
  const layerSize = rotationDeg % 180 === 0 ? size : { width: size.height, height: size.width };
  // Only these fields are copied to the UI thread.
  const targets = useMemo(
    () =>
      peaks.map(({ id, bearingDeg, elevationAngleDeg }) => ({ id, bearingDeg, elevationAngleDeg })),
    [peaks],
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (orientation.value === null) return;
    const { rollDeg } = orientation.value;
    const nextRotationDeg = selectRotationDeg(rollDeg, rotationDeg);
    if (nextRotationDeg !== rotationDeg) scheduleOnRN(setRotationDeg, nextRotationDeg);

    const layerOrientation = { ...orientation.value, rollDeg: rollDeg - rotationDeg };
    const nextLayout = layOutLabels(targets, layerOrientation, layerSize, layout.value.anchors);
    layout.set(
      smoothBaseline(layout.value, nextLayout, timeSincePreviousFrame ?? DEFAULT_FRAME_DURATION_MS),
    );
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.viewport]}>
      <View style={[styles.layer, layerSize, { transform: [{ rotate: `${-rotationDeg}deg` }] }]}>
        <PlacedLabels
          peaks={peaks}
          layout={layout}
          topInset={rotationDeg === 0 ? headerHeight : 0}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { position: 'absolute' },
  label: { position: 'absolute', top: 0, left: 0, width: 1 },
});
