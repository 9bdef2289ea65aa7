import { leaveCrewEndpoint } from '@hiking/api/crews';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { deleteStoredResponse } from '../../../storage/use-stored-query';
import { IconButton, useOverlays } from '../../../ui';
import { getSharedRecordsQueryKey } from '../../shared-records/use-shared-records';
import { CREW_LIST_QUERY_KEY, getCrewQueryKey } from '../queries';

export function LeaveEndedCrewButton({ crewId }: { crewId: string }) {
  const { t } = useTranslation('crew');
  const { api, database } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request(leaveCrewEndpoint, { params: { crewId } }),
    onSuccess: () =>
      Promise.allSettled([
        deleteStoredResponse(database, getCrewQueryKey(crewId)),
        deleteStoredResponse(database, getSharedRecordsQueryKey(crewId)),
        queryClient.invalidateQueries({ queryKey: CREW_LIST_QUERY_KEY }),
      ]),
    onError: showError,
  });

  async function leaveCrew(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('actions.leave.title'),
      message: t('memories.leaveMessage'),
      confirmLabel: t('actions.leave.label'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <IconButton
      variant="floating"
      icon={LogOut}
      label={t('actions.leave.label')}
      isLoading={isPending}
      onPress={leaveCrew}
    />
  );
}
