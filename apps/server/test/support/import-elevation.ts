import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importElevationTiles } from '../../src/features/elevation/import-elevation';

/** Imports a directory that holds exactly the files in `bytesByFileName`. */
export async function importElevationFiles(database, bytesByFileName) {
  const directory = await mkdtemp(join(tmpdir(), 'hiking-elevation-'));
  try {
    for (const [fileName, bytes] of Object.entries(bytesByFileName)) {
      await writeFile(join(directory, fileName), bytes);
    }
    await database
      .transaction()
      .execute((transaction) => importElevationTiles(transaction, directory));
  } finally {
    await rm(directory, { recursive: true });
  }
}
