import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeBearingDeg,
  computeBounds,
  computeDistanceM,
  getBoundsAround,
  isInBounds,
  offsetPosition,
  toLatitude,
  toMercatorY,
} from './index';

const SEOUL = { lat: 37.5665, lon: 126.978 };

test('measures one degree of latitude as 111,195 m', () => {
  expect(computeDistanceM({ lat: 37, lon: 127 }, { lat: 38, lon: 127 })).toBeCloseTo(111_195, 0);
});

test('measures the shorter arc across the antimeridian', () => {
  expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test('returns a bearing of 270 degrees for a position due west', () => {
  expect(computeBearingDeg(SEOUL, offsetPosition(SEOUL, -100, 0))).toBeCloseTo(270, 1);
});

test('offsets a position by the requested distance', () => {
  expect(computeDistanceM(SEOUL, offsetPosition(SEOUL, 300, 400))).toBeCloseTo(500, 1);
});

test('returns null bounds for no positions', () => {
  expect(computeBounds([])).toBeNull();
});

test('excludes a position beyond radiusM from the bounds', () => {
  expect(isInBounds(offsetPosition(SEOUL, 1010, 0), getBoundsAround(SEOUL, 1000))).toBe(false);
});

test('round-trips any latitude through Web Mercator', () => {
  fc.assert(
    fc.property(fc.double({ min: -85, max: 85, noNaN: true }), (lat) => {
      expect(toLatitude(toMercatorY(lat))).toBeCloseTo(lat, 9);
    }),
    { seed: 1 },
  );
});
