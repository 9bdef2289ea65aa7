import { randomUUID } from 'node:crypto';
import { ApiError } from '@hiking/api/errors';
import {
  getMeetupEndpoint,
  listMeetupsEndpoint,
  saveMeetupEndpoint,
  startMeetupCrewEndpoint,
} from '@hiking/api/meetups';
import { acceptContentTermsEndpoint } from '@hiking/api/moderation';
import { encodeCatalogBundle } from '@hiking/domain/catalog';
import { buildEncodedMountainIndex, buildMountain } from '@hiking/domain/test/catalog';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { storeSession } from '../../../test/test-session';
import { enterText, pressButton } from '../../../test/user-actions';
import { navigationRef } from '../../navigation/navigation-ref';
import { selectMainAction } from './detail/main-actions';
import { meetupsTable, storeMeetups } from './meetup-storage';

const mountain = buildMountain({ lat: 46.6, lon: 7.9 });

function buildMeetup(overrides = {}) {
  return {
    id: randomUUID(),
    hostId: randomUUID(),
    hostName: 'Hiker B',
    mountain,
    trail: null,
    title: 'Autumn ridge',
    date: Date.parse('2026-10-25T07:30+01:00'),
    timeZone: 'Europe/Zurich',
    capacity: 4,
    description: 'Bring water',
    meetingPoint: 'Station & kiosk',
    meetingPosition: null,
    revision: 0,
    phase: 'upcoming',
    hasStarted: false,
    participantCount: 2,
    role: 'approved',
    requests: [],
    crewId: null,
    ...overrides,
  };
}

async function startApp(locationStatus = 'granted') {
  const server = new FakeApiServer();
  const bundle = encodeCatalogBundle(buildEncodedMountainIndex([mountain]), [], []);
  const services = createTestServices({ fetch: server.fetch, loadCatalogBundle: () => bundle });
  server.setHandler(acceptContentTermsEndpoint, () => undefined);
  services.permissionService.setStatus('location', locationStatus);
  await storeSession(services);
  const { account } = await renderApp(services);
  await account.moderation.acceptTerms();
  return { account, server, services };
}

const openScreen = (name, params) => act(async () => navigationRef.navigate(name, params));

