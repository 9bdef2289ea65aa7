import type { ApiClient } from '@hiking/api/client';
import type { TrackSummary } from '@hiking/domain/record';
import type { i18n as I18n } from 'i18next';
import type { AccountDatabase } from '../../database/account-database';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import type { Outbox } from '../../sync/outbox';
import type { Catalog } from '../catalog/catalog';
import { GpxExporter } from '../gpx/gpx-exporter';
import { GpxImporter } from '../gpx/gpx-importer';
import { createDefaultTitle } from './default-title';
import { PointRepository } from './storage/point-repository';
import { isRecordEntry } from './storage/record-operations';
import { RecordRepository } from './storage/record-repository';
import { RecordSync } from './storage/record-sync';
import { RecordingRepository } from './storage/recording-repository';
import { TrackStore } from './storage/track-store';

interface RecordServicesOptions {
  userId: string;
  services: Services;
  api: ApiClient;
  database: AccountDatabase;
  outbox: Outbox;
  catalog: Catalog;
  i18n: I18n;
}

/** Builds the record objects of one account, and registers their handlers with `outbox`. */
export function createRecordServices({ userId, services, ...account }: RecordServicesOptions) {
  const trackStore = new TrackStore(userId, { ...services, ...account });
  const recordRepository = new RecordRepository({ ...account, trackStore });
  const pointRepository = new PointRepository({ ...services, ...account, trackStore });
  const dependencies = {
    ...services,
    ...account,
    trackStore,
    recordRepository,
    pointRepository,
    createDefaultTitle: (summary: TrackSummary) =>
      createDefaultTitle(summary, { ...services, ...account }),
  };
  const recordingRepository = new RecordingRepository(dependencies);
  const sync = new RecordSync(dependencies);
  const gpxImporter = new GpxImporter(dependencies);

  function start(): Unsubscribe {
    // Each upload repeats a failed recovery, and shows its error as a backup state.
    pointRepository.recoverTracks().catch(() => undefined);
    // After a failure, the entries stay rejected and their records offer Retry.
    account.outbox.retryRejectedEntries(isRecordEntry).catch(() => undefined);
    const stopSync = sync.start();
    return () => {
      stopSync();
      gpxImporter.cancelImport();
    };
  }

  return {
    pointRepository,
    recordRepository,
    recordingRepository,
    trackStore,
    sync,
    gpxImporter,
    gpxExporter: new GpxExporter(dependencies),
    start,
  };
}
