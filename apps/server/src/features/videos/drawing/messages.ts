import type { Language } from '@hiking/domain/locale';

/** A test compares these with the app's labels. */
const en = {
  distance: 'Distance',
  time: 'Time',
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
    time: '시간',
    altitude: '고도',
    movingTime: '이동 시간',
    estimatedTime: '예상 시간',
    elevationGain: '상승 고도',
    summitReached: '정상 인증 완료',
    approximateTerrain: '추정 지형',
  },
  ja: {
    distance: '距離',
    time: '時間',
    altitude: '標高',
    movingTime: '移動時間',
    estimatedTime: '予想時間',
    elevationGain: '登り',
    summitReached: '登頂しました',
    approximateTerrain: '推定地形',
  },
};
