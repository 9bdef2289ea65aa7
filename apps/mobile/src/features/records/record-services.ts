import type { ApiClient } from '@hiking/api/client';
import type { i18n as I18n } from 'i18next';
import type { AccountDatabase } from '../../database/account-database';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import type { Outbox } from '../../sync/outbox';
import type { Catalog } from '../catalog/catalog';
import { GpxExporter } from '../gpx/gpx-exporter';
import { GpxImporter } from '../gpx/gpx-importer';
import { createDefaultTitle } from './default-title';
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

export interface RecordServices {
  recordRepository: RecordRepository;
  recordingRepository: RecordingRepository;
  trackStore: TrackStore;
  sync: RecordSync;
  gpxImporter: GpxImporter;
  gpxExporter: GpxExporter;
  start(): Unsubscribe;
}

/** Builds the record objects of one account, and registers their handlers with `outbox`. */
export function createRecordServices({
  userId,
  services,
  ...account
}: RecordServicesOptions): RecordServices {
  const trackStore = new TrackStore(userId, { ...services, ...account });
  const recordRepository = new RecordRepository({ ...account, trackStore });
  const dependencies = { ...services, ...account, trackStore, recordRepository };
  const recordingRepository = new RecordingRepository({
    ...dependencies,
    createDefaultTitle: (summary) => createDefaultTitle(summary, dependencies),
  });
  const sync = new RecordSync(dependencies);
  const gpxImporter = new GpxImporter(dependencies);

  function start(): Unsubscribe {
    void recordingRepository.deleteObsoletePoints();
    const stopSync = sync.start();
    return () => {
      stopSync();
      gpxImporter.cancelImport();
    };
  }

  return {
    recordRepository,
    recordingRepository,
    trackStore,
    sync,
    gpxImporter,
    gpxExporter: new GpxExporter(dependencies),
    start,
  };
}
