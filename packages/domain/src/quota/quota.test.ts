import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../time';
import { getCurrentBalance, getRemainingCount, UNUSED_BALANCE } from './index';

const NOW_MS = Date.parse('2026-10-17T00:00:00Z');
const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Asia/Seoul',
  'Asia/Kathmandu',
  'UTC',
  'America/Denver',
  'Etc/GMT+12',
];

function buildUsedBalance(feature, timeZone) {
  return { ...getCurrentBalance(feature, UNUSED_BALANCE, NOW_MS, timeZone), count: 3 };
}

test.for([
  ['plant', '2026-10-17T14:59:59Z', 'Asia/Seoul', '2026-10-17T15:00:00Z'],
  ['plant', '2026-10-17T15:00:00Z', 'Asia/Seoul', '2026-10-18T15:00:00Z'],
  ['plant', '2026-10-24T22:00:00Z', 'Europe/Andorra', '2026-10-25T23:00:00Z'],
  ['preview3d', '2026-12-31T10:00:00Z', 'Asia/Seoul', '2026-12-31T15:00:00Z'],
  ['preview3d', '2028-02-01T07:00:00Z', 'America/Denver', '2028-03-01T07:00:00Z'],
])('%s at %s in %s resets at %s', ([feature, now, timeZone, expectedReset]) => {
  const { period } = getCurrentBalance(feature, UNUSED_BALANCE, Date.parse(now), timeZone);

  expect(period.resetsAt).toBe(Date.parse(expectedReset));
});

test.for(['America/Santiago', 'America/Havana', 'Asia/Beirut'])(
  'resets in the future all year in %s, whose clocks change at midnight',
  (timeZone) => {
    const times = Array.from({ length: 366 * 24 }, (_, hourIndex) => NOW_MS + hourIndex * HOUR_MS);

    const failingTimes = times.filter(
      (nowMs) =>
        getCurrentBalance('plant', UNUSED_BALANCE, nowMs, timeZone).period.resetsAt <= nowMs,
    );

    expect(failingTimes).toEqual([]);
  },
);

test('never resets AR tries', () => {
  const balance = buildUsedBalance('ar', 'UTC');

  expect(getCurrentBalance('ar', balance, NOW_MS + 1000 * DAY_MS, 'UTC').count).toBe(3);
});

test('keeps the count after a change to a time zone where it is already tomorrow', () => {
  const balance = buildUsedBalance('plant', 'America/Denver');

  expect(getCurrentBalance('plant', balance, NOW_MS, 'Asia/Seoul').count).toBe(3);
});

test('starts at most one period per calendar date under any time zone changes', () => {
  const hourlyTimeZones = fc.array(fc.constantFrom(...TIME_ZONES), {
    minLength: 240,
    maxLength: 240,
  });

  const property = fc.property(hourlyTimeZones, (timeZones) => {
    const periods = new Set();
    let balance = UNUSED_BALANCE;
    for (const [hourIndex, timeZone] of timeZones.entries()) {
      balance = getCurrentBalance('plant', balance, NOW_MS + hourIndex * HOUR_MS, timeZone);
      periods.add(balance.period);
    }
    // 10 days touch 12 calendar dates somewhere on Earth.
    expect(periods.size).toBeLessThanOrEqual(12);
  });

  fc.assert(property, { seed: 1 });
});

test('returns no negative remaining count', () => {
  expect(getRemainingCount('ar', { count: 5, period: null })).toBe(0);
});
