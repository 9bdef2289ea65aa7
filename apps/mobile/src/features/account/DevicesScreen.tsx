import { listSessionsEndpoint, revokeSessionEndpoint, type ListedSession } from '@hiking/api/auth';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Button, ListGroup, ListRow, Screen, Tag, Text, useOverlays } from '../../ui';
import { QueryFallback } from '../catalog/QueryFallback';

const SESSIONS_QUERY_KEY = ['sessions'];

export function DevicesScreen() {
  const { t } = useTranslation('account');
  const { api } = useAccountRuntime();
  const query = useQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: () => api.request(listSessionsEndpoint, {}),
    staleTime: 0,
  });

  if (!query.data) return <QueryFallback query={query} title={t('devices.title')} />;
  return (
    <Screen title={t('devices.title')}>
      <Text color="textSecondary">{t('devices.explanation')}</Text>
      <ListGroup>
        {query.data.sessions.map((session) => (
          <DeviceRow key={session.id} session={session} />
        ))}
      </ListGroup>
    </Screen>
  );
}

function DeviceRow({ session }: { session: ListedSession }) {
  const { t } = useTranslation('account');
  const { formatFullDate } = useFormatter();
  const { api } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const queryClient = useQueryClient();
  const deviceName = session.deviceName || t('unknownDevice');
  const revocation = useMutation({
    mutationFn: () => api.request(revokeSessionEndpoint, { params: { sessionId: session.id } }),
    onError: showError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.signOutTitle', { deviceName }),
      message: t('devices.signOutMessage'),
      confirmLabel: t('devices.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  if (session.isCurrent) {
    const tag = <Tag icon={Check} tone="success" label={t('devices.current')} />;
    return <ListRow icon={Smartphone} title={deviceName} accessory={tag} />;
  }
  return (
    <ListRow
      icon={Smartphone}
      title={deviceName}
      subtitle={t('lastUsedOn', { date: formatFullDate(session.renewedAt) })}
      accessory={
        <Button
          variant="secondary"
          size="small"
          label={t('devices.signOut')}
          isLoading={revocation.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
