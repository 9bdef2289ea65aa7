import type { TaxonNote } from '../note';

export const TREES: Record<string, TaxonNote> = {
  Abies: {
    names: { en: 'Fir', ko: '전나무속', ja: 'モミ属' },
    features: {
      en: 'Conifers with flat needles and cones that stand upright on the branches.',
      ko: '잎이 납작하고 솔방울이 가지 위에 곧게 서는 침엽수예요.',
      ja: '葉が平たく、球果が枝の上に直立する針葉樹です。',
    },
  },
  Acer: {
    names: { en: 'Maple', ko: '단풍나무속', ja: 'カエデ属' },
    features: {
      en: 'Trees with opposite, usually lobed leaves and paired, winged seeds.',
      ko: '대개 갈라진 잎이 마주나고 날개 달린 열매가 쌍으로 맺혀요.',
      ja: '多くは切れ込む葉が対生し、翼のある実が対になります。',
    },
  },
  Aesculus: {
    names: { en: 'Horse chestnut or buckeye', ko: '칠엽수속', ja: 'トチノキ属' },
    features: {
      en: 'Trees with hand-shaped leaves and large, glossy seeds.',
      ko: '손바닥 모양 겹잎과 크고 윤나는 씨가 특징이에요.',
      ja: '手のひら形の複葉と、大きくつやのある種が特徴です。',
    },
  },
  Alnus: {
    names: { en: 'Alder', ko: '오리나무속', ja: 'ハンノキ属' },
    features: {
      en: 'Trees with hanging catkins and small, woody, cone-like fruit.',
      ko: '꽃이삭이 늘어지고 작은 솔방울 같은 열매가 달려요.',
      ja: '花穂が垂れ、小さな松かさのような実がつきます。',
    },
  },
  Betula: {
    names: { en: 'Birch', ko: '자작나무속', ja: 'カバノキ属' },
    features: {
      en: 'Slender trees with catkins and bark that often peels in strips.',
      ko: '꽃이삭이 늘어지고 껍질이 흔히 얇게 벗겨지는 나무예요.',
      ja: '花穂が垂れ、樹皮がよく薄くはがれる木です。',
    },
  },
  Carpinus: {
    names: { en: 'Hornbeam', ko: '서어나무속', ja: 'クマシデ属' },
    features: {
      en: 'Trees with sinewy grey trunks and hanging clusters of leafy fruit.',
      ko: '회색 줄기가 근육처럼 울퉁불퉁하고 열매 이삭이 늘어져요.',
      ja: '灰色の幹に筋が入り、葉のような苞をもつ果穂が垂れます。',
    },
  },
  Castanea: {
    names: { en: 'Chestnut', ko: '밤나무속', ja: 'クリ属' },
    features: {
      en: 'Trees with long, saw-toothed leaves and densely spiny burs.',
      ko: '긴 잎에 톱니가 있고 열매가 가시 송이에 싸여요.',
      ja: '細長い葉に鋸歯があり、実はいがに包まれます。',
    },
  },
  Cornus: {
    names: { en: 'Dogwood', ko: '층층나무속', ja: 'ミズキ属' },
    features: {
      en: 'The leaf veins curve toward the tip, and the small flowers have four petals.',
      ko: '잎맥이 잎끝을 향해 휘고, 꽃잎이 네 장인 잔꽃이 모여 피어요.',
      ja: '葉脈が葉先に向かって弧を描き、小さな4弁花が集まって咲きます。',
    },
  },
  Fagus: {
    names: { en: 'Beech', ko: '너도밤나무속', ja: 'ブナ属' },
    features: {
      en: 'Forest trees with smooth grey bark and three-sided nuts.',
      ko: '회색 껍질이 매끈하고 세모진 열매가 달리는 큰 나무예요.',
      ja: 'なめらかな灰色の樹皮と三角の実をもつ高木です。',
    },
  },
  Fraxinus: {
    names: { en: 'Ash', ko: '물푸레나무속', ja: 'トネリコ属' },
    features: {
      en: 'Trees with opposite, feather-like leaves and paddle-shaped seeds.',
      ko: '깃꼴겹잎이 마주나고 노처럼 생긴 날개 열매가 달려요.',
      ja: '羽状複葉が対生し、へら形の翼のある実がつきます。',
    },
  },
  Juniperus: {
    names: { en: 'Juniper', ko: '향나무속', ja: 'ビャクシン属' },
    features: {
      en: 'Evergreens with needles or scales and berry-like cones.',
      ko: '바늘잎이나 비늘잎을 가진 늘푸른나무로 둥근 열매가 달려요.',
      ja: '針葉または鱗片葉をもつ常緑樹で、丸い球果がつきます。',
    },
  },
  Larix: {
    names: { en: 'Larch', ko: '잎갈나무속', ja: 'カラマツ属' },
    features: {
      en: 'Conifers whose soft, tufted needles turn yellow and fall.',
      ko: '다발로 난 부드러운 잎이 노랗게 물들어 떨어지는 침엽수예요.',
      ja: '束になった柔らかい葉が黄葉して落ちる針葉樹です。',
    },
  },
  Magnolia: {
    names: { en: 'Magnolia', ko: '목련속', ja: 'モクレン属' },
    features: {
      en: 'Trees with large, often fragrant flowers and cone-like fruit.',
      ko: '크고 향기로운 꽃이 피고 울퉁불퉁한 열매에서 붉은 씨가 나와요.',
      ja: '大きく香りのよい花が咲き、こぶ状の実から赤い種が出ます。',
    },
  },
  Morus: {
    names: { en: 'Mulberry', ko: '뽕나무속', ja: 'クワ属' },
    features: {
      en: 'Trees with milky sap, variably lobed leaves and clustered fruit.',
      ko: '잎 모양이 다양하고 잔 알갱이가 뭉친 열매가 달려요.',
      ja: '葉の形は変化が多く、小さな粒が集まった実がつきます。',
    },
  },
  Picea: {
    names: { en: 'Spruce', ko: '가문비나무속', ja: 'トウヒ属' },
    features: {
      en: 'Conifers with sharp needles on tiny pegs and hanging cones.',
      ko: '뾰족한 잎이 하나씩 나고 솔방울이 아래로 매달리는 침엽수예요.',
      ja: 'とがった葉が1本ずつつき、球果が垂れ下がる針葉樹です。',
    },
  },
  Pinus: {
    names: { en: 'Pine', ko: '소나무속', ja: 'マツ属' },
    features: {
      en: 'Evergreens with woody cones and needles mostly in twos, threes or fives.',
      ko: '바늘잎이 주로 둘, 셋 또는 다섯 개씩 모여나는 늘푸른나무예요.',
      ja: '針葉がおもに2本、3本または5本ずつ束になる常緑樹です。',
    },
  },
  Prunus: {
    names: { en: 'Cherry or cherry laurel', ko: '벚나무속', ja: 'サクラ属' },
    features: {
      en: 'Trees and shrubs with five-petalled blossom and fruit with one stone.',
      ko: '꽃잎이 다섯 장이고 열매 속에 단단한 씨가 하나 들어 있어요.',
      ja: '5弁の花が咲き、実の中に硬い核が1つあります。',
    },
  },
  Quercus: {
    names: { en: 'Oak', ko: '참나무속', ja: 'コナラ属' },
    features: {
      en: 'Acorn-bearing trees, often with lobed or toothed leaves.',
      ko: '도토리가 열리는 나무로, 잎은 흔히 갈라지거나 톱니가 있어요.',
      ja: 'どんぐりがなる木で、葉には切れ込みや鋸歯がよく見られます。',
    },
  },
  Salix: {
    names: { en: 'Willow', ko: '버드나무속', ja: 'ヤナギ属' },
    features: {
      en: 'Trees and shrubs of damp ground, with silky catkins and fluffy seeds.',
      ko: '습한 곳에 흔하며, 보송한 꽃이삭이 피고 솜털 달린 씨가 날려요.',
      ja: '湿った場所に多く、絹毛のある花穂をつけ、綿毛の種を飛ばします。',
    },
  },
  Sorbus: {
    names: { en: 'Mountain ash', ko: '마가목속', ja: 'ナナカマド属' },
    features: {
      en: 'Mountain trees with flat heads of white flowers and bunches of berries.',
      ko: '흰 꽃이 편평하게 모여 피고 열매가 송이로 달리는 산지의 나무예요.',
      ja: '白い花が平らに集まって咲き、実が房になる山地の木です。',
    },
  },
  Styrax: {
    names: { en: 'Snowbell', ko: '때죽나무속', ja: 'エゴノキ属' },
    features: {
      en: 'Small trees with hanging, bell-shaped white flowers.',
      ko: '종 모양 흰 꽃이 아래를 향해 줄줄이 매달려요.',
      ja: '鐘形の白い花が下向きに連なって咲きます。',
    },
  },
  Taxus: {
    names: { en: 'Yew', ko: '주목속', ja: 'イチイ属' },
    features: {
      en: 'Evergreens with flat, dark needles and seeds in red cups.',
      ko: '잎이 납작하고 짙으며 씨가 붉은 살에 싸인 늘푸른나무예요.',
      ja: '葉は平たく濃緑色で、種が赤い仮種皮に包まれる常緑樹です。',
    },
  },
  Tilia: {
    names: { en: 'Linden', ko: '피나무속', ja: 'シナノキ属' },
    features: {
      en: 'Trees with heart-shaped leaves and flowers that hang from a narrow bract.',
      ko: '잎은 심장꼴이고 꽃이 길쭉한 포에 매달려 피어요.',
      ja: '葉はハート形で、花は細長い苞から垂れて咲きます。',
    },
  },
  Tsuga: {
    names: { en: 'Hemlock tree', ko: '솔송나무속', ja: 'ツガ属' },
    features: {
      en: 'Conifers with short, flat needles and small, hanging cones.',
      ko: '짧고 납작한 잎과 작은 솔방울을 가진 침엽수예요.',
      ja: '短く平たい葉と小さな球果をもつ針葉樹です。',
    },
  },
};
