import { randomUUID } from 'node:crypto';
import { acknowledgeAlertEndpoint, withdrawSosEndpoint } from '@hiking/api/crew-events';
import { endCrewEndpoint, getActiveCrewEndpoint } from '@hiking/api/crews';
import { offsetPosition, toLatLon } from '@hiking/domain/geo';
import { getLocalizedName } from '@hiking/domain/locale';
import { createRoute, getPointAtDistance } from '@hiking/domain/route';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { createAccount } from '../support/account';
import { findTrail } from '../support/catalog';
import { createCrew, joinCrew, reportPosition, sendAlert } from '../support/crews';
import { buildGpxFile, getRecordRow, importGpxFiles } from '../support/records';
import { captureScreen, expect, MOUNTAIN_NAME, test } from './support/fixtures';
import { failRequests, stallRequests } from './support/requests';

const TRAIL_OPTIONS = {
  mountainName: MOUNTAIN_NAME,
  trailName: process.env.DATA_DIRECTORY ? 'Bukhansanseong' : '',
};

function getTrailPosition(trail, fraction) {
  const route = createRoute(trail.polyline);
  return toLatLon(getPointAtDistance(route, route.lengthM * fraction));
}

async function getSnapshot(hiker) {
  return (await hiker.account.api.request(getActiveCrewEndpoint, {})).snapshot;
}

async function captureCreation(hiker) {
  await hiker.openTab(hiker.t('common:navigation.crew'));
  await captureScreen(hiker, 'crew-start');
  await hiker.tapButton(hiker.t('crew:start.join'));
  await hiker.page.getByLabel(hiker.t('crew:join.pinLabel')).fill('000000');
  await captureScreen(hiker, 'crew-wrong-pin');
  await hiker.tapButton(hiker.t('common:actions.back'));
  await hiker.tapButton(hiker.t('crew:start.create'));
  await hiker.page.getByLabel(hiker.t('crew:create.nameLabel')).fill('Saturday club');
  await captureScreen(hiker, 'crew-create');
  await hiker.tapButton(hiker.t('crew:create.action'));
  await captureScreen(hiker, 'crew-consent');
  await hiker.tapButton(hiker.t('crew:sharing.consent.label'));
  await captureScreen(hiker, 'crew-new');
}

async function captureRouteChoice(hiker, { mountain, trail }) {
  const { lang } = hiker.account.user;
  await hiker.tapButton(hiker.t('crew:menu'));
  await hiker.tapButton(hiker.t('crew:route.set'));
  await hiker.page.getByRole('radio', { name: hiker.t('crew:route.records') }).click();
  await captureScreen(hiker, 'crew-route-no-records');
  await hiker.page.getByRole('radio', { name: hiker.t('crew:route.trails') }).click();
  await hiker.page.getByRole('textbox').fill(MOUNTAIN_NAME);
  await getRecordRow(hiker, getLocalizedName(mountain, lang)).first().click();
  await captureScreen(hiker, 'crew-route');
  await getRecordRow(hiker, getLocalizedName(trail, lang)).first().click();
}

/** Adds one member of each status, and returns the one who is off the route. */
async function addMembers(crew, trail) {
  const reportsByName = {
    'Hiker B': { ...getTrailPosition(trail, 0.68), batteryPercent: 64 },
    'Hiker E': { ...getTrailPosition(trail, 0.22), ageMs: 24 * MINUTE_MS, batteryPercent: 9 },
    'Hiker D': { ...getTrailPosition(trail, 0.42), ageMs: 20 * SECOND_MS, batteryPercent: 47 },
    'Hiker C': offsetPosition(getTrailPosition(trail, 0.62), 60, -450),
  };
  const members = [];
  for (const [displayName, report] of Object.entries(reportsByName)) {
    const account = await createAccount({ displayName });
    await joinCrew(account, crew);
    await reportPosition(account, crew, report);
    members.push({ ...account, position: report });
  }
  return members.at(-1);
}

