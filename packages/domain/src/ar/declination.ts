import geomagnetism from 'geomagnetism';
import type { LatLon } from '../geo';

/** Returns the angle to add to a magnetic heading to get the true one (World Magnetic Model). */
export function computeDeclinationDeg({ lat, lon }: LatLon, timeMs: number): number {
  // An expired model drifts by a fraction of a degree per year, far less than a phone's compass.
  const model = geomagnetism.model(new Date(timeMs), { allowOutOfBoundsModel: true });
  return model.point([lat, lon]).decl;
}
