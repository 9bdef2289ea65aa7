import { ApiError } from '@hiking/api/errors';
import {
  encodeMountainIndex,
  type ForestTrail,
  type Mountain,
  type MountainContent,
  type MountainDetail,
  type TrailDetail,
  type TrailSearchResult,
} from '@hiking/domain/catalog';
import { computeBounds, getBoundsCenter, toLatLon } from '@hiking/domain/geo';
import type { Database } from '../../database/database';
import { compressIndex } from './index-compression';
import * as repository from './repository';
import { toSearchPrefix } from './search-terms';

const MAX_SEARCH_RESULT_COUNT = 20;

/** Throws `notFound` for an unknown id. */
export async function getMountain(database: Database, mountainId: string): Promise<Mountain> {
  const mountain = await repository.findMountain(database, mountainId);
  if (!mountain) throw new ApiError('notFound', `mountainId ${mountainId} does not exist`);
  return mountain;
}

export async function getMountainDetail(
  database: Database,
  mountainId: string,
): Promise<MountainDetail> {
  return {
    mountain: await getMountain(database, mountainId),
    trails: await repository.listTrailSummaries(database, mountainId),
    pois: await repository.listPois(database, mountainId),
  };
}

export async function getMountainContent(
  database: Database,
  mountainId: string,
): Promise<MountainContent> {
  return {
    mountain: await getMountain(database, mountainId),
    trails: await repository.listTrails(database, mountainId),
    pois: await repository.listPois(database, mountainId),
  };
}

export async function getTrailDetail(database: Database, trailId: string): Promise<TrailDetail> {
  const trail = await repository.findTrail(database, trailId);
  if (!trail) throw new ApiError('notFound', `trailId ${trailId} does not exist`);
  return { trail, mountain: await getMountain(database, trail.mountainId) };
}

export async function searchTrails(database: Database, text: string): Promise<TrailSearchResult[]> {
  const prefix = toSearchPrefix(text);
  if (prefix === '') return [];
  const trails = await repository.listTrailsByTermPrefix(database, prefix, MAX_SEARCH_RESULT_COUNT);
  const mountainIds = trails.map((trail) => trail.mountainId);
  const mountains = await repository.listMountainsByIds(database, mountainIds);
  return trails.map((trail) => ({
    trail,
    mountain: mountains.find(({ id }) => id === trail.mountainId)!,
  }));
}

/** Omits a forest trail that has no imported section. */
export async function listForestTrails(database: Database): Promise<ForestTrail[]> {
  const allSections = await repository.listForestTrailSections(database);
  const forestTrails = await repository.listForestTrailNames(database);
  return forestTrails.flatMap((forestTrail) => {
    const sections = allSections.filter((section) => section.forestTrailId === forestTrail.id);
    const bounds = computeBounds(
      sections.flatMap((section) => section.previewPolyline.map(toLatLon)),
    );
    if (bounds === null) return [];
    const distanceM = sections.reduce((totalM, section) => totalM + section.distanceM, 0);
    return { ...forestTrail, ...getBoundsCenter(bounds), distanceM, sections };
  });
}

/** Returns a function that reads the compressed index from the database once per version. */
export function createIndexLoader(database: Database): () => Promise<Buffer> {
  const emptyInfo = repository.EMPTY_CATALOG_INFO;
  let state = { info: emptyInfo, indexGzip: compressIndex(encodeMountainIndex(emptyInfo, [])) };
  return async () => {
    const { version } = await repository.getCatalogInfo(database);
    if (version !== state.info.version) state = await repository.getCatalogState(database);
    return state.indexGzip;
  };
}
