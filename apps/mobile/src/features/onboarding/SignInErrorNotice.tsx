import { ApiError } from '@hiking/api/errors';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatter } from '../../i18n';
import { ErrorNotice, Notice, type Action } from '../../ui';

interface SignInErrorNoticeProps {
  error: unknown;
  onRetry: () => void;
  /** Offered in place of a retry while the server limits requests. */
  limitAction?: Action;
}

export function SignInErrorNotice({ error, onRetry, limitAction }: SignInErrorNoticeProps) {
  const { t } = useTranslation('onboarding');
  const { formatDuration } = useFormatter();
  const retryAfterSec = error instanceof ApiError ? error.retryAfterSec : undefined;

  // The keyboard would cover the notice on a small screen.
  useEffect(() => Keyboard.dismiss(), []);

  if (retryAfterSec === undefined) return <ErrorNotice error={error} onRetry={onRetry} />;

  const duration = formatDuration(Math.ceil(retryAfterSec / 60) * 60);
  return (
    <Notice
      icon={Hourglass}
      tone="warning"
      title={t('limited.title')}
      message={t('limited.message', { duration })}
      action={limitAction}
    />
  );
}
