import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  open: '3Dで見る',
  title: '3Dプレビュー',
  loading: '地形を作成しています…',
  scene: '{{name}}の3D表示',
  approximate: '標高から推定した地形',
  controls: {
    play: '再生',
    pause: '一時停止',
    replay: 'もう一度再生',
    mute: '音声ガイドをオフ',
    unmute: '音声ガイドをオン',
    speed: '再生速度：{{speed}}倍',
    position: 'コース上の位置',
    progress: '{{distance}} / {{length}}',
    altitude: '標高 {{elevation}}',
  },
  narration: {
    intro: '{{mountain}}のコースです。距離は{{distance}}、登りは{{gain}}です。',
    climb: 'ここから一番の急登です。{{distance}}で{{height}}登ります。',
    descent: 'この先{{distance}}で{{height}}下ります。足元にご注意ください。',
    gentle: 'この先{{distance}}は、なだらかな道です。',
    halfway: '中間地点です。標高は{{elevation}}です。',
    highest: 'コースの最高地点、標高{{elevation}}です。',
    summit: '標高{{elevation}}、{{mountain}}の山頂です。',
    loopEnd: 'スタート地点に戻りました。',
    end: '標高{{elevation}}、ここがゴールです。',
    namedPoint: '{{sentence}}{{name}}です。',
    points: {
      viewpoint: '展望地があります。',
      spring: '水場があります。',
      campsite: 'キャンプ場があります。',
      shelter: '休憩できる場所があります。',
    },
  },
  spokenUnits: { km: 'キロメートル', m: 'メートル', mi: 'マイル', ft: 'フィート' },
};
