import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MIN } from '@hiking/api/auth';
import { hasErrorCode } from '@hiking/api/errors';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { Button, CodeField, Screen } from '../../ui';
import { FormHeading } from './FormHeading';
import { ResendCodeSection } from './ResendCodeSection';
import { SignInErrorNotice } from './SignInErrorNotice';
import { useVerifySignInCode } from './use-email-sign-in';

/** Returns null for a failure that does not concern the code itself. */
function getCodeErrorKey(error: unknown) {
  if (hasErrorCode(error, 'signInCodeInvalid')) return 'code.invalid';
  if (hasErrorCode(error, 'signInCodeExpired')) return 'code.expired';
  return null;
}

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>) {
  const { email, resendAtMs } = route.params;
  const { t } = useTranslation('onboarding');
  const [code, setCode] = useState('');
  const verification = useVerifySignInCode(email);
  const codeErrorKey = getCodeErrorKey(verification.error);

  function verifyCode(completeCode: string) {
    verification.mutate(completeCode, {
      onError(error) {
        if (getCodeErrorKey(error) !== null) setCode('');
      },
    });
  }

  function changeCode(nextCode: string) {
    if (verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode(nextCode);
    else verification.reset();
  }

  return (
    <Screen
      footer={
        <Button
          label={t('code.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <FormHeading
        icon={MailOpen}
        title={t('code.title')}
        message={t('code.message', { email, minutes: SIGN_IN_CODE_TTL_MIN })}
      />
      <CodeField
        label={t('code.label')}
        digitCount={SIGN_IN_CODE_LENGTH}
        value={code}
        onChange={changeCode}
        errorMessage={codeErrorKey === null ? undefined : t(codeErrorKey)}
      />
      {verification.isError && codeErrorKey === null && (
        <SignInErrorNotice error={verification.error} onRetry={() => verifyCode(code)} />
      )}
      <ResendCodeSection
        email={email}
        initialResendAtMs={resendAtMs}
        onSent={() => changeCode('')}
      />
    </Screen>
  );
}
