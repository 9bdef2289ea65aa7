import type { Meetup } from '@hiking/api/meetups';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { getSeason } from '@hiking/terrain/season';
import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import {
  Avatar,
  Card,
  Column,
  createThemedStyles,
  Icon,
  radii,
  Row,
  Skeleton,
  spacing,
  Text,
} from '../../../ui';
import { TrailThumbnail } from '../../catalog/TrailRow';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { MountainReliefImage } from '../../terrain/ReliefImage';
import { MeetupTags } from '../MeetupTags';
import { useMeetupText } from '../use-meetup-text';
import { DateBadge } from './DateBadge';

const IMAGE_HEIGHT = 168;
const TRAIL_THUMBNAIL_SIZE = 68;
const TRAIL_BORDER_WIDTH = 2;

function CardImage({ meetup }: { meetup: Meetup }) {
  const styles = useStyles();
  const { date, mountain, trail } = meetup;

  return (
    <MountainReliefImage
      key={mountain.id}
      mountain={mountain}
      size="hero"
      season={getSeason(date, mountain.lat)}
      style={styles.image}
    >
      <Row align="flex-start" gap="sm" style={styles.imageHeader}>
        <DateBadge meetup={meetup} />
        <Row flex={1} gap="xs" justify="flex-end" canWrap>
          <MeetupTags meetup={meetup} />
        </Row>
      </Row>
      {trail && (
        <View style={styles.trail}>
          <TrailThumbnail
            trail={trail}
            width={TRAIL_THUMBNAIL_SIZE}
            height={TRAIL_THUMBNAIL_SIZE}
          />
        </View>
      )}
    </MountainReliefImage>
  );
}

/** With `userPosition`, the card also states the distance to the mountain. */
export function MeetupCard({ meetup, userPosition }: { meetup: Meetup; userPosition?: LatLon }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const { formatName, formatTrailFigures } = useCatalogText();
  const { formatAttendance, formatHost, formatStart, formatTitle } = useMeetupText();
  const styles = useStyles();
  const { id: meetupId, mountain, title, trail } = meetup;
  const distance = userPosition && formatDistance(computeDistanceM(userPosition, mountain));

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('MeetupDetail', { meetupId })}>
      <CardImage meetup={meetup} />
      <Column gap="xxs" style={styles.body}>
        <Text variant="heading" numberOfLines={2}>
          {formatTitle(meetup)}
        </Text>
        <Text variant="control">
          {joinDetails([
            formatStart(meetup),
            title && formatName(mountain),
            distance && t('distanceAway', { distance }),
          ])}
        </Text>
        {trail && (
          <Text variant="label" color="textSecondary">
            {formatTrailFigures(trail)}
          </Text>
        )}
        <Row gap="sm" style={styles.hostRow}>
          <Avatar name={formatHost(meetup)} size={26} />
          <Text variant="label" weight="medium" numberOfLines={1} style={styles.hostName}>
            {formatHost(meetup)}
          </Text>
          <Icon icon={UsersRound} size={16} color="textSecondary" />
          <Text variant="label" color="textSecondary">
            {formatAttendance(meetup)}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

export function MeetupCardSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Skeleton height={IMAGE_HEIGHT} radius={0} />
      <Column accessible role="progressbar" aria-label={t('loading')} gap="md" style={styles.body}>
        <Skeleton width="60%" height={20} />
        <Skeleton width="80%" height={14} />
        <Skeleton width="45%" height={14} />
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { marginBottom: spacing.lg, padding: 0, overflow: 'hidden' },
  image: { height: IMAGE_HEIGHT },
  imageHeader: { padding: spacing.md },
  trail: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: TRAIL_BORDER_WIDTH,
    borderRadius: radii.field + TRAIL_BORDER_WIDTH,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  body: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  hostRow: { marginTop: spacing.sm },
  hostName: { flex: 1 },
}));
