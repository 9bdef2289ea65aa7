import type { AudioPlayer, AudioTrack } from '../../src/platform/audio-player';

export class BrowserAudioPlayer implements AudioPlayer {
  readonly Host = () => null;

  private readonly audio = new Audio();
  private trackListeners = new AbortController();

  playTrack(track: AudioTrack): void {
    this.unloadTrack();
    this.trackListeners = new AbortController();
    const { audio } = this;
    const options = { signal: this.trackListeners.signal };
    audio.addEventListener('timeupdate', () => track.onProgress(audio.currentTime), options);
    audio.addEventListener('pause', () => track.onPausedChange(true), options);
    audio.addEventListener('play', () => track.onPausedChange(false), options);
    audio.addEventListener('ended', () => track.onEnd(), options);
    audio.addEventListener('error', () => track.onFailure(), options);
    navigator.mediaSession.metadata = new MediaMetadata({
      title: track.title,
      artist: track.artist,
    });
    audio.src = track.url;
    audio.currentTime = track.startSec;
    this.setPaused(false);
  }

  setPaused(isPaused: boolean): void {
    // `play` rejects when a pause follows at once; the error event reports real failures.
    if (isPaused) this.audio.pause();
    else this.audio.play().catch(() => {});
  }

  setRate(rate: number): void {
    this.audio.defaultPlaybackRate = rate;
    this.audio.playbackRate = rate;
  }

  seekTo(positionSec: number): void {
    this.audio.currentTime = positionSec;
  }

  unloadTrack(): void {
    this.trackListeners.abort();
    this.audio.removeAttribute('src');
    this.audio.load();
  }
}
