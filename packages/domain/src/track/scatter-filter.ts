import { computeDistanceM, type LatLon } from '../geo';
import { interpolatePosition } from '../route/interpolation';
import { SECOND_MS } from '../time';
import { WindowStage, type Fix, type Stage } from './stage';

const NEIGHBOR_RADIUS = 2;
const MAX_WINDOW_MS = 8 * SECOND_MS;

/** More than a hiker who turns around deviates from the mean position within MAX_WINDOW_MS. */
const MAX_DEVIATION_M = 3;

function filterScatter(neighbors: readonly Fix[], index: number): Fix {
  const fix = neighbors[index]!;
  const isFullWindow = neighbors.length === 2 * NEIGHBOR_RADIUS + 1;
  if (!isFullWindow || neighbors.at(-1)!.t - neighbors[0]!.t > MAX_WINDOW_MS) return fix;
  if (neighbors.some((neighbor) => neighbor.partStartedAt !== null)) return fix;

  const mean = neighbors.reduce<LatLon>(
    (position, neighbor, count) => interpolatePosition(position, neighbor, 1 / (count + 1)),
    fix,
  );
  return computeDistanceM(fix, mean) > MAX_DEVIATION_M ? { ...fix, ...mean } : fix;
}

/** Moves a fix that scatters from its immediate neighbors, as under trees, to their mean. */
export function createScatterFilter(): Stage<Fix, Fix> {
  return new WindowStage(NEIGHBOR_RADIUS, filterScatter);
}
