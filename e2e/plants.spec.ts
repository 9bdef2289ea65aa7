import { buildPolyline } from '@hiking/domain/test/track-builder';
import { findMountain } from './support/catalog';
import { expect, test } from './support/fixtures';
import { collectPlant, scanPlant } from './support/plants';

const BUTTERCUP = /buttercup/i;

test('opens the paywall at the fourth scan of a day', async ({ hiker }) => {
  await hiker.openTab('Plants');
  for (const remainingCount of [2, 1, 0]) {
    await collectPlant(hiker);
    await expect(hiker.getText(`${remainingCount} of 3 free scans left today`)).toBeVisible();
  }

  await hiker.tapButton('Scan a plant');

  await expect(hiker.page.getByRole('heading', { name: 'Hike without limits' })).toBeVisible();
  await expect(hiker.getText('You’ve used today’s 3 free scans')).toBeVisible();
});

test('identifies a photo from an offline hike on reconnection', async ({ hiker }) => {
  const mountain = await findMountain(hiker);
  await hiker.openTab('Hike');
  await hiker.tapButton('Start recording');
  await hiker.setOnline(false);
  await scanPlant(hiker);
  await expect(hiker.getText('Saved for later')).toBeVisible();
  await hiker.tapButton('Done');
  await hiker.walkPolyline(
    buildPolyline(
      [
        [0, -900],
        [0, -700],
      ],
      mountain,
    ),
    { speedMps: 1 },
  );
  await hiker.tapButton('Stop');
  await hiker.tapButton('Save hike');
  await expect(hiker.getText('1 plant found')).toBeVisible();

  await hiker.setOnline(true);

  await hiker.getText(BUTTERCUP).click();
  await expect(hiker.getText('Found on this hike')).toBeVisible();
});
