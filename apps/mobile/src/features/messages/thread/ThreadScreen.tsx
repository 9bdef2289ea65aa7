import { hasErrorCode } from '@hiking/api/errors';
import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Divider,
  EmptyState,
  ErrorIllustration,
  ErrorState,
  Notice,
  Screen,
  spacing,
  useIsOnline,
} from '../../../ui';
import { ChatIllustration } from './ChatIllustration';
import { Composer } from './Composer';
import { SystemMessage } from './markers';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useThread, type ThreadView } from './use-thread';

interface ThreadScreenProps {
  threadId: string;
  title: string;
  subtitle?: string;
  /** Invites the first message. */
  emptyMessage: string;
}

/** The whole screen of a chat or a comment thread. */
export function ThreadScreen(props: ThreadScreenProps) {
  // A push can change the thread of an open screen, whose draft and position must not carry over.
  return <ThreadLayout key={props.threadId} {...props} />;
}

function ThreadLayout({ threadId, title, subtitle, emptyMessage }: ThreadScreenProps) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const thread = useThread(threadId);
  const hasContent =
    thread.hasOlderMessages || thread.items.some(({ systemEvent }) => systemEvent === null);

  if (hasErrorCode(thread.error, 'notFound')) {
    return (
      <Screen title={title}>
        <EmptyState
          illustration={<ErrorIllustration />}
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      footer={<Composer threadId={threadId} />}
    >
      <Divider />
      {(thread.isLoaded || hasContent) && (!isOnline || thread.error !== null) && (
        <Notice
          icon={WifiOff}
          tone="warning"
          message={t(isOnline ? 'unreachable' : 'offline')}
          style={styles.banner}
        />
      )}
      {hasContent ? (
        <MessageList thread={thread} />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <ThreadPlaceholder thread={thread} emptyMessage={emptyMessage} />
        </ScrollView>
      )}
    </Screen>
  );
}

function ThreadPlaceholder({ thread, emptyMessage }: { thread: ThreadView; emptyMessage: string }) {
  const { t } = useTranslation('messages');
  if (thread.isLoaded) {
    return (
      <>
        <EmptyState
          illustration={<ChatIllustration />}
          title={t('emptyTitle')}
          message={emptyMessage}
        />
        {thread.items.map((item) => (
          <SystemMessage key={item.id} item={item} />
        ))}
      </>
    );
  }
  if (thread.error === null) return <ThreadSkeleton />;
  return <ErrorState error={thread.error} onRetry={thread.refreshThread} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: spacing.lg },
  placeholder: { flexGrow: 1, padding: spacing.lg },
});
