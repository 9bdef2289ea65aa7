import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { LatLon } from '@hiking/domain/geo';
import { UsageError } from '../../usage-error';
import {
  fetchChunks,
  HttpStatusError,
  writeFileAtomically,
  type DownloadContext,
} from './transfer';

function formatTileName(south: number, west: number): string {
  const latText = String(Math.abs(south)).padStart(2, '0');
  const lonText = String(Math.abs(west)).padStart(3, '0');
  return `${south < 0 ? 'S' : 'N'}${latText}${west < 0 ? 'W' : 'E'}${lonText}`;
}

/** Returns the longitudes at which `ring` has a vertex in, enters or leaves a row of tiles. */
function listLonsInRow(ring: LatLon[], south: number): number[] {
  const north = south + 1;
  return ring.flatMap((from, index) => {
    const to = ring[index + 1] ?? from;
    const crossingLons = [south, north]
      .filter((lat) => (from.lat - lat) * (to.lat - lat) < 0)
      .map((lat) => from.lon + ((to.lon - from.lon) * (lat - from.lat)) / (to.lat - from.lat));
    return from.lat >= south && from.lat <= north ? [from.lon, ...crossingLons] : crossingLons;
  });
}

/** Returns the one-degree tiles between the west and east edges of each ring, row by row. */
export function listTileNames(rings: LatLon[][]): string[] {
  const tileNames = new Set<string>();
  for (const ring of rings) {
    for (let south = -90; south < 90; south++) {
      const lons = listLonsInRow(ring, south);
      const maxLon = Math.max(...lons);
      for (let west = Math.floor(Math.min(...lons)); west < maxLon; west++) {
        tileNames.add(formatTileName(south, west));
      }
    }
  }
  return [...tileNames];
}

function checkGzip(bytes: Buffer, url: string): void {
  try {
    gunzipSync(bytes);
  } catch (cause) {
    throw new UsageError(`The content of ${url} is not a complete gzip file`, { cause });
  }
}

async function downloadTile(context: DownloadContext, tileName: string): Promise<void> {
  const fileName = `${tileName}.hgt.gz`;
  const path = join(context.outputDirectory, 'elevation', fileName);
  if (existsSync(path)) return;

  const url = `${context.sources.elevationTilesUrl}/${tileName.slice(0, 3)}/${fileName}`;
  try {
    const bytes = await buffer(fetchChunks(context, url));
    checkGzip(bytes, url);
    await writeFileAtomically(path, [bytes]);
  } catch (error) {
    // A source may have no tile for open sea.
    if (!(error instanceof HttpStatusError && error.response.status === 404)) throw error;
  }
}

/** Keeps the tiles that exist, so an interrupted download resumes. */
export async function downloadElevationTiles(context: DownloadContext, rings: LatLon[][]) {
  const tileNames = listTileNames(rings);
  for (const [index, tileName] of tileNames.entries()) {
    const stage = 'Downloading elevation tiles';
    context.onProgress({ stage, completedCount: index, totalCount: tileNames.length });
    await downloadTile(context, tileName);
  }
}
