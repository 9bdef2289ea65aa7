import * as v from 'valibot';
import { writePeakFile, type PeakRow } from './peak-file';
import { fetchJson, type DownloadContext } from './transfer';

const MIN_ELEVATION_M = 1800;
const MAX_ELEVATION_M = 8850;

// One query per range keeps each within the service's 60 s limit. The indexed value has no unit,
// so the last ranges are there for elevations stated in feet.
const STATED_ELEVATION_LIMITS = [
  1800, 1900, 2000, 2150, 2300, 2500, 2750, 3000, 3500, 4000, 5000, 8000, 30_000,
];

const textSchema = v.pipe(
  v.object({ value: v.string() }),
  v.transform(({ value }) => value),
);
const numberSchema = v.pipe(textSchema, v.toNumber());

const bindingSchema = v.object({
  peak: textSchema,
  lat: numberSchema,
  lon: numberSchema,
  elevationM: numberSchema,
  nameEn: v.optional(textSchema),
  nameDefault: v.optional(textSchema),
  nameKo: v.optional(textSchema),
  nameJa: v.optional(textSchema),
});
const responseSchema = v.object({ results: v.object({ bindings: v.array(bindingSchema) }) });

/**
 * Selects mountains, summits, volcanoes and stratovolcanoes. `psn:` normalizes feet to meters, and
 * the globe Q2 (Earth) excludes the mountains of other planets.
 */
function buildQuery(minStatedElevation: number, maxStatedElevation: number): string {
  return `
    SELECT ?peak ?lat ?lon ?elevationM ?nameEn ?nameDefault ?nameKo ?nameJa WHERE {
      ?peak wdt:P2044 ?stated. hint:Prior hint:rangeSafe true.
      FILTER(?stated >= ${minStatedElevation}.0 && ?stated < ${maxStatedElevation}.0)
      ?peak wdt:P31 ?type.
      FILTER(?type IN (wd:Q8502, wd:Q207326, wd:Q8072, wd:Q169358))
      ?peak p:P2044 [ a wikibase:BestRank; psn:P2044/wikibase:quantityAmount ?elevationM ].
      FILTER(?elevationM >= ${MIN_ELEVATION_M} && ?elevationM <= ${MAX_ELEVATION_M})
      ?peak p:P625 [ a wikibase:BestRank; psv:P625 ?position ].
      ?position wikibase:geoGlobe wd:Q2; wikibase:geoLatitude ?lat; wikibase:geoLongitude ?lon.
      OPTIONAL { ?peak rdfs:label ?nameEn FILTER(LANG(?nameEn) = "en") }
      OPTIONAL { ?peak rdfs:label ?nameDefault FILTER(LANG(?nameDefault) = "mul") }
      OPTIONAL { ?peak rdfs:label ?nameKo FILTER(LANG(?nameKo) = "ko") }
      OPTIONAL { ?peak rdfs:label ?nameJa FILTER(LANG(?nameJa) = "ja") }
    }`;
}

/** Returns null for a peak with no name in a supported language. */
function toPeakRow(binding: v.InferOutput<typeof bindingSchema>): PeakRow | null {
  const name = binding.nameEn ?? binding.nameDefault ?? binding.nameKo ?? binding.nameJa;
  if (name === undefined) return null;
  return {
    source_id: binding.peak.replace(/.*\//, ''),
    name,
    lat: binding.lat,
    lon: binding.lon,
    elevation_m: Math.round(binding.elevationM),
    name_ko: binding.nameKo,
    name_ja: binding.nameJa,
  };
}

export async function downloadWikidataPeaks(context: DownloadContext): Promise<void> {
  const rowById = new Map<string, PeakRow>();
  const totalCount = STATED_ELEVATION_LIMITS.length - 1;

  for (let index = 0; index < totalCount; index++) {
    context.onProgress({ stage: 'Querying Wikidata', completedCount: index, totalCount });
    const query = buildQuery(STATED_ELEVATION_LIMITS[index]!, STATED_ELEVATION_LIMITS[index + 1]!);
    const parameters = new URLSearchParams({ format: 'json', query });
    const url = `${context.sources.wikidataSparqlUrl}?${parameters}`;
    const { results } = await fetchJson(context, url, responseSchema);
    for (const row of results.bindings.map(toPeakRow)) {
      if (row !== null) rowById.set(row.source_id, row);
    }
  }
  await writePeakFile(context.outputDirectory, 'world-wikidata.csv', [...rowById.values()]);
}
