import type { ComponentType } from 'react';

export interface AudioTrack {
  url: string;
  /** `title` and `artist` appear on the lock screen. */
  title: string;
  artist: string;
  startSec: number;
  onProgress: (positionSec: number) => void;
  /** Also reports the lock-screen controls, a call and unplugged headphones. */
  onPausedChange: (isPaused: boolean) => void;
  onEnd: () => void;
  /** The track cannot be loaded, has stalled or has lost its Host. */
  onFailure: () => void;
}

/** Streams one audio file at a time, also in the background. */
export interface AudioPlayer {
  playTrack(track: AudioTrack): void;
  setPaused(isPaused: boolean): void;
  setRate(rate: number): void;
  seekTo(positionSec: number): void;
  /** No callback of the track is called afterwards. */
  unloadTrack(): void;
  /** Draws nothing, and must be mounted once at the root of the app. */
  Host: ComponentType;
}
