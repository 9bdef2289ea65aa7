import type { CatalogInfo, Mountain, Poi } from '@hiking/domain/catalog';
import type { NamedEntity } from '@hiking/domain/locale';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import { formatBox } from '../catalog/map-feature-repository';
import { listSearchTerms } from '../catalog/search-terms';
import type { ImportedMapFeature } from './osm/osm-content';
import type { ImportedTrail } from './trails/name-trails';

/** Keeps a statement far below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

async function insertInBatches<Row>(
  rows: readonly Row[],
  buildQuery: (batch: Row[]) => { execute(): Promise<unknown> },
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await buildQuery(rows.slice(offset, offset + INSERT_BATCH_SIZE)).execute();
  }
}

/** Returns the `do update set` values that replace every column of `row`. */
function buildUpsertValues<Row extends object>(row: Row) {
  const entries = Object.keys(row).map((column) => [column, sql.ref(`excluded.${column}`)]);
  return Object.fromEntries(entries) as { [Column in keyof Row]: RawBuilder<Row[Column]> };
}

/** Waits for any other import. The lock is held until `transaction` ends and blocks no reader. */
export async function lockCatalog(transaction: Database): Promise<void> {
  await sql`lock table catalog_state in exclusive mode`.execute(transaction);
}

/** Retires the mountains and trails, deletes the rest, and returns the retired mountain ids. */
export async function retireCatalog(transaction: Database): Promise<Set<string>> {
  const derivedTables = [
    'pois',
    'trailSearchTerms',
    'forestTrails',
    'mapFeatures',
    'catalogState',
  ] as const;
  for (const table of derivedTables) await transaction.deleteFrom(table).execute();
  await transaction
    .updateTable('trails')
    .set({ isRetired: true })
    .where('isRetired', '=', false)
    .execute();
  const mountains = await transaction
    .updateTable('mountains')
    .set({ isRetired: true, trailCount: 0 })
    .where('isRetired', '=', false)
    .returning('id')
    .execute();
  return new Set(mountains.map(({ id }) => id));
}

export function upsertMountains(database: Database, mountains: readonly Mountain[]): Promise<void> {
  const rows = mountains.map((mountain) => ({
    ...mountain,
    names: JSON.stringify(mountain.names),
    summitName: JSON.stringify(mountain.summitName),
    isRetired: false,
  }));
  return insertInBatches(rows, (batch) =>
    database
      .insertInto('mountains')
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(buildUpsertValues(batch[0]!))),
  );
}

export async function upsertTrails(
  database: Database,
  trails: readonly ImportedTrail[],
): Promise<void> {
  const rows = trails.map((trail) => ({
    ...trail,
    names: JSON.stringify(trail.names),
    trailhead: JSON.stringify(trail.trailhead),
    previewPolyline: JSON.stringify(trail.previewPolyline),
    polyline: JSON.stringify(trail.polyline),
    isRetired: false,
  }));
  await insertInBatches(rows, (batch) =>
    database
      .insertInto('trails')
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(buildUpsertValues(batch[0]!))),
  );

  const termRows = trails.flatMap((trail) =>
    listSearchTerms(trail).map((term) => ({ term, trailId: trail.id })),
  );
  await insertInBatches(termRows, (batch) => database.insertInto('trailSearchTerms').values(batch));
}

export function insertPois(database: Database, pois: readonly Poi[]): Promise<void> {
  const rows = pois.map((poi) => ({ ...poi, names: JSON.stringify(poi.names) }));
  return insertInBatches(rows, (batch) => database.insertInto('pois').values(batch));
}

export function insertForestTrails(
  database: Database,
  forestTrails: readonly (NamedEntity & { id: string })[],
): Promise<void> {
  const rows = forestTrails.map(({ id, name, names }) => ({
    id,
    name,
    names: JSON.stringify(names),
  }));
  return insertInBatches(rows, (batch) => database.insertInto('forestTrails').values(batch));
}

/** Neighboring extracts overlap, so a feature that is already stored is skipped. */
export function insertMapFeatures(
  database: Database,
  features: readonly ImportedMapFeature[],
): Promise<void> {
  const rows = features.map((feature) => ({
    ...feature,
    bounds: formatBox(feature.bounds),
    lines: JSON.stringify(feature.lines),
  }));
  return insertInBatches(rows, (batch) =>
    database
      .insertInto('mapFeatures')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing()),
  );
}

export async function insertCatalogState(
  database: Database,
  info: CatalogInfo,
  indexGzip: Buffer,
): Promise<void> {
  await database
    .insertInto('catalogState')
    .values({ info: JSON.stringify(info), indexGzip })
    .execute();
}

/** Updates the planner's statistics, without which the first queries would scan whole tables. */
export async function analyzeCatalog(database: Database): Promise<void> {
  await sql`analyze mountains, trails, trail_search_terms, pois, map_features`.execute(database);
}
