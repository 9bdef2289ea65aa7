import { isRetryableError } from '@hiking/api/errors';
import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { createStore } from 'zustand/vanilla';
import { coalesceRuns } from '../../../sync/coalesce-runs';
import { estimateRemainingByteCount } from './download-progress';
import { runDownloadStep, type DownloadDependencies } from './download-step';
import type { MapDownload } from './manifest';
import type { ManifestStore } from './manifest-store';

/** Downloads leave this much free, so that a recording can always be stored. */
export const RESERVED_BYTES = 100_000_000;

export const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export type DownloadProblem = 'noConnection' | 'storageFull' | 'failed';

interface DownloaderState {
  activeMountainId: string | null;
  /** Keyed by download id. */
  problems: Record<string, DownloadProblem>;
}

interface DownloaderDependencies extends DownloadDependencies {
  manifests: ManifestStore;
  /** Runs `task` while nothing else changes the map files. */
  lockFiles: (task: () => Promise<void>) => Promise<void>;
}

/** Runs the downloads that are not paused, one at a time. */
export class MapDownloader {
  readonly store = createStore<DownloaderState>(() => ({ activeMountainId: null, problems: {} }));

  private readonly dependencies: DownloaderDependencies;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(dependencies: DownloaderDependencies) {
    this.dependencies = dependencies;
  }

  /** Retries every download that has a problem. Resolves once no download can advance. */
  runDownloads(): Promise<void> {
    this.store.setState({ problems: {} });
    return this.runUntilIdle();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private readonly runUntilIdle = coalesceRuns(async () => {
    while (this.findNextDownload()) await this.dependencies.lockFiles(() => this.runNextStep());
    this.store.setState({ activeMountainId: null });
    this.scheduleRetry();
  });

  private findNextDownload(): MapDownload | undefined {
    if (this.isStopped) return undefined;
    const { problems } = this.store.getState();
    const { downloads } = this.dependencies.manifests.store.getState();
    return Object.values(downloads).find(({ id, isPaused }) => !isPaused && !problems[id]);
  }

  private async runNextStep(): Promise<void> {
    const download = this.findNextDownload();
    if (!download) return;
    this.store.setState({ activeMountainId: download.mountain.id });
    const problem = await this.advanceDownload(download);
    if (problem === null) return;
    this.store.setState(({ problems }) => ({ problems: { ...problems, [download.id]: problem } }));
  }

  private async advanceDownload(download: MapDownload): Promise<DownloadProblem | null> {
    const { manifests, networkMonitor } = this.dependencies;
    if (await this.isStorageFull(download)) return 'storageFull';
    if (!networkMonitor.isOnline()) return 'noConnection';
    try {
      await manifests.recordProgress(download, await runDownloadStep(this.dependencies, download));
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      return null;
    } catch (error) {
      // The native file transfer reports a failed write as a network error.
      if (await this.isStorageFull(download)) return 'storageFull';
      return isRetryableError(error) ? 'noConnection' : 'failed';
    }
  }

  private async isStorageFull(download: MapDownload): Promise<boolean> {
    const freeByteCount = await this.dependencies.fileSystem
      .getFreeByteCount()
      .catch(() => Infinity);
    return freeByteCount < RESERVED_BYTES + estimateRemainingByteCount(download);
  }

  /** A weak signal fails requests while the OS still reports a connection, so no event follows. */
  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    const isWaiting = Object.values(this.store.getState().problems).includes('noConnection');
    if (this.isStopped || !isWaiting || !this.dependencies.networkMonitor.isOnline()) return;
    this.retryTimer = setTimeout(() => void this.runDownloads(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
