import { buildPolyline, buildTrackPoints } from '@hiking/domain/test/track-builder';
import { createAccount } from './support/account';
import { findMountain } from './support/catalog';
import { expect, test } from './support/fixtures';
import { openMissions, uploadHike } from './support/missions';

test('awards the badge of a recorded summit, and still shows it offline', async ({ hiker }) => {
  const mountain = await findMountain(hiker);
  await hiker.openTab('Hike');
  await hiker.tapButton('Start recording');
  await expect(hiker.getButton('Pause')).toBeVisible();
  await hiker.walkPolyline(
    buildPolyline(
      [
        [0, -300],
        [0, -20],
      ],
      mountain,
    ),
    { speedMps: 1 },
  );
  await hiker.tapButton('Stop');
  await hiker.tapButton('Save hike');

  await hiker.page.getByRole('button', { name: /Peak collector · Green.*Badge earned/ }).click();

  await expect(hiker.getText(/^Earned /)).toBeVisible();
  await expect(hiker.page.getByRole('button', { name: /Sample Mountain.*Climbed/ })).toBeVisible();

  await hiker.setOnline(false);
  await hiker.relaunchApp();
  await openMissions(hiker);

  await expect(hiker.getText('This is your last known progress')).toBeVisible();
  await expect(hiker.getText('1 / 25')).toBeVisible();
});

test('lists a hiker in the rankings after the inline opt-in', async ({ createPhone }) => {
  const account = await createAccount({ displayName: 'Hiker R' });
  await uploadHike(
    account,
    buildTrackPoints([{ durationSec: 6000, speedMps: 1 }], { intervalSec: 10 }),
  );
  const hiker = await createPhone({ account });
  const ownEntry = hiker.page.getByRole('group', { name: 'No. 8, Hiker R, 6.0 km' });
  await openMissions(hiker);
  await hiker.page.getByRole('button', { name: 'Rankings' }).click();
  await hiker.page.getByRole('radio', { name: 'All time' }).click();
  await expect(hiker.getText('You’d be No. 8')).toBeVisible();
  await expect(ownEntry).toHaveCount(0);

  await hiker.tapButton('Join the rankings');

  await expect(ownEntry).toBeVisible();
  await expect(hiker.getText('You’re No. 8 of 9')).toBeVisible();
});
