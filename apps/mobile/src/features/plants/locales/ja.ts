import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  unnamed: '名前不明の植物',
  identifying: '植物を調べています…',
  saved: '図鑑に保存しました',
  scansLeft_other: '今日はあと{{count}}回',
  unknownPlantWarning: '知らない植物やキノコは、食べたり触ったりしないでください。',
  actions: {
    scan: '植物をスキャン',
    scanAnother: '続けて撮る',
    retake: '撮り直す',
    save: '図鑑に保存',
    identifyLater: '保存してあとで判定',
    tryAnotherPhoto: '別の写真で試す',
    getUnlimitedScans: '回数無制限でスキャン',
    listen: '説明を読み上げる',
    stopListening: '読み上げを止める',
    viewPhoto: '写真全体を見る',
  },
  camera: {
    hint: '花や葉を1つ、枠いっぱいに',
    offlineHint: '圏外です。撮った写真はあとで判定します。',
    permissionTitle: '植物にカメラを向けよう',
    permissionMessage:
      'スキャンするにはカメラへのアクセスを許可してください。撮影済みの写真も使えます。',
    allow: 'カメラを許可',
    openSettings: '設定を開く',
    failedTitle: 'カメラを起動できません',
    failedMessage: 'ほかのアプリが使用している可能性があります。',
  },
  match: {
    species: { label: '有力な候補', withName: '有力な候補：{{name}}' },
    genus: {
      label: '有力な候補・属までの推定',
      withName: '有力な属：{{name}}',
      explanation: 'この写真からは種までは絞り込めません。',
    },
    sample: {
      label: 'サンプル結果',
      withName: 'サンプル結果：{{name}}',
      explanation: '固定の表示例で、写真の植物とは関係ありません。',
    },
  },
  status: {
    waiting: {
      tag: '判定待ち',
      title: '写真を保存しました',
      message: '図鑑に保管し、通信できるようになりしだい判定します。',
    },
    limitReached: {
      tag: '回数待ち',
      title: '無料回数の回復待ちです',
      message: '今日の無料スキャンを使い切りました。写真は図鑑に保管し、回数が戻ったら判定します。',
    },
    unavailable: {
      tag: '判定待ち',
      title: '今は判定できません',
      message: '現在、サーバーで植物を判定できません。スキャン回数は減っていません。',
    },
    unidentified: {
      tag: '判定できず',
      title: '判定できません。\n別の写真でもう一度',
      message:
        'スキャン回数は減っていません。キノコは判定できず、日本や韓国の自生種には未対応のものが多くあります。',
    },
    invalidPhoto: {
      tag: '判定できず',
      title: '写真を読み込めません',
      message:
        'ファイルが壊れているか、大きすぎるか、写真ではありません。スキャン回数は減っていません。',
    },
  },
  tips: {
    subject: '花や実があれば、その部分を写す',
    framing: '近づいて、1つの植物を中央に入れる',
    light: '濃い影を避け、ぶれないように撮る',
  },
  discard: {
    title: '結果を破棄しますか？',
    message: '写真と結果は保存されません。',
    confirm: '破棄',
  },
  collection: {
    title: 'マイ植物図鑑',
    search: '名前やメモで検索',
    count_other: '{{count}}件の植物',
    mayBeToxic: '有毒の可能性',
    emptyTitle: '山道の草花を調べよう',
    emptyMessage: '花や葉を撮ると名前の候補がわかります。自分だけの図鑑を始めましょう。',
    noResultsTitle: '植物が見つかりません',
    noResultsMessage: '別の名前や、メモに書いた言葉でお試しください。',
    offline: 'オフラインです。新しい写真はあとで判定します。',
    syncFailed: '図鑑を同期できませんでした。この端末の内容は残っています。',
    disclaimer:
      '名前は参考用の推定です。植物を食べたり触ったりしてよいかの判断には決して使わないでください。',
  },
  details: {
    backedUp: 'バックアップ済み',
    notBackedUp: '未バックアップ',
    foundOnHike: 'この山行で発見',
    addNote: 'メモを追加',
  },
  edit: {
    title: '植物を編集',
    name: '名前',
    nameHint: '名前を変えても、説明や毒性の情報は変わりません。',
    note: 'メモ',
    notePlaceholder: '生えていた場所や、気づいたことなど',
    tooLong: '{{maxLength}}文字以内で入力してください。',
    discardTitle: '変更を破棄しますか？',
  },
  deletion: {
    title: '植物を削除しますか？',
    message: '「{{title}}」と写真がすべての端末から削除されます。',
    missing: 'この植物は削除されました',
  },
  hike: {
    title: 'この山行で見つけた植物',
    empty: 'この山行で記録した植物はありません',
    found_other: '見つけた植物 {{count}}件',
  },
};
