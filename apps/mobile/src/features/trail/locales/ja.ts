import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  exportGpx: 'GPXを書き出す',
  directions: '登山口への経路',
  openMountain: '{{name}}について',
  noElevation: '標高データがないため、登りは不明です。表示より余裕をもって計画してください。',
  returnLeg: '数値は片道分です。往復は休憩を除いて約{{duration}}かかります。',
  alongTheWay: 'コース上のスポット',
  fromStart: 'スタートから{{distance}}',
  sources: {
    routed: '地図上の登山道から計算したコースです。現地の標識に従い、通行止めを確認してください。',
    relation: 'OpenStreetMapに登録されたコースです。現地の標識に従い、通行止めを確認してください。',
    course:
      '公共データのコースで、非公式の道や通行止めの区間を含む場合があります。現地の標識に従ってください。',
  },
};
