import type { PasskeyAuthenticator } from '../../src/platform/passkey-authenticator';

export class FakePasskeyAuthenticator implements PasskeyAuthenticator {
  /** A credential or a PasskeyRefusal. */
  nextResult = { id: 'credential-a', response: {} };

  isSupported = () => true;
  createPasskey = async () => this.nextResult;
  signChallenge = async () => this.nextResult;
}
