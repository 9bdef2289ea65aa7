import {
  getCatalogInfoEndpoint,
  getMountainContentEndpoint,
  getMountainEndpoint,
  getMountainIndexEndpoint,
  getTrailEndpoint,
  listForestTrailsEndpoint,
} from '@hiking/api/catalog';
import type { ApiClient } from '@hiking/api/client';
import {
  decodeMountainIndex,
  type EncodedMountainIndex,
  type ForestTrail,
  type Mountain,
  type MountainContent,
  type MountainDetail,
  type TrailDetail,
} from '@hiking/domain/catalog';
import type { Bounds, LatLon } from '@hiking/domain/geo';
import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import { subscribeToReconnection } from '../../runtime/sync-triggers';
import { CatalogStorage } from './catalog-storage';
import { MountainLookup } from './mountain-lookup';

const DOWNLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
/** With a weak signal, a local copy is shown after this long. */
const REFRESH_TIMEOUT_MS = 3 * SECOND_MS;

interface CatalogDependencies extends Pick<
  Services,
  'fileSystem' | 'networkMonitor' | 'loadCatalogBundle'
> {
  api: ApiClient;
}

export interface CatalogState {
  /** Null until an index is loaded. */
  mountains: MountainLookup | null;
  /** The failure of the latest update, or null. */
  updateError: unknown;
}

interface Resource<Value> {
  request(options: { timeoutMs?: number }): Promise<Value>;
  readLocal(): Promise<Value | null>;
  writeCache(value: Value): Promise<void>;
}

/** The mountain index kept on the phone, and the details of its mountains and trails. */
export class Catalog {
  readonly store = createStore<CatalogState>(() => ({ mountains: null, updateError: null }));

  private readonly dependencies: CatalogDependencies;
  private readonly storage: CatalogStorage;
  private localLoad: Promise<void> | null = null;
  private activeUpdate: Promise<void> | null = null;

  constructor(dependencies: CatalogDependencies) {
    this.dependencies = dependencies;
    this.storage = new CatalogStorage(dependencies.fileSystem, dependencies.loadCatalogBundle);
  }

  /** Loads the phone's index, and checks for a new version now and after each reconnection. */
  start(): Unsubscribe {
    void this.updateIndex();
    return subscribeToReconnection(this.dependencies.networkMonitor, () => void this.updateIndex());
  }

  /** Waits for the phone's index, or for the running download when the phone has none. */
  async waitUntilLoaded(): Promise<void> {
    await this.loadLocalIndex();
    if (this.mountains === null) await this.activeUpdate;
  }

  /** Never rejects: a failure is stored as `updateError`, and the current index stays in use. */
  updateIndex(): Promise<void> {
    this.activeUpdate ??= this.downloadChangedIndex()
      .catch((updateError: unknown) => this.store.setState({ updateError }))
      .finally(() => (this.activeUpdate = null));
    return this.activeUpdate;
  }

  getMountain(mountainId: string): Mountain | undefined {
    return this.mountains?.findById(mountainId) ?? undefined;
  }

  /** Returns the supported summits within `radiusM`, nearest first. */
  findSummitsNear(position: LatLon, radiusM: number): Mountain[] {
    return this.mountains?.findInRadius(position, radiusM).filter(isSummitSupported) ?? [];
  }

  findSummitsInBounds(bounds: Bounds): Mountain[] {
    return this.mountains?.findInBounds(bounds).filter(isSummitSupported) ?? [];
  }

  loadMountainDetail(mountainId: string): Promise<MountainDetail> {
    const { api } = this.dependencies;
    return this.loadResource<MountainDetail>({
      request: (options) => api.request(getMountainEndpoint, { params: { mountainId } }, options),
      readLocal: () => this.storage.readMountainDetail(mountainId),
      writeCache: (detail) => this.storage.cacheMountainDetail(detail),
    });
  }

  loadTrail(trailId: string): Promise<TrailDetail> {
    const { api } = this.dependencies;
    return this.loadResource<TrailDetail>({
      request: (options) => api.request(getTrailEndpoint, { params: { trailId } }, options),
      readLocal: () => this.storage.readTrailDetail(trailId),
      writeCache: (detail) => this.storage.cacheTrailDetail(detail),
    });
  }

  loadForestTrails(): Promise<ForestTrail[]> {
    const { api } = this.dependencies;
    return this.loadResource<ForestTrail[]>({
      request: async (options) =>
        (await api.request(listForestTrailsEndpoint, {}, options)).forestTrails,
      readLocal: () => this.storage.readForestTrails(),
      writeCache: (forestTrails) => this.storage.cacheForestTrails(forestTrails),
    });
  }

  /** Downloads the mountain's trails and POIs, and keeps them until `unpinMountain`. */
  async pinMountain(mountainId: string): Promise<MountainContent> {
    const content = await this.dependencies.api.request(
      getMountainContentEndpoint,
      { params: { mountainId } },
      { timeoutMs: DOWNLOAD_TIMEOUT_MS },
    );
    await this.storage.pinContent(content);
    return content;
  }

  unpinMountain(mountainId: string): Promise<void> {
    return this.storage.unpinContent(mountainId);
  }

  private get mountains(): MountainLookup | null {
    return this.store.getState().mountains;
  }

  private loadLocalIndex(): Promise<void> {
    this.localLoad ??= this.storage.readIndex().then(async (index) => {
      if (index) await this.activateIndex(index);
    });
    return this.localLoad;
  }

  private async downloadChangedIndex(): Promise<void> {
    const { api } = this.dependencies;
    this.store.setState({ updateError: null });
    await this.loadLocalIndex();
    const { version } = await api.request(getCatalogInfoEndpoint, {});
    if (version === this.mountains?.catalogInfo.version) return;

    const index = await api.request(
      getMountainIndexEndpoint,
      {},
      { timeoutMs: DOWNLOAD_TIMEOUT_MS },
    );
    // A server that has imported nothing yet must not replace the phone's summits.
    if (index.info.mountainCount === 0 && this.mountains !== null) return;
    await this.activateIndex(index);
    await this.storage.writeIndex(index);
  }

  private async activateIndex(index: EncodedMountainIndex): Promise<void> {
    this.store.setState({ mountains: await MountainLookup.create(decodeMountainIndex(index)) });
  }

  /** Returns the server's value, or else the local copy. Rejects when there is neither. */
  private async loadResource<Value>(resource: Resource<Value>): Promise<Value> {
    const localValue = await resource.readLocal();
    if (localValue !== null && !this.dependencies.networkMonitor.isOnline()) return localValue;
    try {
      const value = await resource.request(
        localValue === null ? {} : { timeoutMs: REFRESH_TIMEOUT_MS },
      );
      // A full disk must not hide a value that was received.
      await resource.writeCache(value).catch(() => undefined);
      return value;
    } catch (error) {
      if (localValue === null) throw error;
      return localValue;
    }
  }
}

function isSummitSupported(mountain: Mountain): boolean {
  return mountain.summitSupported;
}
