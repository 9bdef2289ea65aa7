import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorNotice, IconButton, spacing } from '../../../ui';
import { isInSameGroup, isOnSameDay, type ThreadItem } from '../thread-items';
import { DayMarker, SystemMessage, UnreadMarker } from './markers';
import { MessageRow } from './MessageRow';
import { ThreadPhotoViewer } from './ThreadPhotoViewer';
import { useListScroll } from './use-list-scroll';
import { useMessageActions } from './use-message-actions';
import type { ThreadView } from './use-thread';

function getItemType({ systemEvent, photo }: ThreadItem): string {
  if (systemEvent !== null) return 'system';
  return photo ? 'photo' : 'text';
}

export function MessageList({ thread }: { thread: ThreadView }) {
  const { items, firstUnreadId, hasOlderMessages, olderPage } = thread;
  const { listProps, isAtEnd, hasUnseenItems, onContainerLayout, scrollToEnd } = useListScroll(
    items,
    firstUnreadId,
  );
  const showActions = useMessageActions();
  const [viewedItem, setViewedItem] = useState<ThreadItem | null>(null);

  function renderItem({ item, index }: { item: ThreadItem; index: number }) {
    const previousItem = items[index - 1];
    return (
      <View style={styles.item}>
        {(!previousItem || !isOnSameDay(previousItem, item)) && <DayMarker item={item} />}
        {item.id === firstUnreadId && <UnreadMarker />}
        {item.systemEvent === null ? (
          <MessageRow
            item={item}
            isFirstInGroup={item.id === firstUnreadId || !isInSameGroup(previousItem, item)}
            isLastInGroup={!isInSameGroup(item, items[index + 1])}
            onOpenPhoto={setViewedItem}
            onShowActions={showActions}
          />
        ) : (
          <SystemMessage item={item} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container} onLayout={onContainerLayout}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={hasOlderMessages ? <OlderPageHeader olderPage={olderPage} /> : null}
        onStartReached={() => hasOlderMessages && !olderPage.isPending && olderPage.mutate()}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && <ScrollToEndButton hasUnseenItems={hasUnseenItems} onPress={scrollToEnd} />}
      {viewedItem && (
        <ThreadPhotoViewer
          items={items}
          initialItem={viewedItem}
          onShowActions={showActions}
          onClose={() => setViewedItem(null)}
        />
      )}
    </View>
  );
}

function OlderPageHeader({ olderPage }: Pick<ThreadView, 'olderPage'>) {
  const { t } = useTranslation('messages');
  return (
    <View style={styles.header}>
      {olderPage.isError ? (
        <ErrorNotice error={olderPage.error} onRetry={olderPage.mutate} />
      ) : (
        <Button
          variant="plain"
          size="small"
          label={t('loadOlder')}
          isLoading={olderPage.isPending}
          onPress={olderPage.mutate}
        />
      )}
    </View>
  );
}

function ScrollToEndButton({
  hasUnseenItems,
  onPress,
}: {
  hasUnseenItems: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('messages');
  const buttonProps = { icon: ChevronDown, onPress, style: styles.scrollButton };
  return hasUnseenItems ? (
    <Button variant="accent" size="small" label={t('newMessages')} {...buttonProps} />
  ) : (
    <IconButton variant="floating" label={t('scrollToEnd')} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
  header: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  item: { paddingHorizontal: spacing.lg },
  scrollButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
