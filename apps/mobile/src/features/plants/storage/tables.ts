import type { PlantEdits, PlantIdentification } from '@hiking/domain/plant';
import { defineTable } from '../../../database/table';

/** Why the server gave no identification. */
export type ScanFailure = 'unidentified' | 'invalidPhoto' | 'limitReached' | 'unavailable';

/** `identifying` is a request that the user is watching, and `waiting` is an outbox entry. */
export type ScanState =
  | { status: 'identified'; identification: PlantIdentification }
  | { status: 'identifying' | 'waiting' | ScanFailure; identification: null };

interface PlantFields extends PlantEdits {
  /** Also the id of the photo. */
  id: string;
  recordId: string | null;
  createdAt: number;
  /** True for a scan that is not part of the collection yet. */
  isDraft: boolean;
  /** The size of the photo to upload; 0 for a plant that came from the server. */
  byteCount: number;
}

export type LocalPlant = PlantFields & ScanState;

/** A plant is sent to the server only once it is identified and no longer a draft. */
export function isSynchronized(plant: LocalPlant): boolean {
  return plant.status === 'identified' && !plant.isDraft;
}

export const plantsTable = defineTable<LocalPlant>('plants', {
  recordId: { type: 'string', isOptional: true },
  createdAt: { type: 'number' },
  isDraft: { type: 'boolean' },
  byteCount: { type: 'number' },
  status: { type: 'string' },
  identification: { type: 'json' },
  customName: { type: 'string' },
  note: { type: 'string' },
});
