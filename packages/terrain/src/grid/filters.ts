import type { Heightmap } from './elevation-grid';

/** Samples farther than this from any data stay void. */
const MAX_FILL_DISTANCE = 32;
const FILL_RELAXATION_COUNT = 24;

/** Applies the filter [1, 2, 1] to samples that are `stride` apart, from `start` up to `end`. */
function blurRange(
  source: Float32Array,
  target: Float32Array,
  start: number,
  end: number,
  stride: number,
) {
  for (let index = start + stride; index < end - stride; index++) {
    target[index] = (source[index - stride]! + 2 * source[index]! + source[index + stride]!) / 4;
  }
}

/** Applies the 3x3 binomial filter. */
export function blurHeightmap({ columnCount, rowCount, elevations }: Heightmap): Heightmap {
  const rowBlurred = elevations.slice();
  for (let rowStart = 0; rowStart < elevations.length; rowStart += columnCount) {
    blurRange(elevations, rowBlurred, rowStart, rowStart + columnCount, 1);
  }
  const blurred = rowBlurred.slice();
  blurRange(rowBlurred, blurred, 0, elevations.length, columnCount);
  return { columnCount, rowCount, elevations: blurred };
}

/** Returns NaN when none of the four neighbors has data. */
function averageNeighbors({ columnCount, elevations }: Heightmap, index: number): number {
  const column = index % columnCount;
  const neighbors = [
    elevations[index - columnCount],
    elevations[index + columnCount],
    column > 0 ? elevations[index - 1] : undefined,
    column < columnCount - 1 ? elevations[index + 1] : undefined,
  ];
  let sum = 0;
  let count = 0;
  for (const elevationM of neighbors) {
    if (elevationM === undefined || Number.isNaN(elevationM)) continue;
    sum += elevationM;
    count++;
  }
  return sum / count;
}

/** Interpolates voids in place, from their edges inward. */
export function fillVoids(heightmap: Heightmap): void {
  const { columnCount, elevations } = heightmap;
  const isVoid = (index: number) => Number.isNaN(elevations[index]);
  const isFillable = (index: number) =>
    isVoid(index) && !Number.isNaN(averageNeighbors(heightmap, index));

  let frontier: number[] = [];
  for (let index = 0; index < elevations.length; index++) {
    if (isFillable(index)) frontier.push(index);
  }

  const filledIndexes: number[] = [];
  for (let distance = 0; distance < MAX_FILL_DISTANCE; distance++) {
    for (const index of frontier) {
      elevations[index] = averageNeighbors(heightmap, index);
      filledIndexes.push(index);
    }
    const neighborIndexes = frontier.flatMap((index) =>
      [-columnCount, -1, 1, columnCount].map((offset) => index + offset),
    );
    frontier = [...new Set(neighborIndexes)].filter(isFillable);
  }

  for (let pass = 0; pass < FILL_RELAXATION_COUNT; pass++) {
    for (const index of filledIndexes) elevations[index] = averageNeighbors(heightmap, index);
  }
}
