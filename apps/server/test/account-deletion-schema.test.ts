import { expect } from 'vitest';
import {
  listColumns,
  listForeignKeys,
  listTableNames,
  listUnindexedForeignKeys,
} from './support/database-schema';
import { test } from './support/fixtures';

/** Add a table here only if it holds no personal data, or a deletion hook clears that data. */
const TABLES_WITHOUT_CASCADE = {
  attempt_counters: 'hashed subjects, which expire within a day',
  catalog_state: 'public data',
  crew_routes: 'belongs to the crew, and has no author',
  crews: 'handed over or deleted by a hook',
  deleted_accounts: 'only the hash of a deleted id',
  elevation_cells: 'public data',
  elevation_chunks: 'public data',
  forecast_cache: 'public data',
  forest_trails: 'public data',
  job_heartbeats: 'job queue state',
  kysely_migration: 'schema state',
  kysely_migration_lock: 'schema state',
  map_features: 'public data',
  meetups: 'emptied or deleted by a hook',
  messages: 'emptied by a hook',
  mountains: 'public data',
  pois: 'public data',
  ranking_counts: 'totals, which a trigger maintains',
  sign_in_codes: 'deleted with the request',
  threads: 'only counters',
  trail_popularity: 'totals, which the job recounts',
  trail_search_terms: 'public data',
  trails: 'public data',
};

/** Add a column here only if it holds neither a user id nor a media id. */
const UUID_COLUMNS_WITHOUT_FOREIGN_KEY = [
  'id',
  'claim_id',
  'content_id',
  'plant_id',
  'record_id',
  'use_id',
];

test('deletes from every table that is not listed as an exception', async ({
  sharedServer: { database },
}) => {
  const foreignKeys = await listForeignKeys(database);
  const coveredNames = new Set(['users']);
  // The loop also visits the names that it adds.
  for (const coveredName of coveredNames) {
    for (const { tableName, targetName, deleteRule } of foreignKeys) {
      if (targetName === coveredName && deleteRule === 'cascade') coveredNames.add(tableName);
    }
  }

  const otherNames = (await listTableNames(database)).filter((name) => !coveredNames.has(name));

  expect(otherNames.sort()).toEqual(Object.keys(TABLES_WITHOUT_CASCADE).sort());
});

test('has no foreign key that would block a deletion', async ({ sharedServer: { database } }) => {
  const blockingKeys = (await listForeignKeys(database)).filter(
    ({ targetName, deleteRule }) =>
      deleteRule === 'restrict' && !(targetName in TABLES_WITHOUT_CASCADE),
  );

  expect(blockingKeys).toEqual([]);
});

test('has an index on every foreign key that a deletion follows', async ({
  sharedServer: { database },
}) => {
  expect(await listUnindexedForeignKeys(database)).toEqual([]);
});

test('has a foreign key on every column that may refer to a user or a file', async ({
  sharedServer: { database },
}) => {
  const getName = ({ tableName, columnName }) => `${tableName}.${columnName}`;
  const foreignKeyNames = (await listForeignKeys(database)).map(getName);

  const uuidColumnNames = (await listColumns(database))
    .filter(
      ({ dataType, columnName }) =>
        dataType.endsWith('uuid') && !UUID_COLUMNS_WITHOUT_FOREIGN_KEY.includes(columnName),
    )
    .map(getName);

  expect(uuidColumnNames.filter((name) => !foreignKeyNames.includes(name))).toEqual([]);
});
