import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildPlantMatch } from '../../test/plant';
import { LANGUAGES } from '../locale';
import { findFamilyNames } from './families';
import { NOTES_BY_GENUS } from './genera';
import { HAZARDS } from './hazard-table';
import {
  describePlant,
  describeToxicity,
  getGenus,
  getPlantFeatures,
  getPlantName,
  listPlantTags,
  PLANT_DISCLAIMER,
} from './index';
import { NOTES_BY_SPECIES } from './species';

const NOTES = [...NOTES_BY_SPECIES, ...NOTES_BY_GENUS];
const HAZARD_GENERA = HAZARDS.flatMap(({ genera }) => genera.split(/\s+/));
const TAXON_NAMES = [
  ...NOTES.map(([taxonName]) => taxonName),
  ...HAZARD_GENERA,
  'Unlisted species',
];

const REASSURING_WORDS = {
  en: /safe|edible|harmless|non-?toxic|not (toxic|poisonous)|tasty|delicious|medicin|cook|food/i,
  ko: /안전|식용|무독|무해|독(성)?이 없|먹을 수|먹어도|약용|약초|맛/,
  ja: /安全|食用|無毒|無害|毒(性)?[はが](な|あり?ま)|食べられ|食べても|薬用|薬草|山菜|おいし|美味/,
};
const SCRIPT_PATTERNS = {
  en: /^[ -~’]+$/,
  ko: /^[가-힣\dV ,.~]+$/,
  ja: /^[\u3000-\u30ff一-龯\dV]+$/,
};

function getToxicityLevel(taxonName) {
  return describeToxicity(buildPlantMatch(taxonName), 'en').level;
}

function isToxic(taxonName) {
  return ['toxic', 'highlyToxic'].includes(getToxicityLevel(taxonName));
}

describe.each(LANGUAGES)('texts in %s', (language) => {
  test('call no plant safe or edible', () => {
    const texts = TAXON_NAMES.flatMap((taxonName) => {
      const match = buildPlantMatch(taxonName, { runnerUpGenera: ['Aconitum'] });
      const { features, toxicity } = describePlant(match, language);
      return [
        getPlantName(match, language),
        features,
        toxicity.replace(PLANT_DISCLAIMER[language], ''),
        ...listPlantTags(match, language),
      ];
    });

    expect(texts.filter((text) => REASSURING_WORDS[language].test(text))).toEqual([]);
  });

  test('end the toxicity of any taxon name with the disclaimer', () => {
    const taxonNames = fc.oneof(
      fc.constantFrom(...TAXON_NAMES),
      fc.constant('constructor'),
      fc.string(),
    );

    fc.assert(
      fc.property(taxonNames, fc.array(taxonNames), (taxonName, runnerUpGenera) =>
        describePlant(buildPlantMatch(taxonName, { runnerUpGenera }), language).toxicity.endsWith(
          PLANT_DISCLAIMER[language],
        ),
      ),
      { seed: 1 },
    );
  });

  test('use only the script of the language in each note', () => {
    const texts = NOTES.flatMap(([, { names, features }]) =>
      [names[language] ?? [], features[language]].flat(),
    );

    expect(texts.filter((text) => !SCRIPT_PATTERNS[language].test(text))).toEqual([]);
  });
});

describe('descriptions', () => {
  test('give the family, growth form and flower color of a species', () => {
    expect(listPlantTags(buildPlantMatch('Ranunculus acris'), 'en')).toEqual([
      'Buttercup family',
      'Perennial',
      'Yellow flowers',
    ]);
  });

  test('assign every note to a family', () => {
    expect(NOTES.filter(([taxonName]) => !findFamilyNames(getGenus(taxonName)))).toEqual([]);
  });

  test("use the model's label as the English name of a species without a note", () => {
    const match = buildPlantMatch('Acer glabrum', { labelName: 'Rocky Mountain maple' });

    expect(getPlantName(match, 'en')).toBe('Rocky Mountain maple');
  });

  test('use the binomial when the language has no vernacular name', () => {
    const match = buildPlantMatch('Acer glabrum', { labelName: 'Rocky Mountain maple' });

    expect(getPlantName(match, 'ko')).toBe('Acer glabrum');
  });

  test('mark a genus note that stands in for a species note', () => {
    expect(getPlantFeatures(buildPlantMatch('Acer glabrum'), 'en')).toMatch(
      /^About its genus: Trees/,
    );
  });
});

