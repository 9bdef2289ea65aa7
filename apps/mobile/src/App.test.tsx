import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@hiking/api/auth';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addCleanup } from '../test/cleanup';
import { FakeApiServer } from '../test/fakes/api-server';
import { renderApp, renderSignedIn } from '../test/render-app';
import { createTestServices } from '../test/test-services';
import { buildUser, storeSession } from '../test/test-session';
import { enterText, pressButton } from '../test/user-actions';
import { SettingsScreen } from './features/settings/SettingsScreen';
import { Text } from './ui';

let server;
let services;

beforeEach(() => {
  server = new FakeApiServer();
  services = createTestServices({ fetch: server.fetch });
});

async function startRecording({ hike: { recorder } }) {
  await waitFor(() => expect(recorder.store.getState().status).toBe('idle'));
  await act(() => recorder.startRecording());
  await waitFor(() => expect(services.backgroundTask.isRunning).toBe(true));
}

describe('when Android destroys the Activity', () => {
  test('a recording continues', async () => {
    const { account, view } = await renderSignedIn(<Text>Screen</Text>, services);
    await startRecording(account);

    await view.unmountAsync();

    expect(services.backgroundTask.isRunning).toBe(true);
  });

  test('the next mount uses the same recorder', async () => {
    const firstMount = await renderSignedIn(<Text>Screen</Text>, services);
    await firstMount.view.unmountAsync();

    const secondMount = await renderSignedIn(<Text>Screen</Text>, services);

    expect(secondMount.account.hike.recorder).toBe(firstMount.account.hike.recorder);
  });
});

test('a retry renders a screen again after it has thrown', async () => {
  addCleanup(jest.spyOn(console, 'error').mockImplementation().mockRestore);
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await renderSignedIn(<FailingScreen />, services);
  await screen.findByText('Something went wrong');
  shouldThrow = false;

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('renewing an expired session returns to the tabs', async () => {
  server.setHandler(requestSignInCodeEndpoint, () => ({ resendAfterSec: 30 }));
  server.setHandler(verifySignInCodeEndpoint, () => ({
    sessionToken: 'token-a2',
    user: buildUser(),
  }));
  await storeSession(services, { isExpired: true });
  await renderApp(services);

  await pressButton(/Sign in again/);
  await pressButton('Send code');
  await enterText('Sign-in code', '123456');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  expect(screen.queryByText('Backup is paused')).toBeNull();
});

describe('settings', () => {
  test('a language change applies at once', async () => {
    await renderSignedIn(<SettingsScreen />, services);

    await fireEventAsync.press(screen.getByRole('radio', { name: '日本語' }));

    expect(await screen.findByText('設定')).toBeOnTheScreen();
  });

  test('a new display name shows without a server', async () => {
    await renderSignedIn(<SettingsScreen />, services);

    await pressButton('Change name');
    await enterText('Display name', ' Hiker Z ');
    await pressButton('Save');

    expect(await screen.findByText('Hiker Z')).toBeOnTheScreen();
  });

  test('a preference that cannot be stored shows an error', async () => {
    await renderSignedIn(<SettingsScreen />, services);
    services.secureStorage.setItem = () => Promise.reject(new Error('Keychain unavailable'));

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  test('sign-out is refused during a recording', async () => {
    const { account } = await renderSignedIn(<SettingsScreen />, services);
    await startRecording(account);

    await pressButton('Sign out');

    expect(screen.getByText('Finish your hike first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  test('sign-out warns about a write that is not backed up', async () => {
    const { database, outbox } = (await renderSignedIn(<SettingsScreen />, services)).account;
    const operation = { name: 'test.write', queue: 'data' };
    await database.write((transaction) => outbox.enqueue(transaction, operation, 'record-1', {}));
    await waitFor(() => expect(outbox.store.getState().entries).toHaveLength(1));

    await pressButton('Sign out');

    expect(screen.getByText(/1 item isn’t backed up yet/)).toBeOnTheScreen();
  });
});
