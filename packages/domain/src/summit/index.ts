import { computeDistanceM, METERS_PER_DEGREE, type LatLon } from '../geo';
import type { FlaggedTrackPoint } from '../track';

export * from './label';

export const SUMMIT_RADIUS_M = 100;
export const MAX_SUMMIT_ACCURACY_M = 50;

const SUMMIT_RADIUS_DEG = SUMMIT_RADIUS_M / METERS_PER_DEGREE;

/** A summit that is supported for automatic completion. */
interface Summit extends LatLon {
  id: string;
}

interface SummitVisit {
  summitId: string;
  t: number | null;
}

function isAtSummit(position: LatLon, summit: Summit): boolean {
  // The latitude difference is a lower bound of the distance, and much cheaper.
  const latDeltaDeg = position.lat - summit.lat;
  if (latDeltaDeg > SUMMIT_RADIUS_DEG || latDeltaDeg < -SUMMIT_RADIUS_DEG) return false;
  return computeDistanceM(position, summit) <= SUMMIT_RADIUS_M;
}

function isAtAnySummit(position: LatLon, summits: readonly Summit[]): boolean {
  for (let index = 0; index < summits.length; index++) {
    if (isAtSummit(position, summits[index]!)) return true;
  }
  return false;
}

/** Awards each summit once, at the second consecutive accurate fix within SUMMIT_RADIUS_M. */
export class SummitDetector {
  private readonly awardedIds = new Set<string>();
  private previousIds: string[] = [];

  /** `findCandidates` must return at least the summits within SUMMIT_RADIUS_M of the position. */
  constructor(private readonly findCandidates: (position: LatLon) => readonly Summit[]) {}

  /** Returns the summits that `point` awards. An imported point has no accuracy to check. */
  addPoint(point: FlaggedTrackPoint): SummitVisit[] {
    // Duplicates and jumps say nothing about the hiker's position, so they do not end a sequence.
    if (point.rejection !== null && point.rejection !== 'lowAccuracy') return [];

    const isEligible = !point.excluded && (point.accM ?? 0) <= MAX_SUMMIT_ACCURACY_M;
    const candidates = isEligible ? this.findCandidates(point) : [];
    if (!isAtAnySummit(point, candidates)) {
      this.previousIds = [];
      return [];
    }

    const ids = candidates.filter((summit) => isAtSummit(point, summit)).map(({ id }) => id);
    const newIds = ids.filter((id) => this.previousIds.includes(id) && !this.awardedIds.has(id));
    this.previousIds = ids;
    for (const id of newIds) this.awardedIds.add(id);
    return newIds.map((summitId) => ({ summitId, t: point.t }));
  }
}

/** Returns the visits in the order reached. */
export function detectSummits(
  points: readonly FlaggedTrackPoint[],
  summits: readonly Summit[],
): SummitVisit[] {
  if (summits.length === 0) return [];
  const detector = new SummitDetector(() => summits);
  return points.flatMap((point) => detector.addPoint(point));
}
