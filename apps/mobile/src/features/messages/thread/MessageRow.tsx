import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Avatar, Column, Icon, Row, spacing, Text, toneColors, useIsOnline } from '../../../ui';
import type { ThreadItem } from '../thread-items';
import { MessageBubble, type MessageBubbleProps } from './MessageBubble';

const AVATAR_SIZE = 32;
const AVATAR_TONES = ['success', 'info', 'warning', 'accent'] as const;

type MessageRowProps = Omit<MessageBubbleProps, 'isOwn'> & { isLastInGroup: boolean };

export function MessageRow({ isLastInGroup, ...bubbleProps }: MessageRowProps) {
  const { item, isFirstInGroup } = bubbleProps;
  const isOwn = item.userId === useAccountRuntime().userId;
  const isAuthorShown = isFirstInGroup && !isOwn && !item.isDeleted;

  return (
    <Row gap="sm" align="flex-start" style={isFirstInGroup ? styles.firstRow : styles.row}>
      {!isOwn && <View style={styles.avatar}>{isAuthorShown && <AuthorAvatar item={item} />}</View>}
      <Column flex={1} gap="xs">
        {isAuthorShown && (
          <Text variant="caption" weight="semiBold" color="textSecondary" numberOfLines={1}>
            {item.displayName}
          </Text>
        )}
        <View style={[styles.line, isOwn && styles.ownLine]}>
          <MessageBubble {...bubbleProps} isOwn={isOwn} />
          <View style={[styles.time, isOwn && styles.ownTime]}>
            {isLastInGroup && !item.sendState && <MessageTime timeMs={item.t} />}
          </View>
        </View>
        {isLastInGroup && item.sendState && (
          <SendStatus isRejected={item.sendState === 'rejected'} />
        )}
      </Column>
    </Row>
  );
}

function AuthorAvatar({ item: { userId, displayName } }: { item: ThreadItem }) {
  const toneIndex = Number.parseInt(userId?.slice(-2) ?? '0', 16) % AVATAR_TONES.length;
  const { background, foreground } = toneColors[AVATAR_TONES[toneIndex] ?? 'neutral'];
  return (
    <Avatar name={displayName} size={AVATAR_SIZE} backgroundColor={background} color={foreground} />
  );
}

// Formatting a time is slow on Hermes, and every visible row renders again for each new message.
const MessageTime = memo(function MessageTime({ timeMs }: { timeMs: number }) {
  const formatter = useFormatter();
  return (
    <Text variant="caption" weight="regular" color="textSecondary" isTabular>
      {formatter.formatTime(timeMs)}
    </Text>
  );
});

function SendStatus({ isRejected }: { isRejected: boolean }) {
  const { t } = useTranslation('messages');
  const pendingKey = useIsOnline() ? 'status.sending' : 'status.waiting';
  const color = isRejected ? 'danger' : 'textSecondary';
  return (
    <Row gap="xs" justify="flex-end">
      <Icon icon={isRejected ? CircleAlert : Clock} size={13} color={color} />
      <Text variant="caption" color={color} style={styles.status}>
        {t(isRejected ? 'status.rejected' : pendingKey)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  firstRow: { paddingTop: spacing.md },
  row: { paddingTop: spacing.xs },
  avatar: { width: AVATAR_SIZE },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse', paddingLeft: AVATAR_SIZE },
  time: { minWidth: 40 },
  ownTime: { alignItems: 'flex-end' },
  status: { flexShrink: 1 },
});
