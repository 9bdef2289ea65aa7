import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  unknownDevice: 'スマートフォン',
  lastUsedOn: '{{date}}に使用',
  passkeys: {
    title: 'パスキー',
    summary: '顔や指紋でログイン',
    signIn: 'パスキーでログイン',
    offer: '次回からコード不要に',
    offerAction: 'パスキー追加',
    emptyTitle: 'コードなしでログイン',
    explanation:
      'パスキーがあれば、顔・指紋・画面ロックでログインできます。なくしてもメールのコードでログインできます。',
    unsupported: 'この端末ではパスキーを使えません。メールのコードでいつでもログインできます。',
    add: 'パスキーを追加',
    addedOn: '{{date}}に追加',
    remove: '{{deviceName}}のパスキーを削除',
    removeTitle: 'パスキーの削除',
    removeMessage:
      'このパスキーではログインできなくなります。パスワードマネージャーからも削除できます。',
    notFoundTitle: '登録済みのパスキーがありません',
    notFoundMessage: 'メールでログインしてから、設定でパスキーを追加してください。',
    results: {
      added: 'パスキーを追加しました。',
      alreadyRegistered: 'この端末にはすでにパスキーがあります。',
      unavailable: '先に画面ロックとパスワードマネージャーを設定してください。',
    },
  },
  devices: {
    title: 'ログイン中の端末',
    explanation:
      'なくした端末や心当たりのない端末は、ここでログアウトし、パスキーも削除してください。',
    current: 'この端末',
    signOut: 'ログアウト',
    signOutTitle: '{{deviceName}}をログアウトしますか？',
    signOutMessage: '再ログインするまで、その端末のバックアップ、位置共有、通知が止まります。',
  },
  deletion: {
    title: 'アカウントの削除',
    introduction:
      '削除すると元に戻せません。登山記録を残すには、先に記録タブから書き出してください。',
    access: {
      title: 'すぐにログアウト',
      message: 'この端末のデータはすぐに、ログイン中の他の端末では次の接続時に消去されます。',
    },
    data: {
      title: 'データが削除されます',
      message:
        '登山記録、植物、写真、動画、メッセージ、バッジは30日以内にサーバーから消去されます。',
    },
    groups: {
      title: 'グループから退出します',
      message: 'クルーのリーダーは他のメンバーに引き継がれ、主催するイベントは中止されます。',
    },
    billingTitle: 'プレミアムは別途解約を',
    billingMessage: '登録中の場合、ストアで解約するまで請求が続きます。',
    billingAction: '管理',
    action: 'アカウントを削除',
    confirmTitle: '本当に削除しますか？',
    confirmMessage: '{{email}} のアカウントとすべてのデータが完全に削除されます。',
    confirmAction: '完全に削除',
    doneTitle: 'アカウントの削除完了',
    doneMessage:
      'データは30日以内にサーバーから消去されます。プレミアムをご利用の場合は、ストアで解約してください。',
  },
  deletedElsewhere: {
    title: 'アカウント削除済み',
    review: '確認する',
    message:
      'このアカウントはサーバーから削除されました。この端末にしかない記録を守るため、ご自身で消去するまでデータは残ります。',
    export: '登山記録を書き出す',
    erase: 'この端末から消去',
    confirmTitle: 'データを消去しますか？',
    confirmMessage:
      '登山記録、植物、写真が完全に削除されます。残したいものは先に書き出してください。',
    doneMessage:
      'サーバーでアカウントが削除されたため、この端末のデータも消去しました。プレミアムをご利用の場合は、ストアで解約してください。',
  },
};
