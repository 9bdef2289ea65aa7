/** Above the residual at the inflection of a smooth hill. */
const MIN_VERTEX_OSCILLATION_M = 0.5;

/** This many oscillations can be terrain, so a track of a few points is taken as it is. */
const MAX_TERRAIN_OSCILLATION_COUNT = 3;

/** Altitudes are fully noisy when this fraction of the samples oscillates. */
const NOISY_OSCILLATION_RATIO = 0.05;

/** The mean residual covers about this many of the latest vertices. */
const RESIDUAL_WINDOW_LENGTH = 60;

/** A path vertex that has an altitude. */
export interface AltitudeSample {
  /** The counted distance from the start of the track. */
  distanceM: number;
  altM: number;
  smoothedAltM: number;
}

/** Terrain curves the same way at adjacent samples, whereas noise changes sign between them. */
export function isOscillation(residualM: number, nextResidualM: number, minM: number): boolean {
  return (residualM > minM && nextResidualM < -minM) || (residualM < -minM && nextResidualM > minM);
}

function computeNoiseLevel(oscillationCount: number, sampleCount: number): number {
  const excessCount = oscillationCount - MAX_TERRAIN_OSCILLATION_COUNT;
  return excessCount <= 0 ? 0 : Math.min(1, excessCount / sampleCount / NOISY_OSCILLATION_RATIO);
}

/** Measures how noisy the altitudes of a track are, from fix to fix and from vertex to vertex. */
export class AltitudeNoise {
  /** The mean difference between a vertex's altitude and its smoothed altitude. */
  meanResidualM = 0;
  private fixCount = 0;
  private oscillatingFixCount = 0;
  private vertexCount = 0;
  private oscillatingVertexCount = 0;
  private lastSample: AltitudeSample | null = null;
  private secondLastSample: AltitudeSample | null = null;
  private lastResidualM = 0;

  addFix(hasAltitudeNoise: boolean): void {
    this.fixCount++;
    if (hasAltitudeNoise) this.oscillatingFixCount++;
  }

  addVertex(sample: AltitudeSample): void {
    this.vertexCount++;
    const weight = 1 / Math.min(this.vertexCount, RESIDUAL_WINDOW_LENGTH);
    this.meanResidualM +=
      weight * (Math.abs(sample.altM - sample.smoothedAltM) - this.meanResidualM);

    const { secondLastSample: before, lastSample: middle } = this;
    this.secondLastSample = middle;
    this.lastSample = sample;
    if (!before || !middle || sample.distanceM === before.distanceM) return;
    const fraction = (middle.distanceM - before.distanceM) / (sample.distanceM - before.distanceM);
    const residualM = middle.altM - before.altM - (sample.altM - before.altM) * fraction;
    if (isOscillation(this.lastResidualM, residualM, MIN_VERTEX_OSCILLATION_M)) {
      this.oscillatingVertexCount++;
    }
    this.lastResidualM = residualM;
  }

  /** Returns a value from 0, for exact altitudes, to 1, for those of a GPS receiver. */
  getLevel(): number {
    return Math.max(
      computeNoiseLevel(this.oscillatingFixCount, this.fixCount),
      computeNoiseLevel(this.oscillatingVertexCount, this.vertexCount),
    );
  }

  clone(): AltitudeNoise {
    return Object.assign(new AltitudeNoise(), this);
  }
}
