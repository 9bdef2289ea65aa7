import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  name: 'プレミアム',
  unlimited: '無制限',
  alwaysFree: '記録、検索、オフライン地図、SOSはずっと無料です。',
  renewalTerms:
    '登録時に{{store}}アカウントへ請求されます。更新の24時間前までにストアで解約しない限り、期間ごとに自動で請求されます。',
  restore: '購入を復元',
  stores: { apple: 'App Store', google: 'Google Play' },
  features: {
    plant: {
      name: '植物スキャン',
      benefit: '草花の名前がわかる',
      freeLimit: '無料は1日{{limit}}回',
      limitReached: '今日の無料{{limit}}回は使用済み',
      remaining: '今日の無料 {{limit}}回中あと{{remainingCount}}回',
    },
    preview3d: {
      name: '3Dプレビュー',
      benefit: 'コースを空から下見',
      freeLimit: '無料は月{{limit}}回',
      limitReached: '今月の無料{{limit}}回は使用済み',
      remaining: '無料 {{limit}}回中あと{{remainingCount}}回',
    },
    ar: {
      name: 'AR山ファインダー',
      benefit: '見える山の名前がわかる',
      freeLimit: '無料は{{limit}}回まで',
      limitReached: '無料{{limit}}回は使用済みです',
      remaining: '無料お試し {{limit}}回中あと{{remainingCount}}回',
    },
  },
  limit: {
    resetsAt: '{{time}}にリセットされます。',
    neverResets: '無料お試しはリセットされません。',
  },
  offer: {
    title: '山をもっと自由に',
    message: 'スキャンも、下見も、山座同定も。どの山でも回数を気にせず使えます。',
    summary: '植物スキャン・3D・ARが無制限',
    renewal: '自動更新・いつでも解約できます',
    subscribe: {
      day_other: '{{price}}／{{count}}日で登録',
      week_other: '{{price}}／{{count}}週間で登録',
      month_other: '{{price}}／{{count}}か月で登録',
      year_other: '{{price}}／{{count}}年で登録',
    },
    offline: '電波の届く場所で登録や復元ができます。',
    unavailable: '料金を取得できませんでした。{{store}}にログインしているかご確認ください。',
  },
  member: {
    title: '思いきり楽しもう',
    active: 'プレミアムを利用中',
    renewsOn: '{{date}}に更新',
    endsOn: '更新されず{{date}}に終了します',
    paidUntil: '{{date}}までお支払い済み',
    manage: 'サブスクリプションを管理',
    otherStore: '登録に使った{{store}}アカウントで管理できます。',
  },
  outcomes: {
    pending: {
      title: 'お支払いを待っています',
      message: '承認またはお支払いが完了すると、プレミアムが自動で始まります。',
    },
    unconfirmed: {
      title: '購入は完了しています',
      message:
        '今は購入を確認できませんでした。アプリを開くたびに再確認するので、再度のお支払いは不要です。',
    },
    otherAccount: {
      title: '別のアカウントで利用中',
      message:
        'このサブスクリプションは別のHiking Map GPSアカウントのものです。登録時のメールアドレスでログインしてください。',
    },
    refused: {
      title: '購入を確認できません',
      message: '「購入を復元」をお試しください。請求済みの場合は{{store}}に返金を申請できます。',
    },
    notFound: {
      title: '登録が見つかりません',
      message: 'この{{store}}アカウントには、有効なプレミアムの登録がありません。',
    },
    failed: {
      title: '完了できませんでした',
      message: '通信状況と{{store}}アカウントを確認して、もう一度お試しください。',
    },
  },
};
