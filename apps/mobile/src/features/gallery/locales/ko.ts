import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  proofPhotos: '인증 사진',
  arPhotos: '내 AR 사진',
  photo: '사진 {{number}}',
  retryBackup: '백업 다시 시도',
  backup: { sent: '백업됨', pending: '백업 대기 중', rejected: '백업 실패' },
  deletion: {
    action: '사진 삭제',
    title: '이 사진을 삭제할까요?',
    message: '내 모든 휴대폰에서 삭제돼요. 이미 공유한 사진은 그대로 남아요.',
  },
};
