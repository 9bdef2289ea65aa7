import Speech from '@mhpdev/react-native-speech';
import { NativeModules } from 'react-native';
import notifee, { AndroidForegroundServiceType, EventType } from 'react-native-notify-kit';
import {
  createNativeModuleMock,
  resetNativeEnvironment,
  setPlatform,
} from '../../../test/native-environment';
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
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const audioFocus = createNativeModuleMock('requestFocus', 'abandonFocus', 'onFocusLost');
NativeModules.NativeAudioFocus = audioFocus;

const emitEvent = (subscribe, event?) => subscribe.mock.lastCall[0](event);

beforeEach(resetNativeEnvironment);

describe('NativeSpeechSynthesizer', () => {
  const createSynthesizer = (isSessionActive = false) =>
    new NativeSpeechSynthesizer({ isActive: () => isSessionActive });

  async function startUtterance(synthesizer = createSynthesizer()) {
    const optionsPromise = new Promise((resolve) => {
      Speech.speak.mockImplementationOnce(async (_text, options) => {
        resolve(options);
        return 'utterance-1';
      });
    });
    const outcome = synthesizer.speakUtterance({ text: '숲', language: 'ko' });
    return { outcome, options: await optionsPromise };
  }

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

  test('maps a pause by the OS to stopped', async () => {
    const { outcome } = await startUtterance();

    emitEvent(Speech.onPause, { id: 'utterance-1' });

    expect(await outcome).toBe('stopped');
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

  beforeEach(() => audioFocus.requestFocus.mockResolvedValue(true));

  test('starts a mediaPlayback service on Android', async () => {
    await startSession();

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK],
    });
  });

  test('takes the audio focus when Android refuses the service', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    notifee.displayNotification.mockRejectedValueOnce(new Error('Service start not allowed'));

    expect((await startSession()).isGranted).toBe(true);
  });

  test('takes the audio focus without a notification on iOS', async () => {
    setPlatform('ios');

    expect((await startSession()).isGranted).toBe(true);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('reports the loss of audio focus', async () => {
    const { onInterrupted } = await startSession();

    emitEvent(audioFocus.onFocusLost);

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

    expect(audioFocus.abandonFocus).toHaveBeenCalled();
  });
});
