import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../platform/services-context';
import {
  createThemedStyles,
  ErrorState,
  Icon,
  radii,
  spacing,
  Touchable,
  useOverlays,
  useTheme,
} from '../../ui';
import { useMeasuredSize } from '../map/use-measured-size';
import { usePosterUri, useVideoFile, type ReadyVideoProps } from './use-record-video';

const ASPECT_RATIO = 9 / 16;

/** A tap pauses or resumes it, because a control bar would cover the figures in the video. */
function PausableVideo({ uri, onError }: { uri: string; onError: () => void }) {
  const { t } = useTranslation('video');
  const { VideoView } = useServices();
  const styles = useStyles();
  const [isPaused, setIsPaused] = useState(useReducedMotion());

  return (
    <>
      <VideoView uri={uri} isPaused={isPaused} onError={onError} />
      <Touchable
        aria-label={t(isPaused ? 'actions.play' : 'actions.pause')}
        onPress={() => setIsPaused(!isPaused)}
        style={[StyleSheet.absoluteFill, styles.touchArea]}
      >
        {isPaused && (
          <View style={styles.disc}>
            <Icon icon={Play} size={28} color="onImageOverlay" />
          </View>
        )}
      </Touchable>
    </>
  );
}

/** Plays the video as large as its parent allows. The poster is shown while it downloads. */
export function VideoPlayer(props: ReadyVideoProps) {
  const { t } = useTranslation('video');
  const { colors } = useTheme();
  const { showError } = useOverlays();
  const styles = useStyles();
  const posterUri = usePosterUri(props);
  const { uri, error, redownloadVideo } = useVideoFile(props);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const { measuredSize, onLayout } = useMeasuredSize();
  const width = measuredSize ? Math.min(measuredSize.width, measuredSize.height * ASPECT_RATIO) : 0;

  function retryPlayback() {
    redownloadVideo().then(() => setHasPlaybackFailed(false), showError);
  }

  if (error || (hasPlaybackFailed && uri))
    return <ErrorState error={error} onRetry={retryPlayback} />;
  return (
    <View style={styles.container} onLayout={onLayout}>
      <View style={[styles.frame, { width }]}>
        {posterUri && !uri && (
          <Image aria-hidden source={{ uri: posterUri }} style={StyleSheet.absoluteFill} />
        )}
        {uri ? (
          <PausableVideo uri={uri} onError={() => setHasPlaybackFailed(true)} />
        ) : (
          <ActivityIndicator
            aria-label={t('player.loading')}
            color={colors.accent}
            style={styles.disc}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  touchArea: { alignItems: 'center', justifyContent: 'center' },
  disc: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.imageOverlay },
}));
