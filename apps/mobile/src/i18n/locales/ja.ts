import type { Translation } from '../translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  appName: 'Hiking Map GPS',
  loading: '読み込み中',
  offlineBanner: 'オフライン：保存済みの情報を表示中',
  actions: {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    closeMenu: 'メニューを閉じる',
    continue: '続ける',
    delete: '削除',
    dismiss: 'お知らせを閉じる',
    done: '完了',
    more: 'その他の操作',
    notNow: 'あとで',
    ok: 'OK',
    openMenu: 'メニューを開く',
    resizeSheet: 'パネルを開閉',
    retry: '再試行',
    save: '保存',
    seeAll: 'すべて見る',
    share: '共有',
  },
  navigation: {
    map: '地図',
    records: '記録',
    hike: '登山',
    crew: 'クルー',
    arFinder: 'AR山ファインダー',
    audiobooks: 'オーディオブック',
    meetups: 'イベント',
    plants: '植物',
    missions: 'ミッション',
    offlineMaps: 'オフライン地図',
    premium: 'プレミアム',
    settings: '設定',
  },
  elevationChart: {
    label: '標高グラフ',
    range: '距離{{distance}}、最低{{lowest}}、最高{{highest}}',
    cursor: '{{distance}}地点、標高{{elevation}}',
  },
  errors: {
    offline: { title: 'オフラインです', message: '電波の届く場所でもう一度お試しください。' },
    unreachable: {
      title: '接続できません',
      message: '通信状況を確認して、もう一度お試しください。',
    },
    server: {
      title: 'サーバーエラーです',
      message: 'しばらくしてからもう一度お試しください。',
    },
    sessionExpired: {
      title: 'ログインの有効期限が切れました',
      message: '設定からもう一度ログインしてください。',
    },
    forbidden: { title: '権限がありません', message: 'このアカウントでは表示や変更ができません。' },
    notFound: { title: '見つかりませんでした', message: '削除された可能性があります。' },
    tooLarge: { title: 'サイズが大きすぎます', message: '小さいファイルでお試しください。' },
    rateLimited: {
      title: '試行回数が多すぎます',
      message: '少し待ってからもう一度お試しください。',
    },
    contentRejected: {
      title: '使用できない表現が含まれています',
      message: '内容を見直してください。',
    },
    postingSuspended: {
      title: 'このアカウントでは投稿できません',
      message: '報告を確認した結果、投稿を制限しています。お問い合わせ先は利用規約をご覧ください。',
    },
    unknown: { title: '問題が発生しました', message: 'もう一度お試しください。' },
  },
};
