import { SIGN_IN_CODE_TTL_MIN } from '@hiking/api/auth';
import type { Language } from '@hiking/domain/locale';
import type { Email } from './email-sender';

type Template = (code: string) => { subject: string; paragraphs: string[] };

const TEMPLATE_BY_LANGUAGE: Record<Language, Template> = {
  en: (code) => ({
    subject: `${code} is your Hiking Map GPS sign-in code`,
    paragraphs: [
      'Enter this code in Hiking Map GPS to sign in:',
      code,
      `It works once and expires in ${SIGN_IN_CODE_TTL_MIN} minutes. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ],
  }),
  ko: (code) => ({
    subject: `[Hiking Map GPS] 로그인 인증 코드 ${code}`,
    paragraphs: [
      'Hiking Map GPS 앱에 아래 인증 코드를 입력해 주세요.',
      code,
      `인증 코드는 ${SIGN_IN_CODE_TTL_MIN}분 동안 한 번만 사용할 수 있어요. 다른 사람에게 알려주지 마세요.`,
      '직접 요청하지 않으셨다면 이 메일은 무시하셔도 돼요.',
    ],
  }),
  ja: (code) => ({
    subject: `【Hiking Map GPS】ログイン用の認証コード ${code}`,
    paragraphs: [
      'Hiking Map GPS アプリに次の認証コードを入力してください。',
      code,
      `このコードは${SIGN_IN_CODE_TTL_MIN}分間、1回のみ有効です。他の人には教えないでください。`,
      'お心当たりのない場合は、このメールを破棄してください。',
    ],
  }),
};

export function buildSignInEmail(to: string, code: string, language: Language): Email {
  const { subject, paragraphs } = TEMPLATE_BY_LANGUAGE[language](code);
  return { to, subject, text: paragraphs.join('\n\n') };
}
