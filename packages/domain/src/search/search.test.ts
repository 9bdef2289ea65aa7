import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildMountain, buildMountainIndex } from '../../test/catalog';
import { createRegionSearch, SearchIndex } from './index';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const SEOUL = { lat: 37.57, lon: 126.98 };
const BUSAN = { lat: 35.18, lon: 129.08 };

const NAME_LISTS = [
  ['북한산', 'Bukhansan', '백운대'],
  ['도봉산', 'Dobongsan'],
  ['감악산'],
  ['富士山', 'ふじさん'],
  ['奥穂高岳', 'おくほたかだけ'],
  ['槍ヶ岳'],
  ['Mount Everest', 'エベレスト'],
  ['Mont Blanc'],
  ['Großglockner'],
  ['Djebel Chélia'],
  ['Galdhøpiggen'],
  ['Pic de Coma Pedrosa'],
  ["Pica d'Estats"],
  ['Takao'],
  ['Эльбрус'],
  ['K2'],
];

function findNames(items, query, { origin = null, maxCount = 10 } = {}) {
  const index = new SearchIndex((item) => item.names);
  index.addItems(items.map((item) => (Array.isArray(item) ? { names: item, ...SEOUL } : item)));
  return index.findItems(query, { maxCount, origin }).map((item) => item.names[0]);
}

describe('matching', () => {
  test.each([
    ['a prefix', 'bukh', '북한산'],
    ['a later word', 'blanc', 'Mont Blanc'],
    ['mixed case and padding', '  MONT bl ', 'Mont Blanc'],
    ['omitted spaces', 'comapedrosa', 'Pic de Coma Pedrosa'],
    ['extra separators', 'Buk-han san', '북한산'],
    ['reordered words', 'pedrosa coma', 'Pic de Coma Pedrosa'],
    ['an extra generic word', 'Mt. Fuji', '富士山'],
    ['a name with its alias', '북한산 백운대', '북한산'],
    ['a word after an apostrophe', 'estats', "Pica d'Estats"],
    ['omitted accents', 'chelia', 'Djebel Chélia'],
    ['ss for ß', 'grossglock', 'Großglockner'],
    ['o for ø', 'galdhop', 'Galdhøpiggen'],
    ['a typo', 'evrest', 'Mount Everest'],
    ['a typo after a generic word', 'mt evrest', 'Mount Everest'],
    ['an older romanization', 'pukhansan', '북한산'],
    ['Hangul initials', 'ㅂㅎㅅ', '북한산'],
    ['an unfinished syllable', '북하', '북한산'],
    ['a final consonant that starts the next syllable', '돕', '도봉산'],
    ['a Hangul typo', '북헌산', '북한산'],
    ['decomposed Hangul', '북한산'.normalize('NFD'), '북한산'],
    ['hiragana', 'ふじ', '富士山'],
    ['katakana for a hiragana reading', 'フジ', '富士山'],
    ['hiragana for a katakana name', 'えべれ', 'Mount Everest'],
    ['half-width katakana', 'ｴﾍﾞﾚ', 'Mount Everest'],
    ['romaji for a kana reading', 'okuhotaka', '奥穂高岳'],
    ['romaji that ends within a syllable', 'okuh', '奥穂高岳'],
    ['kana for a romaji name', 'たかお', 'Takao'],
    ['ideographs inside a name', '穂高', '奥穂高岳'],
    ['a large ケ for a small one', '槍ケ岳', '槍ヶ岳'],
    ['Cyrillic', 'эльб', 'Эльбрус'],
    ['full-width letters', 'Ｋ２', 'K2'],
  ])('matches %s', (_description, query, expectedName) => {
    expect(findNames(NAME_LISTS, query)).toEqual([expectedName]);
  });

  test.each(['', '   ', '.*', 'zzzzzz', 'evrst'])('returns nothing for "%s"', (query) => {
    expect(findNames(NAME_LISTS, query)).toEqual([]);
  });

  test('accepts any query', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 150 }), (query) => {
        expect(findNames(NAME_LISTS, query, { maxCount: 2 }).length).toBeLessThanOrEqual(2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('matches a Hangul name after every keystroke', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[가-힣]{2,4}$/), fc.nat(), (name, seed) => {
        const keystrokes = [...disassemble(name)];
        const query = assemble(keystrokes.slice(0, 1 + (seed % keystrokes.length)));

        expect(findNames([[name]], query)).toEqual([name]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['substitution', (head, tail) => `${head}z${tail.slice(1)}`],
    ['insertion', (head, tail) => `${head}z${tail}`],
    ['deletion', (head, tail) => head + tail.slice(1)],
    ['transposition', (head, tail) => head + tail[1] + tail[0] + tail.slice(2)],
  ])('matches a name with one %s at any index', (_description, applyTypo) => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-y]{5,12}$/), fc.nat(), (name, seed) => {
        const typoIndex = seed % (name.length - 1);
        const query = applyTypo(name.slice(0, typoIndex), name.slice(typoIndex));

        expect(findNames([[name]], query)).toEqual([name]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('ranking', () => {
  const fillers = Array(5000).fill(['Filler']);

  test('ranks a more famous item first', () => {
    expect(findNames([['Alpha Two'], ['Alpha One']], 'alp')).toEqual(['Alpha Two', 'Alpha One']);
  });

  test('ranks the nearer of two similarly famous items first', () => {
    const items = [
      { names: ['Alpha Seoul'], ...SEOUL },
      { names: ['Alpha Busan'], ...BUSAN },
    ];

    expect(findNames(items, 'alpha', { origin: BUSAN })[0]).toBe('Alpha Busan');
  });

  test('ranks a complete match above a similarly famous prefix match', () => {
    expect(findNames([['Alphaberg'], ['Alpha']], 'alpha')[0]).toBe('Alpha');
  });

  test('ranks the start of a name above a later word', () => {
    expect(findNames([['蝦夷富士'], ['富士山']], '富士')[0]).toBe('富士山');
  });

  test('ranks a famous prefix match above an obscure complete match', () => {
    expect(findNames([['Bukhansan'], ...fillers, ['Buk']], 'buk')[0]).toBe('Bukhansan');
  });

  test('ranks a famous typo match below an obscure exact match', () => {
    expect(findNames([['Eiger'], ...fillers, ['Tigerberg']], 'tiger')).toEqual([
      'Tigerberg',
      'Eiger',
    ]);
  });

  test('returns at most maxCount items', () => {
    expect(findNames(fillers, 'f', { maxCount: 7 })).toHaveLength(7);
  });
});

describe('createRegionSearch', () => {
  const korea = { name: 'KR', names: { en: 'South Korea', ja: '韓国' }, aliases: ['한국'] };
  const seoul = { name: '서울', names: { ja: 'ソウル' }, aliases: [] };
  const mountains = ['KR', 'AD', 'KR', 'KR'].map((countryCode, rowIndex) =>
    buildMountain({ id: `row-${rowIndex}`, countryCode }),
  );
  const regions = { countryByCode: { KR: korea }, provinceByMountainId: { 'row-3': seoul } };
  const findRowIndexes = createRegionSearch(buildMountainIndex(mountains, { regions }));

  test.each([
    ['south korea', [0, 2]],
    ['韓国', [0, 2]],
    ['한국', [0, 2]],
    ['そうる', [3]],
    ['south', []],
    ['', []],
  ])('returns for "%s" the rows %j', (query, expectedRowIndexes) => {
    expect(findRowIndexes(query, 2)).toEqual(expectedRowIndexes);
  });
});
