import type { Selectable } from 'kysely';
import { toTimestamp } from '../../database/columns';
import type { Database } from '../../database/database';
import type { WeatherTables } from './tables';

export type CacheEntry = Omit<Selectable<WeatherTables['forecastCache']>, 'key'>;

export function findEntry(database: Database, key: string): Promise<CacheEntry | undefined> {
  return database.selectFrom('forecastCache').selectAll().where('key', '=', key).executeTakeFirst();
}

export async function upsertEntry(database: Database, key: string, entry: CacheEntry) {
  const values = {
    forecast: JSON.stringify(entry.forecast),
    series: JSON.stringify(entry.series),
    lastModified: entry.lastModified,
    expiresAt: toTimestamp(entry.expiresAt),
  };
  await database
    .insertInto('forecastCache')
    .values({ key, ...values })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(values))
    .execute();
}

export async function deleteEntries(database: Database, expiredBeforeMs: number) {
  await database
    .deleteFrom('forecastCache')
    .where('expiresAt', '<', toTimestamp(expiredBeforeMs))
    .execute();
}
