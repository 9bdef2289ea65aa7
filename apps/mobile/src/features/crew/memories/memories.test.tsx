import { randomUUID } from 'node:crypto';
import { getCrewEndpoint, listCrewsEndpoint } from '@hiking/api/crews';
import { ApiError } from '@hiking/api/errors';
import { listSharedRecordsEndpoint } from '@hiking/api/shared-records';
import { screen } from '@testing-library/react-native';
import { CrewPhone, MEMBER_ID } from '../../../../test/crew-phone';
import { renderSignedIn } from '../../../../test/render-app';
import { CrewScreen } from '../CrewScreen';
import { CrewMemoryScreen } from './CrewMemoryScreen';

const SHARED_RECORD = {
  id: randomUUID(),
  userId: MEMBER_ID,
  displayName: 'Hiker B',
  title: 'Morning hike',
  startedAt: 0,
  timeZone: 'UTC',
  distanceM: 4000,
  movingSec: 3600,
  elevGainM: 300,
  summitIds: [],
  outline: [],
};

function createPhoneWithEndedCrew() {
  const phone = new CrewPhone();
  const { server, services } = phone;
  const crew = { ...phone.crew, active: false };
  phone.crew = null;
  server.setHandler(listCrewsEndpoint, () => ({
    invitingCrews: [],
    endedCrews: [{ ...crew, memberCount: 2 }],
  }));
  server.setHandler(getCrewEndpoint, () => crew);
  server.setHandler(listSharedRecordsEndpoint, () => ({ records: [SHARED_RECORD] }));

  let app;
  return {
    server,
    memoryScreen: <CrewMemoryScreen route={{ params: { crewId: crew.id } }} />,
    /** Each launch has a new runtime, and so an empty query cache. */
    async launchApp(element, { isOnline = true } = {}) {
      await app?.view.unmountAsync();
      app?.runtime.stop();
      server.isReachable = isOnline;
      services.networkMonitor.setOnline(isOnline);
      app = await renderSignedIn(element, { ...services });
    },
  };
}

describe('after a launch offline', () => {
  test('lists the ended crews', async () => {
    const { launchApp } = createPhoneWithEndedCrew();
    await launchApp(<CrewScreen />);
    await screen.findByText('Saturday club');

    await launchApp(<CrewScreen />, { isOnline: false });

    expect(await screen.findByText('Saturday club')).toBeOnTheScreen();
  });

  test('opens a listed crew that was never opened', async () => {
    const { launchApp, memoryScreen } = createPhoneWithEndedCrew();
    await launchApp(<CrewScreen />);
    await screen.findByText('Saturday club');

    await launchApp(memoryScreen, { isOnline: false });

    expect(await screen.findByRole('button', { name: 'Chat' })).toBeOnTheScreen();
  });

  test.each([
    ['members', 'Hiker A'],
    ['shared hikes', 'Morning hike'],
  ])('shows the %s of a crew that was opened', async (_subject, expectedText) => {
    const { launchApp, memoryScreen } = createPhoneWithEndedCrew();
    await launchApp(memoryScreen);
    await screen.findByText(expectedText);

    await launchApp(memoryScreen, { isOnline: false });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('has no copy of a crew after the server refused access to it', async () => {
    const { launchApp, memoryScreen, server } = createPhoneWithEndedCrew();
    server.setHandler(listCrewsEndpoint, () => ({ invitingCrews: [], endedCrews: [] }));
    await launchApp(memoryScreen);
    await screen.findByText('Hiker A');
    server.setHandler(getCrewEndpoint, () => new ApiError('notFound', 'No crew'));
    await launchApp(memoryScreen);
    await screen.findByText('We couldn’t find that');

    await launchApp(memoryScreen, { isOnline: false });

    await screen.findByText('You’re offline');
    expect(screen.queryByText('Hiker A')).toBeNull();
  });
});
