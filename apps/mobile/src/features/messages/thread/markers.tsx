import { MINUTE_MS } from '@hiking/domain/time';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { createThemedStyles, Icon, radii, Row, spacing, Text, useCurrentTimeMs } from '../../../ui';
import { isKnownSystemEvent, isOnSameDay, type ThreadItem } from '../thread-items';

const SYSTEM_EVENT_ICONS = {
  joined: UserPlus,
  left: LogOut,
  removed: UserMinus,
  becameLeader: Crown,
  crewEnded: Flag,
};

export function SystemMessage({ item: { systemEvent, displayName } }: { item: ThreadItem }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();

  if (!isKnownSystemEvent(systemEvent)) return null;
  return (
    <Row gap="sm" justify="center" style={styles.systemMessage}>
      <Icon icon={SYSTEM_EVENT_ICONS[systemEvent]} size={14} color="textSecondary" />
      <Text variant="label" color="textSecondary" style={styles.label}>
        {t(`system.${systemEvent}`, { name: displayName })}
      </Text>
    </Row>
  );
}

function useDayLabel(item: ThreadItem): string {
  const { t } = useTranslation('messages');
  const formatter = useFormatter();
  const today = new Date(useCurrentTimeMs(MINUTE_MS));
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);

  if (isOnSameDay(item, { t: today.getTime() })) return t('today');
  if (isOnSameDay(item, { t: yesterday.getTime() })) return t('yesterday');
  const isThisYear = new Date(item.t).getFullYear() === today.getFullYear();
  return isThisYear ? formatter.formatDate(item.t) : formatter.formatFullDate(item.t);
}

export function DayMarker({ item }: { item: ThreadItem }) {
  const styles = useStyles();
  const label = useDayLabel(item);
  return (
    <View style={styles.day}>
      <Text role="heading" variant="caption" weight="semiBold" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function UnreadMarker() {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="caption" weight="bold" color="success">
        {t('newMessages')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  systemMessage: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  day: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  unread: { paddingTop: spacing.lg },
  rule: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.success },
}));
