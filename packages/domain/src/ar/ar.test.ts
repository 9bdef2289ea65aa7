import fc from 'fast-check';
import proj4 from 'proj4';
import { describe, expect, test } from 'vitest';
import { buildMountain } from '../../test/catalog';
import { computeDistanceM, offsetPosition, RADIANS_PER_DEGREE } from '../geo';
import {
  computeDeclinationDeg,
  computeFocalLength,
  computeLabelLength,
  computeLabelSeparationDeg,
  computePhotoRollDeg,
  computeSightLine,
  estimateEyeElevationM,
  isOccluded,
  LABEL_SPACING,
  layOutLabels,
  projectDirection,
  selectPeaks,
  selectRotationDeg,
  smoothBaseline,
  smoothOrientation,
} from '.';

const SIZE = { width: 390, height: 844 };
const FACING_NORTH = { headingDeg: 0, pitchDeg: 0, rollDeg: 0 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const PEAKS = {
  Bukhansan: { lat: 37.65863, lon: 126.978, elevM: 836 },
  Dobongsan: { lat: 37.69884, lon: 127.01546, elevM: 740 },
  Gwanaksan: { lat: 37.44514, lon: 126.96424, elevM: 632 },
  Matterhorn: { lat: 45.9764, lon: 7.6586, elevM: 4478 },
  'Mont Blanc': { lat: 45.8328, lon: 6.865, elevM: 4806 },
  Rainier: { lat: 46.8517, lon: -121.7603, elevM: 4389 },
  Adams: { lat: 46.2024, lon: -121.4909, elevM: 3743 },
};

/** Uses proj4 on the WGS84 ellipsoid, and shares no formula with the code under test. */
function computeReferenceDirection(observer, target) {
  const azimuthal = `+proj=aeqd +lat_0=${observer.lat} +lon_0=${observer.lon} +datum=WGS84`;
  const [eastM, northM] = proj4(azimuthal, [target.lon, target.lat]);
  const toGeocentric = ({ lat, lon, elevM }) =>
    proj4('+proj=geocent +datum=WGS84', [lon, lat, elevM]);
  const origin = toGeocentric(observer);
  const getOffset = (position) => toGeocentric(position).map((value, axis) => value - origin[axis]);
  const chord = getOffset(target);
  const zenith = getOffset({ ...observer, elevM: observer.elevM + 1 });
  const upM = chord.reduce((sum, value, axis) => sum + value * zenith[axis], 0);
  // The surveyor's rule for refraction: 2.1 arcseconds per kilometer.
  const refractionDeg = (2.1 / 3600) * (Math.hypot(...chord) / 1000);
  return {
    bearingDeg: (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360,
    elevationAngleDeg: Math.asin(upM / Math.hypot(...chord)) / RADIANS_PER_DEGREE + refractionDeg,
  };
}

describe.each([
  ['Bukhansan', 'Dobongsan'],
  ['Bukhansan', 'Gwanaksan'],
  ['Gwanaksan', 'Bukhansan'],
  ['Matterhorn', 'Mont Blanc'],
  ['Adams', 'Rainier'],
])('from %s to %s', (observerName, targetName) => {
  const sightLine = computeSightLine(PEAKS[observerName], PEAKS[targetName]);
  const expected = computeReferenceDirection(PEAKS[observerName], PEAKS[targetName]);

  test('the bearing is within 0.15° of the ellipsoidal one', () => {
    expect(Math.abs(sightLine.bearingDeg - expected.bearingDeg)).toBeLessThan(0.15);
  });

  test('the elevation angle allows for curvature and refraction', () => {
    expect(sightLine.elevationAngleDeg).toBeCloseTo(expected.elevationAngleDeg, 2);
  });

  test('a camera aimed at the summit projects it within 2 points of the center', () => {
    const { bearingDeg: headingDeg, elevationAngleDeg: pitchDeg } = expected;

    const { x, y } = projectDirection(sightLine, { headingDeg, pitchDeg, rollDeg: 20 }, SIZE);

    expect(Math.hypot(x - SIZE.width / 2, y - SIZE.height / 2)).toBeLessThan(2);
  });
});

describe('projectDirection', () => {
  test('puts a larger bearing to the right, also across north', () => {
    const orientation = { ...FACING_NORTH, headingDeg: 355 };

    const { x } = projectDirection({ bearingDeg: 5, elevationAngleDeg: 0 }, orientation, SIZE);

    expect(x).toBeCloseTo(195 + computeFocalLength(SIZE) * Math.tan(10 * RADIANS_PER_DEGREE));
  });

  test('puts the horizon on the bottom edge at a pitch of half the field of view', () => {
    const orientation = { ...FACING_NORTH, pitchDeg: 34.5 };

    const { y } = projectDirection({ bearingDeg: 0, elevationAngleDeg: 0 }, orientation, SIZE);

    expect(y).toBeCloseTo(SIZE.height);
  });

  test('raises the right side of the horizon when the phone is turned clockwise', () => {
    const orientation = { ...FACING_NORTH, rollDeg: 30 };

    const { x, y } = projectDirection({ bearingDeg: 10, elevationAngleDeg: 0 }, orientation, SIZE);

    expect(Math.atan2(422 - y, x - 195) / RADIANS_PER_DEGREE).toBeCloseTo(30);
  });

  test('returns null behind the camera', () => {
    const direction = { bearingDeg: 180, elevationAngleDeg: 0 };

    expect(projectDirection(direction, FACING_NORTH, SIZE)).toBeNull();
  });
});

describe('orientation', () => {
  test.each([
    ['Bukhansan', -9.1],
    ['Rainier', 14.6],
  ])('the declination at %s is %d° in 2027', (name, expectedDeg) => {
    expect(computeDeclinationDeg(PEAKS[name], Date.UTC(2027, 0, 8))).toBeCloseTo(expectedDeg, 0);
  });

  test('smoothing takes the short way across north', () => {
    const previous = { ...FACING_NORTH, headingDeg: 359 };

    const { headingDeg } = smoothOrientation(previous, { ...FACING_NORTH, headingDeg: 1 }, 16);

    expect(headingDeg).toBeCloseTo(359.4, 1);
  });

  test.each([
    [50, 0, 0],
    [60, 0, 90],
    [40, 90, 90],
    [-80, 0, 270],
    [5, 270, 0],
  ])('a roll of %d° after rotation %d selects rotation %d', (rollDeg, previousDeg, expectedDeg) => {
    expect(selectRotationDeg(rollDeg, previousDeg)).toBe(expectedDeg);
  });

  test.each([
    [4, false, 4],
    [94, true, 4],
    [-86, true, 4],
    [184, false, 4],
  ])(
    'a roll of %d° with isLandscape %s leaves %d° in the photo',
    (rollDeg, isLandscape, expectedDeg) => {
      expect(computePhotoRollDeg(rollDeg, isLandscape)).toBe(expectedDeg);
    },
  );
});

describe('occlusion and selection', () => {
  const observer = { lat: 37, lon: 127, elevM: 100 };
  const buildPeak = (id, eastM, northM, fields = {}) =>
    buildMountain({
      id,
      ...offsetPosition(observer, eastM, northM),
      summitElevM: 800,
      fame: 0,
      ...fields,
    });
  const buildTarget = (northM, elevM) => ({ ...offsetPosition(observer, 0, northM), elevM });
  const sampleRidge = (position) =>
    Math.abs(computeDistanceM(observer, position) - 5000) < 300 ? 600 : 0;
  const selectIds = (mountains, sampleElevation = () => null) =>
    selectPeaks(observer, mountains, { separationDeg: 5, sampleElevation }).map(({ id }) => id);

  test('a ridge occludes a summit that appears lower', () => {
    expect(isOccluded(observer, buildTarget(10_000, 900), sampleRidge)).toBe(true);
  });

  test('a summit that rises above the ridge is visible', () => {
    expect(isOccluded(observer, buildTarget(10_000, 1200), sampleRidge)).toBe(false);
  });

  test('the curved sea occludes a distant low island', () => {
    expect(isOccluded(observer, buildTarget(110_000, 150), () => 0)).toBe(true);
  });

  test('unknown ground occludes nothing', () => {
    expect(isOccluded(observer, buildTarget(10_000, 50), () => null)).toBe(false);
  });

  test('an altitude below the ground is raised to eye height', () => {
    expect(estimateEyeElevationM(480, 500)).toBe(502);
  });

  test('the more famous of two peaks in one direction is selected', () => {
    const mountains = [buildPeak('minor', 0, 9000), buildPeak('famous', 200, 10_000, { fame: 80 })];

    expect(selectIds(mountains)).toEqual(['famous']);
  });

  test('a visible peak is selected before a famous occluded one', () => {
    const mountains = [
      buildPeak('near', 0, 3000, { summitElevM: 200 }),
      buildPeak('far', 0, 10_000, { fame: 100 }),
    ];

    expect(selectIds(mountains, sampleRidge)).toEqual(['near']);
  });

  test('an occluded peak is kept and flagged where no visible one competes', () => {
    const options = { separationDeg: 5, sampleElevation: sampleRidge };

    expect(selectPeaks(observer, [buildPeak('far', 0, 10_000)], options)).toMatchObject([
      { id: 'far', isOccluded: true },
    ]);
  });

  test('the summit under the observer is omitted', () => {
    expect(selectIds([buildPeak('here', 0, 0)])).toEqual([]);
  });
});

describe('layOutLabels', () => {
  const generateAngle = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);

  test('keeps labels LABEL_SPACING apart at any orientation', () => {
    const direction = fc.record({
      bearingDeg: generateAngle(0, 60),
      elevationAngleDeg: generateAngle(-20, 30),
    });
    const orientations = fc.record({
      headingDeg: generateAngle(0, 60),
      pitchDeg: generateAngle(-60, 60),
      rollDeg: generateAngle(-60, 60),
    });

    fc.assert(
      fc.property(
        fc.array(direction, { minLength: 30 }),
        orientations,
        (directions, orientation) => {
          const targets = directions.map((fields, index) => ({ ...fields, id: `${index}` }));
          const { anchors } = layOutLabels(targets, orientation, SIZE, targets);
          const xValues = anchors.map(({ x }) => x).sort((first, second) => first - second);
          return xValues.slice(1).every((x, index) => x - xValues[index] >= LABEL_SPACING);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps two labels at the minimum separation while the phone pans', () => {
    const targets = [
      { id: 'left', bearingDeg: 0, elevationAngleDeg: 1 },
      { id: 'right', bearingDeg: computeLabelSeparationDeg(SIZE), elevationAngleDeg: 3 },
    ];

    for (let headingDeg = -12; headingDeg <= 17; headingDeg++) {
      expect(layOutLabels(targets, { ...FACING_NORTH, headingDeg }, SIZE).anchors).toHaveLength(2);
    }
  });

  test('puts the baseline above the highest summit', () => {
    const targets = [
      { id: 'low', bearingDeg: 0, elevationAngleDeg: 1 },
      { id: 'high', bearingDeg: 10, elevationAngleDeg: 12 },
    ];

    const { anchors, baselineY } = layOutLabels(targets, FACING_NORTH, SIZE);

    expect(baselineY).toBeLessThan(anchors[1].y);
  });

  test('moves the baseline by only part of a jump in one frame', () => {
    const anchors = [{ id: 'peak', x: 0, y: 500 }];

    const layout = smoothBaseline({ anchors, baselineY: 400 }, { anchors, baselineY: 300 }, 16);

    expect(layout.baselineY).toBeCloseTo(384, 0);
  });
});

describe('computeLabelLength', () => {
  test('shortens a label that would exceed availableHeight', () => {
    // 159 * sin(60°) + 44 * cos(60°) = 159.7
    expect(computeLabelLength(160)).toBe(159);
  });

  test('keeps the minimum length when availableHeight is 0', () => {
    expect(computeLabelLength(0)).toBe(130);
  });
});
