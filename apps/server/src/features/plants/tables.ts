import type { PlantInput } from '@hiking/api/plants';

export interface StoredPlant extends PlantInput {
  /** Also the id of the photo. */
  id: string;
  userId: string;
}

export interface PlantKey {
  userId: string;
  plantId: string;
}

export type PlantState = 'absent' | 'stored' | 'deleted';

export interface PlantTables {
  /** `recordId` is no foreign key, because a record is uploaded only when its hike has ended. */
  plants: StoredPlant;
  /** The latest change of each plant. A row without a row in `plants` is a tombstone. */
  plantChanges: PlantKey & { changeNumber: number };
}
