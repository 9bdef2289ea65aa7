import {
  getMountainEndpoint,
  getMountainIndexEndpoint,
  getTrailEndpoint,
  listForestTrailsEndpoint,
} from '@hiking/api/catalog';
import {
  readBundledContent,
  readBundledForestTrails,
  readBundledIndex,
  type CatalogBundle,
  type EncodedMountainIndex,
  type ForestTrail,
  type MountainContent,
  type MountainDetail,
  type TrailDetail,
} from '@hiking/domain/catalog';
import type { FileSystem } from '../../platform/file-system';
import { readJsonFile, writeJsonFile } from '../../platform/json-file';

/**
 * The phone's copies of catalog data. Each read returns the first of the cached server response,
 * the pinned copy and the bundled copy, or null.
 */
export class CatalogStorage {
  private readonly fileSystem: FileSystem;
  private readonly loadBundle: () => CatalogBundle | null;
  /** Holds what recording depends on, which neither the OS nor clearing the cache may remove. */
  private readonly persistentDirectory: string;
  private readonly pinnedDirectory: string;
  private readonly cacheDirectory: string;

  constructor(fileSystem: FileSystem, loadBundle: () => CatalogBundle | null) {
    this.fileSystem = fileSystem;
    this.loadBundle = loadBundle;
    this.persistentDirectory = `${fileSystem.documentDirectory}/catalog`;
    this.pinnedDirectory = `${this.persistentDirectory}/pinned`;
    this.cacheDirectory = `${fileSystem.cacheDirectory}/catalog`;
  }

  async readIndex(): Promise<EncodedMountainIndex | null> {
    return (
      (await readJsonFile(
        this.fileSystem,
        `${this.persistentDirectory}/index.json`,
        getMountainIndexEndpoint.response,
      )) ?? this.readBundle(readBundledIndex)
    );
  }

  async writeIndex(index: EncodedMountainIndex): Promise<void> {
    await this.fileSystem.createNoBackupDirectory(this.persistentDirectory);
    await writeJsonFile(this.fileSystem, `${this.persistentDirectory}/index.json`, index);
  }

  async readMountainDetail(mountainId: string): Promise<MountainDetail | null> {
    const schema = getMountainEndpoint.response;
    return (
      (await readJsonFile(
        this.fileSystem,
        `${this.cacheDirectory}/mountains/${mountainId}.json`,
        schema,
      )) ??
      (await readJsonFile(
        this.fileSystem,
        `${this.pinnedDirectory}/${mountainId}/mountain.json`,
        schema,
      )) ??
      this.readBundle((bundle) => readBundledContent(bundle, mountainId))
    );
  }

  cacheMountainDetail(detail: MountainDetail): Promise<void> {
    return writeJsonFile(
      this.fileSystem,
      `${this.cacheDirectory}/mountains/${detail.mountain.id}.json`,
      detail,
    );
  }

  async readTrailDetail(trailId: string): Promise<TrailDetail | null> {
    const pinnedEntries = await this.fileSystem.listDirectory(this.pinnedDirectory);
    for (const directory of [this.cacheDirectory, ...pinnedEntries.map((entry) => entry.path)]) {
      const detail = await readJsonFile(
        this.fileSystem,
        `${directory}/trails/${trailId}.json`,
        getTrailEndpoint.response,
      );
      if (detail) return detail;
    }
    return this.readBundle((bundle) => readBundledTrailDetail(bundle, trailId));
  }

  cacheTrailDetail(detail: TrailDetail): Promise<void> {
    return writeJsonFile(
      this.fileSystem,
      `${this.cacheDirectory}/trails/${detail.trail.id}.json`,
      detail,
    );
  }

  async readForestTrails(): Promise<ForestTrail[] | null> {
    const schema = listForestTrailsEndpoint.response.entries.forestTrails;
    return (
      (await readJsonFile(this.fileSystem, `${this.cacheDirectory}/forest-trails.json`, schema)) ??
      this.readBundle(readBundledForestTrails)
    );
  }

  cacheForestTrails(forestTrails: ForestTrail[]): Promise<void> {
    return writeJsonFile(
      this.fileSystem,
      `${this.cacheDirectory}/forest-trails.json`,
      forestTrails,
    );
  }

  async pinContent({ mountain, trails, pois }: MountainContent): Promise<void> {
    const directory = `${this.pinnedDirectory}/${mountain.id}`;
    await this.fileSystem.createNoBackupDirectory(this.persistentDirectory);
    for (const trail of trails) {
      await writeJsonFile(this.fileSystem, `${directory}/trails/${trail.id}.json`, {
        trail,
        mountain,
      });
    }
    const summaries = trails.map(({ polyline, ...summary }) => summary);
    await writeJsonFile(this.fileSystem, `${directory}/mountain.json`, {
      mountain,
      trails: summaries,
      pois,
    });
    // Reads prefer cached responses, which are now older than the pinned copies.
    await this.fileSystem.removePath(`${this.cacheDirectory}/mountains/${mountain.id}.json`);
    for (const { id } of trails) {
      await this.fileSystem.removePath(`${this.cacheDirectory}/trails/${id}.json`);
    }
  }

  unpinContent(mountainId: string): Promise<void> {
    return this.fileSystem.removePath(`${this.pinnedDirectory}/${mountainId}`);
  }

  private readBundle<Value>(read: (bundle: CatalogBundle) => Value | null): Value | null {
    const bundle = this.loadBundle();
    return bundle && read(bundle);
  }
}

function readBundledTrailDetail(bundle: CatalogBundle, trailId: string): TrailDetail | null {
  const mountainId = bundle.mountainIdByTrailId[trailId];
  const content = mountainId === undefined ? null : readBundledContent(bundle, mountainId);
  const trail = content?.trails.find(({ id }) => id === trailId);
  return content && trail ? { trail, mountain: content.mountain } : null;
}
