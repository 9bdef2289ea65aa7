import { createStore } from 'zustand/vanilla';
import { readJsonFile, writeJsonFile } from '../../../platform/json-file';
import type { Services } from '../../../platform/services';
import { createSerialQueue } from '../../../sync/serial-queue';
import { getMapDirectory, getSavedMapDirectory } from '../../map/map-storage';
import {
  downloadSchema,
  savedMapSchema,
  type DownloadProgress,
  type MapDownload,
  type OfflineMountain,
  type SavedMap,
} from './manifest';

const SAVED_MAP_FILE_NAME = 'saved.json';
const DOWNLOAD_FILE_NAME = 'download.json';

type ManifestServices = Pick<Services, 'clock' | 'createUuid' | 'fileSystem' | 'serverUrl'>;

/** Both records are keyed by mountain id. */
export interface Manifests {
  savedMaps: Record<string, SavedMap>;
  downloads: Record<string, MapDownload>;
}

/** The manifests of saved and downloading mountains. A change is written, then published. */
export class ManifestStore {
  readonly store = createStore<Manifests>(() => ({ savedMaps: {}, downloads: {} }));

  private readonly services: ManifestServices;
  private readonly enqueueChange = createSerialQueue();

  constructor(services: ManifestServices) {
    this.services = services;
  }

  loadManifests(): Promise<void> {
    return this.enqueueChange(async () => {
      const { fileSystem } = this.services;
      const manifests: Manifests = { savedMaps: {}, downloads: {} };
      const entries = await fileSystem.listDirectory(getSavedMapDirectory(this.services));
      for (const { name: mountainId, path } of entries) {
        const [savedMap, download] = await Promise.all([
          readJsonFile(fileSystem, `${path}/${SAVED_MAP_FILE_NAME}`, savedMapSchema),
          readJsonFile(fileSystem, `${path}/${DOWNLOAD_FILE_NAME}`, downloadSchema),
        ]);
        if (savedMap) manifests.savedMaps[mountainId] = savedMap;
        if (download) manifests.downloads[mountainId] = download;
      }
      this.store.setState(manifests);
    });
  }

  /** Has no effect when the mountain already has a download. */
  addDownload({ id, name, names, lat, lon }: OfflineMountain): Promise<void> {
    return this.enqueueChange(async () => {
      if (this.store.getState().downloads[id]) return;
      await this.services.fileSystem.createNoBackupDirectory(getMapDirectory(this.services));
      await this.writeDownload({
        id: this.services.createUuid(),
        mountain: { id, name, names, lat, lon },
        content: null,
        completedTileCount: 0,
        byteCount: 0,
        isPaused: false,
      });
    });
  }

  setPaused(mountainId: string, isPaused: boolean): Promise<void> {
    return this.enqueueChange(async () => {
      const download = this.store.getState().downloads[mountainId];
      if (download) await this.writeDownload({ ...download, isPaused });
    });
  }

  /** Turns a complete download into a SavedMap. Ignores one that was removed in the meantime. */
  recordProgress({ id, mountain }: MapDownload, progress: DownloadProgress): Promise<void> {
    return this.enqueueChange(async () => {
      const { savedMaps, downloads } = this.store.getState();
      const download = downloads[mountain.id];
      if (download?.id !== id) return;
      const { content, completedTileCount, byteCount } = progress;
      if (completedTileCount < content.tiles.length) {
        return this.writeDownload({ ...download, ...progress });
      }

      const { clock, fileSystem } = this.services;
      const directory = this.getDirectory(mountain.id);
      const savedMap = { mountain, content, byteCount, savedAt: clock.getTimeMs() };
      await writeJsonFile(fileSystem, `${directory}/${SAVED_MAP_FILE_NAME}`, savedMap);
      await fileSystem.removePath(`${directory}/${DOWNLOAD_FILE_NAME}`);
      this.store.setState({
        savedMaps: { ...savedMaps, [mountain.id]: savedMap },
        downloads: omitKey(downloads, mountain.id),
      });
    });
  }

  removeDownload(mountainId: string): Promise<void> {
    return this.enqueueChange(async () => {
      const path = `${this.getDirectory(mountainId)}/${DOWNLOAD_FILE_NAME}`;
      await this.services.fileSystem.removePath(path);
      this.store.setState(({ downloads }) => ({ downloads: omitKey(downloads, mountainId) }));
    });
  }

  removeSavedMap(mountainId: string): Promise<void> {
    return this.enqueueChange(async () => {
      const path = `${this.getDirectory(mountainId)}/${SAVED_MAP_FILE_NAME}`;
      await this.services.fileSystem.removePath(path);
      this.store.setState(({ savedMaps }) => ({ savedMaps: omitKey(savedMaps, mountainId) }));
    });
  }

  /** Removes each mountain directory that has no manifest, after `releaseMountain` for its id. */
  removeOrphanedDirectories(releaseMountain: (mountainId: string) => Promise<void>): Promise<void> {
    return this.enqueueChange(async () => {
      const { fileSystem } = this.services;
      const entries = await fileSystem.listDirectory(getSavedMapDirectory(this.services));
      for (const { name: mountainId, path } of entries) {
        if (mountainId in this.store.getState().downloads) continue;
        if (await fileSystem.exists(`${path}/${SAVED_MAP_FILE_NAME}`)) continue;
        await releaseMountain(mountainId);
        await fileSystem.removePath(path);
      }
    });
  }

  private getDirectory(mountainId: string): string {
    return `${getSavedMapDirectory(this.services)}/${mountainId}`;
  }

  private async writeDownload(download: MapDownload): Promise<void> {
    const mountainId = download.mountain.id;
    const path = `${this.getDirectory(mountainId)}/${DOWNLOAD_FILE_NAME}`;
    await writeJsonFile(this.services.fileSystem, path, download);
    this.store.setState(({ downloads }) => ({
      downloads: { ...downloads, [mountainId]: download },
    }));
  }
}

function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _omittedValue, ...otherEntries } = record;
  return otherEntries;
}
