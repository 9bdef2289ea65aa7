import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDecimalDegrees, getCompassPoint, getNationalPointNumber, isInKorea } from '.';

test.each([
  [38.00001, 127.50001, '라아 0000 0000'],
  [37.46609, 126.96184, '다사 5241 4090'],
  [37.43779, 126.92361, '다사 4901 3778'],
  [38.1194, 128.4656, '라아 8464 1368'],
  [35.3369, 127.7306, '라마 2095 0461'],
  [33.3617, 126.5292, '다나 0968 8599'],
  [37.498, 130.867, '바사 9766 4963'],
])('encodes %d, %d as national point number %s', (lat, lon, expectedNumber) => {
  expect(getNationalPointNumber({ lat, lon })).toBe(expectedNumber);
});

test.each([
  ['Fuji', 35.3606, 138.7274],
  ['northern Tsushima', 34.7, 129.44],
  ['southern Tsushima', 34.1, 129.17],
  ['Kaesong', 37.97, 126.55],
  ['Kumgangsan', 38.657, 128.105],
])('returns no national point number for %s', (_name, lat, lon) => {
  expect(getNationalPointNumber({ lat, lon })).toBeNull();
});

test.each([
  ['Baengnyeongdo', 37.96, 124.67],
  ['Yeonpyeongdo', 37.66, 125.7],
  ['Goseong observatory', 38.586, 128.375],
  ['Punch Bowl', 38.32, 128.12],
  ['Dokdo', 37.24, 131.87],
  ['Marado', 33.117, 126.267],
  ['Taejongdae', 35.05, 129.09],
])('locates %s in Korea', (_name, lat, lon) => {
  expect(isInKorea({ lat, lon })).toBe(true);
});

test('returns two letters and eight digits everywhere in Korea', () => {
  const position = fc.record({
    lat: fc.double({ min: 32, max: 39, noNaN: true }),
    lon: fc.double({ min: 124, max: 133, noNaN: true }),
  });
  fc.assert(
    fc.property(position.filter(isInKorea), (value) =>
      /^[가-아]{2} \d{4} \d{4}$/.test(getNationalPointNumber(value)),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [359, 'n'],
])('maps a bearing of %d degrees to compass point %s', (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});

test('keeps the signs of southern and western coordinates', () => {
  expect(formatDecimalDegrees({ lat: -32.6532, lon: -70.0109 })).toBe('-32.65320, -70.01090');
});
