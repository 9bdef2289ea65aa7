import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  attribution: '© OpenStreetMap 기여자',
  cluster_other: '산 {{count}}곳',
  routeStart: '출발 지점',
  routeEnd: '도착 지점',
  ownPosition: '현재 위치',
  chartPosition: '고도 그래프에서 선택한 지점',
};
