import { LENGTH_UNITS } from '@hiking/domain/format';
import type { UnitSystem } from '@hiking/domain/locale';

const BUCKET_COUNT = 120;
const MAX_ELEVATION_INTERVAL_COUNT = 3;
const MAX_DISTANCE_INTERVAL_COUNT = 5;
const TOP_MARGIN_FRACTION = 0.05;

/** Keeps altitude noise on a flat walk from filling the height of the chart. */
const MIN_ELEVATION_SPAN_M = 60;

/** A tick beyond this fraction of the length would have its label clipped. */
const MAX_DISTANCE_TICK_FRACTION = 0.94;

export type ElevationSample = { distanceM: number; elevM: number };

export interface ChartModel {
  /** At most 2 * BUCKET_COUNT + 2 samples, which include both ends and both extremes. */
  samples: ElevationSample[];
  lengthM: number;
  lowestElevM: number;
  highestElevM: number;
  axisMinM: number;
  axisMaxM: number;
  elevationTicksM: number[];
  distanceTicksM: number[];
  /** The fraction digits that distance labels need, in kilometers or miles. */
  distanceFractionDigits: number;
}

/** Returns the smallest of 1, 2, 4 or 5 times a power of ten that is at least `minStep`. */
function roundStepUp(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 4, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

function listMultiples(step: number, firstFactor: number, lastFactor: number): number[] {
  return Array.from(
    { length: lastFactor - firstFactor + 1 },
    (_, index) => (firstFactor + index) * step,
  );
}

/** Keeps both ends, and the lowest and the highest sample of each bucket. */
function downsampleProfile(profile: readonly ElevationSample[]): ElevationSample[] {
  const bucketSize = Math.ceil(profile.length / BUCKET_COUNT);
  const keptSamples = new Set([profile[0], profile.at(-1)]);
  for (let startIndex = 0; startIndex < profile.length; startIndex += bucketSize) {
    const bucket = profile.slice(startIndex, startIndex + bucketSize);
    keptSamples.add(
      bucket.reduce((lowest, sample) => (sample.elevM < lowest.elevM ? sample : lowest)),
    );
    keptSamples.add(
      bucket.reduce((highest, sample) => (sample.elevM > highest.elevM ? sample : highest)),
    );
  }
  return profile.filter((sample) => keptSamples.has(sample));
}

/** Returns null when `profile` covers no distance. */
export function buildChartModel(
  profile: readonly ElevationSample[],
  units: UnitSystem,
): ChartModel | null {
  const lengthM = profile.at(-1)?.distanceM ?? 0;
  if (profile.length < 2 || lengthM < 1) return null;

  const { short, long } = LENGTH_UNITS[units];
  const samples = downsampleProfile(profile);
  const elevationsM = samples.map(({ elevM }) => elevM);
  const lowestElevM = Math.min(...elevationsM);
  const highestElevM = Math.max(...elevationsM);
  const spanM = Math.max(highestElevM - lowestElevM, MIN_ELEVATION_SPAN_M);
  const elevationStepM =
    roundStepUp(spanM / short.lengthM / MAX_ELEVATION_INTERVAL_COUNT) * short.lengthM;
  const minFactor = Math.floor(lowestElevM / elevationStepM);
  const axisMaxM = lowestElevM + spanM * (1 + TOP_MARGIN_FRACTION);
  const maxFactor = Math.floor(axisMaxM / elevationStepM);
  const distanceStep = roundStepUp(lengthM / long.lengthM / MAX_DISTANCE_INTERVAL_COUNT);
  const distanceStepM = distanceStep * long.lengthM;

  return {
    samples,
    lengthM,
    lowestElevM,
    highestElevM,
    axisMinM: minFactor * elevationStepM,
    axisMaxM,
    elevationTicksM: listMultiples(elevationStepM, minFactor, maxFactor),
    distanceTicksM: listMultiples(
      distanceStepM,
      1,
      Math.floor((lengthM * MAX_DISTANCE_TICK_FRACTION) / distanceStepM),
    ),
    distanceFractionDigits: Math.max(0, -Math.floor(Math.log10(distanceStep))),
  };
}

export function interpolateElevationM({ samples }: ChartModel, distanceM: number): number {
  const next = samples.find((sample) => sample.distanceM >= distanceM);
  const previous = samples.findLast((sample) => sample.distanceM < distanceM);
  if (!next || !previous) return (next ?? previous)?.elevM ?? 0;

  const fraction = (distanceM - previous.distanceM) / (next.distanceM - previous.distanceM);
  return previous.elevM + fraction * (next.elevM - previous.elevM);
}

/** Returns the offset of `distanceM` from the left edge of the plot. */
export function getLeftOffset(model: ChartModel, distanceM: number): `${number}%` {
  return `${(100 * distanceM) / model.lengthM}%`;
}

/** Returns the offset of `elevM` from the top edge of the plot. */
export function getTopOffset({ axisMinM, axisMaxM }: ChartModel, elevM: number): `${number}%` {
  return `${(100 * (axisMaxM - elevM)) / (axisMaxM - axisMinM)}%`;
}
