import { computeBounds, type LatLon } from '@hiking/domain/geo';
import type { RouteRun } from '@hiking/terrain/route';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { fitCameraToBounds } from '../../../platform/map-camera';
import type { EdgePadding, MapCamera } from '../../../platform/map-view';
import { useTheme, type ColorName } from '../../../ui';
import { projectToView } from '../../map/camera-math';
import { buildRoutePolylines } from '../../map/route-polylines';
import { PolylineLayer } from '../../map/static-map/PolylineLayer';
import { toPoints, toPointSize, type CardSize } from './card-geometry';

const LINE_WIDTH = 3.5;
/** Keeps the end dots inside the drawing. */
const MIN_PADDING = { top: 7, right: 7, bottom: 7, left: 7 };

/** Returns a camera in card units, or null when `positions` is empty. */
export function fitCardCamera(
  positions: readonly LatLon[],
  size: CardSize,
  padding: EdgePadding = MIN_PADDING,
): MapCamera | null {
  const bounds = computeBounds(positions);
  return bounds && fitCameraToBounds(bounds, size, padding);
}

interface CardRouteProps {
  runs: readonly RouteRun[];
  size: CardSize;
  /** Without it, the route fills `size`. */
  camera?: MapCamera | null;
  /** Without it, the line is colored by speed. */
  color?: ColorName;
}

export function CardRoute({ runs, size, camera, color }: CardRouteProps) {
  const { colors } = useTheme();
  const positions = runs.flatMap((run) => run.positions);
  const cardCamera = camera ?? fitCardCamera(positions, size);
  if (cardCamera === null) return null;

  const pointSize = toPointSize(size);
  const pointCamera = { ...cardCamera, zoom: cardCamera.zoom + Math.log2(toPoints(1)) };
  const width = toPoints(LINE_WIDTH);
  const polylines = color
    ? runs.map((run, index) => ({ ...run, id: `${index}`, color: colors[color], width, zIndex: 0 }))
    : buildRoutePolylines('card', runs, colors, width);
  const endPoints = [...positions.slice(0, 1), ...positions.slice(-1)].map((position) =>
    projectToView(position, pointCamera, pointSize),
  );

  return (
    <View style={pointSize}>
      <PolylineLayer polylines={polylines} camera={pointCamera} size={pointSize}>
        {endPoints.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={1.15 * width}
            fill={colors[color ?? 'onAccent']}
            stroke={colors[color ?? 'onBrand']}
            strokeWidth={width / 2}
          />
        ))}
      </PolylineLayer>
    </View>
  );
}
