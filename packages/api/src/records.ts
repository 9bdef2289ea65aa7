import { MAX_TITLE_LENGTH, RECORD_SOURCES, type HikeRecord } from '@hiking/domain/record';
import * as v from 'valibot';
import { catalogIdSchema } from './catalog';
import { createTextSchema, timeMsSchema, urlNumberSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

const MAX_ON_FOOT_RANGE_COUNT = 1000;
const MAX_TIME_ZONE_LENGTH = 64;

const recordParamsSchema = v.object({ recordId: v.pipe(uuidSchema, v.toLowerCase()) });

export const recordTitleSchema = createTextSchema(1, MAX_TITLE_LENGTH);

const finiteSchema = v.pipe(v.number(), v.finite());

const recordEditsSchema = v.object({
  title: recordTitleSchema,
  // A range repeats the times of two fixes, which can have a fractional part.
  onFootRanges: v.pipe(
    v.array(v.object({ startedAt: finiteSchema, endedAt: finiteSchema })),
    v.maxLength(MAX_ON_FOOT_RANGE_COUNT),
  ),
});

const recordInputSchema = v.object({
  ...recordEditsSchema.entries,
  source: v.picklist(RECORD_SOURCES),
  trailId: v.nullable(catalogIdSchema),
  startedAt: v.nullable(timeMsSchema),
  endedAt: v.nullable(timeMsSchema),
  // Any name is accepted, because the phone may support a zone that the server does not.
  timeZone: createTextSchema(1, MAX_TIME_ZONE_LENGTH),
  createdAt: timeMsSchema,
});

export type RecordInput = v.InferOutput<typeof recordInputSchema>;

export const hikeRecordSchema: v.GenericSchema<HikeRecord> = v.object({
  ...recordInputSchema.entries,
  id: uuidSchema,
  state: v.literal('finished'),
  startDate: v.nullable(v.string()),
  distanceM: finiteSchema,
  excludedDistanceM: finiteSchema,
  durationSec: finiteSchema,
  movingSec: finiteSchema,
  elevGainM: finiteSchema,
  elevLossM: finiteSchema,
  maxAltM: v.nullable(finiteSchema),
  summitIds: v.array(v.string()),
  pointCount: v.number(),
  outline: v.array(v.number()),
  trackHash: v.string(),
  ruleVersion: v.number(),
});

/**
 * The track file must have been uploaded as the media whose id is `recordId`. A repeated request
 * applies only `title` and `onFootRanges`. Fails with `gone` when the record was deleted or
 * duplicates another record of the user.
 */
export const saveRecordEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/records/:recordId',
  summary: 'Store a finished record and derive its figures from its uploaded track',
  params: recordParamsSchema,
  body: recordInputSchema,
});

/** Fails with `gone` when the record was deleted. */
export const updateRecordEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/api/records/:recordId',
  summary: 'Change the title or the on-foot ranges of a record',
  params: recordParamsSchema,
  body: v.partial(recordEditsSchema),
});

export const deleteRecordEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/records/:recordId',
  summary: 'Delete a record and its track, even before the record has been stored',
  params: recordParamsSchema,
});

const recordChangesSchema = v.object({
  records: v.array(hikeRecordSchema),
  deletedRecordIds: v.array(uuidSchema),
  /** The `cursor` of the next request. */
  cursor: v.number(),
  hasMore: v.boolean(),
});

export type RecordChanges = v.InferOutput<typeof recordChangesSchema>;

export const listRecordChangesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/record-changes',
  summary: "List the user's records that changed after a cursor, which starts at 0",
  query: v.object({ cursor: v.pipe(urlNumberSchema, v.safeInteger(), v.minValue(0)) }),
  response: recordChangesSchema,
});

/** `recordIds` is null when `checksum` equals their `computeIdChecksum`. */
export const listRecordIdsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/record-ids',
  summary: "List the ids of the user's records, unless they match a checksum",
  query: v.object({ checksum: v.pipe(urlNumberSchema, v.safeInteger(), v.minValue(0)) }),
  response: v.object({ recordIds: v.nullable(v.array(uuidSchema)) }),
});
