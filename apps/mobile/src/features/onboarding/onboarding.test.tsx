import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@hiking/api/auth';
import { ApiError } from '@hiking/api/errors';
import { act, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { buildUser, storeSession } from '../../../test/test-session';
import { enterText, pressButton } from '../../../test/user-actions';

let server;
let services;

beforeEach(() => {
  server = new FakeApiServer();
  server.setHandler(requestSignInCodeEndpoint, () => ({ resendAfterSec: 30 }));
  server.setHandler(verifySignInCodeEndpoint, () => ({
    sessionToken: 'token-a',
    user: buildUser({ displayName: '' }),
  }));
  services = createTestServices({ fetch: server.fetch });
});

async function submitEmail(email = 'hiker-a@example.com') {
  await renderApp(services);
  await pressButton('Continue with e-mail');
  await enterText('E-mail address', email);
  await pressButton('Send code');
}

describe('e-mail screen', () => {
  test('sends no code to an address without a top-level domain', async () => {
    await submitEmail('hiker-a@example');

    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
    expect(server.getRequests(requestSignInCodeEndpoint)).toEqual([]);
  });

  test('offers a retry when the server is unreachable', async () => {
    server.isReachable = false;
    await submitEmail();
    await screen.findByText('Can’t reach the server');
    server.isReachable = true;

    await pressButton('Try again');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });

  describe('while requests are limited', () => {
    beforeEach(() => {
      server.setHandler(
        requestSignInCodeEndpoint,
        () => new ApiError('rateLimited', 'Limit reached', { retryAfterSec: 610 }),
      );
    });

    test('states the waiting time, rounded up', async () => {
      await submitEmail();

      expect(await screen.findByText('Please try again in 11 min.')).toBeOnTheScreen();
    });

    test('accepts a code that was sent earlier', async () => {
      await submitEmail();

      await pressButton('I have a code');

      expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
    });
  });
});

describe('code screen', () => {
  test.each(['Code: 123 456', '１２３４５６'])('submits the digits of %s', async (text) => {
    await submitEmail();

    await enterText('Sign-in code', text);

    await screen.findByText('What’s your name?');
    expect(server.getRequests(verifySignInCodeEndpoint)).toMatchObject([
      { body: { code: '123456' } },
    ]);
  });

  test.each([
    ['signInCodeInvalid', /That code isn’t right/],
    ['signInCodeExpired', /That code no longer works/],
  ])('explains %s', async (errorCode, expectedMessage) => {
    server.setHandler(verifySignInCodeEndpoint, () => new ApiError(errorCode, 'Code refused'));
    await submitEmail();

    await enterText('Sign-in code', '123456');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the code when the server is unreachable', async () => {
    await submitEmail();
    await screen.findByText('Check your inbox');
    server.isReachable = false;

    await enterText('Sign-in code', '123456');

    await screen.findByText('Can’t reach the server');
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
  });

  test('offers no new code during the resend delay', async () => {
    await submitEmail();

    await screen.findByText('You can ask for a new code in 30 s.');
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('sends a new code after the resend delay', async () => {
    await submitEmail();
    await screen.findByText('Check your inbox');
    services.clock.advanceTime(30_000);

    await pressButton('Send a new code');

    await screen.findByText('We sent you a new code.');
    expect(server.getRequests(requestSignInCodeEndpoint)).toHaveLength(2);
  });
});

test('an expired session requests a code for its own address', async () => {
  await storeSession(services, { isExpired: true });
  await renderApp(services);

  await pressButton(/Backup is paused/);
  await pressButton('Send code');

  expect(await screen.findByText(/we sent to hiker-a@example.com/)).toBeOnTheScreen();
});

test('refuses a blank display name', async () => {
  await storeSession(services, { user: buildUser({ displayName: '' }) });
  await renderApp(services);

  await enterText('Display name', '   ');
  await pressButton('Continue');

  expect(await screen.findByText(/^Enter a name of 1 to 30 characters/)).toBeOnTheScreen();
});

describe('permission setup', () => {
  async function respondToLocationPrompt(status) {
    services.permissionService.setStatus('location', 'requestable');
    services.permissionService.setStatus('notifications', 'requestable');
    services.permissionService.promptResult = status;
    await storeSession(services, { isOnboarding: true });
    await renderApp(services);
    await pressButton('Allow location');
  }

  test('asks for notifications after location is granted', async () => {
    await respondToLocationPrompt('granted');

    expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });

  test.each(['blocked', 'approximate'])(
    'links to the settings when location is %s',
    async (status) => {
      await respondToLocationPrompt(status);

      await pressButton('Open settings');

      expect(services.permissionService.openSettingsCount).toBe(1);
    },
  );

  test('continues when location is granted in the settings', async () => {
    await respondToLocationPrompt('blocked');
    await screen.findByText('Location is turned off');

    await act(async () => services.permissionService.setStatus('location', 'granted'));

    expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });
});
