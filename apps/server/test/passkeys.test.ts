import {
  deletePasskeyEndpoint,
  listPasskeysEndpoint,
  registerPasskeyEndpoint,
  signInWithPasskeyEndpoint,
  startPasskeyRegistrationEndpoint,
  startPasskeySignInEndpoint,
} from '@hiking/api/passkeys';
import { deleteAccountEndpoint, getProfileEndpoint } from '@hiking/api/users';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { CHALLENGE_TTL_MS } from '../src/features/passkeys/service';
import { SoftwareAuthenticator } from './support/software-authenticator';
import { createTestServer } from './support/test-server';

const FINGERPRINTS = ['00', 'FF'].map((byte) => Array(32).fill(byte).join(':'));
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;

let server;
let hiker;
let authenticator;

beforeAll(async () => {
  const environment = {
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', '),
    APPLE_TEAM_ID: 'TEAM123456',
  };
  server = await createTestServer({ environment });
});

afterAll(() => server.close());

beforeEach(async () => {
  hiker = await server.signIn();
  authenticator = new SoftwareAuthenticator();
  await hiker.api.request(registerPasskeyEndpoint, await buildRegistration(hiker, authenticator));
});

async function buildRegistration({ api }, passkeyAuthenticator) {
  const { challengeId, options } = await api.request(startPasskeyRegistrationEndpoint);
  return {
    body: {
      challengeId,
      credential: passkeyAuthenticator.createPasskey(options),
      deviceName: 'Phone A',
    },
  };
}

async function buildSignIn() {
  const { challengeId, options } = await server.api.request(startPasskeySignInEndpoint);
  return {
    body: { challengeId, credential: authenticator.signChallenge(options), deviceName: 'Phone A' },
  };
}

async function signIn(input?) {
  return server.api.request(signInWithPasskeyEndpoint, input ?? (await buildSignIn()));
}

async function deletePasskey({ api }) {
  const { passkeys } = await hiker.api.request(listPasskeysEndpoint);
  return api.request(deletePasskeyEndpoint, { params: { passkeyId: passkeys[0].id } });
}

describe('sign-in', () => {
  test.for(['https://hiking.example.com', ANDROID_ORIGIN])(
    'accepts the origin %s',
    async (origin) => {
      authenticator.origin = origin;

      const { sessionToken } = await signIn();

      expect(await server.createClient(sessionToken).request(getProfileEndpoint)).toHaveProperty(
        'id',
        hiker.user.id,
      );
    },
  );

  test('accepts a counter that stays 0', async () => {
    await signIn();

    expect(await signIn()).toHaveProperty('user.id', hiker.user.id);
  });

  test.for([
    ['another web origin', { origin: 'https://other.example.com' }],
    ['another signing certificate', { origin: 'android:apk-key-hash:other' }],
    ['another key', { keyPair: new SoftwareAuthenticator().keyPair }],
    ['no user verification', { isUserVerified: false }],
  ])('refuses %s', async ([, changes]) => {
    Object.assign(authenticator, changes);

    await expect(signIn()).rejects.toHaveProperty('code', 'passkeyInvalid');
  });

  test('accepts a challenge once under concurrent requests', async () => {
    const input = await buildSignIn();

    const results = await Promise.allSettled([input, input, input].map(signIn));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('refuses an expired challenge', async () => {
    const input = await buildSignIn();

    server.clock.advanceTime(CHALLENGE_TTL_MS);

    await expect(signIn(input)).rejects.toHaveProperty('code', 'passkeyInvalid');
  });

  test('refuses a deleted passkey', async () => {
    await deletePasskey(hiker);

    await expect(signIn()).rejects.toHaveProperty('code', 'notFound');
  });

  test('refuses the passkey of an account whose deletion is queued', async () => {
    await hiker.api.request(deleteAccountEndpoint);

    await expect(signIn()).rejects.toHaveProperty('code', 'notFound');
  });
});

describe('management', () => {
  test('lists a passkey with the time of its last use', async () => {
    await signIn();

    const { passkeys } = await hiker.api.request(listPasskeysEndpoint);

    expect(passkeys).toMatchObject([
      { deviceName: 'Phone A', lastUsedAt: server.clock.getTimeMs() },
    ]);
  });

  test('excludes the registered passkeys from a new registration', async () => {
    const { options } = await hiker.api.request(startPasskeyRegistrationEndpoint);

    expect(options.excludeCredentials).toMatchObject([
      { id: authenticator.credentialId.toString('base64url') },
    ]);
  });

  test('refuses to delete the passkey of another user', async () => {
    await expect(deletePasskey(await server.signIn())).rejects.toHaveProperty('code', 'notFound');
  });

  test('refuses the registration challenge of another user', async () => {
    const input = await buildRegistration(await server.signIn(), new SoftwareAuthenticator());

    await expect(hiker.api.request(registerPasskeyEndpoint, input)).rejects.toHaveProperty(
      'code',
      'passkeyInvalid',
    );
  });

  test('refuses the credential id of another user', async () => {
    const otherHiker = await server.signIn();
    const input = await buildRegistration(otherHiker, authenticator);

    await expect(otherHiker.api.request(registerPasskeyEndpoint, input)).rejects.toHaveProperty(
      'code',
      'passkeyInvalid',
    );
  });
});

describe('well-known files', () => {
  test('lists each Android signing certificate', async () => {
    const response = await server.app.inject('/.well-known/assetlinks.json');

    expect(response.json()).toMatchObject([
      { target: { package_name: 'com.hikingmapgps.app', sha256_cert_fingerprints: FINGERPRINTS } },
    ]);
  });

  test('lists the iOS app', async () => {
    const response = await server.app.inject('/.well-known/apple-app-site-association');

    expect(response.json()).toEqual({
      webcredentials: { apps: ['TEAM123456.com.hikingmapgps.app'] },
    });
  });
});
