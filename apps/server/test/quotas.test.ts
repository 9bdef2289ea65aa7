import { randomUUID } from 'node:crypto';
import {
  addOfflineUseEndpoint,
  consumeUseEndpoint,
  getQuotaStatusEndpoint,
} from '@hiking/api/quotas';
import { getProfileEndpoint, updateProfileEndpoint } from '@hiking/api/users';
import { DAY_MS } from '@hiking/domain/time';
import { expect } from 'vitest';
import { RESERVATION_TTL_MS } from '../src/features/quotas/service';
import { test as serverTest } from './support/fixtures';
import { grantPremium } from './support/grant-premium';

async function signInHiker(server) {
  const { api, user } = await server.signIn();
  return {
    api,
    getBalance: async (feature) => (await api.request(getQuotaStatusEndpoint)).balances[feature],
    consumeUse: (feature, useId = randomUUID()) =>
      api.request(consumeUseEndpoint, { body: { feature, useId } }),
    addOfflineUse: (feature, periodStart = null, useId = randomUUID()) =>
      api.request(addOfflineUseEndpoint, { body: { feature, periodStart, useId } }),
    runScan: (operation = async () => {}) =>
      server.services.quotas.runWithQuota(
        { userId: user.id, feature: 'plant', useId: randomUUID() },
        operation,
      ),
  };
}

const test = serverTest.extend({
  async hiker({ sharedServer }, use) {
    sharedServer.clock.setTime(Date.parse('2026-10-17T23:00:00+09:00'));
    await use(await signInHiker(sharedServer));
  },
});

/** Returns the number of concurrent calls that succeeded. */
async function countSuccesses(callCount, runCall) {
  const results = await Promise.allSettled(Array.from({ length: callCount }, () => runCall()));
  return results.filter(({ status }) => status === 'fulfilled').length;
}

test.for(['preview3d', 'ar'])('refuses the fourth use of %s', async (feature, { hiker }) => {
  await countSuccesses(3, () => hiker.consumeUse(feature));

  await expect(hiker.consumeUse(feature)).rejects.toHaveProperty('code', 'quotaExceeded');
});

test('runs 3 of 20 concurrent operations', async ({ hiker }) => {
  expect(await countSuccesses(20, hiker.runScan)).toBe(3);
});

test('does not count a failed operation', async ({ hiker }) => {
  await countSuccesses(3, () => hiker.runScan(() => Promise.reject(new Error('No match'))));

  expect(await countSuccesses(3, hiker.runScan)).toBe(3);
});

test('frees the reservations of operations that never end', async ({ hiker, sharedServer }) => {
  const startStalledScan = () =>
    new Promise((resolve) => hiker.runScan(() => new Promise(() => resolve())));
  await countSuccesses(3, startStalledScan);

  sharedServer.clock.advanceTime(RESERVATION_TTL_MS);

  expect(await countSuccesses(3, hiker.runScan)).toBe(3);
});

test('counts concurrent requests with one useId once', async ({ hiker }) => {
  const useId = randomUUID();

  const successCount = await countSuccesses(6, () => hiker.consumeUse('ar', useId));

  expect(successCount).toBe(6);
  expect(await hiker.api.request(getProfileEndpoint)).toHaveProperty('arTriesUsed', 1);
});

test('counts the useId of another user as a new use', async ({ hiker, sharedServer }) => {
  const useId = randomUUID();
  await (await signInHiker(sharedServer)).consumeUse('ar', useId);

  await hiker.consumeUse('ar', useId);

  expect(await hiker.getBalance('ar')).toHaveProperty('count', 1);
});

test('resets scans at midnight in the time zone of the account', async ({
  hiker,
  sharedServer,
}) => {
  await countSuccesses(3, hiker.runScan);

  sharedServer.clock.setTime(Date.parse('2026-10-18T00:00:00+09:00'));

  expect(await countSuccesses(4, hiker.runScan)).toBe(3);
});

test('gives no scan for a change to a time zone where it is tomorrow', async ({ hiker }) => {
  await countSuccesses(3, hiker.runScan);

  await hiker.api.request(updateProfileEndpoint, { body: { timeZone: 'Pacific/Auckland' } });

  await expect(hiker.runScan()).rejects.toHaveProperty('code', 'quotaExceeded');
});

test('does not limit a premium member', async ({ hiker, sharedServer }) => {
  await grantPremium(hiker.api, sharedServer.clock.getTimeMs() + DAY_MS);

  expect(await countSuccesses(5, hiker.runScan)).toBe(5);
});

test('leaves the free uses intact when premium expires', async ({ hiker, sharedServer }) => {
  await grantPremium(hiker.api, sharedServer.clock.getTimeMs() + DAY_MS);
  await hiker.consumeUse('ar');

  sharedServer.clock.advanceTime(DAY_MS);

  expect(await countSuccesses(5, () => hiker.consumeUse('ar'))).toBe(3);
});

test('adds offline uses above the limit', async ({ hiker }) => {
  await countSuccesses(4, () => hiker.addOfflineUse('ar'));

  expect(await hiker.getBalance('ar')).toHaveProperty('count', 4);
});

test('does not count again offline a use whose response was lost', async ({ hiker }) => {
  const useId = randomUUID();
  await hiker.consumeUse('ar', useId);

  await hiker.addOfflineUse('ar', null, useId);

  expect(await hiker.getBalance('ar')).toHaveProperty('count', 1);
});

test.for([
  ['2026-09-01', 0],
  ['2026-10-01', 1],
  ['2026-11-01', 1],
])(
  'counts an offline preview of period %s as %i in October',
  async ([periodStart, expectedCount], { hiker }) => {
    await hiker.addOfflineUse('preview3d', periodStart);

    expect(await hiker.getBalance('preview3d')).toHaveProperty('count', expectedCount);
  },
);
