import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  location: {
    requestable: {
      title: '地図に現在地を表示',
      message:
        '現在地の表示、登山の記録、登頂の判定に位置情報を使います。記録を開始すると、画面がオフの間も使用します。',
      summary: '記録には位置情報が必要です。',
      action: '位置情報を許可',
    },
    blocked: {
      title: '位置情報がオフです',
      message:
        '位置情報がないと登山を記録できません。端末の設定で位置情報の利用を許可してください。山やコースはこのまま閲覧できます。',
      summary: '位置情報がオフのため、記録できません。',
      action: '設定を開く',
    },
    approximate: {
      title: '正確な位置情報をオンに',
      message:
        'おおよその位置では、歩いている道や登頂を判定できません。端末の設定で正確な位置情報をオンにしてください。',
      summary: '記録には正確な位置情報が必要です。',
      action: '設定を開く',
    },
  },
  notifications: {
    title: '登頂をお知らせします',
    message: 'スマホがポケットの中でも、山頂に着いたときやルートを外れたときに通知します。',
    action: '通知を許可',
  },
};
