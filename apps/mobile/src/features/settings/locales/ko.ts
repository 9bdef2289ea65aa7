import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  editName: '닉네임 변경',
  display: '화면',
  language: '언어',
  units: { label: '단위', metric: '미터법 (km)', imperial: '야드법 (mi)' },
  theme: { label: '테마', system: '자동', light: '밝게', dark: '어둡게' },
  privacy: {
    title: '로그인 및 개인정보',
    ranking: '랭킹에 내 이름 표시',
    rankingDetail: '닉네임과 누적 기록이 공개돼요',
  },
  permissions: {
    title: '권한',
    location: { title: '위치', purpose: '산행 기록에 필요해요' },
    notifications: { title: '알림', purpose: '정상 도착, 코스 이탈, SOS 알림' },
    camera: { title: '카메라', purpose: '식물 스캔, AR, 사진 촬영' },
    status: { granted: '켜짐', approximate: '대략적', requestable: '꺼짐', blocked: '꺼짐' },
  },
  about: '앱 정보',
  legal: { terms: '이용약관', privacy: '개인정보 처리방침' },
  credits: {
    title: '데이터 출처',
    coverage:
      '코스와 안전 정보의 제공 범위는 나라마다 달라요. 산행 전에 현지 날씨와 공식 안내를 꼭 확인하세요.',
    sources: {
      openStreetMap: '등산로, 장소, 지도 · ODbL',
      elevation: '고도와 지형',
      peaks: '세계의 산 · CC0',
      geoNames: '봉우리와 지명 · CC BY 4.0',
      korea: '한국의 산과 등산로',
      japan: '일본의 산 (일본 국토지리원)',
      weather: '날씨 예보 · CC BY 4.0',
      japanLocalities: '일본 지명 (일본우편)',
      timeZones: '시간대 · ODbL',
      countries: '국경과 나라 이름',
      earthModels: '해발 고도와 나침반 보정',
      icons: '아이콘 · ISC License',
      plantModel: '식물 식별 모델 · Apache 2.0',
      font: '글꼴 · SIL Open Font License 1.1',
    },
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message:
      '다시 로그인하면 산행 기록을 그대로 볼 수 있어요. 로그인하려면 인터넷 연결이 필요해요.',
    unsentMessage_other:
      '아직 백업되지 않은 항목이 {{count}}개 있어요. 여기서 다시 로그인할 때까지 이 휴대폰에만 남아요.',
    sosTitle: 'SOS가 아직 켜져 있어요',
    sosMessage: '크루가 안심할 수 있게 SOS를 먼저 취소해 주세요.',
    sosAction: '크루 보기',
    recordingTitle: '산행을 먼저 마쳐 주세요',
    recordingMessage: '기록을 끝낸 뒤에 다시 시도해 주세요.',
    recordingAction: '산행 보기',
  },
};
