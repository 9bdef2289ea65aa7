import type { Language } from '@hiking/domain/locale';

export interface Utterance {
  /** At most 4,000 characters, which is the limit of Android's engine. */
  text: string;
  language: Language;
  /** A multiple of the voice's normal speed. The default is 1. */
  rate?: number;
}

/** The device's text-to-speech engine. Features use it through `Speaker`. */
export interface SpeechSynthesizer {
  hasVoice(language: Language): Promise<boolean>;
  /**
   * Replaces the current utterance, which resolves with 'stopped', as does one that the OS
   * interrupts. Rejects when the engine fails.
   */
  speakUtterance(utterance: Utterance): Promise<'finished' | 'stopped'>;
  stopSpeaking(): void;
  /** Null where apps cannot open the screen that installs voices. */
  openVoiceInstaller: (() => Promise<void>) | null;
}
