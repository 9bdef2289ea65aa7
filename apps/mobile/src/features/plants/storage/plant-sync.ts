import type { ApiClient } from '@hiking/api/client';
import {
  deletePlantEndpoint,
  listPlantChangesEndpoint,
  savePlantEndpoint,
  updatePlantEndpoint,
  type Plant,
  type PlantChanges,
} from '@hiking/api/plants';
import type { Transaction } from '../../../database/transaction';
import { createChangePuller, type ChangePuller } from '../../../sync/change-puller';
import { isEntryOf } from '../../../sync/outbox-entry';
import { deletePlantOperation, savePlantOperation, updatePlantOperation } from './plant-operations';
import type { PlantRepository, PlantStorageDependencies } from './plant-repository';
import { plantsTable, type LocalPlant } from './tables';

interface PlantSyncDependencies extends PlantStorageDependencies {
  api: ApiClient;
  repository: PlantRepository;
}

/** Sends the collection's outbox entries, and pulls the server's changes. */
export class PlantSync {
  readonly puller: ChangePuller;

  private readonly dependencies: PlantSyncDependencies;

  /** Registers handlers with `outbox`, so it must precede `outbox.start`. */
  constructor(dependencies: PlantSyncDependencies) {
    this.dependencies = dependencies;
    const { api, database, outbox } = dependencies;
    this.puller = createChangePuller({
      database,
      cursorKey: 'plants.cursor',
      fetchPage: (cursor) => api.request(listPlantChangesEndpoint, { query: { cursor } }),
      applyPage: (changes) => this.applyChanges(changes),
    });

    const { pullAfter } = this.puller;
    outbox.registerHandler(savePlantOperation, ({ plantId }) =>
      pullAfter(this.uploadPlant(plantId)),
    );
    outbox.registerHandler(updatePlantOperation, ({ plantId, edits }) =>
      pullAfter(api.request(updatePlantEndpoint, { params: { plantId }, body: edits })),
    );
    outbox.registerHandler(deletePlantOperation, ({ plantId }) =>
      pullAfter(api.request(deletePlantEndpoint, { params: { plantId } })),
    );
  }

  private async uploadPlant(plantId: string): Promise<void> {
    const { api, photos, repository } = this.dependencies;
    const plant = await repository.findPlant(plantId);
    if (plant?.status !== 'identified') return;

    // The scan uploaded the photo, but the server deletes one that stays unsaved for days.
    await photos.uploadPhoto(plant);
    const { identification, recordId, createdAt, customName, note } = plant;
    const body = { ...identification, recordId, createdAt, customName, note };
    await api.request(savePlantEndpoint, { params: { plantId }, body });
    await photos.releasePhoto(plantId);
  }

  private async applyChanges({ plants, deletedPlantIds }: PlantChanges): Promise<void> {
    const { database, photos, repository } = this.dependencies;
    await database.write(async (transaction) => {
      for (const plant of plants) await this.mergePlant(transaction, plant);
      for (const plantId of deletedPlantIds) await repository.removePlantRow(transaction, plantId);
    });
    for (const plantId of deletedPlantIds) await photos.removePhoto(plantId);
  }

  /** Unsent local writes take precedence. `photoUrl` expires, so PhotoStore requests its own. */
  private async mergePlant(transaction: Transaction, plant: Plant): Promise<void> {
    const { id, recordId, createdAt, customName, note, photoUrl, ...identification } = plant;
    const entries = await this.dependencies.outbox.getEntries(id);
    if (entries.some((entry) => isEntryOf(entry, deletePlantOperation))) return;

    transaction.upsertRow(plantsTable, {
      id,
      recordId,
      createdAt,
      customName,
      note,
      identification,
      status: 'identified',
      isDraft: false,
      byteCount: 0,
    });
    for (const entry of entries) {
      if (isEntryOf(entry, updatePlantOperation)) {
        transaction.updateRow<LocalPlant>(plantsTable, id, entry.payload.edits);
      }
    }
  }
}
