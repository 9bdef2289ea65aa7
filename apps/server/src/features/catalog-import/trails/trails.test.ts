import { computeDistanceM, offsetPosition } from '@hiking/domain/geo';
import { buildMountain } from '@hiking/domain/test/catalog';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { assignCourse } from '../courses/assign-course';
import { parseWaypoint } from '../courses/waypoint';
import { computeLineLengthM, densifyLine, joinLines } from '../geometry/lines';
import { SpatialGrid } from '../geometry/spatial-grid';
import { getLandmarkKind } from '../osm/osm-landmark';
import { classifyWalkableWay } from '../osm/walkable-way';
import { buildCellContent } from './build-cell-content';

const MOUNTAIN = { ...buildMountain(), aliases: [] };

/** Points are `[eastM, northM]` from the summit. */
function toPosition([eastM, northM]) {
  return offsetPosition(MOUNTAIN, eastM, northM);
}

function buildLine(...points) {
  return densifyLine(points.map(toPosition), 50);
}

function buildWay(wayClass, ...points) {
  return { wayClass, nodes: points.map((point) => ({ id: point.join(), ...toPosition(point) })) };
}

function buildLandmark(kind, name, point) {
  return { source: 'osm', kind, name, translations: {}, ...toPosition(point) };
}

function buildDraft(...points) {
  const identity = { id: points.join(), source: 'course', title: null, forestTrailId: null };
  return { ...identity, mountainId: MOUNTAIN.id, line: buildLine(...points) };
}

function getConeElevationM(position) {
  return MOUNTAIN.summitElevM - computeDistanceM(position, MOUNTAIN) / 5;
}

function buildContent({ mountain = MOUNTAIN, getElevationM = getConeElevationM, ...itemsByTable }) {
  const staged = Object.fromEntries(
    ['ways', 'parkSections', 'landmarks', 'drafts'].map((tableName) => [
      tableName,
      { listItems: async () => itemsByTable[tableName] ?? [] },
    ]),
  );
  const elevationReader = { sampleElevations: async (positions) => positions.map(getElevationM) };
  return buildCellContent([mountain], staged, new SpatialGrid(0.1, [mountain]), elevationReader);
}

async function buildTrails(options) {
  return (await buildContent(options)).trails;
}

const SOUTH_TRAIL = buildWay('trail', [0, 0], [0, -1800], [0, -2000]);
const SOUTH_ROAD = buildWay('road', [-500, -2000], [0, -2000], [500, -2000]);
const SOUTH_COURSE = buildDraft([0, -2000], [0, 0]);
const SOUTH_VILLAGE = buildLandmark('settlement', '우이동', [0, -2100]);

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

describe('trail names', () => {
  async function listEnglishNames(options) {
    return (await buildTrails(options)).map((trail) => trail.names.en);
  }

  test('names an ascent after its trailhead in three languages', async () => {
    const landmarks = [SOUTH_VILLAGE, buildLandmark('trailhead', '정릉탐방지원센터', [0, -2000])];

    expect(await buildTrails({ drafts: [SOUTH_COURSE], landmarks })).toMatchObject([
      { name: '정릉 코스', names: { en: 'From Jeongneung', ja: 'Jeongneungコース' } },
    ]);
  });

  test('names a traverse after both ends', async () => {
    const landmarks = [SOUTH_VILLAGE, buildLandmark('temple', '도선사', [0, 2000])];
    const drafts = [buildDraft([0, -2000], [0, 2000])];

    expect(await listEnglishNames({ drafts, landmarks })).toEqual(['Ui-dong to Doseonsa']);
  });

  test('uses the side of the mountain when no landmark is near', async () => {
    expect(await listEnglishNames({ drafts: [SOUTH_COURSE] })).toEqual(['South route']);
  });

  test('distinguishes duplicate names by a landmark, then by a number', async () => {
    const landmarks = [SOUTH_VILLAGE, buildLandmark('temple', '도선사', [800, -1000])];
    const drafts = [
      SOUTH_COURSE,
      buildDraft([0, -2000], [800, -1000], [0, 0]),
      buildDraft([0, -2000], [-900, -1000], [0, 0]),
    ];

    expect(await listEnglishNames({ drafts, landmarks })).toEqual([
      'From Ui-dong',
      'From Ui-dong via Doseonsa',
      'From Ui-dong 2',
    ]);
  });
});

describe('POIs', () => {
  async function listPoiNames(type, landmarks) {
    const { pois } = await buildContent({ drafts: [SOUTH_COURSE], landmarks });
    return pois.filter((poi) => poi.type === type).map((poi) => poi.name);
  }

  test('selects the parking nearest to the trailhead', async () => {
    const landmarks = [
      buildLandmark('parking', 'Far', [0, -2800]),
      buildLandmark('parking', 'Near', [0, -2100]),
    ];

    expect(await listPoiNames('parking', landmarks)).toEqual(['Near']);
  });

  test('selects only the springs along a trail', async () => {
    const landmarks = [
      buildLandmark('spring', 'Far', [900, -1000]),
      buildLandmark('spring', 'Near', [30, -1000]),
    ];

    expect(await listPoiNames('spring', landmarks)).toEqual(['Near']);
  });

  test('does not limit the number of shelters', async () => {
    const landmarks = Array.from({ length: 25 }, (_, index) =>
      buildLandmark('shelter', '', [0, -250 * index]),
    );

    const { pois } = await buildContent({ drafts: [buildDraft([0, -6000], [0, 0])], landmarks });

    expect(pois.filter((poi) => poi.type === 'shelter')).toHaveLength(25);
  });

  test.each([
    [{ tourism: 'wilderness_hut', drinking_water: 'no' }, 'shelter'],
    [{ amenity: 'shelter', shelter_type: 'basic_hut' }, 'shelter'],
    [{ amenity: 'shelter', name: '인수대피소' }, 'shelter'],
    [{ amenity: 'shelter', name: '북악팔각정' }, undefined],
    [{ amenity: 'shelter', shelter_type: 'public_transport', name: '우이산장' }, undefined],
    [{ natural: 'spring', drinking_water: 'no' }, undefined],
    [{ natural: 'constructor' }, undefined],
  ])('classifies OSM tags %j as %s', (tags, expectedKind) => {
    expect(getLandmarkKind(tags)).toBe(expectedKind);
  });

  test('names a trailhead in the local language', async () => {
    expect(await listPoiNames('trailhead', [SOUTH_VILLAGE])).toEqual(['우이동']);
  });

  test.each([
    ['성판악주차장', 'parking'],
    ['정릉탐방지원센터', 'trailhead'],
    ['녹번역 3번출구', 'station'],
    ['삼각봉 대피소', 'shelter'],
    ['팔각정', undefined],
    ['거북 약수터', 'spring'],
    ['약수터 화장실', undefined],
    ['위험지역', undefined],
    ['급경사', undefined],
    ['갈림길 5', undefined],
  ])('infers the kind of waypoint %s as %s', (name, expectedKind) => {
    expect(parseWaypoint(name, MOUNTAIN)?.kind).toBe(expectedKind);
  });

  test('clears a waypoint name that only states its kind', () => {
    expect(parseWaypoint('버스 정류장', { lat: 0, lon: 0 }).name).toBe('');
  });
});
