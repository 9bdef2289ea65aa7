import type {
  PasskeyAssertion,
  PasskeyCreationOptions,
  PasskeyRegistration,
  PasskeyRequestOptions,
} from '@hiking/api/passkeys';

/** `unavailable`: the phone has no screen lock or passkey provider, or no passkey for this app. */
export type PasskeyRefusal = 'canceled' | 'alreadyRegistered' | 'unavailable';

/** The system's passkey prompts. Each method rejects on a failure that is not a PasskeyRefusal. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createPasskey(options: PasskeyCreationOptions): Promise<PasskeyRegistration | PasskeyRefusal>;
  signChallenge(options: PasskeyRequestOptions): Promise<PasskeyAssertion | PasskeyRefusal>;
}
