import type { TaxonNote } from '../note';

export const CLIMBERS_AND_FERNS: Record<string, TaxonNote> = {
  Actinidia: {
    names: { en: 'Kiwi vine', ko: '다래나무속', ja: 'マタタビ属' },
    features: {
      en: 'Woody twiners with nodding, mostly white flowers.',
      ko: '대개 흰 꽃이 아래를 향해 피는 덩굴나무예요.',
      ja: '多くは白い花が下向きに咲くつる性の木です。',
    },
  },
  Adiantum: {
    names: { en: 'Maidenhair fern', ko: '공작고사리속', ja: 'ホウライシダ属' },
    features: {
      en: 'Ferns with wiry black stalks and thin, fan-shaped leaflets.',
      ko: '잎자루가 검고 가늘며 잎조각이 얇은 부채꼴이에요.',
      ja: '黒く細い柄と、薄い扇形の小葉をもつシダです。',
    },
  },
  Akebia: {
    names: { en: 'Akebia', ko: '으름덩굴속', ja: 'アケビ属' },
    features: {
      en: 'Twiners with three or five leaflets and dusky purple flowers.',
      ko: '작은잎이 셋이나 다섯 장이고 자줏빛 꽃이 피는 덩굴이에요.',
      ja: '小葉は3枚か5枚で、紫色の花が咲くつるです。',
    },
  },
  Ampelopsis: {
    names: { en: 'Peppervine', ko: '개머루속', ja: 'ノブドウ属' },
    features: {
      en: 'Tendril climbers with flat clusters of colourful berries.',
      ko: '덩굴손으로 오르며 여러 빛깔의 열매가 모여 달려요.',
      ja: '巻きひげで登り、色とりどりの実が集まってつきます。',
    },
  },
  Asplenium: {
    names: { en: 'Spleenwort', ko: '꼬리고사리속', ja: 'チャセンシダ属' },
    features: {
      en: 'Ferns, often on rocks, with spores in lines under the fronds.',
      ko: '흔히 바위에 붙어 자라고 잎 뒷면에 홀씨주머니가 줄 모양으로 붙어요.',
      ja: '岩場に多く、葉の裏に胞子のう群が線状につきます。',
    },
  },
  Calystegia: {
    names: { en: 'Bindweed', ko: '메꽃속', ja: 'ヒルガオ属' },
    features: {
      en: 'Twining or trailing plants with trumpet flowers cupped by two bracts.',
      ko: '나팔 모양 꽃의 밑을 포 두 장이 감싸는 덩굴이에요.',
      ja: '漏斗形の花の基部を2枚の苞が包むつる草です。',
    },
  },
  Celastrus: {
    names: { en: 'Staff vine', ko: '노박덩굴속', ja: 'ツルウメモドキ属' },
    features: {
      en: 'Woody twiners whose capsules open to show red seeds.',
      ko: '열매가 벌어지면 붉은 씨가 드러나는 덩굴나무예요.',
      ja: '実が割れると赤い種が現れるつる性の木です。',
    },
  },
  Clematis: {
    names: { en: 'Clematis', ko: '으아리속', ja: 'センニンソウ属' },
    features: {
      en: 'Mostly climbers, with twining leaf stalks and feathery seed heads.',
      ko: '대개 잎자루로 감아 오르고 씨에 깃털 같은 꼬리가 있어요.',
      ja: '多くは葉柄でからみ、実に羽毛のような毛がつきます。',
    },
  },
  Dryopteris: {
    names: { en: 'Wood fern', ko: '관중속', ja: 'オシダ属' },
    features: {
      en: 'Woodland ferns that grow in crowns, with scaly stalks.',
      ko: '비늘조각으로 덮인 잎이 둥글게 모여나는 숲속 고사리예요.',
      ja: '鱗片のある葉が輪状に集まる林のシダです。',
    },
  },
  Equisetum: {
    names: { en: 'Horsetail', ko: '속새속', ja: 'トクサ属' },
    features: {
      en: 'Spore-bearing plants with ridged, jointed, hollow stems.',
      ko: '줄기에 마디와 세로 골이 있고 홀씨로 번식해요.',
      ja: '茎に節と縦の溝があり、胞子で増えます。',
    },
  },
  Hedera: {
    names: { en: 'Ivy', ko: '송악속', ja: 'キヅタ属' },
    features: {
      en: 'Evergreen climbers that cling to trees and rocks by small roots.',
      ko: '공기뿌리로 나무와 바위에 붙어 오르는 늘푸른 덩굴이에요.',
      ja: '気根で木や岩に張りつく常緑のつるです。',
    },
  },
  Lonicera: {
    names: { en: 'Honeysuckle', ko: '인동속', ja: 'スイカズラ属' },
    features: {
      en: 'Shrubs and twiners with paired leaves and tubular flowers.',
      ko: '잎이 마주나고 통꽃이 피는 떨기나무나 덩굴이에요.',
      ja: '葉が対生し、筒形の花が咲く低木またはつるです。',
    },
  },
  Lycopodium: {
    names: { en: 'Clubmoss', ko: '석송속', ja: 'ヒカゲノカズラ属' },
    features: {
      en: 'Creeping evergreens with tiny leaves and club-shaped spore cones.',
      ko: '잔잎으로 덮인 줄기가 기어가며 곤봉 모양 홀씨 이삭을 올려요.',
      ja: '細かい葉に覆われた茎がはい、棒状の胞子の穂を立てます。',
    },
  },
  Osmunda: {
    names: { en: 'Royal fern', ko: '고비속', ja: 'ゼンマイ属' },
    features: {
      en: 'Large ferns with woolly young coils and separate brown spore leaflets.',
      ko: '새순이 솜털에 싸여 말려 나오고 갈색 홀씨잎이 따로 달려요.',
      ja: '若芽は綿毛に包まれて巻き、褐色の胞子葉を別につけます。',
    },
  },
  Parthenocissus: {
    names: { en: 'Creeper', ko: '담쟁이덩굴속', ja: 'ツタ属' },
    features: {
      en: 'Climbers that cling with adhesive pads and redden in autumn.',
      ko: '빨판으로 붙어 오르고 가을에 붉게 물드는 덩굴이에요.',
      ja: '吸盤で張りつき、秋に紅葉するつるです。',
    },
  },
  Polystichum: {
    names: { en: 'Shield fern', ko: '나도히초미속', ja: 'イノデ属' },
    features: {
      en: 'Mostly evergreen ferns with scaly stalks and bristle-tipped leaflets.',
      ko: '잎자루에 비늘조각이 많고 잎조각 끝이 가시처럼 뾰족해요.',
      ja: '柄に鱗片が多く、羽片の先がとげ状にとがるシダです。',
    },
  },
  Pteridium: {
    names: { en: 'Bracken fern', ko: '고사리속', ja: 'ワラビ属' },
    features: {
      en: 'Colony-forming ferns with large, triangular fronds.',
      ko: '큰 세모꼴 잎이 무리 지어 자라는 고사리예요.',
      ja: '大きな三角形の葉が群生するシダです。',
    },
  },
  Pueraria: {
    names: { en: 'Kudzu vine', ko: '칡속', ja: 'クズ属' },
    features: {
      en: 'Vigorous vines with three large leaflets and purple pea flowers.',
      ko: '넓은 잎이 세 장이고 자주색 꽃이 피는 왕성한 덩굴이에요.',
      ja: '大きな3小葉と紫の蝶形の花をもつ、勢いの強いつるです。',
    },
  },
  Smilax: {
    names: { en: 'Greenbrier', ko: '청미래덩굴속', ja: 'サルトリイバラ属' },
    features: {
      en: 'Often prickly climbers with paired tendrils and curved leaf veins.',
      ko: '덩굴손이 쌍으로 나고 흔히 가시가 있으며 잎맥이 둥글게 휘어요.',
      ja: '巻きひげが対になり、多くはとげがあって葉脈が弧を描きます。',
    },
  },
  Toxicodendron: {
    names: { en: 'Poison ivy or lacquer tree', ko: '옻나무속', ja: 'ウルシ属' },
    features: {
      en: 'Trees, shrubs and vines with divided leaves that turn vivid red early.',
      ko: '겹잎이 일찍부터 새빨갛게 물드는 나무나 덩굴이에요.',
      ja: '複葉が早くから真っ赤に色づく木やつるです。',
    },
  },
  Viscum: {
    names: { en: 'Mistletoe', ko: '겨우살이속', ja: 'ヤドリギ属' },
    features: {
      en: 'Evergreens that grow as round, forking clumps on tree branches.',
      ko: '다른 나무의 가지에 붙어 둥지처럼 둥글게 자라는 늘푸른 식물이에요.',
      ja: 'ほかの木の枝に寄生し、丸く茂る常緑の植物です。',
    },
  },
  Vitis: {
    names: { en: 'Grapevine', ko: '포도속', ja: 'ブドウ属' },
    features: {
      en: 'Woody climbers with tendrils, broad leaves and shredding bark.',
      ko: '덩굴손과 넓은 잎이 있고 껍질이 길게 벗겨지는 덩굴나무예요.',
      ja: '巻きひげと広い葉をもち、樹皮が縦にはがれるつる性の木です。',
    },
  },
  Wisteria: {
    names: { en: 'Wisteria', ko: '등속', ja: 'フジ属' },
    features: {
      en: 'Woody twiners with long, hanging clusters of pea flowers.',
      ko: '나비 모양 꽃이 긴 송이로 늘어지는 덩굴나무예요.',
      ja: '蝶形の花が長い房になって垂れるつる性の木です。',
    },
  },
};
