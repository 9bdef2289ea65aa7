import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  photo: '사진',
  notLoaded: '{{label}}, 아직 내려받지 못함',
  viewer: {
    title: '사진 보기',
    position: '{{number}} / {{photoCount}}',
    previous: '이전 사진',
    next: '다음 사진',
    originalNotLoaded: '원본 사진을 내려받지 못했어요.',
  },
  chooser: {
    title: '사진 추가',
    camera: '사진 찍기',
    library: '앨범에서 선택',
    errors: {
      permissionDenied: '사진을 찍으려면 휴대폰 설정에서 카메라 접근을 허용해 주세요.',
      cameraUnavailable: '카메라를 사용할 수 없어요. 앨범에서 사진을 선택해 주세요.',
      unreadable: '이 사진은 열 수 없어요. 다른 사진을 선택해 주세요.',
    },
  },
};
