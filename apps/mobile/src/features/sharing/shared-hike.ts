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

function hideEnds({ runs, profile }: SharedTrack): SharedTrack {
  const lengthM = profile.at(-1)?.distanceM ?? 0;
  return {
    runs: hideTrackEnds(runs),
    profile: profile.filter(
      ({ distanceM }) => Math.min(distanceM, lengthM - distanceM) >= HIDDEN_END_RADIUS_M,
    ),
  };
}

/** Always omits the parts in a vehicle, which often lead to the hiker's home. */
export function selectSharedTrack(track: SharedTrack, areEndsHidden: boolean): SharedTrack {
  const { runs, profile } = areEndsHidden ? hideEnds(track) : track;
  return { runs: runs.filter((run) => run.style !== 'excluded'), profile };
}
