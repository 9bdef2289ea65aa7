import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildPolyline, TRACK_ORIGIN, TRACK_STARTED_AT as NOW_MS } from '../../test/track-builder';
import { computeDistanceM, offsetPosition, toLatLon } from '../geo';
import { createRoute, getPointAtDistance } from '../route';
import { MINUTE_MS } from '../time';
import {
  computeRouteFlags,
  getCrewStatus,
  MAX_CREW_ROUTE_POINT_COUNT,
  mergeAlerts,
  mergePositions,
  simplifyCrewRoute,
  STALE_AGE_MS,
  trackRoute,
} from '.';

function buildRoute(...offsets) {
  return { ...createRoute(buildPolyline(offsets)), version: 1 };
}

const ONE_WAY = buildRoute([0, 0], [0, 5000]);
const OUT_AND_BACK = buildRoute([0, 0], [0, 5000], [0, 0]);
const LOOP = buildRoute([0, 0], [0, 2500], [2500, 2500], [2500, 0], [0, 0]);
const SWITCHBACKS = buildRoute([0, 0], [400, 15], [0, 30], [400, 45], [0, 60]);

function buildFix(eastM, northM, overrides = {}) {
  return { ...offsetPosition(TRACK_ORIGIN, eastM, northM), accM: 10, t: NOW_MS, ...overrides };
}

/** Returns the position of a hiker who has walked through `distancesM` along `route`. */
function walkRoute(route, ...distancesM) {
  let [alongM] = distancesM;
  const getPosition = () => toLatLon(getPointAtDistance(route, alongM));
  let tracking = trackRoute(route, getPosition(), null);
  for (const targetM of distancesM) {
    while (alongM !== targetM) {
      alongM += Math.max(-20, Math.min(20, targetM - alongM));
      tracking = trackRoute(route, getPosition(), tracking);
    }
  }
  return { ...getPosition(), progress: tracking.progress };
}

function getMemberFlags(route, leader, member, previousFlags = undefined) {
  const positions = [
    { ...leader, userId: 'leader' },
    { ...member, userId: 'member' },
  ];
  return computeRouteFlags(route, positions, 'leader', new Map([['member', previousFlags]])).get(
    'member',
  );
}

describe('distance behind the leader', () => {
  test.each([
    ['on the way up', ONE_WAY, [0, 2000], [0, 1200], 800],
    ['ahead of the leader', ONE_WAY, [0, 1000], [0, 1700], -700],
    ['on the way back down', ONE_WAY, [0, 5000, 3000], [0, 5000, 3800], 800],
    ['still climbing while the leader descends', ONE_WAY, [0, 5000, 4000], [0, 4000], 2000],
    ['descending while the leader climbs', ONE_WAY, [0, 4500], [0, 5000, 3000], -2500],
    ['when the leader walks back to meet them', ONE_WAY, [0, 3000, 2600], [0, 2500], 100],
    ['after the crew turns back early', ONE_WAY, [0, 3000, 1000], [0, 3000, 1700], 700],
    ['two switchbacks below', SWITCHBACKS, [0, 1000], [0, 200], 800],
    ['waiting 5 m before the end of a loop', LOOP, [0, 100], [LOOP.lengthM - 5], 100],
    ['when the leader waits 5 m before the end of a loop', LOOP, [LOOP.lengthM - 5], [0], 0],
    ['when the leader starts a loop backwards', LOOP, [LOOP.lengthM, LOOP.lengthM - 300], [0], 300],
  ])('is measured along the route %s', (_title, route, leaderWalk, memberWalk, expectedM) => {
    const flags = getMemberFlags(
      route,
      walkRoute(route, ...leaderWalk),
      walkRoute(route, ...memberWalk),
    );

    expect(Math.abs(flags.behindLeaderM - expectedM)).toBeLessThan(10);
  });

  test('is 2 km where a climbing member meets the descending leader of an out-and-back route', () => {
    const leader = walkRoute(OUT_AND_BACK, 0, 6000);
    const member = walkRoute(OUT_AND_BACK, 0, 4000);

    expect(computeDistanceM(leader, member)).toBeLessThan(1);
    expect(getMemberFlags(OUT_AND_BACK, leader, member).behindLeaderM).toBe(2000);
  });

  test('is unknown while the leader has not reached the route', () => {
    const flags = getMemberFlags(ONE_WAY, buildFix(3000, 4000), walkRoute(ONE_WAY, 0));

    expect(flags).toMatchObject({ behindLeaderM: null, isLagging: false });
  });

  test('ignores progress that was matched on an earlier route', () => {
    const progress = { ...walkRoute(ONE_WAY, 0).progress, routeVersion: 0 };

    const flags = getMemberFlags(ONE_WAY, buildFix(0, 2000), buildFix(0, 1900, { progress }));

    expect(flags.behindLeaderM).toBe(100);
  });
});

