import { Q, type Database, type Model } from '@nozbe/watermelondb';
import type { BaseRow, Table } from './table';

/** Collects changes that are committed together. Reads do not see them before the commit. */
export interface Transaction {
  /** The commit fails if `row.id` exists. */
  insertRow<Row extends BaseRow>(table: Table<Row>, row: Row): void;
  upsertRow<Row extends BaseRow>(table: Table<Row>, row: Row): void;
  /** Has no effect if `id` does not exist. */
  updateRow<Row extends BaseRow>(table: Table<Row>, id: string, fields: Partial<Row>): void;
  /** Has no effect if `id` does not exist. */
  deleteRow<Row extends BaseRow>(table: Table<Row>, id: string): void;
}

interface RowChange {
  type: 'insert' | 'upsert' | 'update' | 'delete';
  tableName: string;
  id: string;
  columnValues: Record<string, Q.Value>;
}

function getRowKey(tableName: string, id: string): string {
  return `${tableName}/${id}`;
}

/** A WatermelonDB batch accepts one change for each record. */
function mergeChanges(earlier: RowChange | undefined, later: RowChange): RowChange {
  if (earlier === undefined || later.type === 'delete') return later;
  if (later.type !== 'update') return { ...later, type: 'upsert' };
  return { ...earlier, columnValues: { ...earlier.columnValues, ...later.columnValues } };
}

export class BatchTransaction implements Transaction {
  private readonly changesByKey = new Map<string, RowChange>();
  private readonly database: Database;
  private readonly onModelChange: (model: Model) => void;

  constructor(database: Database, onModelChange: (model: Model) => void) {
    this.database = database;
    this.onModelChange = onModelChange;
  }

  insertRow<Row extends BaseRow>(table: Table<Row>, row: Row): void {
    this.addChange('insert', table, row.id, row);
  }

  upsertRow<Row extends BaseRow>(table: Table<Row>, row: Row): void {
    this.addChange('upsert', table, row.id, row);
  }

  updateRow<Row extends BaseRow>(table: Table<Row>, id: string, fields: Partial<Row>): void {
    this.addChange('update', table, id, fields);
  }

  deleteRow<Row extends BaseRow>(table: Table<Row>, id: string): void {
    this.addChange('delete', table, id, {});
  }

  /** Must be called inside a WatermelonDB writer. */
  async commit(): Promise<void> {
    if (this.changesByKey.size === 0) return;
    const modelsByKey = await this.fetchExistingModels();
    const snapshots = [...modelsByKey.values()].map((model) => ({ model, raw: { ...model._raw } }));
    try {
      await this.database.batch(
        [...this.changesByKey]
          .map(([key, change]) => this.prepareChange(change, modelsByKey.get(key)))
          .filter((model) => model !== null),
      );
    } catch (error) {
      // WatermelonDB keeps the changes of a failed batch in its cached models.
      for (const { model, raw } of snapshots) {
        model._raw = raw;
        this.onModelChange(model);
      }
      throw error;
    }
  }

  private addChange<Row extends BaseRow>(
    type: RowChange['type'],
    table: Table<Row>,
    id: string,
    fields: Partial<Row>,
  ): void {
    const tableName = table.schema.name;
    const key = getRowKey(tableName, id);
    const change = { type, tableName, id, columnValues: table.toColumnValues(fields) };
    this.changesByKey.set(key, mergeChanges(this.changesByKey.get(key), change));
  }

  private async fetchExistingModels(): Promise<Map<string, Model>> {
    const changes = [...this.changesByKey.values()].filter(({ type }) => type !== 'insert');
    const modelsByKey = new Map<string, Model>();
    for (const tableName of new Set(changes.map((change) => change.tableName))) {
      const ids = changes.filter((change) => change.tableName === tableName).map(({ id }) => id);
      const models = await this.database
        .get(tableName)
        .query(Q.where('id', Q.oneOf(ids)))
        .fetch();
      for (const model of models) modelsByKey.set(getRowKey(tableName, model.id), model);
    }
    return modelsByKey;
  }

  private prepareChange(change: RowChange, model: Model | undefined): Model | null {
    const { type, tableName, id, columnValues } = change;
    if (model === undefined) {
      if (type === 'update' || type === 'delete') return null;
      return this.database.get(tableName).prepareCreateFromDirtyRaw({ id, ...columnValues });
    }
    this.onModelChange(model);
    if (type === 'delete') return model.prepareDestroyPermanently();
    return model.prepareUpdate(() => {
      for (const [name, value] of Object.entries(columnValues)) model._setRaw(name, value);
    });
  }
}
