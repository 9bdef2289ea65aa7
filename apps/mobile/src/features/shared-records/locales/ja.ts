import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '共有された記録',
  empty: 'まだ記録は共有されていません。自分の記録を追加して、思い出を残しましょう。',
  share: '記録を共有',
  disclosure:
    'タイトル、日付、距離などの数値、登頂した山、おおまかなルートがメンバーに表示されます。',
  unshare: '「{{title}}」の共有をやめる',
  noHikes: '共有できる記録がありません',
  noHikesMessage: '登山を記録すると、ここに表示されます。',
  notBackedUp: 'この記録はまだバックアップされていません。完了後にもう一度お試しください。',
  totals: {
    hikers: '参加者',
    photos: '写真',
    distance: '記録の合計',
  },
  limit: '1つのグループに共有できる記録は{{maxCount}}件までです。',
};
