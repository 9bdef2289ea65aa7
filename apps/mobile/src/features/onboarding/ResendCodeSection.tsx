import { SECOND_MS } from '@hiking/domain/time';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text, useCurrentTimeMs, useOverlays } from '../../ui';
import { SignInErrorNotice } from './SignInErrorNotice';
import { useRequestSignInCode } from './use-email-sign-in';

interface ResendCodeSectionProps {
  email: string;
  initialResendAtMs: number;
  onSent: () => void;
}

export function ResendCodeSection({ email, initialResendAtMs, onSent }: ResendCodeSectionProps) {
  const { t } = useTranslation('onboarding');
  const { showToast } = useOverlays();
  const codeRequest = useRequestSignInCode();
  const resendAtMs = codeRequest.data?.resendAtMs ?? initialResendAtMs;
  const remainingSec = Math.ceil((resendAtMs - useCurrentTimeMs(SECOND_MS)) / SECOND_MS);

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess() {
        showToast({ message: t('code.resent'), tone: 'success' });
        onSent();
      },
    });
  }

  return (
    <Column gap="sm">
      {codeRequest.isError && <SignInErrorNotice error={codeRequest.error} onRetry={resendCode} />}
      <Text variant="label" color="textSecondary">
        {t('code.spamHint')}
      </Text>
      {remainingSec > 0 ? (
        <Text variant="label" color="textSecondary" isTabular>
          {t('code.resendCountdown', { seconds: remainingSec })}
        </Text>
      ) : (
        <Row>
          <Button
            variant="secondary"
            size="small"
            icon={RotateCw}
            label={t('code.resend')}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        </Row>
      )}
    </Column>
  );
}
