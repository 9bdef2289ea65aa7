import type { CatalogInfo, Mountain, Poi, Trail, TrailSummary } from '@hiking/domain/catalog';
import type { Bounds } from '@hiking/domain/geo';
import type { Database } from '../../database/database';

/** Bounds the cost of a search for a short prefix, whatever the size of the catalog. */
const MAX_SEARCH_CANDIDATE_COUNT = 100;
const MAX_CODE_POINT = '\u{10FFFF}';

export const EMPTY_CATALOG_INFO: CatalogInfo = {
  version: 'empty',
  mountainCount: 0,
  trailCount: 0,
  poiCount: 0,
  countryCount: 0,
};

function selectMountains(database: Database) {
  return database
    .selectFrom('mountains')
    .select(['id', 'name', 'names', 'summitName', 'countryCode', 'lat', 'lon'])
    .select(['summitElevM', 'summitSupported', 'tags', 'fame', 'trailCount']);
}

function selectTrailSummaries(database: Database) {
  return database
    .selectFrom('trails')
    .leftJoin('trailPopularity', 'trailPopularity.trailId', 'trails.id')
    .select(['trails.id', 'mountainId', 'forestTrailId', 'trails.name', 'trails.names'])
    .select(['source', 'shape', 'reachesSummit', 'distanceM', 'estDurationMin', 'elevGainM'])
    .select(['trailhead', 'has3d', 'previewPolyline'])
    .select(({ fn, lit }) => fn.coalesce('hikeCount', lit(0)).as('popularity'));
}

function selectMountainTrails(database: Database, mountainId: string) {
  return selectTrailSummaries(database)
    .where('mountainId', '=', mountainId)
    .where('isRetired', '=', false)
    .orderBy('distanceM')
    .orderBy('trails.id');
}

export async function getCatalogInfo(database: Database): Promise<CatalogInfo> {
  const state = await database.selectFrom('catalogState').select('info').executeTakeFirst();
  return state?.info ?? EMPTY_CATALOG_INFO;
}

/** Rejects before the first import. */
export function getCatalogState(
  database: Database,
): Promise<{ info: CatalogInfo; indexGzip: Buffer }> {
  return database
    .selectFrom('catalogState')
    .select(['info', 'indexGzip'])
    .executeTakeFirstOrThrow();
}

/** Also finds a retired mountain. */
export function findMountain(
  database: Database,
  mountainId: string,
): Promise<Mountain | undefined> {
  return selectMountains(database).where('id', '=', mountainId).executeTakeFirst();
}

/** Also lists retired mountains. */
export async function listMountainsByIds(
  database: Database,
  mountainIds: readonly string[],
): Promise<Mountain[]> {
  if (mountainIds.length === 0) return [];
  return selectMountains(database).where('id', 'in', mountainIds).execute();
}

export function listSupportedSummits(database: Database, bounds: Bounds): Promise<Mountain[]> {
  return selectMountains(database)
    .where('summitSupported', '=', true)
    .where('isRetired', '=', false)
    .where((builder) => builder.between('lat', bounds.south, bounds.north))
    .where((builder) => builder.between('lon', bounds.west, bounds.east))
    .execute();
}

/** Also finds a retired trail. */
export function findTrail(database: Database, trailId: string): Promise<Trail | undefined> {
  return selectTrailSummaries(database)
    .select('polyline')
    .where('trails.id', '=', trailId)
    .executeTakeFirst();
}

export function listTrailSummaries(
  database: Database,
  mountainId: string,
): Promise<TrailSummary[]> {
  return selectMountainTrails(database, mountainId).execute();
}

/** Also lists retired trails. */
export async function listTrailSummariesByIds(
  database: Database,
  trailIds: readonly string[],
): Promise<TrailSummary[]> {
  if (trailIds.length === 0) return [];
  return selectTrailSummaries(database).where('trails.id', 'in', trailIds).execute();
}

export function listTrails(database: Database, mountainId: string): Promise<Trail[]> {
  return selectMountainTrails(database, mountainId).select('polyline').execute();
}

/** Returns the trails with a search term that starts with `prefix`, most famous mountain first. */
export function listTrailsByTermPrefix(
  database: Database,
  prefix: string,
  limit: number,
): Promise<TrailSummary[]> {
  const candidateIds = database
    .selectFrom('trailSearchTerms')
    .select('trailId')
    .where((builder) => builder.between('term', prefix, prefix + MAX_CODE_POINT))
    .orderBy('term')
    .limit(MAX_SEARCH_CANDIDATE_COUNT);
  return selectTrailSummaries(database)
    .where('trails.id', 'in', candidateIds)
    .orderBy(
      ({ selectFrom }) =>
        selectFrom('mountains').select('fame').whereRef('mountains.id', '=', 'mountainId'),
      'desc',
    )
    .orderBy('trails.name')
    .limit(limit)
    .execute();
}

export function listForestTrailNames(database: Database) {
  return database.selectFrom('forestTrails').selectAll().orderBy('id').execute();
}

export function listForestTrailSections(database: Database): Promise<TrailSummary[]> {
  return selectTrailSummaries(database)
    .where('forestTrailId', 'is not', null)
    .where('isRetired', '=', false)
    .orderBy('trails.name')
    .execute();
}

export function listPois(database: Database, mountainId: string): Promise<Poi[]> {
  return database
    .selectFrom('pois')
    .selectAll()
    .where('mountainId', '=', mountainId)
    .orderBy('id')
    .execute();
}

export async function setTrailPopularity(
  database: Database,
  trailId: string,
  hikeCount: number,
): Promise<void> {
  await database
    .insertInto('trailPopularity')
    .values({ trailId, hikeCount })
    .onConflict((conflict) => conflict.column('trailId').doUpdateSet({ hikeCount }))
    .execute();
}
