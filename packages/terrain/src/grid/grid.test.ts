import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildGrid, buildHgtBytes } from '../../test/grids';
import {
  B_SPLINE_KERNEL,
  CATMULL_ROM_KERNEL,
  copyGridOverlap,
  createGrid,
  decodeGrid,
  downsampleGrid,
  encodeGrid,
  ENCODING_STEP_M,
  fillVoids,
  parseHgt,
  parseHgtFileName,
  resampleHeightmap,
  sampleElevation,
} from '.';

const BOUNDS = { west: 10, south: 40, east: 11, north: 41 };
const CENTER = { lat: 40.5, lon: 10.5 };
const getPlaneElevation = ({ lat, lon }) => 1000 * (lat - 40) + 100 * (lon - 10);
const buildPlane = (sideLength) => buildGrid(BOUNDS, sideLength, getPlaneElevation);

describe('HGT files', () => {
  test.each([
    ['N37E126.hgt.gz', { west: 126, south: 37, east: 127, north: 38 }],
    ['s33w071.hgt', { west: -71, south: -33, east: -70, north: -32 }],
    ['N37E126.hgt.gz.partial', null],
  ])('parses the file name %s', (fileName, expectedBounds) => {
    expect(parseHgtFileName(fileName)).toEqual(expectedBounds);
  });

  test('reads signed elevations and voids', () => {
    const elevations = new Float32Array(1201 ** 2);
    elevations.set([8848, -430, NaN]);

    const grid = parseHgt(buildHgtBytes(elevations), BOUNDS);

    expect([...grid.elevations.slice(0, 3)]).toEqual([8848, -430, NaN]);
  });

  test('rejects a truncated file', () => {
    expect(() => parseHgt(new Uint8Array(200), BOUNDS)).toThrow('HGT size 200');
  });
});

describe('sampleElevation', () => {
  test('reproduces a plane at any position, edges included', () => {
    const grid = buildPlane(11);
    const positions = fc.record({
      lat: fc.double({ min: 40, max: 41, noNaN: true }),
      lon: fc.double({ min: 10, max: 11, noNaN: true }),
    });

    fc.assert(
      fc.property(positions, (position) => {
        expect(sampleElevation(grid, position)).toBeCloseTo(getPlaneElevation(position));
      }),
      { seed: 1 },
    );
  });

  test('returns null outside the bounds', () => {
    expect(sampleElevation(buildPlane(3), { lat: 41.001, lon: 10.5 })).toBeNull();
  });

  test('returns null where there is no data', () => {
    expect(sampleElevation(createGrid(BOUNDS, 3, 3), CENTER)).toBeNull();
  });
});

describe('fillVoids', () => {
  test('continues the surrounding slope through a void', () => {
    const grid = buildGrid(BOUNDS, 101, (position) =>
      Math.hypot(position.lat - 40.5, position.lon - 10.5) < 0.04
        ? NaN
        : getPlaneElevation(position),
    );

    fillVoids(grid);

    expect(sampleElevation(grid, CENTER)).toBeCloseTo(550, -1);
  });

  test('extrapolates no elevation far from the data', () => {
    const grid = buildGrid(BOUNDS, 101, ({ lat }) => (lat > 40.95 ? 500 : NaN));

    fillVoids(grid);

    expect(sampleElevation(grid, CENTER)).toBeNull();
  });
});

describe('resampling', () => {
  test.each([
    ['B-spline', B_SPLINE_KERNEL],
    ['Catmull-Rom', CATMULL_ROM_KERNEL],
  ])('the %s kernel reproduces a plane', (_name, kernel) => {
    const { elevations } = resampleHeightmap(buildPlane(11), [2.5], [6.25], kernel);

    expect(elevations[0]).toBeCloseTo(getPlaneElevation({ lat: 40.375, lon: 10.25 }));
  });

  test('downsampling does not shift the terrain', () => {
    expect(sampleElevation(downsampleGrid(buildPlane(13), 3), CENTER)).toBeCloseTo(550);
  });

  test('copyGridOverlap writes only the samples that the source covers', () => {
    const target = createGrid({ west: 10.5, south: 40, east: 11.5, north: 41 }, 3, 2);

    copyGridOverlap(buildPlane(2), target);

    expect([...target.elevations]).toEqual([1050, 1100, NaN, 50, 100, NaN]);
  });
});

describe('encoding', () => {
  test('round-trips any elevations and voids', () => {
    const elevation = fc
      .integer({ min: -65534, max: 65534 })
      .map((value) => value * ENCODING_STEP_M);
    const samples = fc.array(fc.option(elevation, { nil: NaN }), { minLength: 12, maxLength: 12 });

    fc.assert(
      fc.property(samples, (values) => {
        const grid = { ...createGrid(BOUNDS, 4, 3), elevations: Float32Array.from(values) };
        expect(decodeGrid(encodeGrid(grid))).toEqual(grid);
      }),
      { seed: 1 },
    );
  });

  test('takes about one byte per sample of smooth terrain', () => {
    expect(encodeGrid(buildPlane(100)).length).toBeLessThan(10_200);
  });

  test('rejects truncated bytes', () => {
    expect(() => decodeGrid(encodeGrid(buildPlane(10)).slice(0, -1))).toThrow('truncated');
  });

  test('rejects the page of a captive portal', () => {
    const page = Buffer.from('<!doctype html><title>Sign in to Wi-Fi</title>');

    expect(() => decodeGrid(page)).toThrow('not an elevation grid');
  });
});
