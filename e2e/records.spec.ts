import { readFile } from 'node:fs/promises';
import { listRecordChangesEndpoint } from '@hiking/api/records';
import { buildTrackPoints } from '@hiking/domain/test/track-builder';
import { expect, test } from './support/fixtures';
import { buildGpxFile, getRecordRow, importGpxFiles } from './support/records';

const TITLE = 'Ridge walk';
const WALK = { durationSec: 1000, speedMps: 1, climbM: 100 };
const POINTS = buildTrackPoints([WALK, { durationSec: 250, speedMps: 4 }, WALK], {
  intervalSec: 5,
});

async function importHike(phone) {
  await importGpxFiles(phone, [await buildGpxFile(TITLE, POINTS)]);
  await expect(getRecordRow(phone, TITLE)).toContainText('Backed up');
}

async function countExportedPoints(phone) {
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('More options');
  await phone.getText('Export GPX').click();
  const text = await readFile(await (await download).path(), 'utf8');
  return text.match(/<trkpt /g).length;
}

async function listServerRecords({ account }) {
  return (await account.api.request(listRecordChangesEndpoint, { query: { cursor: 0 } })).records;
}

test('an imported GPX file becomes a record whose export has the same points', async ({
  hiker,
}) => {
  await importHike(hiker);

  await getRecordRow(hiker, TITLE).click();

  expect(await countExportedPoints(hiker)).toBe(POINTS.length);
});

test('a 12 MB GPX file from another app gives an error and no record', async ({ hiker }) => {
  const { buffer } = await buildGpxFile(TITLE, POINTS);
  await hiker.openTab('Records');

  // The preview treats a dropped file as one that another app has opened.
  await hiker.page.evaluate((text) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text.padEnd(12_000_000)], 'large.gpx'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, String(buffer));

  await expect(hiker.getText('This file is larger than 10 MB.')).toBeVisible();
  await hiker.tapButton('Done');
  await expect(hiker.getText('No hikes yet')).toBeVisible();
});

test('a record deleted offline stays deleted after a relaunch and a reconnection', async ({
  hiker,
}) => {
  await importHike(hiker);
  await hiker.setOnline(false);

  await hiker.tapButton(`Options for ${TITLE}`);
  await hiker.tapButton('Delete');
  await hiker.page
    .getByRole('dialog', { name: 'Delete this record?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  // The title depends on whether going offline interrupted a pull.
  await expect(hiker.getText(/^No hikes (yet|on this phone)$/)).toBeVisible();

  await hiker.relaunchApp();
  await hiker.openTab('Records');
  await expect(hiker.getText('No hikes on this phone')).toBeVisible();

  await hiker.setOnline(true);
  await expect.poll(() => listServerRecords(hiker)).toEqual([]);
  await expect(hiker.getText('No hikes yet')).toBeVisible();
});

test('a new phone gets a record back with its edits and its track', async ({
  hiker,
  createPhone,
}) => {
  await importHike(hiker);
  await getRecordRow(hiker, TITLE).click();
  await hiker.tapButton('Edit title');
  await hiker.page.getByRole('textbox', { name: 'Title' }).fill('Trail run');
  await hiker.tapButton('Save');
  await hiker.page.getByRole('switch', { name: 'I was on foot' }).click();
  await expect.poll(() => listServerRecords(hiker)).toMatchObject([{ excludedDistanceM: 0 }]);

  const newPhone = await createPhone({ account: hiker.account });
  await newPhone.openTab('Records');
  await getRecordRow(newPhone, 'Trail run').click();

  await expect(
    newPhone.page.getByRole('group', { name: 'Distance: 3.0 km', exact: true }),
  ).toBeVisible();
  expect(await countExportedPoints(newPhone)).toBe(POINTS.length);
});
