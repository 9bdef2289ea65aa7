import { describePlant, type PlantMatch } from '@hiking/domain/plant';
import type { PlantIdentifier } from '../src/features/plants/plant-identifier';

const SAMPLE_MATCH: PlantMatch = {
  taxonRank: 'species',
  species: 'Ranunculus acris',
  labelName: null,
  confidence: 1,
  runnerUpGenera: [],
  isSample: true,
};

/** Gives every image the same result, which the app labels as a sample. */
export function createSamplePlantIdentifier(): PlantIdentifier {
  return {
    isAvailable: () => true,
    identifyPlant: async (_image, language) => describePlant(SAMPLE_MATCH, language),
    close: async () => undefined,
  };
}
