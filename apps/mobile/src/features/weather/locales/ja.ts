import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  areaTitle: 'このエリアの天気',
  weeklyForecast: '週間予報',
  loading: '予報を読み込み中',
  today: '今日',
  now: '現在',
  dayLabel: '{{day}}、{{condition}}、最高{{high}}、最低{{low}}',
  conditions: {
    clear: '晴れ',
    partlyCloudy: '晴れ時々くもり',
    cloudy: 'くもり',
    fog: '霧',
    lightRain: '小雨',
    rain: '雨',
    heavyRain: '強い雨',
    sleet: 'みぞれ',
    snow: '雪',
    thunderstorm: '雷雨',
  },
  sunrise: '日の出',
  sunset: '日の入り',
  noSunEvent: 'なし',
  polarDay: '白夜',
  polarNight: '極夜',
  rain: '降水量',
  fireRisk: '山火事リスク',
  fireRisks: { low: '低い', moderate: '中程度', high: '高い', veryHigh: '非常に高い' },
  unknown: '不明',
  wind: '最大風速 {{speed}}',
  strongWind: '強風 最大{{speed}}',
  shelters_other: '周辺の山小屋 {{count}}か所',
  noShelters: '山小屋の登録なし',
  sheltersUnknown: '山小屋の情報：この地域は対象外です',
  sample: 'サンプル',
  source: {
    summit: '山頂の予報 · {{sourceName}}提供 · 更新：{{age}}',
    area: '{{sourceName}}提供 · 更新：{{age}}',
    sample: '実際の予報ではないサンプル · 更新：{{age}}',
  },
  guidance: '出発前に現地の天気、通行規制、公式情報を確認してください。',
  estimateAndGuidance:
    '山火事リスクは気象条件からの推定で、公式の警報ではありません。出発前に通行規制と公式情報を確認してください。',
  missing: {
    notCovered: {
      title: 'この地域は対象外です',
      message: '天気と山火事リスクは現地の予報をご確認ください。',
    },
    offline: {
      title: '保存された予報がありません',
      message: 'オフラインです。接続が戻ると読み込みます。',
    },
    failed: { title: '予報を読み込めませんでした', message: 'サービスが応答していません。' },
  },
  startAdvice: {
    startToday: '日没前に戻るには<bold>{{time}}までに出発</bold>を。',
    startTomorrow: '今日は日没までの時間が足りません。<bold>明日{{time}}までに出発</bold>を。',
    exceedsDaylight:
      '<bold>明るいうちに歩き切るのが難しいコースです。</bold>ヘッドライトを持つか、宿泊を計画しましょう。',
    polarNight: '<bold>この時期は太陽が昇らない地域です。</bold>ヘッドライトを持って行きましょう。',
  },
};
