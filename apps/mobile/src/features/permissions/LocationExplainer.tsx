import { useTranslation } from 'react-i18next';
import { EmptyState, LocationIllustration, type Action } from '../../ui';
import { usePermission } from './use-permission';

interface LocationExplainerProps {
  /** Replaces the default reason, which is recording. */
  message?: string;
  secondaryAction?: Action;
}

/** Replaces content that needs precise location, and leads to the prompt or the system settings. */
export function LocationExplainer({ message, secondaryAction }: LocationExplainerProps) {
  const { t } = useTranslation('permissions');
  const { status, requestAccess } = usePermission('location');

  if (status === 'granted') return null;
  return (
    <EmptyState
      illustration={<LocationIllustration />}
      title={t(`location.${status}.title`)}
      message={message ?? t(`location.${status}.message`)}
      action={{ label: t(`location.${status}.action`), onPress: requestAccess }}
      secondaryAction={secondaryAction}
    />
  );
}
