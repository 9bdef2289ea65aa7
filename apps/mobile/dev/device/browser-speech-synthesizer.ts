import type { Language } from '@hiking/domain/locale';
import { estimateSpeechDurationSec } from '@hiking/domain/speech';
import { SECOND_MS } from '@hiking/domain/time';
import type { SpeechSynthesizer, Utterance } from '../../src/platform/speech-synthesizer';
import type { EventLog } from './event-log';

/** Logs each utterance. The browser speaks it if it has a local voice; otherwise a timer runs. */
export class BrowserSpeechSynthesizer implements SpeechSynthesizer {
  /** Languages for which the simulated phone has no voice. */
  missingLanguages: Language[] = [];
  private readonly eventLog: EventLog;
  private stopUtterance: (() => void) | null = null;

  constructor(eventLog: EventLog) {
    this.eventLog = eventLog;
  }

  readonly openVoiceInstaller = async () => {
    this.eventLog.addEvent('settings', 'Voice installer');
    this.missingLanguages = [];
  };

  async hasVoice(language: Language): Promise<boolean> {
    return !this.missingLanguages.includes(language);
  }

  speakUtterance(utterance: Utterance): Promise<'finished' | 'stopped'> {
    this.stopSpeaking();
    this.eventLog.addEvent('speech', utterance.text);
    return new Promise((resolve) => {
      const cancelUtterance = startUtterance(utterance, () => resolve('finished'));
      this.stopUtterance = () => {
        resolve('stopped');
        cancelUtterance();
      };
    });
  }

  stopSpeaking(): void {
    this.stopUtterance?.();
    this.stopUtterance = null;
  }
}

/** Returns a function that cancels the utterance. */
function startUtterance({ text, language, rate = 1 }: Utterance, onEnd: () => void): () => void {
  const voice = speechSynthesis
    .getVoices()
    .find(({ lang, localService }) => localService && lang.split('-')[0] === language);
  if (voice === undefined) {
    const timer = setTimeout(onEnd, (estimateSpeechDurationSec(text, language) * SECOND_MS) / rate);
    return () => clearTimeout(timer);
  }
  const options = { voice, rate, onend: onEnd, onerror: onEnd };
  speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), options));
  return () => speechSynthesis.cancel();
}
