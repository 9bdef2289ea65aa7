import type { LatLon } from '@hiking/domain/geo';

export const ROUTE_STYLES = ['planned', 'slow', 'medium', 'fast', 'excluded'] as const;

export type RouteStyle = (typeof ROUTE_STYLES)[number];

/** A continuous part of a route or track that is drawn in one style. */
export interface RouteRun {
  style: RouteStyle;
  positions: readonly LatLon[];
}
