import type { LatLon } from '@hiking/domain/geo';
import { getLocalizedName, type Language } from '@hiking/domain/locale';
import { findNearestLocality, type LocalityTable } from '@hiking/domain/locality';

const COORDINATE_DIGIT_COUNT = 4;

/** Returns the name of the nearest locality, or the coordinates when none is near. */
export function getLocalityLabel(
  table: LocalityTable,
  position: LatLon,
  language: Language,
): string {
  const locality = findNearestLocality(table, position);
  if (locality !== null) return getLocalizedName(locality, language);
  return `${position.lat.toFixed(COORDINATE_DIGIT_COUNT)}, ${position.lon.toFixed(COORDINATE_DIGIT_COUNT)}`;
}
