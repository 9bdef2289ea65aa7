import type { Bounds } from '@hiking/domain/geo';
import type { Database } from '../../database/database';
import type { MapFeature } from './map-feature';

/** Returns `bounds` as a PostgreSQL box literal. */
export function formatBox({ west, south, east, north }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}

/** Returns the features that are visible at `zoom` and whose bounding box overlaps `bounds`. */
export function listMapFeatures(
  database: Database,
  bounds: Bounds,
  zoom: number,
): Promise<MapFeature[]> {
  return database
    .selectFrom('mapFeatures')
    .select(['kind', 'lines'])
    .where('bounds', '&&', formatBox(bounds))
    .where('minZoom', '<=', Math.floor(zoom))
    .execute();
}
