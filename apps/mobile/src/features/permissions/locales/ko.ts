import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  location: {
    requestable: {
      title: '지도에서 내 위치를 확인하세요',
      message:
        '현재 위치 표시, 산행 기록, 정상 인증에 위치 정보를 사용해요. 산행을 시작하면 화면이 꺼져 있을 때도 사용해요.',
      summary: '산행을 기록하려면 위치 권한이 필요해요.',
      action: '위치 허용',
    },
    blocked: {
      title: '위치 권한이 꺼져 있어요',
      message:
        '위치 권한이 없으면 산행을 기록할 수 없어요. 휴대폰 설정에서 이 앱의 위치 권한을 허용해 주세요. 산과 코스는 계속 둘러볼 수 있어요.',
      summary: '위치 권한이 꺼져 있어 산행을 기록할 수 없어요.',
      action: '설정 열기',
    },
    approximate: {
      title: '정확한 위치를 켜 주세요',
      message:
        '대략적인 위치로는 어느 길을 걷는지, 정상에 도착했는지 알 수 없어요. 휴대폰 설정에서 정확한 위치를 켜 주세요.',
      summary: '산행을 기록하려면 정확한 위치가 필요해요.',
      action: '설정 열기',
    },
  },
  notifications: {
    title: '정상에 닿으면 알려 드려요',
    message: '휴대폰이 주머니에 있어도 정상에 도착하거나 코스를 벗어나면 바로 알 수 있어요.',
    action: '알림 허용',
  },
};
