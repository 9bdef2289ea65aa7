import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  progress: '{{totalCount}}件中{{completedCount}}件',
  import: {
    inProgress: '読み込み中…',
    finished: '読み込みが完了しました',
    nothingAdded: '追加された記録はありません',
    added: '追加',
    duplicates: '重複',
    failed: '失敗',
    stop: '読み込みを中止',
  },
  outcomes: {
    hike: '山行に追加しました',
    route: '有効な時刻がないため、ルートとして追加しました',
    duplicate: 'すでに記録にあります',
  },
  failures: {
    tooLarge: 'ファイルが10MBを超えています。',
    invalidEncoding: 'ファイルの文字を読み取れません。UTF-8のGPXで書き出し直してください。',
    notGpx: 'GPXファイルではありません。',
    malformed: 'ファイルが壊れているか、途中で切れています。書き出し直してください。',
    routeOnly: '計画ルートのみで、トラックがありません。GPXトラックとして書き出してください。',
    waypointsOnly: 'ウェイポイントのみで、トラックがありません。',
    noTrackPoints: 'このファイルにはトラックがありません。',
    unreadable: 'ファイルを開けませんでした。端末に保存してから、もう一度お試しください。',
    notSaved: 'トラックを保存できませんでした。端末の空き容量を確認してください。',
  },
  export: {
    all: 'すべて書き出す',
    allDescription: 'すべての山行とルートのGPXをZIPにまとめます',
    inProgress: '書き出し中…',
    failed: '書き出せませんでした',
    trackMissing: '端末に未取得のトラックがあります。接続してから、もう一度お試しください。',
    notSaved: '端末の空き容量を確認して、もう一度お試しください。',
  },
};
