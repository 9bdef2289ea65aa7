import type { Audiobook } from '@hiking/api/audiobooks';
import type { i18n as I18n } from 'i18next';
import type { Services } from '../../../platform/services';
import type { Unsubscribe } from '../../../platform/subscription';
import type { Speaker } from '../../speech/speaker';
import type { Playback, PlaybackOptions } from './playback';

export interface NarrationDependencies extends Pick<Services, 'audioPlayer' | 'serverUrl'> {
  i18n: I18n;
  speaker: Speaker;
}

interface NarrationOptions extends PlaybackOptions {
  narration: Audiobook;
  onFailure: () => void;
}

/** Streams a recording, and pauses it when another feature speaks. */
export class NarrationPlayback implements Playback {
  private readonly dependencies: NarrationDependencies;
  private readonly options: NarrationOptions;
  /** Null until the track is loaded. */
  private unsubscribeFromSpeaker: Unsubscribe | null = null;

  constructor(dependencies: NarrationDependencies, options: NarrationOptions) {
    this.dependencies = dependencies;
    this.options = options;
  }

  play(): void {
    this.dependencies.speaker.stopSpeaking();
    this.options.onPlayingChange(true);
    if (this.unsubscribeFromSpeaker === null) this.loadTrack();
    else this.dependencies.audioPlayer.setPaused(false);
  }

  pause(): void {
    this.dependencies.audioPlayer.setPaused(true);
    this.options.onPlayingChange(false);
  }

  seekTo(fraction: number): void {
    this.dependencies.audioPlayer.seekTo(fraction * this.options.narration.durationSec);
    this.options.onProgress(fraction);
  }

  setRate(rate: number): void {
    this.dependencies.audioPlayer.setRate(rate);
  }

  dispose(): void {
    this.unsubscribeFromSpeaker?.();
    this.dependencies.audioPlayer.unloadTrack();
  }

  private loadTrack(): void {
    const { audioPlayer, i18n, serverUrl, speaker } = this.dependencies;
    const { narration, title, fraction, rate, onProgress, onPlayingChange, onEnd, onFailure } =
      this.options;
    this.unsubscribeFromSpeaker = speaker.subscribeToStarts(() => this.pause());
    audioPlayer.setRate(rate);
    audioPlayer.playTrack({
      url: serverUrl + narration.audioUrl,
      title,
      artist: i18n.t('appName'),
      startSec: fraction * narration.durationSec,
      onProgress: (positionSec) => onProgress(Math.min(positionSec / narration.durationSec, 1)),
      onPausedChange(isPaused) {
        if (!isPaused) speaker.stopSpeaking();
        onPlayingChange(!isPaused);
      },
      onEnd,
      onFailure,
    });
  }
}
