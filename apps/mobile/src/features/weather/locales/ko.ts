import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  areaTitle: '이 지역 날씨',
  weeklyForecast: '주간 예보',
  loading: '예보를 불러오는 중',
  today: '오늘',
  now: '지금',
  dayLabel: '{{day}}, {{condition}}, 최고 {{high}}, 최저 {{low}}',
  conditions: {
    clear: '맑음',
    partlyCloudy: '구름 조금',
    cloudy: '흐림',
    fog: '안개',
    lightRain: '약한 비',
    rain: '비',
    heavyRain: '강한 비',
    sleet: '진눈깨비',
    snow: '눈',
    thunderstorm: '천둥·번개',
  },
  sunrise: '일출',
  sunset: '일몰',
  noSunEvent: '없음',
  polarDay: '백야',
  polarNight: '극야',
  rain: '강수량',
  fireRisk: '산불 위험',
  fireRisks: { low: '낮음', moderate: '보통', high: '높음', veryHigh: '매우 높음' },
  unknown: '정보 없음',
  wind: '바람 최대 {{speed}}',
  strongWind: '강풍 최대 {{speed}}',
  shelters_other: '주변 대피소 {{count}}곳',
  noShelters: '확인된 대피소 없음',
  sheltersUnknown: '대피소 정보: 이 지역에서는 제공되지 않아요',
  sample: '샘플',
  source: {
    summit: '정상 기준 예보 · {{sourceName}} 제공 · {{age}} 발표',
    area: '{{sourceName}} 제공 · {{age}} 발표',
    sample: '실제 예보가 아닌 샘플 날씨예요 · {{age}} 갱신',
  },
  guidance: '출발 전에 현지 날씨와 입산 통제, 공식 안내를 확인하세요.',
  estimateAndGuidance:
    '산불 위험은 날씨로 추정한 값이며 공식 경보가 아니에요. 출발 전에 입산 통제와 공식 안내를 확인하세요.',
  missing: {
    notCovered: {
      title: '이 지역에서는 제공되지 않아요',
      message: '날씨와 산불 위험은 현지 예보를 확인하세요.',
    },
    offline: { title: '저장된 예보가 없어요', message: '오프라인 상태예요. 연결되면 불러올게요.' },
    failed: { title: '예보를 불러오지 못했어요', message: '서비스가 응답하지 않아요.' },
  },
  startAdvice: {
    startToday: '해 지기 전에 돌아오려면 <bold>{{time}}까지 출발</bold>하세요.',
    startTomorrow: '오늘은 늦었어요. <bold>내일 {{time}}까지 출발</bold>하세요.',
    exceedsDaylight:
      '<bold>해가 떠 있는 동안 마치기 어려운 코스예요.</bold> 헤드랜턴을 챙기거나 숙박을 계획하세요.',
    polarNight: '<bold>이 시기에는 해가 뜨지 않는 지역이에요.</bold> 헤드랜턴을 챙기세요.',
  },
};
