import { LANGUAGES, type Language } from '@hiking/domain/locale';
import type { SpeechSynthesizer, Utterance } from '../../src/platform/speech-synthesizer';

/** An utterance lasts until the test calls `finishUtterance` or `failUtterance`. */
export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  voiceLanguages: readonly Language[] = LANGUAGES;
  readonly utterances: Utterance[] = [];
  installerOpenCount = 0;
  private pending = null;

  get isSpeaking() {
    return this.pending !== null;
  }

  async hasVoice(language: Language) {
    return this.voiceLanguages.includes(language);
  }

  speakUtterance(utterance: Utterance) {
    this.stopSpeaking();
    this.utterances.push(utterance);
    return new Promise<'finished' | 'stopped'>((resolve, reject) => {
      this.pending = { resolve, reject };
    });
  }

  stopSpeaking() {
    this.pending?.resolve('stopped');
    this.pending = null;
  }

  finishUtterance() {
    this.pending.resolve('finished');
    this.pending = null;
  }

  failUtterance() {
    this.pending.reject(new Error('Speech engine failed'));
    this.pending = null;
  }

  openVoiceInstaller = async () => {
    this.installerOpenCount += 1;
  };
}
