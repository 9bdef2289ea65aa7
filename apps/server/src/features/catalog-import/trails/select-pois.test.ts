import { describe, expect, test } from 'vitest';
import {
  buildContent,
  buildDraft,
  buildLandmark,
  MOUNTAIN,
  SOUTH_COURSE,
  SOUTH_VILLAGE,
} from '../../../../test/support/trail-sources';
import { parseWaypoint } from '../courses/waypoint';
import { getLandmarkKind } from '../osm/osm-landmark';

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
