import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  top100: '韓国100名山',
  forestTrail: '国家森林トレイル',
  seasons: {
    springFlowers: '春の花',
    summerValleys: '夏の渓谷',
    autumnLeaves: '紅葉',
    silverGrass: 'ススキ',
    snow: '雪景色',
  },
  mountainCount_other: '{{count, number}}座',
  trailCount_other: '{{count, number}}コース',
  distanceAway: '{{distance}}先',
  summit: '山頂：{{name}}',
  nearLocality: '{{name}}付近',
  unknown: '不明',
  unknownGain: '登り不明',
  figures: { distance: '距離', duration: '休憩を除く', flatDuration: '平地の場合', gain: '登り' },
  difficulty: { easy: 'やさしい', moderate: 'ふつう', hard: 'きつい' },
  routeTypes: {
    toSummit: '山頂まで片道',
    overSummit: '山頂を通る片道',
    oneWay: '片道・山頂は通らない',
    summitLoop: '山頂を通る周回',
    loop: '周回・山頂は通らない',
    section: '森林トレイルの区間',
  },
};
