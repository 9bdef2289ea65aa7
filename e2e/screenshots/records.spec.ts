import { toTrackPoints } from '@hiking/domain/gpx';
import { getLocalizedName } from '@hiking/domain/locale';
import { buildSwitchbackLegs, buildTrackPoints } from '@hiking/domain/test/track-builder';
import { findTrail } from '../support/catalog';
import { buildFile, buildGpxFile, buildWalk, getRecordRow, pickGpxFiles } from '../support/records';
import { relaunchWithoutFiles } from './support/device';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';
import { failRequests, stallRequests } from './support/requests';

const UPLOAD_URL = '**/api/media/*/uploads';
const DOWNLOAD_URL = '**/api/media/*';
const CHANGES_URL = '**/api/record-changes*';
const REJECTION = { error: { code: 'payloadTooLarge', message: 'The storage quota is used' } };

async function scrollBy({ page }, distance) {
  await page.mouse.move(180, 450);
  await page.mouse.wheel(0, distance);
}

function stallFileRead({ page }, fileName) {
  return page.evaluate((stalledName) => {
    File.prototype.arrayBuffer = function () {
      return this.name === stalledName
        ? new Promise(() => {})
        : Blob.prototype.arrayBuffer.call(this);
    };
  }, fileName);
}

test('records', async ({ hiker }) => {
  const { t } = hiker;
  const { trail, mountain } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  const { lang } = hiker.account.user;
  const hikeTitle = t('records:namedTitle.morning', { name: getLocalizedName(mountain, lang) });
  const busTitle = t('records:defaultTitle.afternoon');
  const routeTitle = getLocalizedName(trail, lang);
  const busLegs = [
    { durationSec: 120, speedMps: 9, bearingDeg: 80 },
    ...buildSwitchbackLegs({ legCount: 8, legLengthM: 400 }),
  ];
  const hikeFile = await buildGpxFile(
    hikeTitle,
    buildWalk(trail.polyline, '2026-10-17T07:27+09:00'),
  );

  await hiker.openTab(t('common:navigation.records'));
  await captureScreen(hiker, 'records-empty');

  await hiker.page.route(UPLOAD_URL, (route) => route.abort());
  await pickGpxFiles(hiker, [
    hikeFile,
    await buildGpxFile(
      busTitle,
      buildTrackPoints(busLegs, {
        origin: { lat: 46.6, lon: 7.9 },
        startedAt: Date.UTC(2026, 7, 8, 12),
        startAltM: 800,
      }),
    ),
    await buildGpxFile(routeTitle, toTrackPoints(trail.polyline)),
    hikeFile,
    buildFile('plan.gpx', '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>'),
  ]);
  await hiker.getText(t('gpx:import.finished')).waitFor();
  await captureScreen(hiker, 'records-import');
  await hiker.tapButton(t('common:actions.done'));
  await captureScreen(hiker, 'records-backup-pending');
  await hiker.page.route(UPLOAD_URL, (route) => route.fulfill({ status: 413, json: REJECTION }));
  await hiker.setOnline(false);
  await hiker.setOnline(true);
  await captureScreen(hiker, 'records-backup-failed');
  await hiker.page.unroute(UPLOAD_URL);
  await hiker.tapButton(t('common:actions.retry'));
  await captureScreen(hiker, 'records-list');

  await getRecordRow(hiker, hikeTitle).click();
  await hiker.page.getByTestId('relief-image').filter({ visible: true }).waitFor();
  await captureScreen(hiker, 'records-summary');
  await hiker.tapButton(t('records:actions.openMap'));
  await captureScreen(hiker, 'records-map');
  await hiker.tapButton(t('common:actions.back'));
  await hiker.tapButton(t('records:actions.editTitle'));
  await captureScreen(hiker, 'records-rename');
  await hiker.tapButton(t('common:actions.cancel'));
  await scrollBy(hiker, 2000);
  await captureScreen(hiker, 'records-summary-details');
  await hiker.tapButton(t('common:actions.back'));

  await getRecordRow(hiker, busTitle).click();
  await captureScreen(hiker, 'records-summary-without-relief');
  await scrollBy(hiker, 2000);
  await captureScreen(hiker, 'records-excluded-part');
  await hiker.setOnline(false);
  await hiker.page.getByRole('switch').click();
  await hiker.tapButton(t('common:actions.back'));
  await scrollBy(hiker, -2000);
  await captureScreen(hiker, 'records-offline');
  await hiker.setOnline(true);

  await hiker.tapButton(t('common:actions.more'));
  await captureScreen(hiker, 'records-export-all');
  const download = hiker.page.waitForEvent('download');
  await hiker.getText(t('gpx:export.all')).click();
  await download;

  await hiker.page.getByRole('radio', { name: t('records:list.routes') }).click();
  await captureScreen(hiker, 'records-routes');
  await getRecordRow(hiker, routeTitle).click();
  await captureScreen(hiker, 'records-route-summary');
  await hiker.tapButton(t('common:actions.more'));
  await captureScreen(hiker, 'records-menu');
  await hiker.tapButton(t('common:actions.delete'));
  await captureScreen(hiker, 'records-delete');
  await hiker.tapButton(t('common:actions.cancel'));

  await hiker.openScreen('RecordSummary', { recordId: crypto.randomUUID() });
  await captureScreen(hiker, 'records-deleted');
});

test('records that cannot be loaded', async ({ hiker }) => {
  const recordsTab = hiker.t('common:navigation.records');
  await stallRequests(hiker, CHANGES_URL);
  await hiker.relaunchApp();
  await hiker.openTab(recordsTab);
  await captureScreen(hiker, 'records-loading');

  await failRequests(hiker, CHANGES_URL);
  await hiker.relaunchApp();
  await hiker.openTab(recordsTab);
  await captureScreen(hiker, 'records-pull-error');

  await hiker.runInSimulator(({ databases }) => {
    for (const adapter of databases.adapterByName.values()) {
      adapter.query = (_query, callback) => callback({ error: new Error('disk I/O error') });
      adapter.count = adapter.query;
    }
  });
  await hiker.openScreen('RecordSummary', { recordId: crypto.randomUUID() });
  await captureScreen(hiker, 'records-summary-error');
});

test('record transfers in progress', async ({ hiker }) => {
  const { t } = hiker;
  const { trail } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  const title = t('records:defaultTitle.morning');
  const hikeFile = await buildGpxFile(title, buildWalk(trail.polyline, '2026-10-17T07:27+09:00'));
  const stalledFile = { ...hikeFile, name: '2026-10-24.gpx' };
  await stallFileRead(hiker, stalledFile.name);
  await pickGpxFiles(hiker, [hikeFile, stalledFile, hikeFile]);
  await hiker.getText(stalledFile.name).waitFor();
  await captureScreen(hiker, 'records-import-progress');

  await stallRequests(hiker, DOWNLOAD_URL);
  await relaunchWithoutFiles(hiker);
  await hiker.openTab(t('common:navigation.records'));
  await getRecordRow(hiker, title).click();
  await hiker
    .getText(t('video:title'))
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreen(hiker, 'records-summary-loading');
  await hiker.tapButton(t('common:actions.back'));
  await hiker.tapButton(t('common:actions.more'));
  await hiker.getText(t('gpx:export.all')).click();
  await captureScreen(hiker, 'records-export-progress');
});
