import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'アルバム',
  add: '写真を追加',
  seeAll: 'すべて見る（{{photoCount}}）',
  photoCount_other: '写真{{count}}枚',
  ownPhoto: '自分の写真',
  photoBy: '{{name}}さんの写真',
  empty: {
    title: 'まだ写真がありません',
    message: '当日の写真を共有しましょう。見られるのはメンバーだけで、位置情報は削除されます。',
  },
  uploading_other: '写真{{count}}枚をアップロード中…',
  waiting_other: '電波が戻ったら写真{{count}}枚をアップロードします。',
  failed_other: '写真{{count}}枚をアップロードできませんでした',
  limit:
    'アルバムの上限は合計{{maxCount}}枚、1人{{maxOwnCount}}枚です。さらに追加するには写真を削除してください。',
  delete: {
    action: '写真を削除',
    title: 'この写真を削除しますか？',
    message: '全員のアルバムから削除されます。',
  },
};
