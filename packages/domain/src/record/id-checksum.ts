/** Returns a checksum of a set of random UUIDs that does not depend on their order. */
export function computeIdChecksum(uuids: readonly string[]): number {
  return uuids.reduce((sum, uuid) => sum + parseInt(uuid.slice(-8), 16), 0);
}
