import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  attribution: '© OpenStreetMap 貢献者',
  cluster_other: '{{count}}座の山',
  routeStart: 'スタート地点',
  routeEnd: 'ゴール地点',
  ownPosition: '現在地',
  chartPosition: '標高グラフで選んだ地点',
};
