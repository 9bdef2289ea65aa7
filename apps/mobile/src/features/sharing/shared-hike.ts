import type { Mountain } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import { HIDDEN_END_RADIUS_M, hideTrackEnds, isPrivateEnd } from '@hiking/domain/privacy';
import type { HikeRecord } from '@hiking/domain/record';
import type { RecordTrack } from '../records/summary/use-record-track';
import type { CardFormat } from './cards/card-geometry';

type SharedTrack = Pick<RecordTrack, 'runs' | 'profile'>;

/** Everything that a shared image may show. Draw no position from `record.outline`. */
export interface SharedHike extends SharedTrack {
  record: HikeRecord;
  summit: Mountain | undefined;
}

export interface CardProps {
  hike: SharedHike;
  format: CardFormat;
}

function hideEnds({ runs, profile }: SharedTrack, summits: readonly LatLon[]): SharedTrack {
  const getHiddenLengthM = (end: LatLon | undefined) =>
    end === undefined || isPrivateEnd(end, summits) ? HIDDEN_END_RADIUS_M : 0;
  const startM = getHiddenLengthM(runs[0]?.positions[0]);
  const endM = (profile.at(-1)?.distanceM ?? 0) - getHiddenLengthM(runs.at(-1)?.positions.at(-1));
  return {
    runs: hideTrackEnds(runs, summits),
    profile: profile.filter(({ distanceM }) => distanceM >= startM && distanceM <= endM),
  };
}

/** Always omits the parts in a vehicle, which often lead to the hiker's home. */
export function selectSharedTrack(
  track: SharedTrack,
  summits: readonly LatLon[],
  areEndsHidden: boolean,
): SharedTrack {
  const { runs, profile } = areEndsHidden ? hideEnds(track, summits) : track;
  return { runs: runs.filter((run) => run.style !== 'excluded'), profile };
}
