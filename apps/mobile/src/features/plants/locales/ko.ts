import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  unnamed: '이름 모를 식물',
  identifying: '어떤 식물인지 찾고 있어요…',
  saved: '도감에 저장했어요',
  scansLeft_other: '오늘 스캔 {{count}}회 남음',
  unknownPlantWarning: '모르는 식물이나 버섯은 먹거나 만지지 마세요.',
  actions: {
    scan: '식물 스캔',
    scanAnother: '계속 찍기',
    retake: '다시 찍기',
    save: '도감에 저장',
    identifyLater: '저장하고 나중에 식별',
    tryAnotherPhoto: '다른 사진으로 시도',
    getUnlimitedScans: '무제한으로 스캔하기',
    listen: '설명 듣기',
    stopListening: '그만 듣기',
    viewPhoto: '사진 전체 보기',
  },
  camera: {
    hint: '꽃이나 잎 하나를 화면 가득 담아 주세요',
    offlineHint: '신호가 없어요. 찍어 두면 나중에 식별해 드려요.',
    permissionTitle: '카메라로 식물을 비춰 보세요',
    permissionMessage: '식물을 스캔하려면 카메라 접근을 허용해 주세요. 찍어 둔 사진을 골라도 돼요.',
    allow: '카메라 허용',
    openSettings: '설정 열기',
    failedTitle: '카메라를 켜지 못했어요',
    failedMessage: '다른 앱이 카메라를 쓰고 있을 수 있어요.',
  },
  match: {
    species: { label: '유력한 후보', withName: '유력한 후보: {{name}}' },
    genus: {
      label: '유력한 후보 · 속(屬)까지만 추정',
      withName: '유력한 속: {{name}}',
      explanation: '이 사진으로는 정확한 종까지 알기 어려워요.',
    },
    sample: {
      label: '샘플 결과',
      withName: '샘플 결과: {{name}}',
      explanation: '미리 정해진 예시이며, 사진 속 식물과는 관계없어요.',
    },
  },
  status: {
    waiting: {
      tag: '대기 중',
      title: '사진을 저장해 두었어요',
      message: '도감에 보관했다가 인터넷에 연결되는 대로 식별해 드려요.',
    },
    limitReached: {
      tag: '스캔 대기 중',
      title: '다음 무료 스캔을 기다리고 있어요',
      message:
        '오늘 무료 스캔을 모두 썼어요. 사진은 도감에 보관했다가 스캔 횟수가 생기면 식별해 드려요.',
    },
    unavailable: {
      tag: '대기 중',
      title: '식물 식별을 이용할 수 없어요',
      message: '지금은 서버에서 식물을 식별할 수 없어요. 스캔 횟수는 차감되지 않았어요.',
    },
    unidentified: {
      tag: '식별 실패',
      title: '식별하지 못했어요.\n다시 찍어 주세요',
      message:
        '스캔 횟수는 차감되지 않았어요. 버섯은 식별할 수 없고, 한국과 일본의 자생 식물은 모르는 종이 많아요.',
    },
    invalidPhoto: {
      tag: '식별 실패',
      title: '사진을 읽지 못했어요',
      message: '파일이 손상됐거나 너무 크거나 사진이 아니에요. 스캔 횟수는 차감되지 않았어요.',
    },
  },
  tips: {
    subject: '꽃이나 열매가 있으면 그 부분을 찍어 주세요',
    framing: '가까이에서 식물 하나만 가운데에 담아 주세요',
    light: '짙은 그림자를 피하고 흔들리지 않게 찍어 주세요',
  },
  discard: {
    title: '이 결과를 버릴까요?',
    message: '사진과 결과가 저장되지 않아요.',
    confirm: '버리기',
  },
  collection: {
    title: '내 식물도감',
    search: '이름이나 메모로 검색',
    count_other: '식물 {{count}}개',
    mayBeToxic: '독성 의심',
    emptyTitle: '산길에 어떤 식물이 자라고 있을까요?',
    emptyMessage: '꽃이나 잎을 찍으면 이름을 추정해 드려요. 나만의 도감을 시작해 보세요.',
    noResultsTitle: '검색 결과가 없어요',
    noResultsMessage: '다른 이름이나 메모에 쓴 단어로 찾아보세요.',
    offline: '오프라인이에요. 새로 찍은 사진은 나중에 식별해 드려요.',
    syncFailed: '도감을 동기화하지 못했어요. 이 휴대폰의 내용은 그대로 있어요.',
    disclaimer:
      '이름은 참고용 추정 결과예요. 식물을 먹거나 만져도 되는지 판단하는 데 절대 쓰지 마세요.',
  },
  details: {
    backedUp: '백업됨',
    notBackedUp: '아직 백업되지 않음',
    foundOnHike: '이 산행에서 발견',
    addNote: '메모 추가',
  },
  edit: {
    title: '식물 편집',
    name: '이름',
    nameHint: '이름을 바꿔도 설명과 독성 정보는 바뀌지 않아요.',
    note: '메모',
    notePlaceholder: '어디에서 만났는지, 무엇이 눈에 띄었는지…',
    tooLong: '{{maxLength}}자 이내로 입력해 주세요.',
    discardTitle: '변경 내용을 버릴까요?',
  },
  deletion: {
    title: '이 식물을 삭제할까요?',
    message: '‘{{title}}’ 항목과 사진이 모든 기기에서 삭제돼요.',
    missing: '삭제된 식물이에요',
  },
  hike: {
    title: '이 산행에서 만난 식물',
    empty: '이 산행에 기록된 식물이 없어요',
    found_other: '식물 {{count}}개 발견',
  },
};
