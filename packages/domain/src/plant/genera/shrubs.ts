import type { TaxonNote } from '../note';

export const SHRUBS: Record<string, TaxonNote> = {
  Aralia: {
    names: { en: 'Aralia', ko: '두릅나무속', ja: 'タラノキ属' },
    features: {
      en: 'Very large, divided leaves and small flowers in round clusters.',
      ko: '여러 번 갈라진 잎이 아주 크고 잔꽃이 공처럼 모여 피어요.',
      ja: '非常に大きな複葉をもち、小花が球状に集まって咲きます。',
    },
  },
  Arctostaphylos: {
    names: { en: 'Manzanita or bearberry', ja: 'クマコケモモ属' },
    features: {
      en: 'Evergreen shrubs with reddish bark and urn-shaped flowers.',
      ko: '껍질이 붉고 단지 모양 꽃이 피는 늘푸른 떨기나무예요.',
      ja: '赤みのある樹皮と壺形の花をもつ常緑低木です。',
    },
  },
  Berberis: {
    names: { en: 'Barberry', ko: '매자나무속', ja: 'メギ属' },
    features: {
      en: 'Shrubs with spiny stems or leaves and small yellow flowers.',
      ko: '줄기나 잎에 가시가 있고 작은 노란 꽃이 피어요.',
      ja: '枝や葉にとげがあり、小さな黄色い花が咲きます。',
    },
  },
  Callicarpa: {
    names: { en: 'Beautyberry', ko: '작살나무속', ja: 'ムラサキシキブ属' },
    features: {
      en: 'Shrubs with paired leaves and clusters of violet berries.',
      ko: '잎이 마주나고 보랏빛 구슬 같은 열매가 모여 달려요.',
      ja: '葉は対生し、紫色の小さな実が集まってつきます。',
    },
  },
  Camellia: {
    names: { en: 'Camellia', ko: '동백나무속', ja: 'ツバキ属' },
    features: {
      en: 'Evergreens with glossy leaves and flowers full of yellow stamens.',
      ko: '잎이 두껍고 윤나며 노란 수술이 가득한 꽃이 피어요.',
      ja: '葉は厚くつやがあり、黄色い雄しべの多い花が咲きます。',
    },
  },
  Corylus: {
    names: { en: 'Hazel', ko: '개암나무속', ja: 'ハシバミ属' },
    features: {
      en: 'Shrubs with early catkins and nuts in leafy or beaked husks.',
      ko: '이른 봄에 꽃이삭이 늘어지고 열매는 포에 싸여요.',
      ja: '早春に花穂が垂れ、実は苞に包まれます。',
    },
  },
  Crataegus: {
    names: { en: 'Hawthorn', ko: '산사나무속', ja: 'サンザシ属' },
    features: {
      en: 'Thorny shrubs and trees with white blossom and small, often red fruit.',
      ko: '가시가 있고, 흰 꽃이 진 뒤 대개 붉은 열매가 달려요.',
      ja: 'とげがあり、白い花のあとに多くは赤い実がつきます。',
    },
  },
  Daphne: {
    names: { en: 'Daphne', ko: '팥꽃나무속', ja: 'ジンチョウゲ属' },
    features: {
      en: 'Low shrubs with tubular, four-lobed, often fragrant flowers.',
      ko: '끝이 네 갈래인 통꽃이 피는 낮은 떨기나무예요.',
      ja: '先が4つに裂けた筒形の花が咲く低木です。',
    },
  },
  Elaeagnus: {
    names: { en: 'Silverberry', ko: '보리수나무속', ja: 'グミ属' },
    features: {
      en: 'Shrubs whose leaves and fruit are dusted with silvery scales.',
      ko: '잎과 열매가 은빛 비늘털로 덮여 있어요.',
      ja: '葉や実が銀色の鱗状毛に覆われます。',
    },
  },
  Euonymus: {
    names: { en: 'Spindle', ko: '화살나무속', ja: 'ニシキギ属' },
    features: {
      en: 'Shrubs with paired leaves and capsules that split to show orange seeds.',
      ko: '잎이 마주나고 열매가 벌어지면 주홍색 씨가 드러나요.',
      ja: '葉は対生し、実が割れると橙赤色の種が現れます。',
    },
  },
  Hibiscus: {
    names: { en: 'Hibiscus', ko: '무궁화속', ja: 'フヨウ属' },
    features: {
      en: 'Large, five-petalled flowers with stamens joined in a column.',
      ko: '큰 꽃잎 다섯 장 가운데에 수술이 기둥처럼 솟아요.',
      ja: '大きな5弁花の中心に、雄しべが柱状に突き出ます。',
    },
  },
  Hydrangea: {
    names: { en: 'Hydrangea', ko: '수국속', ja: 'アジサイ属' },
    features: {
      en: 'Shrubs whose tiny flowers are often ringed by showy florets.',
      ko: '자잘한 꽃 둘레를 흔히 큰 장식꽃이 둘러싸요.',
      ja: '小さな花のまわりを、多くは大きな装飾花が囲みます。',
    },
  },
  Ilex: {
    names: { en: 'Holly', ko: '감탕나무속', ja: 'モチノキ属' },
    features: {
      en: 'Often glossy-leaved shrubs and trees. Female plants bear berries.',
      ko: '잎에 흔히 윤기가 있고 암나무에 둥근 열매가 달려요.',
      ja: '多くは葉につやがあり、雌株に丸い実がつきます。',
    },
  },
  Kalmia: {
    names: { en: 'Kalmia', ko: '칼미아속', ja: 'カルミア属' },
    features: {
      en: 'Evergreen shrubs with ribbed buds and bowl-shaped flowers.',
      ko: '골이 진 봉오리가 사발 모양으로 벌어지는 늘푸른 떨기나무예요.',
      ja: '角のあるつぼみが椀形に開く常緑低木です。',
    },
  },
  Lespedeza: {
    names: { en: 'Bush clover', ko: '싸리속', ja: 'ハギ属' },
    features: {
      en: 'Three-part leaves and small pea flowers from late summer.',
      ko: '작은잎이 세 장이고 늦여름부터 작은 나비 모양 꽃이 피어요.',
      ja: '小葉は3枚で、晩夏から小さな蝶形の花が咲きます。',
    },
  },
  Ligustrum: {
    names: { en: 'Privet', ko: '쥐똥나무속', ja: 'イボタノキ属' },
    features: {
      en: 'Shrubs with paired leaves, scented white flowers and black berries.',
      ko: '잎이 마주나고 향기로운 흰 꽃이 진 뒤 검은 열매가 달려요.',
      ja: '葉は対生し、香りのある白い花のあとに黒い実がつきます。',
    },
  },
  Lindera: {
    names: { en: 'Spicebush', ko: '생강나무속', ja: 'クロモジ属' },
    features: {
      en: 'Aromatic shrubs with tufts of tiny yellow flowers in early spring.',
      ko: '가지와 잎에 향이 있고 이른 봄에 노란 잔꽃이 뭉쳐 피어요.',
      ja: '枝葉に香りがあり、早春に黄色い小花が集まって咲きます。',
    },
  },
  Rhododendron: {
    names: { en: 'Rhododendron or azalea', ko: '진달래속', ja: 'ツツジ属' },
    features: {
      en: 'Shrubs of acid slopes, with funnel-shaped flowers and long stamens.',
      ko: '산비탈에 흔한 떨기나무로, 깔때기 모양 꽃에서 수술이 길게 나와요.',
      ja: '山の斜面に多い低木で、漏斗形の花から雄しべが長く出ます。',
    },
  },
  Rhus: {
    names: { en: 'Sumac', ko: '붉나무속', ja: 'ヌルデ属' },
    features: {
      en: 'Shrubs with mostly divided leaves and dense clusters of small fruit.',
      ko: '대개 겹잎이고 자잘한 열매가 빽빽이 모여 달려요.',
      ja: '多くは複葉で、小さな実が密に集まってつきます。',
    },
  },
  Rosa: {
    names: { en: 'Rose', ko: '장미속', ja: 'バラ属' },
    features: {
      en: 'Prickly shrubs with toothed leaflets and fleshy hips.',
      ko: '줄기에 가시가 있고 깃꼴겹잎에 톱니가 있는 떨기나무예요.',
      ja: '枝にとげがあり、羽状複葉に鋸歯がある低木です。',
    },
  },
  Rubus: {
    names: { en: 'Bramble', ko: '산딸기속', ja: 'キイチゴ属' },
    features: {
      en: 'Often prickly canes, with fruit made of many small beads.',
      ko: '줄기에 흔히 가시가 있고 잔 알갱이가 뭉친 열매가 달려요.',
      ja: '多くは茎にとげがあり、小さな粒が集まった実がつきます。',
    },
  },
  Sambucus: {
    names: { en: 'Elder', ko: '딱총나무속', ja: 'ニワトコ属' },
    features: {
      en: 'Shrubs with paired, feather-like leaves and masses of small berries.',
      ko: '깃꼴겹잎이 마주나고 자잘한 열매가 무더기로 달려요.',
      ja: '羽状複葉が対生し、小さな実が多数つきます。',
    },
  },
  Spiraea: {
    names: { en: 'Spirea', ko: '조팝나무속', ja: 'シモツケ属' },
    features: {
      en: 'Twiggy shrubs crowded with tiny white or pink flowers.',
      ko: '가는 가지에 흰색이나 분홍색 잔꽃이 가득 피어요.',
      ja: '細い枝に白や淡紅色の小花がびっしり咲きます。',
    },
  },
  Vaccinium: {
    names: { en: 'Blueberry or relative', ko: '산앵도나무속', ja: 'スノキ属' },
    features: {
      en: 'Shrubs of acid soil, with small bell flowers and round berries.',
      ko: '작은 종 모양 꽃이 피고 둥근 열매가 달리는 떨기나무예요.',
      ja: '小さな鐘形の花と丸い実をつける低木です。',
    },
  },
  Viburnum: {
    names: { en: 'Viburnum', ko: '산분꽃나무속', ja: 'ガマズミ属' },
    features: {
      en: 'Shrubs with paired leaves and broad heads of white flowers.',
      ko: '잎이 마주나고 흰 꽃이 넓게 모여 피는 떨기나무예요.',
      ja: '葉は対生し、白い花が広く集まって咲く低木です。',
    },
  },
  Weigela: {
    names: { en: 'Weigela', ko: '병꽃나무속', ja: 'タニウツギ属' },
    features: {
      en: 'Shrubs with paired leaves and long, funnel-shaped flowers.',
      ko: '잎이 마주나고 병처럼 길쭉한 꽃이 피어요.',
      ja: '葉は対生し、細長い漏斗形の花が咲きます。',
    },
  },
};
