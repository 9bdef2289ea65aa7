import { describe, expect, test } from 'vitest';
import {
  buildDraft,
  buildLandmark,
  buildTrails,
  MOUNTAIN,
  SOUTH_COURSE,
  SOUTH_VILLAGE,
  toPosition,
} from '../../../../test/support/trail-sources';
import { localizeName } from './localize-name';

const NOGOSAN = { ...MOUNTAIN, ...localizeName('노고산') };

function buildPeak(name, summitElevM, point) {
  return { ...MOUNTAIN, ...localizeName(name), ...toPosition(point), id: name, summitElevM };
}

describe('localizeName', () => {
  test.each([
    ['노고산', 'ノゴサン'],
    ['도봉산역', '道峰山駅'],
    ['북한산성 입구', '北漢山城入口'],
    ['도봉산장', 'トボン山荘'],
  ])('writes %s as %s in Japanese', (name, expectedName) => {
    expect(localizeName(name).names.ja).toBe(expectedName);
  });

  test("prefers a source's Japanese name to katakana", () => {
    expect(localizeName('인왕산', { ja: '仁王山' }).names.ja).toBe('仁王山');
  });
});

describe('trail names', () => {
  async function listEnglishNames(options) {
    return (await buildTrails({ mountain: NOGOSAN, ...options })).map((trail) => trail.names.en);
  }

  test('names an ascent after its trailhead in three languages', async () => {
    const landmarks = [SOUTH_VILLAGE, buildLandmark('trailhead', '정릉탐방지원센터', [0, -2000])];

    expect(await buildTrails({ drafts: [SOUTH_COURSE], landmarks })).toMatchObject([
      { name: '정릉 코스', names: { en: 'From Jeongneung', ja: 'チョンヌンコース' } },
    ]);
  });

  test('names a traverse after both ends', async () => {
    const landmarks = [SOUTH_VILLAGE, buildLandmark('temple', '도선사', [0, 2000])];
    const drafts = [buildDraft([0, -2000], [0, 2000])];

    expect(await listEnglishNames({ drafts, landmarks })).toEqual(['Ui-dong to Doseonsa']);
  });

  test('names a traverse after its end when the start has no landmark', async () => {
    const landmarks = [buildLandmark('temple', '도선사', [0, 2000])];
    const drafts = [buildDraft([0, -2000], [0, 2000])];

    expect(await listEnglishNames({ drafts, landmarks })).toEqual(['To Doseonsa']);
  });

  test('names the highest other peak and the mountain, in order along the trail', async () => {
    const otherPeaks = [buildPeak('매봉', 300, [0, -1500]), buildPeak('깃대봉', 400, [0, -1000])];

    expect(await listEnglishNames({ drafts: [SOUTH_COURSE], otherPeaks })).toEqual([
      'Gitdaebong–Nogosan route',
    ]);
  });

  test('does not name the mountain of a trail that only climbs another peak', async () => {
    const otherPeaks = [buildPeak('깃대봉', 400, [0, -1000])];
    const drafts = [buildDraft([0, -2000], [0, -1000])];

    expect(await listEnglishNames({ drafts, otherPeaks })).toEqual(['Gitdaebong route']);
  });

  test.each([
    ['Nogosan south route', SOUTH_COURSE],
    ['Nogosan south to east', buildDraft([0, -2000], [0, 0], [2000, 0])],
    ['Nogosan west loop', buildDraft([-2000, 0], [0, 0], [-1000, 500], [-2000, 0])],
  ])('falls back to "%s" when no landmark is near', async (expectedName, draft) => {
    expect(await listEnglishNames({ drafts: [draft] })).toEqual([expectedName]);
  });

  test.each([
    ['성주사 들머리 간이주차장', 'From Seongjusa'],
    ['천왕봉 주차장', 'From Cheonwangbong Parking'],
    ['장애인전용 주차장', 'Nogosan south route'],
    ['휴양림 제2주차장', 'Nogosan south route'],
  ])('names a trail from the parking lot %s "%s"', async (name, expectedName) => {
    const landmarks = [buildLandmark('parking', name, [0, -2000])];

    expect(await listEnglishNames({ drafts: [SOUTH_COURSE], landmarks })).toEqual([expectedName]);
  });

  test('distinguishes names that are equal only in Japanese', async () => {
    const landmarks = [
      buildLandmark('settlement', '성산리', [0, -2000]),
      buildLandmark('settlement', '송산리', [0, 2100]),
    ];
    const drafts = [SOUTH_COURSE, buildDraft([0, 2100], [0, 0])];

    const trails = await buildTrails({ drafts, landmarks });

    expect(trails.map((trail) => trail.names.ja)).toEqual([
      'ソンサン里コース',
      'ソンサン里コース 2',
    ]);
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
