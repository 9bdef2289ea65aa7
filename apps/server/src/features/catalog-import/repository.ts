import type { CatalogInfo, Mountain, Poi } from '@hiking/domain/catalog';
import type { NamedEntity } from '@hiking/domain/locale';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { formatBox } from '../catalog/map-feature-repository';
import { listSearchTerms } from '../catalog/search-terms';
import type { CatalogTables } from '../catalog/tables';
import type { ImportedMapFeature } from './osm/osm-content';
import type { ImportedTrail } from './trails/name-trails';

const INSERT_BATCH_SIZE = 5000;

/**
 * Sends each batch as one JSON parameter, which costs far less than a parameter for each value.
 * `onConflict` applies to a row whose `id` is already stored.
 */
async function insertRows(
  database: Database,
  tableName: keyof CatalogTables,
  rows: readonly object[],
  onConflict: 'fail' | 'skip' | 'replace' = 'fail',
): Promise<void> {
  if (rows.length === 0) return;
  const table = sql.table(tableName);
  const columnByField = new Map(
    Object.keys(rows[0]!).map((field) => [field, field.replace(/[A-Z]/g, '_$&').toLowerCase()]),
  );
  const assignments = [...columnByField.values()].map(
    (column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`,
  );
  const conflictClause = {
    fail: sql``,
    skip: sql`on conflict (id) do nothing`,
    replace: sql`on conflict (id) do update set ${sql.join(assignments)}`,
  }[onConflict];

  function renameFields(row: object): Record<string, unknown> {
    const record: Record<string, unknown> = {};
    columnByField.forEach((column, field) => (record[column] = row[field as keyof object]));
    return record;
  }

  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const json = JSON.stringify(rows.slice(offset, offset + INSERT_BATCH_SIZE).map(renameFields));
    await sql`
      insert into ${table} select * from json_populate_recordset(null::${table}, ${json})
      ${conflictClause}
    `.execute(database);
  }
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
  const rows = mountains.map((mountain) => ({ isRetired: false, ...mountain }));
  return insertRows(database, 'mountains', rows, 'replace');
}

export async function upsertTrails(
  database: Database,
  trails: readonly ImportedTrail[],
): Promise<void> {
  const rows = trails.map((trail) => ({ isRetired: false, ...trail }));
  await insertRows(database, 'trails', rows, 'replace');

  const termRows = trails.flatMap((trail) =>
    listSearchTerms(trail).map((term) => ({ term, trailId: trail.id })),
  );
  await insertRows(database, 'trailSearchTerms', termRows);
}

export function insertPois(database: Database, pois: readonly Poi[]): Promise<void> {
  return insertRows(database, 'pois', pois);
}

export function insertForestTrails(
  database: Database,
  forestTrails: readonly (NamedEntity & { id: string })[],
): Promise<void> {
  return insertRows(database, 'forestTrails', forestTrails);
}

/** Neighboring extracts overlap, so a feature that is already stored is skipped. */
export function insertMapFeatures(
  database: Database,
  features: readonly ImportedMapFeature[],
): Promise<void> {
  const rows = features.map((feature) => ({ ...feature, bounds: formatBox(feature.bounds) }));
  return insertRows(database, 'mapFeatures', rows, 'skip');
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
