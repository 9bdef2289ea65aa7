export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

export type Season = (typeof SEASONS)[number];

const TROPIC_LAT = 23.44;
const MARCH_INDEX = 2;

/** Returns the meteorological season. The tropics are always in summer. */
export function getSeason(timeMs: number, lat: number): Season {
  if (Math.abs(lat) < TROPIC_LAT) return 'summer';
  const hemisphereOffset = lat < 0 ? 6 : 12;
  const monthsSinceSpring = (new Date(timeMs).getUTCMonth() - MARCH_INDEX + hemisphereOffset) % 12;
  return SEASONS[Math.floor(monthsSinceSpring / 3)]!;
}
