export interface SpeechNotification {
  title: string;
  /** Also names the Android notification channel. */
  featureName: string;
  pauseLabel: string;
}

/** Holds the audio focus across utterances, and keeps speech running while the screen is off. */
export interface SpeechSession {
  /**
   * Resolves with false when the OS denies the audio focus, as it does during a call. `onInterrupted`
   * reports a call, another app's audio, unplugged headphones and the notification's button.
   */
  startSession(notification: SpeechNotification, onInterrupted: () => void): Promise<boolean>;
  stopSession(): void;
}
