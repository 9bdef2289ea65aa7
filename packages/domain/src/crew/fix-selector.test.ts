import { describe, expect, test } from 'vitest';
import { buildPolyline, TRACK_ORIGIN, TRACK_STARTED_AT as NOW_MS } from '../../test/track-builder';
import { computeDistanceM, offsetPosition } from '../geo';
import { createRoute } from '../route';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import { FixSelector } from '.';

const NORTHWARD_ROUTE = createRoute(
  buildPolyline([
    [0, 0],
    [0, 5000],
  ]),
);

function buildFix(eastM, northM, overrides = {}) {
  return { ...offsetPosition(TRACK_ORIGIN, eastM, northM), accM: 10, t: NOW_MS, ...overrides };
}

describe('at one fix every 10 s', () => {
  /** `timeErrorMs` is added to the time that the receiver reports. */
  function selectFixes(fixes) {
    const selector = new FixSelector();
    return fixes.map(({ timeErrorMs = 0, ...fix }, index) => {
      const nowMs = NOW_MS + index * 10 * SECOND_MS;
      return selector.addFix({ ...fix, t: nowMs + timeErrorMs }, nowMs, {
        ownFix: null,
        route: null,
      });
    });
  }

  test('returns the first fix at once', () => {
    expect(selectFixes([buildFix(0, 0)])).toEqual([buildFix(0, 0)]);
  });

  test('drops a fix that jumps 10 km and back', () => {
    const fixes = selectFixes([
      buildFix(0, 0),
      buildFix(0, 10),
      buildFix(10_000, 20),
      buildFix(0, 30),
    ]);

    expect(fixes.map((fix) => fix !== null)).toEqual([true, true, false, true]);
  });

  test.each([
    ['with accM above 100', buildFix(0, 0, { accM: 101 })],
    ['at 0,0', buildFix(0, 0, { lat: 0, lon: 0 })],
    ['that was cached yesterday', buildFix(0, 0, { timeErrorMs: -DAY_MS })],
  ])('drops a fix %s', (_title, fix) => {
    expect(selectFixes([fix])).toEqual([null]);
  });

  test('lets a true fix replace one that is dated next year', () => {
    const fixes = selectFixes([buildFix(0, 0, { timeErrorMs: 365 * DAY_MS }), buildFix(0, 10)]);

    expect(fixes).toEqual([buildFix(0, 0), buildFix(0, 10, { t: NOW_MS + 10 * SECOND_MS })]);
  });

  test("dates fixes on the phone's clock when the receiver's is behind", () => {
    const fix = buildFix(0, 0, { timeErrorMs: -30 * MINUTE_MS });

    expect(selectFixes([fix, fix])[1].t).toBe(NOW_MS + 10 * SECOND_MS);
  });

  test('follows a hiker in a vehicle', () => {
    const fixes = selectFixes(Array.from({ length: 20 }, (_, index) => buildFix(0, index * 200)));

    expect(computeDistanceM(TRACK_ORIGIN, fixes.at(-1))).toBeGreaterThan(1500);
  });
});

describe('after a gap', () => {
  const GAP_END_MS = NOW_MS + 20 * MINUTE_MS;

  /** Returns a function that adds a fix, after one at the start of the route at NOW_MS. */
  function startSeries(route = NORTHWARD_ROUTE) {
    const selector = new FixSelector();
    const ownFix = selector.addFix(buildFix(0, 0), NOW_MS, { ownFix: null, route });
    return (fix) => selector.addFix(fix, fix.t, { ownFix, route });
  }

  test('returns a fix on the route at once', () => {
    const fix = buildFix(0, 1000, { t: GAP_END_MS });

    expect(startSeries()(fix)).toEqual(fix);
  });

  test.each([
    { offsetM: 10_000, gapMin: 20 },
    { offsetM: 600, gapMin: 20 },
    { offsetM: 600, gapMin: 4 },
  ])('drops one fix $offsetM m off the route after $gapMin min', ({ offsetM, gapMin }) => {
    const t = NOW_MS + gapMin * MINUTE_MS;
    const trueFix = buildFix(0, 200, { t: t + 10 * SECOND_MS });

    expect([buildFix(offsetM, 200, { t }), trueFix].map(startSeries())).toEqual([null, trueFix]);
  });

  test('returns the second of two fixes off the route', () => {
    const firstFix = buildFix(600, 200, { t: GAP_END_MS });
    const secondFix = buildFix(610, 200, { t: GAP_END_MS + 10 * SECOND_MS });

    expect([firstFix, secondFix].map(startSeries())).toEqual([null, secondFix]);
  });

  test('does not count a fix that is delivered twice as two', () => {
    const fix = buildFix(600, 200, { t: GAP_END_MS });

    expect([fix, fix].map(startSeries())).toEqual([null, null]);
  });

  test('defers a fix that cannot be reached on foot when there is no route', () => {
    expect(startSeries(null)(buildFix(10_000, 0, { t: GAP_END_MS }))).toBeNull();
  });
});
