import type { Translation } from '../translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  appName: 'Hiking Map GPS',
  loading: '불러오는 중',
  offlineBanner: '오프라인이라 저장된 정보를 보여 드려요.',
  actions: {
    back: '뒤로',
    cancel: '취소',
    close: '닫기',
    closeMenu: '메뉴 닫기',
    continue: '계속',
    delete: '삭제',
    dismiss: '알림 닫기',
    done: '완료',
    more: '더 보기',
    notNow: '나중에',
    ok: '확인',
    openMenu: '메뉴 열기',
    resizeSheet: '패널 펼치기 또는 접기',
    retry: '다시 시도',
    save: '저장',
    seeAll: '전체 보기',
    share: '공유',
  },
  navigation: {
    map: '지도',
    records: '기록',
    hike: '산행',
    crew: '크루',
    arFinder: 'AR 산 찾기',
    offlineMaps: '오프라인 지도',
    premium: '프리미엄',
    settings: '설정',
  },
  elevationChart: {
    label: '고도 그래프',
    range: '{{distance}} 구간, 최저 {{lowest}}, 최고 {{highest}}',
    cursor: '{{distance}} 지점, 고도 {{elevation}}',
  },
  errors: {
    offline: { title: '오프라인 상태예요', message: '신호가 잡히면 다시 시도해 주세요.' },
    unreachable: {
      title: '서버에 연결할 수 없어요',
      message: '연결 상태를 확인하고 다시 시도해 주세요.',
    },
    server: { title: '서버에 문제가 생겼어요', message: '잠시 후 다시 시도해 주세요.' },
    sessionExpired: { title: '로그인이 만료됐어요', message: '설정에서 다시 로그인해 주세요.' },
    forbidden: { title: '권한이 없어요', message: '이 계정으로는 열거나 바꿀 수 없어요.' },
    notFound: { title: '찾을 수 없어요', message: '삭제되었을 수 있어요.' },
    tooLarge: { title: '용량이 너무 커요', message: '더 작은 파일로 시도해 주세요.' },
    rateLimited: {
      title: '시도 횟수가 너무 많아요',
      message: '조금 기다린 뒤 다시 시도해 주세요.',
    },
    contentRejected: { title: '사용할 수 없는 표현이 있어요', message: '내용을 고쳐 주세요.' },
    postingSuspended: {
      title: '글을 올릴 수 없는 계정이에요',
      message: '신고 검토 결과 글쓰기가 제한되었어요. 문의처는 이용약관에서 확인해 주세요.',
    },
    unknown: { title: '문제가 생겼어요', message: '다시 시도해 주세요.' },
  },
};
