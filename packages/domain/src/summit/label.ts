import type { Mountain } from '../catalog';
import type { Formatter } from '../format';
import { getLocalizedName } from '../locale';

/** Returns the name and the elevation, as in "Bukhansan 836 m". */
export function formatSummitLabel(summit: Mountain, formatter: Formatter): string {
  const name = getLocalizedName(summit, formatter.language);
  return `${name} ${formatter.formatElevation(summit.summitElevM)}`;
}
