import { LANGUAGES } from '@hiking/domain/locale';
import { getPlantName } from '@hiking/domain/plant';
import { toSearchWords } from '@hiking/domain/search';
import type { LocalPlant } from '../storage/tables';

function buildSearchText({ customName, note, identification }: LocalPlant): string {
  const matchedNames = identification
    ? [
        identification.species,
        ...LANGUAGES.map((language) => getPlantName(identification, language)),
      ]
    : [];
  return toSearchWords([customName, note, ...matchedNames].join(' ')).join(' ');
}

/**
 * Returns a function that finds the plants whose note or names, in any language, contain every word
 * of a query. The texts are normalized at the first query.
 */
export function createPlantSearch(plants: LocalPlant[]): (query: string) => LocalPlant[] {
  let searchTexts: string[] | undefined;
  return (query) => {
    const queryWords = toSearchWords(query);
    if (queryWords.length === 0) return plants;
    searchTexts ??= plants.map(buildSearchText);
    const texts = searchTexts;
    return plants.filter((_, index) => queryWords.every((word) => texts[index]!.includes(word)));
  };
}
