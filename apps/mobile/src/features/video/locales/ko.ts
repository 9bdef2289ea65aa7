import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '3D 영상',
  titleWithDuration: '3D 영상 · {{duration}}',
  inProgress: '영상 만드는 중…',
  actions: {
    create: '영상 만들기',
    update: '새로 만들기',
    play: '영상 재생',
    pause: '영상 일시정지',
    share: '영상 공유',
  },
  states: {
    awaitingBackup: '기록이 백업되면 영상을 만들 수 있어요.',
    none: '하늘에서 이 길을 따라가는 짧은 영상을 만들어 보세요.',
    queued: '영상을 만들고 있어요. 화면을 나가도 괜찮아요.',
    ready: '사생활 보호를 위해 처음과 마지막 {{distance}} 구간은 가렸어요.',
    outdated: '예전에 만든 영상이에요. 공유하기 전에 새로 만들어 주세요.',
    renderError: '영상을 만들지 못했어요.',
    encoderMissing: '지금은 서버에서 영상을 만들 수 없어요. 나중에 다시 시도해 주세요.',
    trackTooShort: '처음과 마지막 {{distance}} 구간을 가리면 영상으로 만들기에 너무 짧아요.',
  },
  player: { loading: '영상을 불러오는 중' },
};
