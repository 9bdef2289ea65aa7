import { openMountain } from '../support/catalog';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';

/** The test downloads the whole map, so it needs a mountain with few trails. */
const SMALL_MOUNTAIN_NAME = process.env.DATA_DIRECTORY ? 'Daedunsan' : MOUNTAIN_NAME;
const DOWNLOAD_TIMEOUT_MS = 300_000;

test('offline maps', async ({ hiker }) => {
  test.setTimeout(2 * DOWNLOAD_TIMEOUT_MS);
  const { page } = hiker;
  const translateKey = (key) => hiker.t(`offlineMaps:${key}`);
  const closeSheet = () => hiker.tapButton(hiker.t('common:actions.close'));
  const downloadButton = page.getByRole('button', { name: translateKey('actions.download') });

  await hiker.openScreen('OfflineMaps');
  await captureScreen(hiker, 'offline-maps-empty');

  await openMountain(hiker, SMALL_MOUNTAIN_NAME);
  await hiker.tapButton(translateKey('button.save'));
  await captureScreen(hiker, 'offline-maps-offer');

  await downloadButton.click();
  await hiker.getText(/^[3-9]\d%$/).waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  await hiker.setOnline(false);
  await captureScreen(hiker, 'offline-maps-waiting');
  await hiker.setOnline(true);
  await hiker
    .getText(translateKey('phases.saved'))
    .last()
    .waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  await captureScreen(hiker, 'offline-maps-saved');
  await closeSheet();

  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 60_000_000, usage: 0 });
  });
  await openMountain(hiker, 'Mont Blanc');
  await hiker.tapButton(translateKey('button.save'));
  await downloadButton.click();
  await captureScreen(hiker, 'offline-maps-storage-full');
  await closeSheet();

  await hiker.openScreen('OfflineMaps');
  await hiker.getText('60.0 MB').waitFor();
  await captureScreen(hiker, 'offline-maps-list');
});
