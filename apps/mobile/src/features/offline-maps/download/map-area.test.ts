import { getBoundsAround, offsetPosition } from '@hiking/domain/geo';
import { listTilesInBounds } from '@hiking/terrain/tiles';
import fc from 'fast-check';
import { listMountainTiles, MAX_TILE_COUNT } from './map-area';

const SUMMIT = { lat: 36, lon: 131 };

const toVertex = ({ lat, lon }) => [lat, lon, null];

describe('listMountainTiles', () => {
  test('covers every position of a trail at every zoom level', () => {
    const offset = fc.integer({ min: -5000, max: 5000 });
    const summit = fc.record({
      lat: fc.integer({ min: -60, max: 60 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const property = fc.property(
      summit,
      offset,
      offset,
      fc.nat(100),
      fc.integer({ min: 8, max: 16 }),
      (start, eastM, northM, percent, zoom) => {
        const polyline = [start, offsetPosition(start, eastM, northM)].map(toVertex);
        const position = offsetPosition(start, (eastM * percent) / 100, (northM * percent) / 100);
        const [expectedTile] = listTilesInBounds(getBoundsAround(position, 0), zoom);

        expect(listMountainTiles(start, [polyline])).toContainEqual(expectedTile);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('omits the most detailed zoom level of a 500 km trail', () => {
    const polyline = [SUMMIT, offsetPosition(SUMMIT, 500_000, 0)].map(toVertex);

    const tiles = listMountainTiles(SUMMIT, [polyline]);

    expect(tiles.length).toBeLessThanOrEqual(MAX_TILE_COUNT);
    expect(tiles.at(-1).z).toBeLessThan(16);
  });
});
