import type { FileSystem } from '../platform/file-system';

/** Returns the directory that holds every private file of the account. */
export function getAccountDirectory(fileSystem: FileSystem, userId: string): string {
  return `${fileSystem.documentDirectory}/accounts/${userId}`;
}
