import { preventUnitBreaks } from '@hiking/domain/format';
import { findTrail } from '../support/catalog';
import { collectPlant, scanPlant, setCameraPhoto } from '../support/plants';
import { setCameraAvailable } from './support/device';
import { captureScreen, expect, MOUNTAIN_NAME, test } from './support/fixtures';
import { failRequests } from './support/requests';

const IDENTIFICATION_URL = '**/api/plant-identifications';

function refuseNextScan({ page }, status, code) {
  return page.route(
    IDENTIFICATION_URL,
    (route) => route.fulfill({ status, json: { error: { code, message: code } } }),
    { times: 1 },
  );
}

async function captureProgress(hiker) {
  const interceptedRoutePromise = new Promise((resolve) =>
    hiker.page.route(IDENTIFICATION_URL, resolve, { times: 1 }),
  );
  await hiker.tapButton(hiker.t('photos:chooser.camera'));
  const route = await interceptedRoutePromise;
  hiker.pendingRequests.delete(route.request());
  await captureScreen(hiker, 'plants-progress');
  await route.continue();
}

test('plants', async ({ hiker }) => {
  const { t } = hiker;
  const { trail } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await hiker.openTab(t('common:navigation.plants'));
  await captureScreen(hiker, 'plants-empty');

  await hiker.openTab(t('common:navigation.hike'));
  await hiker.tapButton(t('recording:actions.start'));
  await hiker.getButton(t('plants:actions.scan')).waitFor();
  await hiker.walkPolyline(trail.polyline, { speedMps: 1, fixIntervalSec: 15 });
  await captureScreen(hiker, 'plants-hike-button');

  await hiker.setPermission('camera', 'blocked');
  await hiker.tapButton(t('plants:actions.scan'));
  await captureScreen(hiker, 'plants-permission');
  await hiker.setPermission('camera', 'granted');
  await setCameraPhoto(hiker, 'non_plant/amanita_muscaria');
  await refuseNextScan(hiker, 422, 'plantNotIdentified');
  await hiker.tapButton(t('photos:chooser.camera'));
  await captureScreen(hiker, 'plants-unidentified');

  await setCameraPhoto(hiker, 'known_species/chelidonium_majus');
  await hiker.tapButton(t('plants:actions.tryAnotherPhoto'));
  await captureScreen(hiker, 'plants-camera');
  await captureProgress(hiker);
  await hiker.getButton(t('plants:actions.save')).waitFor();
  await captureScreen(hiker, 'plants-result');
  await hiker.tapButton(t('plants:actions.save'));

  await refuseNextScan(hiker, 503, 'plantModelUnavailable');
  await scanPlant(hiker);
  await expect(hiker.getText(t('plants:saved'))).toBeHidden();
  await captureScreen(hiker, 'plants-unavailable');
  await hiker.tapButton(t('common:actions.close'));

  await scanPlant(hiker, 'known_species/rosa_canina');
  await captureScreen(hiker, 'plants-result-genus');
  await hiker.tapButton(t('plants:actions.save'));
  await collectPlant(hiker, 'known_species/vaccinium_myrtillus');

  await hiker.setOnline(false);
  await scanPlant(hiker, 'known_species/digitalis_purpurea');
  await expect(hiker.getText(t('plants:saved'))).toBeHidden();
  await captureScreen(hiker, 'plants-offline');
  await hiker.tapButton(t('common:actions.done'));
  await hiker.setOnline(true);

  await hiker.tapButton(t('recording:actions.stop'));
  await hiker.tapButton(t('recording:finishDialog.save'));
  const plantsRow = hiker.getText(preventUnitBreaks(t('plants:hike.found', { count: 4 })));
  await plantsRow.scrollIntoViewIfNeeded();
  await captureScreen(hiker, 'plants-record-summary');
  await plantsRow.click();
  await captureScreen(hiker, 'plants-of-hike');
  await hiker.tapButton(t('common:actions.back'));
  await hiker.tapButton(t('common:actions.back'));

  await hiker.openTab(t('common:navigation.plants'));
  await captureScreen(hiker, 'plants-collection');
  const searchField = hiker.page.getByLabel(t('plants:collection.search'));
  await searchField.fill('zzz');
  await captureScreen(hiker, 'plants-no-results');
  await searchField.clear();
  await hiker.getText(t('plants:status.limitReached.tag')).click();
  await captureScreen(hiker, 'plants-limit');
  await hiker.tapButton(t('common:actions.back'));
  await hiker
    .getText(/Vaccinium myrtillus|Ranunculus acris/)
    .first()
    .click();
  await hiker.getText(t('plants:details.addNote')).scrollIntoViewIfNeeded();
  await captureScreen(hiker, 'plants-detail');
  await hiker.tapButton(t('plants:details.addNote'));
  await captureScreen(hiker, 'plants-edit');
});

test('plant failures', async ({ hiker }) => {
  const { page, t } = hiker;
  await failRequests(hiker, '**/api/plant-changes*');
  await hiker.relaunchApp();
  await hiker.openTab(t('common:navigation.plants'));
  await captureScreen(hiker, 'plants-sync-failed');

  await setCameraAvailable(hiker, false);
  await hiker.tapButton(t('plants:actions.scan'));
  await captureScreen(hiker, 'plants-camera-failed');

  await setCameraAvailable(hiker, true);
  await setCameraPhoto(hiker);
  await hiker.tapButton(t('common:actions.retry'));
  const fileChooser = page.waitForEvent('filechooser');
  await hiker.tapButton(t('photos:chooser.library'));
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a JPEG') };
  await (await fileChooser).setFiles(file);
  await captureScreen(hiker, 'plants-unreadable-photo');
});
