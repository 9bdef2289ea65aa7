import { clamp } from '../math/interpolation';
import {
  computeMinSightElevationM,
  getHeadingVector,
  projectPoint,
  selectBestView,
  type ImageSize,
  type View,
} from './camera';
import type { GroundSampler } from './scene-point';

/** The radius within which `chooseMountainView` samples the ground. */
export const MOUNTAIN_SURVEY_RADIUS_M = 15_000;

const BASE_RADIUS_M = 3000;
const MIN_HEIGHT_M = 300;
const DISTANCE_PER_HEIGHT = 6.4;
const FOCAL_LENGTH = 1.3;
const SUMMIT_ROW_FRACTION = 0.38;

/** Returns the summit's height above the lowest ground at BASE_RADIUS_M. */
function measureHeightM(summitElevationM: number, sampleGround: GroundSampler): number {
  let baseElevationM = Infinity;
  for (let headingDeg = 0; headingDeg < 360; headingDeg += 10) {
    const { east, north } = getHeadingVector(headingDeg);
    baseElevationM = Math.min(
      baseElevationM,
      sampleGround(east * BASE_RADIUS_M, north * BASE_RADIUS_M),
    );
  }
  return Math.max(MIN_HEIGHT_M, summitElevationM - baseElevationM);
}

/** Samples a sector of 40° that opens from the summit toward `headingDeg`. */
function sampleSector(headingDeg: number, radiusM: number, sampleGround: GroundSampler): number[] {
  return [-20, -10, 0, 10, 20].flatMap((offsetDeg) => {
    const { east, north } = getHeadingVector(headingDeg + offsetDeg);
    return [0.1, 0.2, 0.3, 0.45, 0.6, 0.8, 1].map((fraction) =>
      sampleGround(east * radiusM * fraction, north * radiusM * fraction),
    );
  });
}

/** Frames a summit at the origin from the side with the lowest foreground and a clear skyline. */
export function chooseMountainView(
  summitElevationM: number,
  sampleGround: GroundSampler,
  size: ImageSize,
): View {
  const summit = { eastM: 0, northM: 0, elevationM: summitElevationM };
  const heightM = measureHeightM(summitElevationM, sampleGround);
  const distanceM = clamp(heightM * DISTANCE_PER_HEIGHT, BASE_RADIUS_M, MOUNTAIN_SURVEY_RADIUS_M);

  function createView(headingDeg: number): View {
    const forward = getHeadingVector(headingDeg);
    const viewpoint = { eastM: -forward.east * distanceM, northM: -forward.north * distanceM };
    const elevationM = Math.max(
      summitElevationM - 0.18 * heightM,
      computeMinSightElevationM(viewpoint, summit, sampleGround) + 0.6 * heightM,
    );
    const camera = {
      ...viewpoint,
      elevationM,
      headingDeg,
      focalLength: FOCAL_LENGTH,
      horizonFraction: 0,
    };
    const horizonFraction =
      SUMMIT_ROW_FRACTION - projectPoint(summit, camera, size).y / size.height;
    return { camera: { ...camera, horizonFraction }, distanceM };
  }

  function scoreView({ camera }: View): number {
    const foreground = sampleSector(camera.headingDeg + 180, 0.7 * distanceM, sampleGround);
    const background = sampleSector(camera.headingDeg, distanceM, sampleGround);
    const meanForegroundM = foreground.reduce((sum, value) => sum + value) / foreground.length;
    return -(meanForegroundM + 0.4 * Math.max(...background) + 0.5 * camera.elevationM);
  }

  return selectBestView(createView, scoreView);
}
