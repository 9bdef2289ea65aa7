export const TAXON_RANKS = ['species', 'genus'] as const;
export const MAX_PLANT_NAME_LENGTH = 80;
export const MAX_PLANT_NOTE_LENGTH = 1000;

/** What the classifier found, in no language. `describePlant` turns it into text. */
export interface PlantMatch {
  taxonRank: (typeof TAXON_RANKS)[number];
  /** The binomial, or only the genus when `taxonRank` is `genus`. */
  species: string;
  /** The English name from the model's label file. */
  labelName: string | null;
  /** The model's probability, from 0 to 1. */
  confidence: number;
  /** The other genera that the photo may show, most probable first. */
  runnerUpGenera: string[];
  /** True for a fixed result that does not depend on the photo. */
  isSample: boolean;
}

/** A match with its text in the language of the account at the time of the scan. */
export interface PlantIdentification extends PlantMatch {
  features: string;
  /** Always ends with the disclaimer. */
  toxicity: string;
}

export interface PlantEdits {
  /** Shown instead of the matched name, unless it is empty. */
  customName: string;
  note: string;
}

export function getGenus(taxonName: string): string {
  return taxonName.split(' ')[0]!;
}
