import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../time';
import { computeSunTimes, findNextSunEvent, getStartAdvice, isDaylight } from '.';

const SEOUL = { lat: 37.5665, lon: 126.978 };
const ARCTIC = { lat: 80, lon: 0 };
const JUNE_SOLSTICE_MS = Date.parse('2019-06-21T12:00Z');
const DECEMBER_SOLSTICE_MS = Date.parse('2019-12-21T12:00Z');

describe('computeSunTimes', () => {
  // Published by the Korea Astronomy and Space Science Institute and the US Naval Observatory.
  test.for([
    ['sunrise', '2015-01-01T07:46:43+09:00', SEOUL],
    ['sunrise', '2015-01-01T07:26:21+09:00', { lat: 37.2394, lon: 131.8686 }],
    ['sunrise', '2015-01-01T07:31:20+09:00', { lat: 35.359, lon: 129.36 }],
    ['sunrise', '2015-01-01T07:36:11+09:00', { lat: 33.458, lon: 126.942 }],
    ['sunset', '2023-12-31T17:23+09:00', SEOUL],
    ['sunrise', '2019-01-01T12:18Z', { lat: 29, lon: -81 }],
    ['sunset', '2019-01-01T22:38Z', { lat: 29, lon: -81 }],
    ['sunrise', '2019-06-21T02:36Z', { lat: 60, lon: 0 }],
    ['sunset', '2019-06-21T21:28Z', { lat: 60, lon: 0 }],
    ['sunrise', '2019-12-21T09:02Z', { lat: 60, lon: 0 }],
    ['sunset', '2019-12-21T14:54Z', { lat: 60, lon: 0 }],
  ])('is within a minute of the published %s at %s', ([eventName, time, position]) => {
    const expectedTimeMs = Date.parse(time);

    const timeMs = computeSunTimes(position, expectedTimeMs)[eventName];

    expect(Math.abs(timeMs - expectedTimeMs)).toBeLessThan(MINUTE_MS);
  });

  test.for([
    { timeMs: JUNE_SOLSTICE_MS, isPolarDay: true, isPolarNight: false },
    { timeMs: DECEMBER_SOLSTICE_MS, isPolarDay: false, isPolarNight: true },
  ])('has no times at 80° N when isPolarDay is $isPolarDay', ({ timeMs, ...expectedFlags }) => {
    expect(computeSunTimes(ARCTIC, timeMs)).toEqual({
      sunrise: null,
      sunset: null,
      ...expectedFlags,
    });
  });

  test('keeps a sunset after local midnight with the day that it ends', () => {
    const { sunset } = computeSunTimes({ lat: 64.15, lon: -21.94 }, JUNE_SOLSTICE_MS);

    expect(new Date(sunset).toISOString()).toMatch(/^2019-06-22T00/);
  });
});

test.for([
  ['05:00', 'sunrise', '2023-12-31'],
  ['12:00', 'sunset', '2023-12-31'],
  ['20:00', 'sunrise', '2024-01-01'],
])('findNextSunEvent at %s is the %s of %s', ([time, name, date]) => {
  const expectedTimeMs = computeSunTimes(SEOUL, Date.parse(`${date}T12:00+09:00`))[name];

  const event = findNextSunEvent(SEOUL, Date.parse(`2023-12-31T${time}+09:00`));

  expect(event).toEqual({ name, timeMs: expectedTimeMs });
});

test('isDaylight is false at noon in the polar night', () => {
  expect(
    [JUNE_SOLSTICE_MS, DECEMBER_SOLSTICE_MS].map((timeMs) => isDaylight(ARCTIC, timeMs)),
  ).toEqual([true, false]);
});

describe('getStartAdvice', () => {
  const MORNING_MS = Date.parse('2023-12-31T08:00+09:00');

  test('leaves an hour before a 17:23 sunset and rounds down', () => {
    expect(getStartAdvice(SEOUL, 180, MORNING_MS)).toEqual({
      kind: 'startToday',
      startBy: Date.parse('2023-12-31T13:20+09:00'),
    });
  });

  test("returns tomorrow's time once today's has passed", () => {
    expect(getStartAdvice(SEOUL, 180, Date.parse('2023-12-31T13:21+09:00'))).toEqual({
      kind: 'startTomorrow',
      startBy: Date.parse('2024-01-01T13:20+09:00'),
    });
  });

  test('reports a hike that would have to start before sunrise', () => {
    expect(getStartAdvice(SEOUL, 9 * 60, MORNING_MS)).toEqual({ kind: 'exceedsDaylight' });
  });

  test.for([
    ['noSunset', JUNE_SOLSTICE_MS],
    ['polarNight', DECEMBER_SOLSTICE_MS],
  ])('returns %s at 80° N', ([kind, nowMs]) => {
    expect(getStartAdvice(ARCTIC, 180, nowMs)).toEqual({ kind });
  });
});
