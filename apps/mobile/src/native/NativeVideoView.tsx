import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoViewProps } from '../platform/video-view';

/** Android's controls for skipping are useless in a short clip. */
const CONTROLS_STYLES = {
  hideNext: true,
  hidePrevious: true,
  hideForward: true,
  hideRewind: true,
  hideFullscreen: true,
};

export function NativeVideoView({ uri, isPaused, onError }: VideoViewProps) {
  return (
    <Video
      source={{ uri }}
      paused={isPaused}
      onError={() => onError()}
      controls
      controlsStyles={CONTROLS_STYLES}
      repeat
      // Otherwise iOS activates the audio session and Android takes the audio focus.
      muted
      disableFocus
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
