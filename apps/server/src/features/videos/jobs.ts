import * as v from 'valibot';
import { defineJob } from '../../jobs/job';

/**
 * `record_videos` is the queue, and each run of this job renders its oldest entry. The jobs of a
 * killed instance stay locked for 4 hours, so the schedule is what resumes their videos.
 */
export const renderNextVideoJob = defineJob({
  name: 'renderNextVideo',
  runner: 'slow',
  maxAttempts: 1,
  payloadSchema: v.object({}),
  cronSchedule: '* * * * *',
});

export const deleteVideoFilesJob = defineJob({
  name: 'deleteVideoFiles',
  runner: 'standard',
  maxAttempts: 10,
  payloadSchema: v.object({ userId: v.string(), videoId: v.string(), posterId: v.string() }),
});
