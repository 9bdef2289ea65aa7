import { findMountain, openMountain, openTrail } from '../support/catalog';
import { relaunchWithoutFiles } from './support/device';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';
import { failRequests, stallRequests } from './support/requests';

async function dragToTop({ page }, locator) {
  const { x, y } = await locator.boundingBox();
  await page.mouse.move(x + 20, y - 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, 60, { steps: 8 });
  await page.mouse.up();
}

function scrollToHeading({ page }, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '120px';
    heading.scrollIntoView();
  });
}

test('map home', async ({ hiker }) => {
  const { page, t } = hiker;
  const { lat, lon } = await findMountain(hiker, MOUNTAIN_NAME);
  await hiker.setPosition({ lat: lat - 0.004, lon: lon - 0.02 });
  await hiker.getText(t('explore:nearby')).waitFor();
  await captureScreen(hiker, 'explore-map-home');

  await dragToTop(hiker, page.getByRole('heading').first());
  await captureScreen(hiker, 'explore-map-home-sheet');
});

test('map home without the mountain index', async ({ hiker }) => {
  await failRequests(hiker, '**/api/catalog/index');
  await relaunchWithoutFiles(hiker);
  await captureScreen(hiker, 'explore-map-index-error');

  await stallRequests(hiker, '**/api/catalog/index');
  await hiker.tapButton(hiker.t('common:actions.retry'));
  await captureScreen(hiker, 'explore-map-index-loading');
});

test('map filters', async ({ hiker }) => {
  const { page, t } = hiker;
  await hiker.tapButton(t('explore:filters.distanceM'));
  await captureScreen(hiker, 'explore-map-filter-options');
  await page.getByRole('radio').nth(2).click();
  await captureScreen(hiker, 'explore-map-filtered');

  await hiker.tapButton(t('explore:filters.estDurationMin'));
  await page.getByRole('radio').last().click();
  await hiker.getText(t('explore:filters.noMatchTitle')).waitFor();
  await captureScreen(hiker, 'explore-map-no-match');
});

test('map offline', async ({ hiker }) => {
  const { t } = hiker;
  await hiker.getText(t('explore:nearby')).waitFor();
  await hiker.tapButton(t('explore:layers.title'));
  await captureScreen(hiker, 'explore-map-layers');
  await hiker.page.getByRole('radio').first().click();
  await hiker.setOnline(false);
  await captureScreen(hiker, 'explore-map-offline');
  await hiker.tapButton(t('search:placeholder'));
  await hiker.page.getByRole('textbox').fill(MOUNTAIN_NAME);
  await hiker.page.getByRole('heading', { name: t('search:mountains'), exact: true }).waitFor();
  await captureScreen(hiker, 'explore-search-offline');
});

test('search', async ({ hiker }) => {
  const { page, t } = hiker;
  await hiker.tapButton(t('search:placeholder'));
  await hiker.getText(t('search:suggestions')).waitFor();
  await captureScreen(hiker, 'explore-search-suggestions');
  await page.getByRole('textbox').fill(MOUNTAIN_NAME.slice(0, 7));
  await hiker.getText(t('search:trails')).first().waitFor();
  await captureScreen(hiker, 'explore-search-results');
  await page.getByRole('textbox').fill('qqqqq');
  await captureScreen(hiker, 'explore-search-empty');
});

test('lists', async ({ hiker }) => {
  await hiker.openScreen('MountainList', {
    tag: 'top100',
    mapCenter: await findMountain(hiker, MOUNTAIN_NAME),
  });
  await captureScreen(hiker, 'explore-list-top100');
  await hiker.tapButton(hiker.t('common:actions.back'));
  await hiker.openScreen('ForestTrailList');
  await captureScreen(hiker, 'explore-list-forest-trails');
});

test('forest trail', async ({ hiker }) => {
  test.skip(!process.env.DATA_DIRECTORY, 'The sample region has no forest trail');
  await hiker.openScreen('ForestTrailList');
  await hiker.page.getByRole('button', { name: /km/ }).first().click();
  await captureScreen(hiker, 'explore-forest-trail');
});

test('mountain detail', async ({ hiker }) => {
  const { t } = hiker;
  await openMountain(hiker, MOUNTAIN_NAME);
  await hiker.getButton(t('mountain:comparison.open')).waitFor();
  await captureScreen(hiker, 'explore-mountain-detail');
  await scrollToHeading(hiker, t('mountain:trails.title'));
  await captureScreen(hiker, 'explore-mountain-trails');
  await scrollToHeading(hiker, t('mountain:points.title'));
  await captureScreen(hiker, 'explore-mountain-points');

  await hiker.tapButton(t('mountain:points.viewMap'));
  await captureScreen(hiker, 'explore-mountain-points-map');
  await hiker.tapButton(t('common:actions.back'));
  await hiker.tapButton(t('mountain:comparison.open'));
  await captureScreen(hiker, 'explore-trail-comparison');
});

test('mountain without trails or elevation', async ({ hiker }) => {
  await openMountain(hiker, 'Mont Blanc');
  await captureScreen(hiker, 'explore-mountain-no-elevation');
  await scrollToHeading(hiker, hiker.t('mountain:trails.title'));
  await captureScreen(hiker, 'explore-mountain-no-trails');
});

test('trail detail that cannot be loaded', async ({ hiker }) => {
  await hiker.setOnline(false);
  await hiker.openScreen('TrailDetail', { trailId: 'not-stored' });
  await captureScreen(hiker, 'explore-trail-error');
});

test('trail detail without the location permission', async ({ createHiker }) => {
  const hiker = await createHiker({ permissions: { location: 'blocked' } });
  await openTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await captureScreen(hiker, 'explore-trail-denied');
});

test('trail detail', async ({ hiker }) => {
  const { page } = hiker;
  await openTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await captureScreen(hiker, 'explore-trail-detail');
  await dragToTop(hiker, page.getByRole('heading').first());
  await page.getByRole('slider').click({ position: { x: 190, y: 10 } });
  await captureScreen(hiker, 'explore-trail-detail-sheet');
});
