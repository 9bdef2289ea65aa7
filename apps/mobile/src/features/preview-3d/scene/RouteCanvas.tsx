import type { ImageSize } from '@hiking/terrain/camera';
import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { themes } from '../../../ui';
import type { FrameGeometry } from './frame-geometry';

// The terrain is in daylight in both themes.
const { route: ROUTE_COLOR, surface: CASING_COLOR } = themes.light.colors;

/** The walked part of the trail, the marker, and dots for the part ahead. */
export function RouteCanvas({
  size,
  frame,
}: {
  size: ImageSize;
  frame: DerivedValue<FrameGeometry>;
}) {
  const walkedPath = useDerivedValue(() => frame.get().walkedPath);
  const aheadPath = useDerivedValue(() => frame.get().aheadPath);
  const markerTransform = useDerivedValue(() => {
    const { x, y } = frame.get().marker;
    return [{ translateX: x }, { translateY: y }];
  });

  return (
    <Canvas style={{ position: 'absolute', width: size.width, height: size.height }}>
      <Group style="stroke" strokeCap="round" strokeJoin="round">
        <Path path={aheadPath} color={CASING_COLOR} strokeWidth={5.6} />
        <Path path={aheadPath} color={ROUTE_COLOR} strokeWidth={3.4} />
        <Path path={walkedPath} color={CASING_COLOR} strokeWidth={7.5} />
        <Path path={walkedPath} color={ROUTE_COLOR} strokeWidth={4.5} />
      </Group>
      <Group transform={markerTransform}>
        <Circle cx={0} cy={0} r={19} color={CASING_COLOR} opacity={0.3} />
        <Circle cx={0} cy={0} r={10} color={CASING_COLOR} />
        <Circle cx={0} cy={0} r={7} color={ROUTE_COLOR} />
      </Group>
    </Canvas>
  );
}
