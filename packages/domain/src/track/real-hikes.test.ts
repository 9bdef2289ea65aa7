import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { parseGpx } from '../gpx';
import { analyzeTrack } from '.';

const { FIXTURE_DIRECTORY } = process.env;

describe.skipIf(!FIXTURE_DIRECTORY)('recorded hikes', () => {
  const readFixture = (path) => readFileSync(join(FIXTURE_DIRECTORY, 'gpx', path));
  const references = FIXTURE_DIRECTORY ? JSON.parse(readFixture('expected.json')).files : {};
  const paths = Object.keys(references).filter((path) => path.startsWith('hikes/'));
  const analyses = {};
  const getStats = (name) => analyses[`hikes/${name}.gpx`].stats;

  beforeAll(async () => {
    for (const path of paths) {
      const bytes = readFixture(path);
      const { points } = await parseGpx({
        name: path,
        getByteCount: async () => bytes.length,
        readBytes: async () => bytes,
      });
      analyses[path] = analyzeTrack(points);
    }
  });

  test.each(paths)('keeps over four fifths of the raw length of %s', (path) => {
    const { distanceM, excludedDistanceM } = analyses[path].stats;

    const ratio = (distanceM + excludedDistanceM) / references[path].libxml2.length2dM;

    expect(ratio).toBeGreaterThan(0.8);
    expect(ratio).toBeLessThan(1.001);
  });

  test.each(paths)('counts no more gain than a 3-point average does in %s', (path) => {
    expect(analyses[path].stats.elevGainM).toBeLessThan(references[path].gpxpy.smoothedUphillM);
  });

  test.each(paths)('finds the highest altitude of %s within 5 m', (path) => {
    expect(analyses[path].stats.maxAltM).toBeCloseTo(references[path].gpxpy.maxElevationM, -1);
  });

  test('excludes parts only of the hikes that have one at vehicle speed', () => {
    const excludedPaths = paths.filter((path) => analyses[path].excludedParts.length > 0);

    expect(excludedPaths.sort()).toEqual([
      'hikes/es-bicycle.gpx',
      'hikes/es-pedriza.gpx',
      'hikes/jp-misen.gpx',
      'hikes/jp-takao-cable-car.gpx',
      'hikes/jp-tateshina-winter.gpx',
    ]);
  });

  test('excludes the whole cable car ride and none of the walk around it', () => {
    const { points } = analyses['hikes/jp-takao-cable-car.gpx'];

    const flags = points.slice(32, 53).map((point) => point.excluded);

    expect(flags).toEqual([false, ...Array(19).fill(true), false]);
  });

  test('excludes the drive after the winter hike from its first fix', () => {
    const { points } = analyses['hikes/jp-tateshina-winter.gpx'];

    expect(points.map((point) => point.excluded)).toEqual(points.map((_, index) => index >= 262));
  });

  test('excludes over two thirds of a slow bicycle tour', () => {
    const { distanceM, excludedDistanceM } = getStats('es-bicycle');

    expect(excludedDistanceM).toBeGreaterThan(2 * distanceM);
  });

  test('counts the gain of GPS altitude within 5% of that of USGS terrain', () => {
    expect(getStats('us-beacon').elevGainM / getStats('us-beacon-usgs').elevGainM).toBeCloseTo(
      1,
      1,
    );
  });

  test('counts 99% of the steady ascent of Fuji', () => {
    const { rawUphillM } = references['hikes/jp-fuji-yoshida.gpx'].libxml2;

    expect(getStats('jp-fuji-yoshida').elevGainM).toBeGreaterThan(0.99 * rawUphillM);
  });

  test('gives one moving time whether or not the nights split the track', () => {
    const ratio =
      getStats('jp-kyoto-trail-strava').movingSec / getStats('jp-kyoto-trail-yamareco').movingSec;

    expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
  });
});
