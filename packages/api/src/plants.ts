import { MAX_PLANT_NAME_LENGTH, MAX_PLANT_NOTE_LENGTH, TAXON_RANKS } from '@hiking/domain/plant';
import * as v from 'valibot';
import { createTextSchema, timeMsSchema, urlNumberSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

export const IDENTIFICATION_TIMEOUT_MS = 20_000;

const MAX_TAXON_NAME_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_RUNNER_UP_COUNT = 20;

const idSchema = v.pipe(uuidSchema, v.toLowerCase());
const plantParamsSchema = v.object({ plantId: idSchema });
const taxonNameSchema = createTextSchema(1, MAX_TAXON_NAME_LENGTH);

const plantIdentificationSchema = v.object({
  taxonRank: v.picklist(TAXON_RANKS),
  species: taxonNameSchema,
  labelName: v.nullable(taxonNameSchema),
  confidence: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  runnerUpGenera: v.pipe(v.array(taxonNameSchema), v.maxLength(MAX_RUNNER_UP_COUNT)),
  isSample: v.boolean(),
  features: createTextSchema(1, MAX_DESCRIPTION_LENGTH),
  toxicity: createTextSchema(1, MAX_DESCRIPTION_LENGTH),
});

export const plantEditsSchema = v.object({
  customName: createTextSchema(0, MAX_PLANT_NAME_LENGTH),
  note: createTextSchema(0, MAX_PLANT_NOTE_LENGTH),
});

const plantInputSchema = v.object({
  ...plantIdentificationSchema.entries,
  ...plantEditsSchema.entries,
  /** The hike in progress at the time of the photo. The server may not have that record yet. */
  recordId: v.nullable(uuidSchema),
  createdAt: timeMsSchema,
});

export type PlantInput = v.InferOutput<typeof plantInputSchema>;

const plantSchema = v.object({
  ...plantInputSchema.entries,
  /** Also the id of the photo. */
  id: uuidSchema,
  /** Signed, expiring and relative to the API origin. */
  photoUrl: v.string(),
});

export type Plant = v.InferOutput<typeof plantSchema>;

/**
 * Counts one scan for each photo, and only on success. Fails with `plantNotIdentified`,
 * `quotaExceeded` or `plantModelUnavailable`.
 */
export const identifyPlantEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/plant-identifications',
  summary: "Identify the plant in one of the user's photos",
  body: v.object({ photoId: idSchema }),
  response: plantIdentificationSchema,
});

/** A repeated request changes nothing. Fails with `gone` when the plant was deleted. */
export const savePlantEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/plants/:plantId',
  summary: 'Add the photo whose id is plantId to the collection',
  params: plantParamsSchema,
  body: plantInputSchema,
});

/** Fails with `gone` when the plant was deleted. */
export const updatePlantEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/api/plants/:plantId',
  summary: 'Change the name or the note of a plant',
  params: plantParamsSchema,
  body: v.pipe(v.partial(plantEditsSchema), v.minEntries(1)),
});

export const deletePlantEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/plants/:plantId',
  summary: 'Delete a plant and its photo, even before the plant has been saved',
  params: plantParamsSchema,
});

const plantChangesSchema = v.object({
  plants: v.array(plantSchema),
  deletedPlantIds: v.array(uuidSchema),
  /** The `cursor` of the next request. */
  cursor: v.number(),
  hasMore: v.boolean(),
});

export type PlantChanges = v.InferOutput<typeof plantChangesSchema>;

export const listPlantChangesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/plant-changes',
  summary: "List the user's plants that changed after a cursor, which starts at 0",
  query: v.object({ cursor: v.pipe(urlNumberSchema, v.safeInteger(), v.minValue(0)) }),
  response: plantChangesSchema,
});
