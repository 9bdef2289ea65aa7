import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  noVoice: {
    title: {
      ko: '이 휴대폰에 한국어 음성이 없어요',
      en: '이 휴대폰에 영어 음성이 없어요',
      ja: '이 휴대폰에 일본어 음성이 없어요',
    },
    installMessage: '한 번 설치하면 신호가 없는 곳에서도 읽어 드려요.',
    settingsMessage: '휴대폰 설정의 손쉬운 사용(접근성)에서 음성을 추가한 뒤 다시 시도해 주세요.',
    install: '음성 설치',
  },
  failed: {
    title: '음성으로 읽지 못했어요',
    message: '휴대폰의 텍스트 음성 변환 설정에서 음성이 다운로드되어 있는지 확인해 주세요.',
  },
};
