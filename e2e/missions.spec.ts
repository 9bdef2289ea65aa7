import { buildPolyline } from '@hiking/domain/test/track-builder';
import { findMountain } from './support/catalog';
import { expect, test } from './support/fixtures';
import { openMissions } from './support/missions';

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
