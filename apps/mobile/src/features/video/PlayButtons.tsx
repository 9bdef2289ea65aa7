import { VIDEO_DURATION_SEC } from '@hiking/api/videos';
import type { HikeRecord } from '@hiking/domain/record';
import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles, Icon, radii, spacing, Touchable } from '../../ui';
import { HeroButton } from '../records/summary/HeroButton';
import { usePosterUri, useRecordVideo, type ReadyVideoProps } from './use-record-video';

function useOpenVideo(recordId: string) {
  const navigation = useNavigation();
  return () => navigation.navigate('HikeVideo', { recordId });
}

/** The poster, which fills its parent and opens the player. */
export function PosterButton(props: ReadyVideoProps) {
  const { t } = useTranslation('video');
  const styles = useStyles();
  const uri = usePosterUri(props);
  const openVideo = useOpenVideo(props.record.id);
  return (
    <Touchable
      aria-label={t('actions.play')}
      onPress={openVideo}
      style={[StyleSheet.absoluteFill, styles.poster]}
    >
      {uri && <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />}
      <View style={styles.playDisc}>
        <Icon icon={Play} size={16} color="onAccent" />
      </View>
    </Touchable>
  );
}

/** Renders nothing unless the video is queued or ready. */
export function VideoHeroButton({ record }: { record: HikeRecord }) {
  const { t } = useTranslation('video');
  const { video } = useRecordVideo(record);
  const openVideo = useOpenVideo(record.id);
  if (video?.videoState === 'queued') {
    return <HeroButton icon={Clapperboard} label={t('inProgress')} onPress={openVideo} />;
  }
  if (video?.videoState !== 'ready') return null;
  return (
    <HeroButton
      icon={Play}
      label={t('titleWithDuration', { duration: `0:${VIDEO_DURATION_SEC}` })}
      onPress={openVideo}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  poster: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.xs },
  playDisc: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