describe('route flags', () => {
  function listFlags(memberFixes) {
    let flags;
    return memberFixes.map(
      (fix) => (flags = getMemberFlags(ONE_WAY, buildFix(0, 2000), fix, flags)),
    );
  }

  test('sets isLagging above 500 m and clears it at 450 m', () => {
    const flags = listFlags([500, 501, 499, 451, 450].map((gapM) => buildFix(0, 2000 - gapM)));

    expect(flags.map(({ isLagging }) => isLagging)).toEqual([false, true, true, true, false]);
  });

  test('sets isOffRoute above 100 m and clears it at 75 m', () => {
    const flags = listFlags([100, 101, 99, 76, 75].map((offsetM) => buildFix(offsetM, 2000)));

    expect(flags.map(({ isOffRoute }) => isOffRoute)).toEqual([false, true, true, true, false]);
  });
});

describe('getCrewStatus', () => {
  const freshFix = buildFix(0, 0, { t: NOW_MS - STALE_AGE_MS + 1 });
  const staleFix = buildFix(0, 0, { t: NOW_MS - STALE_AGE_MS });

  test.each([
    ['stale', 'before offRoute', staleFix, { isOffRoute: true, isLagging: true }, freshFix],
    ['offRoute', 'before lagging', freshFix, { isOffRoute: true, isLagging: true }, freshFix],
    ['lagging', 'behind a current leader', freshFix, { isLagging: true }, freshFix],
    ['ok', 'behind a stale leader', freshFix, { isLagging: true }, staleFix],
    ['ok', 'without a route', freshFix, undefined, freshFix],
  ])('returns %s %s', (expectedStatus, _title, fix, flags, leaderFix) => {
    expect(getCrewStatus({ fix, flags, leaderFix }, NOW_MS)).toBe(expectedStatus);
  });
});

describe('merging', () => {
  test('keeps the later fix when an earlier one arrives last', () => {
    const later = { userId: 'a', t: NOW_MS + 5 * MINUTE_MS };

    expect(mergePositions([later, { userId: 'a', t: NOW_MS + MINUTE_MS }])).toEqual([later]);
  });

  test('gives the same alert for every order of arrival', () => {
    const sos = {
      id: 'second',
      fromUserId: 'a',
      type: 'sos',
      sequenceNumber: 2,
      withdrawnAt: null,
    };
    const versions = [
      { ...sos, id: 'first', sequenceNumber: 1, seenByUserIds: ['d'] },
      { ...sos, seenByUserIds: ['b'] },
      { ...sos, seenByUserIds: ['c'] },
      { ...sos, seenByUserIds: [], withdrawnAt: NOW_MS },
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(versions, { minLength: versions.length }), (alerts) => {
        const [{ id, withdrawnAt, seenByUserIds }] = mergeAlerts(alerts);
        expect([id, withdrawnAt, seenByUserIds.sort()]).toEqual(['second', NOW_MS, ['b', 'c']]);
      }),
      { seed: 1 },
    );
  });
});

test('simplifies a long route to MAX_CREW_ROUTE_POINT_COUNT points with the same ends', () => {
  const polyline = buildPolyline(
    Array.from({ length: 40_000 }, (_, index) => [10 * Math.sin(index / 3), index * 5]),
  );

  const simplifiedPolyline = simplifyCrewRoute(polyline);

  expect(simplifiedPolyline.length).toBeLessThanOrEqual(MAX_CREW_ROUTE_POINT_COUNT);
  expect([simplifiedPolyline[0], simplifiedPolyline.at(-1)]).toEqual([
    polyline[0],
    polyline.at(-1),
  ]);
});
