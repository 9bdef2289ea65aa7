import { Passkey } from 'react-native-passkey';
import { nativePasskeyAuthenticator } from './passkey-authenticator';

jest.mock('react-native-passkey', () => ({
  Passkey: { createPlatformKey: jest.fn(), getPlatformKey: jest.fn() },
}));

const OPTIONS = { challenge: 'challenge-a' };

describe.each([
  ['createPasskey', 'createPlatformKey'],
  ['signChallenge', 'getPlatformKey'],
])('%s', (methodName, libraryMethodName) => {
  const sendRequest = () => nativePasskeyAuthenticator[methodName](OPTIONS);

  test('passes the options of the server to the platform authenticator', async () => {
    Passkey[libraryMethodName].mockResolvedValue({ id: 'credential-a' });

    await sendRequest();

    expect(Passkey[libraryMethodName]).toHaveBeenLastCalledWith(OPTIONS);
  });

  test.each([
    ['UserCancelled', 'canceled'],
    ['CredentialAlreadyExists', 'alreadyRegistered'],
    ['NoCreateOption', 'unavailable'],
    ['NoCredentials', 'unavailable'],
    ['NotSupported', 'unavailable'],
  ])('maps the error %s to %s', async (error, expectedRefusal) => {
    Passkey[libraryMethodName].mockRejectedValue({ error, message: '' });

    expect(await sendRequest()).toBe(expectedRefusal);
  });

  test('rejects with an Error for a configuration fault', async () => {
    Passkey[libraryMethodName].mockRejectedValue({ error: 'BadConfiguration', message: '' });

    await expect(sendRequest()).rejects.toThrow('BadConfiguration');
  });
});
