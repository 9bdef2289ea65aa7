import type { SpeciesNote } from '../note';

export const YELLOW_FLOWERS: Record<string, SpeciesNote> = {
  'Caltha palustris': {
    names: { en: 'Marsh marigold', ko: '동의나물', ja: 'リュウキンカ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'Shiny golden cups and glossy, kidney-shaped leaves grow in clumps by springs and streams.',
      ko: '샘터와 물가에 모여 자라요. 콩팥 모양 잎에 윤기가 있고 금빛 꽃이 반짝여요.',
      ja: '湧き水や沢のそばに株をつくります。腎臓形の葉にはつやがあり、金色の花が輝きます。',
    },
  },
  'Chelidonium majus': {
    names: { en: 'Greater celandine', ko: '애기똥풀', ja: 'クサノオウ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A soft, grey-green herb with round-lobed leaves, four-petalled flowers and bright orange-yellow sap.',
      ko: '분을 바른 듯한 잎이 둥글게 갈라지고 꽃잎은 네 장이에요. 줄기 속에 진노랑 즙이 들어 있어요.',
      ja: '白みを帯びた葉は丸く切れ込み、花びらは4枚です。茎には橙黄色の汁があります。',
    },
  },
  'Erythronium americanum': {
    names: { en: 'Yellow trout lily', ja: 'アメリカカタクリ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'One nodding flower with swept-back petals rises between two brown-mottled leaves in early spring.',
      ko: '이른 봄, 갈색 얼룩이 있는 잎 두 장 사이에서 꽃잎이 뒤로 젖혀진 꽃이 고개 숙여 피어요.',
      ja: '早春、褐色のまだら模様がある2枚の葉の間から、花びらの反り返った花がうつむいて咲きます。',
    },
  },
  'Eschscholzia californica': {
    names: { en: 'California poppy', ko: '금영화', ja: 'ハナビシソウ' },
    traits: ['perennial', 'orangeFlowers'],
    features: {
      en: 'Silky, four-petalled cups open in sunshine above finely cut, blue-green leaves.',
      ko: '잘게 갈라진 청록색 잎 위에서 비단결 같은 꽃잎 네 장이 햇빛을 받으면 벌어져요.',
      ja: '細かく裂けた青緑色の葉の上で、絹のような4枚の花びらが日を受けて開きます。',
    },
  },
  'Ficaria verna': {
    names: { en: 'Lesser celandine', ja: 'ヒメリュウキンカ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'Glossy stars of eight to twelve petals open in early spring over mats of heart-shaped leaves.',
      ko: '이른 봄, 땅을 덮은 심장꼴 잎 위로 꽃잎이 8~12장인 윤나는 꽃이 피어요.',
      ja: '早春、地面を覆うハート形の葉の上に、花びらが8〜12枚のつやのある花が咲きます。',
    },
  },
  'Helianthus tuberosus': {
    names: { en: 'Jerusalem artichoke', ko: '뚱딴지', ja: 'キクイモ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'Rough, hairy stems grow above head height and bear small sunflowers in autumn.',
      ko: '거친 털이 난 줄기가 사람 키보다 높게 자라고, 가을에 작은 해바라기 같은 꽃이 피어요.',
      ja: 'ざらつく茎が人の背より高く伸び、秋に小さなヒマワリのような花を咲かせます。',
    },
  },
  'Hemerocallis fulva': {
    names: { en: 'Orange daylily', ko: '원추리' },
    traits: ['perennial', 'orangeFlowers'],
    features: {
      en: 'Tall, leafless stalks rise from arching, strap-shaped leaves. Each trumpet flower lasts a single day.',
      ko: '휘어진 긴 잎 사이에서 꽃대가 높이 올라와요. 나팔 모양 꽃은 한 송이가 하루만 피어요.',
      ja: '弓なりの細長い葉の間から花茎が高く伸びます。ラッパ形の花は1日でしぼみます。',
    },
  },
  'Hypericum perforatum': {
    names: { en: 'Common St John’s wort', ko: '서양고추나물', ja: 'セイヨウオトギリ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'Its starry flowers have tufts of stamens and black-dotted edges. The paired leaves show clear dots against the light.',
      ko: '수술이 많은 별 모양 꽃의 가장자리에 검은 점이 있고, 마주난 잎에는 빛이 비치는 잔점이 있어요.',
      ja: '雄しべの多い星形の花は縁に黒点があり、対生する葉には光を通す細かい点があります。',
    },
  },
  'Impatiens capensis': {
    names: { en: 'Orange jewelweed', ja: 'アカボシツリフネ' },
    traits: ['annual', 'orangeFlowers'],
    features: {
      en: 'Spotted, spurred flowers dangle from watery stems in damp shade. Ripe pods burst and fling their seeds.',
      ko: '습한 그늘에서 꿀주머니가 달린 점박이 꽃이 매달려 피고, 익은 열매는 터지며 씨를 튕겨 내요.',
      ja: '湿った日陰で、距のある斑点模様の花がぶら下がります。熟した実ははじけて種を飛ばします。',
    },
  },
  'Impatiens noli-tangere': {
    names: { en: 'Touch-me-not balsam', ko: '노랑물봉선', ja: 'キツリフネ' },
    traits: ['annual', 'yellowFlowers'],
    features: {
      en: 'Pale yellow flowers with a curved spur hang under the leaves on thread-like stalks beside mountain streams.',
      ko: '산골 물가에서 꿀주머니가 굽은 연노랑 꽃이 가는 자루에 매달려 잎 아래에 피어요.',
      ja: '山の沢沿いで、距の曲がった淡黄色の花が細い柄で葉の下につり下がります。',
    },
  },
  'Iris pseudacorus': {
    names: { en: 'Yellow iris', ko: '노랑꽃창포', ja: 'キショウブ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A waterside iris with sword-shaped leaves and large flowers whose three drooping petals are marked with brown.',
      ko: '물가에 자라며 잎은 칼 모양이에요. 아래로 처진 큰 꽃잎 세 장에 갈색 무늬가 있어요.',
      ja: '水辺に生え、葉は剣形です。垂れ下がる3枚の大きな花びらに褐色の模様があります。',
    },
  },
  'Lotus corniculatus': {
    names: { en: 'Bird’s-foot trefoil', ko: '서양벌노랑이', ja: 'セイヨウミヤコグサ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A low grassland plant with clusters of pea flowers and slim pods that spread like a bird’s toes.',
      ko: '풀밭에 낮게 자라요. 나비 모양 꽃이 모여 피고 가는 꼬투리가 새 발가락처럼 펼쳐져요.',
      ja: '草地の低い草です。蝶形の花が集まって咲き、細いさやが鳥の足のように広がります。',
    },
  },
  'Narcissus pseudonarcissus': {
    names: { en: 'Wild daffodil', ko: '나팔수선화', ja: 'ラッパズイセン' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A spring bulb with narrow grey-green leaves and a deep yellow trumpet framed by six paler petals.',
      ko: '봄에 좁은 회녹색 잎 사이에서 피어요. 진노랑 나팔을 옅은 색 꽃잎 여섯 장이 둘러싸요.',
      ja: '春、細い灰緑色の葉の間に咲きます。濃い黄色のラッパを淡い色の6枚の花びらが囲みます。',
    },
  },
  'Oenothera biennis': {
    names: { en: 'Common evening primrose', ko: '달맞이꽃', ja: 'メマツヨイグサ' },
    traits: ['biennial', 'yellowFlowers'],
    features: {
      en: 'Four-petalled, lemon-yellow flowers open at dusk on a tall, leafy spike and fade the next day.',
      ko: '곧고 큰 줄기에서 꽃잎이 네 장인 노란 꽃이 해 질 녘에 피었다가 이튿날 시들어요.',
      ja: '高く伸びた茎に黄色い4弁花が夕方開き、翌日にはしぼみます。',
    },
  },
  'Oxalis corniculata': {
    names: { en: 'Creeping wood sorrel', ko: '괭이밥', ja: 'カタバミ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A creeping plant with three heart-shaped leaflets that fold at night, small flowers and upright pods.',
      ko: '땅을 기며 자라요. 심장꼴 작은잎 세 장은 밤에 접히고, 작은 꽃이 진 뒤 열매가 곧게 서요.',
      ja: '地をはう草です。ハート形の3枚の小葉は夜に閉じ、小さな花のあとに実が直立します。',
    },
  },
  'Potentilla indica': {
    names: { en: 'Mock strawberry', ko: '뱀딸기', ja: 'ヤブヘビイチゴ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A creeper with three-part leaves, yellow flowers and round, bumpy red fruit that points upward.',
      ko: '작은잎이 세 장인 줄기가 땅을 기어요. 노란 꽃이 진 뒤 오돌토돌한 붉은 열매가 위를 향해 달려요.',
      ja: '3小葉をつけた茎が地をはい、黄色い花のあと、つぶつぶのある赤い実が上向きにつきます。',
    },
  },
  'Primula veris': {
    names: { en: 'Cowslip', ja: 'キバナノクリンザクラ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A cluster of tubular flowers with orange spots nods to one side above a rosette of wrinkled leaves.',
      ko: '주름진 잎 사이에서 올라온 꽃대 끝에 주황 점이 있는 통꽃이 한쪽으로 고개 숙여 피어요.',
      ja: 'しわのある葉の間から花茎が伸び、橙色の斑がある筒形の花が片側にうつむいて咲きます。',
    },
  },
  'Ranunculus acris': {
    names: { en: 'Meadow buttercup' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A tall meadow herb with glossy yellow, five-petalled flowers and deeply lobed leaves.',
      ko: '풀밭에서 키 크게 자라요. 노란 꽃잎 다섯 장에 윤기가 돌고 잎은 깊게 갈라져요.',
      ja: '草地に生える背の高い草で、つやのある黄色い5弁花と深く裂けた葉をもちます。',
    },
  },
  'Ranunculus repens': {
    names: { en: 'Creeping buttercup', ko: '기는미나리아재비', ja: 'ハイキンポウゲ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'It spreads over damp ground by runners, with glossy flowers and three-part leaves whose middle lobe is stalked.',
      ko: '습한 땅에서 기는줄기로 퍼져요. 꽃잎에 윤기가 있고 세 갈래 잎의 가운데 조각에 자루가 있어요.',
      ja: '湿った地面を走出枝で広がります。花にはつやがあり、3つに分かれた葉の中央の小葉に柄があります。',
    },
  },
  'Rudbeckia hirta': {
    names: { en: 'Black-eyed Susan', ja: 'アラゲハンゴンソウ' },
    traits: ['biennial', 'yellowFlowers'],
    features: {
      en: 'Golden rays surround a dark brown dome, on stems and leaves that are rough with bristly hairs.',
      ko: '흑갈색으로 볼록한 가운데를 금빛 꽃잎이 둘러싸고, 줄기와 잎에는 거친 털이 많아요.',
      ja: '黒褐色に盛り上がった中心を金色の花びらが囲み、茎や葉には粗い毛があります。',
    },
  },
  'Solidago altissima': {
    names: { en: 'Tall goldenrod', ko: '양미역취', ja: 'セイタカアワダチソウ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'Tall stems with narrow, rough leaves form dense stands, topped in autumn by pyramids of tiny flowers.',
      ko: '좁고 거친 잎이 달린 큰 줄기가 빽빽이 무리 짓고, 가을에 잔꽃이 원뿔꼴로 모여 피어요.',
      ja: '細くざらつく葉をつけた高い茎が群生し、秋に小花が円錐状に集まって咲きます。',
    },
  },
  'Tanacetum vulgare': {
    names: { en: 'Tansy', ko: '쑥국화', ja: 'ヨモギギク' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'A strongly scented herb with fern-like leaves and flat clusters of button-shaped flower heads.',
      ko: '향이 강하고 잎이 깃꼴로 갈라져요. 단추 같은 꽃송이가 편평하게 모여 피어요.',
      ja: '香りが強く、葉は羽状に裂けます。ボタンのような頭花が平らに集まって咲きます。',
    },
  },
  'Taraxacum officinale': {
    names: { en: 'Common dandelion', ko: '서양민들레', ja: 'セイヨウタンポポ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'Hollow stalks rise from jagged leaves. The bracts under each flower head curl down, and the seeds form a white globe.',
      ko: '깊게 갈라진 잎 사이에서 속 빈 꽃대가 올라와요. 꽃 밑의 포가 뒤로 젖혀지고 씨는 흰 공처럼 모여요.',
      ja: 'ぎざぎざの葉の間から中空の花茎が伸びます。総苞片は反り返り、種は白い球形の綿毛になります。',
    },
  },
  'Tussilago farfara': {
    names: { en: 'Coltsfoot', ko: '관동', ja: 'フキタンポポ' },
    traits: ['perennial', 'yellowFlowers'],
    features: {
      en: 'Dandelion-like flowers open on scaly stalks in early spring, before the hoof-shaped leaves appear.',
      ko: '이른 봄, 말발굽 모양 잎이 나기 전에 비늘 덮인 꽃대에서 민들레를 닮은 꽃이 피어요.',
      ja: '早春、ひづめ形の葉が出る前に、鱗片のある花茎にタンポポに似た花が咲きます。',
    },
  },
  'Verbascum thapsus': {
    names: { en: 'Great mullein', ko: '우단담배풀', ja: 'ビロードモウズイカ' },
    traits: ['biennial', 'yellowFlowers'],
    features: {
      en: 'A rosette of large, grey, felted leaves sends up a head-high flower spike in its second year.',
      ko: '융단 같은 털로 덮인 큰 회녹색 잎이 퍼져 있다가, 이듬해 사람 키만 한 꽃대를 올려요.',
      ja: 'ビロード状の毛に覆われた大きな葉がロゼットをつくり、2年目に人の背ほどの花穂を立てます。',
    },
  },
};
