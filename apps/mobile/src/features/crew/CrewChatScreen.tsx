import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ThreadScreen } from '../messages';
import { useCrew } from './queries';

export function CrewChatScreen({ route }: RootScreenProps<'CrewChat'>) {
  const { t } = useTranslation('crew');
  const { crewId } = route.params;
  const { summary } = useCrew(crewId);

  return (
    <ThreadScreen
      threadId={crewId}
      title={summary?.name ?? t('chat.title')}
      subtitle={summary && t('memberCount', { count: summary.memberCount })}
      emptyMessage={t('chat.empty')}
    />
  );
}
