import { getLocalizedName } from '@hiking/domain/locale';
import { findTrail } from '../support/catalog';
import { buildGpxFile, buildWalk, getRecordRow, importGpxFiles } from '../support/records';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';

const VIDEO_URL_PATTERN = '**/api/records/*/video';

async function captureCard(hiker, name, message) {
  await hiker.getText(message).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(hiker, name);
}

async function seekVideo({ page }, timeSec) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState >= 2);
  await page.locator('video').evaluate((video, value) => (video.currentTime = value), timeSec);
}

test('hike video', async ({ hiker }) => {
  const { t, page } = hiker;
  const { trail, mountain } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  const title = t('records:namedTitle.morning', {
    name: getLocalizedName(mountain, hiker.account.user.lang),
  });
  await importGpxFiles(hiker, [
    await buildGpxFile(title, buildWalk(trail.polyline, '2026-10-17T07:27+09:00')),
  ]);

  await page.route(VIDEO_URL_PATTERN, (route) =>
    route.fulfill({ json: { videoState: 'failed', failure: 'renderError' } }),
  );
  await getRecordRow(hiker, title).click();
  await captureCard(hiker, 'video-failed', t('video:states.renderError'));
  await page.unroute(VIDEO_URL_PATTERN);

  await hiker.tapButton(t('common:actions.retry'));
  await captureCard(hiker, 'video-queued', t('video:states.queued'));

  await hiker.getButton(t('video:actions.play')).waitFor({ timeout: 180_000 });
  await captureScreen(hiker, 'video-ready');
  const videoButton = hiker.getButton(new RegExp(`^${t('video:title')}`));
  await videoButton.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreen(hiker, 'video-summary');

  await videoButton.click();
  await seekVideo(hiker, 8);
  await captureScreen(hiker, 'video-player');
  await hiker.tapButton(t('common:actions.close'));

  await hiker.tapButton(t('common:actions.share'));
  await page.getByRole('radio', { name: t('sharing:tabs.video') }).click();
  await seekVideo(hiker, 13);
  await captureScreen(hiker, 'video-share');

  await page.route(VIDEO_URL_PATTERN, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), isOutdated: true } }),
  );
  await page.getByRole('radio', { name: t('sharing:tabs.proof') }).click();
  await page.getByRole('radio', { name: t('sharing:tabs.video') }).click();
  await seekVideo(hiker, 13);
  await captureScreen(hiker, 'video-outdated-share');
  await hiker.tapButton(t('common:actions.back'));
  await captureCard(hiker, 'video-outdated', t('video:states.outdated'));
  await videoButton.click();
  await seekVideo(hiker, 8);
  await captureScreen(hiker, 'video-outdated-player');
});
