import type { ApiClient } from '@hiking/api/client';
import { hasErrorCode, isRetryableError } from '@hiking/api/errors';
import { IDENTIFICATION_TIMEOUT_MS, identifyPlantEndpoint } from '@hiking/api/plants';
import { SECOND_MS, type Clock } from '@hiking/domain/time';
import { Q } from '@nozbe/watermelondb';
import type { Photo } from '../../../platform/photo-picker';
import type { Unsubscribe } from '../../../platform/subscription';
import type { QuotaTracker } from '../../quota/quota-tracker';
import { identifyPlantOperation } from './plant-operations';
import type { PlantRepository, PlantStorageDependencies } from './plant-repository';
import { plantsTable, type LocalPlant, type ScanFailure, type ScanState } from './tables';

const REQUEST_OPTIONS = { timeoutMs: IDENTIFICATION_TIMEOUT_MS + 10 * SECOND_MS };
/** The failures that say nothing about the photo, so a later request can succeed. */
const TEMPORARY_FAILURES: ScanFailure[] = ['limitReached', 'unavailable'];

interface PlantScannerDependencies extends PlantStorageDependencies {
  api: ApiClient;
  clock: Clock;
  quotas: QuotaTracker;
  repository: PlantRepository;
}

/** Rethrows an error after which the outbox should repeat the request. */
function toScanFailure(error: unknown): ScanFailure {
  if (hasErrorCode(error, 'plantNotIdentified')) return 'unidentified';
  if (hasErrorCode(error, 'quotaExceeded')) return 'limitReached';
  if (hasErrorCode(error, 'plantModelUnavailable')) return 'unavailable';
  if (isRetryableError(error) || hasErrorCode(error, 'unauthorized')) throw error;
  return 'invalidPhoto';
}

/** Identifies photos at once or, when the server cannot be reached, through the outbox. */
export class PlantScanner {
  private readonly dependencies: PlantScannerDependencies;

  /** Registers a handler with `outbox`, so it must precede `outbox.start`. */
  constructor(dependencies: PlantScannerDependencies) {
    this.dependencies = dependencies;
    dependencies.outbox.registerHandler(identifyPlantOperation, ({ plantId }) =>
      this.identifyPlant(plantId),
    );
  }

  start(): Unsubscribe {
    // The next launch repeats this after a storage error.
    this.saveInterruptedDrafts().catch(() => undefined);
    let hadScansLeft = this.hasScansLeft();
    return this.dependencies.quotas.subscribe(() => {
      const hasNewScans = !hadScansLeft && this.hasScansLeft();
      hadScansLeft = this.hasScansLeft();
      if (hasNewScans) void this.retryTemporaryFailures();
    });
  }

  /** Stores `photo` as a draft and returns its id. The result follows as a change of that row. */
  async startScan(photo: Photo, recordId: string | null): Promise<string> {
    const { clock, photos, repository } = this.dependencies;
    const { id, byteCount } = await photos.keepPhoto(photo);
    await repository.insertPlant({
      id,
      recordId,
      byteCount,
      createdAt: clock.getTimeMs(),
      isDraft: true,
      status: 'identifying',
      identification: null,
      customName: '',
      note: '',
    });
    // After a storage error the draft stays `identifying`, and its screen offers to save it.
    this.identifyPlant(id)
      .catch(() => repository.saveDraft(id))
      .catch(() => undefined);
    return id;
  }

  /** Queues the photos again, oldest first. Never rejects: the next call repeats a failed write. */
  async retryTemporaryFailures(): Promise<void> {
    const { database, repository } = this.dependencies;
    if (!this.hasScansLeft()) return;
    const plants = await database
      .fetchRows(
        plantsTable,
        plantsTable.where('isDraft', false),
        plantsTable.where('status', Q.oneOf(TEMPORARY_FAILURES)),
        plantsTable.sortBy('createdAt'),
      )
      .catch(() => []);
    await Promise.allSettled(plants.map(({ id }) => repository.queueIdentification(id)));
  }

  private hasScansLeft(): boolean {
    return this.dependencies.quotas.getRemainingCount('plant') !== 0;
  }

  /** A draft that exists at launch was on the screen when the app was killed. */
  private async saveInterruptedDrafts(): Promise<void> {
    const { database, repository } = this.dependencies;
    const drafts = await database.fetchRows(plantsTable, plantsTable.where('isDraft', true));
    for (const { id } of drafts) await repository.saveDraft(id);
  }

  private async identifyPlant(plantId: string): Promise<void> {
    const { quotas, repository } = this.dependencies;
    const plant = await repository.findPlant(plantId);
    if (plant?.status !== 'identifying' && plant?.status !== 'waiting') return;

    const state = await this.requestIdentification(plant);
    if (state === null) return;
    void quotas.refreshStatus();
    await repository.setScanState(plantId, state);
    if (state.status === 'limitReached') await repository.saveDraft(plantId);
  }

  /** Returns null, and uses no scan, when the plant was discarded during the upload. */
  private async requestIdentification(plant: LocalPlant): Promise<ScanState | null> {
    const { api, photos, repository } = this.dependencies;
    try {
      await photos.uploadPhoto(plant);
      if ((await repository.findPlant(plant.id)) === null) return null;
      const identification = await api.request(
        identifyPlantEndpoint,
        { body: { photoId: plant.id } },
        REQUEST_OPTIONS,
      );
      return { status: 'identified', identification };
    } catch (error) {
      return { status: toScanFailure(error), identification: null };
    }
  }
}
