import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  ready: {
    title: '登山を始めましょう',
    message: '開始したらスマホはしまって大丈夫。圏外でも登頂は自動で記録されます。',
  },
  actions: {
    start: '記録を開始',
    follow: 'このルートをたどる',
    findTrail: 'コースを探す',
    pause: '一時停止',
    resume: '再開',
    stop: '終了',
    finish: '終了して保存',
    showPosition: '現在地を表示',
  },
  status: { recording: '記録中', paused: '一時停止中', interrupted: '未完了の山行' },
  figures: {
    distance: '距離',
    time: '時間',
    speed: '速度',
    altitude: '標高',
    gain: '登り',
    movingTime: '移動時間',
    highest: '最高地点',
  },
  legend: { slow: '遅い', fast: '速い' },
  gps: {
    accuracy: 'GPS ±{{accuracy}}',
    weak: 'GPS 弱 ±{{accuracy}}',
    searching: 'GPS 測位中',
    off: 'GPS オフ',
  },
  daylight: { remaining: '日没まで{{duration}}', sunrise: '日の出 {{time}}', dark: '日没後' },
  summit: { title: '登頂しました', top100: '韓国100名山 {{number}}座' },
  notification: { recording: '山行を記録中', paused: '記録を一時停止中', controls: '記録の操作' },
  alerts: {
    saved: { title: '山行を保存しました', message: '活動記録で確認できます。' },
    longStop: {
      title: '休憩中ですか？',
      message: '{{minutes}}分間移動していません。一時停止しない限り記録は続きます。',
    },
    permissionLost: {
      title: '山行を記録できていません',
      message: '続けるには正確な位置情報を許可してください。ここまでの軌跡は保存されています。',
    },
    gpsOff: {
      title: 'GPSがオフです',
      message: '端末の設定で位置情報をオンにしてください。記録済みの内容は保存されています。',
    },
    storageFull: {
      title: '端末に保存できません',
      message: 'アプリを終了せずに空き容量を増やしてください。空きができ次第、軌跡を保存します。',
    },
    lowBattery: {
      title: '電池残量わずか',
      message: '省電力モードでは測位の回数を減らして記録を続けます。',
    },
  },
  shortAlerts: {
    longStop: '休憩中ですか？',
    gpsOff: 'GPSがオフです。設定でオンにしてください。',
    storageFull: '容量不足です。アプリを閉じずに空きを作ってください。',
    lowBattery: '省電力にしますか？',
  },
  foregroundOnly: '画面を消すと記録が止まることがあります。',
  vehicle: '歩く速さを超えているため、この区間は集計されません。',
  batterySaver: {
    title: '省電力モード',
    description: '{{seconds}}秒ごとに記録します。',
    enable: 'オンにする',
  },
  options: '山行のオプション',
  finishDialog: {
    title: '山行を終了しますか？',
    save: '山行を保存',
    discard: '破棄',
    emptyTitle: 'まだ記録がありません',
    emptyMessage: '現在地が未取得のため、保存できる軌跡がありません。',
  },
  discardDialog: {
    title: '山行を破棄しますか？',
    message: '軌跡と登頂記録は削除され、元に戻せません。',
  },
  recoveryDialog: {
    title: '記録は残っています',
    message: '途中でアプリが終了しましたが、そこまでの記録はすべて保存されています。',
  },
};
