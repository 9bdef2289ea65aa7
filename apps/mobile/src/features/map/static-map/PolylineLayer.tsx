import type { LatLon } from '@hiking/domain/geo';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapSize } from '../../../platform/map-camera';
import type { MapCamera, MapPolyline } from '../../../platform/map-view';
import { projectToView } from '../camera-math';

/** Vertices closer than this many points to the previous one are not drawn. */
const MIN_VERTEX_SPACING = 1;
const ZERO_SIZE: MapSize = { width: 0, height: 0 };

/** Returns SVG path data whose origin is the first position. */
function buildPathData(positions: readonly LatLon[], zoom: number): string {
  const [center] = positions;
  if (center === undefined) return '';
  let pathData = 'M0 0';
  let previous = { x: 0, y: 0 };
  positions.forEach((position, index) => {
    const point = projectToView(position, { center, zoom }, ZERO_SIZE);
    const spacing = Math.hypot(point.x - previous.x, point.y - previous.y);
    if (spacing < MIN_VERTEX_SPACING && index < positions.length - 1) return;
    pathData += `L${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
    previous = point;
  });
  return pathData;
}

interface ViewProps {
  camera: MapCamera;
  size: MapSize;
}

/** The path is built once per integer zoom; a camera move only changes its transform. */
function PolylinePath({ polyline, camera, size }: ViewProps & { polyline: MapPolyline }) {
  const { positions, color, isDashed } = polyline;
  const pathZoom = Math.ceil(camera.zoom);
  const pathData = useMemo(() => buildPathData(positions, pathZoom), [positions, pathZoom]);
  const origin = projectToView(positions[0] ?? camera.center, camera, size);
  const scale = 2 ** (camera.zoom - pathZoom);
  const strokeWidth = polyline.width / scale;

  return (
    <Path
      testID={`polyline/${polyline.id}`}
      d={pathData}
      transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeDasharray={isDashed ? [strokeWidth, strokeWidth * 2] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface PolylineLayerProps extends ViewProps {
  polylines: readonly MapPolyline[];
  /** SVG elements, drawn above the lines. */
  children?: ReactNode;
}

export function PolylineLayer({ polylines, camera, size, children }: PolylineLayerProps) {
  const sortedPolylines = [...polylines].sort((first, second) => first.zIndex - second.zIndex);
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      {sortedPolylines.map((polyline) => (
        <PolylinePath key={polyline.id} polyline={polyline} camera={camera} size={size} />
      ))}
      {children}
    </Svg>
  );
}
