import { openMountain } from './support/catalog';
import { expect, test } from './support/fixtures';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

/** Rendering the several hundred detailed tiles would take the server most of a minute. */
function stubDetailedTiles({ page }) {
  return page.route(/\/api\/tiles\/(dark|light\/1[4-6])\//, (route) =>
    route.fulfill({ contentType: 'image/png', body: PIXEL_PNG }),
  );
}

test('shows a saved trail on its map after clearing the cache and an offline cold start', async ({
  hiker,
}) => {
  test.slow();
  const { page } = hiker;
  await stubDetailedTiles(hiker);
  await openMountain(hiker);
  await hiker.tapButton('Save for offline');
  await hiker.tapButton(/^Download · about/);
  await hiker.getText('Ready offline').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  await hiker.tapButton('Close');
  await hiker.openScreen('OfflineMaps');
  await hiker.tapButton('Clear cache');
  await hiker.tapButton('Clear');
  await hiker.getText('Cache cleared').waitFor();

  await hiker.setOnline(false);
  await hiker.relaunchApp();
  await hiker.runInSimulator(({ map }) => (map.isStalled = true));
  await hiker.tapButton('Open menu');
  await hiker.tapButton('Offline maps');
  await hiker.tapButton(/^Sample Mountain Ready offline/);
  await expect(hiker.getText('Today')).toBeVisible();
  await page
    .getByRole('button', { name: /From Sample Harbor/ })
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'From Sample Harbor' })).toBeVisible();
  await expect(page.getByTestId('map-tile').filter({ visible: true }).first()).toBeVisible();
});
