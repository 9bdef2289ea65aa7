import { useEffect, useRef } from 'react';
import type { VideoViewProps } from '../../src/platform/video-view';

const STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

export function BrowserVideoView({ uri, isPaused, onError }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) return videoRef.current?.pause();
    // A pause rejects a pending play(), and the error event reports every other failure.
    videoRef.current?.play().catch(() => undefined);
  }, [isPaused, uri]);

  return (
    <video
      ref={videoRef}
      src={uri}
      onError={() => onError()}
      loop
      muted
      playsInline
      style={STYLE}
    />
  );
}
