import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  placeholder: '산, 등산 코스 검색',
  shortPlaceholder: '검색',
  clearText: '검색어 지우기',
  mountains: '산',
  trails: '코스',
  recent: '최근 검색',
  clearRecent: '전체 삭제',
  suggestions: '이름난 산',
  noResults: {
    title: '‘{{query}}’ 검색 결과가 없어요',
    message: '철자를 확인하거나 ㅂㅎㅅ처럼 초성으로 검색해 보세요.',
  },
  trailsOffline: '오프라인에서는 산만 검색할 수 있어요.',
};
