export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface Haptics {
  /** A light tap for a phone in the hand. */
  playFeedback(feedback: HapticFeedback): void;
  /** A long vibration for a phone in a pocket. */
  playAlertVibration(): void;
}
