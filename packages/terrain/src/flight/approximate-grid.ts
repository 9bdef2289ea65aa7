import { getBoundsAround, toLatLon, type PolylinePoint } from '@hiking/domain/geo';
import { createRoute, getPointAtDistance } from '@hiking/domain/route';
import { toGroundPoint, type GroundSampler, type ScenePoint } from '../camera';
import { createGrid, type ElevationGrid } from '../grid';
import { createSeededNoise, lerp, smoothstep } from '../math';
import type { Steps } from '../steps';
import type { FlightArea } from './flight-area';

const SIDE_LENGTH = 96;
const CONTROL_POINT_COUNT = 40;
/** Lower ground would be drawn as water. */
const MIN_ELEVATION_M = 5;
const MIN_RELIEF_M = 120;
const FLANK_WIDTH_PER_HEIGHT = 2.2;

const noise = createSeededNoise(2);

function listControlPoints(polyline: readonly PolylinePoint[], area: FlightArea): ScenePoint[] {
  const measuredPoints = polyline.filter((point) => point[2] !== null);
  const route = createRoute(measuredPoints.length > 0 ? measuredPoints : polyline);
  return Array.from({ length: CONTROL_POINT_COUNT }, (_, index) => {
    const point = getPointAtDistance(route, (route.lengthM * index) / (CONTROL_POINT_COUNT - 1));
    return toGroundPoint(toLatLon(point), area.origin, () => point[2] ?? MIN_ELEVATION_M);
  });
}

/** Returns a value in [0, 1] with sharp crests. */
function sampleRidgeNoise(x: number, y: number): number {
  return (1 - Math.abs(noise(x, y))) * (1 - 0.4 * Math.abs(noise(2.3 * x + 9, 2.3 * y)));
}

/** Interpolates by inverse distance near the route, and descends into generated hills beyond it. */
function createApproximateSampler(points: ScenePoint[], radiusM: number): GroundSampler {
  const elevationsM = points.map((point) => point.elevationM);
  const reliefM = Math.max(MIN_RELIEF_M, Math.max(...elevationsM) - Math.min(...elevationsM));
  const floorM = Math.max(MIN_ELEVATION_M, Math.min(...elevationsM) - 0.25 * reliefM);
  const flankWidthM = Math.max(0.2 * radiusM, FLANK_WIDTH_PER_HEIGHT * reliefM);
  const softeningSquared = (radiusM / SIDE_LENGTH) ** 2;

  return (eastM, northM) => {
    let weightSum = 0;
    let weightedSumM = 0;
    let minSquared = Infinity;
    for (let index = 0; index < points.length; index++) {
      const point = points[index]!;
      const deltaEastM = point.eastM - eastM;
      const deltaNorthM = point.northM - northM;
      const squared = deltaEastM * deltaEastM + deltaNorthM * deltaNorthM + softeningSquared;
      const weight = 1 / (squared * squared);
      weightSum += weight;
      weightedSumM += weight * point.elevationM;
      if (squared < minSquared) minSquared = squared;
    }
    const distanceM = Math.sqrt(minSquared) - Math.sqrt(softeningSquared);
    const spurs = sampleRidgeNoise(eastM / flankWidthM / 1.5, northM / flankWidthM / 1.5) - 0.65;
    const hillsM =
      floorM + 0.85 * reliefM * sampleRidgeNoise(eastM / radiusM / 2, northM / radiusM / 2) ** 2;
    const elevationM =
      lerp(hillsM, weightedSumM / weightSum, Math.exp(-distanceM / flankWidthM)) +
      0.45 *
        reliefM *
        spurs *
        smoothstep(0, 0.4 * flankWidthM, distanceM) *
        Math.exp(-distanceM / radiusM);
    return Math.max(MIN_ELEVATION_M, elevationM);
  };
}

/** Returns a grid for each of `area.radiiM`. Only the elevations along `polyline` are real. */
export function* buildApproximateGrids(
  polyline: readonly PolylinePoint[],
  area: FlightArea,
): Steps<ElevationGrid[]> {
  const sampleGround = createApproximateSampler(listControlPoints(polyline, area), area.radiiM[0]);
  const grids: ElevationGrid[] = [];
  for (const radiusM of area.radiiM) {
    const grid = createGrid(getBoundsAround(area.origin, radiusM), SIDE_LENGTH, SIDE_LENGTH);
    const spacingM = (2 * radiusM) / (SIDE_LENGTH - 1);
    for (let row = 0; row < SIDE_LENGTH; row++) {
      const northM = radiusM - row * spacingM;
      for (let column = 0; column < SIDE_LENGTH; column++) {
        const eastM = column * spacingM - radiusM;
        grid.elevations[row * SIDE_LENGTH + column] = sampleGround(eastM, northM);
      }
      yield;
    }
    grids.push(grid);
  }
  return grids;
}
