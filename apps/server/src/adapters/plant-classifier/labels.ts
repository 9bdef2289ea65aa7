const BACKGROUND_LABEL = 'background';
const BINOMIAL_WORD_COUNT = 2;

export interface PlantLabel {
  /** The binomial, without a subspecies or variety. A label may also name only a genus. */
  species: string;
  /** The English name. It is null for a subspecies, whose name may not fit the species. */
  labelName: string | null;
}

function parseLabel(line: string): PlantLabel | null {
  const [, taxonText = '', labelName] = /^([^(]*)(?:\((.*)\))?/.exec(line) ?? [];
  // The publisher's file spells the hybrid sign as the four characters \xd7.
  const words = taxonText.replace(/(\\xd7|×)\s*/, '×').match(/\S+/g);
  if (words === null || words[0] === BACKGROUND_LABEL) return null;
  const isSubspecies = words.length > BINOMIAL_WORD_COUNT;
  return {
    species: words.slice(0, BINOMIAL_WORD_COUNT).join(' '),
    labelName: isSubspecies ? null : labelName?.trim() || null,
  };
}

/**
 * Parses one `Genus species (English name)` line for each output index. The English name is
 * optional. A `background` line or an empty line is a class that names no plant, and gives null.
 */
export function parseLabels(text: string): (PlantLabel | null)[] {
  return text.trimEnd().split('\n').map(parseLabel);
}
