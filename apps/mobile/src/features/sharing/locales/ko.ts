import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  tabs: { label: '공유할 항목', card: '카드', proof: '인증 사진', video: '영상' },
  format: '이미지 비율',
  exportFailed: '이미지를 만들지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  privacy: {
    title: '출발·도착 지점 숨기기',
    endsHidden: '양 끝 {{distance}} 구간을 가려요.',
    allHidden: '경로가 짧아서 전체가 가려져요.',
    visible: '어디서 출발했는지 누구나 볼 수 있어요.',
  },
  card: {
    preview: '카드 미리보기',
    share: '카드 공유',
    designs: { relief: '지형', map: '지도', poster: '포스터' },
    backgroundOffline: '오프라인 상태라 기본 배경을 사용했어요.',
    backgroundUnavailable: '지형을 불러올 수 없어 기본 배경을 사용했어요.',
  },
  proof: {
    title: '산행을 인증해 보세요',
    message: '마음에 드는 사진을 고르면 정상 이름과 높이, 날짜, 경로를 넣어 드려요.',
    add: '사진 추가',
    change: '사진 바꾸기',
    preview: '인증 사진 미리보기',
    dragHint: '사진을 끌어서 위치를 맞춰 보세요.',
    saved: '저장됨',
    savedHint: '이 산행 기록에 저장했어요.',
    share: '사진 공유',
  },
  video: { title: '3D로 다시 보는 산행' },
};
