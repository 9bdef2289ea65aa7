import type { PlantEdits } from '@hiking/domain/plant';
import type { OutboxEntry, OutboxOperation } from '../../../sync/outbox-entry';

// Every operation uses one queue, with `plantId` as its subject, so no write overtakes the upload.

export const identifyPlantOperation: OutboxOperation<{ plantId: string }> = {
  name: 'plants.identify',
  queue: 'media',
  isReplacing: true,
};

export const savePlantOperation: OutboxOperation<{ plantId: string }> = {
  name: 'plants.save',
  queue: 'media',
};

export const updatePlantOperation: OutboxOperation<{
  plantId: string;
  edits: Partial<PlantEdits>;
}> = {
  name: 'plants.update',
  queue: 'media',
};

export const deletePlantOperation: OutboxOperation<{ plantId: string }> = {
  name: 'plants.delete',
  queue: 'media',
};

export function isPlantEntry(entry: OutboxEntry): boolean {
  return entry.operationName.startsWith('plants.');
}
