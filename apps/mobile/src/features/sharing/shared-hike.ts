import type { Mountain } from '@hiking/domain/catalog';
import { HIDDEN_END_RADIUS_M, hideTrackEnds } from '@hiking/domain/privacy';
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

/** Always omits the parts in a vehicle, which often lead to the hiker's home. */
export function selectSharedTrack(track: SharedTrack, areEndsHidden: boolean): SharedTrack {
  const runs = areEndsHidden ? hideTrackEnds(track.runs) : track.runs;
  const hiddenLengthM = areEndsHidden ? HIDDEN_END_RADIUS_M : 0;
  const endDistanceM = (track.profile.at(-1)?.distanceM ?? 0) - hiddenLengthM;
  return {
    runs: runs.filter((run) => run.style !== 'excluded'),
    profile: track.profile.filter(
      ({ distanceM }) => distanceM >= hiddenLengthM && distanceM <= endDistanceM,
    ),
  };
}
