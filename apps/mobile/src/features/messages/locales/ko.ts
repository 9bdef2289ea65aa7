import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  you: '나',
  photo: '사진',
  today: '오늘',
  yesterday: '어제',
  deleted: '삭제된 메시지예요',
  emptyTitle: '아직 메시지가 없어요',
  newMessages: '새 메시지',
  unread: '안 읽음 {{unreadCount}}',
  loadOlder: '이전 메시지',
  scrollToEnd: '최근 메시지로 이동',
  shareText: '복사 또는 공유',
  offline: '오프라인 상태예요. 작성한 메시지는 신호가 잡히면 전송돼요.',
  unreachable: '다시 연결하는 중이에요. 새 메시지가 보이지 않을 수 있어요.',
  unavailable: {
    title: '이 대화를 볼 수 없어요',
    message: '삭제되었거나 더 이상 참여 중인 대화가 아니에요.',
    action: '돌아가기',
  },
  composer: {
    label: '메시지 입력',
    send: '보내기',
    addPhotos: '사진 추가',
    tooLong: '메시지는 {{maxLength}}자까지 보낼 수 있어요.',
    prohibited: '사용할 수 없는 표현이 있어요. 내용을 고쳐 주세요.',
  },
  status: {
    sending: '보내는 중…',
    waiting: '신호를 기다리는 중',
    rejected: '전송 실패. 길게 눌러 확인하세요.',
  },
  deletion: {
    title: '이 메시지를 삭제할까요?',
    message: '모든 사람의 대화에서 삭제돼요.',
    unsentMessage: '메시지가 전송되지 않아요.',
  },
  system: {
    joined: '{{name}} 님이 들어왔어요',
    left: '{{name}} 님이 나갔어요',
    removed: '{{name}} 님을 내보냈어요',
    becameLeader: '{{name}} 님이 대장이 됐어요',
    crewEnded: '크루가 종료됐어요',
  },
};
