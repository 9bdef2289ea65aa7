import { useTranslation } from 'react-i18next';
import { EmptyState, LocationIllustration, type Action } from '../../ui';
import { usePermission } from './use-permission';

/** Replaces content that needs precise location, and leads to the prompt or the system settings. */
export function LocationExplainer({ secondaryAction }: { secondaryAction?: Action }) {
  const { t } = useTranslation('permissions');
  const { status, requestAccess } = usePermission('location');

  if (status === 'granted') return null;
  return (
    <EmptyState
      illustration={<LocationIllustration />}
      title={t(`location.${status}.title`)}
      message={t(`location.${status}.message`)}
      action={{ label: t(`location.${status}.action`), onPress: requestAccess }}
      secondaryAction={secondaryAction}
    />
  );
}
