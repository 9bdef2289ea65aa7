import { SIGN_IN_CODE_TTL_MIN } from '@hiking/api/auth';
import type { Language } from '@hiking/domain/locale';
import type { Email } from './email-sender';

const TEXTS_BY_LANGUAGE = {
  en: {
    subject: 'Confirm the deletion of your Hiking Map GPS account',
    instruction: `Enter this code on the deletion page within ${SIGN_IN_CODE_TTL_MIN} minutes to delete your account for good:`,
    warning:
      "If you didn't ask for this, ignore this e-mail and don't share the code. Nothing will be deleted.",
  },
  ko: {
    subject: '[Hiking Map GPS] 계정 삭제 확인',
    instruction: `계정을 영구 삭제하려면 ${SIGN_IN_CODE_TTL_MIN}분 안에 삭제 페이지에 아래 인증 코드를 입력해 주세요.`,
    warning:
      '직접 요청하지 않으셨다면 코드를 알려주지 말고 이 메일을 무시하세요. 계정은 삭제되지 않아요.',
  },
  ja: {
    subject: '【Hiking Map GPS】アカウント削除の確認',
    instruction: `アカウントを完全に削除するには、${SIGN_IN_CODE_TTL_MIN}分以内に削除ページで次の認証コードを入力してください。`,
    warning:
      'お心当たりのない場合は、コードを誰にも教えずにこのメールを破棄してください。アカウントは削除されません。',
  },
};

export function buildDeletionEmail(to: string, code: string, language: Language): Email {
  const { subject, instruction, warning } = TEXTS_BY_LANGUAGE[language];
  return { to, subject, text: [instruction, code, warning].join('\n\n') };
}
