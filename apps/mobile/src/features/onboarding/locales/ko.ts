import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  welcome: {
    explore: {
      title: '다음 산을 찾아보세요',
      message: '거리, 시간, 오르막으로 코스를 비교하고 떠나기 전에 날씨도 확인하세요.',
    },
    record: {
      title: '한 걸음도 빠짐없이',
      message: '화면이 꺼져 있어도, 신호가 없는 곳에서도 걸어온 길을 그대로 기록해요.',
    },
    summit: {
      title: '오르기만 하면 인증',
      message: '정상에 닿으면 자동으로 기록돼요. 휴대폰은 주머니에 넣어 두세요.',
    },
    continueWithEmail: '이메일로 계속하기',
    freeFeatures: '산행 기록과 지도 검색은 언제나 무료예요.',
  },
  email: {
    title: '이메일을 알려 주세요',
    message: '로그인이나 가입에 쓸 인증 코드를 보내 드려요. 비밀번호는 필요 없어요.',
    label: '이메일 주소',
    invalid: 'name@example.com 형식으로 입력해 주세요.',
    submit: '인증 코드 받기',
    consent: '계속하면 이용약관에 동의하게 돼요.',
  },
  code: {
    title: '메일함을 확인하세요',
    message: '{{email}} 주소로 보낸 코드를 입력해 주세요. {{minutes}}분 동안 쓸 수 있어요.',
    label: '인증 코드',
    submit: '로그인',
    invalid: '코드가 맞지 않아요. 가장 최근 메일을 확인해 주세요.',
    expired: '더 이상 쓸 수 없는 코드예요. 새 코드를 받아 주세요.',
    spamHint: '메일이 보이지 않으면 스팸함도 확인해 보세요.',
    resend: '새 코드 받기',
    resendCountdown: '{{seconds}}초 뒤에 새 코드를 받을 수 있어요.',
    resent: '새 코드를 보냈어요.',
  },
  limited: {
    title: '시도 횟수가 너무 많아요',
    message: '{{duration}} 뒤에 다시 시도해 주세요.',
    enterCode: '코드 입력',
  },
  displayName: {
    title: '어떻게 불러 드릴까요?',
    message: '다른 등산객에게 보이는 이름이에요. 설정에서 언제든 바꿀 수 있어요.',
    label: '닉네임',
    invalid: '비속어 없이 1~{{maxLength}}자로 입력해 주세요.',
  },
  skipLocation: '위치 없이 둘러보기',
  expired: {
    title: '백업이 멈춰 있어요',
    message: '로그인이 만료됐어요. 산행 기록은 휴대폰에 그대로 있고, 다시 로그인하면 백업돼요.',
    action: '다시 로그인',
  },
};
