import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormatter } from '../format';
import {
  getLocalDate,
  getLocalDateParts,
  getTimeZone,
  getUtcOffsetMin,
  isTimeZone,
  toTimeMs,
} from '.';

test('getTimeZone returns the zone of a position', () => {
  expect(getTimeZone({ lat: 37.6587, lon: 126.978 })).toBe('Asia/Seoul');
});

test('isTimeZone refuses an unknown name', () => {
  expect(['Asia/Seoul', 'Asia/Nowhere', ''].map(isTimeZone)).toEqual([true, false, false]);
});

test.for([
  ['Asia/Kathmandu', '2026-01-01T00:00:30Z', 345],
  ['America/Denver', '2026-01-01T00:00:00Z', -420],
  ['America/Denver', '2026-07-01T00:00:00Z', -360],
  ['Asia/Nowhere', '2026-07-01T00:00:00Z', 0],
])('getUtcOffsetMin of %s at %s is %i', ([timeZone, time, expectedOffsetMin]) => {
  expect(getUtcOffsetMin(Date.parse(time), timeZone)).toBe(expectedOffsetMin);
});

test('a time in an unknown zone is formatted in UTC', () => {
  const { formatTime } = createFormatter({ language: 'ja', units: 'metric' });

  expect(formatTime(Date.parse('2026-07-01T03:04Z'), 'Asia/Nowhere')).toBe('03:04');
});

test('getLocalDateParts returns hour 0 of the new year at local midnight', () => {
  const parts = getLocalDateParts(Date.parse('2026-12-31T15:05:00Z'), 'Asia/Seoul');

  expect(parts).toEqual({ year: 2027, month: 1, day: 1, weekday: 5, hour: 0, minute: 5 });
});

test('toTimeMs uses the new offset after a daylight saving change', () => {
  expect(toTimeMs('2026-03-08', 6, 'America/Denver')).toBe(Date.parse('2026-03-08T06:00-06:00'));
});

test('every instant lies between hours 0 and 24 of its local date', () => {
  const timeMsArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
  const zoneArbitrary = fc.constantFrom('Europe/Andorra', 'Pacific/Auckland', 'America/Denver');

  fc.assert(
    fc.property(timeMsArbitrary, zoneArbitrary, (timeMs, timeZone) => {
      const date = getLocalDate(timeMs, timeZone);
      return toTimeMs(date, 0, timeZone) <= timeMs && timeMs < toTimeMs(date, 24, timeZone);
    }),
    { seed: 1 },
  );
});
