import type { SpeechSynthesizer, Utterance } from '../../platform/speech-synthesizer';
import { ListenerSet, type Unsubscribe } from '../../platform/subscription';

export type SpeechProblem = 'noVoice' | 'failed';

/** 'stopped' also covers replacement by another utterance and interruption by the OS. */
export type SpeechOutcome = 'finished' | 'stopped' | SpeechProblem;

export interface SpeechHandle {
  /** Never rejects. */
  outcome: Promise<SpeechOutcome>;
  /** Has no effect once another utterance has started. */
  stop: () => void;
}

/** Shares the device's one voice: each utterance replaces the previous one. */
export class Speaker {
  private readonly synthesizer: SpeechSynthesizer;
  private readonly startListeners = new ListenerSet();
  private activeToken: symbol | null = null;

  constructor(synthesizer: SpeechSynthesizer) {
    this.synthesizer = synthesizer;
  }

  speakUtterance(utterance: Utterance): SpeechHandle {
    const token = Symbol();
    this.stopSpeaking();
    this.activeToken = token;
    this.startListeners.emit();
    return {
      outcome: this.runUtterance(utterance, token),
      stop: () => {
        if (this.activeToken === token) this.stopSpeaking();
      },
    };
  }

  /** Stops the current utterance, whichever feature started it. */
  stopSpeaking(): void {
    if (this.activeToken === null) return;
    this.activeToken = null;
    this.synthesizer.stopSpeaking();
  }

  subscribeToStarts(listener: () => void): Unsubscribe {
    return this.startListeners.add(listener);
  }

  private async runUtterance(utterance: Utterance, token: symbol): Promise<SpeechOutcome> {
    try {
      const hasVoice = await this.synthesizer.hasVoice(utterance.language);
      if (this.activeToken !== token) return 'stopped';
      return hasVoice ? await this.synthesizer.speakUtterance(utterance) : 'noVoice';
    } catch {
      return 'failed';
    } finally {
      if (this.activeToken === token) this.activeToken = null;
    }
  }
}
