import { utimes } from 'node:fs/promises';
import { getMountainContentEndpoint } from '@hiking/api/catalog';
import { ApiError, NetworkError } from '@hiking/api/errors';
import { getMountainForecastEndpoint } from '@hiking/api/weather';
import { getBoundsAround, offsetPosition } from '@hiking/domain/geo';
import { buildForecast } from '@hiking/domain/test/weather';
import { DAY_MS } from '@hiking/domain/time';
import { sampleElevation } from '@hiking/terrain/grid';
import { listTilesInBounds } from '@hiking/terrain/tiles';
import { mountain, neighbor, OfflineMapPhone, trail } from '../../../test/offline-map-phone';
import { waitForState } from '../../../test/wait-for-state';
import { getMountainReliefFile, getTilePath } from '../map/map-storage';
import { loadElevationGrid } from '../terrain/elevation-source';
import { readStoredForecast } from '../weather/forecast-storage';
import { MIN_RETRY_DELAY_MS, RESERVED_BYTES } from './download/map-downloader';
import { trimCache } from './map-cache';

const getTileAt = (position, zoom = 16) => listTilesInBounds(getBoundsAround(position, 0), zoom)[0];

const SUMMIT_TILE = getTileAt(mountain);
const DISTANT_TILE = getTileAt({ lat: 0, lon: 0 });

let phone;

beforeEach(async () => {
  phone = new OfflineMapPhone();
  await phone.launchApp();
});

afterEach(() => jest.useRealTimers());

describe('a saved mountain after clearing every cache and an offline cold start', () => {
  beforeEach(async () => {
    await phone.saveMountain();
    await phone.offlineMaps.clearCache();
    await phone.fileSystem.removePath(phone.fileSystem.cacheDirectory);
    phone.setOnline(false);
    await phone.launchApp();
  });

  test('has every tile in both themes', () => {
    expect(phone.listMissingTilePaths(phone.savedMap.content.tiles)).toEqual([]);
  });

  test('has its trail', async () => {
    expect(await phone.catalog.loadTrail(trail.id)).toEqual({ trail, mountain });
  });

  test('has its forecast', async () => {
    expect(await readStoredForecast(phone.fileSystem, { mountainId: mountain.id })).not.toBeNull();
  });

  test('has its relief image', async () => {
    const image = getMountainReliefFile(phone.services, mountain.id, {
      size: 'hero',
      season: 'autumn',
    });

    expect(await phone.fileSystem.exists(image.path)).toBe(true);
  });

  test.each([1000, 30_000])('has the elevation within %d m', async (radiusM) => {
    const grid = await loadElevationGrid(phone.services, getBoundsAround(mountain, radiusM));

    expect(sampleElevation(grid, mountain)).toBeGreaterThan(900);
    expect(sampleElevation(grid, offsetPosition(mountain, 0, radiusM - 10))).not.toBeNull();
  });

  test('has no elevation for a distant area', async () => {
    const bounds = getBoundsAround({ lat: 0, lon: 0 }, 1000);

    await expect(loadElevationGrid(phone.services, bounds)).rejects.toThrow(NetworkError);
  });
});

