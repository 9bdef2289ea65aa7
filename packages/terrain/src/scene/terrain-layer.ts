import { getMetersPerLonDegree, METERS_PER_DEGREE, type LatLon } from '@hiking/domain/geo';
import {
  B_SPLINE_KERNEL,
  resampleHeightmap,
  sampleHeightmap,
  toGridColumn,
  toGridRow,
  type ElevationGrid,
  type Heightmap,
} from '../grid';
import { lerp, smoothstep } from '../math/interpolation';
import { mixColors } from '../shading/color';
import type { Steps } from '../steps';
import { sampleTexture, type Texture } from './texture';

const BLEND_START_FRACTION = 0.88;

/** A square of ground that is centered on the scene's origin, with its shaded colors. */
export interface TerrainLayer extends Heightmap, Texture {
  /** Half of the side length. */
  radiusM: number;
  spacingM: number;
}

export function toLayerColumn({ radiusM, spacingM }: TerrainLayer, eastM: number): number {
  return (radiusM + eastM) / spacingM;
}

export function toLayerRow({ radiusM, spacingM }: TerrainLayer, northM: number): number {
  return (radiusM - northM) / spacingM;
}

/** Raises the sea floor to sea level, and sets missing data to the lowest elevation. */
function clampToFloorElevation(elevations: Float32Array): void {
  let minElevationM = Infinity;
  for (let index = 0; index < elevations.length; index++) {
    if (elevations[index]! < minElevationM) minElevationM = elevations[index]!;
  }
  const floorM = minElevationM === Infinity ? 0 : Math.max(0, minElevationM);
  for (let index = 0; index < elevations.length; index++) {
    if (Number.isNaN(elevations[index]) || elevations[index]! < floorM) elevations[index] = floorM;
  }
}

/** Returns a layer that is not shaded yet. */
export function createTerrainLayer(
  grid: ElevationGrid,
  origin: LatLon,
  radiusM: number,
  sideLength: number,
): TerrainLayer {
  const spacingM = (2 * radiusM) / (sideLength - 1);
  const offsetsM = Array.from({ length: sideLength }, (_, index) => index * spacingM - radiusM);
  const metersPerLonDegree = getMetersPerLonDegree(origin.lat);
  const { elevations } = resampleHeightmap(
    grid,
    offsetsM.map((eastM) => toGridColumn(grid, origin.lon + eastM / metersPerLonDegree)),
    offsetsM.map((southM) => toGridRow(grid, origin.lat - southM / METERS_PER_DEGREE)),
    B_SPLINE_KERNEL,
  );
  clampToFloorElevation(elevations);
  const colors = new Int32Array(elevations.length);
  return { columnCount: sideLength, rowCount: sideLength, radiusM, spacingM, elevations, colors };
}

/** Fades the border of `inner` into `outer` in place, which hides the change of resolution. */
export function* blendLayerBorder(inner: TerrainLayer, outer: TerrainLayer): Steps {
  const { columnCount, rowCount, radiusM, spacingM, elevations, colors } = inner;

  function blendRow(row: number): void {
    for (let column = 0; column < columnCount; column++) {
      const eastM = column * spacingM - radiusM;
      const northM = radiusM - row * spacingM;
      const extentM = Math.max(Math.abs(eastM), Math.abs(northM));
      const weight = smoothstep(BLEND_START_FRACTION * radiusM, radiusM - spacingM, extentM);
      if (weight === 0) continue;

      const index = row * columnCount + column;
      const outerColumn = toLayerColumn(outer, eastM);
      const outerRow = toLayerRow(outer, northM);
      elevations[index] = lerp(
        elevations[index]!,
        sampleHeightmap(outer, outerColumn, outerRow),
        weight,
      );
      colors[index] = mixColors(
        colors[index]!,
        sampleTexture(outer, outerColumn, outerRow),
        weight,
      );
    }
  }

  for (let row = 0; row < rowCount; row++) {
    blendRow(row);
    yield;
  }
}
