import { describePlant } from '../src/plant';

/** A one-word `species` gives a match at the rank of genus. */
export function buildPlantMatch(species = 'Ranunculus acris', overrides = {}) {
  return {
    taxonRank: species.includes(' ') ? 'species' : 'genus',
    species,
    labelName: null,
    confidence: 0.9,
    runnerUpGenera: [],
    isSample: false,
    ...overrides,
  };
}

export function buildPlantIdentification(species?: string, overrides = {}) {
  return describePlant(buildPlantMatch(species, overrides), 'en');
}
