import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildDraft,
  buildLandmark,
  buildLine,
  buildTrails,
  getConeElevationM,
  MOUNTAIN,
  SOUTH_COURSE,
  toPosition,
} from '../../../../test/support/trail-sources';
import { assignCourse } from '../courses/assign-course';
import { computeLineLengthM, joinLines } from '../geometry/lines';
import { SpatialGrid } from '../geometry/spatial-grid';
import { classifyWalkableWay } from '../osm/walkable-way';
import { correctSummitElevation } from './summit-correction';

function buildWay(wayClass, ...points) {
  return { wayClass, nodes: points.map((point) => ({ id: point.join(), ...toPosition(point) })) };
}

const SOUTH_TRAIL = buildWay('trail', [0, 0], [0, -1800], [0, -2000]);
const SOUTH_ROAD = buildWay('road', [-500, -2000], [0, -2000], [500, -2000]);

describe('routing', () => {
  test('starts a route where the trail meets a road', async () => {
    expect(await buildTrails({ ways: [SOUTH_TRAIL, SOUTH_ROAD] })).toMatchObject([
      { distanceM: 2000, elevGainM: 400, estDurationMin: 70, reachesSummit: true },
    ]);
  });

  test('finds no route on a trail that meets no road', async () => {
    expect(await buildTrails({ ways: [SOUTH_TRAIL] })).toEqual([]);
  });

  test('finds no route when the trail ends outside the summit radius', async () => {
    expect(
      await buildTrails({ ways: [buildWay('trail', [0, -150], [0, -2000]), SOUTH_ROAD] }),
    ).toEqual([]);
  });

  test('omits a route that descends to its summit', async () => {
    const getElevationM = (position) => 2 * MOUNTAIN.summitElevM - getConeElevationM(position);

    expect(await buildTrails({ ways: [SOUTH_TRAIL, SOUTH_ROAD], getElevationM })).toEqual([]);
  });

  test('omits a route that mostly repeats a shorter one', async () => {
    const branch = buildWay('trail', [0, -1800], [500, -2000]);

    expect(await buildTrails({ ways: [SOUTH_TRAIL, SOUTH_ROAD, branch] })).toMatchObject([
      { distanceM: 2000 },
    ]);
  });

  test('prefers a signed entrance to a nearer junction', async () => {
    const landmarks = [buildLandmark('trailhead', 'Gate', [500, -2000])];

    expect(await buildTrails({ ways: [SOUTH_TRAIL, SOUTH_ROAD], landmarks })).toMatchObject([
      { distanceM: 2500 },
    ]);
  });

  test('adds a second route from the main trailhead of a featured mountain', async () => {
    const ways = [SOUTH_TRAIL, SOUTH_ROAD, buildWay('trail', [0, 0], [750, -1000], [0, -2000])];
    const trails = await buildTrails({ ways, mountain: { ...MOUNTAIN, tags: ['featured'] } });

    expect(trails.map((trail) => trail.distanceM)).toEqual([2000, 2500]);
  });

  test('routes across park sections whose ends are 20 m apart', async () => {
    const parkSections = [buildLine([0, 0], [0, -1000]), buildLine([0, -2000], [0, -1020])];
    const landmarks = [buildLandmark('parking', '', [0, -2100])];

    expect(await buildTrails({ parkSections, landmarks })).toMatchObject([{ distanceM: 2000 }]);
  });

  test.each([
    { access: 'private' },
    { foot: 'no' },
    { sac_scale: 'demanding_alpine_hiking' },
    { via_ferrata_scale: '2' },
    { name: '비법정탐방로' },
    { highway: 'motorway' },
  ])('excludes a way tagged %o', (tags) => {
    expect(classifyWalkableWay({ highway: 'path', ...tags })).toBeNull();
  });

  test('treats a private road that allows hikers as a trail', () => {
    expect(classifyWalkableWay({ highway: 'service', access: 'private', foot: 'yes' })).toBe(
      'trail',
    );
  });
});

