import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '3D動画',
  titleWithDuration: '3D動画 · {{duration}}',
  inProgress: '動画を作成中…',
  actions: {
    create: '動画を作成',
    update: '作り直す',
    play: '動画を再生',
    pause: '動画を一時停止',
    share: '動画を共有',
  },
  states: {
    awaitingBackup: '記録がバックアップされると作成できます。',
    none: 'このルートを空からたどる短い動画を作れます。',
    queued: '動画を作成しています。この画面を閉じてもかまいません。',
    ready: 'プライバシー保護のため、最初と最後の{{distance}}は映りません。',
    outdated: '古い動画です。共有する前に作り直してください。',
    renderError: '動画を作成できませんでした。',
    encoderMissing: '現在サーバーで動画を作成できません。後でもう一度お試しください。',
    trackTooShort: '最初と最後の{{distance}}を隠すと、動画にするには短すぎます。',
  },
  player: { loading: '動画を読み込み中' },
};
