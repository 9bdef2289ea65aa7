import { uuidSchema } from '@hiking/api/common';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { defineJob, enqueueJob } from '../../jobs/job';
import type { RecordListener } from '../records/record-events';

export const updateMissionsJob = defineJob({
  name: 'updateMissions',
  runner: 'standard',
  maxAttempts: 10,
  payloadSchema: v.object({ userId: uuidSchema }),
});

/** A user has one pending job at most, however many records change. */
export function enqueueMissionUpdate(
  database: Database,
  userId: string,
  delayMs = 0,
): Promise<void> {
  return enqueueJob(
    database,
    updateMissionsJob,
    { userId },
    { jobKey: userId, keepsRunTime: true, delayMs },
  );
}

export const requestMissionUpdate: RecordListener = (transaction, { record }) =>
  enqueueMissionUpdate(transaction, record.userId);
