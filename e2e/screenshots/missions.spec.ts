import {
  getMountainIndexEndpoint,
  getTrailEndpoint,
  listForestTrailsEndpoint,
} from '@hiking/api/catalog';
import { getMissionsEndpoint } from '@hiking/api/missions';
import { getRankingEndpoint } from '@hiking/api/rankings';
import { deleteAccountEndpoint } from '@hiking/api/users';
import { decodeMountainIndex, listMountainsByTag } from '@hiking/domain/catalog';
import { buildTrackPoints } from '@hiking/domain/test/track-builder';
import { DAY_MS, HOUR_MS } from '@hiking/domain/time';
import { findTrail } from '../support/catalog';
import { uploadHike } from '../support/missions';
import { buildWalk } from '../support/records';
import { captureScreen, MOUNTAIN_NAME, test as screenshotTest } from './support/fixtures';

const FOREIGN_TRAILHEADS = [
  { lat: 36.25, lon: 137.64 },
  { lat: 46.6, lon: 7.9 },
  { lat: 27.8, lon: 86.71 },
  { lat: -43.72, lon: 170.09 },
];

const test = screenshotTest.extend({
  /** Deleting the account keeps it out of the rankings of the next run, which reuses the database. */
  async hiker({ hiker }, use) {
    await use(hiker);
    await hiker.account.api.request(deleteAccountEndpoint, {});
  },
});

function getPastTime(durationMs) {
  return new Date(Date.now() - durationMs).toISOString();
}

async function uploadForestHikes({ account }) {
  const { forestTrails } = await account.api.request(listForestTrailsEndpoint, {});
  const sections = forestTrails.at(-1)?.sections.slice(0, 2) ?? [];
  for (const [index, { id: trailId }] of sections.entries()) {
    const { polyline } = (await account.api.request(getTrailEndpoint, { params: { trailId } }))
      .trail;
    const walkedPolyline = polyline.slice(0, polyline.length / (index + 1));
    await uploadHike(account, buildWalk(walkedPolyline, getPastTime((index + 2) * DAY_MS)));
  }
}

/** Returns the id of the latest hike. */
async function uploadHikes(hiker) {
  const { account } = hiker;
  const mountainIndex = decodeMountainIndex(
    await account.api.request(getMountainIndexEndpoint, {}),
  );
  const origins = [
    ...listMountainsByTag(mountainIndex, 'top100').slice(10, 19),
    ...FOREIGN_TRAILHEADS,
  ];
  for (const [index, origin] of origins.entries()) {
    const options = { origin, intervalSec: 15, startedAt: Date.now() - (20 - index) * 9 * DAY_MS };
    await uploadHike(account, buildTrackPoints([{ durationSec: 7000, speedMps: 1 }], options));
  }
  await uploadForestHikes(hiker);
  const { trail } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  return uploadHike(account, buildWalk(trail.polyline, getPastTime(5 * HOUR_MS)));
}

async function captureMissionDetail(hiker, params) {
  await hiker.openScreen('MissionDetail', params);
  await captureScreen(hiker, `missions-${params.series}`);
  await hiker.page.mouse.move(180, 400);
  await hiker.page.mouse.wheel(0, params.series === 'top100' ? 950 : 560);
  await captureScreen(hiker, `missions-${params.series}-list`);
  await hiker.tapButton(hiker.t('common:actions.back'));
}

test('missions', async ({ hiker }) => {
  const { t } = hiker;
  await hiker.openScreen('Missions');
  await captureScreen(hiker, 'missions-empty');
  await hiker.openScreen('MissionDetail', { series: 'summit' });
  await captureScreen(hiker, 'missions-summit-empty');

  const recordId = await uploadHikes(hiker);
  await hiker.relaunchApp();
  await hiker.openScreen('Missions');
  await captureScreen(hiker, 'missions');
  await hiker.openScreen('MissionDetail', { series: 'distance' });
  await captureScreen(hiker, 'missions-distance');
  await hiker.tapButton(t('common:actions.back'));
  await captureMissionDetail(hiker, { series: 'top100' });
  await captureMissionDetail(hiker, { series: 'forestTrail', tier: 'diamond' });
  await captureMissionDetail(hiker, { series: 'global' });

  await hiker.openScreen('Rankings');
  await captureScreen(hiker, 'missions-rankings-opt-in');
  await hiker.tapButton(t('rankings:optIn.action'));
  await captureScreen(hiker, 'missions-rankings');

  await hiker.openScreen('RecordSummary', { recordId });
  await hiker.getText(t('missions:badgeEarned')).first().scrollIntoViewIfNeeded();
  await captureScreen(hiker, 'missions-celebration');

  await hiker.setOnline(false);
  await hiker.openScreen('Missions');
  await captureScreen(hiker, 'missions-offline');
});

test('missions and rankings without data', async ({ hiker }) => {
  const { page } = hiker;
  const interceptedRoutePromise = new Promise((resolve) =>
    page.route(`**${getMissionsEndpoint.path}`, resolve, { times: 1 }),
  );
  await hiker.openScreen('Missions');
  const route = await interceptedRoutePromise;
  hiker.pendingRequests.delete(route.request());
  await captureScreen(hiker, 'missions-loading');
  await route.fulfill({ status: 500, json: { error: { code: 'internal', message: 'Failed' } } });
  await captureScreen(hiker, 'missions-error');

  await hiker.setOnline(false);
  await hiker.openScreen('Rankings');
  await captureScreen(hiker, 'missions-rankings-offline');
  await page.route(`**${getRankingEndpoint.path}?*`, (rankingRoute) =>
    rankingRoute.fulfill({ json: { entries: [], hikerCount: 0, own: null } }),
  );
  await hiker.setOnline(true);
  await captureScreen(hiker, 'missions-rankings-empty');
});
