import type { Language } from '@hiking/domain/locale';

const en = {
  distance: 'Distance',
  elapsedTime: 'Elapsed',
  altitude: 'Altitude',
  movingTime: 'Moving time',
  estimatedTime: 'Estimated time',
  elevationGain: 'Elevation gain',
  summitReached: 'Summit reached',
  approximateTerrain: 'Approximate terrain',
};

export type VideoMessages = typeof en;

export const MESSAGES_BY_LANGUAGE: Record<Language, VideoMessages> = {
  en,
  ko: {
    distance: '거리',
    elapsedTime: '경과 시간',
    altitude: '고도',
    movingTime: '이동 시간',
    estimatedTime: '예상 시간',
    elevationGain: '누적 상승',
    summitReached: '정상 도착',
    approximateTerrain: '추정 지형',
  },
  ja: {
    distance: '距離',
    elapsedTime: '経過時間',
    altitude: '標高',
    movingTime: '移動時間',
    estimatedTime: '予想時間',
    elevationGain: '累積標高',
    summitReached: '登頂しました',
    approximateTerrain: '推定の地形',
  },
};
