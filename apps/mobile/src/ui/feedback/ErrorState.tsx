import { NetworkError } from '@hiking/api/errors';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ErrorIllustration, OfflineIllustration } from '../illustrations';
import { EmptyState } from './EmptyState';
import { useDescribeError } from './error-cause';
import { Notice } from './Notice';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the content of a screen that failed to load. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const describeError = useDescribeError();

  return (
    <EmptyState
      {...describeError(error)}
      illustration={error instanceof NetworkError ? <OfflineIllustration /> : <ErrorIllustration />}
      action={{ label: t('actions.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

/** The inline form of ErrorState, for a failed section or a failed save. */
export function ErrorNotice({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const isNetworkError = error instanceof NetworkError;

  return (
    <Notice
      {...describeError(error)}
      icon={isNetworkError ? WifiOff : TriangleAlert}
      tone={isNetworkError ? 'warning' : 'danger'}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
