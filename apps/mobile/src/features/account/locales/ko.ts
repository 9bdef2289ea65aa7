import type { Translation } from '../../../i18n';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  unknownDevice: '휴대폰',
  lastUsedOn: '{{date}} 사용',
  passkeys: {
    title: '패스키',
    summary: '얼굴이나 지문으로 로그인',
    signIn: '패스키로 로그인',
    offer: '다음엔 코드 없이 로그인하세요.',
    offerAction: '패스키 추가',
    emptyTitle: '인증 코드 없이 로그인하세요',
    explanation:
      '패스키가 있으면 얼굴, 지문, 화면 잠금으로 로그인할 수 있어요. 잃어버려도 이메일 코드로 로그인할 수 있어요.',
    unsupported: '이 휴대폰에서는 패스키를 쓸 수 없어요. 이메일 코드로 언제든 로그인할 수 있어요.',
    add: '패스키 추가하기',
    addedOn: '{{date}} 추가',
    remove: '{{deviceName}} 패스키 삭제',
    removeTitle: '패스키를 삭제할까요?',
    removeMessage:
      '이 패스키로는 더 이상 로그인할 수 없어요. 비밀번호 관리자에서도 지울 수 있어요.',
    notFoundTitle: '등록된 패스키가 없어요',
    notFoundMessage: '이메일로 로그인한 뒤 설정에서 패스키를 추가해 주세요.',
    results: {
      added: '패스키를 추가했어요.',
      alreadyRegistered: '이 휴대폰에는 이미 패스키가 있어요.',
      unavailable: '먼저 화면 잠금과 비밀번호 관리자를 설정해 주세요.',
    },
  },
  devices: {
    title: '로그인한 기기',
    explanation: '잃어버렸거나 모르는 기기가 있다면 여기서 로그아웃하고 패스키도 삭제해 주세요.',
    current: '이 휴대폰',
    signOut: '로그아웃',
    signOutTitle: '{{deviceName}}에서 로그아웃할까요?',
    signOutMessage: '다시 로그인할 때까지 그 기기의 산행 백업, 위치 공유, 알림이 멈춰요.',
  },
  deletion: {
    title: '계정 삭제',
    introduction: '삭제하면 되돌릴 수 없어요. 산행 기록을 간직하려면 기록 탭에서 먼저 내보내세요.',
    access: {
      title: '바로 로그아웃돼요',
      message:
        '이 휴대폰의 데이터는 바로 지워지고, 로그인한 다른 휴대폰에서는 다음에 접속할 때 지워져요.',
    },
    data: {
      title: '데이터가 삭제돼요',
      message: '산행 기록, 식물, 사진, 영상, 메시지, 배지가 30일 안에 서버에서 지워져요.',
    },
    groups: {
      title: '크루와 모임에서 나가요',
      message: '내가 이끄는 크루는 다른 멤버가 맡고, 내가 연 모임은 취소돼요.',
    },
    billingTitle: '프리미엄은 따로 해지해 주세요',
    billingMessage: '구독 중이라면 스토어에서 해지할 때까지 요금이 계속 청구돼요.',
    billingAction: '관리',
    action: '계정 삭제하기',
    confirmTitle: '계정을 삭제할까요?',
    confirmMessage: '{{email}} 계정과 모든 데이터가 영구히 삭제돼요.',
    confirmAction: '영구 삭제',
    doneTitle: '계정이 삭제됐어요',
    doneMessage:
      '데이터는 30일 안에 서버에서 지워져요. 구독 중이었다면 스토어에서 꼭 해지해 주세요.',
  },
  deletedElsewhere: {
    title: '삭제된 계정이에요',
    review: '확인하기',
    message:
      '이 계정은 서버에서 삭제됐어요. 이 휴대폰에만 남은 기록이 있을 수 있어서, 직접 지울 때까지 그대로 둘게요.',
    export: '산행 기록 내보내기',
    erase: '이 휴대폰에서 지우기',
    confirmTitle: '이 계정의 데이터를 지울까요?',
    confirmMessage: '산행 기록, 식물, 사진이 영구히 삭제돼요. 간직할 것은 먼저 내보내세요.',
    doneMessage:
      '서버에서 계정이 삭제되어 이 휴대폰의 데이터도 지웠어요. 구독 중이었다면 스토어에서 꼭 해지해 주세요.',
  },
};
