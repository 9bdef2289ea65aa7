import { MAX_RELIEF_POSITION_COUNT, renderRouteReliefEndpoint } from '@hiking/api/terrain';
import { getBoundsAround, offsetPosition } from '@hiking/domain/geo';
import { buildMountain, buildTrail } from '@hiking/domain/test/catalog';
import { buildPolyline } from '@hiking/domain/test/track-builder';
import { getAreaKey, planFlightArea } from '@hiking/terrain/flight';
import { decodeGrid, sampleElevation } from '@hiking/terrain/grid';
import { buildGrid, buildHgtBytes, createCone } from '@hiking/terrain/test/grids';
import { getTileBounds } from '@hiking/terrain/tiles';
import sharp from 'sharp';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import renderTile from '../src/features/tiles/tile.worker';
import { importElevationFiles } from './support/import-elevation';
import { insertCatalog } from './support/insert-catalog';
import { createTestServer } from './support/test-server';

const CELL_BOUNDS = { west: 127, south: 37, east: 128, north: 38 };
const SUMMIT = { lat: 37.5, lon: 127.5 };
const SUMMIT_TILE = { z: 14, x: 13994, y: 6348 };
const CONE_TRAIL = buildTrail({
  id: 'cone-trail',
  mountainId: 'cone',
  polyline: buildPolyline(
    [
      [0, -2000, 400],
      [0, 0, 1000],
    ],
    SUMMIT,
  ),
});
const UNCOVERED_TRAIL = buildTrail({ id: 'uncovered-trail', mountainId: 'no-elevation' });

let server;

beforeAll(async () => {
  server = await createTestServer();
  const { elevations } = buildGrid(CELL_BOUNDS, 1201, createCone(SUMMIT));
  await importElevationFiles(server.database, { 'N37E127.hgt': buildHgtBytes(elevations) });
  await insertCatalog(server.database, {
    mountains: [
      buildMountain({ id: 'cone', ...SUMMIT }),
      buildMountain({ id: 'no-elevation', lat: 10, lon: 10 }),
    ],
    trails: [CONE_TRAIL, UNCOVERED_TRAIL],
  });
  return server.close;
});

const requestTile = ({ z, x, y }, theme = 'light') =>
  server.app.inject(`/api/tiles/${theme}/${z}/${x}/${y}`);

/** Returns a function that reads `[red, green, blue, alpha]` at a pixel of a tile. */
async function decodeTile(bytes) {
  const pixels = await sharp(bytes).ensureAlpha().raw().toBuffer();
  expect(pixels).toHaveLength(512 * 512 * 4);
  return (x, y) => [...pixels.subarray(4 * (y * 512 + x), 4 * (y * 512 + x + 1))];
}

const loadTile = async (tile, theme) => decodeTile((await requestTile(tile, theme)).rawPayload);

describe('tiles', () => {
  test('a tile with elevation everywhere is a JPEG', async () => {
    expect((await requestTile(SUMMIT_TILE)).headers['content-type']).toBe('image/jpeg');
  });

  test('the dark theme is darker', async () => {
    const getLightPixel = await loadTile(SUMMIT_TILE, 'light');
    const getDarkPixel = await loadTile(SUMMIT_TILE, 'dark');

    expect(getDarkPixel(100, 100)[1]).toBeLessThan(getLightPixel(100, 100)[1] / 2);
  });

  test('adjacent tiles join without a seam', async () => {
    const getWestPixel = await loadTile(SUMMIT_TILE);
    const getEastPixel = await loadTile({ ...SUMMIT_TILE, x: SUMMIT_TILE.x + 1 });

    let differenceSum = 0;
    for (let y = 0; y < 512; y++) {
      differenceSum += Math.abs(getWestPixel(511, y)[1] - getEastPixel(0, y)[1]);
    }

    expect(differenceSum / 512).toBeLessThan(4);
  });

  test('a tile is transparent past the edge of the data', async () => {
    const getPixel = await loadTile({ z: 10, x: 873, y: 396 });

    expect([getPixel(10, 256)[3], getPixel(500, 256)[3]]).toEqual([0, 255]);
  });

  test.each([0, 12])('a tile with no data at zoom %d is a transparent image', async (z) => {
    const getPixel = await loadTile({ z, x: 0, y: 0 });

    expect(getPixel(256, 256)[3]).toBe(0);
  });

  test('a road is drawn at its position, also without elevation', async () => {
    const { west, south, east, north } = getTileBounds(SUMMIT_TILE);
    const features = [{ kind: 'majorRoad', lines: [[west, north, east, south]] }];

    const getPixel = await decodeTile(
      renderTile({ tile: SUMMIT_TILE, theme: 'light', grid: null, features }),
    );

    expect([getPixel(100, 100)[3], getPixel(100, 412)[3]]).toEqual([255, 0]);
  });

  test.each([
    { z: 17, x: 0, y: 0 },
    { z: 8, x: 256, y: 0 },
  ])('rejects the address %j', async (tile) => {
    expect((await requestTile(tile)).statusCode).toBe(400);
  });

  test('tiles have no rate limit', async () => {
    expect((await requestTile(SUMMIT_TILE)).headers).not.toHaveProperty('x-ratelimit-limit');
  });

  test('a failure sends no body that a phone could store as a tile', async () => {
    const { schema } = server.database;
    await schema.alterTable('mapFeatures').renameTo('renamedFeatures').execute();
    onTestFinished(() => schema.alterTable('renamedFeatures').renameTo('mapFeatures').execute());

    await expect(fetch(`${server.url}/api/tiles/light/12/1/1`)).rejects.toThrow('fetch failed');
  });
});

