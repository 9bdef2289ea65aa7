import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { constants, gzipSync } from 'node:zlib';
import { CATMULL_ROM_KERNEL, resampleHeightmap } from '@hiking/terrain/grid';
import { generateFeatures } from './island-features';
import { generateElevations, toHeightmap } from './island-terrain';
import {
  CELLS_PER_DEGREE,
  COLUMN_COUNT,
  getCellPosition,
  ROW_COUNT,
  SAMPLE_REGION_CENTER,
} from './lattice';
import { encodeOsmPbf } from './osm-pbf';

export { SAMPLE_REGION_CENTER };

const HGT_RESOLUTION = 3600;
const HGT_SIDE_LENGTH = HGT_RESOLUTION + 1;
const HGT_SOUTH = Math.floor(SAMPLE_REGION_CENTER.lat);
const HGT_WEST = Math.floor(SAMPLE_REGION_CENTER.lon);

function encodeHgt(elevations: Float32Array): Buffer {
  const scale = HGT_RESOLUTION / CELLS_PER_DEGREE;
  const listIndexes = (cellCount: number) =>
    Array.from({ length: cellCount * scale }, (_, index) => index / scale);
  const island = resampleHeightmap(
    toHeightmap(elevations),
    listIndexes(COLUMN_COUNT),
    listIndexes(ROW_COUNT),
    CATMULL_ROM_KERNEL,
  );
  const northWest = getCellPosition(0);
  const firstRow = Math.round((HGT_SOUTH + 1 - northWest.lat) * HGT_RESOLUTION);
  const firstColumn = Math.round((northWest.lon - HGT_WEST) * HGT_RESOLUTION);

  const bytes = Buffer.alloc(2 * HGT_SIDE_LENGTH ** 2);
  island.elevations.forEach((elevationM, index) => {
    const row = firstRow + Math.floor(index / island.columnCount);
    const column = firstColumn + (index % island.columnCount);
    bytes.writeInt16BE(Math.max(0, Math.round(elevationM)), 2 * (row * HGT_SIDE_LENGTH + column));
  });
  return bytes;
}

/** Writes a fictional island in the layout of DATA_DIRECTORY. Every call writes the same bytes. */
export async function writeSampleRegion(outputDirectory: string): Promise<void> {
  const elevations = generateElevations();
  const contentByPath = {
    'osm/sample-island.osm.pbf': encodeOsmPbf(generateFeatures(elevations)),
    [`elevation/N${HGT_SOUTH}E${HGT_WEST}.hgt.gz`]: gzipSync(encodeHgt(elevations), {
      level: constants.Z_BEST_SPEED,
    }),
  };
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
