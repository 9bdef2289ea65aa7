import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { DatabaseAdapterFactory } from '../../src/platform/database-adapter';
import type { SecureStorage } from '../../src/platform/secure-storage';

const AUTOSAVE_INTERVAL_MS = 250;

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`keychain.${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`keychain.${key}`),
};

/** WatermelonDB on LokiJS, which keeps rows in memory and saves them to IndexedDB on a timer. */
export class BrowserDatabases {
  private readonly adapterByName = new Map<string, LokiJSAdapter>();

  readonly createAdapter: DatabaseAdapterFactory = ({ databaseName, schema, migrations }) => {
    // Two LokiJS instances of one database would overwrite each other's rows.
    const adapter =
      this.adapterByName.get(databaseName) ??
      new LokiJSAdapter({
        dbName: databaseName,
        schema,
        migrations,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
      });
    this.adapterByName.set(databaseName, adapter);
    return adapter;
  };

  /** Makes every acknowledged write durable, as it already is on the phone's SQLite. */
  async flushWrites(): Promise<void> {
    for (const adapter of this.adapterByName.values()) {
      await new Promise((resolve) => {
        adapter.unsafeExecute({ loki: (loki) => loki.saveDatabase(resolve) }, () => {});
      });
    }
  }
}