describe('the form', () => {
  async function openForm() {
    const app = await startApp();
    await openScreen('NewMeetup', { mountainId: mountain.id });
    return app;
  }

  test('keeps typed text when the user declines to discard it', async () => {
    await openForm();
    await enterText('Description (optional)', 'Bring water');

    await act(async () => navigationRef.goBack());
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Bring water')).toBeOnTheScreen();
  });

  test('shows the cause of a failed save and keeps the text', async () => {
    const { server } = await openForm();
    server.setHandler(saveMeetupEndpoint, () => new ApiError('internal', 'Failure'));
    await enterText('Description (optional)', 'Bring water');

    await pressButton('Create meetup');

    expect(await screen.findByText('The server has a problem')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bring water')).toBeOnTheScreen();
  });

  test('sends an edit with the unchanged fields', async () => {
    const { account, server } = await startApp();
    const meetup = buildMeetup({ role: 'host' });
    await storeMeetups(account.database, [meetup]);
    server.setHandler(saveMeetupEndpoint, () => meetup);
    await openScreen('EditMeetup', { meetupId: meetup.id });

    await pressButton('More hikers');
    await pressButton('Save changes');

    const body = { capacity: 5, localStart: '2026-10-25T07:30', title: 'Autumn ridge' };
    await waitFor(() => expect(server.getRequests(saveMeetupEndpoint)).toMatchObject([{ body }]));
  });

  test('refuses a time that daylight saving skips at the mountain', async () => {
    const { server } = await openForm();
    server.setHandler(saveMeetupEndpoint, () => buildMeetup());
    await pressButton(/^Time:/);

    await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', '2027-03-28T02:30');
    await pressButton('Create meetup');

    expect(screen.getByText(/The clocks go forward/)).toBeOnTheScreen();
    expect(server.getRequests(saveMeetupEndpoint)).toEqual([]);
  });
});

describe('without a connection', () => {
  async function startWithStoredMeetup() {
    const app = await startApp();
    const meetup = buildMeetup();
    await storeMeetups(app.account.database, [meetup]);
    return { ...app, meetup };
  }

  test('Mine lists the stored meetups', async () => {
    await startWithStoredMeetup();
    await openScreen('Meetups');

    await fireEventAsync.press(screen.getByLabelText('Mine'));

    expect(await screen.findByText('Autumn ridge')).toBeOnTheScreen();
  });

  test("the schedule is shared in the mountain's time zone", async () => {
    const { meetup, services } = await startWithStoredMeetup();
    await openScreen('MeetupDetail', { meetupId: meetup.id });

    await pressButton('Share schedule');
    await pressButton('Send as text');

    expect(services.shareSheet.sharedTexts[0].split('\n')).toEqual([
      'Autumn ridge',
      'When: 25 Oct 2026 (Sun) 07:30 · Europe/Zurich',
      'Mountain: Test Mountain · 700 m',
      'Meeting point: Station & kiosk',
      'Host: Hiker B',
      '',
      'Bring water',
    ]);
  });

  test('the calendar file has the start at the mountain', async () => {
    const { meetup, services } = await startWithStoredMeetup();
    const { fileSystem, shareSheet } = services;
    await openScreen('MeetupDetail', { meetupId: meetup.id });

    await pressButton('Share schedule');
    await pressButton(/^Send a calendar file/);

    await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
    expect(await fileSystem.readText(shareSheet.sharedFiles[0].path)).toContain(
      'DTSTART;TZID=Europe/Zurich:20261025T073000',
    );
  });

  test('a meetup that the user has left is no longer stored', async () => {
    const { account, meetup } = await startWithStoredMeetup();

    await storeMeetups(account.database, [{ ...meetup, role: 'visitor' }]);

    expect(await account.database.fetchRows(meetupsTable)).toEqual([]);
  });
});

test('the list loads the next page at its end', async () => {
  const { server } = await startApp();
  const pages = [
    { meetups: [buildMeetup({ title: 'First page' })], hasMore: true },
    { meetups: [buildMeetup({ title: 'Second page' })], hasMore: false },
  ];
  server.setHandler(listMeetupsEndpoint, () => pages.shift());
  await openScreen('Meetups');

  await fireEventAsync(await screen.findByText('First page'), 'endReached');

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

describe('Start crew', () => {
  async function openHostedMeetup(locationStatus) {
    const { server } = await startApp(locationStatus);
    const meetup = buildMeetup({ role: 'host', phase: 'today' });
    server.setHandler(getMeetupEndpoint, () => meetup);
    server.setHandler(startMeetupCrewEndpoint, () => new ApiError('alreadyInCrew', 'In a crew'));
    await openScreen('MeetupDetail', { meetupId: meetup.id });
  }

  test('tells a host who is in another crew to leave it', async () => {
    await openHostedMeetup();

    await pressButton('Start crew');

    expect(await screen.findByText(/already in another crew/)).toBeOnTheScreen();
  });

  test('is disabled until location is granted', async () => {
    await openHostedMeetup('blocked');

    expect(await screen.findByRole('button', { name: 'Start crew' })).toBeDisabled();
  });
});

test('a push for a removed meetup opens an explanation', async () => {
  const { server, services } = await startApp();
  server.setHandler(getMeetupEndpoint, () => new ApiError('notFound', 'No meetup'));

  await act(async () => services.pushService.emitTap('meetup', randomUUID()));

  expect(await screen.findByText('This meetup is no longer available')).toBeOnTheScreen();
});

test.each([
  [{ role: 'visitor' }, 'JoinButton'],
  [{ role: 'visitor', participantCount: 4 }, undefined],
  [{ role: 'visitor', phase: 'today', hasStarted: true }, undefined],
  [{ role: 'pending' }, 'WithdrawButton'],
  [{ role: 'rejected' }, undefined],
  [{ role: 'host' }, 'ShareButton'],
  [{ role: 'host', phase: 'today' }, 'CrewButton'],
  [{ role: 'approved', phase: 'today' }, 'ShareButton'],
  [{ role: 'approved', phase: 'today', crewId: 'crew-1' }, 'CrewButton'],
  [{ role: 'host', phase: 'canceled' }, undefined],
])('the main action for %j is %s', (overrides, expectedName) => {
  expect(selectMainAction(buildMeetup(overrides))?.name).toBe(expectedName);
});
