import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  you: '自分',
  photo: '写真',
  today: '今日',
  yesterday: '昨日',
  deleted: '削除されました',
  emptyTitle: 'まだ投稿がありません',
  newMessages: '新着メッセージ',
  unread: '新着{{unreadCount}}件',
  loadOlder: '以前のメッセージ',
  scrollToEnd: '最新のメッセージへ移動',
  shareText: 'コピー・共有',
  offline: 'オフラインです。メッセージは電波が入りしだい送信されます。',
  unreachable: '再接続しています。新着メッセージが届いていない場合があります。',
  unavailable: {
    title: '会話を表示できません',
    message: '削除されたか、すでに参加していない会話です。',
    action: '前の画面へ',
  },
  composer: {
    label: 'メッセージ',
    send: '送信',
    addPhotos: '写真を追加',
    tooLong: 'メッセージは{{maxLength}}文字まで送信できます。',
    prohibited: '使用できない表現が含まれています。内容を見直してください。',
  },
  status: {
    sending: '送信中…',
    waiting: '電波を待っています',
    rejected: '未送信。長押しで確認できます。',
  },
  deletion: {
    title: 'このメッセージを削除しますか？',
    message: '全員の画面から削除されます。',
    unsentMessage: 'メッセージは送信されません。',
  },
  system: {
    joined: '{{name}}さんが参加しました',
    left: '{{name}}さんが退出しました',
    removed: '{{name}}さんがメンバーから外されました',
    becameLeader: '{{name}}さんがリーダーになりました',
    crewEnded: 'クルーは終了しました',
  },
};
