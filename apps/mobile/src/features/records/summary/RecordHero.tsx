import type { HikeRecord } from '@hiking/domain/record';
import type { ReactNode } from 'react';
import { RouteReliefImage } from '../../terrain/ReliefImage';
import type { RecordTrack } from './use-record-track';

const NO_RUNS = [] as const;

interface RecordHeroProps {
  record: HikeRecord;
  track: RecordTrack | undefined;
  children: ReactNode;
}

export function RecordHero({ record, track, children }: RecordHeroProps) {
  return (
    <RouteReliefImage
      recordId={record.id}
      runs={track?.runs ?? NO_RUNS}
      startedAt={record.startedAt}
    >
      {children}
    </RouteReliefImage>
  );
}
