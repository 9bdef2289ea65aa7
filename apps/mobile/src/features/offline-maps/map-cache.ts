import { TILE_THEMES } from '@hiking/terrain/tiles';
import type { FileEntry, FileSystem } from '../../platform/file-system';
import {
  getMountainReliefDirectory,
  getSavedMapDirectory,
  getTilePath,
  listImageDirectories,
  type StorageServices,
} from '../map/map-storage';
import type { MapDownload } from './download/manifest';

/** The limit for tiles and relief images that belong to no saved mountain. */
export const MAX_CACHE_BYTES = 200_000_000;

/** A saved map or a download. */
export type FileOwner = Pick<MapDownload, 'mountain' | 'content'>;

export interface StorageUsage {
  /** A tile that several mountains share counts once. */
  savedByteCount: number;
  cacheByteCount: number;
  freeByteCount: number;
}

export async function measureStorage(
  services: StorageServices,
  owners: readonly FileOwner[],
): Promise<StorageUsage> {
  const { ownedFiles, cacheFiles } = await listImageFiles(services, owners);
  const detailFiles = await listFiles(services.fileSystem, [getSavedMapDirectory(services)]);
  return {
    savedByteCount: sumByteCounts(ownedFiles) + sumByteCounts(detailFiles),
    cacheByteCount: sumByteCounts(cacheFiles),
    freeByteCount: await services.fileSystem.getFreeByteCount(),
  };
}

/** Removes the oldest unowned files until the rest fit in `maxByteCount`. Returns their count. */
export async function trimCache(
  services: StorageServices,
  owners: readonly FileOwner[],
  maxByteCount: number,
): Promise<number> {
  const { cacheFiles } = await listImageFiles(services, owners);
  cacheFiles.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
  let cumulativeByteCount = 0;
  let removedFileCount = 0;
  for (const { path, byteCount } of cacheFiles) {
    cumulativeByteCount += byteCount;
    if (cumulativeByteCount < maxByteCount) continue;
    await services.fileSystem.removePath(path);
    removedFileCount += 1;
  }
  return removedFileCount;
}

/** Removes the tiles of `removedOwners` that none of `remainingOwners` shares. */
export async function removeExclusiveTiles(
  services: StorageServices,
  removedOwners: readonly FileOwner[],
  remainingOwners: readonly FileOwner[],
): Promise<void> {
  const sharedPaths = collectTilePaths(services, remainingOwners);
  for (const path of collectTilePaths(services, removedOwners)) {
    if (!sharedPaths.has(path)) await services.fileSystem.removePath(path);
  }
}

function collectTilePaths(services: StorageServices, owners: readonly FileOwner[]): Set<string> {
  const tiles = owners.flatMap(({ content }) => content?.tiles ?? []);
  return new Set(
    TILE_THEMES.flatMap((theme) => tiles.map((tile) => getTilePath(services, theme, tile))),
  );
}

async function listImageFiles(services: StorageServices, owners: readonly FileOwner[]) {
  const tilePaths = collectTilePaths(services, owners);
  const reliefDirectories = new Set(
    owners.map(({ mountain }) => getMountainReliefDirectory(services, mountain.id)),
  );
  const isOwned = ({ path }: FileEntry) =>
    tilePaths.has(path) || reliefDirectories.has(path.slice(0, path.lastIndexOf('/')));

  const files = await listFiles(services.fileSystem, listImageDirectories(services));
  return { ownedFiles: files.filter(isOwned), cacheFiles: files.filter((file) => !isOwned(file)) };
}

async function listFiles(fileSystem: FileSystem, directories: string[]): Promise<FileEntry[]> {
  if (directories.length === 0) return [];
  const listings = await Promise.all(directories.map((path) => fileSystem.listDirectory(path)));
  const entries = listings.flat();
  const subdirectories = entries.filter((entry) => entry.isDirectory).map(({ path }) => path);
  return [
    ...entries.filter((entry) => !entry.isDirectory),
    ...(await listFiles(fileSystem, subdirectories)),
  ];
}

function sumByteCounts(files: readonly FileEntry[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}
