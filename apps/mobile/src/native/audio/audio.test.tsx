import Speech from '@mhpdev/react-native-speech';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import notifee, { AndroidForegroundServiceType, EventType } from 'react-native-notify-kit';
import Video from 'react-native-video';
import { resetNativeEnvironment, setPlatform } from '../../../test/native-environment';
import { NativeVideoView } from '../NativeVideoView';
import NativeAudioFocus from '../specs/NativeAudioFocus';
import { NativeAudioPlayer, STALL_TIMEOUT_MS } from './audio-player';
import { NativeSpeechSession } from './speech-session';
import { NativeSpeechSynthesizer } from './speech-synthesizer';

jest.mock('@mhpdev/react-native-speech', () =>
  jest
    .requireActual('../../../test/native-environment')
    .createNativeModuleMock(
      'getAvailableVoices',
      'isSpeaking',
      'speak',
      'stop',
      'onFinish',
      'onStopped',
      'onPause',
      'onError',
    ),
);
jest.mock('../specs/NativeAudioFocus', () =>
  jest
    .requireActual('../../../test/native-environment')
    .createNativeModuleMock('requestFocus', 'abandonFocus', 'onFocusLost'),
);
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-video', () => {
  return class extends jest.requireActual('react').Component {
    pause = jest.fn();
    resume = jest.fn();
    render() {
      return null;
    }
  };
});

const emitEvent = (subscribe, event?) => subscribe.mock.lastCall[0](event);

beforeEach(resetNativeEnvironment);

describe('NativeSpeechSynthesizer', () => {
  const createSynthesizer = (isSessionActive = false) =>
    new NativeSpeechSynthesizer({ isActive: () => isSessionActive });

  async function startUtterance(synthesizer = createSynthesizer()) {
    const outcome = synthesizer.speakUtterance({ text: '숲', language: 'ko' });
    await waitFor(() => expect(Speech.speak).toHaveBeenCalled());
    return { outcome, options: Speech.speak.mock.lastCall[1] };
  }

  beforeEach(() => Speech.speak.mockResolvedValue('utterance-1'));

  test('does not select a Konkani voice for Korean', async () => {
    Speech.getAvailableVoices.mockResolvedValue([{ language: 'kok-IN' }]);

    expect(await createSynthesizer().hasVoice('ko')).toBe(false);
  });

  test.each([
    ['android', 1],
    ['ios', 0.5],
  ])('requests the normal speed on %s with rate %d', async (platform, rate) => {
    setPlatform(platform);

    expect((await startUtterance()).options).toMatchObject({ language: 'ko-KR', rate });
  });

  test('does not duck during a session', async () => {
    expect((await startUtterance(createSynthesizer(true))).options.ducking).toBe(false);
  });

  test('stops a busy engine until it is idle before speaking', async () => {
    Speech.isSpeaking.mockResolvedValueOnce(true).mockResolvedValueOnce(true);

    await startUtterance();

    expect(Speech.stop).toHaveBeenCalledTimes(2);
  });

  test('ignores the end of an earlier utterance', async () => {
    const { outcome } = await startUtterance();

    emitEvent(Speech.onStopped, { id: 'utterance-0' });
    emitEvent(Speech.onFinish, { id: 'utterance-1' });

    expect(await outcome).toBe('finished');
  });

  test('rejects for an error event that precedes the utterance id', async () => {
    Speech.speak.mockImplementationOnce(async () => {
      emitEvent(Speech.onError, { id: 'utterance-1' });
      return 'utterance-1';
    });

    await expect(
      createSynthesizer().speakUtterance({ text: '숲', language: 'ko' }),
    ).rejects.toThrow('language ko');
  });
});

describe('NativeSpeechSession', () => {
  async function startSession() {
    const session = new NativeSpeechSession();
    const onInterrupted = jest.fn();
    const notification = { title: 'Moss', featureName: 'Audiobooks', pauseLabel: 'Pause' };
    return {
      session,
      onInterrupted,
      isGranted: await session.startSession(notification, onInterrupted),
    };
  }

  beforeEach(() => NativeAudioFocus.requestFocus.mockResolvedValue(true));

  test('starts a mediaPlayback service on Android', async () => {
    await startSession();

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK],
    });
  });

  test('takes the audio output without a notification on iOS', async () => {
    setPlatform('ios');

    expect((await startSession()).isGranted).toBe(true);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('reports the loss of audio focus', async () => {
    const { onInterrupted } = await startSession();

    emitEvent(NativeAudioFocus.onFocusLost);

    expect(onInterrupted).toHaveBeenCalled();
  });

  test('reports the button of its notification', async () => {
    const { onInterrupted } = await startSession();
    const [notification] = notifee.displayNotification.mock.lastCall;
    const detail = { notification, pressAction: notification.android.actions[0].pressAction };

    emitEvent(notifee.onBackgroundEvent, { type: EventType.ACTION_PRESS, detail });

    expect(onInterrupted).toHaveBeenCalled();
  });

  test('ends the headless task and abandons focus when it stops', async () => {
    const { session } = await startSession();
    const headlessTask = emitEvent(notifee.registerForegroundService);

    session.stopSession();
    await headlessTask;

    expect(NativeAudioFocus.abandonFocus).toHaveBeenCalled();
  });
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
