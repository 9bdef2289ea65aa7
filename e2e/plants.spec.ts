import { listPlantChangesEndpoint } from '@hiking/api/plants';
import { PLANT_DISCLAIMER } from '@hiking/domain/plant';
import { buildPolyline } from '@hiking/domain/test/track-builder';
import { findMountain } from './support/catalog';
import { expect, test } from './support/fixtures';
import { collectPlant, loadPlantPhoto, scanPlant } from './support/plants';

const BUTTERCUP = /buttercup/i;

async function listServerPlants({ account }) {
  return (await account.api.request(listPlantChangesEndpoint, { query: { cursor: 0 } })).plants;
}

async function pickLibraryFile(hiker, buffer) {
  const fileChooser = hiker.page.waitForEvent('filechooser');
  await hiker.tapButton('Choose from library');
  await (await fileChooser).setFiles({ name: 'plant.jpg', mimeType: 'image/jpeg', buffer });
}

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

test('identifies a library photo without camera access, and reads the result aloud', async ({
  createHiker,
}) => {
  const hiker = await createHiker({ permissions: { camera: 'blocked' } });
  await hiker.openScreen('PlantCamera');
  await pickLibraryFile(hiker, await loadPlantPhoto());

  await hiker.tapButton('Read aloud');

  await expect(hiker.page.getByRole('heading', { name: BUTTERCUP })).toBeVisible();
  await expect(hiker.getText(PLANT_DISCLAIMER.en)).toBeVisible();
  await expect
    .poll(() => hiker.listDeviceEvents('speech'))
    .toEqual([expect.stringContaining(PLANT_DISCLAIMER.en)]);
});

test('discards a result only after a confirmation', async ({ hiker }) => {
  await hiker.openTab('Plants');
  await scanPlant(hiker);
  await hiker.getButton('Save to collection').waitFor();

  await hiker.tapButton('Close');
  await hiker.tapButton('Discard');

  await expect(hiker.getText('What’s growing on your trail?')).toBeVisible();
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

test('syncs an edit to a new phone, and its deletion back', async ({ hiker, createPhone }) => {
  await hiker.openTab('Plants');
  await collectPlant(hiker);
  await hiker.tapButton(/buttercup, /i);
  await hiker.tapButton('Add a note');
  await hiker.page.getByRole('textbox', { name: 'Name' }).fill('Gold cup');
  await hiker.page.getByRole('textbox', { name: 'Note' }).fill('Beside the shelter');
  await hiker.tapButton('Save');
  await expect(hiker.page.getByRole('heading', { name: 'Gold cup' })).toBeVisible();
  await expect.poll(() => listServerPlants(hiker)).toMatchObject([{ customName: 'Gold cup' }]);

  const newPhone = await createPhone({ account: hiker.account });
  await newPhone.openTab('Plants');
  await newPhone.page.getByLabel('Search names and notes').fill('shelter');
  await newPhone.tapButton(/^Gold cup, /);
  await newPhone.tapButton('More options');
  await newPhone.tapButton('Delete');
  await expect(newPhone.getText('Delete this plant?')).toBeVisible();
  await newPhone.tapButton('Delete');
  await expect.poll(() => listServerPlants(hiker)).toEqual([]);
  await hiker.setOnline(false);
  await hiker.setOnline(true);

  await expect(hiker.getText('This plant was deleted')).toBeVisible();
});