describe('download', () => {
  test('keeps the tiles of a manifest in the first released format', async () => {
    await phone.fileSystem.writeText(
      `${phone.fileSystem.documentDirectory}/maps/saved/old/saved.json`,
      `{"mountain":{"id":"old","name":"Old","names":{},"lat":1,"lon":1},"byteCount":1,"savedAt":1,
        "content":{"tiles":[{"z":8,"x":1,"y":2}],"hasElevation":true}}`,
    );
    const tilePath = `${phone.fileSystem.documentDirectory}/maps/tiles/light/8/1/2`;
    await phone.fileSystem.writeText(tilePath, 'tile');
    await phone.launchApp();

    await phone.offlineMaps.clearCache();

    expect(await phone.fileSystem.exists(tilePath)).toBe(true);
  });

  test('replaces an error response that the map cached as a tile', async () => {
    const path = getTilePath(phone.services, 'light', SUMMIT_TILE);
    await phone.fileSystem.writeText(path, '502 Bad Gateway');

    await phone.saveMountain();

    expect(await phone.fileSystem.readText(path)).toBe('tile');
  });

  test('is not saved while one tile has an error status', async () => {
    phone.onTileRequest = (count) => (count === 20 ? new Response('', { status: 502 }) : undefined);

    await phone.saveMountain();

    expect(phone.savedMap).toBeUndefined();
  });

  test('is not saved after a lost signal and a restart', async () => {
    phone.disconnectAtTileRequest(20);
    await phone.saveMountain();

    await phone.launchApp();

    expect([phone.savedMap, phone.problem]).toEqual([undefined, 'noConnection']);
  });

  test('continues after a restart without repeating the completed tiles', async () => {
    phone.disconnectAtTileRequest(20);
    await phone.saveMountain();
    await phone.launchApp();
    const { content, completedTileCount } = phone.download;
    phone.resetTileRequests();

    phone.setOnline(true);
    await phone.waitUntilSaved();

    expect(completedTileCount).toBeGreaterThan(0);
    expect(phone.tileRequestCount).toBe(2 * (content.tiles.length - completedTileCount));
  });

  test('retries a failure that no connectivity event follows', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    phone.server.isReachable = false;
    await phone.saveMountain();
    phone.server.isReachable = true;

    jest.advanceTimersByTime(4 * MIN_RETRY_DELAY_MS);
    await phone.waitUntilSaved();

    expect(phone.download).toBeUndefined();
  });

  test('stays paused after a restart', async () => {
    phone.onTileRequest = () => phone.offlineMaps.pauseDownload(mountain.id);
    await phone.saveMountain();
    phone.resetTileRequests();

    await phone.launchApp();

    expect([phone.download.isPaused, phone.tileRequestCount]).toEqual([true, 0]);
  });

  test('requests no tile when the map would leave less than RESERVED_BYTES free', async () => {
    phone.fileSystem.freeByteCount = RESERVED_BYTES + 1000;

    await phone.saveMountain();

    expect([phone.problem, phone.tileRequestCount]).toEqual(['storageFull', 0]);
  });

  test('completes during a weather outage', async () => {
    phone.server.setHandler(getMountainForecastEndpoint, () => new ApiError('unavailable', 'Down'));

    await phone.saveMountain();

    expect(phone.savedMap).toBeDefined();
  });

  test('completes where there is no elevation data', async () => {
    phone.hasElevation = false;

    await phone.saveMountain();

    expect(phone.savedMap.content.hasElevation).toBe(false);
  });

  test('fails for a mountain that the server no longer has', async () => {
    phone.server.setHandler(getMountainContentEndpoint, () => new ApiError('notFound', 'Removed'));

    await phone.saveMountain();

    expect(phone.problem).toBe('failed');
  });

  test('leaves no tile when it is canceled during a transfer', async () => {
    let cancellation;
    phone.onTileRequest = () => {
      cancellation ??= phone.offlineMaps.cancelDownload(mountain.id);
      return waitForState(phone.offlineMaps.manifests.store, () => !phone.download);
    };

    await phone.saveMountain();
    await cancellation;

    expect(phone.listMissingTilePaths([getTileAt(mountain, 8)])).toHaveLength(2);
    expect((await phone.offlineMaps.measureStorage()).savedByteCount).toBe(0);
  });
});

describe('a saved mountain', () => {
  beforeEach(() => phone.saveMountain());

  test('keeps its tiles and its trail when an update is canceled', async () => {
    phone.disconnectAtTileRequest(20);
    await phone.saveMountain();

    await phone.offlineMaps.cancelDownload(mountain.id);

    expect(phone.listMissingTilePaths(phone.savedMap.content.tiles)).toEqual([]);
    expect(await phone.catalog.loadTrail(trail.id)).toEqual({ trail, mountain });
  });

  test('keeps the tiles that it shares with a deleted mountain', async () => {
    await phone.saveMountain(neighbor);

    await phone.offlineMaps.deleteMountain(neighbor.id);

    expect(phone.listMissingTilePaths(phone.savedMap.content.tiles)).toEqual([]);
    expect(phone.listMissingTilePaths([getTileAt(neighbor)])).toHaveLength(2);
  });

  test('loses its trail when it is deleted', async () => {
    await phone.offlineMaps.deleteMountain(mountain.id);

    await expect(phone.catalog.loadTrail(trail.id)).rejects.toThrow(NetworkError);
  });

  test('gets a new forecast at the next launch', async () => {
    const forecast = buildForecast(phone.services.clock.getTimeMs() + DAY_MS);
    phone.server.setHandler(getMountainForecastEndpoint, () => ({ forecast }));

    await phone.launchApp();

    const storedForecast = await readStoredForecast(phone.fileSystem, { mountainId: mountain.id });
    expect(storedForecast.issuedAt).toBe(forecast.issuedAt);
  });
});

describe('cache', () => {
  test('is empty after clearCache', async () => {
    await phone.fileSystem.writeText(getTilePath(phone.services, 'dark', DISTANT_TILE), 'tile');

    await phone.offlineMaps.clearCache();

    expect((await phone.offlineMaps.measureStorage()).cacheByteCount).toBe(0);
  });

  test('excludes the tiles of an unfinished download', async () => {
    phone.disconnectAtTileRequest(20);
    await phone.saveMountain();
    const { content, completedTileCount } = phone.download;

    await phone.offlineMaps.clearCache();

    expect(phone.listMissingTilePaths(content.tiles.slice(0, completedTileCount))).toEqual([]);
  });

  test('loses its oldest file when it exceeds maxByteCount', async () => {
    const oldPath = getTilePath(phone.services, 'light', DISTANT_TILE);
    await phone.fileSystem.writeText(oldPath, 'tile');
    await phone.fileSystem.writeText(getTilePath(phone.services, 'dark', DISTANT_TILE), 'tile');
    await utimes(oldPath, 0, 0);

    await trimCache(phone.services, [], 6);

    expect(phone.listMissingTilePaths([DISTANT_TILE])).toEqual([oldPath]);
  });
});
