import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import {
  projectPoint,
  toGroundPoint,
  type Camera,
  type ImagePoint,
  type ScenePoint,
} from '../camera';
import { clamp, lerp } from '../math/interpolation';
import { sampleSceneElevation, type Scene } from '../scene';
import { isPointVisible, type Frame } from './frame';

const SAMPLES_PER_DRAPE_STEP = 3;
const MAX_STEPS_PER_SEGMENT = 64;

/** Returns `positions` on the ground of `scene`, with points added so that the line follows it. */
export function drapeLine(scene: Scene, positions: readonly LatLon[]): ScenePoint[] {
  const stepM = SAMPLES_PER_DRAPE_STEP * scene.layers[0]!.spacingM;
  const sampleGround = (eastM: number, northM: number) =>
    sampleSceneElevation(scene, eastM, northM);

  return positions.flatMap((end, index) => {
    const start = positions[index - 1] ?? end;
    const stepCount = clamp(
      Math.round(computeDistanceM(start, end) / stepM),
      1,
      MAX_STEPS_PER_SEGMENT,
    );
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const fraction = (stepIndex + 1) / stepCount;
      const position = {
        lat: lerp(start.lat, end.lat, fraction),
        lon: lerp(start.lon, end.lon, fraction),
      };
      return toGroundPoint(position, scene.origin, sampleGround);
    });
  });
}

/** Returns the parts of a line that no ground in the rendered `frame` hides. */
export function projectVisibleParts(
  frame: Frame,
  camera: Camera,
  line: readonly ScenePoint[],
): ImagePoint[][] {
  const parts: ImagePoint[][] = [[]];
  for (const point of line) {
    const imagePoint = projectPoint(point, camera, frame);
    if (isPointVisible(frame, imagePoint)) parts.at(-1)!.push(imagePoint);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 0);
}
