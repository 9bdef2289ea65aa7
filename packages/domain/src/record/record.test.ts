import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildTrackPoints } from '../../test/track-builder';
import { computeDistanceM } from '../geo';
import { analyzeTrack } from '../track';
import {
  computeTotals,
  computeTrackHash,
  decodeOutline,
  decodeTrackFile,
  encodeOutline,
  encodeTrackFile,
  groupByMonth,
  MAX_TITLE_LENGTH,
  normalizeTitle,
  summarizeTrack,
} from '.';

const WALK = [{ durationSec: 600, speedMps: 1, climbM: 60 }];
const IMPORT_CONTEXT = {
  source: 'imported',
  startedAt: null,
  endedAt: null,
  timeZone: 'America/Denver',
  onFootRanges: [],
};

function summarizeImport(points, summits = []) {
  return summarizeTrack(analyzeTrack(points), IMPORT_CONTEXT, summits);
}

describe('track file', () => {
  const compressLines = (...lines) =>
    gzipSync(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
  const block = { t: [0], lat: [1], lon: [2], altM: [3], accM: [4], segmentIndex: [0] };
  const compressBlock = (columns) =>
    compressLines({ version: 1, pointCount: 1 }, { ...block, ...columns });

  test('preserves every value exactly', async () => {
    const anyDouble = fc
      .double({ noNaN: true, noDefaultInfinity: true })
      .filter((value) => !Object.is(value, -0));
    const number = fc.oneof(
      anyDouble,
      fc.integer().map((units) => units / 1000),
    );
    const optionalNumber = fc.option(number);
    const point = fc.record({
      t: optionalNumber,
      lat: number,
      lon: number,
      altM: optionalNumber,
      accM: optionalNumber,
      segmentIndex: fc.nat(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(point), async (points) => {
        expect(await decodeTrackFile(await encodeTrackFile(points))).toEqual(points);
      }),
      { seed: 1 },
    );
  });

  test('preserves a track of several slices', async () => {
    const points = buildTrackPoints([{ durationSec: 5500, speedMps: 1, climbM: 700 }]);

    expect(await decodeTrackFile(await encodeTrackFile(points))).toEqual(points);
  });

  test('rejects a truncated file', async () => {
    const bytes = await encodeTrackFile(buildTrackPoints(WALK));

    await expect(decodeTrackFile(bytes.subarray(0, bytes.length / 2))).rejects.toThrow();
  });

  test.each([
    ['an unknown version', compressLines({ version: 2, pointCount: 0 }), /version 2/],
    ['more than maxPointCount points', compressLines({ version: 1, pointCount: 11 }), /up to 10/],
    ['missing points', compressLines({ version: 1, pointCount: 1 }), /has 0 points/],
    [
      'a non-numeric value',
      compressBlock({ altM: ['high'] }),
      /altM has a value that is not finite/,
    ],
    ['a missing latitude', compressBlock({ lat: [null] }), /lat has a null value/],
    ['a short column', compressBlock({ lon: [] }), /differ in length/],
    ['excessive inflated content', gzipSync(' '.repeat(2_000_000)), /exceeds/],
  ])('rejects %s', async (_description, bytes, expectedMessage) => {
    await expect(decodeTrackFile(bytes, { maxPointCount: 10 })).rejects.toThrow(expectedMessage);
  });
});

describe('computeTrackHash', () => {
  const points = buildTrackPoints(WALK);

  test('ignores altitudes', () => {
    expect(computeTrackHash(points.map((point) => ({ ...point, altM: null })))).toBe(
      computeTrackHash(points),
    );
  });

  test('differs for the same path on another day', () => {
    expect(computeTrackHash(buildTrackPoints(WALK, { startedAt: Date.UTC(2025, 0, 1) }))).not.toBe(
      computeTrackHash(points),
    );
  });
});

describe('summarizeTrack', () => {
  test.each([
    ['Madrid', { lat: 40.42, lon: -3.7 }, '2022-03-27T22:32:01.137+02:00', '2022-03-27'],
    ['Seoul', { lat: 37.66, lon: 126.98 }, '2026-10-10T03:00:00+09:00', '2026-10-10'],
  ])('dates a hike in the time zone of %s', (_city, origin, startTime, expectedDate) => {
    const points = buildTrackPoints(WALK, { origin, startedAt: Date.parse(startTime) });

    expect(summarizeImport(points).startDate).toBe(expectedDate);
  });

  test('awards a summit to an import, which has no accuracy', () => {
    const points = buildTrackPoints(WALK).map((point) => ({ ...point, accM: null }));

    expect(summarizeImport(points, [{ ...points.at(-1), id: 'peak' }]).summitIds).toEqual(['peak']);
  });

  test('gives a track without times no date and no summit', () => {
    const points = buildTrackPoints(WALK).map((point) => ({ ...point, t: null }));

    expect(summarizeImport(points, [{ ...points.at(-1), id: 'peak' }])).toMatchObject({
      startedAt: null,
      startDate: null,
      summitIds: [],
    });
  });

  test('rounds a fractional endedAt', () => {
    const context = { ...IMPORT_CONTEXT, source: 'recorded', startedAt: 1000, endedAt: 8999.7 };

    expect(summarizeTrack(analyzeTrack([]), context, []).endedAt).toBe(9000);
  });

  test('keeps the times of a recording without fixes', () => {
    const context = { ...IMPORT_CONTEXT, source: 'recorded', startedAt: 1000, endedAt: 9000 };

    expect(summarizeTrack(analyzeTrack([]), context, [])).toMatchObject({
      startedAt: 1000,
      endedAt: 9000,
      outline: [],
    });
  });
});

test('an outline keeps the ends and the corner of a path', () => {
  const path = buildTrackPoints([...WALK, { durationSec: 600, speedMps: 1, bearingDeg: 90 }]);

  const positions = decodeOutline(encodeOutline(path));

  expect(
    positions.map((position, index) => computeDistanceM(position, path[index * 600]) < 3),
  ).toEqual([true, true, true]);
});

describe('totals', () => {
  const buildHike = (startDate, summitIds = []) => ({
    startDate,
    startedAt: Date.parse(startDate),
    distanceM: 1000,
    elevGainM: 100,
    summitIds,
  });
  const route = { ...buildHike('2026-10-01'), startDate: null, startedAt: null };

  test('omit routes and count a summit once', () => {
    const records = [buildHike('2026-10-01', ['a']), buildHike('2026-10-02', ['a', 'b']), route];

    expect(computeTotals(records)).toEqual({
      hikeCount: 2,
      distanceM: 2000,
      elevGainM: 200,
      summitCount: 2,
    });
  });

  test('are grouped by month, newest first', () => {
    const months = groupByMonth([
      buildHike('2026-09-30'),
      buildHike('2026-10-01'),
      route,
      buildHike('2026-10-20'),
    ]);

    expect(months).toMatchObject([
      {
        month: '2026-10',
        hikes: [{ startDate: '2026-10-20' }, { startDate: '2026-10-01' }],
        totals: { distanceM: 2000 },
      },
      { month: '2026-09', totals: { distanceM: 1000 } },
    ]);
  });
});

describe('normalizeTitle', () => {
  test('joins lines and composes decomposed Hangul', () => {
    expect(normalizeTitle(' 북한산\r\n\u0000종주 '.normalize('NFD'))).toBe('북한산 종주');
  });

  test('does not split a surrogate pair', () => {
    const prefix = 'a'.repeat(MAX_TITLE_LENGTH - 1);

    expect(normalizeTitle(`${prefix}🏔`)).toBe(prefix);
  });
});
