import { getGenus, type PlantMatch } from '@hiking/domain/plant';
import type { PlantLabel } from './labels';

// docs/plants.md gives the accuracy that these thresholds were chosen for.
const MIN_SPECIES_PROBABILITY = 0.65;
export const MIN_GENUS_PROBABILITY = 0.6;
const MIN_RUNNER_UP_PROBABILITY = 0.05;

interface Candidate {
  name: string;
  probability: number;
}

/** Sums the probabilities of each name, and returns the most probable name first. */
function rankCandidates(candidates: Candidate[]): Candidate[] {
  const sumsByName = new Map<string, number>();
  for (const { name, probability } of candidates) {
    sumsByName.set(name, (sumsByName.get(name) ?? 0) + probability);
  }
  // Rounding in a quantized model can make a sum exceed 1.
  return Array.from(sumsByName, ([name, sum]) => ({ name, probability: Math.min(sum, 1) })).sort(
    (first, second) => second.probability - first.probability,
  );
}

/** Returns the species when it is probable enough, else the genus, else null. */
export function selectMatch(
  labels: (PlantLabel | null)[],
  probabilities: number[],
): PlantMatch | null {
  const rankedSpecies = rankCandidates(
    labels.flatMap((label, index) =>
      label ? [{ name: label.species, probability: probabilities[index]! }] : [],
    ),
  );
  const [species] = rankedSpecies;
  const [genus, ...otherGenera] = rankCandidates(
    rankedSpecies.map(({ name, probability }) => ({ name: getGenus(name), probability })),
  );
  if (!species || !genus || genus.probability < MIN_GENUS_PROBABILITY) return null;

  const { name, probability } = species.probability >= MIN_SPECIES_PROBABILITY ? species : genus;
  return {
    taxonRank: name === genus.name ? 'genus' : 'species',
    species: name,
    labelName:
      labels.find((label) => label?.species === name && label.labelName)?.labelName ?? null,
    confidence: probability,
    runnerUpGenera: otherGenera
      .filter((candidate) => candidate.probability >= MIN_RUNNER_UP_PROBABILITY)
      .map((candidate) => candidate.name),
    isSample: false,
  };
}
