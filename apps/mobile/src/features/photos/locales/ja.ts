import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  photo: '写真',
  notLoaded: '{{label}}、未ダウンロード',
  viewer: {
    title: '写真ビューア',
    position: '{{number}} / {{photoCount}}',
    previous: '前の写真',
    next: '次の写真',
    originalNotLoaded: '元のサイズの写真をダウンロードできませんでした。',
  },
  chooser: {
    title: '写真を追加',
    camera: '写真を撮る',
    library: 'ライブラリから選ぶ',
    errors: {
      permissionDenied: '写真を撮るには、端末の設定でカメラへのアクセスを許可してください。',
      cameraUnavailable: 'カメラを使用できません。ライブラリから写真を選んでください。',
      unreadable: 'この写真は開けません。別の写真をお試しください。',
    },
  },
};
