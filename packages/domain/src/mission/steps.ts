import type { PathPoint } from '../track';

interface WalkedStep {
  from: PathPoint;
  to: PathPoint;
  distanceM: number;
}

/** Returns the steps that add to the hike's distance, which omits pauses and excluded parts. */
export function listWalkedSteps(path: readonly PathPoint[]): WalkedStep[] {
  return path.slice(1).flatMap((to, index) => {
    const from = path[index]!;
    const distanceM = to.distanceM - from.distanceM;
    return distanceM > 0 ? [{ from, to, distanceM }] : [];
  });
}
