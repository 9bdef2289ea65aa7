import { expect, test } from 'vitest';
import { getTileBounds, listTilesInBounds } from '.';

test('lists only the tile that contains the bounds', () => {
  const tile = { z: 14, x: 13970, y: 6339 };

  expect(listTilesInBounds(getTileBounds(tile, -0.1), 14)).toEqual([tile]);
});

test('wraps x at the antimeridian', () => {
  const tiles = listTilesInBounds({ west: 179.5, south: 0.1, east: 180.5, north: 0.2 }, 8);

  expect(tiles.map((tile) => tile.x)).toEqual([255, 0]);
});
