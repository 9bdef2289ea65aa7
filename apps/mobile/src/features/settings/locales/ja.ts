import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  editName: '表示名を変更',
  display: '表示',
  language: '言語',
  units: { label: '単位', metric: 'メートル (km)', imperial: 'マイル (mi)' },
  theme: { label: 'テーマ', system: '自動', light: 'ライト', dark: 'ダーク' },
  privacy: {
    title: 'ログインとプライバシー',
    ranking: 'ランキングに表示',
    rankingDetail: '表示名と合計が公開されます',
  },
  permissions: {
    title: 'アクセス許可',
    location: { title: '位置情報', purpose: '登山の記録に必要です' },
    notifications: { title: '通知', purpose: '登頂・ルート外れ・SOS' },
    camera: { title: 'カメラ', purpose: '植物スキャン・AR・写真' },
    status: { granted: 'オン', approximate: 'おおよそ', requestable: 'オフ', blocked: 'オフ' },
  },
  about: 'アプリについて',
  legal: { terms: '利用規約', privacy: 'プライバシーポリシー' },
  credits: {
    title: 'データの出典',
    coverage:
      'コースや安全情報の提供範囲は国によって異なります。登山の前に現地の天気と公式情報をご確認ください。',
    sources: {
      openStreetMap: '登山道・スポット・地図 · ODbL',
      elevation: '標高と地形',
      peaks: '世界の山 · CC0',
      geoNames: '山頂と地名 · CC BY 4.0',
      korea: '韓国の山と登山道（韓国山林庁・国立公園公団）',
      japan: '日本の主な山岳',
      weather: '天気予報 · CC BY 4.0',
      japanLocalities: '日本の地名',
      timeZones: 'タイムゾーン · ODbL',
      countries: '国境と国名',
      earthModels: '海抜とコンパスの補正',
      icons: 'アイコン · ISC License',
      plantModel: '植物の判定モデル · Apache 2.0',
      font: 'フォント · SIL Open Font License 1.1',
    },
  },
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message: '再ログインすると記録をそのまま見られます。ログインには通信が必要です。',
    unsentMessage_other:
      '未バックアップの項目が{{count}}件あります。この端末で再ログインするまで、端末内にのみ保存されます。',
    sosTitle: 'SOSを発信中です',
    sosMessage: 'クルーに無事を伝えるため、先にSOSを取り消してください。',
    sosAction: 'クルー画面へ',
    recordingTitle: '登山を記録中です',
    recordingMessage: '記録を終了してから、もう一度お試しください。',
    recordingAction: '記録画面へ',
  },
};
