import type { LatLon } from '../geo';
import type { PathPoint } from '../track';
import type { Range } from './ranges';
import { listWalkedSteps } from './steps';
import type { WalkInterval } from './walked-distance';

/** The distance that one hike must cover in a country for that country to count. */
export const MIN_COUNTRY_DISTANCE_M = 1000;

const COUNTRY_SAMPLE_SPACING_M = 50;

/** What missions and rankings need from one record, so that its track is read only once. */
export interface MissionHike {
  recordId: string;
  /** The start of the hike, or the time of its upload if the phone dated it later than that. */
  hikedAt: number;
  timeZone: string;
  intervals: WalkInterval[];
  summitIds: string[];
  countryCodes: string[];
  sections: { trailId: string; ranges: Range[] }[];
  /** The figures without the "I was on foot" marks; null for an imported record. */
  ranked: { intervals: WalkInterval[]; elevGainM: number; summitIds: string[] } | null;
}

export function listWalkedCountries(
  path: readonly PathPoint[],
  findCountryCode: (position: LatLon) => string | null,
): string[] {
  const distancesM = new Map<string, number>();
  const steps = listWalkedSteps(path);
  let pendingM = 0;
  for (const step of steps) {
    pendingM += step.distanceM;
    if (pendingM < COUNTRY_SAMPLE_SPACING_M && step !== steps.at(-1)) continue;
    const countryCode = findCountryCode(step.to);
    if (countryCode !== null)
      distancesM.set(countryCode, (distancesM.get(countryCode) ?? 0) + pendingM);
    pendingM = 0;
  }
  return [...distancesM.keys()].filter((code) => distancesM.get(code)! >= MIN_COUNTRY_DISTANCE_M);
}

/** Orders by time, and by id within one time, so that no result depends on the order of uploads. */
export function sortHikes(hikes: readonly MissionHike[]): MissionHike[] {
  return [...hikes].sort(
    (first, second) =>
      first.hikedAt - second.hikedAt || (first.recordId < second.recordId ? -1 : 1),
  );
}
