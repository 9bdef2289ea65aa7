import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  noVoice: {
    title: {
      ko: 'この端末には韓国語の音声がありません',
      en: 'この端末には英語の音声がありません',
      ja: 'この端末には日本語の音声がありません',
    },
    installMessage: '一度インストールすれば、圏外でも読み上げられます。',
    settingsMessage: '端末の設定の「アクセシビリティ」で音声を追加して、もう一度お試しください。',
    install: '音声を追加',
  },
  failed: {
    title: '読み上げられませんでした',
    message: '端末の読み上げ設定で、音声がダウンロード済みか確認してください。',
  },
};
