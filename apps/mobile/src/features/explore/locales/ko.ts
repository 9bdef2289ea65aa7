import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  filters: {
    distanceM: '거리',
    estDurationMin: '소요 시간',
    elevGainM: '상승 고도',
    seasonTag: '계절',
    any: '전체',
    under: '{{max}} 미만',
    between: '{{min}} ~ {{max}}',
    over: '{{min}} 이상',
    clear: '필터 초기화',
    moreResults: '가까운 산부터 보여 드려요. 지도를 옮기면 다른 산도 볼 수 있어요.',
    noMatchTitle: '조건에 맞는 산이 없어요',
    noMatchMessage: '범위를 넓히거나 필터를 줄여 보세요.',
  },
  layers: {
    title: '지도 종류',
    topographic: '지형도',
    topographicDescription: '음영 지형, 등고선, 등산로',
    standard: '일반 지도',
    standardDescription: '도로와 시가지. 인터넷 연결이 필요해요.',
    satellite: '위성 지도',
    satelliteDescription: '항공 사진. 인터넷 연결이 필요해요.',
  },
  locate: {
    label: '내 위치 보기',
    searching:
      '위치를 찾고 있어요. 위치 기능이 켜져 있는지 확인하고, 하늘이 트인 곳에서 시도해 보세요.',
  },
  offline: '오프라인이에요. 저장된 지도를 보여 드려요.',
  samePosition: '이 지점의 산',
  seasonalPicks: '{{season}} 추천 산',
  seasonalPicksNearUser: '내 주변 {{season}} 명산',
  indexFailed: '산 정보를 받지 못했어요',
  nearby: '이 지역의 산',
  collections: '모아 보기',
  top100: '한국의 100대 명산',
  forestTrails: '국가숲길',
  countryCount_other: '{{count, number}}개 국가 및 지역',
  sectionCount_other: '{{count}}개 구간',
  mappedDistance: '수록 거리 {{distance}}',
  sections: '구간',
  sort: { label: '정렬', distance: '가까운 순', elevation: '높은 순', name: '이름순' },
  emptyList: { title: '아직 정보가 없어요', message: '지도 데이터에 이 목록이 들어 있지 않아요.' },
  backToMap: '지도로 돌아가기',
};
