import { Q, type Database, type Model } from '@nozbe/watermelondb';
import type { Unsubscribe } from '../platform/subscription';
import type { BaseRow, Table } from './table';
import { BatchTransaction, type Transaction } from './transaction';

/** Reports the result of a query, first when it has loaded and then after each change. */
export type LiveQuery<Result> = (observer: {
  next: (result: Result) => void;
  error: (error: unknown) => void;
}) => Unsubscribe;

/** The WatermelonDB database of one account. A row keeps its identity until it changes. */
export class AccountDatabase {
  private readonly database: Database;
  private readonly rowsByModel = new WeakMap<Model, BaseRow>();

  constructor(database: Database) {
    this.database = database;
  }

  /** Small JSON values by key. Its writes are not part of a transaction. */
  get localStorage(): Database['localStorage'] {
    return this.database.localStorage;
  }

  async findRow<Row extends BaseRow>(table: Table<Row>, id: string): Promise<Row | null> {
    const [row] = await this.fetchRows(table, Q.where('id', id));
    return row ?? null;
  }

  async fetchRows<Row extends BaseRow>(table: Table<Row>, ...clauses: Q.Clause[]): Promise<Row[]> {
    const models = await this.database.get(table.schema.name).query(clauses).fetch();
    return models.map((model) => this.getRow(table, model));
  }

  /**
   * Reads many rows without WatermelonDB's record cache, which its Android driver searches linearly
   * for each row. The rows have no stable identity, and `table` must have no boolean field.
   */
  async fetchUncachedRows<Row extends BaseRow>(
    table: Table<Row>,
    ...clauses: Q.Clause[]
  ): Promise<Row[]> {
    const rawRecords = await this.database.get(table.schema.name).query(clauses).unsafeFetchRaw();
    return rawRecords.map(table.toRow);
  }

  /** A query with only `where` clauses is updated in memory; any other is run again. */
  observeRows<Row extends BaseRow>(table: Table<Row>, ...clauses: Q.Clause[]): LiveQuery<Row[]> {
    return ({ next, error }) => {
      const query = this.database.get(table.schema.name).query(clauses);
      const subscription = query.observeWithColumns(Object.keys(table.schema.columns)).subscribe({
        next: (models) => next(models.map((model) => this.getRow(table, model))),
        error,
      });
      // WatermelonDB only logs the failure of an observed query, so this one detects it.
      query.fetchCount().catch((cause: unknown) => {
        if (!subscription.closed) error(cause);
      });
      return () => subscription.unsubscribe();
    };
  }

  /**
   * Runs `work` with no other writer active, then commits its changes atomically. `work` may read,
   * but must not call `write` or wait for the network.
   */
  write<Result>(work: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.database.write(async () => {
      const transaction = new BatchTransaction(this.database, (model) =>
        this.rowsByModel.delete(model),
      );
      const result = await work(transaction);
      await transaction.commit();
      return result;
    });
  }

  /** Deletes every row and stored value. Every observer must have unsubscribed. */
  deleteAllData(): Promise<void> {
    return this.database.write(() => this.database.unsafeResetDatabase());
  }

  private getRow<Row extends BaseRow>(table: Table<Row>, model: Model): Row {
    const row = (this.rowsByModel.get(model) as Row | undefined) ?? table.toRow({ ...model._raw });
    this.rowsByModel.set(model, row);
    return row;
  }
}
