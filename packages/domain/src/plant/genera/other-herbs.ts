import type { TaxonNote } from '../note';

export const OTHER_HERBS: Record<string, TaxonNote> = {
  Angelica: {
    names: { en: 'Angelica', ko: '당귀속', ja: 'シシウド属' },
    features: {
      en: 'Tall herbs with swollen leaf sheaths and domed, umbrella-shaped flower heads.',
      ko: '키가 크고 잎집이 부풀며 잔꽃이 우산 모양으로 모여 피어요.',
      ja: '背が高く葉鞘がふくらみ、小花が傘形に集まって咲きます。',
    },
  },
  Aruncus: {
    names: { en: 'Goat’s beard', ko: '눈개승마속', ja: 'ヤマブキショウマ属' },
    features: {
      en: 'Large, divided leaves and plumes of cream flowers.',
      ko: '큰 겹잎 위로 미색 꽃이 깃털처럼 피어요.',
      ja: '大きな複葉の上に、クリーム色の花が羽毛状に咲きます。',
    },
  },
  Asarum: {
    names: { en: 'Asarum', ko: '족도리풀속', ja: 'カンアオイ属' },
    features: {
      en: 'Heart-shaped leaves hide brownish, jug-shaped flowers at ground level.',
      ko: '심장꼴 잎 아래 땅 가까이에 자갈색 단지 모양 꽃이 숨어 피어요.',
      ja: 'ハート形の葉の下、地際に紫褐色の壺形の花が咲きます。',
    },
  },
  Astilbe: {
    names: { en: 'Astilbe', ko: '노루오줌속', ja: 'チダケサシ属' },
    features: {
      en: 'Plumes of tiny pink or white flowers in damp places.',
      ko: '습한 곳에서 분홍이나 흰 잔꽃이 원뿔꼴로 모여 피어요.',
      ja: '湿った場所で、淡紅や白の小花が円錐状に咲きます。',
    },
  },
  Drosera: {
    names: { en: 'Sundew', ko: '끈끈이주걱속', ja: 'モウセンゴケ属' },
    features: {
      en: 'Bog plants that trap insects on sticky leaf hairs.',
      ko: '잎의 끈끈한 털로 벌레를 잡는 습지 식물이에요.',
      ja: '葉の粘る腺毛で虫を捕らえる湿原の植物です。',
    },
  },
  Euphorbia: {
    names: { en: 'Spurge', ko: '대극속', ja: 'トウダイグサ属' },
    features: {
      en: 'Milky sap and tiny flowers set in cup-like bracts.',
      ko: '흰 즙이 있고 술잔 모양 포 안에 아주 작은 꽃이 피어요.',
      ja: '白い乳液をもち、杯状の苞の中にごく小さな花が咲きます。',
    },
  },
  Filipendula: {
    names: { en: 'Meadowsweet', ko: '터리풀속', ja: 'シモツケソウ属' },
    features: {
      en: 'Frothy clusters of tiny white or pink flowers.',
      ko: '흰색이나 분홍색 잔꽃이 거품처럼 모여 피어요.',
      ja: '白や淡紅色の小花が泡のように集まって咲きます。',
    },
  },
  Fragaria: {
    names: { en: 'Strawberry', ko: '딸기속', ja: 'オランダイチゴ属' },
    features: {
      en: 'Low plants with runners, three leaflets and white flowers.',
      ko: '기는줄기로 퍼지고 작은잎이 세 장이며 흰 꽃이 피어요.',
      ja: '走出枝で広がり、小葉は3枚で白い花が咲きます。',
    },
  },
  Geranium: {
    names: { en: 'Cranesbill', ko: '쥐손이풀속', ja: 'フウロソウ属' },
    features: {
      en: 'Lobed leaves, five veined petals and beak-shaped fruit.',
      ko: '잎이 갈라지고 줄무늬 꽃잎이 다섯 장이며 열매는 부리 모양이에요.',
      ja: '葉は切れ込み、筋のある5弁花のあとにくちばし形の実がつきます。',
    },
  },
  Heracleum: {
    names: { en: 'Hogweed', ko: '어수리속', ja: 'ハナウド属' },
    features: {
      en: 'Stout, hairy herbs with huge leaves and flat white flower heads.',
      ko: '줄기가 굵고 잎이 아주 크며 흰 꽃이 넓은 우산 모양으로 피어요.',
      ja: '茎は太く葉は非常に大きく、白い花が広い傘形に咲きます。',
    },
  },
  Hypericum: {
    names: { en: 'St John’s wort', ko: '물레나물속', ja: 'オトギリソウ属' },
    features: {
      en: 'Paired leaves and yellow flowers with tufts of stamens.',
      ko: '잎이 마주나고 수술이 많은 노란 꽃이 피어요.',
      ja: '葉は対生し、雄しべの多い黄色い花が咲きます。',
    },
  },
  Impatiens: {
    names: { en: 'Balsam', ko: '봉선화속', ja: 'ツリフネソウ属' },
    features: {
      en: 'Dangling, spurred flowers and pods that burst when ripe.',
      ko: '꿀주머니 달린 꽃이 매달려 피고 열매는 익으면 터져요.',
      ja: '距のある花がつり下がり、実は熟すとはじけます。',
    },
  },
  Lupinus: {
    names: { en: 'Lupine', ja: 'ルピナス属' },
    features: {
      en: 'Spikes of pea flowers above leaflets that spread like fingers.',
      ko: '손가락처럼 펼쳐진 잎 위로 나비 모양 꽃이 길게 모여 피어요.',
      ja: '指のように広がる葉の上に、蝶形の花が穂になります。',
    },
  },
  Lychnis: {
    names: { en: 'Catchfly', ko: '동자꽃속', ja: 'センノウ属' },
    features: {
      en: 'Paired leaves and bright flowers with five notched or ragged petals.',
      ko: '잎이 마주나고 선명한 꽃잎 다섯 장의 끝이 갈라져요.',
      ja: '葉は対生し、鮮やかな5枚の花びらの先が切れ込みます。',
    },
  },
  Lysimachia: {
    names: { en: 'Loosestrife', ko: '까치수염속', ja: 'オカトラノオ属' },
    features: {
      en: 'Starry yellow or white flowers, sometimes in an arching spike.',
      ko: '별 모양 노랑이나 흰 꽃이 피고, 꽃이삭이 꼬리처럼 휘기도 해요.',
      ja: '星形の黄や白の花が咲き、穂が尾のように曲がる種もあります。',
    },
  },
  Oenothera: {
    names: { en: 'Evening primrose', ko: '달맞이꽃속', ja: 'マツヨイグサ属' },
    features: {
      en: 'Four-petalled flowers, many of which open at dusk.',
      ko: '꽃잎이 네 장이고 해 질 녘에 피는 종류가 많아요.',
      ja: '花びらは4枚で、夕方に開く種が多くあります。',
    },
  },
  Oxalis: {
    names: { en: 'Wood sorrel', ko: '괭이밥속', ja: 'カタバミ属' },
    features: {
      en: 'Usually three heart-shaped leaflets that fold at night.',
      ko: '대개 심장꼴 작은잎이 세 장이고 밤에는 접혀요.',
      ja: 'ふつうハート形の小葉が3枚あり、夜には閉じます。',
    },
  },
  Persicaria: {
    names: { en: 'Smartweed', ko: '여뀌속', ja: 'イヌタデ属' },
    features: {
      en: 'Sheathed stem joints and clusters of tiny pink or white flowers.',
      ko: '마디가 턱잎에 싸이고 분홍이나 흰 잔꽃이 모여 피어요.',
      ja: '節が托葉鞘に包まれ、淡紅や白の小花が集まって咲きます。',
    },
  },
  Phytolacca: {
    names: { en: 'Pokeweed', ko: '자리공속', ja: 'ヤマゴボウ属' },
    features: {
      en: 'Stout herbs with large leaves and spikes of dark berries.',
      ko: '줄기가 굵고 잎이 크며 검자주색 열매가 송이로 달려요.',
      ja: '茎は太く葉は大きく、黒紫色の実が房になります。',
    },
  },
  Potentilla: {
    names: { en: 'Cinquefoil', ko: '양지꽃속', ja: 'キジムシロ属' },
    features: {
      en: 'Low plants with toothed leaflets and mostly yellow, five-petalled flowers.',
      ko: '낮게 자라며 작은잎에 톱니가 있고 꽃잎이 다섯 장인 꽃이 대개 노랗게 피어요.',
      ja: '背は低く小葉に鋸歯があり、多くは黄色い5弁花が咲きます。',
    },
  },
  Primula: {
    names: { en: 'Primrose', ko: '앵초속', ja: 'サクラソウ属' },
    features: {
      en: 'Five-lobed flowers on leafless stalks above a rosette.',
      ko: '뿌리에서 모여난 잎 사이로 꽃대가 올라와 다섯 갈래 꽃이 피어요.',
      ja: '根元の葉の間から花茎が伸び、5裂した花が咲きます。',
    },
  },
  Sanguisorba: {
    names: { en: 'Burnet', ko: '오이풀속', ja: 'ワレモコウ属' },
    features: {
      en: 'Toothed leaflets and tiny flowers packed into knobs or tails.',
      ko: '작은잎에 톱니가 있고 잔꽃이 둥글거나 긴 이삭으로 뭉쳐 피어요.',
      ja: '小葉に鋸歯があり、小花が丸い穂や長い穂に密集します。',
    },
  },
  Sedum: {
    names: { en: 'Stonecrop', ko: '돌나물속', ja: 'マンネングサ属' },
    features: {
      en: 'Fleshy-leaved rock plants with starry flowers.',
      ko: '바위에 흔하며 잎이 도톰하고 별 모양 꽃이 피어요.',
      ja: '岩場に多く、葉は多肉で星形の花が咲きます。',
    },
  },
  Silene: {
    names: { en: 'Campion', ko: '장구채속', ja: 'マンテマ属' },
    features: {
      en: 'Paired leaves and five petals that emerge from a tubular calyx.',
      ko: '잎이 마주나고 통 모양 꽃받침에서 꽃잎 다섯 장이 나와요.',
      ja: '葉は対生し、筒状のがくから5枚の花びらが出ます。',
    },
  },
  Trifolium: {
    names: { en: 'Clover', ko: '토끼풀속', ja: 'シャジクソウ属' },
    features: {
      en: 'Usually three leaflets, and tiny pea flowers in dense heads.',
      ko: '작은잎이 대개 세 장이고 잔꽃이 둥글게 뭉쳐 피어요.',
      ja: '小葉はふつう3枚で、小花が丸く集まって咲きます。',
    },
  },
  Urtica: {
    names: { en: 'Nettle', ko: '쐐기풀속', ja: 'イラクサ属' },
    features: {
      en: 'Paired, toothed leaves covered in stinging hairs.',
      ko: '톱니 있는 잎이 마주나고 온몸에 쏘는 털이 있어요.',
      ja: '鋸歯のある葉が対生し、全体に刺毛があります。',
    },
  },
  Vicia: {
    names: { en: 'Vetch', ko: '나비나물속', ja: 'ソラマメ属' },
    features: {
      en: 'Pea flowers and paired leaflets that often end in tendrils.',
      ko: '나비 모양 꽃이 피고 겹잎 끝은 흔히 덩굴손이 돼요.',
      ja: '蝶形の花が咲き、複葉の先はよく巻きひげになります。',
    },
  },
  Viola: {
    names: { en: 'Violet', ko: '제비꽃속', ja: 'スミレ属' },
    features: {
      en: 'Low herbs with five unequal petals and a spur at the back.',
      ko: '낮게 자라며 꽃잎이 다섯 장이고 뒤쪽에 꿀주머니가 있어요.',
      ja: '背は低く、花びらは5枚で後ろに距があります。',
    },
  },
};
