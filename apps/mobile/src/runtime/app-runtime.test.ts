import { ApiError } from '@hiking/api/errors';
import { getProfileEndpoint, updateProfileEndpoint } from '@hiking/api/users';
import { waitFor } from '@testing-library/react-native/pure';
import { addCleanup } from '../../test/cleanup';
import { FakeApiServer } from '../../test/fakes/api-server';
import { createTestServices } from '../../test/test-services';
import { buildUser, storeSession } from '../../test/test-session';
import { SESSION_STORAGE_KEY } from '../features/session/session-store';
import { createAppRuntime } from './app-runtime';

const hikerA = buildUser();
const hikerB = buildUser({ id: '00000000-0000-4000-8000-00000000000b', displayName: 'Hiker B' });

let server;
let services;

beforeEach(() => {
  server = new FakeApiServer();
  services = createTestServices({ fetch: server.fetch });
});

async function launchRuntime() {
  const runtime = await createAppRuntime(services);
  addCleanup(runtime.stop);
  return runtime;
}

async function launchSignedIn() {
  await storeSession(services);
  return launchRuntime();
}

const getAccount = (runtime) => runtime.accountStore.getState().account;
const getSession = (runtime) => runtime.session.store.getState().session;

describe('session', () => {
  test('opens the account of a cached session without a network', async () => {
    services.networkMonitor.setOnline(false);

    expect(getAccount(await launchSignedIn()).userId).toBe(hikerA.id);
  });

  test('starts signed out when the keychain item is not JSON', async () => {
    await services.secureStorage.setItem(SESSION_STORAGE_KEY, '{"session":');

    expect(getAccount(await launchRuntime())).toBeNull();
  });

  test('stays signed in after a restart', async () => {
    const runtime = await launchRuntime();

    await runtime.session.startSession('token-a', hikerA);

    expect(getSession(await launchRuntime()).token).toBe('token-a');
  });

  test('refuses a sign-in that the keychain cannot store', async () => {
    const runtime = await launchRuntime();
    services.secureStorage.setItem = () => Promise.reject(new Error('Keychain unavailable'));

    await expect(runtime.session.startSession('token-a', hikerA)).rejects.toThrow(
      'Keychain unavailable',
    );
    expect(getAccount(runtime)).toBeNull();
  });

  test('keeps the account open when the server refuses its token', async () => {
    server.setHandler(getProfileEndpoint, () => new ApiError('unauthorized', 'Token expired'));
    const runtime = await launchSignedIn();
    const account = getAccount(runtime);

    await waitFor(() => expect(getSession(runtime).isExpired).toBe(true));

    expect(getAccount(runtime)).toBe(account);
  });

  test('keeps the account runtime when the same user signs in again', async () => {
    const runtime = await launchSignedIn();
    const account = getAccount(runtime);

    await runtime.session.startSession('token-a2', hikerA);

    expect(getAccount(runtime)).toBe(account);
  });

  test('ignores the refusal of a token that was replaced', async () => {
    const runtime = await launchSignedIn();
    await runtime.session.startSession('token-a2', hikerA);

    await runtime.session.expireToken('token-a');

    expect(getSession(runtime).isExpired).toBe(false);
  });
});

describe('sign-out', () => {
  test('clears the query cache', async () => {
    const runtime = await launchSignedIn();
    runtime.queryClient.setQueryData(['private'], 'data of Hiker A');

    await runtime.session.endSession();

    expect(runtime.queryClient.getQueryData(['private'])).toBeUndefined();
  });

  test('leaves the previous account unable to send the token of the next account', async () => {
    server.setHandler(updateProfileEndpoint, () => hikerA);
    const runtime = await launchSignedIn();
    const previousApi = getAccount(runtime).api;
    await runtime.session.endSession();
    await runtime.session.startSession('token-b', hikerB);

    await previousApi.request(updateProfileEndpoint, { body: {} });

    expect(server.getRequests(updateProfileEndpoint)).toMatchObject([{ token: undefined }]);
  });

  test('ignores a profile of the previous account that arrives late', async () => {
    const runtime = await launchSignedIn();
    await runtime.session.startSession('token-b', hikerB);

    await runtime.session.applyProfile(hikerA);

    expect(getSession(runtime).user).toEqual(hikerB);
  });
});

