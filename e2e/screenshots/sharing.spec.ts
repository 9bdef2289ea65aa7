import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { consumeUseEndpoint } from '@hiking/api/quotas';
import { computeDistanceM, offsetPosition } from '@hiking/domain/geo';
import { getLocalizedName } from '@hiking/domain/locale';
import { findMountain, findTrail } from '../support/catalog';
import { buildGpxFile, buildWalk, getRecordRow, importGpxFiles } from '../support/records';
import {
  chooseProofPhoto,
  dragHorizontally,
  faceMountain,
  setOrientation,
  shareImage,
} from '../support/sharing';
import { REPOSITORY_DIRECTORY } from '../support/stack';
import { relaunchWithoutFiles, setCameraAvailable } from './support/device';
import { captureScreen, expect, MOUNTAIN_NAME, test } from './support/fixtures';
import { failRequests } from './support/requests';

/** Keeps the shared file itself beside the screenshots. */
async function captureSharedImage(phone, buttonKey, name) {
  const directory = path.join(REPOSITORY_DIRECTORY, 'screenshots', test.info().project.name);
  await copyFile(await shareImage(phone, phone.t(buttonKey)), path.join(directory, `${name}.jpg`));
}

function setLocationEnabled(phone, isEnabled) {
  return phone.runInSimulator(
    ({ locationProvider }, state) => locationProvider.store.setState(state),
    { isEnabled },
  );
}

function getViewpoint(mountain) {
  return { ...offsetPosition(mountain, -2600, 1700), altM: 420 };
}

function waitForCard({ page }) {
  return expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0, { timeout: 60_000 });
}

async function captureArStates(hiker) {
  await hiker.setPermission('camera', 'blocked');
  await hiker.setPermission('location', 'blocked');
  await hiker.openScreen('ArFinder');
  await captureScreen(hiker, 'ar-camera-denied');
  await hiker.setPermission('camera', 'granted');
  await captureScreen(hiker, 'ar-location-denied');
  await hiker.setPermission('location', 'granted');
  await captureScreen(hiker, 'ar-no-fix');
  await setLocationEnabled(hiker, false);
  await hiker.getText(hiker.t('ar:status.locationOff.title')).waitFor();
  await captureScreen(hiker, 'ar-location-off');
  await setLocationEnabled(hiker, true);
  await hiker.setPosition({ lat: 20, lon: 160 });
  await hiker.getText(hiker.t('ar:status.noPeaks.title')).waitFor();
  await captureScreen(hiker, 'ar-no-peaks');
}

/** Returns a JPEG of the camera's view. */
async function captureArFinder(hiker, mountain) {
  const { page, t } = hiker;
  await faceMountain(hiker, getViewpoint(mountain), mountain);
  await page.getByTestId(`peak/${mountain.id}`).waitFor();
  await captureScreen(hiker, 'ar-finder');
  const cameraImageUrl = await page
    .locator('canvas:visible')
    .last()
    .evaluate((canvas) => canvas.toDataURL('image/jpeg'));

  await hiker.tapButton(t('ar:photo.capture'));
  await hiker.getText(t('ar:photo.saved')).waitFor();
  await captureScreen(hiker, 'ar-photo');
  await captureSharedImage(hiker, 'ar:photo.share', 'ar-image');
  await hiker.tapButton(t('common:actions.done'));
  await hiker.tapButton(t('common:actions.dismiss'));
  await setOrientation(hiker, { headingDeg: 66, pitchDeg: 4, compassErrorDeg: 4 });
  // The drag starts below the skyline, because a browser turns a drag on a label into a click.
  await dragHorizontally(hiker, 50, page.viewportSize().height * 0.62);
  await captureScreen(hiker, 'ar-aligned');
  await hiker.tapButton(t('ar:peakList'));
  await captureScreen(hiker, 'ar-peak-list');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common:actions.close') })
    .last()
    .click();
  await hiker.tapButton(t('common:actions.close'));

  await setOrientation(hiker, { hasCompass: false });
  await hiker.openScreen('ArFinder');
  await hiker.getText(t('ar:status.noCompass.title')).waitFor();
  await captureScreen(hiker, 'ar-no-compass');
  await hiker.tapButton(t('common:actions.close'));
  return Buffer.from(cameraImageUrl.split(',')[1], 'base64');
}

