import { listGalleryPhotosEndpoint } from '@hiking/api/gallery';
import { consumeUseEndpoint } from '@hiking/api/quotas';
import { offsetPosition } from '@hiking/domain/geo';
import sharp from 'sharp';
import { findMountain, findTrail } from './support/catalog';
import { expect, test } from './support/fixtures';
import { buildGpxFile, buildWalk, getRecordRow, importGpxFiles } from './support/records';
import { faceMountain, shareImage } from './support/sharing';

/** Opens the finder from the drawer, facing the sample mountain, and waits for its label. */
async function openArFinder(phone) {
  const mountain = await findMountain(phone);
  await faceMountain(phone, { ...offsetPosition(mountain, 0, -3000), altM: 600 }, mountain);
  await phone.tapButton('Open menu');
  await phone.getText('AR finder').click();
  await phone.page.getByTestId(`peak/${mountain.id}`).waitFor();
}

async function countServerPhotos({ account }) {
  return (await account.api.request(listGalleryPhotosEndpoint, {})).photos.length;
}

test('a record is shared as a 1080 by 1920 story card', async ({ hiker }) => {
  const { trail } = await findTrail(hiker);
  const points = buildWalk(trail.polyline, '2026-10-17T07:27+09:00');
  await importGpxFiles(hiker, [await buildGpxFile('Ridge walk', points)]);
  await hiker.setOnline(false);
  await getRecordRow(hiker, 'Ridge walk').click();
  await hiker.tapButton('Share');
  await hiker.page.getByRole('radio', { name: '9:16' }).click();

  const card = sharp(await shareImage(hiker, 'Share card'));

  expect(await card.metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
  expect((await card.stats()).entropy).toBeGreaterThan(1);
});

test('an AR photo taken offline is uploaded after reconnecting', async ({ hiker }) => {
  await openArFinder(hiker);
  await hiker.setOnline(false);
  await hiker.tapButton('Take a photo');
  await hiker.getText('Saved to your AR photos').waitFor();

  await hiker.setOnline(true);

  await expect.poll(() => countServerPhotos(hiker)).toBe(1);
});

test('the fourth AR try opens the paywall', async ({ hiker }) => {
  for (const useId of [crypto.randomUUID(), crypto.randomUUID()]) {
    await hiker.account.api.request(consumeUseEndpoint, { body: { feature: 'ar', useId } });
  }
  await openArFinder(hiker);
  await hiker.getText('0 of 3 free tries left').waitFor();
  await hiker.tapButton('Close');

  await hiker.openScreen('ArFinder');

  await expect(hiker.page.getByRole('heading', { name: 'Hike without limits' })).toBeVisible();
});
