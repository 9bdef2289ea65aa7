import type { Language, LocalizedNames } from '../locale';

export type LocalizedText = Record<Language, string>;

export const TRAIT_NAMES = {
  annual: { en: 'Annual', ko: '한두해살이풀', ja: '一年草・越年草' },
  biennial: { en: 'Biennial', ko: '두해살이풀', ja: '二年草' },
  perennial: { en: 'Perennial', ko: '여러해살이풀', ja: '多年草' },
  fern: { en: 'Fern', ko: '양치식물', ja: 'シダ植物' },
  climber: { en: 'Climber', ko: '덩굴식물', ja: 'つる植物' },
  deciduousShrub: { en: 'Deciduous shrub', ko: '낙엽 관목', ja: '落葉低木' },
  evergreenShrub: { en: 'Evergreen shrub', ko: '상록 관목', ja: '常緑低木' },
  deciduousTree: { en: 'Deciduous tree', ko: '낙엽수', ja: '落葉樹' },
  evergreenTree: { en: 'Evergreen tree', ko: '상록수', ja: '常緑樹' },
  blueFlowers: { en: 'Blue flowers', ko: '파란 꽃', ja: '青い花' },
  greenFlowers: { en: 'Green flowers', ko: '녹색 꽃', ja: '緑の花' },
  orangeFlowers: { en: 'Orange flowers', ko: '주황색 꽃', ja: '橙色の花' },
  pinkFlowers: { en: 'Pink flowers', ko: '분홍 꽃', ja: 'ピンクの花' },
  purpleFlowers: { en: 'Purple flowers', ko: '보라색 꽃', ja: '紫の花' },
  redFlowers: { en: 'Red flowers', ko: '붉은 꽃', ja: '赤い花' },
  whiteFlowers: { en: 'White flowers', ko: '흰 꽃', ja: '白い花' },
  yellowFlowers: { en: 'Yellow flowers', ko: '노란 꽃', ja: '黄色い花' },
} satisfies Record<string, LocalizedText>;

export interface TaxonNote {
  names: LocalizedNames;
  features: LocalizedText;
}

export interface SpeciesNote extends TaxonNote {
  traits: (keyof typeof TRAIT_NAMES)[];
}
