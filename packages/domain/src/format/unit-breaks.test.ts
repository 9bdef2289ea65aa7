import { expect, test } from 'vitest';
import { preventUnitBreaks } from './unit-breaks';

/** Shows a no-break space as "_" and a word joiner as "+". */
function revealJoiners(text) {
  return text.replaceAll('\u00a0', '_').replaceAll('\u2060', '+');
}

test.each([
  ['61.0 km away', '61.0_km away'],
  ['3.6 km · 2 h 10 min · ↑ 1,764 m', '3.6_km · 2_h_10_min · ↑_1,764_m'],
  ['정상까지 450 m예요', '정상까지 450_m예요'],
  ['약 2시간 10분 남음', '약 2+시+간+_+10+분 남음'],
  ['あと2時間です', 'あと2+時+間です'],
  ['2026年9月14日に登頂', '2026+年+9+月+14+日に登頂'],
  ['5か国', '5+か+国'],
  ['全24座', '全24+座'],
])('joins each number to its unit in "%s"', (text, expected) => {
  expect(revealJoiners(preventUnitBreaks(text))).toBe(expected);
});

test('keeps the space before a word that starts with a unit symbol', () => {
  expect(preventUnitBreaks('100 mountains')).toBe('100 mountains');
});
