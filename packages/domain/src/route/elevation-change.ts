/** A rise or a fall counts, in full, once it reaches this height. Smaller ones are noise. */
export const MIN_ELEVATION_CHANGE_M = 8;

interface ElevationChange {
  gainM: number;
  lossM: number;
  /** The range of the elevations since the last counted one, which is included. */
  lowestM: number;
  highestM: number;
  /** 1 in a rise, -1 in a fall and 0 before the first of either. */
  direction: number;
}

export const NO_ELEVATION_CHANGE: ElevationChange = {
  gainM: 0,
  lossM: 0,
  lowestM: Infinity,
  highestM: -Infinity,
  direction: 0,
};

export function addElevation(
  change: ElevationChange,
  elevM: number | null,
  minChangeM = MIN_ELEVATION_CHANGE_M,
): ElevationChange {
  if (elevM === null) return change;
  const { gainM, lossM, direction } = change;
  const lowestM = Math.min(change.lowestM, elevM);
  const highestM = Math.max(change.highestM, elevM);
  const riseM = direction === 1 ? elevM - change.highestM : elevM - lowestM;
  const fallM = direction === -1 ? change.lowestM - elevM : highestM - elevM;
  if (riseM >= (direction === 1 ? 0 : minChangeM)) {
    return { gainM: gainM + riseM, lossM, lowestM: elevM, highestM: elevM, direction: 1 };
  }
  if (fallM >= (direction === -1 ? 0 : minChangeM)) {
    return { gainM, lossM: lossM + fallM, lowestM: elevM, highestM: elevM, direction: -1 };
  }
  return { gainM, lossM, lowestM, highestM, direction };
}

/** Continues from `elevM` without counting the difference from the previous elevation. */
export function skipToElevation(change: ElevationChange, elevM: number | null): ElevationChange {
  return { ...change, lowestM: elevM ?? Infinity, highestM: elevM ?? -Infinity, direction: 0 };
}
