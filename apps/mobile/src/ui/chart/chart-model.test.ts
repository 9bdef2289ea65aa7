import fc from 'fast-check';
import { buildChartModel, interpolateElevationM } from './chart-model';

function buildProfile(elevationsM, spacingM = 100) {
  return elevationsM.map((elevM, sampleIndex) => ({ distanceM: sampleIndex * spacingM, elevM }));
}

test.each([[[]], [[500]]])('returns no model for elevations %j', (elevationsM) => {
  expect(buildChartModel(buildProfile(elevationsM), 'metric')).toBeNull();
});

test('puts metric ticks on round meters and kilometers', () => {
  const model = buildChartModel(buildProfile([72, 790], 3600), 'metric');

  expect(model).toMatchObject({
    elevationTicksM: [0, 400, 800],
    distanceTicksM: [1000, 2000, 3000],
  });
});

test('puts imperial elevation ticks on round feet', () => {
  const { elevationTicksM } = buildChartModel(buildProfile([72, 900], 3600), 'imperial');

  expect(elevationTicksM.map((elevM) => Math.round(elevM / 0.3048))).toEqual([0, 1000, 2000, 3000]);
});

test('does not stretch the noise of a flat walk over the chart', () => {
  const { axisMinM, axisMaxM } = buildChartModel(buildProfile([20, 22, 21]), 'metric');

  expect(axisMaxM - axisMinM).toBeGreaterThanOrEqual(60);
});

describe('a profile of 100,000 samples', () => {
  const elevationsM = Array.from({ length: 100_000 }, (_, index) =>
    index === 54_321 ? 836 : index % 7,
  );
  const model = buildChartModel(buildProfile(elevationsM, 1), 'metric');

  test('is reduced to about one sample per point of width', () => {
    expect(model.samples.length).toBeLessThan(300);
  });

  test('keeps a summit of one sample', () => {
    expect(model.samples).toContainEqual({ distanceM: 54_321, elevM: 836 });
  });
});

test('the elevation axis contains every sample', () => {
  const elevationLists = fc.array(fc.integer({ min: -430, max: 8849 }), { minLength: 2 });

  fc.assert(
    fc.property(elevationLists, fc.constantFrom('metric', 'imperial'), (elevationsM, units) => {
      const { axisMinM, axisMaxM } = buildChartModel(buildProfile(elevationsM), units);
      return elevationsM.every((elevM) => elevM >= axisMinM - 1e-6 && elevM <= axisMaxM);
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 100],
  [25, 125],
  [200, 150],
])('interpolates the elevation at %d m', (distanceM, expectedElevM) => {
  const model = buildChartModel(buildProfile([100, 200, 150]), 'metric');

  expect(interpolateElevationM(model, distanceM)).toBe(expectedElevM);
});
