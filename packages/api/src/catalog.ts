import {
  isEncodedMountainIndex,
  MOUNTAIN_TAGS,
  POI_TYPES,
  TRAIL_SHAPES,
  TRAIL_SOURCES,
  type EncodedMountainIndex,
} from '@hiking/domain/catalog';
import * as v from 'valibot';
import {
  createTextSchema,
  latSchema,
  localizedNamesSchema,
  lonSchema,
  polylineSchema,
} from './common';
import { defineEndpoint } from './endpoint';

const MAX_TRAIL_SEARCH_TEXT_LENGTH = 100;

/** The id of a mountain, a trail, a POI or a forest trail. It is safe as a file name. */
export const catalogIdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,100}$/));

const nameEntries = { name: v.string(), names: localizedNamesSchema };
const positionEntries = { lat: latSchema, lon: lonSchema };

export const mountainSchema = v.object({
  id: catalogIdSchema,
  ...nameEntries,
  summitName: v.nullable(v.object(nameEntries)),
  countryCode: v.string(),
  ...positionEntries,
  summitElevM: v.number(),
  summitSupported: v.boolean(),
  tags: v.array(v.picklist(MOUNTAIN_TAGS)),
  fame: v.number(),
  trailCount: v.number(),
});

export const trailSummarySchema = v.object({
  id: catalogIdSchema,
  mountainId: catalogIdSchema,
  forestTrailId: v.nullable(catalogIdSchema),
  ...nameEntries,
  source: v.picklist(TRAIL_SOURCES),
  shape: v.picklist(TRAIL_SHAPES),
  reachesSummit: v.boolean(),
  distanceM: v.number(),
  estDurationMin: v.number(),
  elevGainM: v.nullable(v.number()),
  trailhead: v.object(positionEntries),
  popularity: v.number(),
  has3d: v.boolean(),
  previewPolyline: polylineSchema,
});

const trailSchema = v.object({ ...trailSummarySchema.entries, polyline: polylineSchema });

const poiSchema = v.object({
  id: catalogIdSchema,
  mountainId: catalogIdSchema,
  type: v.picklist(POI_TYPES),
  ...nameEntries,
  ...positionEntries,
});

const forestTrailSchema = v.object({
  id: catalogIdSchema,
  ...nameEntries,
  ...positionEntries,
  distanceM: v.number(),
  sections: v.array(trailSummarySchema),
});

export const getCatalogInfoEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/catalog',
  summary: 'Get the catalog version and counts',
  isPublic: true,
  response: v.object({
    version: v.string(),
    mountainCount: v.number(),
    trailCount: v.number(),
    poiCount: v.number(),
    countryCount: v.number(),
  }),
});

export const getMountainIndexEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/catalog/index',
  summary: 'Get the columnar index of every mountain',
  isPublic: true,
  response: v.custom<EncodedMountainIndex>(isEncodedMountainIndex),
});

export const getMountainEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/mountains/:mountainId',
  summary: 'Get a mountain with its trail summaries and POIs',
  isPublic: true,
  params: v.object({ mountainId: catalogIdSchema }),
  response: v.object({
    mountain: mountainSchema,
    trails: v.array(trailSummarySchema),
    pois: v.array(poiSchema),
  }),
});

export const getMountainContentEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/mountains/:mountainId/content',
  summary: 'Get a mountain with its full trails and POIs, for offline use',
  isPublic: true,
  params: v.object({ mountainId: catalogIdSchema }),
  response: v.object({
    mountain: mountainSchema,
    trails: v.array(trailSchema),
    pois: v.array(poiSchema),
  }),
});

export const getTrailEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/trails/:trailId',
  summary: 'Get a trail with its mountain',
  isPublic: true,
  params: v.object({ trailId: catalogIdSchema }),
  response: v.object({ trail: trailSchema, mountain: mountainSchema }),
});

export const searchTrailsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/trails',
  summary: 'Search trails by the start of any word of their name, in any language',
  isPublic: true,
  query: v.object({ text: createTextSchema(1, MAX_TRAIL_SEARCH_TEXT_LENGTH) }),
  response: v.object({
    results: v.array(v.object({ trail: trailSummarySchema, mountain: mountainSchema })),
  }),
});

export const listForestTrailsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/forest-trails',
  summary: 'List the national forest trails with their sections',
  isPublic: true,
  response: v.object({ forestTrails: v.array(forestTrailSchema) }),
});
