import { View } from 'react-native';
import type { VideoViewProps } from '../../src/platform/video-view';

export function FakeVideoView(props: VideoViewProps) {
  return <View testID="video" {...props} />;
}
