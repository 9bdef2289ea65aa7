import * as v from 'valibot';
import { defineJob } from '../../jobs/job';

/** `maxAttempts` exceeds MAX_RENDER_ATTEMPTS, because an attempt can fail before its claim. */
export const renderVideoJob = defineJob({
  name: 'renderVideo',
  runner: 'slow',
  maxAttempts: 10,
  payloadSchema: v.object({ recordId: v.string() }),
});

export const deleteVideoFilesJob = defineJob({
  name: 'deleteVideoFiles',
  runner: 'standard',
  maxAttempts: 10,
  payloadSchema: v.object({ userId: v.string(), videoId: v.string(), posterId: v.string() }),
});
