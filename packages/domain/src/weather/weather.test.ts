import { describe, expect, test } from 'vitest';
import { buildForecast, buildSeoulSeries, buildWeatherSteps } from '../../test/weather';
import { DAY_MS, HOUR_MS } from '../time';
import {
  compactSeries,
  computeFireDays,
  getAreaCenter,
  listWeekDays,
  mergeSteps,
  summarizeDays,
} from '.';

const MIDNIGHT_MS = Date.parse('2026-05-01T00:00+09:00');
const getDryWeather = () => ({ temperatureC: 25, humidityPercent: 25, windMps: 2 });

function summarizeOneDay(overridesByHour) {
  const steps = buildWeatherSteps(MIDNIGHT_MS, 24, (hour) => overridesByHour[hour]);
  return summarizeDays(buildSeoulSeries(steps))[0];
}

describe('summarizeDays', () => {
  test('takes the extremes and the rain total of the local day', () => {
    const day = summarizeOneDay({
      0: { temperatureC: -2, rainMm: 0.1 },
      23: { temperatureC: 18, rainMm: 0.2, windMps: 9 },
    });

    expect(day).toMatchObject({
      date: '2026-05-01',
      minTemperatureC: -2,
      maxTemperatureC: 18,
      rainMm: 0.3,
      maxWindMps: 9,
    });
  });

  test.for([
    ['thunderstorm', 15, 'thunderstorm'],
    ['rain', 2, 'clear'],
    ['cloudy', 12, 'clear'],
  ])('describes a clear day with %s at %i:00 as %s', ([condition, hour, expectedCondition]) => {
    expect(summarizeOneDay({ [hour]: { condition } }).condition).toBe(expectedCondition);
  });

  test('divides the rain of a step that spans midnight', () => {
    const steps = buildWeatherSteps(
      MIDNIGHT_MS - 10 * HOUR_MS,
      6,
      (index) => ({ rainMm: index === 1 ? 6 : 0 }),
      6,
    );

    expect(summarizeDays(buildSeoulSeries(steps)).map((day) => day.rainMm)).toEqual([4, 2]);
  });

  test('omits a last day that the steps do not complete', () => {
    expect(summarizeDays(buildSeoulSeries(buildWeatherSteps(MIDNIGHT_MS, 33)))).toHaveLength(1);
  });
});

test('mergeSteps keeps the part of an old step that precedes the new ones', () => {
  const previousSteps = buildWeatherSteps(MIDNIGHT_MS, 2, () => ({ rainMm: 6 }), 6);
  const newSteps = buildWeatherSteps(MIDNIGHT_MS + 2 * HOUR_MS, 1);

  expect(mergeSteps(previousSteps, newSteps)).toEqual([
    { ...previousSteps[0], endsAt: newSteps[0].startsAt, rainMm: 2 },
    ...newSteps,
  ]);
});

describe('fire risk', () => {
  const drySeries = buildSeoulSeries(buildWeatherSteps(MIDNIGHT_MS, 9 * 24, getDryWeather));

  test('rises over consecutive dry days', () => {
    const risks = computeFireDays(drySeries).map((day) => day.fireRisk);

    expect([risks[0], risks[8]]).toEqual(['moderate', 'high']);
  });

  test("counts an evening's rain toward the next day", () => {
    const steps = buildWeatherSteps(MIDNIGHT_MS, 48, (hour) => ({
      ...getDryWeather(),
      rainMm: hour === 20 ? 30 : 0,
    }));

    expect(computeFireDays(buildSeoulSeries(steps)).map((day) => day.fireRisk)).toEqual([
      'moderate',
      'low',
    ]);
  });

  test('is unchanged by compacting the days that have ended', () => {
    const compacted = compactSeries(drySeries, MIDNIGHT_MS + 5 * DAY_MS);

    expect(compacted.steps).toHaveLength(5 * 24);
    expect(computeFireDays(compacted)).toEqual(computeFireDays(drySeries).slice(5));
  });

  test('restarts from the default codes after a gap', () => {
    const fuelState = { date: '2026-04-20', codes: { ffmc: 95, dmc: 200, dc: 700 } };

    expect(computeFireDays({ ...drySeries, fuelState })).toEqual(computeFireDays(drySeries));
  });
});

test.for([
  [0, 7],
  [6, 3],
  [9, 0],
])('listWeekDays of a forecast %i days old has %i days', ([ageDays, expectedDayCount]) => {
  const days = listWeekDays(buildForecast(MIDNIGHT_MS), MIDNIGHT_MS + ageDays * DAY_MS);

  expect(days).toHaveLength(expectedDayCount);
});

test('getAreaCenter rounds to 0.1° and wraps the longitude', () => {
  expect(getAreaCenter({ lat: 37.6587, lon: 186.94 })).toEqual({ lat: 37.7, lon: -173.1 });
});
