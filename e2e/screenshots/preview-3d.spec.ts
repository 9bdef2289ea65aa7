import { consumeUseEndpoint } from '@hiking/api/quotas';
import { openTrail } from '../support/catalog';
import { openPreview, scrubToFraction } from '../support/trail-preview';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';

async function captureFlight(hiker, name) {
  await openPreview(hiker);
  await captureScreen(hiker, `${name}-start`);
  await scrubToFraction(hiker, 0.6);
  await captureScreen(hiker, `${name}-middle`);
  await scrubToFraction(hiker, 1);
  await captureScreen(hiker, `${name}-end`);
  await hiker.tapButton(hiker.t('common:actions.close'));
}

test('3D preview', async ({ hiker }) => {
  if (process.env.DATA_DIRECTORY) {
    await openTrail(hiker, { mountainName: 'Coma Pedrosa' });
    await captureFlight(hiker, 'preview-3d-andorra');
    await hiker.tapButton(hiker.t('common:actions.back'));
  }

  await openTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await captureScreen(hiker, 'preview-3d-button');
  await captureFlight(hiker, 'preview-3d');

  await hiker.setOnline(false);
  await captureFlight(hiker, 'preview-3d-approximate');
});

test('3D preview while it loads', async ({ hiker }) => {
  await openTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await hiker.page.route('**/elevation-grid?*', (route) =>
    hiker.pendingRequests.delete(route.request()),
  );
  await hiker.tapButton(hiker.t('preview3d:open'));
  await captureScreen(hiker, 'preview-3d-loading');
});

test('3D preview that the phone shades', async ({ hiker }) => {
  await hiker.page.route('**/texture?*', (route) => route.abort());
  await openTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await openPreview(hiker);
  await scrubToFraction(hiker, 1);
  await hiker.tapButton(hiker.t('preview3d:controls.play'));
  await hiker.getButton(hiker.t('preview3d:controls.replay')).waitFor();
  await captureScreen(hiker, 'preview-3d-phone-shaded');
});

test('3D preview at the free limit', async ({ hiker }) => {
  for (let useCount = 0; useCount < 3; useCount++) {
    const body = { feature: 'preview3d', useId: crypto.randomUUID() };
    await hiker.account.api.request(consumeUseEndpoint, { body });
  }
  await openTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await hiker.tapButton(hiker.t('preview3d:open'));
  await hiker.getButton(hiker.t('premium:restore')).waitFor();
  await captureScreen(hiker, 'preview-3d-limit');
});
