import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { createFormatter } from '.';

const metric = createFormatter({ language: 'en', units: 'metric' });
const imperial = createFormatter({ language: 'en', units: 'imperial' });

describe('quantities', () => {
  test.each([
    ['formatDistance', 0, '0 m', '0 ft'],
    ['formatDistance', 150, '150 m', '492 ft'],
    ['formatDistance', 999.6, '1.0 km', '0.6 mi'],
    ['formatDistance', 3620, '3.6 km', '2.2 mi'],
    ['formatDistance', 289_000, '289 km', '180 mi'],
    ['formatLongDistance', 450, '0.45 km', '0.28 mi'],
    ['formatElevation', 1947, '1,947 m', '6,388 ft'],
    ['formatSpeed', 1.25, '4.5 km/h', '2.8 mph'],
    ['formatTemperature', -10, '-10°', '14°'],
    ['formatRain', 0, '0 mm', '0 in'],
    ['formatRain', 0.4, '0.4 mm', '0.02 in'],
    ['formatRain', 25.4, '25 mm', '1.00 in'],
  ])('%s(%d) returns %s or %s', (functionName, value, expectedMetric, expectedImperial) => {
    expect([metric[functionName](value), imperial[functionName](value)]).toEqual([
      expectedMetric,
      expectedImperial,
    ]);
  });

  test('omits the sign of a negative value that rounds to zero', () => {
    expect(metric.formatTemperature(-0.3)).toBe('0°');
  });

  test.each([
    [1, '1 KB'],
    [12_400_000, '12.4 MB'],
    [1_200_000_000, '1.2 GB'],
  ])('formats %d bytes as %s', (byteCount, expected) => {
    expect(metric.formatByteCount(byteCount)).toBe(expected);
  });
});

describe('durations', () => {
  test.each([
    ['en', '2 h 10 min'],
    ['ko', '2시간 10분'],
    ['ja', '2時間10分'],
  ])('formats hours and minutes in %s', (language, expected) => {
    expect(createFormatter({ language, units: 'metric' }).formatDuration(7800)).toBe(expected);
  });

  test('carries rounded minutes into the hour', () => {
    expect(metric.formatDuration(7190)).toBe('2 h');
  });

  test('counts timer hours past 24', () => {
    expect(metric.formatTimer(25 * 3600 + 248)).toBe('25:04:08');
  });

  test.each([
    [-MINUTE_MS, 'just now'],
    [20 * SECOND_MS, '20 s ago'],
    [5 * MINUTE_MS, '5 min ago'],
    [3 * HOUR_MS, '3 h ago'],
    [2 * DAY_MS, '2 d ago'],
  ])('formats an age of %d ms as %s', (ageMs, expected) => {
    expect(metric.formatRelativeTime(0, ageMs)).toBe(expected);
  });
});

describe('dates', () => {
  const timeMs = Date.UTC(2026, 9, 9, 15, 5);

  test.each([
    ['Asia/Seoul', '10 Oct 2026'],
    ['Europe/Andorra', '9 Oct 2026'],
  ])('uses the calendar day in %s', (timeZone, expected) => {
    expect(metric.formatFullDate(timeMs, timeZone)).toBe(expected);
  });

  test('writes the hour after midnight as 00', () => {
    expect(metric.formatTime(timeMs, 'Asia/Seoul')).toBe('00:05');
  });

  test('uses a 12-hour clock for English with imperial units', () => {
    expect(imperial.formatTime(timeMs, 'UTC')).toMatch(/^3:05\sPM$/);
  });
});
