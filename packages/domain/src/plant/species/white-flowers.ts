import type { SpeciesNote } from '../note';

export const WHITE_FLOWERS: Record<string, SpeciesNote> = {
  'Achillea millefolium': {
    names: { en: 'Yarrow', ko: '서양톱풀', ja: 'セイヨウノコギリソウ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'An aromatic meadow herb with soft, feathery leaves and flat heads of tiny white or pink flowers.',
      ko: '향이 있는 풀로, 잎이 깃털처럼 잘게 갈라지고 흰색이나 분홍색 잔꽃이 편평하게 모여 피어요.',
      ja: '香りのある草で、葉は羽のように細かく裂け、白や淡紅色の小花が平らに集まって咲きます。',
    },
  },
  'Alliaria petiolata': {
    names: { en: 'Garlic mustard', ko: '마늘냉이', ja: 'ニンニクガラシ' },
    traits: ['biennial', 'whiteFlowers'],
    features: {
      en: 'A plant of shady edges, with toothed, heart-shaped leaves and small four-petalled flowers.',
      ko: '그늘진 숲 가장자리에 자라요. 심장꼴 잎에 톱니가 있고 꽃잎이 네 장인 작은 꽃이 피어요.',
      ja: '日陰の林縁に生えます。ハート形の葉に鋸歯があり、小さな4弁花が咲きます。',
    },
  },
  'Allium ursinum': {
    names: { en: 'Ramsons', ja: 'ラムソン' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'Broad, garlic-scented leaves carpet damp woods in spring, under round clusters of starry flowers.',
      ko: '봄에 마늘 냄새가 나는 넓은 잎이 습한 숲 바닥을 덮고, 별 모양 꽃이 둥글게 모여 피어요.',
      ja: '春、ニンニク臭のある幅広い葉が湿った林床を覆い、星形の花が丸く集まって咲きます。',
    },
  },
  'Anaphalis margaritacea': {
    names: { en: 'Pearly everlasting', ko: '산떡쑥', ja: 'ヤマハハコ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'Papery white flower heads with yellow centres top stems of narrow leaves that are woolly beneath.',
      ko: '종이처럼 마른 흰 꽃송이 가운데가 노랗고, 좁은 잎 뒷면은 솜털로 덮여 있어요.',
      ja: 'かさかさした白い頭花は中心が黄色く、細い葉の裏は綿毛に覆われます。',
    },
  },
  'Anemone nemorosa': {
    names: { en: 'Wood anemone', ja: 'ヤブイチゲ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'In early spring each stem holds one starry flower above a whorl of three deeply cut leaves.',
      ko: '이른 봄, 깊게 갈라진 잎 세 장이 돌려난 줄기 끝에 별 모양 꽃이 한 송이 피어요.',
      ja: '早春、深く裂けた3枚の葉が輪生する茎の先に、星形の花を1輪咲かせます。',
    },
  },
  'Aruncus dioicus': {
    names: { en: 'Goat’s beard', ko: '눈개승마', ja: 'ヤマブキショウマ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A tall woodland herb with large, divided leaves and branching plumes of tiny cream flowers.',
      ko: '숲에서 키 크게 자라며, 여러 번 갈라진 큰 잎 위로 자잘한 미색 꽃이 깃털처럼 피어요.',
      ja: '林に生える背の高い草で、大きな複葉の上にクリーム色の小花が羽毛のような穂になります。',
    },
  },
  'Bellis perennis': {
    names: { en: 'Common daisy', ko: '데이지', ja: 'ヒナギク' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'Small, yellow-centred flower heads, often tipped with pink, rise singly from a rosette of spoon-shaped leaves.',
      ko: '방석처럼 퍼진 주걱꼴 잎 사이에서 가운데가 노란 작은 꽃이 하나씩 올라와요.',
      ja: 'へら形の葉のロゼットから、中心が黄色い小さな頭花が1つずつ立ち上がります。',
    },
  },
  'Capsella bursa-pastoris': {
    names: { en: 'Shepherd’s purse', ko: '냉이', ja: 'ナズナ' },
    traits: ['annual', 'whiteFlowers'],
    features: {
      en: 'A wayside plant with a rosette of lobed leaves, tiny flowers and flat, heart-shaped seed pods.',
      ko: '길가에 흔해요. 갈라진 잎이 방석처럼 퍼지고, 잔꽃이 진 자리에 납작한 심장꼴 열매가 달려요.',
      ja: '道端に多い草です。切れ込んだ葉がロゼットをつくり、小花のあとに平たいハート形の実がつきます。',
    },
  },
  'Cicuta maculata': {
    names: { en: 'Spotted water hemlock' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A tall wetland herb with hollow, purple-streaked stems, sharply toothed leaflets and umbrella-shaped flower heads.',
      ko: '습지에서 키 크게 자라요. 속 빈 줄기에 자줏빛 줄무늬가 있고 잔꽃이 우산 모양으로 모여 피어요.',
      ja: '湿地に生える背の高い草です。中空の茎に紫の筋があり、小花が傘形に集まって咲きます。',
    },
  },
  'Conium maculatum': {
    names: { en: 'Poison hemlock', ko: '나도독미나리', ja: 'ドクニンジン' },
    traits: ['biennial', 'whiteFlowers'],
    features: {
      en: 'Smooth, hollow stems with purple blotches carry fern-like leaves and umbrella-shaped flower heads.',
      ko: '매끈하고 속 빈 줄기에 자줏빛 얼룩이 있어요. 잎은 잘게 갈라지고 꽃은 우산 모양으로 모여 피어요.',
      ja: 'なめらかな中空の茎に紫の斑点があります。葉は細かく裂け、花は傘形に集まって咲きます。',
    },
  },
  'Convallaria majalis': {
    names: { en: 'Lily of the valley', ko: '은방울꽃', ja: 'スズラン' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A one-sided row of fragrant, nodding bells hangs beside two or three broad, smooth leaves.',
      ko: '넓고 매끈한 잎 두세 장 곁에 향기로운 방울 모양 꽃이 한쪽으로 줄지어 매달려요.',
      ja: '幅広くなめらかな2〜3枚の葉のそばに、香りのよい鈴形の花が片側に並んで下がります。',
    },
  },
  'Cornus canadensis': {
    names: { en: 'Bunchberry', ko: '풀산딸나무', ja: 'ゴゼンタチバナ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A low plant of conifer forests. Four white bracts sit on a whorl of leaves, followed by a bunch of red berries.',
      ko: '침엽수림 바닥에 낮게 자라요. 돌려난 잎 위에 흰 포 네 장이 펼쳐지고 붉은 열매가 모여 달려요.',
      ja: '針葉樹林の低い草です。輪生する葉の上に4枚の白い総苞が開き、のちに赤い実が集まってつきます。',
    },
  },
  'Datura stramonium': {
    names: { en: 'Jimsonweed', ko: '독말풀', ja: 'ヨウシュチョウセンアサガオ' },
    traits: ['annual', 'whiteFlowers'],
    features: {
      en: 'A rank-smelling plant with jagged leaves, long white or lilac trumpets and spiny, egg-shaped capsules.',
      ko: '냄새가 고약하고 잎 가장자리가 들쭉날쭉해요. 흰색이나 연보라색 긴 나팔 모양 꽃이 지면 가시 돋친 열매가 달려요.',
      ja: '悪臭があり、葉の縁は不ぞろいにとがります。白や淡紫色の長いラッパ形の花のあと、とげだらけの実がつきます。',
    },
  },
  'Daucus carota': {
    names: { en: 'Queen Anne’s lace', ko: '산당근', ja: 'ノラニンジン' },
    traits: ['biennial', 'whiteFlowers'],
    features: {
      en: 'Hairy stems hold lacy, flat flower heads, often with one dark floret, that curl into a nest shape in seed.',
      ko: '털 난 줄기 끝에 레이스 같은 꽃차례가 편평하게 펼쳐지고, 씨가 여물면 새 둥지처럼 오므라들어요.',
      ja: '毛のある茎の先にレースのような花序が平らに開き、実になると鳥の巣のように丸まります。',
    },
  },
  'Dryas octopetala': {
    names: { en: 'Mountain avens', ko: '담자리꽃나무', ja: 'チョウノスケソウ' },
    traits: ['evergreenShrub', 'whiteFlowers'],
    features: {
      en: 'An alpine mat with small scalloped leaves, flowers of about eight petals and feathery seed heads.',
      ko: '높은 산에서 땅을 덮으며 자라요. 꽃잎은 여덟 장쯤이고 씨에는 깃털 같은 털이 달려요.',
      ja: '高山で地面を覆います。花びらは8枚前後で、実には羽毛のような毛がつきます。',
    },
  },
  'Erigeron annuus': {
    names: { en: 'Annual fleabane', ko: '개망초', ja: 'ヒメジョオン' },
    traits: ['annual', 'whiteFlowers'],
    features: {
      en: 'Branching stems carry many small daisies, each with thread-thin white rays around a yellow centre.',
      ko: '갈라진 줄기마다 작은 꽃이 많이 피어요. 노란 가운데를 실처럼 가는 흰 꽃잎이 둘러싸요.',
      ja: '枝分かれした茎に小さな頭花が多数つき、黄色い中心を糸のように細い白い花びらが囲みます。',
    },
  },
  'Fallopia japonica': {
    names: { en: 'Japanese knotweed', ko: '호장근', ja: 'イタドリ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'Hollow, red-speckled stems form tall thickets, with square-based leaves and sprays of tiny cream flowers.',
      ko: '붉은 점이 박힌 속 빈 줄기가 무리 지어 자라요. 잎 밑은 자른 듯하고 자잘한 미색 꽃이 모여 피어요.',
      ja: '赤い斑点のある中空の茎が群生します。葉の基部は切ったような形で、白い小花が穂になります。',
    },
  },
  'Filipendula ulmaria': {
    names: { en: 'Meadowsweet', ja: 'セイヨウナツユキソウ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'Frothy, sweetly scented cream flowers top reddish stems in wet meadows and along streams.',
      ko: '습한 풀밭과 물가에서 붉은 줄기 끝에 달콤한 향의 미색 꽃이 거품처럼 피어요.',
      ja: '湿った草地や川辺で、赤みのある茎の先に甘い香りのクリーム色の花が泡のように咲きます。',
    },
  },
  'Fragaria vesca': {
    names: { en: 'Woodland strawberry', ja: 'エゾヘビイチゴ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A low plant that spreads by runners, with three toothed leaflets, five-petalled flowers and small red fruit.',
      ko: '기는줄기로 퍼지는 낮은 풀이에요. 톱니 있는 작은잎이 세 장이고, 흰 꽃이 진 뒤 작고 붉은 열매가 달려요.',
      ja: '走出枝で広がる低い草です。鋸歯のある小葉は3枚で、5弁花のあとに小さな赤い実がつきます。',
    },
  },
  'Leucanthemum vulgare': {
    names: { en: 'Oxeye daisy', ko: '불란서국화', ja: 'フランスギク' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A meadow daisy with one large, yellow-centred flower head on each stem and small, toothed leaves.',
      ko: '풀밭에서 줄기 끝마다 가운데가 노란 큰 꽃이 하나씩 피고, 작은 잎에는 톱니가 있어요.',
      ja: '草地で茎の先に中心が黄色い大きな頭花を1つずつつけ、小さな葉には鋸歯があります。',
    },
  },
  'Maianthemum dilatatum': {
    names: { en: 'False lily of the valley', ko: '큰두루미꽃', ja: 'マイヅルソウ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'Glossy heart-shaped leaves with curved veins carpet cool forests, under short spikes of tiny flowers.',
      ko: '잎맥이 둥글게 휜 심장꼴 잎이 서늘한 숲 바닥을 덮고, 짧은 꽃대에 잔꽃이 피어요.',
      ja: '葉脈が弧を描くハート形の葉が涼しい林床を覆い、短い穂に小花が咲きます。',
    },
  },
  'Monotropa uniflora': {
    names: { en: 'Ghost pipe', ko: '수정난풀', ja: 'ギンリョウソウモドキ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A waxy white plant without chlorophyll. It lives on soil fungi, and each stem bears one nodding flower.',
      ko: '엽록소가 없어 온몸이 희어요. 땅속 균류에 기대어 살며 줄기마다 꽃 한 송이가 고개를 숙여요.',
      ja: '葉緑素がなく全体が白い草です。土の中の菌類に頼って生き、茎ごとに1輪の花がうつむいて咲きます。',
    },
  },
  'Oxalis acetosella': {
    names: { en: 'Wood sorrel', ko: '애기괭이밥', ja: 'コミヤマカタバミ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A small plant of mossy woods, with three heart-shaped leaflets and petals finely veined in lilac.',
      ko: '이끼 낀 숲의 작은 풀로, 심장꼴 작은잎이 세 장이고 흰 꽃잎에 연보라색 줄이 있어요.',
      ja: '苔むした林の小さな草で、ハート形の小葉が3枚あり、白い花びらに淡紫色の筋が入ります。',
    },
  },
  'Phytolacca americana': {
    names: { en: 'Pokeweed', ko: '미국자리공', ja: 'ヨウシュヤマゴボウ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'A large herb with thick, red-purple stems and drooping clusters of glossy, purple-black berries.',
      ko: '굵은 줄기가 붉은 자줏빛을 띠는 큰 풀로, 윤나는 검자주색 열매가 송이로 늘어져요.',
      ja: '太い茎が赤紫色になる大型の草で、つやのある黒紫色の実が房になって垂れます。',
    },
  },
  'Podophyllum peltatum': {
    names: { en: 'Mayapple', ja: 'ポドフィルム' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'Umbrella-like leaves form woodland colonies. One waxy flower nods in the fork between two leaves.',
      ko: '우산 같은 잎이 숲 바닥에 무리를 이루고, 두 잎이 갈라지는 곳에 꽃 한 송이가 숨어 피어요.',
      ja: '傘のような葉が林床に群生し、2枚の葉の分かれ目に花が1輪うつむいて咲きます。',
    },
  },
  'Sanguinaria canadensis': {
    names: { en: 'Bloodroot' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'In early spring a single scalloped leaf wraps the stalk of one short-lived flower. Its sap is orange-red.',
      ko: '이른 봄, 둥글게 갈라진 잎 한 장이 꽃대를 감싸고 꽃은 며칠만 피어요. 즙은 주홍색이에요.',
      ja: '早春、丸く切れ込んだ1枚の葉が花茎を包み、花は数日で散ります。汁は橙赤色です。',
    },
  },
  'Trifolium repens': {
    names: { en: 'White clover', ko: '토끼풀', ja: 'シロツメクサ' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'Creeping stems carry round flower heads and leaves of three leaflets, often marked with a pale V.',
      ko: '기는줄기에서 둥근 꽃송이가 올라와요. 작은잎 세 장에는 흔히 흰 V자 무늬가 있어요.',
      ja: 'はう茎から球形の花序が立ちます。3枚の小葉にはよく白いV字の模様が入ります。',
    },
  },
  'Trillium grandiflorum': {
    names: { en: 'Great white trillium' },
    traits: ['perennial', 'whiteFlowers'],
    features: {
      en: 'One large, three-petalled flower stands above a whorl of three leaves and turns pink with age.',
      ko: '돌려난 잎 세 장 위에 꽃잎이 세 장인 큰 꽃이 하나 피고, 질 무렵 분홍빛이 돌아요.',
      ja: '輪生する3枚の葉の上に大きな3弁花が1輪咲き、終わりごろには淡紅色を帯びます。',
    },
  },
};
