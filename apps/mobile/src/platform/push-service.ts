import type { PushData, PushToken } from '@hiking/api/push';
import type { Unsubscribe } from './subscription';

/** Receives pushes and displays them, also in the foreground. */
export interface PushService {
  /** Requires the `notifications` permission. Resolves with null while there is no token. */
  getToken(): Promise<PushToken | null>;
  /** Stops the delivery of pushes until the next `getToken`. It may need a connection. */
  deleteToken(): Promise<void>;
  subscribeToTokenChanges(listener: () => void): Unsubscribe;
  /** Reports each tapped push, including the one that launched the app. Call it from a screen. */
  subscribeToOpenedPushes(listener: (push: PushData) => void): Unsubscribe;
}
