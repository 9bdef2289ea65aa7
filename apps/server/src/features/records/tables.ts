import type { HikeRecord } from '@hiking/domain/record';
import type { JsonColumn } from '../../database/columns';

/** The figures with every vehicle-speed part excluded, even those marked as on foot. */
export interface RankedFigures {
  rankedDistanceM: number;
  rankedElevGainM: number;
  rankedSummitIds: string[];
}

export interface StoredRecord extends HikeRecord, RankedFigures {
  userId: string;
  /** The value of the user's cursor at the latest change. */
  changeNumber: number;
}

export interface RecordTables {
  /** Summaries only. The track is the media with the record's id. */
  records: Omit<StoredRecord, 'onFootRanges'> & {
    onFootRanges: JsonColumn<HikeRecord['onFootRanges']>;
  };
  recordTombstones: { userId: string; recordId: string; changeNumber: number };
  recordCursors: { userId: string; changeNumber: number };
}
