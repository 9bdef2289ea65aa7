import { existsSync } from 'node:fs';
import { getMountainContentEndpoint } from '@hiking/api/catalog';
import { createApiClient } from '@hiking/api/client';
import { getMountainForecastEndpoint } from '@hiking/api/weather';
import { offsetPosition } from '@hiking/domain/geo';
import { buildMountain, buildTrail } from '@hiking/domain/test/catalog';
import { buildForecast } from '@hiking/domain/test/weather';
import { encodeGrid } from '@hiking/terrain/grid';
import { buildGrid, createCone } from '@hiking/terrain/test/grids';
import { TILE_THEMES } from '@hiking/terrain/tiles';
import { QueryClient } from '@tanstack/react-query';
import { Catalog } from '../src/features/catalog/catalog';
import { getTilePath } from '../src/features/map/map-storage';
import { OfflineMaps } from '../src/features/offline-maps/offline-maps';
import { addCleanup } from './cleanup';
import { fetchOffline } from './fakes';
import { FakeApiServer } from './fakes/api-server';
import { createTestServices } from './test-services';
import { waitForState } from './wait-for-state';

export const mountain = buildMountain();
export const neighbor = buildMountain({ id: 'neighbor', ...offsetPosition(mountain, 3000, 0) });
export const trail = buildTrail({
  polyline: [
    [mountain.lat - 0.005, mountain.lon, 500],
    [mountain.lat, mountain.lon, 1000],
  ],
});

/** A phone's OfflineMaps, and a server whose terrain is a 1,000 m cone at `mountain`. */
export class OfflineMapPhone {
  server = new FakeApiServer();
  services = createTestServices({ fetch: (url, init) => this.handleRequest(url, init) });
  fileSystem = this.services.fileSystem;
  hasElevation = true;
  tileRequestCount = 0;
  /** Receives `tileRequestCount`, and may return a response that replaces the tile. */
  onTileRequest;
  catalog;
  offlineMaps;
  stopApp;

  constructor() {
    const forecast = buildForecast(this.services.clock.getTimeMs());
    this.server.setHandler(getMountainForecastEndpoint, () => ({ forecast }));
    this.server.setHandler(getMountainContentEndpoint, () => ({
      mountain,
      trails: [trail],
      pois: [],
    }));
    addCleanup(() => this.stopApp());
  }

  get savedMap() {
    return this.offlineMaps.manifests.store.getState().savedMaps[mountain.id];
  }

  get download() {
    return this.offlineMaps.manifests.store.getState().downloads[mountain.id];
  }

  get problem() {
    return this.offlineMaps.downloader.store.getState().problems[this.download.id];
  }

  /** Ends the previous process, and resolves once the new one has no work left. */
  async launchApp() {
    const { services } = this;
    const api = createApiClient({
      ...services,
      baseUrl: services.serverUrl,
      getSessionToken: () => null,
    });
    this.stopApp?.();
    this.catalog = new Catalog({ ...services, api });
    this.offlineMaps = new OfflineMaps({
      ...services,
      api,
      catalog: this.catalog,
      queryClient: new QueryClient(),
    });
    const initialWork = this.offlineMaps.resumeWork();
    this.stopApp = this.offlineMaps.start();
    await initialWork;
  }

  /** Resolves once the download is complete or cannot advance. */
  async saveMountain(target = mountain) {
    await this.offlineMaps.startDownload(target);
    await this.offlineMaps.downloader.runDownloads();
  }

  waitUntilSaved() {
    return waitForState(this.offlineMaps.manifests.store, () => this.savedMap);
  }

  setOnline(isOnline) {
    this.server.isReachable = isOnline;
    this.services.networkMonitor.setOnline(isOnline);
  }

  resetTileRequests() {
    this.tileRequestCount = 0;
    this.onTileRequest = undefined;
  }

  disconnectAtTileRequest(requestCount) {
    this.tileRequestCount = 0;
    this.onTileRequest = (count) => (count === requestCount ? this.setOnline(false) : undefined);
  }

  listMissingTilePaths(tiles) {
    return TILE_THEMES.flatMap((theme) =>
      tiles.map((tile) => getTilePath(this.services, theme, tile)),
    ).filter((path) => !existsSync(path));
  }

  async handleRequest(url, init) {
    const { pathname, searchParams } = new URL(url);
    if (!this.server.isReachable) return fetchOffline(url);
    if (pathname.startsWith('/api/tiles/')) {
      this.tileRequestCount += 1;
      return (await this.onTileRequest?.(this.tileRequestCount)) ?? new Response('tile');
    }
    if (pathname === `/api/mountains/${neighbor.id}/content`) {
      return new Response(JSON.stringify({ mountain: neighbor, trails: [], pois: [] }));
    }
    if (!/relief|elevation-grid/.test(pathname)) return this.server.fetch(url, init);
    if (!this.hasElevation) return new Response(null, { status: 204 });
    if (pathname.endsWith('/relief')) return new Response('image');

    const bounds = Object.fromEntries([...searchParams].map(([key, text]) => [key, Number(text)]));
    return new Response(encodeGrid(buildGrid(bounds, 33, createCone(mountain))));
  }
}