describe('profile sync', () => {
  let serverUser;

  beforeEach(() => {
    serverUser = hikerA;
    server.setHandler(getProfileEndpoint, () => serverUser);
    server.setHandler(
      updateProfileEndpoint,
      ({ body }) => (serverUser = { ...serverUser, ...body }),
    );
  });

  function setOnline(isOnline) {
    server.isReachable = isOnline;
    services.networkMonitor.setOnline(isOnline);
  }

  test('sends preferences that changed offline after a reconnection', async () => {
    setOnline(false);
    const runtime = await launchSignedIn();
    await runtime.preferences.updatePreferences({ language: 'ko', units: 'imperial' });

    setOnline(true);

    await waitFor(() => expect(serverUser).toMatchObject({ lang: 'ko', units: 'imperial' }));
  });

  test('sends a display name that changed offline after a restart', async () => {
    setOnline(false);
    const runtime = await launchSignedIn();
    await runtime.session.editProfile({ displayName: 'Hiker Z' });
    runtime.stop();
    setOnline(true);

    await launchRuntime();

    await waitFor(() => expect(serverUser.displayName).toBe('Hiker Z'));
  });

  test('keeps an unsent display name when an older profile arrives', async () => {
    setOnline(false);
    const runtime = await launchSignedIn();
    await runtime.session.editProfile({ displayName: 'Hiker Z' });

    await runtime.session.applyProfile(hikerA);

    expect(getSession(runtime).user.displayName).toBe('Hiker Z');
  });

  test('sends the time zone of the device', async () => {
    services.deviceInfo.locale.timeZone = 'Europe/Andorra';

    await launchSignedIn();

    await waitFor(() => expect(serverUser.timeZone).toBe('Europe/Andorra'));
  });

  test('sends UTC when the time zone of the device is not an IANA name', async () => {
    services.deviceInfo.locale.timeZone = 'GMT+09:00';

    await launchSignedIn();

    await waitFor(() => expect(serverUser.timeZone).toBe('UTC'));
  });

  test('caches a display name that another phone set', async () => {
    serverUser = { ...hikerA, displayName: 'Hiker Z' };

    const runtime = await launchSignedIn();

    await waitFor(() => expect(getSession(runtime).user.displayName).toBe('Hiker Z'));
  });
});

describe('preferences', () => {
  test.each([
    [['fr', 'ja', 'en'], 'ja'],
    [['fr'], 'en'],
  ])('selects the language of a device with %j', async (languageCodes, expectedLanguage) => {
    services.deviceInfo.locale.languageCodes = languageCodes;

    expect((await launchRuntime()).i18n.language).toBe(expectedLanguage);
  });

  test('defaults to the units of the device', async () => {
    services.deviceInfo.locale.usesMetricSystem = false;

    expect((await launchRuntime()).getFormatter().units).toBe('imperial');
  });

  test('applies a language change to text that is produced outside React', async () => {
    const { preferences, i18n, getFormatter } = await launchRuntime();

    await preferences.updatePreferences({ language: 'ko' });

    expect([i18n.t('actions.cancel'), getFormatter().formatDuration(60)]).toEqual(['취소', '1분']);
  });

  test('keeps both of two concurrent changes after a restart', async () => {
    const { updatePreferences } = (await launchRuntime()).preferences;

    await Promise.all([
      updatePreferences({ theme: 'dark' }),
      updatePreferences({ units: 'imperial' }),
    ]);

    const { preferences } = await launchRuntime();
    expect(preferences.getPreferences()).toMatchObject({ theme: 'dark', units: 'imperial' });
  });

  test('adopts only the account preferences that were not chosen on this phone', async () => {
    const { preferences } = await launchRuntime();
    await preferences.updatePreferences({ language: 'ko' });

    await preferences.adoptAccountPreferences({ lang: 'ja', units: 'imperial' });

    expect(preferences.getPreferences()).toMatchObject({ language: 'ko', units: 'imperial' });
  });
});
