import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '공유한 산행',
  empty: '아직 공유된 산행이 없어요. 내 기록을 올려 그날을 함께 남겨 보세요.',
  share: '산행 기록 공유',
  disclosure: '제목, 날짜, 기록 수치, 오른 정상과 대략적인 경로가 일행에게 보여요.',
  unshare: '{{title}} 공유 취소',
  noHikes: '공유할 산행이 없어요',
  noHikesMessage: '산행을 기록하면 여기에 나타나요.',
  notBackedUp: '아직 백업되지 않은 기록이에요. 백업이 끝난 뒤 다시 시도하세요.',
  totals: {
    hikers: '참가자',
    photos: '사진',
    distance: '기록 합계',
  },
  limit: '한 곳에 최대 {{maxCount}}개까지 공유할 수 있어요.',
};
