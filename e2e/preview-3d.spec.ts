import { randomUUID } from 'node:crypto';
import { consumeUseEndpoint } from '@hiking/api/quotas';
import { createAccount } from './support/account';
import { openTrail } from './support/catalog';
import { expect, test } from './support/fixtures';
import { openPreview, scrubToFraction } from './support/trail-preview';

// The shader runs in software here, so its cost grows with the viewport.
test.use({ phoneOptions: { viewport: { width: 320, height: 568 } } });

const getPaywallHeading = ({ page }) => page.getByRole('heading', { name: 'Hike without limits' });

async function consumePreviews({ api }, count) {
  for (let index = 0; index < count; index++) {
    await api.request(consumeUseEndpoint, { body: { feature: 'preview3d', useId: randomUUID() } });
  }
}

test('narrates the flight to the summit', async ({ hiker }) => {
  await openTrail(hiker);
  await openPreview(hiker);
  await expect(hiker.getText(/This route on Sample Mountain/)).toBeVisible();

  await scrubToFraction(hiker, 1);
  await hiker.tapButton('Speed: 1×');
  await hiker.tapButton('Speed: 2×');
  await hiker.tapButton('Play');

  await expect(hiker.getButton('Play again')).toBeVisible();
  expect(await hiker.listDeviceEvents('speech')).toEqual([
    'Here is the summit of Sample Mountain, at 842 meters.',
  ]);
});

test('a fourth preview in a month opens the paywall', async ({ createPhone }) => {
  const account = await createAccount();
  await consumePreviews(account, 2);
  const hiker = await createPhone({ account });
  await openTrail(hiker);
  await openPreview(hiker);
  await expect(hiker.getText('0 of 3 free previews left')).toBeVisible();
  await hiker.tapButton('Close');

  await hiker.tapButton('Preview 3D');

  await expect(getPaywallHeading(hiker)).toBeVisible();
});
