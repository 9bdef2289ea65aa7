import * as v from 'valibot';
import { timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

export const MAX_SHARED_RECORDS_PER_USER = 20;

/** What the readers of a thread see of a record. Its track stays private. */
const sharedRecordSchema = v.object({
  id: uuidSchema,
  userId: uuidSchema,
  displayName: v.string(),
  title: v.string(),
  startedAt: v.nullable(timeMsSchema),
  timeZone: v.string(),
  distanceM: v.number(),
  movingSec: v.number(),
  elevGainM: v.number(),
  summitIds: v.array(v.string()),
  /** See `encodeOutline`. */
  outline: v.array(v.number()),
});

export type SharedRecord = v.InferOutput<typeof sharedRecordSchema>;

const sharedRecordParamsSchema = v.object({ threadId: uuidSchema, recordId: uuidSchema });

export const listSharedRecordsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/threads/:threadId/records',
  summary: 'List the records that were shared with a crew or a meetup, newest first',
  params: v.object({ threadId: uuidSchema }),
  response: v.object({ records: v.array(sharedRecordSchema) }),
});

/** Fails with `notFound` until the record is backed up, and with `conflict` past the limit. */
export const shareRecordEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/threads/:threadId/records/:recordId',
  summary: "Share one of the user's records with a crew or a meetup",
  params: sharedRecordParamsSchema,
});

export const unshareRecordEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/threads/:threadId/records/:recordId',
  summary: "Stop sharing one of the user's records",
  params: sharedRecordParamsSchema,
});