describe('toxicity', () => {
  test('is unknown for a genus without a hazard record', () => {
    expect(describeToxicity(buildPlantMatch('Bellis perennis'), 'en').title).toBe(
      'Toxicity unknown',
    );
  });

  test('lists the hazards in descending order of level', () => {
    const levelIndexes = HAZARDS.map(({ level }) =>
      ['highlyToxic', 'toxic', 'caution'].indexOf(level),
    );

    expect(levelIndexes).toEqual(levelIndexes.toSorted());
  });

  test('states every hazard of a genus', () => {
    expect(describeToxicity(buildPlantMatch('Daucus carota'), 'en').message).toMatch(
      /deadly plants.*sunlight/,
    );
  });

  test('names each toxic runner-up', () => {
    const match = buildPlantMatch('Allium ursinum', {
      runnerUpGenera: ['Convallaria', 'Bellis', 'Colchicum'],
    });

    expect(describePlant(match, 'en').toxicity).toContain(
      'It could also be a toxic plant: Lily of the valley, Colchicum.',
    );
  });

  test('has no runner-up warning when no runner-up is known to be toxic', () => {
    const match = buildPlantMatch('Allium ursinum', { runnerUpGenera: ['Bellis'] });

    expect(describeToxicity(match, 'en').runnerUpWarning).toBeNull();
  });

  test.each([
    'Ageratina altissima',
    'Arisaema dracontium',
    'Coriaria arborea',
    'Kalmia latifolia',
    'Menispermum canadense',
    'Phoradendron',
    'Sanguinaria canadensis',
    'Toxicoscordion fremontii',
  ])('flags %s, which the public tables omit', (taxonName) => {
    expect(isToxic(taxonName)).toBe(true);
  });

  test('flags the sting of Cnidoscolus texanus, which the public tables omit', () => {
    expect(describeToxicity(buildPlantMatch('Cnidoscolus texanus'), 'en').message).toContain(
      'stinging hairs',
    );
  });
});

describe.skipIf(!process.env.FIXTURE_DIRECTORY)('public plant tables', () => {
  function readTable(fileName) {
    return parse(readFileSync(join(process.env.FIXTURE_DIRECTORY, 'plants', fileName)), {
      columns: true,
    });
  }

  function listLabels(predicate) {
    return readTable('species.csv')
      .filter(predicate)
      .map(({ label }) => label);
  }

  test('have no hazardous label of unknown toxicity', () => {
    const labels = listLabels(
      (row) => row.tppt_human_toxicity || row.usda_toxicity || row.tppt_genus_hazard_count > 0,
    );

    expect(labels).toHaveLength(686);
    expect(labels.filter((label) => getToxicityLevel(label) === 'unknown')).toEqual([]);
  });

  test('have no hazard to people or animals in a genus of the model with unknown toxicity', () => {
    const modelGenera = new Set(readTable('species.csv').map(({ genus }) => genus));
    const hazardousGenera = readTable('toxicity_tppt.csv')
      .filter((row) =>
        [row.human_toxicity, row.animal_toxicity].some((value) => value && value !== 'nontoxic'),
      )
      .map(({ genus }) => genus);

    expect(
      hazardousGenera.filter(
        (genus) => modelGenera.has(genus) && getToxicityLevel(genus) === 'unknown',
      ),
    ).toEqual([]);
  });

  test('have no toxic label that gets only a caution', () => {
    const labels = listLabels(
      (row) => /^(strong )?toxic/.test(row.tppt_human_toxicity) || row.usda_toxicity === 'Severe',
    );

    expect(labels.filter((label) => !isToxic(label))).toEqual([]);
  });

  test('have no very strongly toxic label below the highest level', () => {
    const labels = listLabels((row) => row.tppt_human_toxicity.startsWith('very strong'));

    expect(labels.filter((label) => getToxicityLevel(label) !== 'highlyToxic')).toEqual([]);
  });

  test('have a model label for each species note', () => {
    expect(listLabels(({ label }) => NOTES_BY_SPECIES.has(label))).toHaveLength(
      NOTES_BY_SPECIES.size,
    );
  });

  test('have no common Korean mountain plant without a genus note', () => {
    const genera = readTable('korean_mountain_coverage.csv').map(({ species }) =>
      getGenus(species),
    );

    expect(genera.filter((genus) => !NOTES_BY_GENUS.has(genus))).toEqual([]);
  });
});
