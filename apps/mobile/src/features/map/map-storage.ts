import { getMountainReliefEndpoint, getTileEndpoint, type ReliefSize } from '@hiking/api/terrain';
import { buildPath } from '@hiking/api/url';
import type { Season } from '@hiking/terrain/season';
import type { Tile, TileTheme } from '@hiking/terrain/tiles';
import type { Services } from '../../platform/services';

// Every path at which a tile or a relief image is stored.

type StorageServices = Pick<Services, 'fileSystem' | 'serverUrl'>;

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

export function getTileFile(services: StorageServices, theme: TileTheme, tile: Tile): MapFile {
  return {
    url: services.serverUrl + buildPath(getTileEndpoint.path, { theme, ...tile }),
    path: `${getTileDirectory(services, theme)}/${tile.z}/${tile.x}/${tile.y}`,
  };
}

export function getMountainReliefFile(
  services: StorageServices,
  mountainId: string,
  query: { size: ReliefSize; season: Season },
): MapFile {
  return {
    url: services.serverUrl + buildPath(getMountainReliefEndpoint.path, { mountainId }, query),
    path: `${getMapDirectory(services)}/relief/${mountainId}/${query.size}-${query.season}.jpg`,
  };
}

/** Holds the relief images of one account's records, in a subdirectory per record id. */
export function getRouteReliefDirectory({ fileSystem }: StorageServices, userId: string): string {
  return `${fileSystem.cacheDirectory}/route-relief/${userId}`;
}

/** Downloads `file` unless it is already on the phone. */
export async function ensureMapFile(services: StorageServices, file: MapFile): Promise<void> {
  const { fileSystem } = services;
  if (await fileSystem.exists(file.path)) return;
  await fileSystem.createNoBackupDirectory(getMapDirectory(services));
  await fileSystem.downloadFile(file.url, file.path);
}
