import { MAX_FAME, type Mountain } from '../catalog';
import type { LabelTarget } from './label-layout';
import { computeAngleDeltaDeg } from './orientation';
import {
  computeSightLine,
  isOccluded,
  type ElevatedPosition,
  type ElevationSampler,
  type SightLine,
} from './sight-line';

export const MAX_PEAK_DISTANCE_M = 120_000;
/** Nearer than this, GPS error dominates the bearing, and the hiker is on that summit. */
const MIN_PEAK_DISTANCE_M = 150;

/** The most famous mountain outranks an unknown one that appears up to this much higher. */
const MAX_FAME_BONUS_DEG = 5;
const DISTANCE_PENALTY_DEG_PER_M = 1 / 25_000;
/** Bounds the number of sight lines that are traced in one direction. */
const MAX_OCCLUDED_COUNT_PER_SECTOR = 6;

export interface SightedPeak extends SightLine, LabelTarget {
  mountain: Mountain;
  isOccluded: boolean;
}

function rankPeaks(observer: ElevatedPosition, mountains: readonly Mountain[]) {
  return mountains
    .map((mountain) => {
      const summit = { lat: mountain.lat, lon: mountain.lon, elevM: mountain.summitElevM };
      const sightLine = computeSightLine(observer, summit);
      const priority =
        sightLine.elevationAngleDeg +
        (MAX_FAME_BONUS_DEG * mountain.fame) / MAX_FAME -
        DISTANCE_PENALTY_DEG_PER_M * sightLine.distanceM;
      return { mountain, summit, sightLine, priority };
    })
    .filter(({ sightLine }) => sightLine.distanceM >= MIN_PEAK_DISTANCE_M)
    .sort((first, second) => second.priority - first.priority);
}

/**
 * Chooses the peaks to label around the whole horizon, in order of priority, so that turning the
 * phone does not change the choice. An occluded peak only fills a gap between visible ones.
 */
export function selectPeaks(
  observer: ElevatedPosition,
  mountains: readonly Mountain[],
  options: { separationDeg: number; sampleElevation: ElevationSampler },
): SightedPeak[] {
  const { separationDeg, sampleElevation } = options;
  const selectedPeaks: SightedPeak[] = [];
  const occludedPeaks: SightedPeak[] = [];
  const occludedCountBySector = new Map<number, number>();
  const hasSpace = ({ bearingDeg }: SightLine) =>
    selectedPeaks.every(
      (peak) => Math.abs(computeAngleDeltaDeg(peak.bearingDeg, bearingDeg)) >= separationDeg,
    );
  const occupiedSectors = new Set<number>();

  for (const { mountain, summit, sightLine } of rankPeaks(observer, mountains)) {
    const sector = Math.floor(sightLine.bearingDeg / separationDeg);
    const occludedCount = occludedCountBySector.get(sector) ?? 0;
    if (occupiedSectors.has(sector) || occludedCount >= MAX_OCCLUDED_COUNT_PER_SECTOR) continue;
    if (!hasSpace(sightLine)) continue;

    const peak = { ...sightLine, id: mountain.id, mountain };
    if (isOccluded(observer, summit, sampleElevation)) {
      occludedPeaks.push({ ...peak, isOccluded: true });
      occludedCountBySector.set(sector, occludedCount + 1);
    } else {
      selectedPeaks.push({ ...peak, isOccluded: false });
      occupiedSectors.add(sector);
    }
  }

  for (const peak of occludedPeaks) {
    if (hasSpace(peak)) selectedPeaks.push(peak);
  }
  return selectedPeaks;
}
