import { romanize } from 'es-hangul';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toSearchWords } from '../search';
import { transcribeToKatakana } from './katakana';
import { containsHangul, translateToEnglish, translateToJapanese } from './korean-name';
import { romanizeWord } from './romanization';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const hangulWord = fc.stringMatching(/^[가-힣]{1,6}$/);

describe('romanizeWord', () => {
  test.each([
    ['북한산', 'Bukhansan'],
    ['덕유산', 'Deogyusan'],
    ['속리산', 'Songnisan'],
    ['한라산', 'Hallasan'],
    ['별내', 'Byeollae'],
    ['백마산', 'Baengmasan'],
    ['돌곶이', 'Dolgoji'],
    ['해돋이', 'Haedoji'],
    ['붉은오름', 'Bulgeunoreum'],
    ['섯알오름', 'Seodaroreum'],
    ['닭머리', 'Dangmeori'],
  ])('romanizes %s as %s', (word, expectedText) => {
    expect(romanizeWord(word)).toBe(expectedText);
  });

  test('agrees with es-hangul on two syllables that meet in consonants', () => {
    const word = fc.stringMatching(/^[각간갈감갑강][가나다라마바사자차카타파]$/);

    fc.assert(
      fc.property(word, (text) => romanizeWord(text).toLowerCase() === romanize(text)),
      PROPERTY_OPTIONS,
    );
  });

  test('returns one capitalized Latin word', () => {
    fc.assert(
      fc.property(hangulWord, (word) => /^[A-Z][a-eg-z]*$/.test(romanizeWord(word))),
      PROPERTY_OPTIONS,
    );
  });
});

describe('transcribeToKatakana', () => {
  test.each([
    ['노고산', 'ノゴサン'],
    ['도봉산', 'トボンサン'],
    ['팔공산', 'パルゴンサン'],
    ['백덕산', 'ペクトクサン'],
    ['북한산', 'プカンサン'],
    ['설악산', 'ソラクサン'],
    ['덕유산', 'トギュサン'],
    ['속리산', 'ソンニサン'],
    ['한라산', 'ハルラサン'],
    ['관악산', 'クァナクサン'],
    ['황악산', 'ファンアクサン'],
    ['월출산', 'ウォルチュルサン'],
    ['계룡산', 'ケリョンサン'],
    ['예봉산', 'イェボンサン'],
    ['희양산', 'ヒヤンサン'],
    ['의상봉', 'ウィサンボン'],
    ['두타산', 'トゥタサン'],
    ['깃대봉', 'キッテボン'],
    ['옥계', 'オッケ'],
    ['토끼봉', 'トッキボン'],
    ['까치산', 'カチサン'],
  ])('transcribes %s as %s', (word, expectedText) => {
    expect(transcribeToKatakana(word)).toBe(expectedText);
  });

  test('returns only katakana', () => {
    fc.assert(
      fc.property(hangulWord, (word) => /^[ァ-ン]+$/.test(transcribeToKatakana(word))),
      PROPERTY_OPTIONS,
    );
  });

  test('never starts with a small kana or ン', () => {
    fc.assert(
      fc.property(
        hangulWord,
        (word) => !/^[ァィゥェォャュョッン]/.test(transcribeToKatakana(word)),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('returns text that search reads as one word', () => {
    fc.assert(
      fc.property(hangulWord, (word) => toSearchWords(transcribeToKatakana(word)).length === 1),
      PROPERTY_OPTIONS,
    );
  });
});

describe('toponym translation', () => {
  test.each([
    ['우이동', 'Ui-dong', 'ウイ洞'],
    ['중산리', 'Jungsan-ri', 'チュンサン里'],
    ['서상2리 종점', 'Seosang 2-ri Terminus', 'ソサン2里終点'],
    ['도선사', 'Doseonsa', 'トソン寺'],
    ['망월사역', 'Mangwolsa Station', 'マンウォル寺駅'],
    ['배내고개', 'Baenaegogae Pass', 'ペネ峠'],
    ['성판악주차장', 'Seongpanak Parking', 'ソンパナク駐車場'],
    ['희방 제1주차장', 'Huibang Parking 1', 'ヒバン第1駐車場'],
    ['어의곡 등산로 입구', 'Eouigok Trailhead', 'オウィゴク登山口'],
    ['정릉탐방지원센터', 'Jeongneung Visitor Center', 'チョンヌン探訪支援センター'],
    ['구기터널', 'Gugi Tunnel', 'クギ・トンネル'],
    ['물찻오름', 'Mulchat Oreum', 'ムルチャッ・オルム'],
    ['608봉', 'Peak 608', '608峰'],
    ['제2연화봉', 'Yeonhwabong 2', '第2ヨンファボン'],
    ['광교산 시루봉', 'Gwanggyosan Sirubong', 'クァンギョサン・シルボン'],
    ['유평 ~ 천왕봉', 'Yupyeong – Cheonwangbong', 'ユピョン〜チョヌァンボン'],
    ['인왕천약수터-부적합', 'Inwangcheon Spring (not drinkable)', 'イヌァンチョン湧水（飲用不適）'],
  ])('translates %s as %s and %s', (name, ...expectedNames) => {
    expect([translateToEnglish(name), translateToJapanese(name)]).toEqual(expectedNames);
  });

  test.each([
    ['약수봉', 'Yaksubong'],
    ['약수암', 'Yaksuam'],
    ['산장산', 'Sanjangsan'],
    ['물영아리', 'Muryeongari'],
    ['새마을', 'Saemaeul'],
  ])('does not translate part of the proper noun %s', (name, expectedName) => {
    expect(translateToEnglish(name)).toBe(expectedName);
  });

  test.each([
    ['English', translateToEnglish],
    ['Japanese', translateToJapanese],
  ])('leaves no Hangul in %s', (_language, translateName) => {
    const name = fc.stringMatching(/^[가-힣0-9 ()~]{1,12}$/);

    fc.assert(
      fc.property(name, (text) => !containsHangul(translateName(text))),
      PROPERTY_OPTIONS,
    );
  });
});
