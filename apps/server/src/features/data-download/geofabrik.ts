import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { LatLon } from '@hiking/domain/geo';
import * as v from 'valibot';
import { UsageError } from '../../usage-error';
import {
  fetchChunks,
  fetchJson,
  verifyDigest,
  writeFileAtomically,
  type DownloadContext,
} from './transfer';

const MD5_HEX_LENGTH = 32;
const MAX_SUGGESTION_COUNT = 10;

const polygonSchema = v.array(v.array(v.tuple([v.number(), v.number()])));
const geometrySchema = v.variant('type', [
  v.object({ type: v.literal('Polygon'), coordinates: polygonSchema }),
  v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(polygonSchema) }),
]);
const indexSchema = v.object({
  features: v.array(
    v.object({
      properties: v.object({ id: v.string(), urls: v.object({ pbf: v.string() }) }),
      geometry: v.nullable(geometrySchema),
    }),
  ),
});

interface Region {
  id: string;
  extractUrl: string;
  boundaryRings: LatLon[][];
}

/** Looks up a Geofabrik id, such as `south-korea` or `us/colorado`. */
export async function fetchRegion(context: DownloadContext, regionId: string): Promise<Region> {
  const { geofabrikIndexUrl } = context.sources;
  context.onProgress({ stage: 'Reading the Geofabrik index', completedCount: 0, totalCount: 0 });
  const { features } = await fetchJson(context, geofabrikIndexUrl, indexSchema);

  const feature = features.find(({ properties }) => properties.id === regionId);
  if (!feature?.geometry) {
    const searchText = regionId.toLowerCase().replace(/.*\//, '');
    const similarIds = features
      .map(({ properties }) => properties.id)
      .filter((id) => id.includes(searchText))
      .slice(0, MAX_SUGGESTION_COUNT);
    const hint =
      similarIds.length > 0 ? `Try ${similarIds.join(', ')}` : `See ${geofabrikIndexUrl}`;
    throw new UsageError(`REGION "${regionId}" is not a Geofabrik region id. ${hint}`);
  }

  const { geometry, properties } = feature;
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return {
    id: regionId,
    extractUrl: properties.urls.pbf,
    boundaryRings: rings.map((ring) => ring.map(([lon, lat]) => ({ lat, lon }))),
  };
}

export async function downloadExtract(context: DownloadContext, region: Region): Promise<void> {
  const fileName = `${region.id.replaceAll('/', '-')}.osm.pbf`;
  const checksumLine = await text(fetchChunks(context, `${region.extractUrl}.md5`));
  const chunks = fetchChunks(context, region.extractUrl, `Downloading ${fileName}`);
  await writeFileAtomically(
    join(context.outputDirectory, 'osm', fileName),
    verifyDigest(chunks, 'md5', checksumLine.slice(0, MD5_HEX_LENGTH)),
  );
}
