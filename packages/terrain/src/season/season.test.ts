import { expect, test } from 'vitest';
import { getSeason } from '.';

test.each([
  ['2027-01-15', 37, 'winter'],
  ['2027-03-01', 37, 'spring'],
  ['2027-08-31', 37, 'summer'],
  ['2027-11-30', 37, 'autumn'],
  ['2027-01-15', -43, 'summer'],
  ['2027-07-15', -43, 'winter'],
  ['2027-01-15', 6, 'summer'],
])('%s at latitude %d is in %s', (date, lat, expectedSeason) => {
  expect(getSeason(Date.parse(date), lat)).toBe(expectedSeason);
});
