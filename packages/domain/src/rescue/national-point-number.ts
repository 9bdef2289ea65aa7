import proj4 from 'proj4';
import type { LatLon } from '../geo';
import { isInKorea } from './korea';

/** EPSG:5179. */
const utmKProjection = proj4(
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m',
);

const GRID_ORIGIN_EASTING_M = 700_000;
const GRID_ORIGIN_NORTHING_M = 1_300_000;
const SQUARE_LETTERS = '가나다라마바사아';
const SQUARE_SIZE_M = 100_000;
const CELL_SIZE_M = 10;

function encodeAxis(distanceM: number): { letter: string; digits: string } {
  return {
    letter: SQUARE_LETTERS.charAt(Math.floor(distanceM / SQUARE_SIZE_M)),
    digits: String(Math.floor((distanceM % SQUARE_SIZE_M) / CELL_SIZE_M)).padStart(4, '0'),
  };
}

/**
 * Returns the 10 m grid reference that Korean rescue services use (국가지점번호), such as
 * "다사 5241 4090", or null outside Korea.
 */
export function getNationalPointNumber(position: LatLon): string | null {
  if (!isInKorea(position)) return null;
  const { x, y } = utmKProjection.forward({ x: position.lon, y: position.lat });
  const east = encodeAxis(x - GRID_ORIGIN_EASTING_M);
  const north = encodeAxis(y - GRID_ORIGIN_NORTHING_M);
  return `${east.letter}${north.letter} ${east.digits} ${north.digits}`;
}
