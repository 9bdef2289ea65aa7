import { readFile } from 'node:fs/promises';
import { isInBounds } from '@hiking/domain/geo';
import {
  findWalkedRanges,
  listWalkedCountries,
  listWalkIntervals,
  type MissionHike,
} from '@hiking/domain/mission';
import { decodeTrackFile, getTrackOptions } from '@hiking/domain/record';
import { analyzeTrack, type PathPoint, type TimeRange } from '@hiking/domain/track';
import { iso1A2Code } from '@rapideditor/country-coder';
import type { OutdatedRecord } from './hike-repository';
import type { ForestSection } from './mission-catalog';

export interface HikeTask {
  /** A track file that was validated when its record was stored. */
  filePath: string;
  record: OutdatedRecord;
  hikedAt: number;
  sections: ForestSection[];
}

function listWalkedSections(path: PathPoint[], sections: ForestSection[]): MissionHike['sections'] {
  return sections
    .filter(({ bounds }) => path.some((point) => isInBounds(point, bounds)))
    .map(({ trailId, polylineJson }) => ({
      trailId,
      ranges: findWalkedRanges(path, JSON.parse(polylineJson)),
    }))
    .filter(({ ranges }) => ranges.length > 0);
}

/** Returns a MissionHike as JSON. */
export default async function measureHike({
  filePath,
  record,
  hikedAt,
  sections,
}: HikeTask): Promise<string> {
  const points = await decodeTrackFile(await readFile(filePath));
  const computePath = (onFootRanges: TimeRange[]) =>
    analyzeTrack(points, getTrackOptions({ ...record, onFootRanges })).path;
  const path = computePath(record.onFootRanges);
  const measureRankedFigures = () => ({
    intervals: listWalkIntervals(record.onFootRanges.length === 0 ? path : computePath([])),
    elevGainM: record.rankedElevGainM,
    summitIds: record.rankedSummitIds,
  });

  return JSON.stringify({
    recordId: record.id,
    hikedAt,
    timeZone: record.timeZone,
    intervals: listWalkIntervals(path),
    summitIds: record.summitIds,
    countryCodes: listWalkedCountries(path, ({ lat, lon }) => iso1A2Code([lon, lat])),
    sections: listWalkedSections(path, sections),
    ranked: record.source === 'recorded' ? measureRankedFigures() : null,
  } satisfies MissionHike);
}
