import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { latSchema, lonSchema, urlNumberSchema } from '@hiking/api/common';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';
import { computeShortHash } from '../hash';
import { parseSourceRecord } from '../source-files';
import { parseElevationM, type Peak, type PeakSource } from './peak';
import { parseGsiPeakName, parsePeakName } from './peak-names';

const JAPAN_TOP100_FAME = 70;
const LISTED_SOURCES: PeakSource[] = ['gsi', 'osm', 'wikidata', 'open-peaks', 'geonames'];

const optionalTextSchema = v.optional(v.string(), '');

const peakRowSchema = v.object({
  source_id: optionalTextSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  lat: v.pipe(urlNumberSchema, latSchema),
  lon: v.pipe(urlNumberSchema, lonSchema),
  elevation_m: v.string(),
  country_code: v.pipe(optionalTextSchema, v.toUpperCase(), v.regex(/^([A-Z]{2})?$/)),
  name_ko: optionalTextSchema,
  name_ja: optionalTextSchema,
  reading: optionalTextSchema,
  top100_name: optionalTextSchema,
});

type PeakRow = v.InferOutput<typeof peakRowSchema>;

function getPeakId(row: PeakRow, source: PeakSource): string {
  const hasUsableId = source !== 'other' && /^\w{1,40}$/.test(row.source_id);
  return hasUsableId
    ? `${source}-${row.source_id.toLowerCase()}`
    : `peak-${computeShortHash(row.name, row.lat.toFixed(2), row.lon.toFixed(2))}`;
}

function toPeak(row: PeakRow, source: PeakSource): Peak {
  const isJapanTop100 = row.top100_name !== '';
  const { name, names, summitName, aliases } = row.reading
    ? parseGsiPeakName(row.name, row.reading, isJapanTop100)
    : parsePeakName(row.name, { ko: row.name_ko, ja: row.name_ja });
  return {
    name,
    names,
    summitName,
    aliases: isJapanTop100 ? [row.top100_name, ...aliases] : aliases,
    id: getPeakId(row, source),
    source,
    lat: row.lat,
    lon: row.lon,
    elevM: parseElevationM(row.elevation_m),
    countryCode: row.country_code || undefined,
    fame: isJapanTop100 ? JAPAN_TOP100_FAME : undefined,
  };
}

/** Reads a UTF-8 peak CSV. Its file name identifies the source, as in `world-wikidata.csv`. */
export async function readPeakList(filePath: string): Promise<Peak[]> {
  const fileName = path.basename(filePath).toLowerCase();
  const source = LISTED_SOURCES.find((name) => fileName.includes(name)) ?? 'other';
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  const rows: unknown[] = parse(text, { columns: true, trim: true, skip_empty_lines: true });
  return rows.map((row, rowIndex) =>
    toPeak(parseSourceRecord(peakRowSchema, row, `row ${rowIndex + 1}`), source),
  );
}
