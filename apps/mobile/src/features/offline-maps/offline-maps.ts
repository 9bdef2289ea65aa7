import { HOUR_MS } from '@hiking/domain/time';
import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../platform/subscription';
import { createSerialQueue } from '../../sync/serial-queue';
import { STORED_IMAGE_QUERY_KEY } from '../map/use-stored-image';
import { downloadForecast, type DownloadDependencies } from './download/download-step';
import type { OfflineMountain } from './download/manifest';
import { ManifestStore } from './download/manifest-store';
import { MapDownloader } from './download/map-downloader';
import {
  MAX_CACHE_BYTES,
  measureStorage,
  removeExclusiveTiles,
  trimCache,
  type FileOwner,
  type StorageUsage,
} from './map-cache';

export const STORAGE_USAGE_QUERY_KEY = ['mapStorageUsage'];

const MAINTENANCE_INTERVAL_MS = HOUR_MS;
const MAX_REFRESHED_FORECAST_COUNT = 10;

interface OfflineMapDependencies extends DownloadDependencies {
  queryClient: QueryClient;
}

/** The mountains that are saved on this device, and the cache of the maps that are not. */
export class OfflineMaps {
  readonly manifests: ManifestStore;
  readonly downloader: MapDownloader;

  private readonly dependencies: OfflineMapDependencies;
  /** Keeps a removal from deleting a tile that a download has just counted as complete. */
  private readonly lockFiles = createSerialQueue();
  private manifestLoad: Promise<void> | null = null;
  private maintainedAtMs = -Infinity;

  constructor(dependencies: OfflineMapDependencies) {
    this.dependencies = dependencies;
    this.manifests = new ManifestStore(dependencies);
    const { manifests, lockFiles } = this;
    this.downloader = new MapDownloader({ ...dependencies, manifests, lockFiles });
  }

  /** Calls `resumeWork` now, after each reconnection and on each return to the foreground. */
  start(): Unsubscribe {
    const resumeWork = () =>
      void this.resumeWork().catch((error) =>
        console.warn('Offline map maintenance failed', error),
      );
    const unsubscribeFromNetwork = this.dependencies.networkMonitor.subscribe(resumeWork);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') resumeWork();
    });
    resumeWork();

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      this.downloader.stop();
    };
  }

  /** Continues the unfinished downloads, and runs the maintenance when it is due. */
  async resumeWork(): Promise<void> {
    await this.loadManifests();
    await Promise.all([this.downloader.runDownloads(), this.runMaintenance()]);
  }

  /** A mountain that is already saved stays usable while it is downloaded again. */
  async startDownload(mountain: OfflineMountain): Promise<void> {
    await this.manifests.addDownload(mountain);
    void this.downloader.runDownloads();
  }

  pauseDownload(mountainId: string): Promise<void> {
    return this.manifests.setPaused(mountainId, true);
  }

  async resumeDownload(mountainId: string): Promise<void> {
    await this.manifests.setPaused(mountainId, false);
    void this.downloader.runDownloads();
  }

  /** Keeps the saved map that the download would have replaced. */
  async cancelDownload(mountainId: string): Promise<void> {
    const previousOwners = this.listOwners();
    await this.manifests.removeDownload(mountainId);
    await this.releaseFiles(previousOwners);
  }

  async deleteMountain(mountainId: string): Promise<void> {
    const previousOwners = this.listOwners();
    await this.manifests.removeDownload(mountainId);
    await this.manifests.removeSavedMap(mountainId);
    await this.releaseFiles(previousOwners);
  }

  async clearCache(): Promise<void> {
    await this.limitCache(0);
    void this.downloader.runDownloads();
  }

  async measureStorage(): Promise<StorageUsage> {
    await this.loadManifests();
    return measureStorage(this.dependencies, this.listOwners());
  }

  private loadManifests(): Promise<void> {
    this.manifestLoad ??= this.manifests.loadManifests();
    return this.manifestLoad;
  }

  private listOwners(): FileOwner[] {
    const { savedMaps, downloads } = this.manifests.store.getState();
    return [...Object.values(savedMaps), ...Object.values(downloads)];
  }

  private async releaseFiles(previousOwners: FileOwner[]): Promise<void> {
    const { catalog } = this.dependencies;
    await this.lockFiles(async () => {
      await removeExclusiveTiles(this.dependencies, previousOwners, this.listOwners());
      await this.manifests.removeOrphanedDirectories((id) => catalog.unpinMountain(id));
    });
    await this.refreshFileQueries();
    void this.downloader.runDownloads();
  }

  private async limitCache(maxByteCount: number): Promise<void> {
    await this.loadManifests();
    const removedFileCount = await this.lockFiles(() =>
      trimCache(this.dependencies, this.listOwners(), maxByteCount),
    );
    if (removedFileCount > 0) await this.refreshFileQueries();
  }

  private refreshFileQueries(): Promise<void> {
    const { queryClient } = this.dependencies;
    queryClient.removeQueries({ queryKey: STORED_IMAGE_QUERY_KEY });
    return queryClient.invalidateQueries({ queryKey: STORAGE_USAGE_QUERY_KEY });
  }

  /** Skipped offline, where the cache cannot grow and an evicted tile cannot be replaced. */
  private async runMaintenance(): Promise<void> {
    const { clock, networkMonitor } = this.dependencies;
    const isDue = Math.abs(clock.getTimeMs() - this.maintainedAtMs) >= MAINTENANCE_INTERVAL_MS;
    if (!isDue || !networkMonitor.isOnline()) return;
    this.maintainedAtMs = clock.getTimeMs();

    const newestMaps = Object.values(this.manifests.store.getState().savedMaps)
      .sort((first, second) => second.savedAt - first.savedAt)
      .slice(0, MAX_REFRESHED_FORECAST_COUNT);
    await this.limitCache(MAX_CACHE_BYTES);
    await Promise.allSettled(
      newestMaps.map(({ mountain }) => downloadForecast(this.dependencies, mountain.id)),
    );
  }
}