/** Expects one try to be used already. */
async function captureArLimit(hiker) {
  const { account, t } = hiker;
  for (const useId of [crypto.randomUUID(), crypto.randomUUID()]) {
    await account.api.request(consumeUseEndpoint, { body: { feature: 'ar', useId } });
  }
  await setOrientation(hiker, { hasCompass: true });
  await hiker.openScreen('ArFinder');
  await hiker.page.waitForFunction(() => window.navigationRef.getCurrentRoute().name === 'Paywall');
  await hiker.tapButton(t('common:actions.close'));
  await captureScreen(hiker, 'ar-limit');
  await hiker.tapButton(t('common:actions.close'));
}

async function captureCards(hiker) {
  for (const [format, label] of [
    ['story', '9:16'],
    ['post', '4:5'],
  ]) {
    await hiker.page.getByRole('radio', { name: label }).click();
    for (const design of ['relief', 'map', 'poster']) {
      await hiker.tapButton(hiker.t(`sharing:card.designs.${design}`));
      await waitForCard(hiker);
      await captureScreen(hiker, `sharing-${design}-${format}`);
      if (format === 'post')
        await captureSharedImage(hiker, 'sharing:card.share', `sharing-image-${design}`);
    }
  }
}

async function captureProofPhoto(hiker, jpeg) {
  const { page, t } = hiker;
  await page.getByRole('radio', { name: t('sharing:tabs.proof') }).click();
  await captureScreen(hiker, 'sharing-proof-empty');
  await hiker.setOnline(false);
  await chooseProofPhoto(hiker, jpeg);
  await captureSharedImage(hiker, 'sharing:proof.share', 'sharing-image-proof');
  await captureScreen(hiker, 'sharing-proof');

  await page.getByRole('switch', { name: t('sharing:privacy.title') }).click();
  await page.getByRole('radio', { name: t('sharing:tabs.card') }).click();
  await hiker.tapButton(t('sharing:card.designs.relief'));
  await captureScreen(hiker, 'sharing-offline');
  await hiker.tapButton(t('common:actions.back'));
  const thumbnail = page.getByRole('button', { name: t('gallery:photo', { number: 1 }) });
  await thumbnail.scrollIntoViewIfNeeded();
  await captureScreen(hiker, 'sharing-record-photos');
  await thumbnail.click();
  await captureScreen(hiker, 'sharing-photo-viewer');
}

test('sharing and the AR finder', async ({ hiker }) => {
  test.slow();
  const { trail, mountain } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  const name = getLocalizedName(mountain, hiker.account.user.lang);
  const title = hiker.t('records:namedTitle.morning', { name });
  await importGpxFiles(hiker, [
    await buildGpxFile(title, buildWalk(trail.polyline, '2026-10-17T07:27+09:00')),
  ]);

  await captureArStates(hiker);
  const jpeg = await captureArFinder(hiker, mountain);
  await captureArLimit(hiker);

  await getRecordRow(hiker, title).click();
  await hiker.tapButton(hiker.t('common:actions.share'));
  await captureCards(hiker);
  await hiker.page.getByRole('radio', { name: hiker.t('sharing:tabs.video') }).click();
  await captureScreen(hiker, 'sharing-video');
  await captureProofPhoto(hiker, jpeg);
});

test('AR finder failures', async ({ hiker }) => {
  const mountain = await findMountain(hiker, MOUNTAIN_NAME);
  await failRequests(hiker, '**/api/catalog/index');
  await relaunchWithoutFiles(hiker);
  await hiker.openScreen('ArFinder');
  await faceMountain(hiker, getViewpoint(mountain), mountain);
  await hiker.getText(hiker.t('ar:status.noCatalog.title')).waitFor();
  await captureScreen(hiker, 'ar-no-catalog');

  await setCameraAvailable(hiker, false);
  await captureScreen(hiker, 'ar-camera-failed');
});

test('sharing a hike that is too short to show', async ({ hiker }) => {
  const { page, t } = hiker;
  const { trail } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  const points = buildWalk(trail.polyline, '2026-10-17T07:27+09:00');
  const endIndex = points.findIndex((point) => computeDistanceM(points[0], point) > 300);
  const title = t('records:defaultTitle.morning');
  await importGpxFiles(hiker, [await buildGpxFile(title, points.slice(0, endIndex))]);
  await page.route('**/api/records/*/video', (route) =>
    route.fulfill({ json: { videoState: 'failed', failure: 'trackTooShort' } }),
  );

  await getRecordRow(hiker, title).click();
  await hiker.tapButton(t('common:actions.share'));
  await waitForCard(hiker);
  await captureScreen(hiker, 'sharing-route-hidden');
  await page.getByRole('radio', { name: t('sharing:tabs.video') }).click();
  await captureScreen(hiker, 'sharing-video-too-short');
});
