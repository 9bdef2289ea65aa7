import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  progress: '{{totalCount}}개 중 {{completedCount}}개',
  import: {
    inProgress: '가져오는 중…',
    finished: '가져오기를 마쳤어요',
    nothingAdded: '추가된 기록이 없어요',
    added: '추가',
    duplicates: '중복',
    failed: '실패',
    stop: '가져오기 중단',
  },
  outcomes: {
    hike: '산행 기록에 추가했어요',
    route: '쓸 수 있는 시간 정보가 없어 경로로 추가했어요',
    duplicate: '이미 내 기록에 있어요',
  },
  failures: {
    tooLarge: '파일이 10MB보다 커요.',
    invalidEncoding: '파일의 글자를 읽을 수 없어요. UTF-8 형식의 GPX로 다시 내보내 주세요.',
    notGpx: 'GPX 파일이 아니에요.',
    malformed: '파일이 손상되었거나 중간에 끊겼어요. 다시 내보내 주세요.',
    routeOnly: '계획 경로(루트)만 있고 트랙이 없는 파일이에요. GPX 트랙으로 내보내 주세요.',
    waypointsOnly: '웨이포인트만 있고 트랙이 없는 파일이에요.',
    noTrackPoints: '트랙이 없는 파일이에요.',
    unreadable: '파일을 열 수 없어요. 휴대폰에 저장한 뒤 다시 시도해 주세요.',
    notSaved: '트랙을 저장하지 못했어요. 휴대폰 저장 공간을 확인해 주세요.',
  },
  export: {
    all: '모두 내보내기',
    allDescription: '모든 산행과 경로의 GPX를 ZIP 파일 하나로 묶어요',
    inProgress: '내보내는 중…',
    failed: '내보내지 못했어요',
    trackMissing:
      '아직 휴대폰에 내려받지 않은 트랙이 있어요. 인터넷에 연결한 뒤 다시 시도해 주세요.',
    notSaved: '휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
  },
};
