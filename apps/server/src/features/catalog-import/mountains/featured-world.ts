import { AUTUMN, SPRING, type FeaturedRow, type NameRow } from './featured-row';

/**
 * Well-known summits by country code. Positions: Geospatial Information Authority of Japan
 * (国土地理院), Wikidata, Open Peaks, OpenStreetMap and Peakbagger. The season tags and the
 * translations are model-labelled.
 */
export const WORLD_ROWS_BY_COUNTRY_CODE: Record<string, FeaturedRow[]> = {
  JP: [
    ['fuji', '후지산', 'Mount Fuji', '富士山', 35.3607, 138.7274, 3776],
    ['takao', '다카오산', 'Mount Takao', '高尾山', 35.6252, 139.2436, 599, SPRING, AUTUMN],
    ['kitadake', '기타다케', 'Kitadake', '北岳', 35.6743, 138.2388, 3193],
    ['yarigatake', '야리가타케', 'Yarigatake', '槍ヶ岳', 36.342, 137.6476, 3180],
    ['okuhotakadake', '오쿠호타카다케', 'Okuhotakadake', '奥穂高岳', 36.2892, 137.648, 3190],
    ['tateyama', '다테야마', 'Tateyama', '立山', 36.576, 137.6198, 3015],
    ['daisetsuzan', '다이세쓰산', 'Daisetsuzan', '大雪山', 43.6636, 142.8541, 2291],
    ['hakusan', '하쿠산', 'Hakusan', '白山', 36.1551, 136.7714, 2702],
    ['ishizuchi', '이시즈치산', 'Mount Ishizuchi', '石鎚山', 33.7678, 133.1151, 1982, AUTUMN],
    ['miyanoura', '미야노우라다케', 'Miyanouradake', '宮之浦岳', 30.336, 130.5043, 1936, SPRING],
    ['tsukuba', '쓰쿠바산', 'Mount Tsukuba', '筑波山', 36.2254, 140.1069, 877, SPRING, AUTUMN],
  ],
  NP: [['everest', '에베레스트산', 'Mount Everest', 'エベレスト', 27.9881, 86.925, 8849]],
  FR: [['mont-blanc', '몽블랑', 'Mont Blanc', 'モンブラン', 45.8328, 6.865, 4806]],
  CH: [
    ['matterhorn', '마터호른', 'Matterhorn', 'マッターホルン', 45.9764, 7.6586, 4478],
    ['jungfrau', '융프라우', 'Jungfrau', 'ユングフラウ', 46.5368, 7.9626, 4158],
  ],
  TZ: [['kilimanjaro', '킬리만자로산', 'Kilimanjaro', 'キリマンジャロ', -3.0764, 37.354, 5895]],
  US: [
    ['denali', '데날리산', 'Denali', 'デナリ', 63.0691, -151.0063, 6190],
    ['whitney', '휘트니산', 'Mount Whitney', 'ホイットニー山', 36.5786, -118.292, 4421],
    ['rainier', '레이니어산', 'Mount Rainier', 'レーニア山', 46.8529, -121.7604, 4392],
    ['half-dome', '하프 돔', 'Half Dome', 'ハーフドーム', 37.746, -119.5332, 2694],
    ['elbert', '엘버트산', 'Mount Elbert', 'エルバート山', 39.1178, -106.4453, 4401],
    ['washington', '워싱턴산', 'Mount Washington', 'ワシントン山', 44.2705, -71.3033, 1917],
  ],
  PK: [['k2', 'K2', 'K2', 'K2', 35.8811, 76.5133, 8611]],
  AR: [['aconcagua', '아콩카과산', 'Aconcagua', 'アコンカグア', -32.6532, -70.0112, 6961]],
  TW: [['yushan', '위산', 'Yushan', '玉山', 23.47, 120.9573, 3952]],
  MY: [['kinabalu', '키나발루산', 'Mount Kinabalu', 'キナバル山', 6.075, 116.5586, 4095]],
  DE: [['zugspitze', '추크슈피체', 'Zugspitze', 'ツークシュピッツェ', 47.4212, 10.9863, 2962]],
  GB: [
    ['ben-nevis', '벤네비스산', 'Ben Nevis', 'ベン・ネビス', 56.7969, -5.0036, 1345],
    ['snowdon', '스노든산', 'Snowdon', 'スノードン山', 53.0685, -4.0762, 1085],
  ],
  ES: [
    ['teide', '테이데산', 'Teide', 'テイデ山', 28.2724, -16.6425, 3715],
    ['aneto', '아네토산', 'Aneto', 'アネト山', 42.631, 0.6567, 3404],
    ['mulhacen', '물라센산', 'Mulhacén', 'ムラセン山', 37.0533, -3.3114, 3479],
  ],
  AD: [
    ['coma-pedrosa', '코마페드로사산', 'Coma Pedrosa', 'コマ・ペドローザ', 42.5918, 1.4437, 2943],
  ],
  AT: [
    [
      'grossglockner',
      '그로스글로크너산',
      'Grossglockner',
      'グロースグロックナー',
      47.0745,
      12.6938,
      3798,
    ],
  ],
  IT: [
    [
      'gran-paradiso',
      '그란파라디소산',
      'Gran Paradiso',
      'グラン・パラディーゾ',
      45.518,
      7.2672,
      4061,
    ],
  ],
  SI: [['triglav', '트리글라우산', 'Triglav', 'トリグラウ山', 46.3783, 13.8367, 2864]],
  SK: [['rysy', '리시산', 'Rysy', 'リシィ山', 49.1794, 20.0881, 2501]],
  BG: [['musala', '무살라산', 'Musala', 'ムサラ山', 42.1792, 23.5853, 2925]],
  NO: [['galdhopiggen', '갈회피겐산', 'Galdhøpiggen', 'ガルフピッゲン', 61.6364, 8.3125, 2469]],
  RU: [['elbrus', '옐브루스산', 'Mount Elbrus', 'エルブルス山', 43.3525, 42.4379, 5642]],
  MA: [['toubkal', '투브칼산', 'Toubkal', 'ツブカル山', 31.0604, -7.9151, 4167]],
  CN: [['taishan', '태산', 'Mount Tai', '泰山', 36.2571, 117.1029, 1545]],
  VN: [['fansipan', '판시판산', 'Fansipan', 'ファンシーパン', 22.3033, 103.7753, 3143]],
  ID: [['rinjani', '린자니산', 'Mount Rinjani', 'リンジャニ山', -8.4118, 116.458, 3726]],
  AU: [
    ['kosciuszko', '코지어스코산', 'Mount Kosciuszko', 'コジオスコ山', -36.4558, 148.2635, 2228],
  ],
  NZ: [['aoraki', '쿡산', 'Aoraki / Mount Cook', 'クック山', -43.595, 170.1419, 3724]],
  MX: [['orizaba', '오리사바산', 'Pico de Orizaba', 'オリサバ山', 19.0302, -97.27, 5636]],
  EC: [['cotopaxi', '코토팍시산', 'Cotopaxi', 'コトパクシ山', -0.6806, -78.4378, 5897]],
};

export const WORLD_SUMMIT_NAME_BY_ID: Record<string, NameRow> = {
  daisetsuzan: ['아사히다케', 'Asahidake', '旭岳'],
  fuji: ['겐가미네', 'Kengamine', '剣ヶ峯'],
  hakusan: ['고젠가미네', 'Gozengamine', '御前峰'],
  ishizuchi: ['덴구다케', 'Tengudake', '天狗岳'],
  kilimanjaro: ['우후루 피크', 'Uhuru Peak', 'ウフル・ピーク'],
  tateyama: ['오난지야마', 'Onanjiyama', '大汝山'],
};
