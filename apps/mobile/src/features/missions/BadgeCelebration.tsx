import type { MissionStatus } from '@hiking/api/missions';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import * as v from 'valibot';
import { useServices } from '../../platform/services-context';
import { useAccountState } from '../../storage/use-account-state';
import { ListGroup, ListRow, spacing, Tag, useHasLargeText } from '../../ui';
import { BadgeRays } from './badges/BadgeRays';
import { MissionBadge } from './badges/MissionBadge';
import { useMissionText } from './use-mission-text';
import { useMissions } from './use-missions';

const SPRING_CONFIG = { duration: 900, dampingRatio: 0.45 };

const CELEBRATED_BADGES = {
  fileName: 'celebrated-badges.json',
  schema: v.array(v.string()),
  defaultState: [],
};

/** Returns the value, from 0 to 1, of a spring that runs the first time that a badge is seen. */
function useCelebration(missions: MissionStatus[]): SharedValue<number> {
  const { t } = useTranslation('missions');
  const { haptics } = useServices();
  const { state: celebratedKeys, updateState } = useAccountState(CELEBRATED_BADGES);
  const isFocused = useIsFocused();
  const progress = useSharedValue(0);
  // The stored keys change only after they are written, or never if that fails.
  const startedKeys = useRef<string[]>([]);

  useEffect(() => {
    if (celebratedKeys === undefined || !isFocused) return;
    const newKeys = missions
      .map(({ id, recordId }) => `${id}/${recordId}`)
      .filter((key) => !celebratedKeys.includes(key) && !startedKeys.current.includes(key));
    if (newKeys.length === 0) {
      if (startedKeys.current.length === 0) progress.set(1);
      return;
    }
    startedKeys.current.push(...newKeys);
    updateState((keys) => [...keys, ...newKeys]);
    // Reanimated skips the spring when the system reduces motion.
    progress.set(0);
    progress.set(withSpring(1, SPRING_CONFIG));
    haptics.playFeedback('success');
    AccessibilityInfo.announceForAccessibility(t('badgeEarned'));
  }, [celebratedKeys, haptics, isFocused, missions, progress, t, updateState]);

  return progress;
}

function EarnedBadgeRow({
  mission,
  progress,
}: {
  mission: MissionStatus;
  progress: SharedValue<number>;
}) {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const { formatGoal, formatName } = useMissionText();
  const hasLargeText = useHasLargeText();
  const raysStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.value }, { rotate: `${90 * progress.value}deg` }],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.value }, { rotate: `${-40 * (1 - progress.value)}deg` }],
  }));

  return (
    <ListRow
      title={formatName(mission)}
      subtitle={formatGoal(mission)}
      hasChevron={!hasLargeText}
      onPress={() =>
        navigation.navigate('MissionDetail', { series: mission.series, tier: mission.tier })
      }
      leading={
        <View style={styles.artwork}>
          <Animated.View style={[StyleSheet.absoluteFill, raysStyle]}>
            <BadgeRays tier={mission.tier} />
          </Animated.View>
          <Animated.View style={badgeStyle}>
            <MissionBadge mission={mission} size={66} />
          </Animated.View>
        </View>
      }
    >
      <Tag tone="accent" label={t('badgeEarned')} style={styles.tag} />
    </ListRow>
  );
}

function EarnedBadges({ missions }: { missions: MissionStatus[] }) {
  const progress = useCelebration(missions);
  return (
    <ListGroup>
      {missions.map((mission) => (
        <EarnedBadgeRow key={mission.id} mission={mission} progress={progress} />
      ))}
    </ListGroup>
  );
}

/** The badges that a hike earned. They appear once the server has measured its track. */
export function BadgeCelebration({ recordId }: { recordId: string }) {
  const { overview } = useMissions();
  const missions = overview?.missions.filter((mission) => mission.recordId === recordId) ?? [];
  return missions.length === 0 ? null : <EarnedBadges missions={missions} />;
}

const styles = StyleSheet.create({
  artwork: { width: 92, height: 92, alignItems: 'center', justifyContent: 'center' },
  tag: { marginTop: spacing.xs },
});
