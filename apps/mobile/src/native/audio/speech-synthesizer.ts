import type { Language } from '@hiking/domain/locale';
import Speech, { type VoiceOptions } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer, Utterance } from '../../platform/speech-synthesizer';
import type { NativeSpeechSession } from './speech-session';

const LANGUAGE_TAGS: Record<Language, string> = { ko: 'ko-KR', en: 'en-US', ja: 'ja-JP' };

/** AVSpeechUtterance speaks normally at 0.5, and about four times as fast at 1. */
const IOS_NORMAL_RATE = 0.5;
const IOS_RATE_PER_MULTIPLE = 0.5 / 3;

const IDLE_POLL_INTERVAL_MS = 20;
const MAX_IDLE_POLL_COUNT = 100;

type EndReason = 'finished' | 'stopped' | 'failed';

interface ActiveUtterance {
  /** Null until the engine has accepted the utterance. */
  id: string | null;
  settle: (reason: EndReason) => void;
}

export class NativeSpeechSynthesizer implements SpeechSynthesizer {
  readonly openVoiceInstaller =
    Platform.OS === 'android' ? () => Speech.openVoiceDataInstaller() : null;

  private readonly session: Pick<NativeSpeechSession, 'isActive'>;
  private activeUtterance: ActiveUtterance | null = null;
  private lastEndEvent: { id: string; reason: EndReason } | null = null;
  private engineQueue = Promise.resolve();

  constructor(session: Pick<NativeSpeechSession, 'isActive'>) {
    this.session = session;
    Speech.onFinish(({ id }) => this.handleEndEvent(id, 'finished'));
    Speech.onStopped(({ id }) => this.handleEndEvent(id, 'stopped'));
    // The app never calls Speech.pause, so a pause is an interruption by the OS.
    Speech.onPause(({ id }) => this.handleEndEvent(id, 'stopped'));
    Speech.onError(({ id }) => this.handleEndEvent(id, 'failed'));
  }

  async hasVoice(language: Language): Promise<boolean> {
    // The library matches by prefix, so 'ko' also returns Konkani ('kok-IN').
    const voices = await Speech.getAvailableVoices(language);
    return voices.some((voice) => voice.language.split('-')[0] === language);
  }

  async speakUtterance(utterance: Utterance): Promise<'finished' | 'stopped'> {
    this.activeUtterance?.settle('stopped');
    const reason = await new Promise<EndReason>((settle, reject) => {
      const active = { id: null, settle };
      this.activeUtterance = active;
      this.engineQueue = this.engineQueue
        .then(() => this.startUtterance(utterance, active))
        .catch(reject);
    });
    if (reason === 'failed') {
      throw new Error(`Speech engine reported an error for language ${utterance.language}`);
    }
    return reason;
  }

  stopSpeaking(): void {
    this.activeUtterance?.settle('stopped');
    this.activeUtterance = null;
    // An engine that cannot initialize rejects, and has nothing to stop.
    this.engineQueue = this.engineQueue.then(stopEngine).catch(() => {});
  }

  private async startUtterance(utterance: Utterance, active: ActiveUtterance): Promise<void> {
    await stopEngine();
    if (this.activeUtterance !== active) return;
    // Ducking lowers other audio and overrides the iOS silent switch, but would end a session.
    const options = { ...toVoiceOptions(utterance), ducking: !this.session.isActive() };
    active.id = await Speech.speak(utterance.text, options);
    // An immediate error event can arrive before the id does.
    if (this.lastEndEvent?.id === active.id) active.settle(this.lastEndEvent.reason);
  }

  private handleEndEvent(id: string, reason: EndReason): void {
    this.lastEndEvent = { id, reason };
    if (this.activeUtterance?.id === id) this.activeUtterance.settle(reason);
  }
}

/** On Android, an utterance that is submitted while the engine reports speech never starts. */
async function stopEngine(): Promise<void> {
  for (let pollCount = 0; await Speech.isSpeaking(); pollCount++) {
    if (pollCount === MAX_IDLE_POLL_COUNT) {
      throw new Error(`Speech engine is still busy after ${MAX_IDLE_POLL_COUNT} stop requests`);
    }
    await Speech.stop();
    await new Promise<void>((resolve) => setTimeout(resolve, IDLE_POLL_INTERVAL_MS));
  }
}

function toVoiceOptions({ language, rate = 1 }: Utterance): VoiceOptions {
  return {
    language: LANGUAGE_TAGS[language],
    // Always set: the library's default of 0.5 is half speed on Android.
    rate: Platform.OS === 'ios' ? toIosRate(rate) : rate,
  };
}

function toIosRate(rate: number): number {
  return rate < 1 ? IOS_NORMAL_RATE * rate : IOS_NORMAL_RATE + (rate - 1) * IOS_RATE_PER_MULTIPLE;
}
