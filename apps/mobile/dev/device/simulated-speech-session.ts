import type { SpeechNotification, SpeechSession } from '../../src/platform/speech-session';

export class SimulatedSpeechSession implements SpeechSession {
  private onInterrupted: (() => void) | null = null;

  async startSession(_notification: SpeechNotification, onInterrupted: () => void) {
    this.onInterrupted = onInterrupted;
    return true;
  }

  stopSession(): void {
    this.onInterrupted = null;
  }

  receiveCall(): void {
    this.onInterrupted?.();
  }
}
