/** A rise or a fall counts, in full, once it reaches this height. Smaller ones are noise. */
const MIN_ELEVATION_CHANGE_M = 8;

export interface ElevationChange {
  gainM: number;
  lossM: number;
  /** The highest elevation of the current rise, or the lowest of the current fall. */
  extremeM: number | null;
  /** 1 in a rise, -1 in a fall and 0 before the first of either. */
  direction: number;
}

export const NO_ELEVATION_CHANGE: ElevationChange = {
  gainM: 0,
  lossM: 0,
  extremeM: null,
  direction: 0,
};

/** `noiseM` raises the height from which a change counts. */
export function addElevation(
  change: ElevationChange,
  elevM: number | null,
  noiseM = 0,
): ElevationChange {
  if (elevM === null) return change;
  if (change.extremeM === null) return { ...change, extremeM: elevM };
  const deltaM = elevM - change.extremeM;
  const direction = Math.sign(deltaM);
  const minChangeM = Math.max(MIN_ELEVATION_CHANGE_M, noiseM);
  if (direction !== change.direction && Math.abs(deltaM) < minChangeM) return change;
  return {
    gainM: change.gainM + Math.max(0, deltaM),
    lossM: change.lossM + Math.max(0, -deltaM),
    extremeM: elevM,
    direction,
  };
}

/** Continues from `elevM` without counting the difference from the previous elevation. */
export function skipToElevation(change: ElevationChange, elevM: number | null): ElevationChange {
  return { ...change, extremeM: elevM, direction: 0 };
}
