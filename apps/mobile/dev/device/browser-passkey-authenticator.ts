import type {
  PasskeyAuthenticator,
  PasskeyRefusal,
} from '../../src/platform/passkey-authenticator';

const REFUSAL_BY_ERROR_NAME: Record<string, PasskeyRefusal> = {
  NotAllowedError: 'canceled',
  InvalidStateError: 'alreadyRegistered',
  NotSupportedError: 'unavailable',
};

async function readCredential<Result>(
  request: Promise<Credential | null>,
): Promise<Result | PasskeyRefusal> {
  try {
    return ((await request) as PublicKeyCredential).toJSON() as Result;
  } catch (error) {
    const refusal = error instanceof DOMException && REFUSAL_BY_ERROR_NAME[error.name];
    if (!refusal) throw error;
    return refusal;
  }
}

/** Uses the browser's real WebAuthn API, for which Chromium also has a virtual authenticator. */
export const browserPasskeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => 'PublicKeyCredential' in window,

  createPasskey(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return readCredential(navigator.credentials.create({ publicKey }));
  },

  signChallenge(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return readCredential(navigator.credentials.get({ publicKey }));
  },
};
