import {
  computeMinSightElevationM,
  getHeadingVector,
  sampleLine,
  type GroundSampler,
  type ScenePoint,
} from '../camera';
import { clamp } from '../math';

const STATION_COUNT = 17;
const HEADING_COUNT = 24;
const HEADING_STEP_DEG = 360 / HEADING_COUNT;
const TURN_COST = 0.45;
const OBSTRUCTION_COST = 4;
const TRAVEL_WEIGHT = 0.7;

interface HeadingPath {
  cost: number;
  /** Continuous, so they may leave [0, 360). */
  headingsDeg: number[];
}

/** Returns a cost for each heading. A low one faces the highest point and the direction of travel, unobstructed. */
function listHeadingCosts(
  points: readonly ScenePoint[],
  routeFraction: number,
  distanceM: number,
  sampleGround: GroundSampler,
): number[] {
  const getPoint = (fraction: number) => sampleLine(points, clamp(fraction, 0, 1));
  const point = getPoint(routeFraction);
  const highest = points.reduce((best, next) => (next.elevationM > best.elevationM ? next : best));

  return Array.from({ length: HEADING_COUNT }, (_, index) => {
    const { east, north } = getHeadingVector(index * HEADING_STEP_DEG);
    // A short offset has no clear direction, so it counts for less.
    function getAlignment(from: ScenePoint, to: ScenePoint): number {
      const [eastM, northM] = [to.eastM - from.eastM, to.northM - from.northM];
      return (eastM * east + northM * north) / (Math.hypot(eastM, northM) + 0.1 * distanceM);
    }
    const viewpoint = {
      eastM: point.eastM - east * distanceM,
      northM: point.northM - north * distanceM,
    };
    const sightSlope =
      (computeMinSightElevationM(viewpoint, point, sampleGround) - point.elevationM) / distanceM;
    return (
      OBSTRUCTION_COST * Math.max(0, sightSlope - 0.1) -
      getAlignment(point, highest) -
      TRAVEL_WEIGHT * getAlignment(getPoint(routeFraction - 0.1), getPoint(routeFraction + 0.2))
    );
  });
}

/**
 * Returns camera headings at evenly spaced stations of the route. Dynamic programming finds the
 * cheapest sequence that turns at most one step between stations, so a hairpin or a return along
 * the same path never spins the camera.
 */
export function chooseHeadings(
  points: readonly ScenePoint[],
  distanceM: number,
  sampleGround: GroundSampler,
): number[] {
  const selectCheapest = (candidates: HeadingPath[]) =>
    candidates.reduce((best, next) => (next.cost < best.cost ? next : best));
  let paths = listHeadingCosts(points, 0, distanceM, sampleGround).map(
    (cost, index): HeadingPath => ({ cost, headingsDeg: [index * HEADING_STEP_DEG] }),
  );

  for (let station = 1; station < STATION_COUNT; station++) {
    const previousPaths = paths;
    const costs = listHeadingCosts(points, station / (STATION_COUNT - 1), distanceM, sampleGround);
    paths = costs.map((cost, index) =>
      selectCheapest(
        [0, -1, 1].map((turn) => {
          const previous = previousPaths[(index - turn + HEADING_COUNT) % HEADING_COUNT]!;
          const headingDeg = previous.headingsDeg.at(-1)! + turn * HEADING_STEP_DEG;
          return {
            cost: previous.cost + cost + TURN_COST * Math.abs(turn),
            headingsDeg: [...previous.headingsDeg, headingDeg],
          };
        }),
      ),
    );
  }
  return selectCheapest(paths).headingsDeg;
}
