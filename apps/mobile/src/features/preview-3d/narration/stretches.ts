import { clamp } from '@hiking/terrain/math';
import type { TrailProfile } from '../trail-profile';

const MIN_STEEP_GRADE = 0.12;
const MAX_GENTLE_GRADE = 0.08;

interface Stretch {
  startFraction: number;
  lengthM: number;
  /** Negative for a descent. */
  riseM: number;
  /** The sum of all ascents and descents. */
  variationM: number;
}

function listStretches({ lengthM: trailLengthM, elevationsM }: TrailProfile): Stretch[] {
  const lastIndex = elevationsM.length - 1;
  const spacingM = trailLengthM / lastIndex;
  const stepCount = clamp(Math.round(clamp(trailLengthM / 6, 200, 1500) / spacingM), 1, lastIndex);
  const risesM = elevationsM.slice(1).map((elevationM, index) => elevationM - elevationsM[index]!);
  return Array.from({ length: lastIndex - stepCount + 1 }, (_, index) => {
    const stepRisesM = risesM.slice(index, index + stepCount);
    return {
      startFraction: index / lastIndex,
      lengthM: stepCount * spacingM,
      riseM: stepRisesM.reduce((sum, riseM) => sum + riseM, 0),
      variationM: stepRisesM.reduce((sum, riseM) => sum + Math.abs(riseM), 0),
    };
  });
}

/** Returns the steepest climb, the steepest descent and the flattest part, where each is notable. */
export function findNotableStretches(profile: TrailProfile) {
  const stretches = listStretches(profile);
  const findMaximum = (getScore: (stretch: Stretch) => number) =>
    stretches.reduce((best, next) => (getScore(next) > getScore(best) ? next : best));
  const climb = findMaximum(({ riseM }) => riseM);
  const descent = findMaximum(({ riseM }) => -riseM);
  const gentle = findMaximum(({ variationM }) => -variationM);
  return {
    climb: climb.riseM > MIN_STEEP_GRADE * climb.lengthM ? climb : null,
    descent: -descent.riseM > MIN_STEEP_GRADE * descent.lengthM ? descent : null,
    gentle: gentle.variationM < MAX_GENTLE_GRADE * gentle.lengthM ? gentle : null,
  };
}
