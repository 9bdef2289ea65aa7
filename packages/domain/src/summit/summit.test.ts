import { expect, test } from 'vitest';
import { buildTrackPoints, TRACK_ORIGIN } from '../../test/track-builder';
import { offsetPosition } from '../geo';
import { analyzeTrack } from '../track';
import { detectSummits } from '.';

function buildSummit(northM, id = 'summit') {
  return { id, ...offsetPosition(TRACK_ORIGIN, 0, northM) };
}

/** Returns one fix at TRACK_ORIGIN for each accuracy. */
function buildFixes(accuraciesM) {
  const points = buildTrackPoints([{ durationSec: accuraciesM.length - 1 }]);
  return points.map((point, index) => ({ ...point, accM: accuraciesM[index] }));
}

function detectSummitIds(points, summits, options) {
  return detectSummits(analyzeTrack(points, options).points, summits).map(
    (visit) => visit.summitId,
  );
}

test('awards a summit at the time of the second fix within 100 m', () => {
  const points = buildFixes([50, 50, 50]);

  expect(detectSummits(analyzeTrack(points).points, [buildSummit(99.9)])).toEqual([
    { summitId: 'summit', t: points[1].t },
  ]);
});

test('returns no summit at 101 m', () => {
  expect(detectSummitIds(buildFixes([10, 10, 10]), [buildSummit(101)])).toEqual([]);
});

test.each([51, 120])('returns no summit when accM is %i', (accM) => {
  expect(detectSummitIds(buildFixes([accM, accM, accM]), [buildSummit(80)])).toEqual([]);
});

test.each([60, 120])('returns no summit when accurate fixes alternate with accM %i', (accM) => {
  expect(detectSummitIds(buildFixes([10, accM, 10, accM, 10]), [buildSummit(80)])).toEqual([]);
});

test('awards a summit to imported points, which have no accuracy', () => {
  expect(detectSummitIds(buildFixes([null, null]), [buildSummit(80)])).toEqual(['summit']);
});

test('awards each summit once, in the order reached', () => {
  const walk = { durationSec: 1000, speedMps: 1 };
  const points = buildTrackPoints([walk, { ...walk, bearingDeg: 180 }]);

  expect(detectSummitIds(points, [buildSummit(900, 'far'), buildSummit(300, 'near')])).toEqual([
    'near',
    'far',
  ]);
});

test('returns no summit for two fixes that jump onto it', () => {
  const { lat, lon } = buildSummit(10_000);
  const points = buildFixes(Array(10).fill(10)).map((point, index) =>
    index === 4 || index === 5 ? { ...point, lat, lon } : point,
  );

  expect(detectSummitIds(points, [buildSummit(10_000)])).toEqual([]);
});

test('returns no summit that is passed in the first minute of a drive', () => {
  expect(
    detectSummitIds(buildTrackPoints([{ durationSec: 120, speedMps: 10 }]), [buildSummit(300)]),
  ).toEqual([]);
});

test('awards a summit on a fast part that is marked as on foot', () => {
  const points = buildTrackPoints([{ durationSec: 300, speedMps: 3.5 }]);
  const onFootRanges = analyzeTrack(points).excludedParts;

  expect(detectSummitIds(points, [buildSummit(500)], { onFootRanges })).toEqual(['summit']);
});