async function captureIncomingAlerts(hiker, crew, member) {
  const alert = await sendAlert(member, crew, 'sos', member.position);
  await captureScreen(hiker, 'crew-sos-incoming');
  await hiker.tapButton(hiker.t('crew:incoming.acknowledge'));
  await captureScreen(hiker, 'crew-sos-map');
  await member.api.request(withdrawSosEndpoint, { params: { crewId: crew.id, alertId: alert.id } });
  const toast = hiker.getText(
    hiker.t('crew:incoming.withdrawn', { name: member.user.displayName }),
  );
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
  await sendAlert(member, crew, 'position', offsetPosition(member.position, -400, 100));
  await captureScreen(hiker, 'crew-position-alert');
}

async function captureOwnSos(hiker, crew, member) {
  await hiker.setOnline(false);
  await hiker.tapButton(hiker.t('crew:sos.send'));
  await captureScreen(hiker, 'crew-sos-not-sent');
  await hiker.tapButton(hiker.t('common:actions.close'));
  await captureScreen(hiker, 'crew-offline');
  await hiker.setOnline(true);
  await hiker.tapButton(hiker.t('crew:sos.sent.title'));
  const [{ id: alertId }] = (await getSnapshot(hiker)).alerts;
  await member.api.request(acknowledgeAlertEndpoint, { params: { crewId: crew.id, alertId } });
  await captureScreen(hiker, 'crew-sos-seen');
  await hiker.tapButton(hiker.t('crew:sos.withdraw'));
  await captureScreen(hiker, 'crew-sos-withdrawal');
  await hiker.tapButton(hiker.t('crew:sos.withdrawal.label'));
}

async function captureLargeCrew(hiker, crew, trail) {
  await hiker.tapButton(hiker.t('common:actions.dismiss'));
  for (const [index, letter] of [...'FGHIJKLM'].entries()) {
    const account = await createAccount({ displayName: `Hiker ${letter}` });
    await joinCrew(account, crew);
    await reportPosition(account, crew, getTrailPosition(trail, 0.7 + index * 0.015));
  }
  await expect(hiker.getText(hiker.t('crew:status.noPosition'))).toHaveCount(0);
  await captureScreen(hiker, 'crew-large');
}

async function captureMemories(hiker, trail) {
  await hiker.tapButton(hiker.t('crew:menu'));
  await captureScreen(hiker, 'crew-menu');
  await hiker.tapButton(hiker.t('crew:actions.end.label'));
  await captureScreen(hiker, 'crew-end');
  await hiker.tapButton(hiker.t('crew:actions.end.label'));
  await hiker.getButton(hiker.t('crew:start.create')).waitFor();

  const startedAt = Date.now() - trail.distanceM * 2 * SECOND_MS;
  const points = createRoute(trail.polyline).vertices.map(({ lat, lon, elevM, alongM }) => {
    const t = startedAt + alongM * 2 * SECOND_MS;
    return { lat, lon, t, altM: elevM, accM: null, segmentIndex: 0 };
  });
  await importGpxFiles(hiker, [await buildGpxFile('Morning hike', points)]);
  await hiker.openTab(hiker.t('common:navigation.crew'));
  await captureScreen(hiker, 'crew-memories');
  await getRecordRow(hiker, 'Saturday club').click();
  await hiker.tapButton(hiker.t('sharedRecords:share'));
  await captureScreen(hiker, 'crew-share-hike');
  await getRecordRow(hiker, 'Morning hike').click();
  await captureScreen(hiker, 'crew-memory-hikes');
  await hiker.tapButton(hiker.t('common:actions.back'));
  await getRecordRow(hiker, 'Saturday club').click();
  await captureScreen(hiker, 'crew-memory');

  await hiker.setOnline(false);
  await hiker.relaunchApp();
  await hiker.openTab(hiker.t('common:navigation.crew'));
  await captureScreen(hiker, 'crew-start-offline');
  await getRecordRow(hiker, 'Saturday club').click();
  await captureScreen(hiker, 'crew-memory-offline');
}

