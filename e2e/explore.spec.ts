import { readFile } from 'node:fs/promises';
import { openTrail, SAMPLE_MOUNTAIN_NAME } from './support/catalog';
import { expect, test } from './support/fixtures';

const SAMPLE_MARKER_LABEL = `${SAMPLE_MOUNTAIN_NAME}, 842 m`;
const BUKHANSAN_MARKER_LABEL = 'Bukhansan, 836 m';

const getHeading = ({ page }, name) => page.getByRole('heading', { name });
const getFirstRow = ({ page }, name) => page.getByRole('button', { name }).first();

async function searchFor(hiker, query) {
  await hiker.tapButton('Search mountains and trails');
  await hiker.page.getByRole('textbox').fill(query);
}

test('leads from the first map view to two trails side by side', async ({ hiker }) => {
  await hiker.tapButton(SAMPLE_MARKER_LABEL);
  await expect(hiker.getText('Quickest to the summit')).toBeVisible();

  await hiker.tapButton('Compare');

  await expect(hiker.page.getByRole('group', { name: 'Distance' })).toHaveText(/km.*km/);
});

test('finds a mountain by Hangul initials offline and lists it as recent', async ({ hiker }) => {
  await hiker.getButton(SAMPLE_MARKER_LABEL).waitFor();
  await hiker.setOnline(false);

  await searchFor(hiker, 'ㅂㅎㅅ');
  await getFirstRow(hiker, /^Bukhansan/).click();
  await expect(getHeading(hiker, 'Bukhansan')).toBeVisible();
  await hiker.tapButton('Back');
  await hiker.tapButton('Clear search');

  await expect(getHeading(hiker, 'Recent')).toBeVisible();
});

test('reopens the map where the hiker located themselves', async ({ hiker }) => {
  await hiker.getButton(SAMPLE_MARKER_LABEL).waitFor();
  await hiker.setPosition({ lat: 37.655, lon: 126.975 });
  await hiker.tapButton('Show my location');
  await expect(hiker.getButton(BUKHANSAN_MARKER_LABEL)).toBeVisible();
  await hiker.setPermission('location', 'blocked');

  await hiker.relaunchApp();

  await expect(hiker.getButton(BUKHANSAN_MARKER_LABEL)).toBeVisible();
});

test('moves the dot on the map with the elevation chart', async ({ hiker }) => {
  await openTrail(hiker, { trailName: 'Sample Harbor' });
  const chart = hiker.page.getByRole('slider', { name: 'Elevation profile' });
  const dot = hiker.page.getByLabel('Point selected on the elevation chart');
  await chart.click({ position: { x: 20, y: 20 } });
  const { y: startY } = await dot.boundingBox();

  await chart.click({ position: { x: 280, y: 20 } });

  // The trail leads north from the harbor.
  await expect.poll(async () => (await dot.boundingBox()).y).toBeLessThan(startY - 50);
});

test('exports a trail as a GPX file', async ({ hiker }) => {
  const { trail } = await openTrail(hiker);
  const downloadEvent = hiker.page.waitForEvent('download');

  await hiker.tapButton('Export GPX');

  const gpxText = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(gpxText.match(/<trkpt /g)).toHaveLength(trail.polyline.length);
});
