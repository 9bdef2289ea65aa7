import { describe, expect, test } from 'vitest';
import { addNoise, buildTrackPoints } from '../../test/track-builder';
import { StopDetector } from '.';

function buildNoisyTracks(legs, intervalSec) {
  const points = buildTrackPoints(legs, { intervalSec });
  return Array.from({ length: 10 }, (_, seed) => addNoise(points, { seed, horizontalM: 5 }));
}

/** Returns the minutes from the first point at which a long stop begins. */
function findPromptMinutes(points) {
  const detector = new StopDetector();
  const flags = points.map((point) => detector.addPosition(point, point.t));
  return points
    .filter((_, index) => flags[index] && !flags[index - 1])
    .map((point) => (point.t - points[0].t) / 60_000);
}

describe.each([1, 5, 20])('with a fix every %i s', (intervalSec) => {
  test('prompts once in a 30 min rest, and not before 15 min of it', () => {
    const legs = [{ durationSec: 300, speedMps: 1.2 }, { durationSec: 1800 }];

    for (const points of buildNoisyTracks(legs, intervalSec)) {
      const promptMinutes = findPromptMinutes(points);
      expect(promptMinutes).toHaveLength(1);
      expect(promptMinutes[0]).toBeGreaterThanOrEqual(5 + 15);
    }
  });

  test('does not prompt in a climb at 0.2 m/s', () => {
    const tracks = buildNoisyTracks([{ durationSec: 1800, speedMps: 0.2 }], intervalSec);

    expect(tracks.flatMap(findPromptMinutes)).toEqual([]);
  });
});

test('prompts again at a second stop', () => {
  const rest = { durationSec: 1200 };

  expect(
    findPromptMinutes(buildTrackPoints([rest, { durationSec: 120, speedMps: 1 }, rest])),
  ).toHaveLength(2);
});

test('does not prompt a hiker who covers 30 m in 15 min', () => {
  expect(findPromptMinutes(buildTrackPoints([{ durationSec: 2700, speedMps: 30 / 900 }]))).toEqual(
    [],
  );
});
