import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  tabs: { label: '共有する内容', card: 'カード', proof: '記念写真', video: '動画' },
  format: '画像の比率',
  exportFailed: '画像を作成できませんでした。空き容量を確認して、もう一度お試しください。',
  privacy: {
    title: 'スタートとゴールを隠す',
    endsHidden: '両端の{{distance}}を隠します。',
    allHidden: '短いため、全体が隠れます。',
    visible: '出発した場所が誰にでもわかります。',
  },
  card: {
    preview: 'カードのプレビュー',
    share: 'カードを共有',
    designs: { relief: '地形', map: '地図', poster: 'ポスター' },
    backgroundOffline: 'オフラインのため簡易背景です。',
    backgroundUnavailable: '地形データがないため簡易背景です。',
  },
  proof: {
    title: '登った証を残しましょう',
    message: 'お気に入りの写真に、山名と標高、日付、ルートを入れます。',
    add: '写真を追加',
    change: '写真を変更',
    preview: '記念写真のプレビュー',
    dragHint: '写真をドラッグして位置を調整できます。',
    saved: '保存済み',
    savedHint: 'この記録に保存しました。',
    share: '写真を共有',
  },
  video: { title: '山行を3Dで振り返る' },
};
