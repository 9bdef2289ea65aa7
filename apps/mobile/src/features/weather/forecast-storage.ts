import type { ApiClient } from '@hiking/api/client';
import {
  forecastSchema,
  getAreaForecastEndpoint,
  getMountainForecastEndpoint,
} from '@hiking/api/weather';
import type { LatLon } from '@hiking/domain/geo';
import { DAY_MS } from '@hiking/domain/time';
import { getAreaCenter, type Forecast } from '@hiking/domain/weather';
import type { FileSystem } from '../../platform/file-system';
import { readJsonFile, writeJsonFile } from '../../platform/json-file';

// By then every day of a forecast is in the past.
const RETENTION_MS = 10 * DAY_MS;

/** A mountain's summit, or the area around a position. */
export type ForecastTarget = { mountainId: string } | LatLon;

export function getTargetKey(target: ForecastTarget): string {
  if ('mountainId' in target) return `mountain_${target.mountainId}`;
  const { lat, lon } = getAreaCenter(target);
  return `area_${lat}_${lon}`;
}

/** It is not in the cache directory, which can be cleared while the hiker has no signal. */
function getDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/forecasts`;
}

function getFilePath(fileSystem: FileSystem, target: ForecastTarget): string {
  return `${getDirectory(fileSystem)}/${getTargetKey(target)}.json`;
}

async function removeExpiredFiles(fileSystem: FileSystem): Promise<void> {
  const entries = await fileSystem.listDirectory(getDirectory(fileSystem));
  const newestModifiedAtMs = Math.max(...entries.map((entry) => entry.modifiedAtMs));
  for (const { path, modifiedAtMs } of entries) {
    if (modifiedAtMs < newestModifiedAtMs - RETENTION_MS) await fileSystem.removePath(path);
  }
}

/** Returns null where the provider has no coverage. An exact position is never sent. */
export async function fetchForecast(
  api: ApiClient,
  target: ForecastTarget,
): Promise<Forecast | null> {
  const { forecast } = await ('mountainId' in target
    ? api.request(getMountainForecastEndpoint, { params: target })
    : api.request(getAreaForecastEndpoint, { query: getAreaCenter(target) }));
  return forecast;
}

export async function storeForecast(
  fileSystem: FileSystem,
  target: ForecastTarget,
  forecast: Forecast,
): Promise<void> {
  await fileSystem.createNoBackupDirectory(getDirectory(fileSystem));
  await writeJsonFile(fileSystem, getFilePath(fileSystem, target), forecast);
  await removeExpiredFiles(fileSystem);
}

export function readStoredForecast(
  fileSystem: FileSystem,
  target: ForecastTarget,
): Promise<Forecast | null> {
  return readJsonFile(fileSystem, getFilePath(fileSystem, target), forecastSchema);
}
