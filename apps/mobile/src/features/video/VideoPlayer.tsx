import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../platform/services-context';
import { createThemedStyles, ErrorState, radii, spacing, useOverlays, useTheme } from '../../ui';
import { useMeasuredSize } from '../map/use-measured-size';
import { usePosterUri, useVideoFile, type ReadyVideoProps } from './use-record-video';

const ASPECT_RATIO = 9 / 16;

/** Plays the video as large as its parent allows. The poster is shown while it downloads. */
export function VideoPlayer(props: ReadyVideoProps) {
  const { t } = useTranslation('video');
  const { VideoView } = useServices();
  const { colors } = useTheme();
  const { showError } = useOverlays();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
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
          <VideoView
            uri={uri}
            isPaused={isMotionReduced}
            onError={() => setHasPlaybackFailed(true)}
          />
        ) : (
          <ActivityIndicator
            aria-label={t('player.loading')}
            color={colors.accent}
            style={styles.spinner}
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
  spinner: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.imageOverlay },
}));
