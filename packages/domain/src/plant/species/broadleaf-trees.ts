import type { SpeciesNote } from '../note';

export const BROADLEAF_TREES: Record<string, SpeciesNote> = {
  'Acer palmatum': {
    names: { en: 'Japanese maple', ko: '단풍나무', ja: 'イロハモミジ' },
    traits: ['deciduousTree'],
    features: {
      en: 'A small tree whose hand-shaped leaves have five to seven slender, toothed lobes and turn scarlet in autumn.',
      ko: '손바닥 모양 잎이 5~7갈래로 깊게 갈라지고, 가을이면 붉게 물들어요.',
      ja: '手のひら形の葉が5〜7つに深く裂け、秋には鮮やかに紅葉します。',
    },
  },
  'Acer pseudoplatanus': {
    names: { en: 'Sycamore maple', ja: 'セイヨウカジカエデ' },
    traits: ['deciduousTree'],
    features: {
      en: 'A large tree with coarsely toothed, five-lobed leaves, hanging flower clusters and paired, winged seeds.',
      ko: '다섯 갈래 잎에 거친 톱니가 있고, 늘어진 꽃차례에 날개 달린 열매가 쌍으로 맺혀요.',
      ja: '5つに裂けた葉に粗い鋸歯があり、垂れ下がる花序に翼のある実が対になってつきます。',
    },
  },
  'Acer rubrum': {
    names: { en: 'Red maple', ja: 'アメリカハナノキ' },
    traits: ['deciduousTree', 'redFlowers'],
    features: {
      en: 'Tiny red flowers open before the leaves, which have three to five toothed lobes and pale undersides.',
      ko: '잎보다 먼저 작고 붉은 꽃이 피어요. 잎은 3~5갈래이고 뒷면이 희끗해요.',
      ja: '葉より先に小さな赤い花が咲きます。葉は3〜5つに裂け、裏は白っぽい色です。',
    },
  },
  'Acer saccharum': {
    names: { en: 'Sugar maple', ko: '설탕단풍', ja: 'サトウカエデ' },
    traits: ['deciduousTree'],
    features: {
      en: 'Its five-lobed leaves have rounded notches and few teeth, and turn gold and orange in autumn.',
      ko: '다섯 갈래 잎은 갈래 사이가 둥글고 톱니가 적으며, 가을에 노랑과 주황으로 물들어요.',
      ja: '5つに裂けた葉は切れ込みが丸く鋸歯が少なめで、秋には黄や橙に色づきます。',
    },
  },
  'Aesculus hippocastanum': {
    names: { en: 'Horse chestnut', ko: '가시칠엽수', ja: 'セイヨウトチノキ' },
    traits: ['deciduousTree', 'whiteFlowers'],
    features: {
      en: 'Five to seven large leaflets spread like fingers. Upright flower spikes are followed by glossy brown seeds in spiny husks.',
      ko: '작은잎 5~7장이 손가락처럼 펼쳐져요. 곧게 선 꽃차례가 지면 가시 돋친 껍질 속에 윤나는 갈색 씨가 여물어요.',
      ja: '5〜7枚の小葉が手のひら状に広がります。直立する花穂のあと、とげのある殻の中につやのある茶色の種ができます。',
    },
  },
  'Ailanthus altissima': {
    names: { en: 'Tree of heaven', ko: '가죽나무', ja: 'ニワウルシ' },
    traits: ['deciduousTree'],
    features: {
      en: 'A fast-growing tree with very long, feather-like leaves and dense bunches of twisted, winged seeds.',
      ko: '빨리 자라는 나무로, 깃꼴겹잎이 아주 길고 비틀린 날개 열매가 무더기로 달려요.',
      ja: '成長の速い木で、非常に長い羽状複葉をもち、ねじれた翼のある実が房になります。',
    },
  },
  'Albizia julibrissin': {
    names: { en: 'Silk tree', ko: '자귀나무', ja: 'ネムノキ' },
    traits: ['deciduousTree', 'pinkFlowers'],
    features: {
      en: 'Silky pink tufts bloom in summer above finely divided leaves that fold shut at night.',
      ko: '여름에 분홍 명주실 같은 꽃이 피고, 잘게 갈라진 잎은 밤이 되면 마주 접혀요.',
      ja: '夏に絹糸のような淡紅色の花が咲き、細かく分かれた葉は夜になると閉じます。',
    },
  },
  'Betula papyrifera': {
    names: { en: 'Paper birch', ja: 'アメリカシラカンバ' },
    traits: ['deciduousTree'],
    features: {
      en: 'A northern tree with chalk-white bark that peels in papery sheets, and oval, double-toothed leaves.',
      ko: '새하얀 껍질이 종이처럼 벗겨지는 북쪽 지방의 나무로, 달걀꼴 잎에 겹톱니가 있어요.',
      ja: '白い樹皮が紙のようにはがれる北国の木で、卵形の葉には重鋸歯があります。',
    },
  },
  'Betula pendula': {
    names: { en: 'Silver birch', ko: '자작나무', ja: 'オウシュウシラカンバ' },
    traits: ['deciduousTree'],
    features: {
      en: 'White bark with dark, diamond-shaped cracks, drooping twigs and small triangular leaves.',
      ko: '흰 껍질에 검은 마름모꼴 무늬가 생기고, 가는 가지에 작은 세모꼴 잎이 달려요.',
      ja: '白い樹皮に黒いひし形の割れ目が入り、垂れる小枝に小さな三角形の葉がつきます。',
    },
  },
  'Broussonetia papyrifera': {
    names: { en: 'Paper mulberry', ko: '꾸지나무', ja: 'カジノキ' },
    traits: ['deciduousTree'],
    features: {
      en: 'Its rough, downy leaves are often deeply lobed on young shoots. Female trees bear round orange-red fruit.',
      ko: '잎이 거칠고 털이 많으며 어린 가지에서는 깊게 갈라지곤 해요. 암나무에 둥근 주홍색 열매가 달려요.',
      ja: '葉はざらついて毛が多く、若い枝ではよく深く裂けます。雌株には丸い橙赤色の実がつきます。',
    },
  },
  'Castanea sativa': {
    names: { en: 'Sweet chestnut', ko: '유럽밤나무', ja: 'ヨーロッパグリ' },
    traits: ['deciduousTree'],
    features: {
      en: 'Long, saw-toothed leaves, creamy summer catkins and densely spiny burs. Old bark often spirals up the trunk.',
      ko: '긴 잎에 날카로운 톱니가 있고, 여름에 미색 꽃이삭이 핀 뒤 가시가 빽빽한 밤송이가 달려요.',
      ja: '細長い葉に鋭い鋸歯があり、夏にクリーム色の花穂をつけたあと、とげの密生したいがができます。',
    },
  },
  'Cornus florida': {
    names: { en: 'Flowering dogwood', ko: '꽃산딸나무', ja: 'ハナミズキ' },
    traits: ['deciduousTree', 'whiteFlowers'],
    features: {
      en: 'In spring, four notched white or pink bracts surround each tiny flower cluster. Glossy red fruit follows.',
      ko: '봄에 끝이 오목한 흰색이나 분홍색 포 네 장이 작은 꽃들을 감싸고, 가을에 붉은 열매가 익어요.',
      ja: '春、先のくぼんだ白や淡紅色の4枚の総苞が小さな花を囲み、秋には赤い実が熟します。',
    },
  },
  'Fagus grandifolia': {
    names: { en: 'American beech', ko: '미국너도밤나무', ja: 'アメリカブナ' },
    traits: ['deciduousTree'],
    features: {
      en: 'Smooth grey bark, long pointed buds, and leaves whose straight veins each end in a small tooth.',
      ko: '회색 껍질이 매끈하고 겨울눈이 길고 뾰족해요. 곧은 잎맥 끝마다 작은 톱니가 있어요.',
      ja: '灰色の樹皮はなめらかで冬芽は細長く、まっすぐな葉脈の先ごとに小さな鋸歯があります。',
    },
  },
  'Fagus sylvatica': {
    names: { en: 'European beech', ko: '유럽너도밤나무', ja: 'ヨーロッパブナ' },
    traits: ['deciduousTree'],
    features: {
      en: 'A tall tree with smooth grey bark, wavy-edged oval leaves and three-sided nuts in bristly husks.',
      ko: '매끈한 회색 껍질의 큰 나무로, 잎 가장자리가 물결치고 까슬한 깍정이 속에 세모진 열매가 들어 있어요.',
      ja: 'なめらかな灰色の樹皮をもつ高木で、葉の縁は波打ち、殻斗の中に三角の実が入ります。',
    },
  },
  'Ginkgo biloba': {
    names: { en: 'Ginkgo', ko: '은행나무', ja: 'イチョウ' },
    traits: ['deciduousTree'],
    features: {
      en: 'Fan-shaped leaves with forking veins turn clear yellow in autumn. Old trees often stand by temples.',
      ko: '부채꼴 잎이 가을에 샛노랗게 물들어요. 절 주변에서 오래된 나무를 자주 볼 수 있어요.',
      ja: '扇形の葉が秋に鮮やかな黄色になります。社寺の境内には古木がよく見られます。',
    },
  },
  'Liriodendron tulipifera': {
    names: { en: 'Tulip tree', ko: '백합나무', ja: 'ユリノキ' },
    traits: ['deciduousTree', 'yellowFlowers'],
    features: {
      en: 'A tall, straight tree with square-tipped leaves and cup-shaped, greenish-yellow flowers banded with orange.',
      ko: '곧고 높게 자라며 잎끝이 자른 듯 평평해요. 튤립을 닮은 황록색 꽃에 주황색 띠가 있어요.',
      ja: 'まっすぐ高く伸び、葉先は切り落としたような形です。黄緑色の杯形の花に橙色の帯が入ります。',
    },
  },
  'Melia azedarach': {
    names: { en: 'Chinaberry', ko: '멀구슬나무', ja: 'センダン' },
    traits: ['deciduousTree', 'purpleFlowers'],
    features: {
      en: 'Loose sprays of lilac flowers are followed by yellowish, bead-like fruit that hangs on through winter.',
      ko: '연보라색 꽃이 성기게 모여 피고, 구슬 같은 누런 열매가 겨우내 매달려 있어요.',
      ja: '淡紫色の花がまばらな房になって咲き、玉のような黄色い実が冬も枝に残ります。',
    },
  },
  'Morus alba': {
    names: { en: 'White mulberry', ko: '뽕나무', ja: 'マグワ' },
    traits: ['deciduousTree'],
    features: {
      en: 'Glossy, toothed leaves vary from oval to deeply lobed on one tree. The fruit ripens from white to dark purple.',
      ko: '윤나는 잎은 한 나무에서도 달걀꼴부터 깊게 갈라진 것까지 다양하고, 열매는 검자줏빛으로 익어요.',
      ja: 'つやのある葉は同じ木でも卵形から深く裂けるものまであり、実は白から黒紫色に熟します。',
    },
  },
  'Paulownia tomentosa': {
    names: { en: 'Princess tree', ko: '참오동나무', ja: 'キリ' },
    traits: ['deciduousTree', 'purpleFlowers'],
    features: {
      en: 'Upright clusters of lilac, trumpet-shaped flowers open in late spring. The downy, heart-shaped leaves are huge.',
      ko: '늦봄에 연보라색 통꽃이 곧게 선 꽃차례에 피어요. 털이 많은 심장꼴 잎이 아주 커요.',
      ja: '晩春に淡紫色の筒形の花が直立する花序に咲きます。毛の多いハート形の葉はとても大きくなります。',
    },
  },
  'Quercus robur': {
    names: { en: 'English oak', ko: '로부르참나무', ja: 'ヨーロッパナラ' },
    traits: ['deciduousTree'],
    features: {
      en: 'A broad, long-lived tree. Its round-lobed leaves have almost no stalk, while the acorns hang on long ones.',
      ko: '넓게 퍼지며 오래 사는 나무예요. 둥글게 갈라진 잎은 자루가 거의 없고 도토리는 긴 자루에 달려요.',
      ja: '枝を広げる長寿の木です。丸く切れ込む葉にはほとんど柄がなく、どんぐりは長い柄につきます。',
    },
  },
  'Quercus rubra': {
    names: { en: 'Northern red oak', ko: '루브라참나무', ja: 'アカガシワ' },
    traits: ['deciduousTree'],
    features: {
      en: 'Its leaves have pointed, bristle-tipped lobes, and its acorns sit in shallow, saucer-like cups.',
      ko: '잎 갈래 끝이 바늘처럼 뾰족하고, 도토리는 얕은 접시 모양 깍정이에 얹혀 있어요.',
      ja: '葉の裂片の先は針状にとがり、どんぐりは浅い皿形の殻斗にのります。',
    },
  },
  'Robinia pseudoacacia': {
    names: { en: 'Black locust', ko: '아까시나무', ja: 'ハリエンジュ' },
    traits: ['deciduousTree', 'whiteFlowers'],
    features: {
      en: 'Fragrant white pea flowers hang in clusters in late spring. The twigs carry paired thorns and rows of oval leaflets.',
      ko: '늦봄에 향기 짙은 흰 꽃이 송이로 늘어져요. 가지에 가시가 쌍으로 나고 타원형 작은잎이 줄지어 달려요.',
      ja: '晩春に香りのよい白い蝶形の花が房になって垂れます。枝には対のとげがあり、楕円形の小葉が並びます。',
    },
  },
  'Sorbus aucuparia': {
    names: { en: 'Rowan', ja: 'オウシュウナナカマド' },
    traits: ['deciduousTree', 'whiteFlowers'],
    features: {
      en: 'A slender mountain tree with feather-like leaves, flat heads of creamy flowers and bunches of scarlet berries.',
      ko: '산지에 자라는 나무로 잎은 깃꼴이에요. 흰 꽃이 편평하게 모여 피고 붉은 열매가 송이로 달려요.',
      ja: '山地に生える細身の木で、葉は羽状です。白い花が平らに集まって咲き、赤い実が房になります。',
    },
  },
};
