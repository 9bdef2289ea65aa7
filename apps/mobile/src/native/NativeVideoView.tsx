import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoViewProps } from '../platform/video-view';

export function NativeVideoView({ uri, isPaused, onError }: VideoViewProps) {
  return (
    <Video
      source={{ uri }}
      paused={isPaused}
      onError={() => onError()}
      repeat
      // Otherwise iOS activates the audio session and Android takes the audio focus.
      muted
      disableFocus
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
