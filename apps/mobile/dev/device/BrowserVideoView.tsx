import type { VideoViewProps } from '../../src/platform/video-view';

const STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function BrowserVideoView({ uri, isPaused, onError }: VideoViewProps) {
  return (
    <video
      src={uri}
      autoPlay={!isPaused}
      onError={() => onError()}
      controls
      loop
      muted
      playsInline
      style={STYLE}
    />
  );
}
