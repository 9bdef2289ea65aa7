import { gzipSync } from 'node:zlib';
import { sampleElevation } from '@hiking/terrain/grid';
import { buildHgtBytes } from '@hiking/terrain/test/grids';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createElevationReader } from '../src/features/elevation/elevation-reader';
import { listAllCells } from '../src/features/elevation/repository';
import { importElevationFiles } from './support/import-elevation';
import { createTestDatabase } from './support/test-database';

const buildFlatFile = (elevationM) =>
  gzipSync(buildHgtBytes(new Float32Array(1201 ** 2).fill(elevationM)));

const POSITION = { lat: -32.5, lon: -70.5 };
const INITIAL_FILES = { 'S33W071.hgt.gz': buildFlatFile(100) };
const HIGHER_FILE = buildFlatFile(200);

let database;
let reader;

beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  database = testDatabase.database;
  reader = createElevationReader(database);
  return testDatabase.close;
});

beforeEach(() => importElevationFiles(database, INITIAL_FILES));

test('samples imported cells and returns null elsewhere', async () => {
  expect(await reader.sampleElevations([POSITION, { lat: 0, lon: 0 }])).toEqual([100, null]);
});

test('skips an unchanged file', async () => {
  const expectedCells = await listAllCells(database);

  await importElevationFiles(database, INITIAL_FILES);

  expect(await listAllCells(database)).toEqual(expectedCells);
});

test('names a damaged file in its error', async () => {
  const files = { 'S33W071.hgt.gz': HIGHER_FILE.subarray(0, 100) };

  await expect(importElevationFiles(database, files)).rejects.toThrow('S33W071.hgt.gz');
});

test('joins adjacent cells in one grid', async () => {
  await importElevationFiles(database, { ...INITIAL_FILES, 'S33W070.hgt.gz': HIGHER_FILE });

  const grid = await reader.loadGrid({ west: -70.1, south: -32.6, east: -69.9, north: -32.4 }, 30);

  const elevations = [-70.05, -69.95].map((lon) => sampleElevation(grid, { lat: -32.5, lon }));
  expect(elevations).toEqual([100, 200]);
});

test('a running reader sees a changed file', async () => {
  await reader.sampleElevations([POSITION]);

  await importElevationFiles(database, { 'S33W071.hgt.gz': HIGHER_FILE });

  expect(await reader.sampleElevations([POSITION])).toEqual([200]);
});

test('removes the cell of a deleted file', async () => {
  await importElevationFiles(database, {});

  expect(await reader.sampleElevations([POSITION])).toEqual([null]);
});
