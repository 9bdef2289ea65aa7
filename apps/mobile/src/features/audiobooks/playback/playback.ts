import type { SpeechProblem } from '../../speech/speaker';

/** 'audioBusy' means that the OS withholds the audio output, as it does during a call. */
export type PlaybackProblem = SpeechProblem | 'audioBusy';

/** A position is a fraction of the story's duration, so that it applies to either source. */
export interface PlaybackOptions {
  title: string;
  fraction: number;
  rate: number;
  onProgress: (fraction: number) => void;
  onPlayingChange: (isPlaying: boolean) => void;
  onEnd: () => void;
}

/** One source of a story's sound: the phone's voice or a recording. */
export interface Playback {
  play(): void;
  pause(): void;
  seekTo(fraction: number): void;
  setRate(rate: number): void;
  /** Calls no callback, now or later. */
  dispose(): void;
}
