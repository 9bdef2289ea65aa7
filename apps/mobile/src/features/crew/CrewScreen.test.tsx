import { randomUUID } from 'node:crypto';
import { sendAlertEndpoint } from '@hiking/api/crew-events';
import { listCrewsEndpoint } from '@hiking/api/crews';
import { ApiError } from '@hiking/api/errors';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CrewPhone } from '../../../test/crew-phone';
import { renderSignedIn } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { CrewAlertHost } from './CrewAlertHost';
import { CrewScreen } from './CrewScreen';

async function renderCrewTab(phone, element = <CrewScreen />) {
  phone.runtime = (await renderSignedIn(element, phone.services)).runtime;
  await act(() => phone.refreshCrew());
}

async function renderSharingCrew(phone = new CrewPhone()) {
  await renderCrewTab(phone);
  await act(async () => {
    await phone.setConsent(true);
    await phone.emitFixesAtDistances([0]);
  });
  return phone;
}

function createVisitorPhone() {
  const phone = new CrewPhone();
  phone.services.deviceInfo.locale.regionCode = 'DE';
  return phone;
}

afterEach(() => jest.restoreAllMocks());

test('disables creating and joining until location is granted', async () => {
  const phone = new CrewPhone();
  phone.crew = null;
  phone.services.permissionService.setStatus('location', 'blocked');

  await renderCrewTab(phone);

  expect(screen.getByRole('button', { name: 'New crew' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Join by PIN' })).toBeDisabled();
});

test('dials 119 when the region is Korea', async () => {
  const phone = await renderSharingCrew();

  await pressButton('119');

  expect(phone.services.externalApps.dialedNumbers).toEqual(['119']);
});

test('tells a visitor in Korea the rescue and point numbers, without a 119 button', async () => {
  await renderSharingCrew(createVisitorPhone());

  expect(screen.getByText(/Rescue in Korea: 119 · Point no. 다사 \d{4} \d{4}/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '119' })).toBeNull();
});

test('opens an empty dialer on Android', async () => {
  const phone = await renderSharingCrew(createVisitorPhone());
  jest.replaceProperty(Platform, 'OS', 'android');

  await pressButton('Open phone');

  expect(phone.services.externalApps.dialedNumbers).toEqual(['']);
});

test('asks for the number on iOS, and suggests 119 in Korea', async () => {
  const phone = await renderSharingCrew(createVisitorPhone());

  await pressButton('Open phone');
  await pressButton('Call');

  expect(phone.services.externalApps.dialedNumbers).toEqual(['119']);
});

test('offers a prefilled SMS to a sender who was just removed', async () => {
  const phone = await renderSharingCrew();
  phone.server.setHandler(sendAlertEndpoint, () => {
    phone.crew = null;
    return new ApiError('notFound', 'No crew');
  });
  await pressButton('SOS to crew');
  await act(async () => {
    await phone.waitUntilIdle();
    await phone.refreshCrew();
  });

  await pressButton('Text');

  expect(screen.getByText('SOS not delivered')).toBeOnTheScreen();
  expect(phone.services.externalApps.smsDrafts).toEqual([
    { phoneNumber: '119', body: expect.stringContaining('37.65000, 126.95000') },
  ]);
});

test('keeps the SOS when its withdrawal is not confirmed', async () => {
  const phone = await renderSharingCrew();
  await pressButton('SOS to crew');
  await act(() => phone.waitUntilIdle());

  await pressButton('I’m OK');
  await pressButton('Keep SOS');

  expect(phone.ownSos.status).toBe('sent');
});

describe('with two SOS alerts', () => {
  async function renderTwoAlerts() {
    const phone = new CrewPhone();
    const fromUserId = randomUUID();
    phone.crew.members.push({ userId: fromUserId, displayName: 'Hiker C' });
    phone.alerts = [phone.buildAlert({ fromUserId, sequenceNumber: 2 }), phone.buildAlert()];
    await renderCrewTab(phone, <CrewAlertHost isCrewTabSelected />);
    return phone;
  }

  test('names the second sender on the first alert', async () => {
    await renderTwoAlerts();

    expect(screen.getByText('Hiker C also sent an SOS.')).toBeOnTheScreen();
  });

  test('shows the second alert after the first is confirmed', async () => {
    const phone = await renderTwoAlerts();

    await pressButton('Confirm and see next');
    await act(() => phone.waitUntilIdle());

    expect(screen.getByText('SOS from Hiker C')).toBeOnTheScreen();
  });
});

test('does not claim on other tabs to be sharing while offline', async () => {
  const phone = new CrewPhone();
  await renderCrewTab(phone, <CrewAlertHost isCrewTabSelected={false} />);
  await act(() => phone.setConsent(true));

  await act(() => phone.setOnline(false));

  expect(screen.getByText('Your crew can’t see you')).toBeOnTheScreen();
});

test('stops sharing even when leaving fails offline', async () => {
  const phone = await renderSharingCrew();
  await act(() => phone.setOnline(false));

  await pressButton('Crew options');
  await pressButton('Leave crew');
  await pressButton('Leave crew');

  expect(await screen.findByText('Sharing off')).toBeOnTheScreen();
});

test.each([
  ['Saturday club has ended', true],
  ['You’re no longer in Saturday club', false],
])('shows "%s" when the former crew has isListed %s', async (expectedTitle, isListed) => {
  const phone = await renderSharingCrew();
  const endedCrews = isListed ? [{ ...phone.crew, memberCount: 2 }] : [];
  phone.server.setHandler(listCrewsEndpoint, () => ({ invitingCrews: [], endedCrews }));
  phone.crew = null;

  await act(() => phone.refreshCrew());

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('gives the time of the data while offline', async () => {
  const phone = await renderSharingCrew();

  await act(() => phone.setOnline(false));

  expect(screen.getByText(/Offline · as of \d\d:\d\d/)).toBeOnTheScreen();
});

test('does not claim to be sharing while location is switched off', async () => {
  const phone = await renderSharingCrew();

  await act(async () => phone.services.locationProvider.emitError('providerDisabled'));

  expect(screen.getByRole('button', { name: 'Location off' })).toBeOnTheScreen();
});

test('names the unavailable flags when there is no route', async () => {
  const phone = new CrewPhone();
  phone.crew.route = null;

  await renderSharingCrew(phone);

  expect(screen.getByText(/nobody is flagged as behind or off route/)).toBeOnTheScreen();
});

test('warns a member whose notifications are off', async () => {
  const phone = new CrewPhone();
  phone.services.permissionService.setStatus('notifications', 'blocked');

  await renderSharingCrew(phone);

  expect(screen.getByText(/you could miss an SOS/)).toBeOnTheScreen();
});
