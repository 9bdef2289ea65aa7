import { expect, test as baseTest } from '@playwright/test';
import { createAccount } from './account';
import { launchPhone } from './phone';

export { expect };

export const test = baseTest.extend({
  /** Defaults for each phone: `language`, `colorScheme`, `viewport` and `permissions`. */
  phoneOptions: [{}, { option: true }],

  /** Launches a phone, which is signed in when given an `account`. An uncaught error fails the test. */
  async createPhone({ browser, phoneOptions }, use, testInfo) {
    const phones = [];
    await use(async (options) => {
      const phone = await launchPhone(browser, { ...phoneOptions, ...options });
      phones.push(phone);
      return phone;
    });

    for (const [phoneIndex, { page }] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${phoneIndex}.png`) });
      }
      await page.context().close();
    }
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },

  /** Launches a phone that is signed in to a new account, with every permission granted. */
  async createHiker({ createPhone, phoneOptions }, use) {
    await use(async (options) =>
      createPhone({ account: await createAccount({ ...phoneOptions, ...options }), ...options }),
    );
  },

  async hiker({ createHiker }, use) {
    await use(await createHiker());
  },
});
