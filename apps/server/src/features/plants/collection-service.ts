import { ApiError } from '@hiking/api/errors';
import type { PlantChanges, PlantInput } from '@hiking/api/plants';
import type { PlantEdits } from '@hiking/domain/plant';
import type { Database } from '../../database/database';
import type { PhotoService } from '../photos/service';
import { MAX_CHANGES_PER_PAGE, writeChange } from '../records/change-repository';
import * as repository from './repository';
import type { PlantKey, PlantState } from './tables';

function createGoneError({ plantId }: PlantKey): ApiError {
  return new ApiError('gone', `Plant ${plantId} was deleted`);
}

/** The saved plants. A deletion overrides any other write, whichever arrives first. */
export class PlantCollectionService {
  private readonly database: Database;
  private readonly photos: PhotoService;

  constructor({ database, photos }: { database: Database; photos: PhotoService }) {
    this.database = database;
    this.photos = photos;
  }

  savePlant(key: PlantKey, input: PlantInput): Promise<void> {
    const { userId, plantId } = key;
    return this.changePlant(key, async (transaction, state) => {
      if (state === 'deleted') throw createGoneError(key);
      if (state === 'stored') return;
      await this.photos.attachPhoto(transaction, userId, plantId);
      await repository.insertPlant(transaction, { ...input, id: plantId, userId });
    });
  }

  updatePlant(key: PlantKey, edits: Partial<PlantEdits>): Promise<void> {
    return this.changePlant(key, async (transaction, state) => {
      if (state === 'deleted') throw createGoneError(key);
      if (state === 'absent') throw new ApiError('notFound', `Plant ${key.plantId} does not exist`);
      await repository.updatePlant(transaction, key.plantId, edits);
    });
  }

  deletePlant(key: PlantKey): Promise<void> {
    return this.changePlant(key, async (transaction, state) => {
      // The deletion of the photo cascades to `plants`.
      if (state === 'stored') await this.photos.deletePhotos(transaction, [key.plantId]);
    });
  }

  /** A plant that changes between the queries is listed in its newer state, and again later. */
  async listChanges(userId: string, cursor: number): Promise<PlantChanges> {
    const changes = await repository.listChanges(
      this.database,
      userId,
      cursor,
      MAX_CHANGES_PER_PAGE,
    );
    const plantIds = changes.map(({ plantId }) => plantId);
    const storedPlants = await repository.listPlants(this.database, userId, plantIds);
    const photosById = await this.photos.signPhotos(storedPlants.map(({ id }) => id));

    return {
      plants: storedPlants.flatMap((plant) => {
        const photo = photosById.get(plant.id);
        return photo ? [{ ...plant, photoUrl: photo.photoUrl }] : [];
      }),
      deletedPlantIds: plantIds.filter((plantId) => !photosById.has(plantId)),
      cursor: changes.at(-1)?.changeNumber ?? cursor,
      hasMore: changes.length === MAX_CHANGES_PER_PAGE,
    };
  }

  /** Plants share the user's change counter, and its lock, with the records. */
  private changePlant(
    key: PlantKey,
    applyChange: (transaction: Database, state: PlantState) => Promise<void>,
  ): Promise<void> {
    return writeChange(this.database, key.userId, async (transaction, changeNumber) => {
      await applyChange(transaction, await repository.getPlantState(transaction, key));
      await repository.upsertChange(transaction, key, changeNumber);
    });
  }
}
