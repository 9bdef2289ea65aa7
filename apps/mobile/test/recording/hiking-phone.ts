import { encodeCatalogBundle } from '@hiking/domain/catalog';
import { offsetPosition } from '@hiking/domain/geo';
import { buildEncodedMountainIndex, buildMountain } from '@hiking/domain/test/catalog';
import { buildTrackPoints, TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import { createAppRuntime } from '../../src/runtime/app-runtime';
import { addCleanup } from '../cleanup';
import { createSqliteAdapterFactory } from '../sqlite-adapter';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTestServices } from '../test-services';
import { storeSession } from '../test-session';
import { waitForState } from '../wait-for-state';

/** The only summit of the phone's catalog, 500 m north of where walks start. */
export const SUMMIT = buildMountain({ ...offsetPosition(TRACK_ORIGIN, 0, 500), tags: ['top100'] });

/** An offline phone with the app's real runtime and SQLite, and a receiver that tests control. */
export class HikingPhone {
  isDiskFull = false;
  services = createTestServices({
    createDatabaseAdapter: (options) => this.createAdapter(options),
    loadCatalogBundle: () => encodeCatalogBundle(buildEncodedMountainIndex([SUMMIT]), [], []),
  });
  runtime;
  databaseDirectory = createTemporaryDirectory();
  private lastFix = { ...TRACK_ORIGIN, altM: 100 };

  get account() {
    return this.runtime.accountStore.getState().account;
  }

  get recorder() {
    return this.account.hike.recorder;
  }

  /** Starts the app without a screen. A second call drops the first runtime, as a kill does. */
  async launchApp() {
    this.runtime?.stop();
    await storeSession(this.services);
    this.runtime = await createAppRuntime(this.services);
    addCleanup(this.runtime.stop);
    await this.waitUntilLoaded();
  }

  async waitUntilLoaded() {
    await this.runtime.catalog.waitUntilLoaded();
    await waitForState(this.recorder.store, ({ status }) => status !== 'loading');
  }

  /** Continues from the last position, and resolves once every fix has been handled. */
  async walkLegs(legs, intervalSec = 10) {
    const { clock, locationProvider } = this.services;
    const options = {
      origin: this.lastFix,
      startAltM: this.lastFix.altM,
      startedAt: clock.timeMs,
      intervalSec,
    };
    for (const fix of buildTrackPoints(legs, options)) {
      clock.timeMs = fix.t;
      this.lastFix = fix;
      locationProvider.emitFix(fix);
      await this.waitUntilIdle();
    }
  }

  /** Waits for pending promise callbacks and for the database writes that they queue. */
  async waitUntilIdle() {
    await new Promise(setImmediate);
    await this.account.database.write(() => {});
    await new Promise(setImmediate);
  }

  async saveHike() {
    return this.account.records.recordRepository.findRecord(await this.recorder.finishRecording());
  }

  getDistanceM() {
    return this.recorder.store.getState().track.stats.distanceM;
  }

  listNotificationIds() {
    return this.services.localNotifier.shownNotifications.map((notification) => notification.id);
  }

  private createAdapter(options) {
    const adapter = createSqliteAdapterFactory(this.databaseDirectory)(options);
    const writeBatch = adapter.batch.bind(adapter);
    adapter.batch = (operations, callback) =>
      this.isDiskFull
        ? callback({ error: new Error('database or disk is full') })
        : writeBatch(operations, callback);
    return adapter;
  }
}

export async function startHike() {
  const phone = new HikingPhone();
  await phone.launchApp();
  await phone.recorder.startRecording();
  await phone.waitUntilIdle();
  return phone;
}
