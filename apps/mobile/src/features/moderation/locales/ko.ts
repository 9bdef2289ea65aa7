import type { Translation } from '../../../i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  terms: {
    title: '첫 글을 올리기 전에',
    respect: '다른 등산객을 존중하고, 공유할 권리가 있는 내용만 올려 주세요.',
    prohibited: '괴롭힘, 혐오 표현, 음란물, 스팸은 허용되지 않아요.',
    enforcement: '신고된 내용은 검토 후 삭제될 수 있고, 작성자는 이용이 제한될 수 있어요.',
    read: '이용약관 보기',
    accept: '동의',
  },
  report: {
    action: '신고',
    title: '신고하는 이유를 알려 주세요',
    confirmation: '신고해 주셔서 감사해요. 내용을 검토할게요.',
    reasons: {
      spam: '스팸 또는 사기',
      harassment: '괴롭힘 또는 혐오 표현',
      sexual: '음란물',
      dangerous: '위험하거나 불법적인 내용',
      other: '기타',
    },
  },
  block: {
    action: '{{name}} 님 차단',
    title: '{{name}} 님을 차단할까요?',
    message:
      '이 사용자의 메시지, 사진, 모임이 보이지 않으며 상대방에게는 알리지 않아요. 같은 크루라면 위치와 SOS는 계속 받아요.',
    confirm: '차단',
  },
  blocked: {
    title: '차단한 사용자',
    unblock: '차단 해제',
    explanation:
      '차단한 사용자의 메시지, 사진, 모임은 보이지 않아요. 차단해도 SOS는 숨겨지지 않아요.',
    emptyTitle: '차단한 사용자가 없어요',
    emptyMessage: '메시지를 길게 누르면 보낸 사람을 차단하거나 신고할 수 있어요.',
  },
};
