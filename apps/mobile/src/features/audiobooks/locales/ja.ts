import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'オーディオブック',
  finished: '再生済み',
  categories: {
    all: 'すべて',
    forest: '森',
    plant: '植物',
    life: 'いのち',
    legend: '伝説',
    rest: '休息',
  },
  sources: { voice: '端末の音声', narration: '朗読音源' },
  library: {
    language: 'お話の言語',
    suggestion: '次の山歩きに',
    continue: '続きから聞く',
    remaining: '残り{{remaining}}',
    narrated: '朗読',
    footnote:
      'お話はすべて端末に入っていて、画面を消しても再生が続きます。出発前に一度再生して、音声が入っているか確かめてください。登山道では片耳を空けておきましょう。',
  },
  player: {
    play: '再生',
    pause: 'お話を一時停止',
    previous: '前の文',
    next: '次の文',
    restart: '最初から聞く',
    speed: '再生速度',
    position: '再生位置',
    positionValue: '{{total}}中{{elapsed}}',
    open: 'プレーヤーを開く：{{title}}',
    minimize: 'プレーヤーをたたむ',
    stop: '再生を終了',
  },
  audioBusy: {
    title: 'いまは音声を再生できません',
    message: '通話が終わってから、もう一度再生してください。',
  },
  stories: {
    'jay-and-oak': { title: '森を植える鳥', summary: '転がるだけのドングリが、山を登れたわけ' },
    'forest-rain': { title: '雨のゆくえ', summary: '晴れが続いても沢がかれないのはなぜ？' },
    'fawn-lily': { title: '七年目の花', summary: '急がないカタクリの一生' },
    moss: { title: '帽子の下の森', summary: 'しゃがんで見るコケの世界' },
    'fallen-tree': { title: '倒れた木の、それから', summary: '年老いたエゾマツの二度目の一生' },
    'porters-pace': { title: '歩荷さんの歩き方', summary: '卵に追い越された、せっかちな若者' },
    'ulsan-rock': { title: '遅刻した大岩', summary: '韓国・ソラク山の昔話' },
    'fuji-contest': { title: '富士山が負けた日', summary: '雨どいで決めた八ヶ岳との背くらべ' },
    'trailside-rest': { title: 'ザックを下ろして', summary: '道ばたに座って、ひと休み' },
    'mountain-dusk': { title: '夜が山を登るころ', summary: '歩き終えた夕方に聞くお話' },
  },
};
