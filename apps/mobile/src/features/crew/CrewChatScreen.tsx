import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ThreadScreen } from '../messages';
import { useCrew } from './queries';

export function CrewChatScreen({ route }: RootScreenProps<'CrewChat'>) {
  const { t } = useTranslation('crew');
  const { crewId } = route.params;
  const { crew } = useCrew(crewId);

  return (
    <ThreadScreen
      threadId={crewId}
      title={crew?.name ?? t('chat.title')}
      subtitle={crew && t('memberCount', { count: crew.members.length })}
      emptyMessage={t('chat.empty')}
    />
  );
}
