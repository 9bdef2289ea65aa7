import { buildPolyline } from '@hiking/domain/test/track-builder';
import { findMountain, openTrail } from './support/catalog';
import { expect, test } from './support/fixtures';

/** Walks due north, between two distances south of the summit. */
function approachSummit(hiker, mountain, { fromM, toM, speedMps = 1 }) {
  const offsets = [fromM, toM].map((distanceM) => [0, -distanceM]);
  return hiker.walkPolyline(buildPolyline(offsets, mountain), { speedMps });
}

async function startRecording(hiker) {
  await hiker.tapButton('Start recording');
  await expect(hiker.getButton('Pause')).toBeVisible();
}

/** Starts a hike without a route, and returns the mountain to walk on. */
async function startFreeHike(hiker) {
  await hiker.openTab('Hike');
  await startRecording(hiker);
  return findMountain(hiker);
}

async function saveHike(hiker) {
  await hiker.tapButton('Stop');
  await hiker.tapButton('Save hike');
  await expect(hiker.getButton('Follow again')).toBeVisible();
}

function getFigure(hiker, name) {
  return hiker.page.getByRole('group', { name });
}

test('awards a summit once for fixes 80 m away with an accuracy of 10 m', async ({ hiker }) => {
  const mountain = await startFreeHike(hiker);
  await hiker.setAccuracy(10);

  await approachSummit(hiker, mountain, { fromM: 300, toM: 80 });

  await expect(hiker.getText('Summit reached')).toBeVisible();
  await saveHike(hiker);
  await expect(hiker.getText('Sample Mountain summit')).toHaveCount(1);
});

test('awards no summit for fixes 80 m away with an accuracy of 120 m', async ({ hiker }) => {
  const mountain = await startFreeHike(hiker);
  await approachSummit(hiker, mountain, { fromM: 300, toM: 200 });
  await hiker.setAccuracy(120);

  await approachSummit(hiker, mountain, { fromM: 200, toM: 80 });

  await expect(hiker.getText('Weak GPS ±120 m')).toBeVisible();
  await expect(hiker.getText('Summit reached')).toHaveCount(0);
  await saveHike(hiker);
  await expect(hiker.getText('Sample Mountain summit')).toHaveCount(0);
});

test('omits 2 minutes at 10 m/s from the distance', async ({ hiker }) => {
  const mountain = await startFreeHike(hiker);

  await approachSummit(hiker, mountain, { fromM: 2500, toM: 2200 });
  await approachSummit(hiker, mountain, { fromM: 2200, toM: 1000, speedMps: 10 });
  await approachSummit(hiker, mountain, { fromM: 1000, toM: 700 });

  await expect(getFigure(hiker, 'Distance: 0.60 km')).toBeVisible();
  await saveHike(hiker);
  await expect(hiker.getText('1.2 km not counted')).toBeVisible();
});

test('disables Start recording and explains why when location is denied', async ({
  createHiker,
}) => {
  const hiker = await createHiker({ permissions: { location: 'blocked' } });

  await hiker.openTab('Hike');

  await expect(hiker.getButton('Start recording')).toBeDisabled();
  await expect(hiker.page.getByRole('heading', { name: 'Location is turned off' })).toBeVisible();
  await expect(hiker.getButton('Open settings')).toBeVisible();
});

test('resumes a followed trail offline after the app is killed', async ({ hiker }) => {
  const { trail } = await openTrail(hiker);
  const middleIndex = Math.floor(trail.polyline.length / 2);
  await startRecording(hiker);
  await hiker.walkPolyline(trail.polyline.slice(0, middleIndex + 1), { fixIntervalSec: 10 });
  await hiker.setOnline(false);

  await hiker.relaunchApp();
  await hiker.tapButton('Resume');

  await expect(getFigure(hiker, /^To go: /)).toBeVisible();
  await expect(getFigure(hiker, /^Distance: /)).not.toHaveAccessibleName('Distance: 0.00 km');
  await hiker.walkPolyline(trail.polyline.slice(middleIndex), { fixIntervalSec: 10 });
  await expect(hiker.getText('Summit reached')).toBeVisible();
});
