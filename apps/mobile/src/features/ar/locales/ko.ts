import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  occluded: '지형에 가려짐',
  peakList: '내 주변 봉우리',
  compassPoints: {
    n: '북',
    ne: '북동',
    e: '동',
    se: '남동',
    s: '남',
    sw: '남서',
    w: '서',
    nw: '북서',
  },
  hint: {
    action: '나침반 도움말',
    message: '이름이 어긋나면 끌어서 맞추거나 휴대폰을 8자로 움직이세요.',
  },
  alignment: { message: '위치를 직접 맞췄어요', reset: '초기화' },
  status: {
    starting: { title: '준비하고 있어요', message: '휴대폰을 들어 능선을 비춰 보세요.' },
    noFix: {
      title: '현재 위치를 찾고 있어요',
      message: '하늘이 트인 곳에서 더 빨리 찾을 수 있어요.',
    },
    locationOff: {
      title: '위치 서비스가 꺼져 있어요',
      message: '봉우리 이름을 보려면 휴대폰 설정에서 켜 주세요.',
    },
    noCatalog: {
      title: '아직 산 정보가 없어요',
      message: '인터넷에 한 번 연결해 내려받으면 오프라인에서도 쓸 수 있어요.',
    },
    noPeaks: {
      title: '주변에 봉우리가 없어요',
      message: '{{distance}} 안에 등록된 봉우리가 없어요.',
    },
    noCompass: {
      title: '나침반을 찾을 수 없어요',
      message:
        '이 휴대폰에서는 화면에 이름을 표시할 수 없어요. 목록에서 봉우리 방향을 확인해 보세요.',
    },
  },
  permissions: {
    openSettings: '설정 열기',
    camera: {
      title: '저 봉우리, 이름이 뭘까요?',
      message: '카메라를 허용하고 능선을 비추면 봉우리 이름과 높이, 거리를 알려 드려요.',
      allow: '카메라 허용',
    },
    location: {
      title: '정확한 위치가 필요해요',
      message: '서 있는 곳을 알아야 어느 봉우리가 어디에 보이는지 계산할 수 있어요.',
      allow: '위치 허용',
    },
  },
  cameraFailed: {
    title: '카메라를 열 수 없어요',
    message: '카메라를 쓰고 있는 다른 앱을 닫고 다시 시도해 주세요.',
  },
  limit: {
    message: '프리미엄에서는 산행마다 봉우리 이름을 볼 수 있어요.',
    action: '프리미엄 보기',
  },
  photo: {
    title: 'AR 사진',
    saved: '내 AR 사진에 저장했어요',
    capture: '사진 찍기',
    share: '사진 공유',
    failed: '사진을 찍지 못했어요. 다시 시도해 주세요.',
  },
};
