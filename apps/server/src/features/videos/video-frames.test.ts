import { computeDistanceM, offsetPosition } from '@hiking/domain/geo';
import { buildTrackPoints, TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import { HOUR_MS } from '@hiking/domain/time';
import { analyzeTrack } from '@hiking/domain/track';
import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, test } from 'vitest';
import { drawText, fitText } from './drawing/text';
import { sampleVisibleTrack } from './track-samples';

const ASCENT = { durationSec: 1500, speedMps: 1, climbM: 400 };
const DESCENT = { durationSec: 1000, speedMps: 1.5, bearingDeg: 180, climbM: -400 };
const SUMMIT = offsetPosition(TRACK_ORIGIN, 30, 1500);

describe('sampleVisibleTrack', () => {
  const samplePoints = (points, summit = null) =>
    sampleVisibleTrack(analyzeTrack(points).path, summit);
  const listDrawnSamples = (legs, summit) =>
    samplePoints(buildTrackPoints(legs), summit).filter(({ style }) => style !== null);
  const listDistancesM = (samples) =>
    samples.map((sample) => computeDistanceM(sample, TRACK_ORIGIN));

  test('draws nothing within 200 m of the start when the track passes it again', () => {
    const samples = listDrawnSamples([ASCENT, DESCENT, DESCENT]);

    expect(samples.length).toBeGreaterThan(400);
    expect(Math.min(...listDistancesM(samples))).toBeGreaterThan(200);
  });

  test('draws nothing within 200 m of an end on the summit', () => {
    const samples = listDrawnSamples([ASCENT], SUMMIT);

    expect(Math.max(...listDistancesM(samples))).toBeLessThan(1300);
  });

  test('ends a one-way hike at the public position of its summit, with the final figures', () => {
    expect(samplePoints(buildTrackPoints([ASCENT]), SUMMIT).at(-1)).toMatchObject({
      lat: expect.closeTo(SUMMIT.lat, 6),
      lon: expect.closeTo(SUMMIT.lon, 6),
      distanceM: expect.closeTo(1500, 0),
      elapsedSec: expect.closeTo(1500, 0),
    });
  });

  test('starts a descent at the public position of its summit', () => {
    const summit = offsetPosition(TRACK_ORIGIN, 30, 0);

    const [firstSample] = samplePoints(buildTrackPoints([DESCENT]), summit);

    expect(computeDistanceM(firstSample, summit)).toBeCloseTo(0);
  });

  test('adds no sample for a summit on the visible part', () => {
    const points = buildTrackPoints([ASCENT, DESCENT]);

    expect(samplePoints(points, SUMMIT)).toEqual(samplePoints(points));
  });

  test('omits a pause from the time', () => {
    const points = buildTrackPoints([ASCENT]).map((point, index) =>
      index < 700 ? point : { ...point, t: point.t + HOUR_MS, segmentIndex: 1 },
    );

    expect(samplePoints(points, SUMMIT).at(-1).elapsedSec).toBeCloseTo(1499, 0);
  });

  test('omits a part in a vehicle', () => {
    const samples = listDrawnSamples([ASCENT, { durationSec: 600, speedMps: 15 }]);

    expect(Math.max(...listDistancesM(samples))).toBeCloseTo(1500, -2);
  });

  test('colors the samples by speed', () => {
    const samples = listDrawnSamples([ASCENT, DESCENT]);

    expect([samples[0].style, samples.at(-1).style]).toEqual(['medium', 'fast']);
  });

  test('returns no sample for a walk of 450 m', () => {
    expect(listDrawnSamples([{ durationSec: 450, speedMps: 1 }])).toEqual([]);
  });
});

describe('text', () => {
  const STYLE = { size: 32, weight: 'Bold', color: '#000000' };

  function renderCharacter(character) {
    const canvas = createCanvas(40, 40);
    drawText(canvas.getContext('2d'), character, 0, 32, STYLE);
    return canvas.data().toString('base64');
  }

  test('has a distinct glyph for Hangul, kana and kanji', () => {
    const characters = [...'북한あア登蓼', '\u{10fffd}'];

    expect(new Set(characters.map(renderCharacter)).size).toBe(characters.length);
  });

  test('shortens a long title to the available width', () => {
    const { text, width } = fitText(
      createCanvas(1, 1).getContext('2d'),
      '산'.repeat(120),
      STYLE,
      300,
    );

    expect(text).toMatch(/^산+…$/);
    expect(width).toBeLessThanOrEqual(300);
  });

  test('removes emoji', () => {
    expect(fitText(createCanvas(1, 1).getContext('2d'), 'Day 1 🏔️ 👍🏽 done', STYLE, 600).text).toBe(
      'Day 1 done',
    );
  });
});