describe('mountain relief', () => {
  const requestRelief = (mountainId) =>
    server.app.inject(`/api/mountains/${mountainId}/relief?size=card&season=autumn`);

  test('renders a JPEG of the requested size', async () => {
    const metadata = await sharp((await requestRelief('cone')).rawPayload).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 660, height: 440 });
  });

  test('responds with 204 where there is no elevation', async () => {
    expect((await requestRelief('no-elevation')).statusCode).toBe(204);
  });

  test('responds with 404 for an unknown mountain', async () => {
    expect((await requestRelief('unknown')).statusCode).toBe(404);
  });
});

describe('route relief', () => {
  const buildInput = (positions) => ({
    body: { season: 'summer', runs: [{ style: 'slow', positions }] },
  });

  async function requestRelief(positions) {
    const { api } = await server.signIn();
    return api.request(renderRouteReliefEndpoint, buildInput(positions));
  }

  test('draws a slow run in red', async () => {
    const { jpegBase64 } = await requestRelief([offsetPosition(SUMMIT, 2500, 0), SUMMIT]);

    const pixels = await sharp(Buffer.from(jpegBase64, 'base64')).raw().toBuffer();
    let redPixelCount = 0;
    for (let index = 0; index < pixels.length; index += 3) {
      if (pixels[index] > 200 && pixels[index + 1] < 100) redPixelCount++;
    }
    expect(redPixelCount).toBeGreaterThan(3000);
  });

  test('counts the summit in the area of the image', async () => {
    const { api } = await server.signIn();
    const { body } = buildInput([offsetPosition(SUMMIT, 2500, 0), SUMMIT]);
    const summit = offsetPosition(SUMMIT, 100_000, 0);

    const response = await api.request(renderRouteReliefEndpoint, { body: { ...body, summit } });

    expect(response).toEqual({ jpegBase64: null });
  });

  test.each([
    [
      'leaves the elevation data',
      [
        { lat: 37.5, lon: 127.01 },
        { lat: 37.5, lon: 126.99 },
      ],
    ],
    [
      'is too long for one view',
      [
        { lat: 37.1, lon: 127.1 },
        { lat: 37.9, lon: 127.9 },
      ],
    ],
  ])('returns no image for a route that %s', async (_description, positions) => {
    expect(await requestRelief(positions)).toEqual({ jpegBase64: null });
  });

  test('rejects more than MAX_RELIEF_POSITION_COUNT positions', async () => {
    const positions = Array(MAX_RELIEF_POSITION_COUNT + 1).fill(SUMMIT);

    await expect(requestRelief(positions)).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('requires a session', async () => {
    const response = server.api.request(renderRouteReliefEndpoint, buildInput([SUMMIT]));

    await expect(response).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

describe('elevation grid', () => {
  const requestGrid = (bounds) => server.app.inject({ url: '/api/elevation-grid', query: bounds });

  test('returns the finest data for small bounds', async () => {
    const grid = decodeGrid((await requestGrid(getBoundsAround(SUMMIT, 3000))).rawPayload);

    expect(sampleElevation(grid, SUMMIT)).toBeCloseTo(1000);
  });

  test('returns at most 512 samples a side for large bounds', async () => {
    const grid = decodeGrid((await requestGrid(CELL_BOUNDS)).rawPayload);

    expect(Math.max(grid.columnCount, grid.rowCount)).toBeLessThanOrEqual(512);
  });

  test('responds with 204 where there is no elevation', async () => {
    expect((await requestGrid({ west: 1, south: 1, east: 2, north: 2 })).statusCode).toBe(204);
  });

  test.each([{ east: 126 }, { east: 140 }])('rejects bounds with %j', async (override) => {
    expect((await requestGrid({ ...CELL_BOUNDS, ...override })).statusCode).toBe(400);
  });
});

describe('trail textures', () => {
  function requestTexture({ id, polyline }) {
    const areaKey = getAreaKey(planFlightArea(polyline));
    return server.app.inject(`/api/trails/${id}/texture?season=summer&areaKey=${areaKey}`);
  }

  test('hold both layers and the sky', async () => {
    const { rawPayload } = await requestTexture(CONE_TRAIL);

    expect(await sharp(rawPayload).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1280,
      height: 1280 + 640 + 160,
    });
  });

  test('have no content for an outdated version of the trail', async () => {
    const polyline = buildPolyline(
      [
        [0, -4000, 100],
        [0, 0, 1000],
      ],
      SUMMIT,
    );

    expect((await requestTexture({ ...CONE_TRAIL, polyline })).statusCode).toBe(204);
  });

  test('have no content without elevation', async () => {
    expect((await requestTexture(UNCOVERED_TRAIL)).statusCode).toBe(204);
  });
});
