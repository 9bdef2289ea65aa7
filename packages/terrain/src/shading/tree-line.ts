import { clamp } from '../math/interpolation';

/** A rough fit (2,250 m in the Pyrenees, sea level in the Arctic) that is used only for color. */
export function estimateTreeLineM(lat: number): number {
  return clamp(2250 + (43 - Math.abs(lat)) * 80, 0, 3900);
}
