import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  placeholder: '山やコースを検索',
  shortPlaceholder: '検索',
  clearText: '入力をクリア',
  mountains: '山',
  trails: 'コース',
  recent: '最近の検索',
  clearRecent: '消去',
  suggestions: '有名な山',
  noResults: {
    title: '「{{query}}」は該当なし',
    message: 'つづりを確認するか、かなや現地の名前でお試しください。',
  },
  trailsOffline: 'オフラインのため、山のみ検索できます。',
};
