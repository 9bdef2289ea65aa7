import type { LatLon } from '../geo';

export const KOREA_RESCUE_NUMBER = '119';
export const KOREA_POLICE_NUMBER = '112';

/**
 * A ring around South Korea and its islands. It runs through open sea, except in the north, where
 * it approximates the demarcation line to a few kilometers.
 */
const KOREA_OUTLINE: readonly [lat: number, lon: number][] = [
  [38.05, 124.4],
  [38.03, 124.8],
  [37.62, 125.1],
  [37.7, 125.72],
  [37.7, 126.1],
  [37.83, 126.2],
  [37.85, 126.42],
  [37.78, 126.58],
  [37.83, 126.68],
  [37.96, 126.67],
  [38.1, 126.87],
  [38.22, 126.97],
  [38.31, 127.13],
  [38.33, 127.4],
  [38.34, 127.8],
  [38.33, 128.04],
  [38.4, 128.2],
  [38.49, 128.28],
  [38.59, 128.31],
  [38.62, 128.37],
  [38.62, 132.1],
  [37, 132.1],
  [35, 129.5],
  [34.3, 128.8],
  [32.9, 127.2],
  [32.9, 124.4],
];

export function isInKorea({ lat, lon }: LatLon): boolean {
  // A ray from an interior point crosses the outline an odd number of times.
  const crossedEdges = KOREA_OUTLINE.filter(([endLat, endLon], index) => {
    const [startLat, startLon] = KOREA_OUTLINE.at(index - 1)!;
    if (startLat > lat === endLat > lat) return false;
    return lon < startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
  });
  return crossedEdges.length % 2 === 1;
}
