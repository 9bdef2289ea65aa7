import type { Mountain } from '@hiking/domain/catalog';
import { formatSummitLabel } from '@hiking/domain/summit';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useFormatter } from '../../../i18n';
import { useServices } from '../../../platform/services-context';
import {
  Column,
  createThemedStyles,
  Icon,
  IconButton,
  radii,
  spacing,
  Text,
  useAnnouncement,
} from '../../../ui';
import { useTop100Count } from '../../missions/use-top100-count';
import { useHikes } from '../../records/use-hikes';
import { useRecorderState } from '../use-recorder';
import { useHikeLayout } from './use-hike-layout';

const INITIAL_SCALE = 0.7;
const SPRING_CONFIG = { duration: 500, dampingRatio: 0.5 };

export function SummitBanner({ summit, onDismiss }: { summit: Mountain; onDismiss: () => void }) {
  const { t } = useTranslation(['recording', 'common']);
  const formatter = useFormatter();
  const { haptics } = useServices();
  const styles = useStyles();
  const savedSummitIds = useHikes().flatMap((hike) => hike.summitIds);
  const top100Count = useTop100Count([...savedSummitIds, ...useRecorderState().track.summitIds]);
  const isMinimal = useHikeLayout() === 'minimal';
  const scale = useSharedValue(INITIAL_SCALE);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  const details = [formatSummitLabel(summit, formatter)];
  if (!isMinimal && summit.tags.includes('top100'))
    details.push(t('summit.top100', { number: top100Count }));
  useAnnouncement(`${t('summit.title')}: ${details[0]}`);
  useEffect(() => {
    // Reanimated skips the spring when the system reduces motion.
    scale.set(withSpring(1, SPRING_CONFIG));
    haptics.playFeedback('success');
  }, [haptics, scale]);

  return (
    <Animated.View role="alert" style={[styles.banner, springStyle]}>
      {!isMinimal && (
        <View style={styles.badge}>
          <Icon icon={Flag} size={22} color="accent" />
        </View>
      )}
      <Column flex={1}>
        <Text variant="heading" color="onAccent">
          {t('summit.title')}
        </Text>
        <Text variant="control" weight="medium" color="onAccent">
          {details.join(' · ')}
        </Text>
      </Column>
      <IconButton
        icon={X}
        label={t('common:actions.dismiss')}
        color="onAccent"
        onPress={onDismiss}
        style={styles.dismissButton}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  badge: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.onAccent },
  dismissButton: { marginHorizontal: -spacing.sm },
}));
