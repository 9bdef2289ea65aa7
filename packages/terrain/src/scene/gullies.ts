import { hashPoint, lerp, smoothstep } from '../math';
import type { Steps } from '../steps';
import type { TerrainLayer } from './terrain-layer';

const WAVELENGTHS_M = [300, 140, 65, 30];
const MIN_SAMPLES_PER_WAVELENGTH = 3.5;
/** The amplitude on steep ground, as a fraction of the wavelength, at two heights of relief. */
const HILL = { heightM: 400, amplitudeRatio: 0.016 };
const HIGH_MOUNTAIN = { heightM: 1150, amplitudeRatio: 0.046 };

/** Returns a triangle wave in [-1, 1] that runs across the slope, with a random phase per corner. */
function computeWave(cornerX: number, cornerY: number, acrossOffset: number): number {
  const phase = hashPoint(cornerX, cornerY) + acrossOffset;
  return 4 * Math.abs(phase - Math.floor(phase) - 0.5) - 1;
}

/** `x` and `y` are in wavelengths, and (`acrossX`, `acrossY`) is the unit vector of the contour. */
function sampleGullyNoise(x: number, y: number, acrossX: number, acrossY: number): number {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const offset = (x - cellX) * acrossX + (y - cellY) * acrossY;
  const weightX = smoothstep(0, 1, x - cellX);
  return lerp(
    lerp(
      computeWave(cellX, cellY, offset),
      computeWave(cellX + 1, cellY, offset - acrossX),
      weightX,
    ),
    lerp(
      computeWave(cellX, cellY + 1, offset - acrossY),
      computeWave(cellX + 1, cellY + 1, offset - acrossX - acrossY),
      weightX,
    ),
    smoothstep(0, 1, y - cellY),
  );
}

function* carveOctave(layer: TerrainLayer, wavelengthM: number, maxAmplitudeM: number): Steps {
  const { columnCount, rowCount, radiusM, spacingM, elevations } = layer;
  const source = elevations.slice();

  function carveRow(row: number): void {
    const y = (row * spacingM - radiusM) / wavelengthM;
    for (let column = 1; column < columnCount - 1; column++) {
      const index = row * columnCount + column;
      const slopeX = (source[index + 1]! - source[index - 1]!) / (2 * spacingM);
      const slopeY = (source[index + columnCount]! - source[index - columnCount]!) / (2 * spacingM);
      const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY);
      if (slope < 0.05) continue;

      const x = (column * spacingM - radiusM) / wavelengthM;
      const amplitudeM = maxAmplitudeM * smoothstep(0.05, 0.7, slope);
      elevations[index]! += amplitudeM * sampleGullyNoise(x, y, -slopeY / slope, slopeX / slope);
    }
  }

  for (let row = 1; row < rowCount - 1; row++) {
    carveRow(row);
    yield;
  }
}

/**
 * Adds ribs and gullies along the fall line, in place. They are decoration, for the detail that
 * elevation data lacks, and grow with the scene's `heightM`. Each octave follows the slopes of the
 * one before it, so they branch.
 */
export function* carveGullies(layer: TerrainLayer, heightM: number): Steps {
  const ruggedness = smoothstep(HILL.heightM, HIGH_MOUNTAIN.heightM, heightM);
  const amplitudeRatio = lerp(HILL.amplitudeRatio, HIGH_MOUNTAIN.amplitudeRatio, ruggedness);
  for (const wavelengthM of WAVELENGTHS_M) {
    if (wavelengthM < MIN_SAMPLES_PER_WAVELENGTH * layer.spacingM) return;
    yield* carveOctave(layer, wavelengthM, amplitudeRatio * wavelengthM);
  }
}
