import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'ランキング',
  summary: '月間と通算の順位',
  period: '期間',
  periods: { thisMonth: '今月', lastMonth: '先月', allTime: '通算' },
  metrics: { distance: '距離', elevGain: '登り', summits: '登頂数' },
  summitCount_other: '{{count}}座',
  entry: '{{position}}位、{{name}}、{{score}}',
  own: {
    visible: '{{total}}人中{{position}}位',
    hidden: '参加すると{{position}}位',
    unranked: 'まだ順位がありません',
    shownAs: '表示名：{{name}}',
  },
  optIn: { message: '表示名と合計を公開します', action: 'ランキングに参加' },
  optOut: 'ランキングへの参加をやめる',
  rule: 'このアプリで記録した山行のみ集計します。読み込んだファイルと、乗り物の速さで移動した区間は含みません。',
  empty: { title: 'まだ参加者がいません', action: '山行を記録する' },
};
