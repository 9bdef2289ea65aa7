import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Tag, useHasLargeText } from '../../ui';
import { formatUnreadCount, useUnreadCount } from './use-unread-count';

interface ThreadLinkProps {
  threadId: string;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row that opens a thread and shows its unread count. */
export function ThreadLink({ threadId, ...rowProps }: ThreadLinkProps) {
  const { t } = useTranslation('messages');
  const hasLargeText = useHasLargeText();
  const count = useUnreadCount(threadId);
  const unreadTag = count > 0 && (
    <Tag tone="accent" label={t('unread', { unreadCount: formatUnreadCount(count) })} />
  );

  return (
    <ListGroup>
      <ListRow {...rowProps} icon={MessageCircle} trailing={!hasLargeText && unreadTag}>
        {hasLargeText && unreadTag}
      </ListRow>
    </ListGroup>
  );
}
