import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readBundledIndex, type CatalogBundle } from '@hiking/domain/catalog';
import { runCommand } from '../src/cli/run-command';
import { loadBaseConfig } from '../src/config';
import type { Database } from '../src/database/database';
import { openDatabase } from '../src/database/open-database';
import {
  buildCatalogBundle,
  buildFeaturedBundle,
} from '../src/features/catalog-import/build-bundle';
import { UsageError } from '../src/usage-error';

const OUTPUT_PATH = path.join(
  import.meta.dirname,
  '../../mobile/src/generated/catalog-bundle.json',
);

/** Returns null, and logs the reason, when the database is unreachable or has no catalog. */
async function readDatabaseBundle(databaseUrl: string): Promise<CatalogBundle | null> {
  let database: Database;
  try {
    database = await openDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof UsageError)) throw error;
    console.warn(error.message);
    return null;
  }
  const bundle = await buildCatalogBundle(database);
  await database.destroy();
  if (bundle === null) console.warn('The database has no catalog; see npm run catalog:import.');
  return bundle;
}

runCommand(async () => {
  const databaseBundle = await readDatabaseBundle(loadBaseConfig().databaseUrl);
  if (databaseBundle === null) console.warn('Bundling the featured summits alone, without trails.');
  const bundle = databaseBundle ?? (await buildFeaturedBundle());

  const json = JSON.stringify(bundle);
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(`${OUTPUT_PATH}.partial`, json);
  await rename(`${OUTPUT_PATH}.partial`, OUTPUT_PATH);
  console.log(
    JSON.stringify({
      filePath: path.relative(process.cwd(), OUTPUT_PATH),
      byteCount: Buffer.byteLength(json),
      mountainCount: readBundledIndex(bundle).info.mountainCount,
      trailCount: Object.keys(bundle.mountainIdByTrailId).length,
    }),
  );
});
