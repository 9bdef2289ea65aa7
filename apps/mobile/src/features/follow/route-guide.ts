import { computeDistanceM, type LatLon, type PolylinePoint } from '@hiking/domain/geo';
import {
  computeReturnLeg,
  computeRouteRemainder,
  createRoute,
  estimateRemainingMin,
  matchRouteProgress,
  OFF_ROUTE_DISTANCE_M,
  type Route,
  type RouteProgress,
  type RouteRemainder,
} from '@hiking/domain/route';
import { computeSunTimes } from '@hiking/domain/sun';
import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { getTimeZone } from '@hiking/domain/time-zone';
import type { TrackSnapshot } from '../recording/recorder/live-track';

/** Below OFF_ROUTE_DISTANCE_M, so that walking along that limit does not repeat the alert. */
const BACK_ON_ROUTE_DISTANCE_M = 60;
const OFF_ROUTE_CONFIRMATION_MS = 10 * SECOND_MS;
const ARRIVAL_DISTANCE_M = 30;
const SUNSET_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export interface Guidance extends RouteRemainder {
  /** `approaching` lasts until the hiker first reaches the route. */
  status: 'approaching' | 'onRoute' | 'offRoute' | 'arrived';
  offsetM: number;
  /** From 0 to 1, in the hiker's direction. */
  completedFraction: number;
  arrivalAt: number;
  /** On the way up a one-way route, the time of getting back down to its start; else null. */
  returnAt: number | null;
  /** The time of sunset when the hike ends later than that, else null. */
  missedSunsetAt: number | null;
  timeZone: string;
}

/** Turns the hiker's positions into guidance along one route. */
export class RouteGuide {
  private readonly route: Route;
  private current: { position: LatLon; progress: RouteProgress } | null = null;
  private leftRouteAt: number | null = null;
  private isOffRoute = false;
  private day: { sunsetAt: number | null; timeZone: string; expiresAt: number } | null = null;

  constructor(polyline: readonly PolylinePoint[]) {
    this.route = createRoute(polyline);
  }

  addPosition(position: LatLon, t: number): void {
    const progress = matchRouteProgress(this.route, position, this.current?.progress ?? null);
    this.current = { position, progress };
    const limitM = this.isOffRoute ? BACK_ON_ROUTE_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
    const isBeyondLimit = progress.history !== null && progress.offsetM > limitM;
    this.leftRouteAt = isBeyondLimit ? (this.leftRouteAt ?? t) : null;
    this.isOffRoute = t - (this.leftRouteAt ?? t) >= OFF_ROUTE_CONFIRMATION_MS;
  }

  /** Returns null before the first position. */
  computeGuidance({ stats, startPosition }: TrackSnapshot, nowMs: number): Guidance | null {
    if (this.current === null) return null;
    const { position, progress } = this.current;
    const { lengthM } = this.route;
    const remainder = computeRouteRemainder(this.route, progress);
    const status = this.getStatus(progress, remainder);
    const walkM = remainder.distanceM + progress.offsetM;
    const arrivalAt =
      nowMs + estimateRemainingMin({ ...remainder, distanceM: walkM }, stats) * MINUTE_MS;
    const returnLeg = this.findReturnLeg(progress, startPosition ?? position);
    const returnAt = returnLeg && arrivalAt + estimateRemainingMin(returnLeg, stats) * MINUTE_MS;
    const { sunsetAt, timeZone } = this.getDay(position, nowMs);
    const isUnderway = status === 'arrived' ? returnAt !== null : status !== 'approaching';
    const isAfterSunset = isUnderway && sunsetAt !== null && (returnAt ?? arrivalAt) > sunsetAt;
    return {
      ...remainder,
      status,
      offsetM: progress.offsetM,
      completedFraction: lengthM === 0 ? 1 : 1 - remainder.distanceM / lengthM,
      arrivalAt,
      returnAt,
      missedSunsetAt: isAfterSunset ? sunsetAt : null,
      timeZone,
    };
  }

  private findReturnLeg({ isReversed }: RouteProgress, startPosition: LatLon) {
    // A hike that began with a descent ends at the top.
    const destination = this.route.vertices.at(isReversed ? 0 : -1)!;
    const endsAtStart = computeDistanceM(destination, startPosition) <= OFF_ROUTE_DISTANCE_M;
    return endsAtStart ? null : computeReturnLeg(this.route, isReversed);
  }

  private getStatus(progress: RouteProgress, remainder: RouteRemainder): Guidance['status'] {
    if (progress.history === null) return 'approaching';
    if (this.isOffRoute) return 'offRoute';
    const isAtEnd = Math.max(remainder.distanceM, progress.offsetM) <= ARRIVAL_DISTANCE_M;
    return isAtEnd ? 'arrived' : 'onRoute';
  }

  private getDay(position: LatLon, nowMs: number) {
    if (this.day === null || nowMs >= this.day.expiresAt) {
      this.day = {
        sunsetAt: computeSunTimes(position, nowMs).sunset,
        timeZone: getTimeZone(position),
        expiresAt: nowMs + SUNSET_REFRESH_INTERVAL_MS,
      };
    }
    return this.day;
  }
}
