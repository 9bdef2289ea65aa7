import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/runtime-context';
import type { MapDownload, SavedMap } from './download/manifest';
import type { DownloadProblem } from './download/map-downloader';

export type DownloadPhase = 'downloading' | 'queued' | 'paused' | DownloadProblem;

interface DownloadStatus extends MapDownload {
  phase: DownloadPhase;
}

/** A mountain that is being updated has both. */
export interface MapStatus {
  savedMap: SavedMap | undefined;
  download: DownloadStatus | undefined;
}

export function useMapStatus(mountainId: string): MapStatus {
  const { manifests, downloader } = useAppRuntime().offlineMaps;
  const savedMap = useStore(manifests.store, ({ savedMaps }) => savedMaps[mountainId]);
  const download = useStore(manifests.store, ({ downloads }) => downloads[mountainId]);
  const { activeMountainId, problems } = useStore(downloader.store);

  function getPhase({ id, isPaused }: MapDownload): DownloadPhase {
    if (isPaused) return 'paused';
    return problems[id] ?? (activeMountainId === mountainId ? 'downloading' : 'queued');
  }

  return { savedMap, download: download && { ...download, phase: getPhase(download) } };
}
