import CircleCheck from 'lucide-react-native/icons/circle-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Satellite from 'lucide-react-native/icons/satellite';
import Signpost from 'lucide-react-native/icons/signpost';
import Sunset from 'lucide-react-native/icons/sunset';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import { Card, ProgressBar, spacing, Stat, StatRow, Tag, Text } from '../../ui';
import type { HikeLayout } from '../recording/hike/use-hike-layout';
import type { Guidance } from './route-guide';
import { useFollowerState } from './use-follower-state';

/** Renders nothing while no route is followed. */
export function GuidanceCard({ layout }: { layout: HikeLayout }) {
  const { t } = useTranslation('follow');
  const { route, guidance } = useFollowerState();

  if (route === null) return null;
  const isCompact = layout !== 'regular';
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
      {isUnderway && <RemainingFigures guidance={guidance} hasClimb={layout !== 'minimal'} />}
      <GuidanceTag guidance={guidance} hasReturnTime={!isCompact} />
    </Card>
  );
}

function RemainingFigures({ guidance, hasClimb }: { guidance: Guidance; hasClimb: boolean }) {
  const { t } = useTranslation('follow');
  const { formatDistance, formatElevation, formatTime } = useFormatter();
  const { distanceM, climbM, arrivalAt, timeZone } = guidance;
  return (
    <StatRow>
      <Stat size="small" label={t('distanceLeft')} value={formatDistance(distanceM)} />
      {hasClimb && climbM !== null && (
        <Stat size="small" label={t('climbLeft')} value={formatElevation(climbM)} />
      )}
      <Stat size="small" label={t('arrival')} value={formatTime(arrivalAt, timeZone)} />
    </StatRow>
  );
}

interface GuidanceTagProps {
  guidance: Guidance | null;
  /** Shows the return time on the way up even when it is before sunset. */
  hasReturnTime: boolean;
}

/** Shows the most urgent condition, if there is one. */
function GuidanceTag({ guidance, hasReturnTime }: GuidanceTagProps) {
  const { t } = useTranslation('follow');
  const { formatDistance, formatTime } = useFormatter();

  if (guidance === null) return <Tag icon={Satellite} label={t('waitingForPosition')} />;
  const { status, returnAt, missedSunsetAt, timeZone } = guidance;
  const distance = formatDistance(guidance.offsetM);
  if (status === 'offRoute')
    return <Tag icon={Signpost} tone="danger" label={t('offRoute.distance', { distance })} />;
  if (status === 'approaching')
    return <Tag icon={Navigation} tone="info" label={t('approaching', { distance })} />;
  if (returnAt !== null) {
    const time = formatTime(returnAt, timeZone);
    if (missedSunsetAt !== null)
      return <Tag icon={Sunset} tone="warning" label={t('lateReturn.summary', { time })} />;
    if (hasReturnTime || status === 'arrived')
      return <Tag icon={Undo2} label={t('returnTime', { time })} />;
  }
  if (status === 'arrived') return <Tag icon={CircleCheck} tone="success" label={t('arrived')} />;
  if (missedSunsetAt === null) return null;
  const sunset = formatTime(missedSunsetAt, timeZone);
  return <Tag icon={Sunset} tone="warning" label={t('lateArrival.summary', { sunset })} />;
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: spacing.md },
  compactCard: { gap: spacing.xs, paddingVertical: spacing.sm },
});
