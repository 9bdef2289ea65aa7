import {
  acceptCrewInvitationEndpoint,
  declineCrewInvitationEndpoint,
  type CrewSummary,
} from '@hiking/api/crews';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, Card, Column, FieldError, Row, Tag, useOverlays } from '../../../ui';
import { usePermission } from '../../permissions';
import { CREW_LIST_QUERY_KEY } from '../queries';
import { CrewSummaryRow } from './CrewSummaryRow';
import { useEnterCrew } from './use-enter-crew';

export function InvitationCard({ crew }: { crew: CrewSummary }) {
  const { t } = useTranslation('crew');
  const { api } = useAccountRuntime();
  const { isGranted } = usePermission('location');
  const { showError } = useOverlays();
  const queryClient = useQueryClient();
  const params = { crewId: crew.id };
  const acceptance = useEnterCrew<void>(() =>
    api.request(acceptCrewInvitationEndpoint, { params }),
  );
  const refusal = useMutation({
    mutationFn: () => api.request(declineCrewInvitationEndpoint, { params }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CREW_LIST_QUERY_KEY }),
    onError: showError,
  });

  return (
    <Card>
      <Column gap="xs">
        <Tag icon={Mail} tone="accent" label={t('invitation.title')} />
        <CrewSummaryRow crew={crew} />
        {acceptance.errorMessage !== undefined && <FieldError message={acceptance.errorMessage} />}
        <Row gap="sm">
          <Button
            flex={1}
            size="small"
            variant="secondary"
            label={t('invitation.decline')}
            isLoading={refusal.isPending}
            onPress={refusal.mutate}
          />
          <Button
            flex={1}
            size="small"
            label={t('join.action')}
            isDisabled={!isGranted}
            isLoading={acceptance.isPending}
            onPress={acceptance.enterCrew}
          />
        </Row>
      </Column>
    </Card>
  );
}
