import { RADIANS_PER_DEGREE } from '../geo';
import type { CameraOrientation } from './orientation';
import type { SightLine } from './sight-line';

/** Along the longer side of the image. Main cameras of 24 to 26 mm equivalent cover 72° to 67°. */
const FIELD_OF_VIEW_DEG = 69;

export interface ViewSize {
  width: number;
  height: number;
}

export type Direction = Pick<SightLine, 'bearingDeg' | 'elevationAngleDeg'>;

/** In the unit of `size`, whose longer side must show the whole length of the camera's image. */
export function computeFocalLength(size: ViewSize): number {
  'worklet';
  const halfAngleRad = (FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE;
  return Math.max(size.width, size.height) / 2 / Math.tan(halfAngleRad);
}

/** Projects through a pinhole camera with a true heading. Returns null behind the camera. */
export function projectDirection(
  direction: Direction,
  orientation: CameraOrientation,
  size: ViewSize,
): { x: number; y: number } | null {
  'worklet';
  const azimuthRad = (direction.bearingDeg - orientation.headingDeg) * RADIANS_PER_DEGREE;
  const pitchRad = orientation.pitchDeg * RADIANS_PER_DEGREE;
  const rollRad = orientation.rollDeg * RADIANS_PER_DEGREE;
  const levelDepth = Math.cos(azimuthRad);
  const levelUp = Math.tan(direction.elevationAngleDeg * RADIANS_PER_DEGREE);

  const depth = levelDepth * Math.cos(pitchRad) + levelUp * Math.sin(pitchRad);
  if (depth <= 0) return null;
  const right = Math.sin(azimuthRad);
  const up = levelUp * Math.cos(pitchRad) - levelDepth * Math.sin(pitchRad);
  const scale = computeFocalLength(size) / depth;
  return {
    x: size.width / 2 + scale * (right * Math.cos(rollRad) - up * Math.sin(rollRad)),
    y: size.height / 2 - scale * (right * Math.sin(rollRad) + up * Math.cos(rollRad)),
  };
}
