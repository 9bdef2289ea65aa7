import type { SpeciesNote } from '../note';

export const CLIMBERS: Record<string, SpeciesNote> = {
  'Ampelopsis brevipedunculata': {
    names: { en: 'Porcelain berry', ko: '개머루', ja: 'ノブドウ' },
    traits: ['climber'],
    features: {
      en: 'A tendril climber with grape-like leaves and speckled berries in turquoise, lilac and blue.',
      ko: '덩굴손으로 감아 오르며 잎이 포도 잎을 닮았어요. 점박이 열매가 청록, 보라, 파랑으로 물들어요.',
      ja: '巻きひげで登り、葉はブドウに似ます。斑点のある実が青緑や紫、青に色づきます。',
    },
  },
  'Calystegia sepium': {
    names: { en: 'Hedge bindweed', ko: '큰메꽃', ja: 'ヒロハヒルガオ' },
    traits: ['climber', 'whiteFlowers'],
    features: {
      en: 'A twining plant with arrow-shaped leaves and large white or pale pink trumpet flowers.',
      ko: '다른 물체를 감아 오르며, 화살촉 모양 잎 사이로 흰색이나 연분홍 큰 나팔 모양 꽃이 피어요.',
      ja: 'ほかの物に巻きつき、矢じり形の葉の間に白や淡紅色の大きな漏斗形の花を咲かせます。',
    },
  },
  'Celastrus orbiculatus': {
    names: { en: 'Oriental bittersweet', ko: '노박덩굴', ja: 'ツルウメモドキ' },
    traits: ['climber'],
    features: {
      en: 'A woody twiner with rounded leaves. Its yellow capsules split in three to show orange-red seeds.',
      ko: '잎이 둥근 덩굴나무로, 노란 열매가 세 갈래로 벌어지면 주홍색 씨가 드러나요.',
      ja: '丸い葉をもつつる性の木で、黄色い実が3つに割れると橙赤色の種が現れます。',
    },
  },
  'Clematis terniflora': {
    names: { en: 'Sweet autumn clematis', ko: '참으아리', ja: 'センニンソウ' },
    traits: ['climber', 'whiteFlowers'],
    features: {
      en: 'Fragrant, cross-shaped white flowers cover it in late summer, followed by seeds with feathery tails.',
      ko: '늦여름에 향기로운 십자 모양 흰 꽃이 덩굴을 뒤덮고, 씨에는 깃털 같은 꼬리가 달려요.',
      ja: '晩夏に香りのよい十字形の白い花がつるを覆い、実には羽毛のような毛がつきます。',
    },
  },
  'Hedera helix': {
    names: { en: 'English ivy', ko: '아이비', ja: 'セイヨウキヅタ' },
    traits: ['climber'],
    features: {
      en: 'An evergreen that clings by small roots. Its glossy leaves are lobed, except on flowering shoots.',
      ko: '공기뿌리로 달라붙어 오르는 늘푸른 덩굴이에요. 윤나는 잎은 갈라지지만 꽃 피는 가지에서는 밋밋해요.',
      ja: '気根で張りつく常緑のつるです。つやのある葉は切れ込みますが、花のつく枝では裂けません。',
    },
  },
  'Lonicera japonica': {
    names: { en: 'Japanese honeysuckle', ko: '인동덩굴', ja: 'スイカズラ' },
    traits: ['climber', 'whiteFlowers'],
    features: {
      en: 'A twiner with pairs of fragrant, two-lipped flowers that open white and age to yellow.',
      ko: '향기로운 입술 모양 꽃이 두 송이씩 달리며, 희게 피었다가 노랗게 변해요.',
      ja: '香りのよい唇形の花が2つずつつき、白く咲いてから黄色に変わります。',
    },
  },
  'Parthenocissus quinquefolia': {
    names: { en: 'Virginia creeper', ko: '미국담쟁이덩굴', ja: 'アメリカヅタ' },
    traits: ['climber'],
    features: {
      en: 'It climbs with adhesive pads. Five leaflets spread from one point and turn deep red in autumn.',
      ko: '빨판으로 붙어 올라요. 작은잎 다섯 장이 한 점에서 펼쳐지고 가을에 짙붉게 물들어요.',
      ja: '吸盤で張りついて登ります。5枚の小葉が1点から広がり、秋には深紅に色づきます。',
    },
  },
  'Persicaria perfoliata': {
    names: { en: 'Mile-a-minute vine', ko: '며느리배꼽', ja: 'イシミカワ' },
    traits: ['climber'],
    features: {
      en: 'A barbed annual vine with triangular leaves and metallic blue fruit set on round, saucer-like bracts.',
      ko: '갈고리 가시가 있는 한해살이 덩굴로, 잎은 세모꼴이고 둥근 접시 같은 포 위에 남색 열매가 얹혀요.',
      ja: '逆向きのとげがある一年生のつるで、葉は三角形です。丸い皿のような苞の上に藍色の実がのります。',
    },
  },
  'Pueraria montana': {
    names: { en: 'Kudzu', ko: '칡', ja: 'クズ' },
    traits: ['climber', 'purpleFlowers'],
    features: {
      en: 'A vigorous, hairy vine with large three-part leaves and upright spikes of grape-scented flowers.',
      ko: '털이 많고 왕성하게 뻗는 덩굴로, 넓은 잎이 세 장씩 달리고 달콤한 향의 자주색 꽃이 곧게 서요.',
      ja: '毛が多く勢いよく伸びるつるで、大きな小葉が3枚ずつつき、甘い香りの紅紫色の花穂を立てます。',
    },
  },
  'Solanum dulcamara': {
    names: { en: 'Bittersweet nightshade' },
    traits: ['climber', 'purpleFlowers'],
    features: {
      en: 'A scrambler whose swept-back purple petals surround a yellow cone. Its egg-shaped berries ripen red.',
      ko: '뒤로 젖혀진 보라색 꽃잎 가운데 노란 수술이 뾰족하게 모여요. 달걀꼴 열매는 붉게 익어요.',
      ja: '反り返った紫の花びらの中心に黄色い雄しべが突き出ます。卵形の実は赤く熟します。',
    },
  },
  'Toxicodendron radicans': {
    names: { en: 'Poison ivy' },
    traits: ['climber'],
    features: {
      en: 'Its pointed leaflets grow in threes, the middle one on a longer stalk. Old stems look like hairy ropes.',
      ko: '뾰족한 작은잎이 세 장씩 달리고 가운데 잎의 자루가 더 길어요. 묵은 줄기는 털 난 밧줄처럼 보여요.',
      ja: 'とがった小葉が3枚ずつつき、中央の1枚は柄が長めです。古いつるは毛の生えた綱のように見えます。',
    },
  },
  'Vinca minor': {
    names: { en: 'Lesser periwinkle', ja: 'ヒメツルニチニチソウ' },
    traits: ['perennial', 'blueFlowers'],
    features: {
      en: 'Trailing stems carpet the ground with glossy evergreen leaves and violet-blue, pinwheel-shaped flowers.',
      ko: '윤나는 늘푸른 잎이 달린 줄기가 땅을 덮고, 바람개비 모양 청보라색 꽃이 피어요.',
      ja: 'つやのある常緑の葉をつけた茎が地面を覆い、風車形の青紫色の花が咲きます。',
    },
  },
};