describe('courses', () => {
  test('reports unknown gain without an elevation grid', async () => {
    expect(await buildTrails({ drafts: [SOUTH_COURSE], getElevationM: () => null })).toMatchObject([
      { elevGainM: null, has3d: false },
    ]);
  });

  test('reverses a course that was recorded on the descent', async () => {
    expect(await buildTrails({ drafts: [buildDraft([0, 0], [0, -2000])] })).toMatchObject([
      { elevGainM: 400 },
    ]);
  });

  test('marks a loop that misses the summit', async () => {
    const drafts = [buildDraft([0, -2000], [500, -500], [-500, -500], [-50, -2000])];

    expect(await buildTrails({ drafts })).toMatchObject([{ shape: 'loop', reachesSummit: false }]);
  });

  test('omits a course that runs 20 m beside a routed trail', async () => {
    const drafts = [buildDraft([20, -1950], [20, 0])];

    expect(await buildTrails({ ways: [SOUTH_TRAIL, SOUTH_ROAD], drafts })).toMatchObject([
      { source: 'routed' },
    ]);
  });

  test('selects the part of a split course that reaches the summit', () => {
    const parts = [buildLine([500, 0], [4000, 0]), buildLine([0, -1000], [0, 0])];

    expect(assignCourse({ mountainHint: '', parts }, new SpatialGrid(0.1, [MOUNTAIN])).line).toBe(
      parts[1],
    );
  });

  test('assigns a course to the mountain that it names, not the one that it climbs', () => {
    const namedMountain = { ...MOUNTAIN, ...toPosition([2000, 0]), id: 'named', name: '가리산' };
    const grid = new SpatialGrid(0.1, [MOUNTAIN, namedMountain]);

    expect(
      assignCourse({ mountainHint: '가리산', parts: [SOUTH_COURSE.line] }, grid).mountainId,
    ).toBe('named');
  });

  test('joins sections in any order and direction into one line', () => {
    const indexes = [0, 1, 2, 3, 4];
    const order = fc.shuffledSubarray(indexes, { minLength: indexes.length });

    fc.assert(
      fc.property(order, fc.subarray(indexes), (orderedIndexes, reversedIndexes) => {
        const sections = orderedIndexes.map((index) => {
          const line = [toPosition([0, index * 100]), toPosition([0, index * 100 + 100])];
          return reversedIndexes.includes(index) ? line.reverse() : line;
        });

        expect(joinLines(sections, 0).map(computeLineLengthM)).toEqual([expect.closeTo(500)]);
      }),
      { seed: 1 },
    );
  });
});

describe('summit correction', () => {
  /** Builds a trail on a grid that is `deficitM` below the mountain everywhere. */
  async function buildTrailOnLowGrid({ deficitM = 40, ...options } = {}) {
    const getElevationM = (position) => getConeElevationM(position) - deficitM;
    return (await buildTrails({ drafts: [SOUTH_COURSE], getElevationM, ...options }))[0];
  }

  test('ends an ascent at summitElevM', async () => {
    const { polyline } = await buildTrailOnLowGrid();

    expect(polyline.at(-1)[2]).toBe(MOUNTAIN.summitElevM);
  });

  test('adds the correction to the gain and the duration', async () => {
    expect(await buildTrailOnLowGrid()).toMatchObject({ elevGainM: 440, estDurationMin: 74 });
  });

  test('does not correct a trail that ends 80 m from the summit', async () => {
    const drafts = [buildDraft([0, -2080], [0, -80])];

    expect((await buildTrailOnLowGrid({ drafts })).elevGainM).toBe(400);
  });

  test('does not correct a difference above MAX_CORRECTION_M', async () => {
    expect((await buildTrailOnLowGrid({ deficitM: 121 })).elevGainM).toBe(400);
  });

  test('does not correct a trail to an unsupported summit', async () => {
    const mountain = { ...MOUNTAIN, summitSupported: false };

    expect((await buildTrailOnLowGrid({ mountain })).elevGainM).toBe(400);
  });

  test('keeps each elevation between its grid value and summitElevM', () => {
    const { summitElevM } = MOUNTAIN;
    const elevation = fc.integer({ min: summitElevM - 150, max: summitElevM + 20 });

    fc.assert(
      fc.property(fc.array(elevation, { minLength: 1 }), (gridElevationsM) => {
        const polyline = gridElevationsM.map((elevM, index) => {
          const { lat, lon } = toPosition([0, index * 50]);
          return [lat, lon, elevM];
        });

        correctSummitElevation(polyline, MOUNTAIN).forEach(([, , elevM], index) => {
          expect(elevM).toBeGreaterThanOrEqual(gridElevationsM[index]);
          expect(elevM).toBeLessThanOrEqual(Math.max(summitElevM, gridElevationsM[index]));
        });
      }),
      { seed: 1 },
    );
  });
});
