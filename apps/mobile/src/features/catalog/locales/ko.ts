import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  top100: '100대 명산',
  forestTrail: '국가숲길',
  seasons: {
    springFlowers: '봄꽃',
    summerValleys: '여름 계곡',
    autumnLeaves: '단풍',
    silverGrass: '억새',
    snow: '설경',
  },
  mountainCount_other: '산 {{count, number}}곳',
  trailCount_other: '코스 {{count, number}}개',
  distanceAway: '{{distance}} 거리',
  summit: '정상: {{name}}',
  nearLocality: '{{name}} 부근',
  unknown: '정보 없음',
  unknownGain: '상승 고도 정보 없음',
  figures: {
    distance: '거리',
    duration: '휴식 제외',
    flatDuration: '평지 기준',
    gain: '상승 고도',
  },
  difficulty: { easy: '쉬움', moderate: '보통', hard: '어려움' },
  routeTypes: {
    toSummit: '정상까지 편도',
    overSummit: '정상 경유 편도',
    oneWay: '편도, 정상 미경유',
    summitLoop: '정상 경유 원점회귀',
    loop: '원점회귀, 정상 미경유',
    section: '국가숲길 구간',
  },
};
