import { computeDistanceM } from '@hiking/domain/geo';
import { createGrid } from '../src/grid';
import { lerp } from '../src/math';

/** Samples `getElevation(position)` on a square grid. */
export function buildGrid(bounds, sideLength, getElevation) {
  const grid = createGrid(bounds, sideLength, sideLength);
  const elevations = grid.elevations.map((_, index) =>
    getElevation({
      lat: lerp(bounds.north, bounds.south, Math.floor(index / sideLength) / (sideLength - 1)),
      lon: lerp(bounds.west, bounds.east, (index % sideLength) / (sideLength - 1)),
    }),
  );
  return { ...grid, elevations };
}

/** Returns the elevation function of a 1,000 m cone on a 100 m plain. */
export function createCone(summit) {
  return (position) => Math.max(100, 1000 - 0.3 * computeDistanceM(summit, position));
}

/** Writes NaN as a void. */
export function buildHgtBytes(elevations) {
  const bytes = Buffer.alloc(2 * elevations.length);
  elevations.forEach((elevationM, index) => {
    bytes.writeInt16BE(Number.isNaN(elevationM) ? -32768 : Math.round(elevationM), 2 * index);
  });
  return bytes;
}
