import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeDistanceM, offsetPosition } from '../geo';
import { HIDDEN_END_RADIUS_M, hideTrackEnds } from '.';

const ORIGIN = { lat: 37.6586, lon: 126.978 };

const buildPositions = (offsets) =>
  offsets.map(([eastM, northM]) => offsetPosition(ORIGIN, eastM, northM));

/** Returns a position every 10 m along the east axis, through each of `cornersM`. */
function buildWalk(...cornersM) {
  const offsets = [[cornersM[0], 0]];
  for (const cornerM of cornersM) {
    for (let [eastM] = offsets.at(-1); eastM !== cornerM; offsets.push([eastM, 0])) {
      eastM += 10 * Math.sign(cornerM - eastM);
    }
  }
  return buildPositions(offsets);
}

test('removes 200 to 290 m from each end of a straight track', () => {
  const positions = buildWalk(0, 2000);

  const [run] = hideTrackEnds([{ positions }]);

  for (const index of [0, -1]) {
    const hiddenLengthM = computeDistanceM(positions.at(index), run.positions.at(index));
    expect(hiddenLengthM).toBeGreaterThanOrEqual(200);
    expect(hiddenLengthM).toBeLessThanOrEqual(290);
  }
});

test('splits a track that passes its start again', () => {
  const runs = hideTrackEnds([{ style: 'fast', positions: buildWalk(0, 1000, -2000) }]);

  expect(runs.map((run) => run.style)).toEqual(['fast', 'fast']);
});

test('removes a long step that crosses the start between two distant positions', () => {
  const positions = buildPositions([0, 900, -900, -3000].map((eastM) => [eastM, 0]));

  expect(hideTrackEnds([{ positions }])).toEqual([]);
});

test('keeps the joints between runs', () => {
  const middleRun = { positions: buildWalk(1000, 1100) };

  const runs = hideTrackEnds([
    { positions: buildWalk(0, 1000) },
    middleRun,
    { positions: buildWalk(1100, 2000) },
  ]);

  expect(runs[1]).toEqual(middleRun);
});

test('returns no run for a loop that stays near its start', () => {
  expect(hideTrackEnds([{ positions: buildWalk(0, 190, -190, 0) }])).toEqual([]);
});

test('leaves no position within HIDDEN_END_RADIUS_M of either end', () => {
  const offset = fc.integer({ min: -700, max: 700 });
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { maxLength: 40, size: 'max' }), (offsets) => {
      const positions = buildPositions(offsets);
      const distancesM = hideTrackEnds([{ positions }])
        .flatMap((run) => run.positions)
        .flatMap((position) => [0, -1].map((end) => computeDistanceM(position, positions.at(end))));

      expect(Math.min(...distancesM)).toBeGreaterThan(HIDDEN_END_RADIUS_M - 0.1);
    }),
    { seed: 1 },
  );
});
