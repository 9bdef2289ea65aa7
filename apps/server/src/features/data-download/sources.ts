import * as v from 'valibot';
import { httpUrlSchema, parseEnvironment, type Environment } from '../../config';

const sourcesSchema = v.object({
  openPeaksUrl: v.optional(
    httpUrlSchema,
    'https://raw.githubusercontent.com/open-peaks/data/master/_index.geojson',
  ),
  wikidataSparqlUrl: v.optional(httpUrlSchema, 'https://query.wikidata.org/sparql'),
  geofabrikIndexUrl: v.optional(httpUrlSchema, 'https://download.geofabrik.de/index-v1.json'),
  elevationTilesUrl: v.optional(
    httpUrlSchema,
    'https://s3.amazonaws.com/elevation-tiles-prod/skadi',
  ),
  plantModelUrl: v.optional(
    httpUrlSchema,
    'https://www.kaggle.com/api/v1/models/google/aiy/tfLite/vision-classifier-plants-v1/3/download',
  ),
  plantModelSha256: v.optional(
    v.string(),
    '9ff2cc02d066fc266045ce299f04fb76907d9313d576881b61c255aa19433521',
  ),
  plantLabelsUrl: v.optional(
    httpUrlSchema,
    'https://raw.githubusercontent.com/google-coral/test_data/master/inat_plant_labels.txt',
  ),
  publicUrl: v.optional(httpUrlSchema),
});

export type Sources = v.InferOutput<typeof sourcesSchema>;

export function loadSources(environment: Environment): Sources {
  return parseEnvironment(sourcesSchema, environment);
}
