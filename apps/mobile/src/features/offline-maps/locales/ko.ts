import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '오프라인 지도',
  progress: '다운로드 진행률',
  storageFailure: '휴대폰에 저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  button: { save: '오프라인 저장', saved: '오프라인 저장됨', unfinished: '다운로드가 끝나지 않음' },
  sheet: {
    title: '오프라인 지도',
    introduction: '이 산을 휴대폰에 저장해 두면 신호가 없어도 길을 찾을 수 있어요. 무료예요.',
    noTerrain:
      '아직 지형 데이터가 없는 지역이에요. 오프라인 지도에 등고선이 없거나 빈 화면으로 보일 수 있어요.',
  },
  items: {
    map: '지형도(밝은 화면·어두운 화면)',
    trails_other: '등산 코스 {{count}}개',
    points_other: '주변 시설 {{count}}곳',
    terrain: '3D 미리보기용 지형',
    forecast: '최신 날씨 예보(제공 지역)',
  },
  actions: {
    download: '다운로드',
    downloadWithSize: '다운로드 · 약 {{size}}',
    pause: '일시정지',
    resume: '이어받기',
    cancelDownload: '다운로드 취소',
    cancelUpdate: '업데이트 취소',
    update: '업데이트',
    delete: '지도 삭제',
  },
  phases: {
    saved: '오프라인 사용 가능',
    downloading: '다운로드 중',
    updating: '업데이트 중',
    queued: '대기 중',
    paused: '일시정지됨',
    noConnection: '연결을 기다리는 중',
    storageFull: '저장 공간 부족',
    failed: '다운로드 실패',
  },
  hints: {
    notUsable: '아직 오프라인에서 쓸 수 없는 지도예요.',
    previousMapUsable: '그동안 저장된 지도는 그대로 쓸 수 있어요.',
    downloading: '지금까지 {{size}} 받았어요. 끝날 때까지 앱을 열어 두세요.',
    queued: '진행 중인 다운로드가 끝나면 시작해요.',
    paused: '멈춘 곳부터 이어서 받을 수 있어요.',
    noConnection: '다시 연결되면 자동으로 이어서 받아요.',
    storageFull:
      '산행 기록용 공간을 포함해 약 {{requiredSize}}의 여유 공간이 필요해요. 캐시를 지우거나 다른 지도를 삭제해 주세요.',
    failed: '다시 시도해 주세요. 이미 받은 부분은 남아 있어요.',
  },
  deletion: {
    title: '{{name}} 지도를 삭제할까요?',
    message: '다시 보려면 인터넷 연결이 필요해요. 산행 기록은 그대로 남아요.',
  },
  empty: {
    title: '신호가 없는 산에서도 지도를 보세요',
    message: '출발하기 전에 산을 열고 다운로드 버튼을 눌러 두세요.',
    action: '산 찾기',
  },
  list: { title: '산 목록', add: '추가', manage: '{{name}} 관리' },
  storage: { saved: '내 지도', cache: '캐시', free: '남은 공간' },
  cache: {
    title: '최근 본 지역',
    description: '둘러본 지역은 한동안 보관되고, 오래된 것부터 자동으로 지워져요.',
    clear: '캐시 지우기',
    confirmTitle: '캐시를 지울까요?',
    confirmMessage: '저장한 산은 그대로 남아요. 다른 지역은 인터넷에 연결해야 다시 볼 수 있어요.',
    confirm: '지우기',
    cleared: '캐시를 지웠어요',
  },
};
