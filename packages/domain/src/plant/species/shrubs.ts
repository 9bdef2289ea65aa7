import type { SpeciesNote } from '../note';

export const SHRUBS: Record<string, SpeciesNote> = {
  'Arctostaphylos uva-ursi': {
    names: { en: 'Bearberry', ja: 'クマコケモモ' },
    traits: ['evergreenShrub', 'pinkFlowers'],
    features: {
      en: 'A mat-forming shrub with leathery, spoon-shaped leaves, tiny urn-shaped flowers and red berries.',
      ko: '땅을 덮으며 자라고 주걱꼴 잎이 두꺼워요. 작은 단지 모양 꽃이 진 뒤 붉은 열매가 달려요.',
      ja: '地面を覆う低木で、へら形の葉は革質です。小さな壺形の花のあとに赤い実がつきます。',
    },
  },
  'Berberis thunbergii': {
    names: { en: 'Japanese barberry', ko: '일본매자나무', ja: 'メギ' },
    traits: ['deciduousShrub', 'yellowFlowers'],
    features: {
      en: 'A dense, spiny shrub with small spoon-shaped leaves and oblong red berries that last into winter.',
      ko: '가시 많은 가지에 작은 주걱꼴 잎이 달리고, 길쭉한 붉은 열매가 겨울까지 남아요.',
      ja: 'とげの多い枝に小さなへら形の葉がつき、楕円形の赤い実が冬まで残ります。',
    },
  },
  'Calluna vulgaris': {
    names: { en: 'Heather', ko: '칼루나', ja: 'ギョリュウモドキ' },
    traits: ['evergreenShrub', 'purpleFlowers'],
    features: {
      en: 'A low shrub with scale-like leaves. Its tiny flowers turn whole moors purple in late summer.',
      ko: '비늘 같은 잎을 가진 낮은 떨기나무로, 늦여름이면 작은 꽃이 벌판을 보랏빛으로 물들여요.',
      ja: 'うろこ状の葉をもつ低木で、晩夏には小さな花が荒野一面を紫に染めます。',
    },
  },
  'Corylus avellana': {
    names: { en: 'Common hazel', ko: '유럽개암나무', ja: 'セイヨウハシバミ' },
    traits: ['deciduousShrub'],
    features: {
      en: 'Yellow catkins hang from bare twigs in late winter. The leaves are round and downy, and the nuts have leafy husks.',
      ko: '늦겨울 빈 가지에 노란 꽃이삭이 늘어져요. 잎은 둥글고 털이 있으며 열매는 잎 같은 포에 싸여요.',
      ja: '晩冬の枝に黄色い花穂が垂れます。葉は丸くて毛があり、実は葉のような苞に包まれます。',
    },
  },
  'Crataegus monogyna': {
    names: { en: 'Common hawthorn', ja: 'ヒトシベサンザシ' },
    traits: ['deciduousShrub', 'whiteFlowers'],
    features: {
      en: 'A thorny shrub with small, deeply lobed leaves, masses of spring blossom and dark red, one-seeded fruit.',
      ko: '가시가 있고 작은 잎이 깊게 갈라져요. 봄에 흰 꽃이 가득 피고 씨가 하나 든 검붉은 열매가 달려요.',
      ja: 'とげがあり、小さな葉は深く裂けます。春に白い花が一面に咲き、種が1つの暗赤色の実がつきます。',
    },
  },
  'Cytisus scoparius': {
    names: { en: 'Scotch broom', ko: '양골담초', ja: 'エニシダ' },
    traits: ['deciduousShrub', 'yellowFlowers'],
    features: {
      en: 'Ridged, thornless green stems carry bright yellow pea flowers and pods that blacken and snap open.',
      ko: '가시 없이 모난 녹색 가지에 샛노란 나비 모양 꽃이 피고, 꼬투리는 검게 익어 터져요.',
      ja: 'とげのない角ばった緑の枝に黄色い蝶形の花が咲き、さやは黒く熟してはじけます。',
    },
  },
  'Elaeagnus umbellata': {
    names: { en: 'Autumn olive', ko: '보리수나무', ja: 'アキグミ' },
    traits: ['deciduousShrub', 'whiteFlowers'],
    features: {
      en: 'The leaves are silvery beneath. Fragrant cream flowers become red berries speckled with silver.',
      ko: '잎 뒷면이 은빛으로 반짝여요. 향기로운 미색 꽃이 지면 은빛 점이 박힌 붉은 열매가 달려요.',
      ja: '葉の裏は銀色です。香りのよいクリーム色の花のあと、銀色の点がある赤い実がつきます。',
    },
  },
  'Empetrum nigrum': {
    names: { en: 'Crowberry', ko: '시로미', ja: 'ガンコウラン' },
    traits: ['evergreenShrub'],
    features: {
      en: 'A creeping shrub of windswept heights, with crowded needle-like leaves and round black berries.',
      ko: '바람 센 높은 산에서 땅을 기며 자라요. 바늘 같은 잎이 빽빽하고 둥근 열매는 검게 익어요.',
      ja: '風の強い高山で地をはう低木です。針のような葉が密につき、丸い実は黒く熟します。',
    },
  },
  'Euonymus alatus': {
    names: { en: 'Winged spindle', ko: '화살나무', ja: 'ニシキギ' },
    traits: ['deciduousShrub'],
    features: {
      en: 'Corky wings run along its twigs like the vanes of an arrow, and the leaves turn crimson in autumn.',
      ko: '가지에 화살 깃 같은 코르크 날개가 붙어 있고, 가을에 잎이 진홍색으로 물들어요.',
      ja: '枝に矢羽根のようなコルク質の翼があり、秋には葉が真紅に染まります。',
    },
  },
  'Euonymus europaeus': {
    names: { en: 'European spindle', ja: 'セイヨウマユミ' },
    traits: ['deciduousShrub'],
    features: {
      en: 'A green-twigged shrub whose four-lobed pink fruit splits open to show orange seeds.',
      ko: '잔가지가 녹색이고, 네 갈래 분홍 열매가 벌어지면 주황색 씨가 드러나요.',
      ja: '小枝は緑色で、4つに分かれた桃色の実が割れると橙色の種が現れます。',
    },
  },
  'Hibiscus syriacus': {
    names: { en: 'Rose of Sharon', ko: '무궁화', ja: 'ムクゲ' },
    traits: ['deciduousShrub', 'pinkFlowers'],
    features: {
      en: 'Large pink, white or purple flowers, usually with a crimson centre, open one after another all summer.',
      ko: '대개 가운데가 붉은 분홍, 흰색, 보라색 큰 꽃이 여름 내내 잇달아 피어요.',
      ja: '多くは中心が紅い、桃色や白、紫の大きな花が夏の間次々に咲きます。',
    },
  },
  'Kalmia latifolia': {
    names: { en: 'Mountain laurel', ko: '칼미아', ja: 'アメリカシャクナゲ' },
    traits: ['evergreenShrub', 'pinkFlowers'],
    features: {
      en: 'Ribbed buds open into clusters of bowl-shaped, pink or white flowers above glossy leaves.',
      ko: '윤나는 잎 위에서 별사탕 같은 봉오리가 분홍이나 흰색 사발 모양 꽃으로 벌어져요.',
      ja: 'つやのある葉の上で、金平糖のようなつぼみが淡紅色や白の椀形の花に開きます。',
    },
  },
  'Nandina domestica': {
    names: { en: 'Heavenly bamboo', ko: '남천', ja: 'ナンテン' },
    traits: ['evergreenShrub', 'whiteFlowers'],
    features: {
      en: 'Cane-like stems carry finely divided leaves that redden in cold weather, and sprays of red berries.',
      ko: '곧은 줄기에 여러 번 갈라진 잎이 달려 추워지면 붉어지고, 빨간 열매가 송이로 맺혀요.',
      ja: 'まっすぐな幹に細かく分かれた葉がつき、寒くなると色づきます。赤い実が房になります。',
    },
  },
  'Rhododendron maximum': {
    names: { en: 'Great rhododendron' },
    traits: ['evergreenShrub', 'whiteFlowers'],
    features: {
      en: 'Long, leathery leaves form streamside thickets, with round clusters of white or pale pink flowers in early summer.',
      ko: '길고 두꺼운 잎이 계곡가에 덤불을 이루고, 초여름에 흰색이나 연분홍 꽃이 둥글게 모여 피어요.',
      ja: '長い革質の葉が沢沿いに茂り、初夏に白や淡紅色の花が丸く集まって咲きます。',
    },
  },
  'Rosa canina': {
    names: { en: 'Dog rose', ja: 'カニナバラ' },
    traits: ['deciduousShrub', 'pinkFlowers'],
    features: {
      en: 'Arching stems with hooked prickles bear pale pink, five-petalled flowers and oval red hips.',
      ko: '갈고리 가시가 난 줄기가 휘어 자라고, 꽃잎이 다섯 장인 연분홍 꽃이 진 뒤 타원형 붉은 열매가 달려요.',
      ja: 'かぎ状のとげがある枝が弓なりに伸び、淡紅色の5弁花のあとに楕円形の赤い実がつきます。',
    },
  },
  'Rosa multiflora': {
    names: { en: 'Multiflora rose', ko: '찔레꽃', ja: 'ノイバラ' },
    traits: ['deciduousShrub', 'whiteFlowers'],
    features: {
      en: 'A scrambling, prickly rose with clusters of small, fragrant white flowers and tiny red hips.',
      ko: '가시 난 줄기가 덤불을 이루고, 향기로운 작은 흰 꽃이 모여 핀 뒤 자잘한 붉은 열매가 달려요.',
      ja: 'とげのある枝が茂みをつくり、香りのよい小さな白い花が集まって咲いたあと、小粒の赤い実がつきます。',
    },
  },
  'Rosa rugosa': {
    names: { en: 'Rugosa rose', ko: '해당화', ja: 'ハマナス' },
    traits: ['deciduousShrub', 'pinkFlowers'],
    features: {
      en: 'A seaside rose with wrinkled leaves, densely bristly stems, large magenta flowers and round hips.',
      ko: '바닷가에 자라며 잎에 주름이 많고 줄기에 가시가 빽빽해요. 큰 진분홍 꽃이 피고 둥근 열매가 달려요.',
      ja: '海辺に生え、葉にはしわが多く、枝にとげが密生します。大きな紅紫色の花と丸い実をつけます。',
    },
  },
  'Rubus idaeus': {
    names: { en: 'Raspberry', ja: 'ヨーロッパキイチゴ' },
    traits: ['deciduousShrub', 'whiteFlowers'],
    features: {
      en: 'Upright canes with fine prickles carry leaves that are white beneath, and hollow red fruit.',
      ko: '곧은 줄기에 잔가시가 있고 잎 뒷면이 희어요. 열매는 붉게 익어요.',
      ja: '直立する茎に細かいとげがあり、葉の裏は白色です。実は赤く熟します。',
    },
  },
  'Rubus phoenicolasius': {
    names: { en: 'Wineberry', ko: '곰딸기', ja: 'エビガライチゴ' },
    traits: ['deciduousShrub'],
    features: {
      en: 'Its arching canes and flower buds are covered in sticky red bristles, and the leaves are white beneath.',
      ko: '휘어진 줄기와 꽃받침이 끈끈한 붉은 샘털로 덮여 있고, 잎 뒷면은 희어요.',
      ja: '弓なりの茎やがくが粘る赤い腺毛に覆われ、葉の裏は白色です。',
    },
  },
  'Rubus spectabilis': {
    names: { en: 'Salmonberry', ja: 'サーモンベリー' },
    traits: ['deciduousShrub', 'pinkFlowers'],
    features: {
      en: 'A shrub of wet coastal forests, with three-part leaves, magenta spring flowers and orange to red fruit.',
      ko: '습한 해안 숲에 자라요. 작은잎은 세 장이고 봄에 진분홍 꽃이 핀 뒤 주황이나 붉은 열매가 달려요.',
      ja: '湿った沿岸の森に生えます。小葉は3枚で、春に紅紫色の花が咲き、橙色や赤の実がつきます。',
    },
  },
  'Sambucus nigra': {
    names: { en: 'Black elder', ja: 'セイヨウニワトコ' },
    traits: ['deciduousShrub', 'whiteFlowers'],
    features: {
      en: 'Flat plates of creamy, strongly scented flowers turn into drooping bunches of small, dark berries.',
      ko: '향이 짙은 미색 꽃이 접시처럼 편평하게 모여 피고, 작고 검은 열매가 송이로 늘어져요.',
      ja: '香りの強いクリーム色の花が皿状に集まって咲き、小さな黒い実が房になって垂れます。',
    },
  },
  'Sambucus racemosa': {
    names: { en: 'Red elder' },
    traits: ['deciduousShrub', 'whiteFlowers'],
    features: {
      en: 'A mountain shrub with paired, feather-like leaves, cone-shaped cream flower clusters and bright red berries.',
      ko: '깃꼴겹잎이 마주나고, 미색 꽃이 원뿔꼴로 모여 핀 뒤 새빨간 열매가 달려요.',
      ja: '羽状複葉が対生し、クリーム色の花が円錐状に集まって咲いたあと、真っ赤な実がつきます。',
    },
  },
  'Toxicodendron diversilobum': {
    names: { en: 'Pacific poison oak' },
    traits: ['deciduousShrub'],
    features: {
      en: 'A shrub or climber with glossy, scalloped leaflets in threes. They are reddish in spring and again in autumn.',
      ko: '떨기나무나 덩굴로 자라요. 가장자리가 물결치는 윤나는 작은잎이 세 장씩 달리고 봄가을에 붉은빛을 띠어요.',
      ja: '低木またはつるになります。縁が波打つつやのある小葉が3枚ずつつき、春と秋には赤みを帯びます。',
    },
  },
  'Ulex europaeus': {
    names: { en: 'Gorse', ja: 'ハリエニシダ' },
    traits: ['evergreenShrub', 'yellowFlowers'],
    features: {
      en: 'A dense mass of green spines, with coconut-scented yellow flowers for much of the year.',
      ko: '녹색 가시가 빽빽한 덤불로, 코코넛 향이 나는 노란 꽃이 거의 일 년 내내 피어요.',
      ja: '緑のとげが密生する低木で、ココナッツに似た香りの黄色い花が長い期間咲きます。',
    },
  },
  'Vaccinium myrtillus': {
    names: { en: 'Bilberry', ko: '빌베리', ja: 'ビルベリー' },
    traits: ['deciduousShrub'],
    features: {
      en: 'A low shrub with angled green twigs, globe-shaped pinkish flowers and single blue-black berries.',
      ko: '모난 녹색 가지를 가진 낮은 떨기나무로, 둥근 연홍색 꽃이 진 뒤 검푸른 열매가 하나씩 달려요.',
      ja: '角ばった緑の枝をもつ低木で、丸い淡紅色の花のあと、青黒い実が1つずつつきます。',
    },
  },
  'Vaccinium vitis-idaea': {
    names: { en: 'Lingonberry', ko: '월귤', ja: 'コケモモ' },
    traits: ['evergreenShrub', 'whiteFlowers'],
    features: {
      en: 'An ankle-high shrub with glossy oval leaves, small bell-shaped flowers and clusters of red berries.',
      ko: '발목 높이로 자라며 타원형 잎에 윤기가 있어요. 작은 종 모양 꽃이 진 뒤 붉은 열매가 모여 달려요.',
      ja: 'くるぶしほどの高さで、楕円形の葉にはつやがあります。小さな鐘形の花のあとに赤い実がつきます。',
    },
  },
  'Viburnum opulus': {
    names: { en: 'Guelder rose', ja: 'セイヨウカンボク' },
    traits: ['deciduousShrub', 'whiteFlowers'],
    features: {
      en: 'A ring of large white florets surrounds each flat flower head. It has three-lobed leaves and translucent red berries.',
      ko: '편평한 꽃차례 둘레를 크고 흰 장식꽃이 둘러싸요. 잎은 세 갈래이고 열매는 맑은 붉은색이에요.',
      ja: '平らな花序を大きな白い装飾花が囲みます。葉は3つに裂け、実は透き通った赤色です。',
    },
  },
};
