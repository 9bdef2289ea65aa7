import type { TaxonNote } from '../note';

export const DAISY_AND_BELLFLOWER_RELATIVES: Record<string, TaxonNote> = {
  Achillea: {
    names: { en: 'Yarrow', ko: '톱풀속', ja: 'ノコギリソウ属' },
    features: {
      en: 'Finely toothed or feathery leaves and flat heads of small flowers.',
      ko: '잎이 톱니나 깃털처럼 갈라지고 잔꽃이 편평하게 모여 피어요.',
      ja: '葉はのこぎり状や羽状で、小花が平らに集まって咲きます。',
    },
  },
  Anaphalis: {
    names: { en: 'Everlasting', ko: '다북떡쑥속', ja: 'ヤマハハコ属' },
    features: {
      en: 'Woolly herbs with papery white flower heads.',
      ko: '솜털이 많고 종이처럼 마른 흰 꽃송이가 달려요.',
      ja: '綿毛が多く、かさかさした白い頭花がつきます。',
    },
  },
  Arctium: {
    names: { en: 'Burdock', ko: '우엉속', ja: 'ゴボウ属' },
    features: {
      en: 'Very large leaves and purple flower heads that become hooked burs.',
      ko: '잎이 아주 크고 자주색 꽃송이가 갈고리 가시에 싸여 있어요.',
      ja: '葉は非常に大きく、紫の頭花はかぎ状のとげに包まれます。',
    },
  },
  Artemisia: {
    names: { en: 'Mugwort or sagebrush', ko: '쑥속', ja: 'ヨモギ属' },
    features: {
      en: 'Aromatic plants with often silvery leaves and tiny flower heads.',
      ko: '향이 강하고 잎에 흔히 흰 털이 있으며 꽃은 눈에 잘 띄지 않아요.',
      ja: '香りが強く、葉にはよく白い毛があり、花は目立ちません。',
    },
  },
  Aster: {
    names: { en: 'Aster', ko: '참취속', ja: 'シオン属' },
    features: {
      en: 'Late-season daisies with lilac or white rays and yellow centres.',
      ko: '늦여름부터 가운데가 노란 연보라나 흰 꽃이 피어요.',
      ja: '晩夏から、中心が黄色い淡紫や白の頭花が咲きます。',
    },
  },
  Campanula: {
    names: { en: 'Bellflower', ko: '초롱꽃속', ja: 'ホタルブクロ属' },
    features: {
      en: 'Herbs with five-lobed, bell-shaped flowers in blue, purple or white.',
      ko: '끝이 다섯 갈래인 파랑, 보라, 흰색 종 모양 꽃이 피어요.',
      ja: '先が5つに裂けた青や紫、白の鐘形の花が咲きます。',
    },
  },
  Centaurea: {
    names: { en: 'Knapweed', ko: '수레국화속', ja: 'ヤグルマギク属' },
    features: {
      en: 'Thistle-like flower heads on a hard, scaly base.',
      ko: '비늘 덮인 단단한 받침 위에 엉겅퀴를 닮은 꽃이 피어요.',
      ja: 'うろこ状の硬い総苞の上に、アザミに似た花が咲きます。',
    },
  },
  Chrysanthemum: {
    names: { en: 'Chrysanthemum', ko: '국화속', ja: 'キク属' },
    features: {
      en: 'Aromatic autumn daisies with lobed leaves.',
      ko: '잎이 갈라지고 향이 짙으며 가을에 꽃이 피어요.',
      ja: '葉は切れ込んで香りがあり、秋に花が咲きます。',
    },
  },
  Cirsium: {
    names: { en: 'Thistle', ko: '엉겅퀴속', ja: 'アザミ属' },
    features: {
      en: 'Spiny leaves and brush-like flower heads, mostly purple.',
      ko: '잎에 가시가 있고 대개 자주색인 솔 모양 꽃이 피어요.',
      ja: '葉にとげがあり、多くは紅紫色の刷毛のような花が咲きます。',
    },
  },
  Erigeron: {
    names: { en: 'Fleabane', ko: '개망초속', ja: 'ムカシヨモギ属' },
    features: {
      en: 'Small daisies with many very narrow rays.',
      ko: '실처럼 가는 꽃잎이 많이 달린 작은 꽃이 피어요.',
      ja: '糸のように細い花びらが多数ある小さな頭花が咲きます。',
    },
  },
  Eupatorium: {
    names: { en: 'Boneset', ko: '등골나물속', ja: 'ヒヨドリバナ属' },
    features: {
      en: 'Tall herbs with broad, fuzzy clusters of white or pink flowers.',
      ko: '키가 크고 흰색이나 분홍색 잔꽃이 보송하게 모여 피어요.',
      ja: '背が高く、白や淡紅色の小花がふんわり集まって咲きます。',
    },
  },
  Helianthus: {
    names: { en: 'Sunflower', ko: '해바라기속', ja: 'ヒマワリ属' },
    features: {
      en: 'Tall, rough-leaved plants with large yellow flower heads.',
      ko: '키가 크고 잎이 거칠며 큰 노란 꽃이 피어요.',
      ja: '背が高く葉はざらつき、大きな黄色い頭花が咲きます。',
    },
  },
  Petasites: {
    names: { en: 'Butterbur', ko: '머위속', ja: 'フキ属' },
    features: {
      en: 'Flower clusters emerge in early spring, before the very broad leaves.',
      ko: '이른 봄에 꽃이 먼저 올라오고 뒤이어 아주 넓은 잎이 나요.',
      ja: '早春に花が先に出て、そのあと大きな葉が広がります。',
    },
  },
  Platycodon: {
    names: { en: 'Balloon flower', ko: '도라지속', ja: 'キキョウ属' },
    features: {
      en: 'Balloon-like buds open into five-pointed violet or white bells.',
      ko: '풍선 같은 봉오리가 다섯 갈래 보라나 흰 꽃으로 벌어져요.',
      ja: '風船のようなつぼみが、5裂した紫や白の花に開きます。',
    },
  },
  Rudbeckia: {
    names: { en: 'Coneflower', ko: '원추천인국속', ja: 'オオハンゴンソウ属' },
    features: {
      en: 'Yellow rays around a raised, often dark centre.',
      ko: '볼록 솟은 가운데를 노란 꽃잎이 둘러싸요.',
      ja: '盛り上がった中心を黄色い花びらが囲みます。',
    },
  },
  Solidago: {
    names: { en: 'Goldenrod', ko: '미역취속', ja: 'アキノキリンソウ属' },
    features: {
      en: 'Many tiny yellow flower heads in late summer and autumn.',
      ko: '늦여름부터 가을까지 노란 잔꽃이 많이 모여 피어요.',
      ja: '晩夏から秋に、黄色い小さな頭花が多数咲きます。',
    },
  },
  Tanacetum: {
    names: { en: 'Tansy or feverfew', ko: '쑥국화속', ja: 'ヨモギギク属' },
    features: {
      en: 'Strongly scented herbs with divided leaves and clustered flower heads.',
      ko: '향이 강하고 잎이 갈라지며 작은 꽃송이가 모여 피어요.',
      ja: '香りが強く葉は切れ込み、小さな頭花が集まって咲きます。',
    },
  },
  Taraxacum: {
    names: { en: 'Dandelion', ko: '민들레속', ja: 'タンポポ属' },
    features: {
      en: 'Jagged rosettes, hollow stalks and round, downy seed heads.',
      ko: '잎이 방석처럼 퍼지고 솜털 달린 씨가 공처럼 모여요.',
      ja: '葉はロゼット状で、綿毛のある種が球形に集まります。',
    },
  },
};
