import type { SpeciesNote } from '../note';

export const CONIFERS_AND_FERNS: Record<string, SpeciesNote> = {
  'Adiantum pedatum': {
    names: { en: 'Northern maidenhair fern', ko: '공작고사리', ja: 'クジャクシダ' },
    traits: ['fern'],
    features: {
      en: 'Delicate fronds spread in a flat fan on top of wiry, glossy black stalks.',
      ko: '윤나는 검고 가는 잎자루 끝에서 여린 잎이 공작 꼬리처럼 펼쳐져요.',
      ja: 'つやのある黒く細い柄の先に、繊細な葉がクジャクの尾のように広がります。',
    },
  },
  'Asplenium trichomanes': {
    names: { en: 'Maidenhair spleenwort', ko: '차꼬리고사리', ja: 'チャセンシダ' },
    traits: ['fern'],
    features: {
      en: 'A small fern of rock crevices, with pairs of rounded leaflets along a dark midrib.',
      ko: '바위틈에 자라는 작은 고사리로, 검은 잎줄기를 따라 둥근 잎조각이 마주 달려요.',
      ja: '岩の割れ目に生える小さなシダで、黒っぽい軸に丸い羽片が対になって並びます。',
    },
  },
  'Equisetum arvense': {
    names: { en: 'Field horsetail', ko: '쇠뜨기', ja: 'スギナ' },
    traits: ['perennial'],
    features: {
      en: 'Pale, cone-tipped spore stalks rise in spring, followed by jointed green stems with whorls of thin branches.',
      ko: '봄에 붓 같은 연갈색 홀씨줄기가 먼저 올라오고, 뒤이어 마디마다 가는 가지가 돌려난 녹색 줄기가 자라요.',
      ja: '春にツクシと呼ばれる胞子茎が出たあと、節ごとに細い枝を輪生する緑の茎が伸びます。',
    },
  },
  'Equisetum hyemale': {
    names: { en: 'Rough horsetail', ko: '속새', ja: 'トクサ' },
    traits: ['perennial'],
    features: {
      en: 'Rough, hollow evergreen stems stand unbranched in damp ground, with dark bands at the joints.',
      ko: '습한 땅에 거칠고 속이 빈 늘푸른 줄기가 가지 없이 곧게 서고, 마디마다 검은 띠가 있어요.',
      ja: '湿った場所に、ざらつく中空の常緑の茎が枝分かれせずに立ち、節には黒い帯があります。',
    },
  },
  'Juniperus communis': {
    names: { en: 'Common juniper', ko: '두송', ja: 'セイヨウネズ' },
    traits: ['evergreenShrub'],
    features: {
      en: 'Prickly needles grow in threes, each with a white band. The berry-like cones ripen to a dusty blue.',
      ko: '흰 줄이 있는 날카로운 바늘잎이 세 개씩 돌려나고, 둥근 열매는 분을 바른 듯한 남색으로 익어요.',
      ja: '白い筋のある鋭い針葉が3本ずつ輪生し、丸い球果は粉をふいた青色に熟します。',
    },
  },
  'Larix decidua': {
    names: { en: 'European larch', ko: '유럽잎갈나무', ja: 'ヨーロッパカラマツ' },
    traits: ['deciduousTree'],
    features: {
      en: 'A conifer of high slopes whose soft, tufted needles turn gold and fall in autumn.',
      ko: '높은 산비탈의 침엽수로, 다발로 난 부드러운 잎이 가을에 금빛으로 물들었다가 떨어져요.',
      ja: '高い山の斜面に生える針葉樹で、束になった柔らかい葉は秋に黄金色になって落ちます。',
    },
  },
  'Lycopodium clavatum': {
    names: { en: 'Running clubmoss', ko: '석송', ja: 'ヒカゲノカズラ' },
    traits: ['perennial'],
    features: {
      en: 'Long stems covered in tiny, hair-tipped leaves creep over the ground and send up stalked spore cones.',
      ko: '잔잎으로 빽빽이 덮인 줄기가 땅 위로 길게 뻗고, 자루 끝에 홀씨 이삭이 곧게 서요.',
      ja: '細かい葉に覆われた茎が地面を長くはい、柄の先に胞子の穂を立てます。',
    },
  },
  'Matteuccia struthiopteris': {
    names: { en: 'Ostrich fern', ko: '청나래고사리', ja: 'クサソテツ' },
    traits: ['fern'],
    features: {
      en: 'Tall, plume-like fronds form a vase around shorter brown spore fronds in damp woods.',
      ko: '습한 숲에서 큰 깃털 같은 잎이 깔때기 모양으로 모여나고, 가운데에 짧은 갈색 홀씨잎이 서요.',
      ja: '湿った林で大きな羽のような葉が漏斗状に集まり、中央に短い褐色の胞子葉が立ちます。',
    },
  },
  'Osmundastrum cinnamomeum': {
    names: { en: 'Cinnamon fern', ko: '꿩고비', ja: 'ヤマドリゼンマイ' },
    traits: ['fern'],
    features: {
      en: 'Upright, cinnamon-coloured spore fronds stand inside a ring of tall green ones in wet ground.',
      ko: '습지에서 둥글게 모여난 녹색 잎 한가운데에 적갈색 홀씨잎이 곧게 서요.',
      ja: '湿地で輪になった緑の葉の中心に、赤褐色の胞子葉がまっすぐ立ちます。',
    },
  },
  'Picea abies': {
    names: { en: 'Norway spruce', ko: '독일가문비', ja: 'ドイツトウヒ' },
    traits: ['evergreenTree'],
    features: {
      en: 'A tall, conical tree with sharp four-sided needles, drooping side shoots and long hanging cones.',
      ko: '원뿔꼴로 높게 자라요. 바늘잎은 네모지고, 처진 잔가지에 긴 솔방울이 아래로 매달려요.',
      ja: '円錐形の高木です。針葉は断面が四角く、垂れた小枝に長い球果がぶら下がります。',
    },
  },
  'Pinus ponderosa': {
    names: { en: 'Ponderosa pine', ko: '폰데로사소나무', ja: 'ポンデローサマツ' },
    traits: ['evergreenTree'],
    features: {
      en: 'Long needles grow mostly in threes, and old trunks have orange bark that flakes like puzzle pieces.',
      ko: '긴 잎이 주로 세 개씩 모여나고, 늙은 줄기의 주황빛 껍질은 퍼즐 조각처럼 벗겨져요.',
      ja: '長い葉がふつう3本ずつ束になり、老木の橙色の樹皮はパズルのようにはがれます。',
    },
  },
  'Pinus rigida': {
    names: { en: 'Pitch pine', ko: '리기다소나무', ja: 'リギダマツ' },
    traits: ['evergreenTree'],
    features: {
      en: 'Stiff, twisted needles grow in threes, and tufts of them often sprout straight from the trunk.',
      ko: '뻣뻣하고 비틀린 잎이 세 개씩 모여나며, 굵은 줄기에서도 잎 다발이 곧잘 돋아요.',
      ja: '硬くねじれた葉が3本ずつ束になり、幹からも直接よく葉が出ます。',
    },
  },
  'Pinus strobus': {
    names: { en: 'Eastern white pine', ko: '스트로브잣나무', ja: 'ストローブマツ' },
    traits: ['evergreenTree'],
    features: {
      en: 'Soft, blue-green needles grow in fives on tiered branches, with long, slightly curved cones.',
      ko: '층층이 뻗은 가지에 부드러운 청록색 잎이 다섯 개씩 모여나고, 솔방울은 길고 살짝 굽어요.',
      ja: '段になった枝に柔らかい青緑色の葉が5本ずつつき、球果は細長く少し曲がります。',
    },
  },
  'Pinus sylvestris': {
    names: { en: 'Scots pine', ko: '구주소나무', ja: 'ヨーロッパアカマツ' },
    traits: ['evergreenTree'],
    features: {
      en: 'Twisted, blue-green needles grow in pairs, and the upper trunk has flaky orange bark.',
      ko: '비틀린 청록색 잎이 두 개씩 모여나고, 줄기 윗부분의 주황빛 껍질이 얇게 벗겨져요.',
      ja: 'ねじれた青緑色の葉が2本ずつつき、幹の上部は橙色の樹皮が薄くはがれます。',
    },
  },
  'Polystichum munitum': {
    names: { en: 'Western sword fern' },
    traits: ['fern'],
    features: {
      en: 'A large evergreen fern. Each leathery leaflet has a small lobe at its base, like a sword hilt.',
      ko: '큰 늘푸른 고사리로, 가죽질 잎조각마다 밑부분에 귀 같은 돌기가 있어요.',
      ja: '大型の常緑のシダで、革質の羽片の付け根に耳のような突起があります。',
    },
  },
  'Pseudotsuga menziesii': {
    names: { en: 'Douglas fir', ko: '미송', ja: 'ベイマツ' },
    traits: ['evergreenTree'],
    features: {
      en: 'A very tall conifer with soft, flat needles. Three-pronged bracts stick out between the cone scales.',
      ko: '아주 높게 자라는 침엽수로 잎이 부드럽고 납작해요. 솔방울 비늘 사이로 세 갈래 포가 삐져나와요.',
      ja: '非常に高くなる針葉樹で、葉は柔らかく平たい形です。球果の鱗片の間から3つに裂けた苞が突き出ます。',
    },
  },
  'Pteridium aquilinum': {
    names: { en: 'Bracken', ko: '고사리', ja: 'ワラビ' },
    traits: ['fern'],
    features: {
      en: 'Large triangular fronds rise one by one from creeping underground stems and can cover sunny slopes.',
      ko: '땅속줄기에서 큰 세모꼴 잎이 하나씩 올라와 볕 드는 비탈을 뒤덮어요.',
      ja: '地下茎から大きな三角形の葉を1本ずつ出し、日当たりのよい斜面に群生します。',
    },
  },
  'Taxus baccata': {
    names: { en: 'European yew', ko: '서양주목', ja: 'ヨーロッパイチイ' },
    traits: ['evergreenTree'],
    features: {
      en: 'Flat, dark green needles lie in two rows, and each seed sits in a fleshy red cup.',
      ko: '납작한 진녹색 잎이 두 줄로 늘어서고, 씨는 컵 모양의 붉은 살에 싸여 있어요.',
      ja: '平たい濃緑色の葉が2列に並び、種は赤い杯形の仮種皮に包まれます。',
    },
  },
  'Tsuga canadensis': {
    names: { en: 'Eastern hemlock', ko: '캐나다솔송나무', ja: 'カナダツガ' },
    traits: ['evergreenTree'],
    features: {
      en: 'A tree of cool ravines, with tiny cones and short, flat needles that have two white lines beneath.',
      ko: '서늘한 골짜기에 자라요. 짧고 납작한 잎 뒷면에 흰 줄이 두 개 있고 솔방울이 아주 작아요.',
      ja: '涼しい谷に生えます。短く平たい葉の裏に2本の白い線があり、球果はごく小さめです。',
    },
  },
};
