import type { TaxonNote } from '../note';

export const BUTTERCUP_AND_POPPY_RELATIVES: Record<string, TaxonNote> = {
  Aconitum: {
    names: { en: 'Monkshood', ko: '투구꽃속', ja: 'トリカブト属' },
    features: {
      en: 'Helmet-shaped flowers, mostly violet, above deeply cut leaves.',
      ko: '깊게 갈라진 잎 위로 대개 보라색인 투구 모양 꽃이 피어요.',
      ja: '深く裂けた葉の上に、多くは紫色のかぶと形の花が咲きます。',
    },
  },
  Actaea: {
    names: { en: 'Baneberry', ko: '노루삼속', ja: 'ルイヨウショウマ属' },
    features: {
      en: 'Divided leaves and brush-like spikes of white flowers.',
      ko: '잎이 여러 번 갈라지고 흰 꽃이 솔처럼 모여 피어요.',
      ja: '葉は何度も分かれ、白い花がブラシ状に咲きます。',
    },
  },
  Adonis: {
    names: { en: 'Pheasant’s eye', ko: '복수초속', ja: 'フクジュソウ属' },
    features: {
      en: 'Glossy yellow or red cups above finely cut leaves.',
      ko: '잘게 갈라진 잎 위에 윤나는 노랑이나 빨강 꽃이 피어요.',
      ja: '細かく裂けた葉の上に、つやのある黄や赤の花が咲きます。',
    },
  },
  Anemone: {
    names: { en: 'Anemone', ko: '바람꽃속', ja: 'イチリンソウ属' },
    features: {
      en: 'Open flowers with many stamens, above a whorl of leaves.',
      ko: '돌려난 잎 위에 수술이 많은 꽃이 활짝 피어요.',
      ja: '輪生する葉の上に、雄しべの多い花が開きます。',
    },
  },
  Aquilegia: {
    names: { en: 'Columbine', ko: '매발톱속', ja: 'オダマキ属' },
    features: {
      en: 'Flowers with five backward spurs, above rounded leaflets.',
      ko: '꽃 뒤로 꿀주머니 다섯 개가 뻗고 작은잎은 둥글어요.',
      ja: '花の後ろに5本の距が伸び、小葉は丸みがあります。',
    },
  },
  Caltha: {
    names: { en: 'Kingcup', ko: '동의나물속', ja: 'リュウキンカ属' },
    features: {
      en: 'Wetland herbs with round, glossy leaves and yellow or white cups.',
      ko: '습지에 자라며 둥글고 윤나는 잎 사이에 노랑이나 흰 꽃이 피어요.',
      ja: '湿地に生え、丸くつやのある葉の間に黄や白の花が咲きます。',
    },
  },
  Corydalis: {
    names: { en: 'Corydalis', ko: '현호색속', ja: 'キケマン属' },
    features: {
      en: 'Soft, divided leaves and spikes of tubular, spurred flowers.',
      ko: '잎이 여리고, 꿀주머니가 달린 길쭉한 꽃이 모여 피어요.',
      ja: '葉は柔らかく、距のある筒形の花が穂になります。',
    },
  },
  Delphinium: {
    names: { en: 'Larkspur', ko: '제비고깔속', ja: 'オオヒエンソウ属' },
    features: {
      en: 'Spikes of spurred flowers, mostly blue, above hand-shaped leaves.',
      ko: '손바닥꼴 잎 위로 꿀주머니가 긴, 대개 푸른 꽃이 피어요.',
      ja: '手のひら形の葉の上に、距のある多くは青い花が穂になります。',
    },
  },
  Dicentra: {
    names: { en: 'Dicentra', ja: 'コマクサ属' },
    features: {
      en: 'Finely cut leaves and dangling, heart-shaped or two-spurred flowers.',
      ko: '잎이 잘게 갈라지고 납작한 심장 모양 꽃이 매달려요.',
      ja: '葉は細かく裂け、平たいハート形の花が下がります。',
    },
  },
  Epimedium: {
    names: { en: 'Barrenwort', ko: '삼지구엽초속', ja: 'イカリソウ属' },
    features: {
      en: 'Heart-shaped leaflets on wiry stalks, and anchor-shaped flowers.',
      ko: '가는 자루에 심장꼴 작은잎이 달리고 닻 모양 꽃이 피어요.',
      ja: '細い柄にハート形の小葉がつき、いかり形の花が咲きます。',
    },
  },
  Hepatica: {
    names: { en: 'Liverleaf', ko: '노루귀속', ja: 'ミスミソウ属' },
    features: {
      en: 'Three-lobed leaves and early flowers on silky stalks.',
      ko: '잎은 세 갈래이고 이른 봄에 솜털 난 꽃대에서 꽃이 피어요.',
      ja: '葉は3つに裂け、早春に毛のある花茎に花が咲きます。',
    },
  },
  Hylomecon: {
    names: { en: 'Forest poppy', ko: '피나물속', ja: 'ヤマブキソウ属' },
    features: {
      en: 'Woodland herbs with four yellow petals and orange sap.',
      ko: '숲속에 자라며 노란 꽃잎이 네 장이고 즙은 주황색이에요.',
      ja: '林に生え、黄色い花びらは4枚で、汁は橙色です。',
    },
  },
  Lamprocapnos: {
    names: { en: 'Bleeding heart', ko: '금낭화속', ja: 'ケマンソウ属' },
    features: {
      en: 'Pink, heart-shaped flowers hang in a row from an arching stem.',
      ko: '휘어진 줄기에 분홍 주머니 같은 꽃이 줄지어 매달려요.',
      ja: '弓なりの茎に、桃色のハート形の花が並んで下がります。',
    },
  },
  Papaver: {
    names: { en: 'Poppy', ko: '양귀비속', ja: 'ケシ属' },
    features: {
      en: 'Nodding buds open into thin, crumpled petals around a capsule.',
      ko: '고개 숙인 봉오리에서 얇고 구겨진 꽃잎이 펼쳐져요.',
      ja: 'うつむいたつぼみから、薄くしわのある花びらが開きます。',
    },
  },
  Pulsatilla: {
    names: { en: 'Pasqueflower', ko: '할미꽃속', ja: 'オキナグサ属' },
    features: {
      en: 'Silky, bell-shaped flowers that become long-haired seed heads.',
      ko: '솜털 덮인 종 모양 꽃이 지면 흰 머리카락 같은 씨가 달려요.',
      ja: '絹毛のある鐘形の花のあと、白髪のような実になります。',
    },
  },
  Ranunculus: {
    names: { en: 'Buttercup', ko: '미나리아재비속', ja: 'キンポウゲ属' },
    features: {
      en: 'Herbs with glossy, mostly yellow flowers and often lobed leaves.',
      ko: '대개 노랗고 윤나는 꽃이 피며 잎은 흔히 갈라져요.',
      ja: '多くはつやのある黄色い花が咲き、葉はよく切れ込みます。',
    },
  },
  Thalictrum: {
    names: { en: 'Meadow rue', ko: '꿩의다리속', ja: 'カラマツソウ属' },
    features: {
      en: 'Delicate leaflets and fluffy flowers made mostly of stamens.',
      ko: '작은잎이 여리고 수술이 술처럼 퍼진 꽃이 피어요.',
      ja: '小葉は繊細で、雄しべが房状に広がる花が咲きます。',
    },
  },
};
