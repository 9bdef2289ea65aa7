import path from 'node:path';
import { ApiError } from '@hiking/api/errors';
import type { ReliefSize, RouteReliefFormat } from '@hiking/api/terrain';
import { getAreaKey, planFlightArea, SERVER_DETAIL, toSceneSource } from '@hiking/terrain/flight';
import type { SceneSource } from '@hiking/terrain/scene';
import type { Season } from '@hiking/terrain/season';
import { createWorkerPool } from '../../workers/worker-pool';
import { findMountain, findTrail, getCatalogInfo } from '../catalog/repository';
import { createImageCache } from '../tiles/image-cache';
import { createRenderQueue } from '../tiles/render-queue';
import type { RenderingDependencies } from '../tiles/service';
import type { DrawnRoute } from './draw-route';
import { loadFlightGrids } from './load-grids';
import { prepareMountainTask, prepareRouteTask } from './relief-task';
import type { ReliefTask } from './relief.worker';

/** Part of every cache key. Increment it with any change to how an image looks. */
const RELIEF_STYLE_VERSION = 4;
const MAX_CACHE_BYTES = 1024 ** 3;
const THREAD_COUNT = 2;
const QUEUE_OPTIONS = { concurrency: THREAD_COUNT, maxPendingCount: 100 };

/** Each image is a JPEG, or null where there is no elevation. */
export interface ReliefService {
  getMountainImage(
    mountainId: string,
    size: ReliefSize,
    season: Season,
  ): Promise<Uint8Array | null>;
  renderRouteImage(
    route: DrawnRoute,
    season: Season,
    format: RouteReliefFormat,
  ): Promise<Uint8Array | null>;
  getTrailTexture(trailId: string, season: Season, areaKey: string): Promise<Uint8Array | null>;
  close(): Promise<void>;
}

export function createReliefService(dependencies: RenderingDependencies): ReliefService {
  const { config, database, elevationReader, logger } = dependencies;
  const pool = createWorkerPool<ReliefTask, Uint8Array>(
    new URL('./relief.worker', import.meta.url),
    { maxThreadCount: THREAD_COUNT },
  );
  const texturePool = createWorkerPool<SceneSource, Uint8Array>(
    new URL('./trail-texture.worker', import.meta.url),
    { maxThreadCount: THREAD_COUNT },
  );
  // A list requests many cards at once, and the image of an open screen must not wait for them.
  const queues = { card: createRenderQueue(QUEUE_OPTIONS), hero: createRenderQueue(QUEUE_OPTIONS) };
  const cache = createImageCache({
    directory: path.join(config.storageDirectory, 'cache', 'relief'),
    maxByteCount: MAX_CACHE_BYTES,
    logger,
  });

  function renderImage(size: ReliefSize, prepareTask: () => Promise<ReliefTask | null>) {
    return queues[size](async () => {
      const task = await prepareTask();
      return task && pool.runTask(task);
    });
  }

  async function renderTrailTexture(trailId: string, season: Season, areaKey: string) {
    const trail = await findTrail(database, trailId);
    if (!trail) throw new ApiError('notFound', `trailId ${trailId} does not exist`);
    const area = planFlightArea(trail.polyline);
    if (getAreaKey(area) !== areaKey) return null;
    const mountain = await findMountain(database, trail.mountainId);
    const isKnownForSnow = mountain?.tags.includes('season:snow');
    return queues.hero(async () => {
      const grids = await loadFlightGrids(elevationReader, trail.polyline, area);
      if (grids === null) return null;
      const source = toSceneSource(area, grids, season, SERVER_DETAIL);
      return texturePool.runTask({ ...source, isKnownForSnow });
    });
  }

  return {
    async getMountainImage(mountainId, size, season) {
      const { version } = await getCatalogInfo(database);
      const key = [RELIEF_STYLE_VERSION, version, mountainId, size, season].join('/');
      return cache.getImage(key, async () => {
        const mountain = await findMountain(database, mountainId);
        if (!mountain) throw new ApiError('notFound', `mountainId ${mountainId} does not exist`);
        return renderImage(size, () =>
          prepareMountainTask(elevationReader, mountain, size, season),
        );
      });
    },
    renderRouteImage: (route, season, format) =>
      renderImage('hero', () => prepareRouteTask(elevationReader, route, season, format)),
    async getTrailTexture(trailId, season, areaKey) {
      const { version } = await getCatalogInfo(database);
      const key = [RELIEF_STYLE_VERSION, version, 'texture', trailId, season, areaKey].join('/');
      return cache.getImage(key, () => renderTrailTexture(trailId, season, areaKey));
    },
    async close() {
      await Promise.all([pool.close(), texturePool.close()]);
    },
  };
}
