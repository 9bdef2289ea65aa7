import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '앨범',
  add: '사진 추가',
  seeAll: '전체 보기 ({{photoCount}})',
  photoCount_other: '사진 {{count}}장',
  ownPhoto: '내 사진',
  photoBy: '{{name}} 님의 사진',
  empty: {
    title: '아직 사진이 없어요',
    message: '그날의 사진을 나눠 보세요. 함께한 사람만 볼 수 있고, 위치 정보는 지워져요.',
  },
  uploading_other: '사진 {{count}}장을 올리는 중…',
  waiting_other: '신호가 잡히면 사진 {{count}}장을 올릴게요.',
  failed_other: '사진 {{count}}장을 올리지 못했어요',
  limit:
    '앨범에는 모두 {{maxCount}}장, 한 사람당 {{maxOwnCount}}장까지 올릴 수 있어요. 더 올리려면 몇 장을 삭제해 주세요.',
  delete: {
    action: '사진 삭제',
    title: '이 사진을 삭제할까요?',
    message: '모든 사람의 앨범에서 사라져요.',
  },
};
