import { useMutation } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../runtime/runtime-context';
import { Button, ListGroup, ListRow, Notice, Screen, Text, useOverlays } from '../../ui';
import { useSession } from '../session/use-session';
import { useActiveHikeGuard } from '../settings/use-active-hike-guard';
import { deleteAccount } from './account-deletion';

const CONSEQUENCES = [
  { name: 'access', icon: LogOut },
  { name: 'data', icon: Trash },
  { name: 'groups', icon: Users },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const runtime = useAppRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const checkNoActiveHike = useActiveHikeGuard();
  const user = useSession()?.user;
  const deletion = useMutation({ mutationFn: () => deleteAccount(runtime), onError: showError });
  const manageAction = {
    label: t('deletion.billingAction'),
    onPress: () => runtime.services.purchaseService.openManagement().catch(showError),
  };

  async function confirmDeletion(): Promise<void> {
    if (!(await checkNoActiveHike())) return;
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email: user?.email ?? '' }),
      confirmLabel: t('deletion.confirmAction'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <Text color="textSecondary">{t('deletion.introduction')}</Text>
      <Notice
        icon={CreditCard}
        tone="warning"
        title={t('deletion.billingTitle')}
        message={t('deletion.billingMessage')}
        action={user?.premiumUntil ? manageAction : undefined}
      />
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
