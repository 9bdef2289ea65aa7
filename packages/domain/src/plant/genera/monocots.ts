import type { TaxonNote } from '../note';

export const MONOCOTS: Record<string, TaxonNote> = {
  Allium: {
    names: { en: 'Allium', ko: '부추속', ja: 'ネギ属' },
    features: {
      en: 'Onion-scented bulbs with round clusters of six-parted flowers.',
      ko: '파 냄새가 나고 잔꽃이 공이나 우산 모양으로 모여 피어요.',
      ja: 'ネギのにおいがあり、小花が球形や傘形に集まって咲きます。',
    },
  },
  Arisaema: {
    names: { en: 'Cobra lily', ko: '천남성속', ja: 'テンナンショウ属' },
    features: {
      en: 'A hooded tube hides the flower spike, which ripens into red berries.',
      ko: '덮개 달린 통이 꽃차례를 감싸고 붉은 열매가 옥수수처럼 달려요.',
      ja: '仏炎苞が花序を包み、赤い実がトウモロコシ状につきます。',
    },
  },
  Arum: {
    names: { en: 'Arum', ja: 'アルム属' },
    features: {
      en: 'Arrow-shaped leaves, a pale hood and a spike of orange-red berries.',
      ko: '잎은 화살촉 모양이고 덮개에 싸인 꽃이 진 뒤 주홍색 열매가 달려요.',
      ja: '葉は矢じり形で、仏炎苞に包まれた花のあとに橙赤色の実がつきます。',
    },
  },
  Commelina: {
    names: { en: 'Dayflower', ko: '닭의장풀속', ja: 'ツユクサ属' },
    features: {
      en: 'Short-lived, mostly blue flowers emerge from a folded bract.',
      ko: '반으로 접힌 포에서 대개 파란 꽃이 나와 금세 져요.',
      ja: '二つ折りの苞から、多くは青い短命な花が出ます。',
    },
  },
  Convallaria: {
    names: { en: 'Lily of the valley', ko: '은방울꽃속', ja: 'スズラン属' },
    features: {
      en: 'Broad, paired leaves and a row of nodding white bells.',
      ko: '넓은 잎 곁에 흰 방울 모양 꽃이 줄지어 매달려요.',
      ja: '幅広い葉のそばに、白い鈴形の花が並んで下がります。',
    },
  },
  Cymbidium: {
    names: { en: 'Cymbidium', ko: '보춘화속', ja: 'シュンラン属' },
    features: {
      en: 'Orchids with tufts of narrow, evergreen leaves.',
      ko: '가늘고 긴 늘푸른 잎이 모여나는 난초예요.',
      ja: '細長い常緑の葉が株になるランです。',
    },
  },
  Cypripedium: {
    names: { en: 'Lady’s slipper', ko: '복주머니란속', ja: 'アツモリソウ属' },
    features: {
      en: 'Orchids with pleated leaves and a pouch-shaped lip.',
      ko: '잎에 주름이 있고 입술꽃잎이 주머니처럼 부푼 난초예요.',
      ja: '葉にひだがあり、唇弁が袋状にふくらむランです。',
    },
  },
  Disporum: {
    names: { en: 'Fairy bells', ko: '애기나리속', ja: 'チゴユリ属' },
    features: {
      en: 'Woodland herbs with a few flowers nodding at the stem tip.',
      ko: '숲속에서 줄기 끝에 꽃 몇 송이가 고개 숙여 피어요.',
      ja: '林の中で、茎の先に数輪の花がうつむいて咲きます。',
    },
  },
  Erythronium: {
    names: { en: 'Fawn lily', ko: '얼레지속', ja: 'カタクリ属' },
    features: {
      en: 'Early spring flowers with swept-back petals and often mottled leaves.',
      ko: '이른 봄에 꽃잎이 뒤로 젖혀져 피고 잎에는 흔히 얼룩이 있어요.',
      ja: '早春に花びらが反り返って咲き、葉にはよくまだら模様があります。',
    },
  },
  Hemerocallis: {
    names: { en: 'Daylily', ko: '원추리속', ja: 'ワスレグサ属' },
    features: {
      en: 'Strap-shaped leaves and yellow or orange trumpets that last a day.',
      ko: '잎이 길고, 노랑이나 주황 나팔 모양 꽃이 하루만 피어요.',
      ja: '葉は細長く、黄や橙のラッパ形の花が1日だけ咲きます。',
    },
  },
  Hosta: {
    names: { en: 'Hosta', ko: '비비추속', ja: 'ギボウシ属' },
    features: {
      en: 'Clumps of ribbed leaves, with lilac or white flowers on a tall stalk.',
      ko: '잎맥이 뚜렷한 잎이 모여나고 긴 꽃대에 연보라나 흰 꽃이 피어요.',
      ja: '脈の目立つ葉が株になり、長い花茎に淡紫や白の花が咲きます。',
    },
  },
  Iris: {
    names: { en: 'Iris', ko: '붓꽃속', ja: 'アヤメ属' },
    features: {
      en: 'Sword-shaped leaves and flowers with three patterned, spreading petals.',
      ko: '잎은 칼 모양이고 무늬 있는 바깥 꽃잎 세 장이 펼쳐져요.',
      ja: '葉は剣形で、模様のある3枚の外花被が広がります。',
    },
  },
  Lilium: {
    names: { en: 'Lily', ko: '백합속', ja: 'ユリ属' },
    features: {
      en: 'Leafy stems with large, six-petalled, often spotted flowers.',
      ko: '곧은 줄기에 꽃잎이 여섯 장인 큰 꽃이 피고 흔히 점이 있어요.',
      ja: '直立する茎に大きな6弁の花が咲き、よく斑点が入ります。',
    },
  },
  Lycoris: {
    names: { en: 'Spider lily', ko: '상사화속', ja: 'ヒガンバナ属' },
    features: {
      en: 'Bulbs whose flowers and leaves appear in different seasons.',
      ko: '꽃과 잎이 서로 다른 철에 나오는 알뿌리 식물이에요.',
      ja: '花と葉が別の季節に出る球根植物です。',
    },
  },
  Maianthemum: {
    names: { en: 'Mayflower', ko: '두루미꽃속', ja: 'マイヅルソウ属' },
    features: {
      en: 'Woodland herbs with tiny white flowers at the stem tip, then berries.',
      ko: '숲속에서 줄기 끝에 흰 잔꽃이 모여 피고 둥근 열매가 달려요.',
      ja: '林の中で茎の先に白い小花が集まり、のちに丸い実がつきます。',
    },
  },
  Miscanthus: {
    names: { en: 'Silver grass', ko: '억새속', ja: 'ススキ属' },
    features: {
      en: 'Tall grasses with sharp-edged leaves and silvery autumn plumes.',
      ko: '잎 가장자리가 날카롭고 가을에 은빛 이삭이 피는 큰 풀이에요.',
      ja: '葉の縁が鋭く、秋に銀色の穂をつける大型の草です。',
    },
  },
  Narcissus: {
    names: { en: 'Daffodil', ko: '수선화속', ja: 'スイセン属' },
    features: {
      en: 'Bulbs whose six petals surround a cup or trumpet.',
      ko: '꽃잎 여섯 장 가운데에 잔 모양 덧꽃부리가 있어요.',
      ja: '6枚の花びらの中心に杯形の副花冠があります。',
    },
  },
  Paris: {
    names: { en: 'Paris', ko: '삿갓나물속', ja: 'ツクバネソウ属' },
    features: {
      en: 'One whorl of leaves beneath a single greenish flower.',
      ko: '한 층으로 돌려난 잎 위에 녹색 꽃이 하나 피어요.',
      ja: '1段に輪生する葉の上に、緑色の花が1輪咲きます。',
    },
  },
  Polygonatum: {
    names: { en: 'Solomon’s seal', ko: '둥굴레속', ja: 'アマドコロ属' },
    features: {
      en: 'Greenish-white bells hang beneath an often arching stem.',
      ko: '비스듬히 휜 줄기 아래로 녹백색 종 모양 꽃이 매달려요.',
      ja: '弓なりの茎の下に、緑白色の筒形の花が下がります。',
    },
  },
  Symplocarpus: {
    names: { en: 'Skunk cabbage', ko: '앉은부채속', ja: 'ザゼンソウ属' },
    features: {
      en: 'A purple-brown hood flowers at ground level, and the leaves are broad.',
      ko: '자갈색 덮개에 싸인 꽃이 땅에 붙어 피고 잎이 넓어요.',
      ja: '紫褐色の仏炎苞に包まれた花が地際に咲き、葉は幅広です。',
    },
  },
  Trillium: {
    names: { en: 'Trillium', ko: '연영초속', ja: 'エンレイソウ属' },
    features: {
      en: 'Three broad leaves beneath one three-parted flower.',
      ko: '넓은 잎 세 장 가운데에 꽃이 한 송이 피어요.',
      ja: '幅広い3枚の葉の中心に花が1輪咲きます。',
    },
  },
  Veratrum: {
    names: { en: 'False hellebore', ko: '여로속', ja: 'シュロソウ属' },
    features: {
      en: 'Pleated leaves and tall, branching spikes of starry flowers.',
      ko: '잎에 세로 주름이 있고 큰 꽃대에 별 모양 꽃이 모여 피어요.',
      ja: '葉に縦ひだがあり、高い花茎に星形の花が多数咲きます。',
    },
  },
};
