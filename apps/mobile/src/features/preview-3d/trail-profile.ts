import { toLatLon, type LatLon } from '@hiking/domain/geo';
import { getPointAtDistance, type Route } from '@hiking/domain/route';

/** Each sample is projected, and tested against the ground, in every frame. */
const SAMPLE_COUNT = 241;

/** Evenly spaced samples of a trail. */
export interface TrailProfile {
  lengthM: number;
  positions: LatLon[];
  elevationsM: number[];
}

export function createTrailProfile(route: Route): TrailProfile {
  const points = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    getPointAtDistance(route, (route.lengthM * index) / (SAMPLE_COUNT - 1)),
  );
  return {
    lengthM: route.lengthM,
    positions: points.map(toLatLon),
    elevationsM: points.map((point) => point[2] ?? 0),
  };
}
