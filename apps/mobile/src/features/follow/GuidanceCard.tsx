import CircleCheck from 'lucide-react-native/icons/circle-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Satellite from 'lucide-react-native/icons/satellite';
import Signpost from 'lucide-react-native/icons/signpost';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import { Card, ProgressBar, spacing, Stat, StatRow, Tag, Text } from '../../ui';
import type { Guidance } from './route-guide';
import { useFollowerState } from './use-follower-state';

/** Renders nothing while no route is followed. `isCompact` omits the name and the progress bar. */
export function GuidanceCard({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('follow');
  const { route, guidance } = useFollowerState();

  if (route === null) return null;
  const isUnderway = guidance?.status === 'onRoute' || guidance?.status === 'offRoute';
  return (
    <Card variant="floating" style={[styles.card, isCompact && styles.compactCard]}>
      {!isCompact && (
        <Text variant="control" weight="bold" numberOfLines={1}>
          {route.name}
        </Text>
      )}
      {!isCompact && isUnderway && (
        <ProgressBar fraction={guidance.completedFraction} label={t('progress')} color="route" />
      )}
      {isUnderway && <RemainingFigures guidance={guidance} />}
      <GuidanceTag guidance={guidance} />
    </Card>
  );
}

function RemainingFigures({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation('follow');
  const { formatDistance, formatElevation, formatTime } = useFormatter();
  const { distanceM, climbM, arrivalAt, timeZone } = guidance;
  return (
    <StatRow>
      <Stat size="small" label={t('distanceLeft')} value={formatDistance(distanceM)} />
      {climbM !== null && (
        <Stat size="small" label={t('climbLeft')} value={formatElevation(climbM)} />
      )}
      <Stat size="small" label={t('arrival')} value={formatTime(arrivalAt, timeZone)} />
    </StatRow>
  );
}

/** Shows the most urgent condition, if there is one. */
function GuidanceTag({ guidance }: { guidance: Guidance | null }) {
  const { t } = useTranslation('follow');
  const { formatDistance, formatTime } = useFormatter();

  if (guidance === null) return <Tag icon={Satellite} label={t('waitingForPosition')} />;
  const { status, missedSunsetAt, timeZone } = guidance;
  const distance = formatDistance(guidance.offsetM);
  if (status === 'offRoute')
    return <Tag icon={Signpost} tone="danger" label={t('offRoute.distance', { distance })} />;
  if (status === 'approaching')
    return <Tag icon={Navigation} tone="info" label={t('approaching', { distance })} />;
  if (status === 'arrived') return <Tag icon={CircleCheck} tone="success" label={t('arrived')} />;
  if (missedSunsetAt === null) return null;
  const sunset = formatTime(missedSunsetAt, timeZone);
  return <Tag icon={Sunset} tone="warning" label={t('afterSunset.summary', { sunset })} />;
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: spacing.md },
  compactCard: { gap: spacing.xs, paddingVertical: spacing.sm },
});
