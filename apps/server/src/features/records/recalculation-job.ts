import { uuidSchema } from '@hiking/api/common';
import { TRACK_RULE_VERSION } from '@hiking/domain/track';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../../jobs/job';
import { listOutdatedRecords } from './repository';
import type { RecordService } from './service';

const BATCH_SIZE = 100;

export const recalculateRecordsJob = defineJob({
  name: 'recalculateRecords',
  runner: 'slow',
  maxAttempts: 1,
  payloadSchema: v.object({ afterId: v.optional(uuidSchema) }),
  cronSchedule: '*/10 * * * *',
});

/** Applies TRACK_RULE_VERSION to one batch of records, and enqueues the next batch. */
export function createRecalculationHandler({
  database,
  logger,
  records,
}: {
  database: Database;
  logger: Logger;
  records: RecordService;
}): JobHandler {
  return createJobHandler(recalculateRecordsJob, async ({ afterId }, { signal }) => {
    const batch = await listOutdatedRecords(database, {
      ruleVersion: TRACK_RULE_VERSION,
      afterId,
      maxCount: BATCH_SIZE,
    });
    for (const record of batch) {
      if (signal.aborted) return;
      await records.recalculateRecord(record).catch((error: unknown) => {
        logger.error({ err: error, recordId: record.id }, 'Record recalculation failed');
      });
    }
    if (batch.length === BATCH_SIZE) {
      await enqueueJob(
        database,
        recalculateRecordsJob,
        { afterId: batch.at(-1)?.id },
        { jobKey: 'nextBatch' },
      );
    }
  });
}
