import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  welcome: {
    explore: {
      title: '次の山を見つけよう',
      message: '距離・時間・登りでコースを比べて、出発前に天気も確認できます。',
    },
    record: {
      title: '一歩一歩を記録',
      message: '画面がオフでも、電波が届かない場所でも、歩いたルートを記録します。',
    },
    summit: {
      title: '登るだけで登頂記録',
      message: '山頂に着くと自動で記録されます。スマホはポケットに入れたままで。',
    },
    continueWithEmail: 'メールで続ける',
    freeFeatures: '登山の記録と地図の検索はずっと無料です。',
  },
  email: {
    title: 'メールアドレスを入力',
    message: 'ログインや新規登録に使う認証コードをお送りします。パスワードは不要です。',
    label: 'メールアドレス',
    invalid: 'name@example.com の形式で入力してください。',
    submit: 'コードを送信',
    consent: '続けると、利用規約に同意したことになります。',
  },
  code: {
    title: 'メールをご確認ください',
    message: '{{email}} に送信したコードを入力してください。有効期限は{{minutes}}分です。',
    label: '認証コード',
    submit: 'ログイン',
    invalid: 'コードが違います。最新のメールをご確認ください。',
    expired: 'このコードは使えなくなりました。再送信してください。',
    spamHint: '届かない場合は迷惑メールフォルダもご確認ください。',
    resend: 'コードを再送信',
    resendCountdown: '{{seconds}}秒後に再送信できます。',
    resent: '新しいコードを送信しました。',
  },
  limited: {
    title: '試行回数が多すぎます',
    message: '{{duration}}後にお試しください。',
    enterCode: 'コードを入力',
  },
  displayName: {
    title: 'お名前を教えてください',
    message: 'ほかの登山者に表示される名前です。設定でいつでも変更できます。',
    label: '表示名',
    invalid: '不適切な表現を避け、1〜{{maxLength}}文字で入力してください。',
  },
  skipLocation: '位置情報なしで見る',
  expired: {
    title: 'バックアップ停止中',
    message:
      'ログインの有効期限が切れました。記録は端末に残っており、再ログインするとバックアップされます。',
    action: '再ログイン',
  },
};
