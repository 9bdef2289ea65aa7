import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '랭킹',
  summary: '월간 순위와 전체 순위',
  period: '기간',
  periods: { thisMonth: '이번 달', lastMonth: '지난달', allTime: '전체' },
  metrics: { distance: '거리', elevGain: '상승 고도', summits: '정상' },
  summitCount_other: '{{count}}곳',
  entry: '{{position}}위, {{name}}, {{score}}',
  own: {
    visible: '{{total}}명 중 {{position}}위',
    hidden: '참여하면 {{position}}위',
    unranked: '아직 순위가 없어요',
    shownAs: '표시 이름: {{name}}',
  },
  optIn: { message: '참여하면 닉네임과 누적 기록이 공개돼요.', action: '랭킹 참여하기' },
  optOut: '랭킹에서 빠지기',
  rule: '이 앱으로 기록한 산행만 집계해요. 가져온 파일과 차량 속도로 이동한 구간은 빠져요.',
  empty: { title: '아직 순위에 오른 사람이 없어요', action: '산행 기록하기' },
};
