import { randomUUID } from 'node:crypto';
import { getMissionsEndpoint } from '@hiking/api/missions';
import { getRankingEndpoint } from '@hiking/api/rankings';
import { MISSIONS } from '@hiking/domain/mission';
import { buildMountain, buildTrail } from '@hiking/domain/test/catalog';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, waitFor } from '@testing-library/react-native';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderSignedIn } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { pressButton } from '../../../test/user-actions';
import { getAccountDirectory } from '../../database/account-directory';
import { Button } from '../../ui';
import { RankingsScreen } from '../rankings/RankingsScreen';
import { BadgeCelebration } from './BadgeCelebration';
import { listForestItems, listMountainItems } from './detail/detail-items';
import { MissionsScreen } from './overview/MissionsScreen';

const Stack = createNativeStackNavigator();
const recordId = randomUUID();

function buildOverview({ earnedId = null, ...overrides } = {}) {
  const missions = MISSIONS.map((mission) =>
    mission.id === earnedId
      ? { ...mission, value: mission.target, badgeAt: 1, recordId }
      : { ...mission, value: 0, badgeAt: null, recordId: null },
  );
  return { missions, summits: [], countries: [], sections: [], isUpdating: false, ...overrides };
}

function SummaryScreen({ navigation }) {
  return (
    <>
      <BadgeCelebration recordId={recordId} />
      <Button label="Reopen" onPress={() => navigation.replace('Test')} />
    </>
  );
}

async function renderScreen(component, server) {
  const services = createTestServices({ fetch: server.fetch });
  const { account } = await renderSignedIn(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Test" component={component} />
    </Stack.Navigator>,
    services,
  );
  const { fileSystem, haptics } = services;
  const filePath = `${getAccountDirectory(fileSystem, account.userId)}/celebrated-badges.json`;
  const waitUntilCelebrated = () =>
    waitFor(async () => expect(await fileSystem.readText(filePath)).toContain(recordId));
  return { haptics, waitUntilCelebrated };
}

/** Responds with each of `overviews` in turn, and then repeats the last. */
function createServer(...overviews) {
  const server = new FakeApiServer();
  server.setHandler(getMissionsEndpoint, () =>
    overviews.length > 1 ? overviews.shift() : overviews[0],
  );
  return server;
}

test('shows a badge that the server awards after the summary has opened', async () => {
  const server = createServer(
    buildOverview({ isUpdating: true }),
    buildOverview({ earnedId: 'summit-green' }),
  );

  const { waitUntilCelebrated } = await renderScreen(SummaryScreen, server);
  await waitUntilCelebrated();

  expect(screen.getByText('Peak collector · Green')).toBeOnTheScreen();
});

test('plays the haptic only the first time that a badge is shown', async () => {
  const { haptics, waitUntilCelebrated } = await renderScreen(
    SummaryScreen,
    createServer(buildOverview({ earnedId: 'summit-green' })),
  );
  await waitUntilCelebrated();

  await pressButton('Reopen');
  await screen.findByText('Badge earned');

  expect(haptics.playedFeedback).toEqual(['success']);
});

test('offers a retry when there is no connection and no stored progress', async () => {
  const server = createServer(buildOverview());
  server.isReachable = false;
  await renderScreen(MissionsScreen, server);
  await screen.findByText('Try again');

  server.isReachable = true;
  await pressButton('Try again');

  expect(await screen.findByText('0 / 25')).toBeOnTheScreen();
});

test('shows the public name after the opt-in to the rankings', async () => {
  const server = new FakeApiServer();
  server.setHandler(getRankingEndpoint, () => ({ entries: [], hikerCount: 0, own: null }));
  await renderScreen(RankingsScreen, server);
  await screen.findByText('Join the rankings');
  server.isReachable = false;

  await pressButton('Join the rankings');

  expect(await screen.findByText('Shown as Hiker A')).toBeOnTheScreen();
});

test('lists climbed mountains before the rest of the checklist', () => {
  const overview = buildOverview({ summits: [{ mountainId: 'b', hikedAt: 1 }] });

  const items = listMountainItems(
    overview,
    ['a', 'b'].map((id) => buildMountain({ id })),
  );

  expect(items.map(({ key }) => key)).toEqual(['climbed', 'b', 'notClimbed', 'a']);
});

test('counts only the complete sections of a forest trail', () => {
  const overview = buildOverview({
    sections: [
      { trailId: 'a', share: 0.9 },
      { trailId: 'b', share: 0.899 },
    ],
  });
  const forestTrail = { id: 'forest', sections: ['a', 'b', 'c'].map((id) => buildTrail({ id })) };

  expect(listForestItems(overview, [forestTrail]).at(-1).completeCount).toBe(1);
});
