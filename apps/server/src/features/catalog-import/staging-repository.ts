import { computeBounds, type Bounds, type LatLon } from '@hiking/domain/geo';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { formatBox } from '../catalog/map-feature-repository';

/** A temporary table with a spatial index, which keeps a whole country's items out of memory. */
export interface StagingTable<Item> {
  insertItems(items: readonly Item[]): Promise<void>;
  /** Returns the items that overlap `bounds`, in order of insertion. */
  listItems(bounds: Bounds): Promise<Item[]>;
}

/** The table is dropped when `transaction` ends, so its items are stored without compression. */
export async function createStagingTable<Item>(
  transaction: Database,
  tableName: string,
  getPositions: (item: Item) => readonly LatLon[],
): Promise<StagingTable<Item>> {
  const table = sql.id(tableName);
  await sql`
    create temporary table ${table} (id serial, bounds box not null, item json not null)
      on commit drop;
    alter table ${table} alter item set storage external;
    create index on ${table} using gist (bounds);
  `.execute(transaction);

  return {
    async insertItems(items) {
      if (items.length === 0) return;
      const rows = items.map((item) => ({
        bounds: formatBox(computeBounds(getPositions(item))!),
        item,
      }));
      await sql`
        insert into ${table} (bounds, item)
        select * from json_to_recordset(${JSON.stringify(rows)}) as rows (bounds box, item json)
      `.execute(transaction);
    },

    async listItems(bounds) {
      const { rows } = await sql<{ item: Item }>`
        select item from ${table} where bounds && ${formatBox(bounds)} order by id
      `.execute(transaction);
      return rows.map((row) => row.item);
    },
  };
}
