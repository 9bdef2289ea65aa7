import { getMountainReliefEndpoint, getTileEndpoint, type ReliefSize } from '@hiking/api/terrain';
import { buildPath } from '@hiking/api/url';
import type { Season } from '@hiking/terrain/season';
import type { Tile, TileTheme } from '@hiking/terrain/tiles';
import type { Services } from '../../platform/services';

// Every path at which a tile, a relief image or a saved mountain is stored.

/** A stored image is never downloaded again, so a season whose look changes needs a new name. */
const RELIEF_FILE_SUFFIXES: Record<Season, string> = {
  spring: 'spring',
  summer: 'summer',
  autumn: 'autumn',
  winter: 'winter-2',
};

export type StorageServices = Pick<Services, 'fileSystem' | 'serverUrl'>;

/** A public file on the server, and the path of its copy on the phone. */
export interface MapFile {
  url: string;
  path: string;
}

/**
 * The native map reads one tile directory, so browsed and saved tiles share it. It is therefore
 * in the document directory, which the OS never purges.
 */
export function getMapDirectory({ fileSystem }: StorageServices): string {
  return `${fileSystem.documentDirectory}/maps`;
}

export function getTileDirectory(services: StorageServices, theme: TileTheme): string {
  return `${getMapDirectory(services)}/tiles/${theme}`;
}

export function getTileUrlTemplate({ serverUrl }: StorageServices, theme: TileTheme): string {
  const placeholders = { theme, z: '{z}', x: '{x}', y: '{y}' };
  return serverUrl + decodeURI(buildPath(getTileEndpoint.path, placeholders));
}

export function getTilePath(services: StorageServices, theme: TileTheme, tile: Tile): string {
  return `${getTileDirectory(services, theme)}/${tile.z}/${tile.x}/${tile.y}`;
}

export function getTileFile(services: StorageServices, theme: TileTheme, tile: Tile): MapFile {
  return {
    url: services.serverUrl + buildPath(getTileEndpoint.path, { theme, ...tile }),
    path: getTilePath(services, theme, tile),
  };
}

/** Holds the manifests and elevation grids of saved mountains, in a subdirectory per mountain id. */
export function getSavedMapDirectory(services: StorageServices): string {
  return `${getMapDirectory(services)}/saved`;
}

export function getMountainReliefDirectory(services: StorageServices, mountainId: string): string {
  return `${getMapDirectory(services)}/relief/${mountainId}`;
}

export function getMountainReliefFile(
  services: StorageServices,
  mountainId: string,
  query: { size: ReliefSize; season: Season },
): MapFile {
  const fileName = `${query.size}-${RELIEF_FILE_SUFFIXES[query.season]}.jpg`;
  return {
    url: services.serverUrl + buildPath(getMountainReliefEndpoint.path, { mountainId }, query),
    path: `${getMountainReliefDirectory(services, mountainId)}/${fileName}`,
  };
}

/** Returns the path of the newest stored image of `size`, in any season. */
export async function findStoredReliefPath(
  services: StorageServices,
  mountainId: string,
  size: ReliefSize,
): Promise<string | undefined> {
  const directory = getMountainReliefDirectory(services, mountainId);
  const [newestEntry] = (await services.fileSystem.listDirectory(directory))
    .filter(({ name }) => name.startsWith(`${size}-`) && name.endsWith('.jpg'))
    .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
  return newestEntry?.path;
}

/** Holds the relief images of one account's records, in a subdirectory per record id. */
export function getRouteReliefDirectory({ fileSystem }: StorageServices, userId: string): string {
  return `${fileSystem.cacheDirectory}/route-relief/${userId}`;
}

/** The directories that browsing fills. Some of their files also belong to saved mountains. */
export function listImageDirectories(services: StorageServices): string[] {
  return [
    `${getMapDirectory(services)}/tiles`,
    `${getMapDirectory(services)}/relief`,
    `${services.fileSystem.cacheDirectory}/route-relief`,
  ];
}

/** Downloads `file` unless it is already on the phone. */
export async function ensureMapFile(services: StorageServices, file: MapFile): Promise<void> {
  const { fileSystem } = services;
  if (await fileSystem.exists(file.path)) return;
  await fileSystem.createNoBackupDirectory(getMapDirectory(services));
  await fileSystem.downloadFile(file.url, file.path);
}

/** An interrupted write leaves no partial file at `path`. */
export async function replaceFile(
  { fileSystem }: StorageServices,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await fileSystem.writeBytes(`${path}.partial`, bytes);
  await fileSystem.moveFile(`${path}.partial`, path);
}
