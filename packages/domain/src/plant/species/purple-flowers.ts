import type { SpeciesNote } from '../note';

export const PURPLE_FLOWERS: Record<string, SpeciesNote> = {
  'Aconitum columbianum': {
    names: { en: 'Columbian monkshood' },
    traits: ['perennial', 'blueFlowers'],
    features: {
      en: 'Deep blue flowers, each under a tall hood, line slender stems above hand-shaped leaves in wet mountain meadows.',
      ko: '습한 산지 풀밭에 자라요. 손바닥꼴 잎 위로 투구 모양의 짙푸른 꽃이 줄지어 피어요.',
      ja: '湿った山の草地に生えます。手のひら形の葉の上に、かぶと形の濃い青色の花が並びます。',
    },
  },
  'Ajuga reptans': {
    names: { en: 'Bugle', ko: '아주가', ja: 'セイヨウジュウニヒトエ' },
    traits: ['perennial', 'blueFlowers'],
    features: {
      en: 'Runners form mats of glossy, often bronze leaves, with short, leafy spikes of lipped flowers.',
      ko: '기는줄기로 퍼지며 윤나는 잎은 흔히 구릿빛이 돌아요. 짧은 꽃대에 입술 모양 꽃이 층층이 피어요.',
      ja: '走出枝で広がり、つやのある葉はよく銅色を帯びます。短い穂に唇形の花が段になって咲きます。',
    },
  },
  'Aquilegia vulgaris': {
    names: { en: 'European columbine', ja: 'セイヨウオダマキ' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'Nodding flowers with five hooked spurs hang above grey-green leaves divided into rounded leaflets.',
      ko: '둥글게 갈라진 회녹색 잎 위에서, 굽은 꿀주머니가 다섯 개 달린 꽃이 고개 숙여 피어요.',
      ja: '丸い小葉に分かれた灰緑色の葉の上で、曲がった5本の距をもつ花がうつむいて咲きます。',
    },
  },
  'Campanula rotundifolia': {
    names: { en: 'Harebell', ja: 'イトシャジン' },
    traits: ['perennial', 'blueFlowers'],
    features: {
      en: 'Thin blue bells nod on hair-fine stalks. The stem leaves are narrow, and only the lowest are round.',
      ko: '머리카락처럼 가는 자루에 푸른 종 모양 꽃이 매달려요. 줄기잎은 가늘고 뿌리잎만 둥글어요.',
      ja: '糸のように細い柄に青い鐘形の花が下がります。茎の葉は細く、根元の葉だけが丸い形です。',
    },
  },
  'Centaurea cyanus': {
    names: { en: 'Cornflower', ko: '수레국화', ja: 'ヤグルマギク' },
    traits: ['annual', 'blueFlowers'],
    features: {
      en: 'A ring of vivid blue, trumpet-shaped florets tops slender stems with narrow, greyish leaves.',
      ko: '좁은 회녹색 잎이 달린 가는 줄기 끝에 새파란 깔때기 모양 꽃이 수레바퀴처럼 둘러 피어요.',
      ja: '細い灰緑色の葉をつけた茎の先に、鮮やかな青い小花が矢車のように並びます。',
    },
  },
  'Cichorium intybus': {
    names: { en: 'Chicory', ko: '치커리', ja: 'キクニガナ' },
    traits: ['perennial', 'blueFlowers'],
    features: {
      en: 'Sky-blue flower heads with square, toothed tips sit close to stiff stems and close by afternoon.',
      ko: '뻣뻣한 줄기에 바짝 붙어 하늘색 꽃이 피었다가 오후면 오므라들어요. 꽃잎 끝은 톱니 모양이에요.',
      ja: '硬い茎に沿って空色の頭花が咲き、午後には閉じます。花びらの先はぎざぎざです。',
    },
  },
  'Cirsium vulgare': {
    names: { en: 'Spear thistle', ko: '서양가시엉겅퀴', ja: 'アメリカオニアザミ' },
    traits: ['biennial', 'purpleFlowers'],
    features: {
      en: 'A stout thistle with spiny-winged stems, spear-tipped leaves and a purple tuft on each prickly globe.',
      ko: '줄기에 가시 돋친 날개가 있고 잎끝이 창처럼 날카로워요. 가시투성이 꽃송이 위에 자주색 술이 피어요.',
      ja: '茎にとげのある翼があり、葉先は槍のようにとがります。とげだらけの総苞の上に紅紫色の花が咲きます。',
    },
  },
  'Commelina communis': {
    names: { en: 'Asiatic dayflower', ko: '닭의장풀', ja: 'ツユクサ' },
    traits: ['annual', 'blueFlowers'],
    features: {
      en: 'Each flower has two bright blue petals above one small white one, and lasts only a morning.',
      ko: '새파란 꽃잎 두 장 아래 작고 흰 꽃잎이 한 장 있어요. 꽃은 아침에 피어 한나절이면 져요.',
      ja: '鮮やかな青い花びら2枚の下に小さな白い花びらが1枚あり、朝咲いて昼にはしぼみます。',
    },
  },
  'Digitalis purpurea': {
    names: { en: 'Foxglove', ko: '디기탈리스', ja: 'ジギタリス' },
    traits: ['biennial', 'purpleFlowers'],
    features: {
      en: 'Thimble-shaped flowers, spotted inside, hang along one side of a tall spike above soft, wrinkled leaves.',
      ko: '부드럽고 주름진 잎 위로 꽃대가 높이 서고, 안쪽에 점이 있는 골무 모양 꽃이 한쪽으로 달려요.',
      ja: '柔らかくしわのある葉の上に高い穂が立ち、内側に斑点のある筒形の花が片側に並びます。',
    },
  },
  'Echium vulgare': {
    names: { en: 'Viper’s bugloss', ja: 'シベナガムラサキ' },
    traits: ['biennial', 'blueFlowers'],
    features: {
      en: 'A bristly plant of dry ground. Pink buds open into blue funnels with long, protruding stamens.',
      ko: '마른 땅에 자라며 거센 털이 많아요. 분홍 봉오리가 파란 깔때기 꽃으로 피고 수술이 길게 나와요.',
      ja: '乾いた場所に生え、剛毛に覆われます。桃色のつぼみが青い漏斗形に開き、雄しべが長く突き出ます。',
    },
  },
  'Glechoma hederacea': {
    names: { en: 'Ground ivy', ja: 'セイヨウカキドオシ' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'An aromatic creeper with square stems, round scalloped leaves and small, lipped flowers.',
      ko: '향이 나는 네모진 줄기가 땅을 기어요. 둥근 잎에 물결 톱니가 있고 작은 입술 모양 꽃이 피어요.',
      ja: '香りのある四角い茎が地をはいます。丸い葉に波形の鋸歯があり、小さな唇形の花が咲きます。',
    },
  },
  'Hyacinthoides non-scripta': {
    names: { en: 'English bluebell', ko: '블루벨', ja: 'イングリッシュ・ブルーベル' },
    traits: ['perennial', 'blueFlowers'],
    features: {
      en: 'Narrow, scented bells with curled tips hang from one side of a drooping stem, carpeting old woods in spring.',
      ko: '끝이 말린 좁은 종 모양 꽃이 휘어진 줄기 한쪽에 매달려, 봄이면 오래된 숲 바닥을 뒤덮어요.',
      ja: '先の反った細い鐘形の花がしなる茎の片側に下がり、春に古い森の林床を覆います。',
    },
  },
  'Lupinus polyphyllus': {
    names: { en: 'Bigleaf lupine', ja: 'タヨウハウチワマメ' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'Tall, dense spikes of pea flowers rise above leaves whose many leaflets spread like spokes.',
      ko: '작은잎이 바큇살처럼 펼쳐진 잎 위로 나비 모양 꽃이 긴 꽃대에 빽빽이 피어요.',
      ja: '小葉が車輪のように広がる葉の上に、蝶形の花が長い穂になって密に咲きます。',
    },
  },
  'Lythrum salicaria': {
    names: { en: 'Purple loosestrife', ko: '털부처꽃', ja: 'エゾミソハギ' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'A tall wetland herb with square, downy stems and long spikes of crinkled, six-petalled flowers.',
      ko: '습지에서 키 크게 자라요. 네모진 줄기에 털이 있고 꽃잎이 여섯 장인 홍자색 꽃이 길게 모여 피어요.',
      ja: '湿地に生える背の高い草です。四角い茎に毛があり、紅紫色の6弁花が長い穂になります。',
    },
  },
  'Myosotis scorpioides': {
    names: { en: 'Water forget-me-not', ko: '물망초', ja: 'ワスレナグサ' },
    traits: ['perennial', 'blueFlowers'],
    features: {
      en: 'Tiny sky-blue flowers with yellow eyes open along coiled stalks at the edge of water.',
      ko: '물가에서 돌돌 말린 꽃대가 풀리며 가운데가 노란 하늘색 잔꽃이 차례로 피어요.',
      ja: '水辺で、巻いた花序がほどけながら、中心が黄色い空色の小花が順に咲きます。',
    },
  },
  'Prunella vulgaris': {
    names: { en: 'Selfheal', ko: '꿀풀', ja: 'ウツボグサ' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'Hooded flowers crowd a short, blocky head on a square stem. The head turns brown and stays standing.',
      ko: '네모진 줄기 끝의 짧고 굵은 이삭에 입술 모양 꽃이 빽빽이 피고, 진 뒤에는 갈색으로 말라 서 있어요.',
      ja: '四角い茎の先の太く短い穂に唇形の花が密に咲き、花後は褐色に枯れたまま残ります。',
    },
  },
  'Symphytum officinale': {
    names: { en: 'Common comfrey', ko: '컴프리', ja: 'ヒレハリソウ' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'Large, bristly leaves run down the stem as wings, under drooping coils of purple or cream bells.',
      ko: '거친 털이 난 큰 잎이 줄기를 따라 날개처럼 흐르고, 자주색이나 미색 종 모양 꽃이 늘어져 피어요.',
      ja: '粗い毛のある大きな葉がひれ状に茎へ流れ、紫やクリーム色の鐘形の花が垂れて咲きます。',
    },
  },
  'Veronica persica': {
    names: { en: 'Persian speedwell', ko: '큰개불알풀', ja: 'オオイヌノフグリ' },
    traits: ['annual', 'blueFlowers'],
    features: {
      en: 'A sprawling wayside plant whose small, dark-striped, four-lobed flowers are among the first of spring.',
      ko: '길가에 누워 자라며, 짙은 줄무늬가 있는 네 갈래 작은 꽃이 봄에 가장 먼저 피어요.',
      ja: '道端に広がる草で、濃い筋のある4裂した小さな花が春いちばんに咲きます。',
    },
  },
  'Vicia cracca': {
    names: { en: 'Tufted vetch', ko: '등갈퀴나물', ja: 'クサフジ' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'It scrambles by tendrils, with ladder-like leaves and one-sided spikes of narrow pea flowers.',
      ko: '덩굴손으로 감아 올라요. 작은잎이 사다리처럼 늘어서고 좁은 나비 모양 꽃이 한쪽으로 치우쳐 피어요.',
      ja: '巻きひげでからみます。小葉がはしご状に並び、細い蝶形の花が穂の片側に並んで咲きます。',
    },
  },
  'Viola odorata': {
    names: { en: 'Sweet violet', ko: '향기제비꽃', ja: 'ニオイスミレ' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'A fragrant, early violet with rounded, heart-shaped leaves. It spreads by runners along banks and hedges.',
      ko: '이른 봄에 피는 향기로운 제비꽃으로, 잎은 둥근 심장꼴이고 기는줄기로 퍼져요.',
      ja: '早春に咲く香りのよいスミレで、葉は丸いハート形です。走出枝で広がります。',
    },
  },
  'Viola sororia': {
    names: { en: 'Common blue violet', ko: '종지나물', ja: 'アメリカスミレサイシン' },
    traits: ['perennial', 'purpleFlowers'],
    features: {
      en: 'Broad, heart-shaped leaves and white-throated flowers rise on separate stalks straight from the ground.',
      ko: '넓은 심장꼴 잎과 안쪽이 흰 꽃이 저마다 다른 자루로 땅에서 바로 올라와요.',
      ja: '幅広いハート形の葉と中心の白い花が、それぞれ別の柄で地際から立ち上がります。',
    },
  },
};
