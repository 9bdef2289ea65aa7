import type { RecordVideo } from '@hiking/api/videos';
import { HIDDEN_END_RADIUS_M } from '@hiking/domain/privacy';
import type { HikeRecord } from '@hiking/domain/record';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useFormatter } from '../../i18n';
import {
  Button,
  Card,
  Column,
  createThemedStyles,
  Icon,
  radii,
  Row,
  Skeleton,
  spacing,
  Text,
  useDescribeError,
  useTheme,
} from '../../ui';
import { PosterButton } from './PosterButton';
import { ShareVideoButton } from './ShareVideoButton';
import { useRecordVideo } from './use-record-video';

const PICTURE_WIDTH = 80;
const BUTTON_PROPS = { size: 'small', variant: 'secondary' } as const;

interface CardLayoutProps {
  message: string;
  picture?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

function CardLayout({ message, picture, children }: CardLayoutProps) {
  const { t } = useTranslation('video');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        {picture ?? <Icon icon={Clapperboard} size={28} color="primary" />}
      </View>
      <Column flex={1} gap="sm" justify="center">
        <Column gap="xxs">
          <Text variant="rowTitle">{t('title')}</Text>
          <Text variant="label" color="textSecondary" aria-live="polite">
            {message}
          </Text>
        </Column>
        {children && (
          <Row canWrap gap="sm">
            {children}
          </Row>
        )}
      </Column>
    </Card>
  );
}

function getMessageKey(video: RecordVideo) {
  if (video.videoState === 'failed') return video.failure;
  return video.videoState === 'ready' && video.isOutdated ? 'outdated' : video.videoState;
}

/** The state of a record's video, with the action that the state allows. */
export function VideoCard({ record }: { record: HikeRecord }) {
  const { t } = useTranslation(['video', 'common']);
  const { colors } = useTheme();
  const describeError = useDescribeError();
  const distance = useFormatter().formatElevation(HIDDEN_END_RADIUS_M);
  const { video, error, refetch, isBackedUp, requestVideo, isRequesting } = useRecordVideo(record);
  const requestProps = { ...BUTTON_PROPS, isLoading: isRequesting, onPress: requestVideo };
  const retryProps = { ...BUTTON_PROPS, icon: RotateCw, label: t('common:actions.retry') };

  if (video === undefined) {
    if (!isBackedUp) return <CardLayout message={t('states.awaitingBackup')} />;
    if (!error) return <Skeleton height={PICTURE_WIDTH + 2 * spacing.md} radius={radii.card} />;
    return (
      <CardLayout message={describeError(error).message}>
        <Button {...retryProps} onPress={refetch} />
      </CardLayout>
    );
  }

  const message = t(`states.${getMessageKey(video)}`, { distance });
  switch (video.videoState) {
    case 'none':
      return (
        <CardLayout message={message}>
          <Button {...requestProps} label={t('actions.create')} />
        </CardLayout>
      );
    case 'queued':
      return (
        <CardLayout
          message={message}
          picture={<ActivityIndicator aria-hidden color={colors.primary} />}
        />
      );
    case 'failed':
      if (video.failure === 'trackTooShort') return <CardLayout message={message} />;
      return (
        <CardLayout
          message={message}
          picture={<Icon icon={TriangleAlert} size={28} color="danger" />}
        >
          <Button {...requestProps} {...retryProps} />
        </CardLayout>
      );
    case 'ready':
      return (
        <CardLayout message={message} picture={<PosterButton record={record} video={video} />}>
          <ShareVideoButton {...BUTTON_PROPS} record={record} video={video} />
          {video.isOutdated && <Button {...requestProps} label={t('actions.update')} />}
        </CardLayout>
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  picture: {
    width: PICTURE_WIDTH,
    minHeight: PICTURE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
