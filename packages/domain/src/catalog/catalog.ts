import type { Mountain } from './mountain';
import type { Poi } from './poi';
import type { Trail, TrailSummary } from './trail';

export interface CatalogInfo {
  /** Changes whenever an import changes the catalog. Compare for equality only. */
  version: string;
  mountainCount: number;
  trailCount: number;
  poiCount: number;
  countryCount: number;
}

export interface MountainDetail {
  mountain: Mountain;
  trails: TrailSummary[];
  pois: Poi[];
}

/** A MountainDetail with full trail geometry, for offline use. */
export interface MountainContent extends MountainDetail {
  trails: Trail[];
}

export interface TrailDetail {
  trail: Trail;
  mountain: Mountain;
}

export interface TrailSearchResult {
  trail: TrailSummary;
  mountain: Mountain;
}
