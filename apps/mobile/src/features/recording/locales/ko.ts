import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  ready: {
    title: '산행을 시작할까요?',
    message: '시작하고 휴대폰은 넣어 두세요. 통신이 끊겨도 정상은 자동으로 인증돼요.',
  },
  actions: {
    start: '기록 시작',
    follow: '이 코스 따라가기',
    findTrail: '코스 찾기',
    pause: '일시정지',
    resume: '이어서 기록',
    stop: '종료',
    finish: '산행 마치기',
    showPosition: '내 위치 보기',
  },
  status: { recording: '기록 중', paused: '일시정지됨', interrupted: '마치지 않은 산행' },
  figures: {
    distance: '거리',
    time: '시간',
    speed: '속도',
    altitude: '고도',
    gain: '상승 고도',
    movingTime: '이동 시간',
    highest: '최고 고도',
  },
  legend: { slow: '느림', fast: '빠름' },
  gps: {
    accuracy: 'GPS ±{{accuracy}}',
    weak: 'GPS 약함 ±{{accuracy}}',
    searching: 'GPS 찾는 중',
    off: 'GPS 꺼짐',
  },
  daylight: { remaining: '일몰까지 {{duration}}', sunrise: '일출 {{time}}', dark: '해가 졌어요' },
  summit: { title: '정상 인증 완료', top100: '100대 명산 중 {{number}}곳' },
  notification: {
    recording: '산행 기록 중',
    paused: '산행 기록 일시정지',
    controls: '산행 기록 제어',
  },
  alerts: {
    saved: { title: '산행을 저장했어요', message: '내 기록에서 볼 수 있어요.' },
    longStop: {
      title: '쉬는 중인가요?',
      message: '{{minutes}}분 동안 움직임이 없었어요. 일시정지하지 않으면 계속 기록해요.',
    },
    permissionLost: {
      title: '산행이 기록되지 않고 있어요',
      message: '계속하려면 정확한 위치를 허용해 주세요. 지금까지의 기록은 안전해요.',
    },
    gpsOff: {
      title: 'GPS가 꺼져 있어요',
      message: '휴대폰 설정에서 위치를 켜 주세요. 이미 기록한 내용은 안전해요.',
    },
    storageFull: {
      title: '휴대폰에 저장할 수 없어요',
      message: '앱을 종료하지 말고 저장 공간을 확보해 주세요. 공간이 생기면 바로 저장돼요.',
    },
    lowBattery: {
      title: '배터리가 부족해요',
      message: '절전 모드는 위치 확인 횟수를 줄이면서 기록을 이어 가요.',
    },
  },
  shortAlerts: {
    longStop: '쉬는 중인가요?',
    gpsOff: 'GPS가 꺼졌어요. 설정에서 켜 주세요.',
    storageFull: '저장 공간이 부족해요. 앱을 켜 둔 채 비워 주세요.',
    lowBattery: '절전 모드를 켤까요?',
  },
  foregroundOnly: '화면이 꺼지면 기록이 멈출 수 있어요.',
  vehicle: '걷는 속도보다 빨라 이 구간은 기록에서 제외돼요.',
  batterySaver: {
    title: '절전 모드',
    description: '{{seconds}}초마다 위치를 기록해요.',
    enable: '켜기',
  },
  options: '산행 옵션',
  finishDialog: {
    title: '산행을 마칠까요?',
    save: '산행 저장',
    discard: '기록 삭제',
    emptyTitle: '아직 기록이 없어요',
    emptyMessage: '위치를 찾지 못해 저장할 경로가 없어요.',
  },
  discardDialog: {
    title: '이 산행을 삭제할까요?',
    message: '경로와 정상 인증이 사라지고 되돌릴 수 없어요.',
  },
  recoveryDialog: {
    title: '산행 기록은 안전해요',
    message: '산행을 마치기 전에 앱이 종료됐어요. 그때까지의 기록은 모두 저장돼 있어요.',
  },
};
