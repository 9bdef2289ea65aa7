import type { MissionDetails, MissionProgress } from '@hiking/domain/mission';
import type { TimeRange } from '@hiking/domain/track';
import type { JsonColumn } from '../../database/columns';

export interface MissionTables {
  /** A row outlives its record until the next update, which thereby sees what a deletion removed. */
  missionHikes: {
    userId: string;
    recordId: string;
    /** With `version` and `onFootRanges`, the inputs from which `hikeJson` was derived. */
    changeNumber: number;
    version: string;
    onFootRanges: JsonColumn<TimeRange[]>;
    /** The server's time when the record was first measured. */
    receivedAt: number;
    /** A MissionHike, as text so that only worker threads parse it. Null for a route. */
    hikeJson: string | null;
  };
  missionProgress: MissionProgress & { userId: string };
  missionSummaries: {
    userId: string;
    /** The record cursor that the progress includes. Null while records remain to be measured. */
    changeNumber: number | null;
    version: string;
    details: JsonColumn<MissionDetails>;
  };
}
