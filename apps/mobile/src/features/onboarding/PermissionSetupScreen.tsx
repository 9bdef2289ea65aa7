import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../runtime/runtime-context';
import { EmptyState, ErrorState, Screen, SummitIllustration } from '../../ui';
import { LocationExplainer, usePermission } from '../permissions';

/** Explains each permission before its system prompt. A permission that is decided is skipped. */
export function PermissionSetupScreen() {
  return (
    <Screen leading={null}>
      <PermissionStep />
    </Screen>
  );
}

function PermissionStep() {
  const { t } = useTranslation(['permissions', 'onboarding', 'common']);
  const locationPermission = usePermission('location');
  const notificationPermission = usePermission('notifications');
  const [isLocationSkipped, setIsLocationSkipped] = useState(false);
  const [isNotificationAnswered, setIsNotificationAnswered] = useState(false);

  async function requestNotifications() {
    await notificationPermission.requestAccess();
    setIsNotificationAnswered(true);
  }

  if (!locationPermission.isGranted && !isLocationSkipped) {
    return (
      <LocationExplainer
        secondaryAction={{
          label: t('onboarding:skipLocation'),
          onPress: () => setIsLocationSkipped(true),
        }}
      />
    );
  }
  if (notificationPermission.status === 'requestable' && !isNotificationAnswered) {
    return (
      <EmptyState
        illustration={<SummitIllustration />}
        title={t('notifications.title')}
        message={t('notifications.message')}
        action={{ label: t('notifications.action'), onPress: requestNotifications }}
        secondaryAction={{
          label: t('common:actions.notNow'),
          onPress: () => setIsNotificationAnswered(true),
        }}
      />
    );
  }
  return <OnboardingCompletion />;
}

function OnboardingCompletion() {
  const { session } = useAppRuntime();
  const { mutate: completeOnboarding, error } = useMutation({
    mutationFn: session.completeOnboarding,
  });

  useEffect(() => completeOnboarding(), [completeOnboarding]);

  return error && <ErrorState error={error} onRetry={completeOnboarding} />;
}
