import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import * as v from 'valibot';
import { parseSourceRecord } from '../source-files';

const MAX_GEOJSON_BYTES = 256 * 1024 * 1024;

/** One check instead of a schema for each coordinate, because a file has a million positions. */
function isPosition(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  const [lon, lat] = value as unknown[];
  return (
    typeof lon === 'number' &&
    typeof lat === 'number' &&
    Math.abs(lon) <= 180 &&
    Math.abs(lat) <= 90
  );
}

/** The third coordinate, a GPS elevation, is too noisy for elevation gain and is discarded. */
const positionSchema = v.pipe(
  v.custom<[number, number]>(isPosition, 'Expected [longitude, latitude] in degrees'),
  v.transform(([lon, lat]) => ({ lat, lon })),
);

const featureSchema = v.object({
  properties: v.object({
    그룹: v.nullish(v.string(), ''),
    코스ID: v.nullish(v.string(), ''),
    이름: v.nullish(v.string(), ''),
    source_file: v.nullish(v.string(), ''),
    park: v.nullish(v.string(), ''),
    name: v.nullish(v.string(), ''),
    closedNote: v.nullish(v.string(), ''),
  }),
  geometry: v.variant('type', [
    v.object({ type: v.literal('Point'), coordinates: positionSchema }),
    v.object({ type: v.literal('LineString'), coordinates: v.array(positionSchema) }),
    v.object({ type: v.literal('MultiLineString'), coordinates: v.array(v.array(positionSchema)) }),
  ]),
});

const collectionSchema = v.object({ features: v.array(featureSchema) });

export type TrailFeature = v.InferOutput<typeof featureSchema>;

export async function readTrailFeatures(filePath: string): Promise<TrailFeature[]> {
  const fileBytes = await readFile(filePath);
  const bytes = filePath.toLowerCase().endsWith('.gz')
    ? gunzipSync(fileBytes, { maxOutputLength: MAX_GEOJSON_BYTES })
    : fileBytes;
  if (bytes.length > MAX_GEOJSON_BYTES) {
    throw new Error(`size ${bytes.length} exceeds MAX_GEOJSON_BYTES (${MAX_GEOJSON_BYTES})`);
  }
  const json: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  return parseSourceRecord(collectionSchema, json, 'FeatureCollection').features;
}
