import { openTrail } from '../support/catalog';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';

test('fallback map', async ({ hiker }) => {
  const { page } = hiker;
  await hiker.runInSimulator(({ map }) => (map.isStalled = true));
  await openTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await page.getByTestId('fallback-map').filter({ visible: true }).waitFor();
  await captureScreen(hiker, 'map-fallback');

  await hiker.setOnline(false);
  await page.mouse.move(60, 140);
  await page.mouse.down();
  await page.mouse.move(260, 180, { steps: 8 });
  await page.mouse.up();
  await captureScreen(hiker, 'map-fallback-offline');
});
