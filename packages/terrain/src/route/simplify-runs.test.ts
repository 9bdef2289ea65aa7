import { offsetPosition } from '@hiking/domain/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROUTE_STYLES, simplifyRuns } from '.';

const getPosition = (eastM, northM = 0) => offsetPosition({ lat: 37, lon: 127 }, eastM, northM);
const buildRun = (style, offsetsM) => ({
  style,
  positions: offsetsM.map((eastM) => getPosition(eastM)),
});

test('keeps the style and the ends of each run', () => {
  const runs = [buildRun('slow', [0, 50, 100]), buildRun('fast', [100, 150, 200])];

  expect(simplifyRuns(runs, 100)).toEqual([
    buildRun('slow', [0, 100]),
    buildRun('fast', [100, 200]),
  ]);
});

test('merges a run that is too short to see into the previous run', () => {
  const runs = [buildRun('slow', [0, 100]), buildRun('fast', [100, 102])];

  expect(simplifyRuns(runs, 100)).toEqual([buildRun('slow', [0, 102])]);
});

test('never exceeds maxPositionCount', () => {
  const position = fc.tuple(fc.nat(5000), fc.nat(5000)).map((offsets) => getPosition(...offsets));
  const run = fc.record({ style: fc.constantFrom(...ROUTE_STYLES), positions: fc.array(position) });

  fc.assert(
    fc.property(fc.array(run), fc.integer({ min: 2, max: 20 }), (runs, maxPositionCount) => {
      const positions = simplifyRuns(runs, maxPositionCount).flatMap((result) => result.positions);
      expect(positions.length).toBeLessThanOrEqual(maxPositionCount);
    }),
    { seed: 1 },
  );
});
