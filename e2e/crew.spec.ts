import { getActiveCrewEndpoint } from '@hiking/api/crews';
import { STALE_AGE_MS } from '@hiking/domain/crew';
import { SECOND_MS } from '@hiking/domain/time';
import { createAccount, TIME_ZONE } from './support/account';
import { createCrew, reportPosition } from './support/crews';
import { expect, test } from './support/fixtures';
import { listPushes } from './support/pushes';

const LEADER_POSITION = { lat: 37.65, lon: 126.95 };
const MEMBER_POSITION = { lat: 37.6536, lon: 126.95 };

function getMemberRow(phone, displayName) {
  return phone.page.getByRole('button').filter({ hasText: displayName });
}

async function startSharing(phone, position) {
  await phone.setPosition(position);
  await phone.openTab('Crew');
  await phone.tapButton('Start sharing');
}

test('shows both hikers on the map within 30 s of joining by PIN', async ({ createHiker }) => {
  const leader = await createHiker({ displayName: 'Hiker A' });
  const member = await createHiker({ displayName: 'Hiker B' });
  await leader.setPosition(LEADER_POSITION);
  await member.setPosition(MEMBER_POSITION);
  await leader.openTab('Crew');
  await leader.tapButton('New crew');
  await leader.tapButton('Create crew');
  await leader.tapButton('Start sharing');
  const pinText = await leader.page.getByRole('button', { name: 'Share PIN' }).innerText();

  await member.openTab('Crew');
  await member.tapButton('Join by PIN');
  await member.page.getByLabel('6-digit PIN').fill(pinText);
  await member.tapButton('Start sharing');

  await Promise.all([
    expect(leader.page.getByLabel('Position of Hiker B')).toBeVisible({ timeout: 30_000 }),
    expect(member.page.getByLabel('Position of Hiker A')).toBeVisible({ timeout: 30_000 }),
  ]);
  // A trial click fails when the sheet covers the marker.
  await leader.page.getByLabel('Position of Hiker B').click({ trial: true });
  await member.page.getByLabel('Position of Hiker A').click({ trial: true });
  await expect(getMemberRow(leader, 'Hiker B')).toContainText('400 m away');
});

test('shows "Crew not found" for a wrong PIN', async ({ hiker }) => {
  await hiker.openTab('Crew');
  await hiker.tapButton('Join by PIN');

  await hiker.page.getByLabel('6-digit PIN').fill('000000');

  await expect(hiker.getText('Crew not found')).toBeVisible();
});

test('marks a member as stale, with the fix time, after 5 minutes', async ({ createPhone }) => {
  const [account, member] = [
    await createAccount(),
    await createAccount({ displayName: 'Hiker B' }),
  ];
  const crew = await createCrew(account, [member]);
  const leader = await createPhone({ account });
  await startSharing(leader, LEADER_POSITION);

  await reportPosition(member, crew, { ...MEMBER_POSITION, ageMs: STALE_AGE_MS - 2 * SECOND_MS });

  const { snapshot } = await member.api.request(getActiveCrewEndpoint, {});
  const { t } = snapshot.positions.find(({ userId }) => userId === member.user.id);
  const fixTime = new Date(t).toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    timeZone: TIME_ZONE,
  });
  await expect(getMemberRow(leader, 'Hiker B')).toContainText('No signal');
  await expect(getMemberRow(leader, 'Hiker B')).toContainText(`Last seen ${fixTime}`);
});

test('delivers an SOS that was tapped offline before a restart', async ({ createPhone }) => {
  const accounts = [await createAccount(), await createAccount({ displayName: 'Hiker B' })];
  await createCrew(accounts[0], [accounts[1]]);
  const leader = await createPhone({ account: accounts[0] });
  const member = await createPhone({ account: accounts[1] });
  await startSharing(leader, LEADER_POSITION);
  await leader.openScreen('Settings');
  await startSharing(member, MEMBER_POSITION);

  await member.setOnline(false);
  await member.tapButton('SOS to crew');
  await expect(member.page.getByRole('dialog')).toContainText('SOS not sent');
  await member.relaunchApp();
  await member.setOnline(true);

  const alert = leader.page.getByRole('dialog', { name: 'SOS from Hiker B' });
  await expect(alert).toContainText('37.65360, 126.95000');
  await expect(alert).toContainText('North of you');
  await expect
    .poll(() => listPushes(leader))
    .toMatchObject([{ category: 'sos', body: expect.stringContaining('37.65360, 126.95000') }]);
  await leader.tapButton('Confirm and see map');
  await expect(member.getText('Seen by 1')).toBeVisible();
});
