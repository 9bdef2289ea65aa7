import { computeBounds, type LatLon } from '@hiking/domain/geo';
import type { RouteRun } from '@hiking/terrain/route';
import { View } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';
import { fitCameraToBounds } from '../../../platform/map-camera';
import type { EdgePadding, MapCamera } from '../../../platform/map-view';
import { useTheme, type ColorName } from '../../../ui';
import { projectToView } from '../../map/camera-math';
import { buildRoutePolylines } from '../../map/route-polylines';
import { PolylineLayer } from '../../map/static-map/PolylineLayer';
import { toPoints, toPointSize, type CardSize } from './card-geometry';

const LINE_WIDTH = 3.5;
/** An end dot that is nearer than this to the summit marker is omitted. */
const MIN_DOT_CLEARANCE = 16;
/** Keeps the end dots and the summit marker inside the drawing. */
const MIN_PADDING = { top: 9, right: 9, bottom: 9, left: 9 };

/** Returns a camera in card units that frames only what is drawn, or null when nothing is. */
export function fitCardCamera(
  { runs, summit }: Pick<CardRouteProps, 'runs' | 'summit'>,
  size: CardSize,
  padding: EdgePadding = MIN_PADDING,
): MapCamera | null {
  const bounds = computeBounds([
    ...runs.flatMap((run) => run.positions),
    ...(summit ? [summit] : []),
  ]);
  return bounds && fitCameraToBounds(bounds, size, padding);
}

function SummitMarker({ x, y, color }: { x: number; y: number; color: string }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${toPoints(1)})`}>
      <Path d="M0 -6 6 4H-6Z" fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </G>
  );
}

interface CardRouteProps {
  runs: readonly RouteRun[];
  summit?: LatLon;
  size: CardSize;
  /** Without it, the route fills `size`. */
  camera?: MapCamera | null;
  /** Without it, the line is colored by speed. */
  color?: ColorName;
}

export function CardRoute({ runs, summit, size, camera, color }: CardRouteProps) {
  const { colors } = useTheme();
  const positions = runs.flatMap((run) => run.positions);
  const cardCamera = camera ?? fitCardCamera({ runs, summit }, size);
  if (cardCamera === null) return null;

  const pointSize = toPointSize(size);
  const pointCamera = { ...cardCamera, zoom: cardCamera.zoom + Math.log2(toPoints(1)) };
  const width = toPoints(LINE_WIDTH);
  const polylines = color
    ? runs.map((run, index) => ({ ...run, id: `${index}`, color: colors[color], width, zIndex: 0 }))
    : buildRoutePolylines('card', runs, colors, width);
  const summitPoint = summit && projectToView(summit, pointCamera, pointSize);
  const endPoints = [...positions.slice(0, 1), ...positions.slice(-1)]
    .map((position) => projectToView(position, pointCamera, pointSize))
    .filter(
      ({ x, y }) =>
        !summitPoint ||
        Math.hypot(x - summitPoint.x, y - summitPoint.y) > toPoints(MIN_DOT_CLEARANCE),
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
        {summitPoint && <SummitMarker {...summitPoint} color={colors[color ?? 'accent']} />}
      </PolylineLayer>
    </View>
  );
}
