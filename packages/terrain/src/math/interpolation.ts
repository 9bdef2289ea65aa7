export function clamp(value: number, min: number, max: number): number {
  'worklet';
  if (value < min) return min;
  return value > max ? max : value;
}

export function lerp(from: number, to: number, fraction: number): number {
  'worklet';
  return from + (to - from) * fraction;
}

/** Eases from 0 at `zeroEdge` to 1 at `oneEdge`, as in GLSL. Either edge may be the larger. */
export function smoothstep(zeroEdge: number, oneEdge: number, value: number): number {
  const fraction = clamp((value - zeroEdge) / (oneEdge - zeroEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
