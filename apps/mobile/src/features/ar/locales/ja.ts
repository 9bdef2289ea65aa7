import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  occluded: '地形の陰',
  peakList: '周辺の山',
  compassPoints: {
    n: '北',
    ne: '北東',
    e: '東',
    se: '南東',
    s: '南',
    sw: '南西',
    w: '西',
    nw: '北西',
  },
  hint: {
    action: 'コンパスのヘルプ',
    message: 'ずれたら山名をドラッグするか、端末を8の字に動かしてください。',
  },
  alignment: { message: '手動で調整済み', reset: 'リセット' },
  status: {
    starting: { title: '準備しています', message: '端末を稜線に向けてください。' },
    noFix: { title: '現在地を取得しています', message: '空が開けた場所だと早く取得できます。' },
    locationOff: {
      title: '位置情報がオフです',
      message: '山名を表示するには、端末の設定でオンにしてください。',
    },
    noCatalog: {
      title: '山のデータがありません',
      message: '一度ネットに接続すれば、圏外でも使えます。',
    },
    noPeaks: {
      title: '近くに山がありません',
      message: '{{distance}}以内に登録されている山はありません。',
    },
    noCompass: {
      title: 'コンパスが見つかりません',
      message: 'この端末では山名を重ねて表示できません。一覧で各山の方角を確認できます。',
    },
  },
  permissions: {
    openSettings: '設定を開く',
    camera: {
      title: 'あの山の名前は？',
      message: 'カメラを許可して稜線に向けると、山名・標高・距離を表示します。',
      allow: 'カメラを許可',
    },
    location: {
      title: '正確な位置が必要です',
      message: 'どの山がどこに見えるかを、現在地から計算します。',
      allow: '位置情報を許可',
    },
  },
  cameraFailed: {
    title: 'カメラを起動できません',
    message: 'カメラを使っているほかのアプリを閉じて、もう一度お試しください。',
  },
  limit: { message: 'プレミアムなら、いつでも山名を調べられます。', action: 'プレミアムを見る' },
  photo: {
    title: 'AR写真',
    saved: 'AR写真を保存しました',
    capture: '写真を撮る',
    share: '写真を共有',
    failed: '撮影できませんでした。もう一度お試しください。',
  },
};
