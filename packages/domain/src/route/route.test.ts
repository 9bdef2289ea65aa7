import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addNoise, buildPolyline, TRACK_ORIGIN } from '../../test/track-builder';
import { computeDistanceM, offsetPosition, toLatLon } from '../geo';
import {
  buildReturnPolyline,
  computeReturnLeg,
  computeRouteRemainder,
  createRoute,
  estimateRemainingMin,
  getPointAtDistance,
  matchRouteProgress,
  projectOntoRoute,
  simplifyPolyline,
} from '.';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

const buildRoute = (offsets) => createRoute(buildPolyline(offsets));
const getPosition = (eastM, northM) => offsetPosition(TRACK_ORIGIN, eastM, northM);

// prettier-ignore
const ROUTES = {
  oneWay: buildRoute([[0, 0, 100], [0, 2000, 700], [0, 3000, 500]]),
  outAndBack: buildRoute([[0, 0], [0, 5000], [0, 0]]),
  loop: buildRoute([[0, 0], [0, 2500], [2500, 2500], [2500, 0], [0, 0]]),
  lollipop: buildRoute([[0, 0], [0, 1000], [-600, 1800], [600, 1800], [0, 1000], [0, 0]]),
  figureEight: buildRoute([[0, 0], [1000, 1000], [0, 1000], [1000, 0], [0, 0]]),
  switchbacks: buildRoute(Array.from({ length: 21 }, (_, index) => [(index % 2) * 150, index * 12])),
};

const offsetArbitrary = fc.tuple(
  fc.integer({ min: -1000, max: 1000 }),
  fc.integer({ min: -1000, max: 1000 }),
);
const polylineArbitrary = fc
  .array(offsetArbitrary, { minLength: 1, maxLength: 40, size: 'max' })
  .map((offsets) => buildPolyline(offsets));

/** Returns a position every `stepM` from `fromM` to `toM` along the route, at 1 m/s. */
function walkRoute(route, fromM, toM, stepM = 10) {
  const stepCount = Math.round(Math.abs(toM - fromM) / stepM);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const alongM = fromM + ((toM - fromM) * index) / stepCount;
    return { ...toLatLon(getPointAtDistance(route, alongM)), t: index * stepM * 1000, alongM };
  });
}

function matchPositions(route, positions) {
  let progress = null;
  return positions.map((position) => (progress = matchRouteProgress(route, position, progress)));
}

function computeRemainderAfter(route, positions) {
  return computeRouteRemainder(route, matchPositions(route, positions).at(-1));
}

