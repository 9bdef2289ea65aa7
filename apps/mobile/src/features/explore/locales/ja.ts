import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  filters: {
    distanceM: '距離',
    estDurationMin: '所要時間',
    elevGainM: '登り',
    seasonTag: '季節',
    any: '指定なし',
    under: '{{max}}未満',
    between: '{{min}}〜{{max}}',
    over: '{{min}}以上',
    clear: '条件をクリア',
    noMatchTitle: '条件に合う山がありません',
    noMatchMessage: '範囲を広げるか、条件を減らしてみてください。',
  },
  layers: {
    title: '地図の種類',
    topographic: '地形図',
    topographicDescription: '陰影、等高線、登山道',
    standard: '標準',
    standardDescription: '道路と市街地。通信が必要です。',
    satellite: '航空写真',
    satelliteDescription: '上空からの写真。通信が必要です。',
  },
  locate: {
    label: '現在地を表示',
    searching: '現在地を探しています。位置情報がオンか確認し、空の開けた場所でお試しください。',
  },
  offline: 'オフラインです。保存済みの地図を表示中。',
  samePosition: 'この地点の山',
  seasonalPicks: '{{season}}のおすすめ',
  seasonalPicksNearUser: '近くで楽しむ{{season}}',
  nearby: 'このエリアの山',
  collections: '特集',
  top100: '韓国の100名山',
  forestTrails: '韓国の国家森林トレイル',
  countryCount_other: '{{count, number}}の国と地域',
  sectionCount_other: '{{count}}区間',
  mappedDistance: '収録距離 {{distance}}',
  sections: '区間',
  sort: { label: '並び順', distance: '近い順', elevation: '高い順', name: '名前順' },
  emptyList: {
    title: 'まだ情報がありません',
    message: '地図データにこのリストは含まれていません。',
  },
  backToMap: '地図に戻る',
};
