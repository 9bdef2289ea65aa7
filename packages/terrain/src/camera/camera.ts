import { RADIANS_PER_DEGREE } from '@hiking/domain/geo';
import { lerp } from '../math/interpolation';
import type { GroundSampler, ScenePoint } from './scene-point';

/** Mountains at true scale look flatter in a picture than people remember them. */
export const VERTICAL_EXAGGERATION = 1.35;

const SIGHT_LINE_SAMPLE_COUNT = 40;
const HEADING_STEP_DEG = 15;

/**
 * A level pinhole camera. It looks down by shifting its image, not by tilting, so each image column
 * is a vertical plane and can be ray cast in one pass.
 */
export interface Camera extends ScenePoint {
  headingDeg: number;
  /** In image widths. */
  focalLength: number;
  /** The row of the horizon, as a fraction of the image height. It may be outside the image. */
  horizonFraction: number;
}

/** A camera, and its distance from its subject. */
export interface View {
  camera: Camera;
  distanceM: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImagePoint {
  x: number;
  y: number;
  /** The distance along the camera's heading; negative behind the camera. */
  depthM: number;
}

export function getHeadingVector(headingDeg: number): { east: number; north: number } {
  'worklet';
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { east: Math.sin(headingRad), north: Math.cos(headingRad) };
}

export function projectPoint(point: ScenePoint, camera: Camera, size: ImageSize): ImagePoint {
  'worklet';
  const forward = getHeadingVector(camera.headingDeg);
  const eastM = point.eastM - camera.eastM;
  const northM = point.northM - camera.northM;
  const depthM = eastM * forward.east + northM * forward.north;
  const rightM = eastM * forward.north - northM * forward.east;
  const downM = (camera.elevationM - point.elevationM) * VERTICAL_EXAGGERATION;
  const pixelsPerMeter = (camera.focalLength * size.width) / depthM;
  return {
    x: size.width / 2 + rightM * pixelsPerMeter,
    y: camera.horizonFraction * size.height + downM * pixelsPerMeter,
    depthM,
  };
}

/** Returns the depth at which the ground merges into the sky, just inside the scene's edge. */
export function getFarDepthM(camera: Camera, sceneRadiusM: number): number {
  'worklet';
  const forward = getHeadingVector(camera.headingDeg);
  const originDepthM = -(camera.eastM * forward.east + camera.northM * forward.north);
  return 0.88 * (sceneRadiusM + originDepthM);
}

/** Returns the lowest elevation above `viewpoint` from which no ground hides `target`. */
export function computeMinSightElevationM(
  viewpoint: Omit<ScenePoint, 'elevationM'>,
  target: ScenePoint,
  sampleGround: GroundSampler,
): number {
  let minElevationM = -Infinity;
  for (let index = 1; index <= SIGHT_LINE_SAMPLE_COUNT; index++) {
    const fraction = index / SIGHT_LINE_SAMPLE_COUNT;
    const groundM = sampleGround(
      lerp(target.eastM, viewpoint.eastM, fraction),
      lerp(target.northM, viewpoint.northM, fraction),
    );
    minElevationM = Math.max(minElevationM, lerp(target.elevationM, groundM, 1 / fraction));
  }
  return minElevationM;
}

/** Tries headings around the compass and returns the view with the highest score. */
export function selectBestView(
  createView: (headingDeg: number) => View,
  scoreView: (view: View) => number,
): View {
  const candidates = Array.from({ length: 360 / HEADING_STEP_DEG }, (_, index) => {
    const view = createView(index * HEADING_STEP_DEG);
    return { view, score: scoreView(view) };
  });
  return candidates.reduce((best, next) => (next.score > best.score ? next : best)).view;
}
