import type { PlantEdits } from '@hiking/domain/plant';
import type { AccountDatabase, LiveQuery } from '../../../database/account-database';
import type { Transaction } from '../../../database/transaction';
import type { Outbox } from '../../../sync/outbox';
import type { PhotoStore } from '../../photos/photo-store';
import {
  deletePlantOperation,
  identifyPlantOperation,
  savePlantOperation,
  updatePlantOperation,
} from './plant-operations';
import { isSynchronized, plantsTable, type LocalPlant, type ScanState } from './tables';

export interface PlantStorageDependencies {
  database: AccountDatabase;
  outbox: Outbox;
  photos: PhotoStore;
}

/** The plants on this phone. Each change is committed together with its outbox entry. */
export class PlantRepository {
  private readonly dependencies: PlantStorageDependencies;

  constructor(dependencies: PlantStorageDependencies) {
    this.dependencies = dependencies;
  }

  findPlant(plantId: string): Promise<LocalPlant | null> {
    return this.dependencies.database.findRow(plantsTable, plantId);
  }

  /** Observes every plant except the drafts, newest first. */
  observeCollection(): LiveQuery<LocalPlant[]> {
    const query = this.dependencies.database.observeRows(
      plantsTable,
      plantsTable.where('isDraft', false),
    );
    return ({ next, error }) =>
      query({
        next: (plants) => next(plants.sort((first, second) => second.createdAt - first.createdAt)),
        error,
      });
  }

  observePlant(plantId: string): LiveQuery<LocalPlant | null> {
    const query = this.dependencies.database.observeRows(
      plantsTable,
      plantsTable.where('id', plantId),
    );
    return ({ next, error }) => query({ next: ([plant]) => next(plant ?? null), error });
  }

  insertPlant(plant: LocalPlant): Promise<void> {
    return this.dependencies.database.write((transaction) =>
      transaction.insertRow(plantsTable, plant),
    );
  }

  /** Adds a draft to the collection. One that has no result yet is identified by the outbox. */
  saveDraft(plantId: string): Promise<void> {
    return this.changePlant(plantId, (plant) =>
      plant.status === 'identifying'
        ? { ...plant, isDraft: false, status: 'waiting' }
        : { ...plant, isDraft: false },
    );
  }

  /** An identification is final, so a late failure of a concurrent request changes nothing. */
  setScanState(plantId: string, state: ScanState): Promise<void> {
    return this.changePlant(plantId, (plant) =>
      plant.status === 'identified' ? plant : { ...plant, ...state },
    );
  }

  queueIdentification(plantId: string): Promise<void> {
    return this.setScanState(plantId, { status: 'waiting', identification: null });
  }

  editPlant(plantId: string, edits: Partial<PlantEdits>): Promise<void> {
    const { database, outbox } = this.dependencies;
    return database.write(async (transaction) => {
      const plant = await this.findPlant(plantId);
      transaction.updateRow<LocalPlant>(plantsTable, plantId, edits);
      if (plant !== null && isSynchronized(plant)) {
        await outbox.enqueue(transaction, updatePlantOperation, plantId, { plantId, edits });
      }
    });
  }

  async deletePlant(plantId: string): Promise<void> {
    const { database, outbox, photos } = this.dependencies;
    await database.write(async (transaction) => {
      const plant = await this.findPlant(plantId);
      if (plant === null) return;
      await this.removePlantRow(transaction, plantId);
      if (isSynchronized(plant)) {
        await outbox.enqueue(transaction, deletePlantOperation, plantId, { plantId });
      }
    });
    await photos.removePhoto(plantId);
  }

  /** Removes the row and its unsent writes, without a request to the server. */
  async removePlantRow(transaction: Transaction, plantId: string): Promise<void> {
    transaction.deleteRow(plantsTable, plantId);
    await this.dependencies.outbox.cancelEntries(transaction, plantId);
  }

  /** Stores the result of `getNextPlant`, and enqueues the request that its new state needs. */
  private changePlant(
    plantId: string,
    getNextPlant: (plant: LocalPlant) => LocalPlant,
  ): Promise<void> {
    const { database, outbox } = this.dependencies;
    return database.write(async (transaction) => {
      const plant = await this.findPlant(plantId);
      if (plant === null) return;
      const nextPlant = getNextPlant(plant);
      transaction.updateRow(plantsTable, plantId, nextPlant);
      if (nextPlant.status === 'waiting') {
        await outbox.enqueue(transaction, identifyPlantOperation, plantId, { plantId });
      } else if (isSynchronized(nextPlant) && !isSynchronized(plant)) {
        await outbox.enqueue(transaction, savePlantOperation, plantId, { plantId });
      }
    });
  }
}
