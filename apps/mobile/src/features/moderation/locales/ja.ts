import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  terms: {
    title: 'はじめて投稿する前に',
    respect: 'ほかの登山者を尊重し、共有する権利のある内容だけを投稿してください。',
    prohibited: '嫌がらせ、差別的な表現、性的な内容、スパムは禁止です。',
    enforcement: '報告された投稿は確認のうえ削除し、投稿者の利用を制限することがあります。',
    read: '利用規約を読む',
    accept: '同意する',
  },
  report: {
    action: '報告',
    title: '報告する理由',
    confirmation: 'ご報告ありがとうございます。内容を確認します。',
    reasons: {
      spam: 'スパム・詐欺',
      harassment: '嫌がらせ・差別的な表現',
      sexual: '性的な内容',
      dangerous: '危険・違法な内容',
      other: 'その他',
    },
  },
  block: {
    action: '{{name}}さんをブロック',
    title: '{{name}}さんをブロックしますか？',
    message:
      'この人のメッセージ、写真、イベントは表示されなくなり、相手には通知されません。同じクルーでは、位置とSOSは引き続き届きます。',
    confirm: 'ブロック',
  },
  blocked: {
    title: 'ブロック中のユーザー',
    unblock: '解除',
    explanation:
      'ブロック中のユーザーのメッセージ、写真、イベントは表示されません。クルーのSOSはブロック中でも届きます。',
    emptyTitle: 'ブロック中のユーザーはいません',
    emptyMessage: 'メッセージを長押しすると、送信者をブロックしたり報告したりできます。',
  },
};
