import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readBundledIndex, type CatalogBundle } from '@hiking/domain/catalog';
import { runCommand } from '../src/cli/run-command';
import { loadBaseConfig } from '../src/config';
import { createDatabase } from '../src/database/database';
import { checkConnection } from '../src/database/open-database';
import {
  buildCatalogBundle,
  buildFeaturedBundle,
} from '../src/features/catalog-import/build-bundle';
import { UsageError } from '../src/usage-error';

const OUTPUT_PATH = path.join(
  import.meta.dirname,
  '../../mobile/src/generated/catalog-bundle.json',
);

/** Returns null when the database is unreachable or has no catalog. It applies no migration. */
async function readDatabaseBundle(databaseUrl: string): Promise<CatalogBundle | null> {
  const database = createDatabase(databaseUrl, 1);
  try {
    await checkConnection(database, databaseUrl);
    const tables = await database.withoutPlugins().introspection.getTables();
    const isMigrated = tables.some((table) => table.name === 'catalog_state');
    return isMigrated ? await buildCatalogBundle(database) : null;
  } catch (error) {
    if (!(error instanceof UsageError)) throw error;
    console.warn(error.message);
    return null;
  } finally {
    await database.destroy();
  }
}

runCommand(async () => {
  const databaseBundle = await readDatabaseBundle(loadBaseConfig().databaseUrl);
  if (databaseBundle === null)
    console.warn('No catalog found; bundling the featured summits alone, without trails.');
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
