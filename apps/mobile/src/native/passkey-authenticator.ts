import { Passkey, type PasskeyError } from 'react-native-passkey';
import type { PasskeyAuthenticator, PasskeyRefusal } from '../platform/passkey-authenticator';

const REFUSAL_BY_ERROR_NAME: Record<string, PasskeyRefusal> = {
  UserCancelled: 'canceled',
  CredentialAlreadyExists: 'alreadyRegistered',
  NoCreateOption: 'unavailable',
  NoCredentials: 'unavailable',
  NotSupported: 'unavailable',
};

// The library rejects with a plain object.
function toRefusal({ error, message }: PasskeyError): PasskeyRefusal {
  const refusal = REFUSAL_BY_ERROR_NAME[error];
  if (refusal === undefined) throw new Error(`Passkey request failed with ${error}: ${message}`);
  return refusal;
}

export const nativePasskeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => Passkey.isSupported(),
  createPasskey: (options) => Passkey.createPlatformKey(options).catch(toRefusal),
  signChallenge: (options) => Passkey.getPlatformKey(options).catch(toRefusal),
};
