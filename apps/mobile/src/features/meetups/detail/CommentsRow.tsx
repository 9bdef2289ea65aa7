import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Tag } from '../../../ui';
import { useUnreadCount } from '../../messages';

const MAX_SHOWN_COUNT = 99;

export function CommentsRow({ meetupId }: { meetupId: string }) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const count = useUnreadCount(meetupId);
  const unreadCount = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;

  return (
    <ListGroup>
      <ListRow
        icon={MessageCircle}
        title={t('comments.title')}
        subtitle={t('comments.subtitle')}
        trailing={count > 0 && <Tag tone="accent" label={t('comments.unread', { unreadCount })} />}
        onPress={() => navigation.navigate('MeetupComments', { meetupId })}
      />
    </ListGroup>
  );
}
