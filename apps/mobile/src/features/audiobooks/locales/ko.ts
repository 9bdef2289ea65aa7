import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '오디오북',
  finished: '다 들음',
  categories: { all: '전체', forest: '숲', plant: '식물', life: '삶', legend: '전설', rest: '쉼' },
  sources: { voice: '휴대폰 음성', narration: '낭독 녹음' },
  library: {
    language: '이야기 언어',
    suggestion: '다음 산행에 들어 보세요',
    continue: '이어 듣기',
    remaining: '{{remaining}} 남음',
    narrated: '낭독',
    footnote:
      '모든 이야기는 휴대폰에 들어 있고 화면을 꺼도 계속 재생돼요. 출발 전에 한 번 재생해 음성이 설치되어 있는지 확인하세요. 산길에서는 한쪽 귀를 열어 두세요.',
  },
  player: {
    play: '재생',
    pause: '이야기 일시정지',
    previous: '이전 문장',
    next: '다음 문장',
    restart: '처음부터 듣기',
    speed: '재생 속도',
    position: '재생 위치',
    positionValue: '{{total}} 중 {{elapsed}}',
    open: '플레이어 열기: {{title}}',
    minimize: '플레이어 접기',
    stop: '그만 듣기',
  },
  audioBusy: { title: '지금은 소리를 낼 수 없어요', message: '통화가 끝난 뒤 다시 재생해 주세요.' },
  stories: {
    'jay-and-oak': {
      title: '참나무를 심는 새',
      summary: '굴러 내려가기만 하는 도토리가 산을 오른 비결',
    },
    'forest-rain': { title: '비는 어디로 갈까', summary: '가문 날에도 계곡물이 흐르는 까닭' },
    'fawn-lily': { title: '꽃 한 송이에 7년', summary: '서두르지 않는 얼레지의 한살이' },
    moss: { title: '모자만 한 숲', summary: '쪼그려 앉아야 보이는 이끼의 세계' },
    'fallen-tree': { title: '나무의 두 번째 삶', summary: '늙은 가문비나무가 쓰러진 뒤의 이야기' },
    'porters-pace': { title: '지게꾼의 걸음', summary: '달걀 짐에 추월당한 성급한 청년' },
    'ulsan-rock': { title: '지각한 바위', summary: '울산바위가 설악산에 눌러앉은 사연' },
    'fuji-contest': { title: '후지산이 진 날', summary: '홈통 하나로 가린 두 산의 키 재기' },
    'trailside-rest': { title: '배낭을 내려놓고', summary: '길가에 앉아 함께 쉬는 시간' },
    'mountain-dusk': { title: '밤이 산을 오를 때', summary: '다 걷고 난 저녁에 듣는 이야기' },
  },
};
