import { readFile } from 'node:fs/promises';
import type { LatLon } from '@hiking/domain/geo';
import { decodeTrackFile } from '@hiking/domain/record';
import { analyzeTrack, type TrackOptions } from '@hiking/domain/track';
import { sampleVisibleTrack, type TrackSample } from './track-samples';

export interface TrackFile {
  /** A track file that was validated when its record was stored. */
  filePath: string;
  options: TrackOptions;
}

export interface SamplingTask extends TrackFile {
  summit: LatLon | null;
}

export default async function sampleTrackFile({
  filePath,
  options,
  summit,
}: SamplingTask): Promise<TrackSample[]> {
  const points = await decodeTrackFile(await readFile(filePath));
  return sampleVisibleTrack(analyzeTrack(points, options).path, summit);
}
