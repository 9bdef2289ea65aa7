import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitSentences } from '../speech';
import { buildTranscript, findSentenceIndex } from './transcript';

test.each([
  ['It is 3.5 km. Ready?', ['It is 3.5 km.', 'Ready?']],
  ['“Eggs,” she said. “Many eggs.” He left.', ['“Eggs,” she said.', '“Many eggs.”', 'He left.']],
  ['비가 옵니다. 어디로 갈까요?', ['비가 옵니다.', '어디로 갈까요?']],
  ['「どうぞ。」代官は帰りました。', ['「どうぞ。」', '代官は帰りました。']],
  [' ', []],
])('splitSentences splits %j', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});

test('splitSentences drops only whitespace', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'a가あ .!?。」”\n') });
  const removeWhitespace = (text) => text.replace(/\s/g, '');

  fc.assert(
    fc.property(texts, (text) => {
      expect(removeWhitespace(splitSentences(text).join(''))).toBe(removeWhitespace(text));
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 0],
  [0.49, 0],
  [0.5, 1],
  [1, 1],
])('findSentenceIndex at fraction %d of two equal sentences is %d', (fraction, expectedIndex) => {
  expect(findSentenceIndex(buildTranscript(['One. Two.'], 'en'), fraction)).toBe(expectedIndex);
});
