import path from 'node:path';
import { expect, test } from '../../support/fixtures';
import { REPOSITORY_DIRECTORY } from '../../support/stack';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const RENDER_DELAY_MS = 500;

export { expect, test };

/** The mountain to show: a real one when there is real data. */
export const MOUNTAIN_NAME = process.env.DATA_DIRECTORY ? 'Bukhansan' : 'Sample Mountain';

/** Waits for maps and images, then writes `screenshots/<variant>/<name>.png`. */
export async function captureScreen(phone, name) {
  await expect(async () => {
    await phone.page.waitForTimeout(RENDER_DELAY_MS);
    expect(phone.pendingRequests.size).toBe(0);
    expect(await phone.page.locator('[data-loading]:visible').count()).toBe(0);
  }).toPass({ timeout: 60_000 });
  await phone.page.waitForTimeout(RENDER_DELAY_MS);
  const variantName = test.info().project.name;
  await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
}
