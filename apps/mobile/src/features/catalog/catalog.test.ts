import {
  getCatalogInfoEndpoint,
  getMountainContentEndpoint,
  getMountainEndpoint,
  getMountainIndexEndpoint,
  getTrailEndpoint,
} from '@hiking/api/catalog';
import { createApiClient } from '@hiking/api/client';
import { ApiError, NetworkError } from '@hiking/api/errors';
import { encodeCatalogBundle } from '@hiking/domain/catalog';
import { offsetPosition } from '@hiking/domain/geo';
import {
  buildEncodedMountainIndex,
  buildMountain,
  buildPoi,
  buildTrail,
} from '@hiking/domain/test/catalog';
import { addCleanup } from '../../../test/cleanup';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { createTestServices } from '../../../test/test-services';
import { Catalog } from './catalog';

const mountain = buildMountain();
const trail = buildTrail();
const content = { mountain, trails: [trail], pois: [buildPoi()] };
const newMountain = buildMountain({ id: 'new-mountain' });
const firstIndex = buildEncodedMountainIndex([mountain], { version: 'first' });
const secondIndex = buildEncodedMountainIndex([newMountain], { version: 'second' });
const bundle = encodeCatalogBundle(firstIndex, [], [content]);

function createContext({ catalogBundle = null } = {}) {
  const server = new FakeApiServer();
  const services = createTestServices({ loadCatalogBundle: () => catalogBundle });
  const api = createApiClient({
    baseUrl: services.serverUrl,
    fetch: server.fetch,
    getSessionToken: () => null,
  });

  return {
    server,
    services,
    serveIndex(index) {
      server.setHandler(getCatalogInfoEndpoint, () => index.info);
      server.setHandler(getMountainIndexEndpoint, () => index);
    },
    /** Each call is one launch of the app. */
    async startCatalog() {
      const catalog = new Catalog({ ...services, api });
      addCleanup(catalog.start());
      await catalog.updateIndex();
      return catalog;
    },
  };
}

describe('mountain index', () => {
  test('uses the bundled index when the server is unreachable', async () => {
    const catalog = await createContext({ catalogBundle: bundle }).startCatalog();

    expect(catalog.getMountain(mountain.id)).toEqual(mountain);
  });

  test('prefers the downloaded index to the bundled one after an offline restart', async () => {
    const { server, serveIndex, startCatalog } = createContext({ catalogBundle: bundle });
    serveIndex(secondIndex);
    await startCatalog();
    server.isReachable = false;

    expect((await startCatalog()).getMountain(newMountain.id)).toEqual(newMountain);
  });

  test('does not download an index whose version it has', async () => {
    const { server, serveIndex, startCatalog } = createContext({ catalogBundle: bundle });
    serveIndex(firstIndex);

    await startCatalog();

    expect(server.getRequests(getMountainIndexEndpoint)).toEqual([]);
  });

  test('downloads the index on reconnection', async () => {
    const { services, serveIndex, startCatalog } = createContext();
    services.networkMonitor.setOnline(false);
    const catalog = await startCatalog();

    serveIndex(firstIndex);
    services.networkMonitor.setOnline(true);
    await catalog.waitUntilLoaded();

    expect(catalog.getMountain(mountain.id)).toEqual(mountain);
  });

  test.each([
    ['truncated', { ...secondIndex, lats: [] }],
    ['empty', buildEncodedMountainIndex([], { version: 'empty' })],
  ])('keeps its index when the new one is %s', async (_description, index) => {
    const { serveIndex, startCatalog } = createContext({ catalogBundle: bundle });
    serveIndex(index);

    expect((await startCatalog()).getMountain(mountain.id)).toEqual(mountain);
  });

  test('keeps the stored index when writing the new one fails', async () => {
    const { server, services, serveIndex, startCatalog } = createContext();
    serveIndex(firstIndex);
    await startCatalog();
    services.fileSystem.writeText = () => Promise.reject(new Error('ENOSPC'));
    serveIndex(secondIndex);
    await startCatalog();
    server.isReachable = false;

    expect((await startCatalog()).getMountain(mountain.id)).toEqual(mountain);
  });

  test('finds only supported summits within radiusM', async () => {
    const { serveIndex, startCatalog } = createContext();
    const unsupported = buildMountain({ id: 'unsupported', summitSupported: false });
    const distant = buildMountain({ id: 'distant', ...offsetPosition(mountain, 1100, 0) });
    serveIndex(buildEncodedMountainIndex([unsupported, distant, mountain]));

    expect((await startCatalog()).findSummitsNear(mountain, 1000)).toEqual([mountain]);
  });

  test('indexes the last row of an index that takes several slices', async () => {
    const { serveIndex, startCatalog } = createContext();
    const fillers = Array(3500).fill(
      buildMountain({ id: 'filler', name: 'Filler', lat: 0, fame: 50 }),
    );
    serveIndex(buildEncodedMountainIndex([...fillers, mountain]));

    const { mountains } = (await startCatalog()).store.getState();

    expect(mountains.findInRadius(mountain, 100)).toEqual([mountain]);
    expect(await mountains.searchByName('test', { origin: null, maxCount: 5 })).toEqual([mountain]);
  });
});

describe('details', () => {
  test("prefers the server's detail to the bundled one", async () => {
    const { server, startCatalog } = createContext({ catalogBundle: bundle });
    server.setHandler(getMountainEndpoint, () => ({ ...content, pois: [] }));
    const catalog = await startCatalog();

    expect((await catalog.loadMountainDetail(mountain.id)).pois).toEqual([]);
  });

  test('returns the cached trail when the server fails', async () => {
    const { server, startCatalog } = createContext();
    server.setHandler(getTrailEndpoint, () => ({ trail, mountain }));
    const catalog = await startCatalog();
    await catalog.loadTrail(trail.id);
    server.setHandler(getTrailEndpoint, () => new ApiError('internal', 'Test failure'));

    expect(await catalog.loadTrail(trail.id)).toEqual({ trail, mountain });
  });

  test('returns a received trail that cannot be cached', async () => {
    const { server, services, startCatalog } = createContext();
    server.setHandler(getTrailEndpoint, () => ({ trail, mountain }));
    services.fileSystem.writeText = () => Promise.reject(new Error('ENOSPC'));

    expect(await (await startCatalog()).loadTrail(trail.id)).toEqual({ trail, mountain });
  });

  test('returns a bundled trail that was never downloaded', async () => {
    const catalog = await createContext({ catalogBundle: bundle }).startCatalog();

    expect(await catalog.loadTrail(trail.id)).toEqual({ trail, mountain });
  });

  test('returns pinned content after the cache is cleared', async () => {
    const { server, services, startCatalog } = createContext();
    server.setHandler(getMountainContentEndpoint, () => content);
    const catalog = await startCatalog();
    await catalog.pinMountain(mountain.id);

    await services.fileSystem.removePath(services.fileSystem.cacheDirectory);

    expect(await catalog.loadTrail(trail.id)).toEqual({ trail, mountain });
    expect((await catalog.loadMountainDetail(mountain.id)).pois).toEqual(content.pois);
  });

  test('rejects with NetworkError for an unpinned trail when the server is unreachable', async () => {
    const { server, startCatalog } = createContext();
    server.setHandler(getMountainContentEndpoint, () => content);
    const catalog = await startCatalog();
    await catalog.pinMountain(mountain.id);

    await catalog.unpinMountain(mountain.id);

    await expect(catalog.loadTrail(trail.id)).rejects.toThrow(NetworkError);
  });
});
