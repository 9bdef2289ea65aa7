import { getMidrange } from '../math/series';
import {
  computeMinSightElevationM,
  getHeadingVector,
  projectPoint,
  selectBestView,
  type Camera,
  type ImageSize,
  type View,
} from './camera';
import type { GroundSampler, ScenePoint } from './scene-point';

const FOCAL_LENGTH = 1;
/** The camera's height above the route per meter of distance. */
const VIEW_SLOPE = 0.24;
const MIN_GROUND_CLEARANCE_M = 200;
const MIN_DISTANCE_M = 2000;
const DISTANCE_GROWTH = 1.06;
const FRAMING_POINT_COUNT = 120;

/** The part of the image, in fractions of its size, that buttons and the sheet leave clear. */
const ROUTE_FRAME = { halfWidth: 0.4, centerY: 0.59, height: 0.46 };

/** Moves back from the route until it fits in ROUTE_FRAME. */
function fitView(
  points: ScenePoint[],
  headingDeg: number,
  sampleGround: GroundSampler,
  size: ImageSize,
): View {
  const forward = getHeadingVector(headingDeg);
  const rightM = getMidrange(
    points.map(({ eastM, northM }) => eastM * forward.north - northM * forward.east),
  );
  const routeElevationM = getMidrange(points.map((point) => point.elevationM));

  for (let distanceM = MIN_DISTANCE_M; ; distanceM *= DISTANCE_GROWTH) {
    const eastM = rightM * forward.north - distanceM * forward.east;
    const northM = -rightM * forward.east - distanceM * forward.north;
    const elevationM = Math.max(
      routeElevationM + distanceM * VIEW_SLOPE,
      sampleGround(eastM, northM) + MIN_GROUND_CLEARANCE_M,
    );
    const camera: Camera = {
      eastM,
      northM,
      elevationM,
      headingDeg,
      focalLength: FOCAL_LENGTH,
      horizonFraction: 0,
    };
    const imagePoints = points.map((point) => projectPoint(point, camera, size));
    const rowFractions = imagePoints.map(({ y }) => y / size.height);
    const isInFrame =
      Math.max(...rowFractions) - Math.min(...rowFractions) <= ROUTE_FRAME.height &&
      imagePoints.every(
        ({ x, depthM }) => depthM > 0 && Math.abs(x / size.width - 0.5) <= ROUTE_FRAME.halfWidth,
      );
    if (isInFrame) {
      const horizonFraction = ROUTE_FRAME.centerY - getMidrange(rowFractions);
      return { camera: { ...camera, horizonFraction }, distanceM };
    }
  }
}

/**
 * Frames a route around the origin from the side that shows most of it, preferring to look uphill.
 * `routePoints` must not be empty.
 */
export function chooseRouteView(
  routePoints: readonly ScenePoint[],
  sampleGround: GroundSampler,
  size: ImageSize,
): View {
  const stride = Math.ceil(routePoints.length / FRAMING_POINT_COUNT);
  const points = routePoints.filter(
    (_, index) => index % stride === 0 || index === routePoints.length - 1,
  );
  const highest = points.reduce((best, next) => (next.elevationM > best.elevationM ? next : best));
  const highestDistanceM = Math.max(1, Math.hypot(highest.eastM, highest.northM));

  function scoreView({ camera }: View): number {
    const visiblePoints = points.filter(
      (point) => computeMinSightElevationM(camera, point, sampleGround) <= camera.elevationM,
    );
    const forward = getHeadingVector(camera.headingDeg);
    const uphillCosine =
      (highest.eastM * forward.east + highest.northM * forward.north) / highestDistanceM;
    // A diagonal climb fills a landscape image better than one that leads straight away.
    return visiblePoints.length / points.length - 0.3 * Math.abs(uphillCosine - 0.7);
  }

  return selectBestView((headingDeg) => fitView(points, headingDeg, sampleGround, size), scoreView);
}
