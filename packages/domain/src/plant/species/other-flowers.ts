import type { SpeciesNote } from '../note';

export const OTHER_FLOWERS: Record<string, SpeciesNote> = {
  'Aquilegia canadensis': {
    names: { en: 'Red columbine', ko: '캐나다매발톱', ja: 'カナダオダマキ' },
    traits: ['perennial', 'redFlowers'],
    features: {
      en: 'Nodding red and yellow flowers with five straight spurs hang over rocky woodland in spring.',
      ko: '봄에 바위 많은 숲에서, 곧은 꿀주머니가 다섯 개 달린 빨강과 노랑 꽃이 고개 숙여 피어요.',
      ja: '春の岩がちな林で、まっすぐな5本の距をもつ赤と黄の花がうつむいて咲きます。',
    },
  },
  'Arisaema triphyllum': {
    names: { en: 'Jack-in-the-pulpit' },
    traits: ['perennial', 'greenFlowers'],
    features: {
      en: 'A striped hood arches over a club-shaped spike beside three-part leaves. Red berries follow in a tight cluster.',
      ko: '세 갈래 잎 곁에서 줄무늬 덮개가 곤봉 모양 꽃차례를 감싸고, 가을에 붉은 열매가 빽빽이 달려요.',
      ja: '3小葉の葉のそばで、縞のある仏炎苞が棒状の花序を覆います。秋には赤い実が密につきます。',
    },
  },
  'Artemisia vulgaris': {
    names: { en: 'Common mugwort', ja: 'オウシュウヨモギ' },
    traits: ['perennial'],
    features: {
      en: 'An aromatic herb with reddish stems and deeply cut leaves that are dark above and white-felted beneath.',
      ko: '향이 있고 줄기는 붉은빛이 돌아요. 깊게 갈라진 잎은 앞면이 짙고 뒷면은 흰 솜털로 덮여 있어요.',
      ja: '香りがあり、茎は赤みを帯びます。深く裂けた葉は表が濃緑色で、裏は白い綿毛に覆われます。',
    },
  },
  'Arum maculatum': {
    names: { en: 'Lords-and-ladies' },
    traits: ['perennial', 'greenFlowers'],
    features: {
      en: 'Arrow-shaped leaves, often spotted, surround a pale hood with a purple spike. A stalk of orange-red berries follows.',
      ko: '화살촉 모양 잎 사이에서 연녹색 덮개가 자주색 꽃차례를 감싸고, 뒤에 주홍색 열매가 모여 달려요.',
      ja: '矢じり形の葉の間で淡緑色の仏炎苞が紫の花序を包み、のちに橙赤色の実が集まってつきます。',
    },
  },
  'Asclepias syriaca': {
    names: { en: 'Common milkweed', ja: 'オオトウワタ' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'Broad, paired leaves, milky sap and drooping balls of scented flowers. Its warty pods release silky seeds.',
      ko: '넓은 잎이 마주나고 향기로운 꽃이 공처럼 모여 피어요. 울퉁불퉁한 열매에서 명주실 달린 씨가 날려요.',
      ja: '幅広い葉が対生し、香りのある花が球状に咲きます。いぼのある実から絹毛のついた種が飛びます。',
    },
  },
  'Chamerion angustifolium': {
    names: { en: 'Fireweed', ko: '분홍바늘꽃', ja: 'ヤナギラン' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'Tall spikes of four-petalled flowers and willow-like leaves fill clearings and burned ground.',
      ko: '버들잎 같은 잎과 꽃잎이 네 장인 꽃이 달린 긴 꽃대가 숲속 빈터와 산불 난 자리를 가득 채워요.',
      ja: 'ヤナギに似た葉と4弁花の長い穂が、伐採地や山火事の跡を埋めつくします。',
    },
  },
  'Colchicum autumnale': {
    names: { en: 'Autumn crocus', ko: '콜키쿰', ja: 'イヌサフラン' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'Goblet-shaped flowers with six stamens rise leafless in autumn. The broad, glossy leaves come in spring.',
      ko: '가을에 잎 없이 수술이 여섯 개인 술잔 모양 꽃만 올라오고, 넓고 윤나는 잎은 봄에 나요.',
      ja: '秋に葉のないまま、雄しべが6本の杯形の花が咲きます。幅広くつやのある葉は春に出ます。',
    },
  },
  'Cypripedium acaule': {
    names: { en: 'Pink lady’s slipper' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'An orchid of acid woods, with two pleated leaves at ground level and a single veined pouch.',
      ko: '산성 토양의 숲에 자라는 난초로, 주름진 잎 두 장 사이에서 주머니 모양 꽃이 하나 피어요.',
      ja: '酸性土の林に生えるランで、ひだのある2枚の葉の間から袋状の花を1輪咲かせます。',
    },
  },
  'Drosera rotundifolia': {
    names: { en: 'Round-leaved sundew', ko: '끈끈이주걱', ja: 'モウセンゴケ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A tiny bog plant whose round leaves trap insects on red hairs tipped with sticky drops.',
      ko: '습지의 작은 풀로, 둥근 잎에 난 붉은 털 끝의 끈끈한 방울로 벌레를 잡아요.',
      ja: '湿原の小さな草で、丸い葉の赤い腺毛から粘液を出して虫を捕らえます。',
    },
  },
  'Echinacea purpurea': {
    names: { en: 'Purple coneflower', ko: '자주천인국', ja: 'ムラサキバレンギク' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'Drooping pink-purple rays surround a bristly, copper-coloured cone on a stiff, rough stem.',
      ko: '뻣뻣한 줄기 끝에서 까슬하게 솟은 구릿빛 가운데를 분홍 꽃잎이 처지듯 둘러싸요.',
      ja: '硬い茎の先で、いが状に盛り上がる銅色の中心を、紅紫色の花びらが垂れ気味に囲みます。',
    },
  },
  'Galium aparine': {
    names: { en: 'Cleavers', ja: 'シラホシムグラ' },
    traits: ['annual', 'whiteFlowers'],
    features: {
      en: 'Weak square stems, whorls of narrow leaves and small round burs all cling with tiny hooks.',
      ko: '네모진 줄기와 돌려난 좁은 잎, 둥근 열매에 모두 잔갈고리가 있어 옷에 잘 달라붙어요.',
      ja: '四角い茎、輪生する細い葉、丸い実のすべてに小さなかぎがあり、服によくつきます。',
    },
  },
  'Geranium robertianum': {
    names: { en: 'Herb Robert', ja: 'ヒメフウロ' },
    traits: ['annual', 'pinkFlowers'],
    features: {
      en: 'A strong-smelling plant of shady rocks, with hairy red stems, lacy leaves and small, striped flowers.',
      ko: '그늘진 바위틈에 자라며 냄새가 강해요. 붉은 줄기에 털이 많고 줄무늬 있는 작은 꽃이 피어요.',
      ja: '日陰の岩場に生え、強いにおいがあります。赤い茎に毛が多く、筋のある小さな花が咲きます。',
    },
  },
  'Lamium amplexicaule': {
    names: { en: 'Henbit', ko: '광대나물', ja: 'ホトケノザ' },
    traits: ['annual', 'pinkFlowers'],
    features: {
      en: 'Round, scalloped leaves circle the stem like collars, with slender, lipped flowers standing up from them.',
      ko: '둥근 잎이 옷깃처럼 줄기를 둘러싸고, 그 위로 가늘고 긴 입술 모양 꽃이 솟아요.',
      ja: '丸い葉が台座のように茎を囲み、その上に細長い唇形の花が立ち上がります。',
    },
  },
  'Lilium martagon': {
    names: { en: 'Martagon lily', ja: 'マルタゴンリリー' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'Spotted flowers with tightly rolled-back petals nod on a tall stem above whorls of leaves.',
      ko: '잎이 돌려난 큰 줄기에, 점박이 꽃잎이 뒤로 동그랗게 말린 꽃이 고개 숙여 피어요.',
      ja: '葉が輪生する高い茎に、斑点のある花びらが強く反り返った花がうつむいて咲きます。',
    },
  },
  'Lycoris radiata': {
    names: { en: 'Red spider lily', ko: '석산', ja: 'ヒガンバナ' },
    traits: ['perennial', 'redFlowers'],
    features: {
      en: 'Scarlet flowers with curled petals and long stamens open on bare stalks in early autumn. The leaves come later.',
      ko: '초가을에 잎 없는 꽃대 끝에서 꽃잎이 말리고 수술이 긴 붉은 꽃이 피어요. 잎은 꽃이 진 뒤에 나요.',
      ja: '初秋、葉のない花茎の先に、花びらが反り雄しべの長い赤い花が咲きます。葉は花のあとに出ます。',
    },
  },
  'Malva sylvestris': {
    names: { en: 'Common mallow', ko: '당아욱', ja: 'ウスベニアオイ' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'Five notched petals with dark stripes open among rounded, shallowly lobed leaves.',
      ko: '둥글고 얕게 갈라진 잎 사이에서, 짙은 줄무늬가 있고 끝이 오목한 꽃잎 다섯 장이 벌어져요.',
      ja: '丸く浅く裂けた葉の間で、濃い筋があり先のくぼんだ5枚の花びらが開きます。',
    },
  },
  'Paris quadrifolia': {
    names: { en: 'Herb Paris' },
    traits: ['perennial', 'greenFlowers'],
    features: {
      en: 'Four broad leaves form a cross beneath one spidery flower, which becomes a single black berry.',
      ko: '넓은 잎 네 장이 십자로 돌려나고, 그 위에 가느다란 꽃이 하나 핀 뒤 검은 열매가 한 알 맺혀요.',
      ja: '幅広い4枚の葉が十字に輪生し、その上に細い花が1輪咲いて、黒い実を1つ結びます。',
    },
  },
  'Plantago lanceolata': {
    names: { en: 'Ribwort plantain', ko: '창질경이', ja: 'ヘラオオバコ' },
    traits: ['perennial'],
    features: {
      en: 'Narrow, ribbed leaves form a rosette. Each wiry stalk ends in a short brown head ringed with pale stamens.',
      ko: '세로맥이 뚜렷한 좁은 잎이 모여나고, 가는 꽃대 끝의 짧은 갈색 이삭을 흰 수술이 고리처럼 둘러요.',
      ja: '縦の脈が目立つ細い葉が根元に集まり、花茎の先の短い褐色の穂を白い雄しべが輪のように囲みます。',
    },
  },
  'Silene dioica': {
    names: { en: 'Red campion', ja: 'アケボノセンノウ' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'A downy plant of woodland edges, with paired leaves and five deeply notched, rose-pink petals.',
      ko: '숲 가장자리에 자라며 잔털이 많아요. 잎은 마주나고 진분홍 꽃잎 다섯 장이 깊게 갈라져요.',
      ja: '林縁に生え、軟毛に覆われます。葉は対生し、紅色の5枚の花びらは深く切れ込みます。',
    },
  },
  'Trifolium pratense': {
    names: { en: 'Red clover', ko: '붉은토끼풀', ja: 'ムラサキツメクサ' },
    traits: ['perennial', 'pinkFlowers'],
    features: {
      en: 'Round, rose-purple heads sit directly on a pair of leaves. Each leaflet usually has a pale crescent.',
      ko: '둥근 홍자색 꽃송이 바로 밑에 잎이 붙어 있고, 작은잎에는 대개 흰 무늬가 있어요.',
      ja: '丸い紅紫色の花序のすぐ下に葉がつき、小葉にはふつう白っぽい模様があります。',
    },
  },
  'Urtica dioica': {
    names: { en: 'Stinging nettle', ko: '서양쐐기풀', ja: 'セイヨウイラクサ' },
    traits: ['perennial', 'greenFlowers'],
    features: {
      en: 'Square stems and paired, coarsely toothed leaves bristle with stinging hairs. Tiny flowers hang in tassels.',
      ko: '네모진 줄기와 거친 톱니가 있는 마주난 잎에 쏘는 털이 많고, 잔꽃이 술처럼 늘어져요.',
      ja: '四角い茎と粗い鋸歯のある対生の葉に刺毛が多く、小花が房状に垂れます。',
    },
  },
  'Veratrum viride': {
    names: { en: 'Green false hellebore' },
    traits: ['perennial', 'greenFlowers'],
    features: {
      en: 'Large, strongly pleated leaves spiral up a stout stem in wet ground, under drooping branches of starry flowers.',
      ko: '습한 땅에서 세로 주름이 깊은 큰 잎이 굵은 줄기를 감싸며 나고, 별 모양 녹색 꽃이 모여 피어요.',
      ja: '湿った場所で、縦ひだの深い大きな葉が太い茎を抱いてつき、星形の緑の花が集まって咲きます。',
    },
  },
};
