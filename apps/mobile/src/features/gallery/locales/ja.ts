import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  proofPhotos: '記念写真',
  arPhotos: '撮影したAR写真',
  photo: '写真{{number}}',
  retryBackup: 'バックアップを再試行',
  backup: { sent: 'バックアップ済み', pending: 'バックアップ待ち', rejected: 'バックアップ失敗' },
  deletion: {
    action: '写真を削除',
    title: '写真を削除しますか？',
    message: 'すべての端末から削除されます。すでに共有した写真は残ります。',
  },
};
