import { clamp } from '../math/interpolation';

const TROPICAL_TREE_LINE_M = 3900;

/** A rough fit, used only for color: 2,250 m in the Pyrenees, and 1,400 m in New Zealand. */
export function estimateTreeLineM(lat: number): number {
  const treeLineM = lat >= 0 ? 2250 + (43 - lat) * 80 : 1400 + (43 + lat) * 75;
  return clamp(treeLineM, 0, TROPICAL_TREE_LINE_M);
}
