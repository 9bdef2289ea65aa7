import type { AudioPlayer, AudioTrack } from '../../src/platform/audio-player';
import type { SpeechNotification, SpeechSession } from '../../src/platform/speech-session';

export class FakeSpeechSession implements SpeechSession {
  /** Null while no session is active. */
  notification: SpeechNotification | null = null;
  private isInCall = false;
  private onInterrupted: (() => void) | null = null;

  async startSession(notification: SpeechNotification, onInterrupted: () => void) {
    this.notification = notification;
    this.onInterrupted = onInterrupted;
    return !this.isInCall;
  }

  stopSession() {
    this.notification = null;
    this.onInterrupted = null;
  }

  startCall() {
    this.isInCall = true;
    this.onInterrupted?.();
  }
}

/** Tests report playback events by calling the callbacks of `track`. */
export class FakeAudioPlayer implements AudioPlayer {
  track: AudioTrack | null = null;
  isPaused = false;
  rate = 1;
  positionSec = 0;

  Host = () => null;

  playTrack(track: AudioTrack) {
    this.track = track;
    this.isPaused = false;
    this.positionSec = track.startSec;
  }

  setPaused(isPaused: boolean) {
    this.isPaused = isPaused;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  seekTo(positionSec: number) {
    this.positionSec = positionSec;
  }

  unloadTrack() {
    this.track = null;
  }
}
