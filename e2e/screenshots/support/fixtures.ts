import path from 'node:path';
import { expect, test } from '../../support/fixtures';
import { REPOSITORY_DIRECTORY } from '../../support/stack';
import { listAccessibilityViolations } from './accessibility';
import { listTruncatedMessages } from './truncation';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const RENDER_DELAY_MS = 500;

export { expect, test };

/** The mountain to show: a real one when there is real data. */
export const MOUNTAIN_NAME = process.env.DATA_DIRECTORY ? 'Bukhansan' : 'Sample Mountain';

async function expectIdle({ page, pendingRequests }) {
  // The server's web pages have no simulator.
  await page.evaluate(() => window.simulator?.waitForFileOperations());
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.evaluate(() =>
    Promise.allSettled([...document.images].map((image) => image.decode())),
  );
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
  expect(await page.locator('[data-loading]:visible').count()).toBe(0);
  expect(pendingRequests.size).toBe(0);
}

/** Waits for maps and images, writes `screenshots/<variant>/<name>.png` and checks the screen. */
export async function captureScreen(phone, name) {
  // A response often starts further requests, so the screen must be idle twice in a row.
  await expect(async () => {
    await expectIdle(phone);
    await expectIdle(phone);
  }).toPass({ timeout: 60_000, intervals: [100] });
  const variantName = test.info().project.name;
  await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
  expect.soft(await listAccessibilityViolations(phone.page), name).toEqual([]);
  expect.soft(await listTruncatedMessages(phone.page), name).toEqual([]);
}
