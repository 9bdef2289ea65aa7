import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, IconButton, radii, spacing, Text } from '../../../ui';
import { formatUnreadCount, useUnreadCount } from '../../messages';

export function ChatButton({ crewId }: { crewId: string }) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnreadCount(crewId);

  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={count > 0 ? `${t('chat.title')}, ${t('chat.unread', { count })}` : t('chat.title')}
        variant="floating"
        onPress={() => navigation.navigate('CrewChat', { crewId })}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="caption" weight="bold" color="onDanger" allowFontScaling={false}>
            {formatUnreadCount(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
