import type { Language } from '../locale';
import { findFamilyNames } from './families';
import { NOTES_BY_GENUS } from './genera';
import { TRAIT_NAMES, type LocalizedText } from './note';
import { getGenus, type PlantIdentification, type PlantMatch } from './plant';
import { NOTES_BY_SPECIES } from './species';
import { getToxicityText } from './toxicity';

const GENUS_FEATURES_PREFIX: LocalizedText = {
  en: 'About its genus: ',
  ko: '같은 속 식물의 특징: ',
  ja: '同じ属の植物の特徴：',
};

const MISSING_FEATURES: LocalizedText = {
  en: 'We have no description of this plant. You can look up its scientific name in a field guide.',
  ko: '이 식물은 설명이 준비되어 있지 않아요. 학명으로 식물도감에서 찾아보세요.',
  ja: 'この植物の説明はありません。学名をもとに図鑑で調べてみてください。',
};

/** Returns the vernacular name, or the scientific name when `language` has none. */
export function getPlantName(
  { taxonRank, species, labelName }: PlantMatch,
  language: Language,
): string {
  const note = (taxonRank === 'species' ? NOTES_BY_SPECIES : NOTES_BY_GENUS).get(species);
  return note?.names[language] ?? (language === 'en' ? labelName : null) ?? species;
}

/** Returns the note on the species, else the note on its genus. */
export function getPlantFeatures({ taxonRank, species }: PlantMatch, language: Language): string {
  const speciesNote = NOTES_BY_SPECIES.get(species);
  if (speciesNote) return speciesNote.features[language];
  const genusNote = NOTES_BY_GENUS.get(getGenus(species));
  if (!genusNote) return MISSING_FEATURES[language];
  const prefix = taxonRank === 'species' ? GENUS_FEATURES_PREFIX[language] : '';
  return prefix + genusNote.features[language];
}

/** Returns the family, growth form and flower color, as far as they are known. */
export function listPlantTags({ species }: PlantMatch, language: Language): string[] {
  const familyName = findFamilyNames(getGenus(species))?.[language];
  const traits = NOTES_BY_SPECIES.get(species)?.traits ?? [];
  const traitNames = traits.map((trait) => TRAIT_NAMES[trait][language]);
  return familyName === undefined ? traitNames : [familyName, ...traitNames];
}

export function describePlant(match: PlantMatch, language: Language): PlantIdentification {
  return {
    ...match,
    features: getPlantFeatures(match, language),
    toxicity: getToxicityText(match, language),
  };
}
