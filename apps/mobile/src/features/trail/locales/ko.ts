import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  exportGpx: 'GPX 내보내기',
  directions: '들머리 길찾기',
  openMountain: '{{name}} 정보',
  noElevation: '고도 정보가 없어 오르막을 알 수 없어요. 표시된 시간보다 여유 있게 계획하세요.',
  returnLeg: '편도 기준이에요. 왕복하면 휴식을 빼고 약 {{duration}} 걸려요.',
  alongTheWay: '코스에서 만나는 곳',
  fromStart: '출발점에서 {{distance}}',
  sources: {
    routed: '지도에 등록된 등산로로 계산한 코스예요. 현장 이정표를 따르고 통제 여부를 확인하세요.',
    relation: 'OpenStreetMap에 등록된 코스예요. 현장 이정표를 따르고 통제 여부를 확인하세요.',
    course:
      '공공데이터의 코스로, 비법정 탐방로나 통제 구간이 있을 수 있어요. 현장 이정표를 따르세요.',
  },
};
