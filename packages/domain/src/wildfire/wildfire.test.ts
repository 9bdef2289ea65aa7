import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  advanceMoistureCodes,
  classifyFireRisk,
  computeFireIndexes,
  START_MOISTURE_CODES,
} from '.';

// 13 to 22 April of the standard test series (Van Wagner and Pickett, 1985), with the results of
// the cffdrs reference package.
const REFERENCE_DAYS = [
  // temperatureC, humidityPercent, windKmPerHour, rainMm; then FFMC, DMC, DC, ISI, BUI, FWI
  { input: [17, 42, 25, 0], expectedValues: [87.65, 8.55, 19.01, 10.78, 8.49, 10.04] },
  { input: [20, 21, 25, 2.4], expectedValues: [86.2, 10.4, 23.57, 8.77, 10.36, 9.22] },
  { input: [8.5, 40, 17, 0], expectedValues: [86.91, 11.8, 26.05, 6.48, 11.74, 7.52] },
  { input: [6.5, 25, 6, 0], expectedValues: [88.76, 13.18, 28.18, 4.85, 13.11, 6.1] },
  { input: [13, 34, 24, 0], expectedValues: [89.04, 15.44, 31.47, 12.51, 15.34, 14.73] },
  { input: [6, 40, 22, 0.4], expectedValues: [88.59, 16.47, 33.5, 10.6, 16.37, 13.36] },
  { input: [5.5, 52, 6, 0], expectedValues: [87.28, 17.24, 35.45, 3.92, 17.14, 5.8] },
  { input: [8.5, 46, 16, 0], expectedValues: [87.28, 18.49, 37.93, 6.49, 18.4, 9.5] },
  { input: [9.5, 54, 20, 0], expectedValues: [86.73, 19.68, 40.6, 7.35, 19.58, 10.88] },
  { input: [7, 93, 14, 9], expectedValues: [29.83, 10.14, 29.52, 0.01, 10.91, 0] },
];

function toFireWeather(
  [temperatureC, humidityPercent, windKmPerHour, rainMm],
  lat = 46,
  month = 4,
) {
  return { temperatureC, humidityPercent, windKmPerHour, rainMm, lat, month };
}

test('reproduces ten consecutive reference days within 0.01', () => {
  let codes = START_MOISTURE_CODES;
  for (const { input, expectedValues } of REFERENCE_DAYS) {
    const weather = toFireWeather(input);
    codes = advanceMoistureCodes(codes, weather);
    const { isi, bui, fwi } = computeFireIndexes(codes, weather.windKmPerHour);

    const values = [codes.ffmc, codes.dmc, codes.dc, isi, bui, fwi];
    const errors = values.map((value, index) => Math.abs(value - expectedValues[index]));
    expect(Math.max(...errors), `values ${values}`).toBeLessThan(0.01);
  }
});

test('dries faster in January in the southern hemisphere than in the northern', () => {
  const [south, north] = [-40, 40].map((lat) =>
    advanceMoistureCodes(START_MOISTURE_CODES, toFireWeather([20, 30, 10, 0], lat, 1)),
  );

  expect(south.dmc).toBeGreaterThan(north.dmc);
  expect(south.dc).toBeGreaterThan(north.dc);
});

test('keeps every index finite and non-negative for any weather series', () => {
  const dayArbitrary = fc.tuple(
    fc.integer({ min: -60, max: 55 }),
    fc.integer({ min: 0, max: 100 }),
    fc.integer({ min: 0, max: 250 }),
    fc.constantFrom(0, 0.6, 2, 3, 30, 600),
  );

  fc.assert(
    fc.property(fc.array(dayArbitrary, { maxLength: 60, size: 'max' }), (days) => {
      const codes = days
        .map((day) => toFireWeather(day))
        .reduce(advanceMoistureCodes, START_MOISTURE_CODES);
      const values = Object.values({ ...codes, ...computeFireIndexes(codes, 20) });
      return values.every((value) => Number.isFinite(value) && value >= 0);
    }),
    { seed: 1 },
  );
});

test.for([
  [11.1, 4.9, 'low'],
  [11.2, 0, 'moderate'],
  [21.3, 0, 'high'],
  [38, 0, 'veryHigh'],
  [0, 5, 'moderate'],
  [12, 9, 'high'],
  [0, 13, 'veryHigh'],
])('classifies FWI %d with ISI %d as %s', ([fwi, isi, expectedRisk]) => {
  expect(classifyFireRisk({ fwi, isi })).toBe(expectedRisk);
});
