import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { UsageError } from '../../usage-error';
import { listFeaturedPeaks } from './mountains/featured';

/** Part of the catalog version. Increment it when a rule change alters the imported rows. */
const IMPORT_RULE_VERSION = 5;
const CATALOG_VERSION_LENGTH = 16;

export interface SourceFiles {
  elevationDirectory: string;
  elevationPaths: string[];
  osmPaths: string[];
  peakPaths: string[];
  trailPaths: string[];
}

async function listFilePaths(directory: string, namePattern: RegExp): Promise<string[]> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  return fileNames
    .filter((fileName) => namePattern.test(fileName) && !fileName.startsWith('.'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

export async function listSourceFiles(directory: string): Promise<SourceFiles> {
  const elevationDirectory = path.join(directory, 'elevation');
  return {
    elevationDirectory,
    elevationPaths: await listFilePaths(elevationDirectory, /\.hgt(\.gz)?$/i),
    osmPaths: await listFilePaths(path.join(directory, 'osm'), /\.pbf$/i),
    peakPaths: await listFilePaths(path.join(directory, 'peaks'), /\.csv$/i),
    trailPaths: await listFilePaths(path.join(directory, 'trails'), /\.geojson(\.gz)?$/i),
  };
}

/** Hashes every input of an import: the files, the featured table and the rules. */
export async function computeCatalogVersion(files: SourceFiles): Promise<string> {
  const hash = createHash('sha256');
  hash.update(JSON.stringify([IMPORT_RULE_VERSION, listFeaturedPeaks()]));
  const { elevationPaths, osmPaths, peakPaths, trailPaths } = files;
  for (const filePath of [...elevationPaths, ...osmPaths, ...peakPaths, ...trailPaths]) {
    hash.update(path.basename(filePath));
    for await (const chunk of createReadStream(filePath)) hash.update(chunk as Buffer);
  }
  return hash.digest('hex').slice(0, CATALOG_VERSION_LENGTH);
}

/** Calls `readFile` and adds `filePath` to its error. */
export async function readSourceFile<Result>(
  filePath: string,
  readFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await readFile(filePath);
  } catch (cause) {
    throw new UsageError(`Cannot import ${filePath}: ${(cause as Error).message}`, { cause });
  }
}

/** Validates `record`. The error names `recordLabel` and the invalid field. */
export function parseSourceRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  record: unknown,
  recordLabel: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, record, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`${recordLabel}, field ${v.getDotPath(issue) ?? '(root)'}: ${issue.message}`);
}
