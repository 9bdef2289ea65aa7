const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Returns the nearest of eight compass points for a `bearingDeg` in [0, 360). */
export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearingDeg / sectorDeg) % COMPASS_POINTS.length]!;
}
