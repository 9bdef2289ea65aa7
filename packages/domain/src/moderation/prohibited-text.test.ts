import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsProhibitedText } from './prohibited-text';

test.for([
  'Go KILL YOURSELF',
  'ｐｏｒｎ',
  '이 개새끼야',
  '병신'.normalize('NFD'),
  'お前は死ね',
  'ｷﾁｶﾞｲ',
])('refuses %s', (text) => {
  expect(containsProhibitedText(text)).toBe(true);
});

test.for([
  'Fuck, I fell and broke my ankle',
  'Driving from Scunthorpe',
  '종주의 시발점에서 만나요',
  '새끼발가락을 다쳤어요',
  '질병신고 전화번호',
  'まだ死ねない',
  '行きちがいになりました',
])('allows %s', (text) => {
  expect(containsProhibitedText(text)).toBe(false);
});

test('ignores zero-width characters inside a term', () => {
  const separator = fc.string({ unit: fc.constantFrom('\u200b', '\u200d', '\ufeff') });
  const term = fc.constantFrom('porn', '개새끼', 'くたばれ');

  fc.assert(
    fc.property(term, separator, (text, padding) =>
      containsProhibitedText([...text].join(padding)),
    ),
    { seed: 1, numRuns: 50 },
  );
});
