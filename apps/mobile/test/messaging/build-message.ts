import { randomUUID } from 'node:crypto';

export const THREAD_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_USER = { id: '00000000-0000-4000-8000-00000000000b', displayName: 'Hiker B' };

export function buildMessage(sequenceNumber, overrides = {}) {
  return {
    id: randomUUID(),
    threadId: THREAD_ID,
    userId: OTHER_USER.id,
    displayName: OTHER_USER.displayName,
    text: `Message ${sequenceNumber}`,
    photo: null,
    systemEvent: null,
    isDeleted: false,
    sequenceNumber,
    revision: sequenceNumber,
    t: Date.UTC(2026, 9, 10),
    ...overrides,
  };
}
