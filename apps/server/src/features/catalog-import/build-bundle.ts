import {
  decodeMountainIndex,
  encodeCatalogBundle,
  listMountainsByTag,
  type CatalogBundle,
  type EncodedMountainIndex,
  type MountainContent,
} from '@hiking/domain/catalog';
import type { Database } from '../../database/database';
import { decompressIndex } from '../catalog/index-compression';
import { getCatalogInfo, getCatalogState } from '../catalog/repository';
import { getMountainContent, listForestTrails } from '../catalog/service';
import { computeShortHash } from './hash';
import { listFeaturedPeaks } from './mountains/featured';
import { createIndexEntries, createMountainIndex } from './mountains/index-entries';
import { mergePeaks } from './mountains/merge-peaks';

/** Returns null when no catalog has been imported. */
export async function buildCatalogBundle(database: Database): Promise<CatalogBundle | null> {
  if ((await getCatalogInfo(database)).mountainCount === 0) return null;
  const { indexGzip } = await getCatalogState(database);
  const index = JSON.parse(String(await decompressIndex(indexGzip))) as EncodedMountainIndex;
  const contents: MountainContent[] = [];
  for (const { id } of listMountainsByTag(decodeMountainIndex(index), 'featured')) {
    contents.push(await getMountainContent(database, id));
  }
  return encodeCatalogBundle(index, await listForestTrails(database), contents);
}

/** Returns a bundle of the featured summits, without trails or POIs. */
export async function buildFeaturedBundle(): Promise<CatalogBundle> {
  const peaks = listFeaturedPeaks();
  const mountains = await mergePeaks(peaks, new Set(), { sampleElevations: async () => [null] });
  const version = `featured-${computeShortHash(JSON.stringify(peaks))}`;
  const index = createMountainIndex(version, createIndexEntries(mountains, []), 0);
  return encodeCatalogBundle(index, [], []);
}
