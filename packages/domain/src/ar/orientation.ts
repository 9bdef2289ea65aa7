// The worklets in this directory run on the UI thread for each frame.

/** The orientation of the back camera. All three angles are 0 for an upright phone facing north. */
export interface CameraOrientation {
  /** Clockwise from north. */
  headingDeg: number;
  /** Positive above the horizon. */
  pitchDeg: number;
  /** Positive when the phone is turned clockwise, as seen from its screen. */
  rollDeg: number;
}

/** Removes hand tremor and sensor noise with about the latency of a camera preview. */
const ORIENTATION_TIME_CONSTANT_MS = 80;
/** Exceeds 45, so that a phone held diagonally does not alternate between two rotations. */
const ROTATION_THRESHOLD_DEG = 55;

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`. */
export function computeAngleDeltaDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return toDeg - fromDeg - 360 * Math.round((toDeg - fromDeg) / 360);
}

/** Returns the weight of a new sample in a low-pass filter that is independent of the frame rate. */
export function computeSmoothingWeight(elapsedMs: number, timeConstantMs: number): number {
  'worklet';
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}

export function smoothOrientation(
  previous: CameraOrientation,
  reading: CameraOrientation,
  elapsedMs: number,
): CameraOrientation {
  'worklet';
  const weight = computeSmoothingWeight(elapsedMs, ORIENTATION_TIME_CONSTANT_MS);
  const { headingDeg, pitchDeg, rollDeg } = previous;
  return {
    headingDeg: headingDeg + weight * computeAngleDeltaDeg(headingDeg, reading.headingDeg),
    pitchDeg: pitchDeg + weight * (reading.pitchDeg - pitchDeg),
    rollDeg: rollDeg + weight * computeAngleDeltaDeg(rollDeg, reading.rollDeg),
  };
}

/** Returns the multiple of 90 by which the phone is turned, given the previous result. */
export function selectRotationDeg(rollDeg: number, previousRotationDeg: number): number {
  'worklet';
  const deltaDeg = computeAngleDeltaDeg(previousRotationDeg, rollDeg);
  if (Math.abs(deltaDeg) < ROTATION_THRESHOLD_DEG) return previousRotationDeg;
  return (previousRotationDeg + 90 * Math.round(deltaDeg / 90) + 360) % 360;
}

/** Returns the roll that remains in a photo, which the camera has turned upright in steps of 90. */
export function computePhotoRollDeg(rollDeg: number, isLandscape: boolean): number {
  const axisRollDeg = isLandscape ? rollDeg - 90 : rollDeg;
  return axisRollDeg - 180 * Math.round(axisRollDeg / 180);
}
