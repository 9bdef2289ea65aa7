import { SECOND_MS } from '@hiking/domain/time';
import { createRef, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type ReactVideoProps, type VideoRef } from 'react-native-video';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { AudioPlayer, AudioTrack } from '../../platform/audio-player';

export const STALL_TIMEOUT_MS = 8 * SECOND_MS;

interface HostState {
  /** Increments for each track, so that each gets a new native player. */
  trackKey: number;
  track: AudioTrack | null;
  videoProps: ReactVideoProps;
  rate: number;
}

/**
 * react-native-video plays only through a mounted view. Pausing uses its commands, because the
 * lock-screen controls change the native state without the `paused` prop.
 */
export class NativeAudioPlayer implements AudioPlayer {
  readonly store = createStore<HostState>(() => ({
    trackKey: 0,
    track: null,
    videoProps: {},
    rate: 1,
  }));
  readonly videoRef = createRef<VideoRef>();
  readonly Host = () => <AudioHost player={this} />;

  private isPaused = false;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  playTrack(track: AudioTrack): void {
    this.isPaused = false;
    const videoProps = this.createVideoProps(track);
    this.store.setState(({ trackKey }) => ({ trackKey: trackKey + 1, track, videoProps }));
    this.setBuffering(true);
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (isPaused) this.videoRef.current?.pause();
    else this.videoRef.current?.resume();
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
  }

  seekTo(positionSec: number): void {
    this.videoRef.current?.seek(positionSec);
  }

  unloadTrack(): void {
    // Android applies no view update in the background, so removing the view is not enough.
    this.setPaused(true);
    this.setBuffering(false);
    this.store.setState({ track: null });
  }

  reportFailure(): void {
    this.store.getState().track?.onFailure();
  }

  private setBuffering(isBuffering: boolean): void {
    clearTimeout(this.stallTimer);
    if (isBuffering) this.stallTimer = setTimeout(() => this.reportFailure(), STALL_TIMEOUT_MS);
  }

  private createVideoProps(track: AudioTrack): ReactVideoProps {
    const guardTrackHandler =
      <Args extends unknown[]>(handler: (...args: Args) => void) =>
      (...args: Args) => {
        if (this.store.getState().track === track) handler(...args);
      };
    const pauseForInterruption = guardTrackHandler(() => {
      this.setPaused(true);
      track.onPausedChange(true);
    });
    const { url: uri, title, artist, startSec } = track;

    return {
      source: { uri, startPosition: Math.round(startSec * SECOND_MS), metadata: { title, artist } },
      onLoad: guardTrackHandler(() => {
        this.setBuffering(false);
        this.setPaused(this.isPaused);
      }),
      onProgress: guardTrackHandler(({ currentTime }) => track.onProgress(currentTime)),
      onPlaybackStateChanged: guardTrackHandler(({ isPlaying, isSeeking }) => {
        if (isPlaying || !isSeeking) track.onPausedChange(!isPlaying);
      }),
      onBuffer: guardTrackHandler(({ isBuffering }) => {
        this.setBuffering(isBuffering);
        // Android first reports the start of buffering as a pause.
        if (isBuffering && !this.isPaused) track.onPausedChange(false);
      }),
      // Android's player keeps playing through a call and after headphones are unplugged.
      onAudioFocusChanged: ({ hasAudioFocus }) => {
        if (!hasAudioFocus) pauseForInterruption();
      },
      onAudioBecomingNoisy: pauseForInterruption,
      onEnd: guardTrackHandler(track.onEnd),
      onError: guardTrackHandler(() => track.onFailure()),
    };
  }
}

function AudioHost({ player }: { player: NativeAudioPlayer }) {
  const { store, videoRef } = player;
  const { trackKey, track, videoProps, rate } = useStore(store);
  useEffect(() => () => player.reportFailure(), [player]);

  if (track === null) return null;
  return (
    <Video
      key={trackKey}
      {...videoProps}
      ref={videoRef}
      rate={rate}
      playInBackground
      playWhenInactive
      showNotificationControls
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={SECOND_MS}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 0, height: 0 } });
