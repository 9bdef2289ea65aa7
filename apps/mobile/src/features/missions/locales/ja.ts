import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'ミッション',
  updating: '最近の山行を集計しています…',
  offline: 'オフラインです。最後に取得した進捗を表示しています。',
  unsentRecords: '最近の変更はバックアップ後に反映されます。',
  badgesEarned: '獲得バッジ',
  noBadges: '登頂して最初のバッジを獲得しましょう。',
  badgeEarned: 'バッジ獲得',
  // Japanese wraps between any two characters, so an automatic break would split `tier`.
  badgeName: '{{series}}\n{{tier}}',
  earnedOn: '{{date}}に獲得',
  locked: '未獲得',
  complete: '達成',
  nextGoal: '次の目標',
  tierSelector: 'バッジのランク',
  tiers: {
    green: 'グリーン',
    bronze: 'ブロンズ',
    silver: 'シルバー',
    gold: 'ゴールド',
    diamond: 'ダイヤモンド',
  },
  series: {
    distance: {
      title: '累計距離',
      goal: '累計{{distance}}を歩く',
      remainder: 'あと{{amount}}',
      rule: '記録した山行も、読み込んだ山行も対象です。乗り物での移動は含まず、同じ山行の記録が重複しても1回分として数えます。',
    },
    summit: {
      title: 'ピークハンター',
      goal_other: '{{count}}座に登頂する',
      remainder: 'あと{{amount}}座',
      rule: '山頂から{{summitRadius}}以内を通ると登頂になります。同じ山頂は1回だけ数えます。',
    },
    top100: {
      title: '韓国100名山',
      goal_other: '名山{{count}}座に登頂する',
      remainder: 'あと{{amount}}座',
      rule: '韓国100名山の山頂から{{summitRadius}}以内を通ると、自動で登頂済みになります。',
    },
    forestTrail: {
      title: '森の旅人',
      goal_other: 'トレイル{{count}}区間を踏破',
      remainder: 'あと{{amount}}区間',
      rule: '韓国の国家森林トレイルで、区間の{{percent}}%以上を歩くと踏破になります。何回かに分けて歩いてもかまいません。',
    },
    global: {
      title: 'ワールドハイカー',
      goal_other: '{{count}}か国で山を歩く',
      remainder: 'あと{{amount}}か国',
      rule: '1回の山行で{{countryDistance}}以上歩いた国を数えます。お住まいの国も含みます。',
    },
  },
  lists: {
    climbed: '登頂した山',
    notClimbed: 'これから登る山',
    countries: '歩いた国',
    walkedSections: '歩いた区間',
    forestTrails: '国家森林トレイル',
    climbedOn: '{{date}}に登頂',
    firstHikeOn: '初山行 {{date}}',
    sectionCount_other: '{{count}}区間中{{completeCount}}区間',
  },
  empty: {
    title: '対象の山行がありません',
    message: '山行を記録するか、GPXファイルから過去の山行を読み込みましょう。',
    action: '山を探す',
  },
};
