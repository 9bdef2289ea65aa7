import { createHash } from 'node:crypto';

const HASH_LENGTH = 12;

/** Returns a stable id suffix for a record whose source gives it no usable id. */
export function computeShortHash(...values: (string | number)[]): string {
  return createHash('sha256').update(values.join('\n')).digest('hex').slice(0, HASH_LENGTH);
}
