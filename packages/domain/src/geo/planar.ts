/** A position in meters on a local plane. Only the difference of two positions has a meaning. */
export interface PlanarPosition {
  eastM: number;
  northM: number;
}

export function computePlanarDistanceM(from: PlanarPosition, to: PlanarPosition): number {
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return Math.sqrt(eastM * eastM + northM * northM);
}