test('a crew from its creation to its memories', async ({ hiker }) => {
  const { mountain, trail } = await findTrail(hiker, TRAIL_OPTIONS);
  await hiker.setPosition(getTrailPosition(trail, 0.79));
  await captureCreation(hiker);
  await captureRouteChoice(hiker, { mountain, trail });

  const { crew } = await getSnapshot(hiker);
  const member = await addMembers(crew, trail);
  const marker = hiker.page.getByLabel(hiker.t('crew:member.marker', { name: 'Hiker C' }));
  await marker.waitFor();
  await captureScreen(hiker, 'crew-map');
  await marker.click();
  await captureScreen(hiker, 'crew-member');
  await hiker.tapButton(hiker.t('common:actions.close'));

  await hiker.openTab(hiker.t('common:navigation.records'));
  await captureScreen(hiker, 'crew-bar');
  await hiker.openTab(hiker.t('common:navigation.crew'));

  await captureOwnSos(hiker, crew, member);
  await captureIncomingAlerts(hiker, crew, member);
  await captureLargeCrew(hiker, crew, trail);
  await captureMemories(hiker, trail);
});

test('the failure states of a crew member', async ({ createPhone, phoneOptions }) => {
  const leader = await createAccount({ displayName: 'Hiker B' });
  const account = await createAccount(phoneOptions);
  const { id: crewId } = await createCrew(leader, [account]);
  const phone = await createPhone({ account });
  const { t } = phone;
  await phone.setPosition((await findTrail(phone, TRAIL_OPTIONS)).trail.trailhead);
  await phone.openTab(t('common:navigation.crew'));
  await phone.tapButton(t('crew:sharing.consent.label'));

  await phone.setPermission('notifications', 'blocked');
  await captureScreen(phone, 'crew-notifications-off');
  await phone.setPermission('location', 'blocked');
  await captureScreen(phone, 'crew-location-denied');

  await phone.tapButton(t('crew:sos.send'));
  await phone.getText(t('crew:sos.sent.message')).waitFor();
  await leader.api.request(endCrewEndpoint, { params: { crewId } });
  await captureScreen(phone, 'crew-sos-not-delivered');
  await stallRequests(phone, /\/api\/crews/);
  await phone.tapButton(t('crew:sos.withdraw'));
  await captureScreen(phone, 'crew-start-denied');

  await phone.openScreen('CrewMemory', { crewId: randomUUID() });
  await captureScreen(phone, 'crew-memory-loading');
  await failRequests(phone, /\/api\/crews/);
  await phone.setPermission('location', 'granted');
  await phone.relaunchApp();
  await phone.openTab(t('common:navigation.crew'));
  await captureScreen(phone, 'crew-start-error');
});

test('a visitor with two SOS alerts and an expired PIN', async ({ createPhone, phoneOptions }) => {
  const account = await createAccount(phoneOptions);
  const members = [
    await createAccount({ displayName: 'Hiker B' }),
    await createAccount({ displayName: 'Hiker C' }),
  ];
  const crew = await createCrew(account, members);
  const phone = await createPhone({ account });
  const { t } = phone;
  const { trail } = await findTrail(phone, TRAIL_OPTIONS);
  await phone.runInSimulator(({ deviceInfo }) => deviceInfo.store.setState({ regionCode: 'JP' }));
  await phone.setPosition(trail.trailhead);
  await phone.openTab(t('common:navigation.crew'));
  await phone.tapButton(t('crew:sharing.consent.label'));

  for (const [index, member] of members.entries()) {
    const position = getTrailPosition(trail, 0.3 + index * 0.2);
    await reportPosition(member, crew, position);
    await sendAlert(member, crew, 'sos', position);
  }
  await captureScreen(phone, 'crew-visitor-first-sos');
  await phone.tapButton(t('crew:incoming.showNext'));
  await captureScreen(phone, 'crew-visitor-second-sos');
  await phone.tapButton(t('crew:incoming.acknowledge'));
  await captureScreen(phone, 'crew-visitor-map');

  await phone.setOnline(false);
  await phone.advanceTime(DAY_MS);
  await phone.getText(t('crew:pin.expired')).waitFor();
  await captureScreen(phone, 'crew-visitor-pin-expired');
});
