import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Bounds } from '@hiking/domain/geo';
import {
  downsampleGrid,
  fillVoids,
  MAX_HGT_BYTES,
  parseHgt,
  parseHgtFileName,
  type ElevationGrid,
} from '@hiking/terrain/grid';
import type { Database } from '../../database/database';
import { encodeChunk, listChunks, RESOLUTIONS } from './chunks';
import { deleteCell, insertCell, insertChunks, listAllCells } from './repository';

function parseElevationFile(filePath: string, bytes: Buffer, bounds: Bounds): ElevationGrid {
  try {
    const isCompressed = filePath.toLowerCase().endsWith('.gz');
    const hgtBytes = isCompressed ? gunzipSync(bytes, { maxOutputLength: MAX_HGT_BYTES }) : bytes;
    return parseHgt(hgtBytes, bounds);
  } catch (cause) {
    throw new Error(`Cannot read elevation file ${filePath}: ${(cause as Error).message}`, {
      cause,
    });
  }
}

async function storePyramid(database: Database, source: ElevationGrid, checksum: string) {
  const { south, west } = source.bounds;
  const sourceResolution = source.columnCount - 1;
  const cell = await insertCell(database, { south, west, resolution: sourceResolution, checksum });

  let grid = source;
  for (const resolution of RESOLUTIONS.filter((level) => level <= sourceResolution)) {
    const factor = (grid.columnCount - 1) / resolution;
    if (factor > 1) grid = downsampleGrid(grid, factor);
    const rows = listChunks(cell, resolution, grid.bounds).map(async (chunk) => ({
      cellId: cell.id,
      resolution,
      chunkIndex: chunk.chunkIndex,
      data: await encodeChunk(grid, chunk),
    }));
    await insertChunks(database, await Promise.all(rows));
  }
}

/**
 * Makes the stored elevation equal to the .hgt and .hgt.gz files in `directory`, which may be
 * absent. It holds one file in memory at a time and skips files whose checksum is unchanged.
 */
export async function importElevationTiles(
  transaction: Database,
  directory: string,
  onProgress?: (completedFraction: number) => void,
): Promise<{ cellCount: number }> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  const filesByCell = new Map<string, { filePath: string; bounds: Bounds }>();
  const getCellKey = ({ south, west }: { south: number; west: number }) => `${south},${west}`;
  for (const fileName of fileNames.sort()) {
    const bounds = parseHgtFileName(fileName);
    if (bounds === null) continue;
    filesByCell.set(getCellKey(bounds), { filePath: path.join(directory, fileName), bounds });
  }

  const cells = await listAllCells(transaction);
  const storedCells = new Map(cells.map((cell) => [getCellKey(cell), cell]));
  for (const [cellKey, cell] of storedCells) {
    if (!filesByCell.has(cellKey)) await deleteCell(transaction, cell.id);
  }

  let completedCount = 0;
  for (const [cellKey, { filePath, bounds }] of filesByCell) {
    const bytes = await readFile(filePath);
    const checksum = createHash('sha256').update(bytes).digest('hex');
    const storedCell = storedCells.get(cellKey);
    if (storedCell?.checksum !== checksum) {
      const grid = parseElevationFile(filePath, bytes, bounds);
      fillVoids(grid);
      if (storedCell) await deleteCell(transaction, storedCell.id);
      await storePyramid(transaction, grid, checksum);
    }
    onProgress?.(++completedCount / filesByCell.size);
  }
  return { cellCount: filesByCell.size };
}
