import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  name: '프리미엄',
  unlimited: '무제한',
  alwaysFree: '산행 기록, 검색, 오프라인 지도, SOS는 언제나 무료예요.',
  renewalTerms:
    '구독하면 {{store}} 계정으로 결제돼요. 갱신 24시간 전까지 스토어에서 해지하지 않으면 기간마다 자동으로 결제돼요.',
  restore: '구매 복원',
  stores: { apple: 'App Store', google: 'Google Play' },
  features: {
    plant: {
      name: '식물 스캔',
      benefit: '길에서 만난 식물의 이름',
      freeLimit: '무료는 하루 {{limit}}회',
      limitReached: '오늘 무료 스캔 {{limit}}회를 모두 썼어요',
      remaining: '오늘 무료 {{limit}}회 중 {{remainingCount}}회 남음',
    },
    preview3d: {
      name: '3D 미리보기',
      benefit: '하늘에서 먼저 보는 코스',
      freeLimit: '무료는 월 {{limit}}회',
      limitReached: '이번 달 무료 미리보기 {{limit}}회를 모두 썼어요',
      remaining: '무료 {{limit}}회 중 {{remainingCount}}회 남음',
    },
    ar: {
      name: 'AR 산 찾기',
      benefit: '눈앞에 보이는 봉우리 이름',
      freeLimit: '무료는 총 {{limit}}회',
      limitReached: 'AR 무료 체험 {{limit}}회를 모두 썼어요',
      remaining: '무료 체험 {{limit}}회 중 {{remainingCount}}회 남음',
    },
  },
  limit: {
    resetsAt: '{{time}}에 다시 채워져요.',
    neverResets: '무료 체험은 다시 채워지지 않아요.',
  },
  offer: {
    title: '제한 없이 즐기는 산행',
    message: '어느 산에서든 마음껏 스캔하고, 미리 보고, 둘러보세요.',
    summary: '식물 스캔, 3D, AR 무제한',
    renewal: '자동 갱신 · 언제든 해지할 수 있어요',
    subscribe: {
      day_other: '{{count}}일마다 {{price}}에 구독하기',
      week_other: '{{count}}주마다 {{price}}에 구독하기',
      month_other: '{{count}}개월마다 {{price}}에 구독하기',
      year_other: '{{count}}년마다 {{price}}에 구독하기',
    },
    offline: '인터넷에 연결되면 구독하거나 복원할 수 있어요.',
    unavailable: '가격을 불러오지 못했어요. {{store}}에 로그인돼 있는지 확인해 주세요.',
  },
  member: {
    title: '마음껏 즐겨 보세요',
    active: '프리미엄 이용 중',
    renewsOn: '{{date}}에 갱신돼요',
    endsOn: '갱신 없이 {{date}}에 끝나요',
    paidUntil: '{{date}}까지 결제됨',
    manage: '구독 관리',
    otherStore: '구독할 때 사용한 {{store}} 계정에서 관리할 수 있어요.',
  },
  outcomes: {
    pending: {
      title: '결제를 기다리고 있어요',
      message: '승인이나 결제가 끝나면 프리미엄이 자동으로 시작돼요.',
    },
    unconfirmed: {
      title: '구매 내역은 안전해요',
      message:
        '지금은 구매를 확인하지 못했어요. 앱을 열 때마다 다시 확인하니 또 결제하지 않아도 돼요.',
    },
    otherAccount: {
      title: '다른 계정에서 이용 중이에요',
      message:
        '이 구독은 다른 Hiking Map GPS 계정에 연결돼 있어요. 구독할 때 쓴 이메일로 로그인해 주세요.',
    },
    refused: {
      title: '구매를 확인할 수 없어요',
      message: '구매 복원을 눌러 보세요. 이미 결제됐다면 {{store}}에 환불을 요청할 수 있어요.',
    },
    notFound: {
      title: '구독 내역이 없어요',
      message: '이 {{store}} 계정에는 이용 중인 프리미엄 구독이 없어요.',
    },
    failed: {
      title: '완료하지 못했어요',
      message: '인터넷 연결과 {{store}} 계정을 확인하고 다시 시도해 주세요.',
    },
  },
};
