import type { ScenePoint } from '../camera';
import type { Landform } from '../scene';

/** Absorbs the error of reading the nearest sample on a slope, in sample spacings. */
const HEIGHT_TOLERANCE = 0.6;
const STEP_GROWTH = 1.3;

/** The landform fields that `isOccludedByTerrain` reads, small enough to copy to another thread. */
export interface Occluder {
  elevations: Float32Array;
  sideLength: number;
  radiusM: number;
  spacingM: number;
  maxElevationM: number;
}

export function createOccluder({ layers, baseElevationM, heightM }: Landform): Occluder {
  const { elevations, columnCount, radiusM, spacingM } = layers[0]!;
  return {
    elevations,
    sideLength: columnCount,
    radiusM,
    spacingM,
    maxElevationM: baseElevationM + heightM,
  };
}

/** Walks from `target` toward `viewpoint` in growing steps. It runs for each route point of each frame. */
export function isOccludedByTerrain(
  target: ScenePoint,
  viewpoint: ScenePoint,
  occluder: Occluder,
): boolean {
  'worklet';
  const { elevations, sideLength, radiusM, spacingM, maxElevationM } = occluder;
  const startColumn = (radiusM + target.eastM) / spacingM + 0.5;
  const startRow = (radiusM - target.northM) / spacingM + 0.5;
  const startM = target.elevationM + HEIGHT_TOLERANCE * spacingM;
  const columnSpan = (viewpoint.eastM - target.eastM) / spacingM;
  const rowSpan = (target.northM - viewpoint.northM) / spacingM;
  const riseM = viewpoint.elevationM - startM;

  const firstFraction = 2 / Math.sqrt(columnSpan * columnSpan + rowSpan * rowSpan);
  for (let fraction = firstFraction; fraction < 1; fraction *= STEP_GROWTH) {
    const elevationM = startM + riseM * fraction;
    const column = startColumn + columnSpan * fraction;
    const row = startRow + rowSpan * fraction;
    const isOutside = column < 0 || row < 0 || column >= sideLength || row >= sideLength;
    if (isOutside || elevationM > maxElevationM) return false;
    if (elevations[(row | 0) * sideLength + (column | 0)]! > elevationM) return true;
  }
  return false;
}
