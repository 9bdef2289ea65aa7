import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'オフライン地図',
  progress: 'ダウンロードの進行状況',
  storageFailure: '端末に保存できませんでした。空き容量を増やして、もう一度お試しください。',
  button: {
    save: 'オフライン用に保存',
    saved: 'オフライン用に保存済み',
    unfinished: 'ダウンロード未完了',
  },
  sheet: {
    title: 'オフライン地図',
    introduction: 'この山を端末に保存しておけば、圏外でも道を確認できます。無料です。',
    noTerrain:
      'この地域の地形データはまだありません。オフライン地図には等高線がなく、何も表示されないこともあります。',
  },
  items: {
    map: '地形図（ライト・ダーク）',
    trails_other: '登山コース{{count}}本',
    points_other: '周辺スポット{{count}}件',
    terrain: '3Dプレビュー用の地形',
    forecast: '最新の天気予報（対応地域のみ）',
  },
  actions: {
    download: 'ダウンロード',
    downloadWithSize: 'ダウンロード · 約{{size}}',
    pause: '一時停止',
    resume: '再開',
    cancelDownload: '保存をやめる',
    cancelUpdate: '更新をやめる',
    update: '更新',
    delete: '地図を削除',
  },
  phases: {
    saved: '圏外で利用可',
    downloading: 'ダウンロード中',
    updating: '更新中',
    queued: '順番待ち',
    paused: '一時停止中',
    noConnection: '接続待ち',
    storageFull: '空き容量不足',
    failed: '保存に失敗',
  },
  hints: {
    notUsable: 'まだ圏外では使えません。',
    previousMapUsable: 'その間も、保存済みの地図は使えます。',
    downloading: '{{size}}を取得しました。終わるまでアプリを開いたままにしてください。',
    queued: '進行中のダウンロードが終わると始まります。',
    paused: '止めたところから再開できます。',
    noConnection: '接続が戻ると自動で再開します。',
    storageFull:
      '山行の記録用を含め、約{{requiredSize}}の空きが必要です。キャッシュやほかの地図を削除してください。',
    failed: 'もう一度お試しください。取得済みの部分は残っています。',
  },
  deletion: {
    title: '{{name}}の地図を削除しますか？',
    message: 'もう一度見るには通信が必要です。山行記録は消えません。',
  },
  empty: {
    title: '圏外の山にも地図を',
    message: '出発前に山のページを開いて、地図を保存しましょう。',
    action: '山を探す',
  },
  list: { title: '山の一覧', add: '追加', manage: '{{name}}を管理' },
  storage: { saved: 'マイ地図', cache: 'キャッシュ', free: '空き容量' },
  cache: {
    title: '最近見た範囲',
    description: '表示した範囲はしばらく保存され、古いものから自動で削除されます。',
    clear: '削除する',
    confirmTitle: 'キャッシュを削除しますか？',
    confirmMessage: '保存した山は残ります。ほかの範囲を見るには、再び通信が必要です。',
    confirm: '削除',
    cleared: 'キャッシュを削除しました',
  },
};
