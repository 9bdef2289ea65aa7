import type { MissionStatus } from '@hiking/api/missions';
import type { MissionTier } from '@hiking/domain/mission';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import {
  Card,
  Column,
  createThemedStyles,
  radii,
  Row,
  spacing,
  Tag,
  Text,
  Touchable,
} from '../../../ui';
import { BadgeRays } from '../badges/BadgeRays';
import { MissionBadge } from '../badges/MissionBadge';
import { MissionProgressBar } from '../MissionProgressBar';
import { isEarned } from '../series';
import { useMissionText } from '../use-mission-text';

interface TierCardProps {
  tiers: MissionStatus[];
  mission: MissionStatus;
  onSelectTier: (tier: MissionTier) => void;
}

function TierSelector({ tiers, mission: selectedMission, onSelectTier }: TierCardProps) {
  const { t } = useTranslation('missions');
  const { formatGoal, formatTarget } = useMissionText();
  const styles = useStyles();
  // "1,000 km" fills a fifth of a small screen at the default text size.
  const maxFontScale = selectedMission.series === 'distance' ? 1.1 : 2;

  return (
    <Row role="radiogroup" aria-label={t('tierSelector')} align="stretch">
      {tiers.map((mission) => (
        <Touchable
          key={mission.id}
          role="radio"
          aria-checked={mission === selectedMission}
          aria-label={[
            t(`tiers.${mission.tier}`),
            formatGoal(mission),
            t(isEarned(mission) ? 'badgeEarned' : 'locked'),
          ].join(', ')}
          onPress={() => onSelectTier(mission.tier)}
          style={[styles.tier, mission === selectedMission && styles.selectedTier]}
        >
          <MissionBadge mission={mission} size={52} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={maxFontScale}
            align="center"
            color={isEarned(mission) ? 'text' : 'textSecondary'}
          >
            {formatTarget(mission)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** One tier's badge and state, above the choice of tiers. */
export function TierCard(props: TierCardProps) {
  const { mission } = props;
  const { t } = useTranslation('missions');
  const { formatFullDate } = useFormatter();
  const { formatGoal } = useMissionText();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Column align="center" gap="xxs">
        <View style={styles.artwork}>
          {isEarned(mission) && <BadgeRays tier={mission.tier} />}
          <MissionBadge mission={mission} size={124} />
        </View>
        <Text variant="control" color="textSecondary">
          {t(`tiers.${mission.tier}`)}
        </Text>
        <Text role="heading" variant="heading" align="center">
          {formatGoal(mission)}
        </Text>
      </Column>
      <View style={styles.status}>
        {mission.badgeAt === null ? (
          <MissionProgressBar mission={mission} />
        ) : (
          <Tag
            tone="success"
            icon={Check}
            label={t('earnedOn', { date: formatFullDate(mission.badgeAt) })}
            style={styles.tag}
          />
        )}
      </View>
      <TierSelector {...props} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  artwork: {
    width: 172,
    height: 172,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  status: { minHeight: 28, paddingHorizontal: spacing.sm },
  tag: { alignSelf: 'center' },
  tier: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  selectedTier: { borderColor: colors.primary },
}));
