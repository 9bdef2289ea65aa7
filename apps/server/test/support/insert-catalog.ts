import { randomUUID } from 'node:crypto';
import { compressIndex } from '../../src/features/catalog/index-compression';
import { createMountainIndex } from '../../src/features/catalog-import/mountains/index-entries';
import * as repository from '../../src/features/catalog-import/repository';

/** Replaces the catalog with rows made by the builders of `@hiking/domain/test/catalog`. */
export async function insertCatalog(
  database,
  { mountains, trails = [], pois = [], forestTrails = [] },
) {
  const entries = mountains.map((mountain) => {
    const ownTrails = trails.filter((trail) => trail.mountainId === mountain.id);
    return {
      mountain: { ...mountain, trailCount: ownTrails.length },
      aliases: [],
      trails: ownTrails,
    };
  });
  const index = createMountainIndex(randomUUID(), entries, pois.length);

  await repository.retireCatalog(database);
  await repository.upsertMountains(
    database,
    entries.map((entry) => entry.mountain),
  );
  await repository.upsertTrails(
    database,
    trails.map(({ popularity, ...trail }) => trail),
  );
  await repository.insertPois(database, pois);
  await repository.insertForestTrails(database, forestTrails);
  await repository.insertCatalogState(database, index.info, compressIndex(index));
  return index.info;
}
