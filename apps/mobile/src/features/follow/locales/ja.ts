import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  distanceLeft: '残り距離',
  climbLeft: '残りの登り',
  arrival: '到着予定',
  progress: 'ルートの進み具合',
  waitingForPosition: '現在地を取得しています',
  approaching: 'ルートまで{{distance}}',
  arrived: 'ルートの終点に着きました',
  offRoute: {
    title: 'ルートを外れました',
    notification: '地図を確認してルートに戻ってください。',
    distance: 'ルート外れ {{distance}}',
  },
  lateArrival: {
    title: '到着が日没後になりそうです',
    notification: '今のペースでは{{time}}に到着します。日没は{{sunset}}です。',
    summary: '日没（{{sunset}}）後に到着',
  },
  lateReturn: {
    title: '下山が日没後になりそうです',
    notification:
      '今のペースで山頂まで往復すると、下山は{{time}}になります。日没は{{sunset}}です。',
    summary: '日没後の{{time}}に下山',
  },
  returnTime: '下山予定 {{time}}',
  backToStart: {
    title: '出発地点に戻る',
    description: '歩いてきた軌跡に沿って出発地点まで案内します。',
  },
  stopFollowing: 'ルート案内をやめる',
};