describe('projectOntoRoute', () => {
  test('returns the nearest point of the route', () => {
    fc.assert(
      fc.property(polylineArbitrary, offsetArbitrary, (polyline, offset) => {
        const route = createRoute(polyline);
        const position = getPosition(...offset);
        const getOffsetM = (alongM) =>
          computeDistanceM(position, toLatLon(getPointAtDistance(route, alongM)));

        const { alongM, offsetM } = projectOntoRoute(route, position);

        const sampledOffsetsM = Array.from({ length: 501 }, (_, index) =>
          getOffsetM((route.lengthM * index) / 500),
        );
        expect(offsetM).toBeCloseTo(getOffsetM(alongM), 0);
        expect(offsetM).toBeLessThan(Math.min(...sampledOffsetsM) + 0.5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('projects across the antimeridian', () => {
    const origin = { lat: -16.8, lon: 179.999 };
    const route = createRoute(
      buildPolyline(
        [0, 1000].map((eastM) => [eastM, 0]),
        origin,
      ),
    );

    expect(projectOntoRoute(route, offsetPosition(origin, 600, 30))).toEqual({
      alongM: expect.closeTo(600, 0),
      offsetM: expect.closeTo(30, 0),
    });
  });
});

describe('matchRouteProgress', () => {
  describe.each(Object.entries(ROUTES))('on the %s route', (_name, route) => {
    test.each([5, 35])(
      'stays within 100 m of the expected progress with a noisy fix every %i m',
      (stepM) => {
        for (let seed = 0; seed < 5; seed++) {
          const positions = addNoise(walkRoute(route, 0, route.lengthM, stepM), {
            seed,
            horizontalM: 5,
          });

          const errorsM = matchPositions(route, positions).map(({ alongM }, index) =>
            Math.abs(alongM - positions[index].alongM),
          );

          expect(Math.max(...errorsM)).toBeLessThan(100);
        }
      },
    );

    test('finds the remainder of a hiker who joins at 70%', () => {
      const positions = walkRoute(route, 0.7 * route.lengthM, 0.7 * route.lengthM + 200);

      expect(computeRemainderAfter(route, positions).distanceM).toBeCloseTo(
        0.3 * route.lengthM - 200,
        0,
      );
    });

    test.each([0.6, 0.1])(
      'finds the remainder of a walk in reverse with %f of it left',
      (fraction) => {
        const positions = walkRoute(route, route.lengthM, fraction * route.lengthM);

        expect(computeRemainderAfter(route, positions).distanceM).toBeCloseTo(
          fraction * route.lengthM,
          0,
        );
      },
    );
  });

  test('stays near 0 during a 30 min wait 5 m from the end of a loop', () => {
    const positions = Array.from({ length: 1800 }, (_, index) => ({
      ...getPosition(5, 0),
      t: index * 1000,
    }));

    for (let seed = 0; seed < 10; seed++) {
      const matches = matchPositions(ROUTES.loop, addNoise(positions, { seed, horizontalM: 5 }));
      expect(Math.max(...matches.map((progress) => progress.alongM))).toBeLessThan(30);
    }
  });

  test('puts a climbing member 2 km behind the descending leader at the same position', () => {
    const route = ROUTES.outAndBack;

    const leader = matchPositions(route, walkRoute(route, 0, 6000, 35)).at(-1);
    const member = matchPositions(route, walkRoute(route, 0, 4000, 35)).at(-1);

    expect(leader.alongM - member.alongM).toBeCloseTo(2000, 0);
  });

  test('finds the return leg after a gap in the positions around the far end', () => {
    const route = ROUTES.outAndBack;
    const positions = [...walkRoute(route, 0, 4000, 35), ...walkRoute(route, 6000, 6210, 35)];

    expect(matchPositions(route, positions).at(-1).alongM).toBeCloseTo(6210, 0);
  });

  test('counts the distance and climb to the start after a turnaround', () => {
    const route = ROUTES.oneWay;
    const positions = [...walkRoute(route, 0, 2800), ...walkRoute(route, 2800, 2500)];

    expect(computeRemainderAfter(route, positions)).toEqual({
      distanceM: expect.closeTo(2500),
      climbM: expect.closeTo(100),
      descentM: expect.closeTo(600),
    });
  });

  test('keeps the direction when the hiker steps 30 m back', () => {
    const route = ROUTES.oneWay;
    const positions = [...walkRoute(route, 0, 1030), ...walkRoute(route, 1030, 1000)];

    expect(computeRemainderAfter(route, positions)).toEqual({
      distanceM: expect.closeTo(2000),
      climbM: expect.closeTo(300),
      descentM: expect.closeTo(200),
    });
  });

  test('keeps the progress where the hiker left the route', () => {
    const positions = [...walkRoute(ROUTES.oneWay, 0, 1000), getPosition(300, 1500)];

    expect(matchPositions(ROUTES.oneWay, positions).at(-1)).toMatchObject({
      alongM: expect.closeTo(1000),
      offsetM: expect.closeTo(300, 0),
    });
  });

  test('has no climb on a route without elevation', () => {
    expect(computeRemainderAfter(ROUTES.loop, [TRACK_ORIGIN]).climbM).toBeNull();
  });

  test('returns a distance on the route for any positions', () => {
    fc.assert(
      fc.property(polylineArbitrary, fc.array(offsetArbitrary), (polyline, offsets) => {
        const route = createRoute(polyline);
        const positions = [
          ...polyline.map(toLatLon),
          ...offsets.map((offset) => getPosition(...offset)),
          { lat: -90, lon: -53 },
        ];

        const distancesM = matchPositions(route, positions).map((progress) => progress.alongM);

        expect(distancesM.filter((alongM) => !(alongM >= 0 && alongM <= route.lengthM))).toEqual(
          [],
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('buildReturnPolyline', () => {
  function computeReturnLengthM(route, walkedM) {
    const walkedPolyline = walkRoute(route, 0, walkedM).map(({ lat, lon }) => [lat, lon, null]);
    return createRoute(buildReturnPolyline(walkedPolyline)).lengthM;
  }

  test('does not lead a descending hiker back over the summit', () => {
    expect(computeReturnLengthM(ROUTES.outAndBack, 7000)).toBeCloseTo(3000, -1);
  });

  test('skips a completed loop', () => {
    expect(computeReturnLengthM(ROUTES.lollipop, ROUTES.lollipop.lengthM - 1000)).toBeCloseTo(
      1000,
      -1,
    );
  });

  test('does not cut across switchbacks', () => {
    expect(computeReturnLengthM(ROUTES.switchbacks, 2000)).toBeGreaterThan(1900);
  });
});

describe('estimateRemainingMin', () => {
  const remainder = { distanceM: 4000, climbM: 600, descentM: 0 };

  test('uses the standard pace at the start', () => {
    expect(
      estimateRemainingMin(remainder, { distanceM: 0, elevGainM: 0, elevLossM: 0, movingSec: 0 }),
    ).toBe(120);
  });

  test('adds 10 min for each 300 m of descent', () => {
    const descent = { distanceM: 4000, climbM: 0, descentM: 1200 };
    const stats = { distanceM: 0, elevGainM: 0, elevLossM: 0, movingSec: 0 };

    expect(estimateRemainingMin(descent, stats)).toBe(100);
  });

  test('nearly doubles the time for a hiker who has taken twice the standard time', () => {
    expect(
      estimateRemainingMin(remainder, {
        distanceM: 4000,
        elevGainM: 600,
        elevLossM: 0,
        movingSec: 4 * 3600,
      }),
    ).toBe(227);
  });
});

describe('simplifyPolyline', () => {
  test('keeps every point within the tolerance of the result', () => {
    fc.assert(
      fc.property(polylineArbitrary, fc.integer({ min: 1, max: 800 }), (polyline, toleranceM) => {
        const route = createRoute(simplifyPolyline(polyline, toleranceM));

        const offsetsM = polyline.map((point) => projectOntoRoute(route, toLatLon(point)).offsetM);

        expect(Math.max(...offsetsM)).toBeLessThan(toleranceM + 0.5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reduces a straight line to its ends', () => {
    const polyline = buildPolyline([0, 100, 200, 300].map((northM) => [0, northM, northM]));

    expect(simplifyPolyline(polyline, 1)).toEqual([polyline[0], polyline[3]]);
  });
});

test.each([
  ['an ascent', [100, 420, 400], { distanceM: expect.closeTo(2000), climbM: 20, descentM: 320 }],
  ['a descent', [400, 300, 100], null],
  ['a traverse', [100, 900, 300], null],
  ['a route without elevation', [null, null, null], null],
])('computes the return leg of %s', (_name, elevationsM, expectedLeg) => {
  const polyline = buildPolyline(elevationsM.map((elevM, index) => [0, 1000 * index, elevM]));

  expect(computeReturnLeg(createRoute(polyline), false)).toEqual(expectedLeg);
});
