import { registerPushTokenEndpoint } from '@hiking/api/push';
import { addCleanup } from '../../../test/cleanup';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { createTestServices } from '../../../test/test-services';
import { buildUser, storeSession } from '../../../test/test-session';
import { loadPermissionStore } from '../permissions/permission-store';
import { createSessionApi } from '../session/session-api';
import { loadSessionStore } from '../session/session-store';
import { startPushRegistration } from './push-registration';
import { PushRouter } from './push-router';

async function launchRegisteredPhone() {
  const server = new FakeApiServer();
  const waitForRegistration = () =>
    new Promise((resolve) => server.setHandler(registerPushTokenEndpoint, resolve));
  const services = createTestServices({ fetch: server.fetch });
  services.pushService.setToken('first');
  await storeSession(services);
  const session = await loadSessionStore(services.secureStorage);
  const permissions = await loadPermissionStore(services.permissionService);
  const api = createSessionApi(services, session);
  addCleanup(startPushRegistration({ ...services, api, permissions, session }));
  await waitForRegistration();
  return { ...services, session, waitForRegistration };
}

test('registers a changed token', async () => {
  const { pushService, waitForRegistration } = await launchRegisteredPhone();

  pushService.setToken('second');

  expect((await waitForRegistration()).body).toEqual({ provider: 'fcm', token: 'second' });
});

test('registers the token again for a new session', async () => {
  const { session, waitForRegistration } = await launchRegisteredPhone();
  const registration = waitForRegistration();

  await session.startSession('token-b', buildUser());

  expect((await registration).token).toBe('token-b');
});

test('deletes the token on a sign-out that the server does not receive', async () => {
  const { pushService, session } = await launchRegisteredPhone();
  const deletion = new Promise((resolve) => {
    pushService.deleteToken = async () => resolve('deleted');
  });

  await session.endSession();

  expect(await deletion).toBe('deleted');
});

test('keeps a tap until its link type has a handler', () => {
  const { pushService } = createTestServices();
  const pushRouter = new PushRouter(pushService);
  const openedLinks = [];
  pushRouter.setHandler('crew', (id) => openedLinks.push(['crew', id]));

  pushService.emitTap('crewChat', 'crew-1');
  pushRouter.setHandler('crewChat', (id) => openedLinks.push(['crewChat', id]));

  expect(openedLinks).toEqual([['crewChat', 'crew-1']]);
});
