import { act, render, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { NativeVideoView } from '../NativeVideoView';
import { NativeAudioPlayer, STALL_TIMEOUT_MS } from './audio-player';

jest.mock('react-native-video', () => {
  return class extends jest.requireActual('react').Component {
    pause = jest.fn();
    resume = jest.fn();
    seek = jest.fn();
    render() {
      return null;
    }
  };
});

describe('NativeAudioPlayer', () => {
  let player, track, video;

  beforeEach(() => {
    jest.useFakeTimers();
    player = new NativeAudioPlayer();
    track = {
      url: 'https://api.example.com/a.mp3',
      title: 'Moss',
      startSec: 12,
      onPausedChange: jest.fn(),
      onFailure: jest.fn(),
    };
    render(<player.Host />);
    act(() => player.playTrack(track));
    video = screen.UNSAFE_getByType(Video).instance;
  });

  afterEach(() => jest.useRealTimers());

  test('plays in the background with lock-screen controls, from startSec', () => {
    expect(video.props).toMatchObject({
      playInBackground: true,
      showNotificationControls: true,
      source: { startPosition: 12_000, metadata: { title: 'Moss' } },
    });
  });

  test('seeks in seconds', () => {
    player.seekTo(30);

    expect(video.seek).toHaveBeenCalledWith(30);
  });

  test('passes the playback rate', () => {
    act(() => player.setRate(1.5));

    expect(video.props.rate).toBe(1.5);
  });

  test('pauses when it loses audio focus', () => {
    video.props.onAudioFocusChanged({ hasAudioFocus: false });

    expect(video.pause).toHaveBeenCalled();
  });

  test('does not report buffering as a pause', () => {
    video.props.onPlaybackStateChanged({ isPlaying: false, isSeeking: false });
    video.props.onBuffer({ isBuffering: true });

    expect(track.onPausedChange).toHaveBeenLastCalledWith(false);
  });

  test('fails for a stream error', () => {
    video.props.onError({ error: {} });

    expect(track.onFailure).toHaveBeenCalled();
  });

  test('fails when the track does not load within STALL_TIMEOUT_MS', () => {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(track.onFailure).toHaveBeenCalled();
  });

  test('fails when its Host unmounts', () => {
    screen.unmount();

    expect(track.onFailure).toHaveBeenCalled();
  });

  test('ignores an event of an unloaded track', () => {
    act(() => player.unloadTrack());

    video.props.onPlaybackStateChanged({ isPlaying: false, isSeeking: false });

    expect(track.onPausedChange).not.toHaveBeenCalled();
  });
});

describe('NativeVideoView', () => {
  function renderVideo(onError = jest.fn()) {
    render(<NativeVideoView uri="file:///cache/hike.mp4" isPaused={false} onError={onError} />);
    return screen.UNSAFE_getByType(Video).props;
  }

  test('leaves the audio focus to other players', () => {
    expect(renderVideo()).toMatchObject({ muted: true, disableFocus: true });
  });

  test('reports a playback error', () => {
    const onError = jest.fn();

    renderVideo(onError).onError({ error: { code: -11800 } });

    expect(onError).toHaveBeenCalledWith();
  });
});
