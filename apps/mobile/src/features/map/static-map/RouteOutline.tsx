import { computeBounds } from '@hiking/domain/geo';
import type { RouteRun } from '@hiking/terrain/route';
import { useMemo } from 'react';
import { Circle } from 'react-native-svg';
import { fitCameraToBounds, type MapSize } from '../../../platform/map-camera';
import type { EdgePadding } from '../../../platform/map-view';
import { useTheme } from '../../../ui';
import { projectToView } from '../camera-math';
import { buildRoutePolylines } from '../route-polylines';
import { PolylineLayer } from './PolylineLayer';
import { TileLayer } from './TileLayer';

interface RouteOutlineProps {
  runs: readonly RouteRun[];
  size: MapSize;
  padding: EdgePadding;
  lineWidth: number;
  hasTiles?: boolean;
}

function computeExtent(runs: readonly RouteRun[]) {
  const positions = runs.flatMap((run) => run.positions);
  const bounds = computeBounds(positions);
  const start = positions[0];
  const end = positions.at(-1);
  return bounds && start && end ? { bounds, start, end } : null;
}

/** A whole route with its start and end, fitted into its parent. */
export function RouteOutline({ runs, size, padding, lineWidth, hasTiles }: RouteOutlineProps) {
  const { colors } = useTheme();
  const extent = useMemo(() => computeExtent(runs), [runs]);
  if (extent === null) return null;

  const camera = fitCameraToBounds(extent.bounds, size, padding);
  const start = projectToView(extent.start, camera, size);
  const end = projectToView(extent.end, camera, size);
  const dotShape = { r: lineWidth * 1.2, strokeWidth: lineWidth * 0.6 };

  return (
    <>
      {hasTiles && <TileLayer camera={camera} size={size} />}
      <PolylineLayer
        polylines={buildRoutePolylines('outline', runs, colors, lineWidth)}
        camera={camera}
        size={size}
      >
        <Circle
          {...dotShape}
          cx={start.x}
          cy={start.y}
          fill={colors.onBrand}
          stroke={colors.onAccent}
        />
        <Circle {...dotShape} cx={end.x} cy={end.y} fill={colors.brand} stroke={colors.onBrand} />
      </PolylineLayer>
    </>
  );
}
