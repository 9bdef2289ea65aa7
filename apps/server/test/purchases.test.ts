import { Status } from '@apple/app-store-server-library';
import { receiveStoreNotificationEndpoint, submitPurchaseEndpoint } from '@hiking/api/purchases';
import { deleteAccountEndpoint, getProfileEndpoint } from '@hiking/api/users';
import { DAY_MS } from '@hiking/domain/time';
import { describe, expect, test as baseTest } from 'vitest';
import { createProductionAdapters } from '../src/adapters/production-adapters';
import { DEFAULT_DATABASE_URL, loadConfig } from '../src/config';
import { TEST_PREMIUM_DURATION_MS } from '../src/features/purchases/service';
import { grantPremium } from './support/grant-premium';
import { createCertificateChain, startLocalStores } from './support/local-stores';
import { createTestServer, TEST_ENVIRONMENT } from './support/test-server';

const PERIOD_MS = 30 * DAY_MS;

const test = baseTest.extend({
  stores: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
    async ({}, use) => {
      const stores = await startLocalStores();
      await use(stores);
      await stores.close();
    },
    { scope: 'file' },
  ],
  server: [
    async ({ stores }, use) => {
      const environment = {
        ...TEST_ENVIRONMENT,
        ...stores.environment,
        DATABASE_URL: DEFAULT_DATABASE_URL,
      };
      const { storeGateways } = createProductionAdapters(loadConfig(environment));
      const server = await createTestServer({ storeGateways });
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  hiker: async ({ server }, use) => use(await server.signIn()),
  expiresAt: ({ server }, use) => use(server.clock.getTimeMs() + PERIOD_MS),

  apple: ({ stores: { appStore }, server, hiker, expiresAt }, use) =>
    use({
      addSubscription: (fields) =>
        appStore.addSubscription({
          appAccountToken: hiker.user.id,
          expiresDate: expiresAt,
          ...fields,
        }),
      submitPurchase: (subscription, { api = hiker.api, chain } = {}) =>
        submitReceipt(api, 'apple', appStore.signReceipt(subscription, chain)),
      sendNotification: (subscription, chain) =>
        sendNotification(server, 'apple', appStore.buildNotification(subscription, chain)),
    }),

  google: ({ stores: { googlePlay, environment }, server, hiker, expiresAt }, use) =>
    use({
      addSubscription: (fields) =>
        googlePlay.addSubscription({ accountId: hiker.user.id, expiresAt, ...fields }),
      submitPurchase: ({ purchaseToken }, { api } = hiker) =>
        submitReceipt(api, 'google', purchaseToken),
      sendNotification: (event, secret = environment.GOOGLE_PLAY_NOTIFICATION_SECRET) =>
        sendNotification(server, 'google', googlePlay.buildNotification(event), secret),
    }),
});

function submitReceipt(api, store, receipt) {
  return api.request(submitPurchaseEndpoint, { body: { store, receipt } });
}

function sendNotification({ api }, store, body, secret?) {
  return api.request(receiveStoreNotificationEndpoint, {
    params: { store },
    query: { secret },
    body,
  });
}

const getProfile = ({ api }) => api.request(getProfileEndpoint);

describe('App Store', () => {
  test('grants premium until the expiry time of a receipt', async ({ apple, hiker, expiresAt }) => {
    await apple.submitPurchase(apple.addSubscription());

    expect(await getProfile(hiker)).toMatchObject({ isPremium: true, premiumUntil: expiresAt });
  });

  test.for([
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { bundleId: 'com.example.other' },
    { productId: 'other' },
  ])('refuses a receipt with %j', async (fields, { apple }) => {
    await expect(apple.submitPurchase(apple.addSubscription(fields))).rejects.toHaveProperty(
      'code',
      'purchaseInvalid',
    );
  });

  test('refuses a receipt under another root certificate', async ({ apple }) => {
    const submission = apple.submitPurchase(apple.addSubscription(), {
      chain: await createCertificateChain(),
    });

    await expect(submission).rejects.toHaveProperty('code', 'purchaseInvalid');
  });

  test('refuses a notification under another root certificate', async ({ apple }) => {
    const delivery = apple.sendNotification(
      apple.addSubscription(),
      await createCertificateChain(),
    );

    await expect(delivery).rejects.toHaveProperty('code', 'purchaseInvalid');
  });

  test('extends premium after a renewal notification', async ({ apple, hiker, expiresAt }) => {
    const subscription = apple.addSubscription();
    await apple.submitPurchase(subscription);
    subscription.expiresDate += PERIOD_MS;

    await apple.sendNotification(subscription);

    expect(await getProfile(hiker)).toHaveProperty('premiumUntil', expiresAt + PERIOD_MS);
  });

  test('keeps premium through the billing grace period', async ({ apple, hiker, expiresAt }) => {
    const renewal = { gracePeriodExpiresDate: expiresAt };

    await apple.submitPurchase(
      apple.addSubscription({ status: Status.BILLING_GRACE_PERIOD, expiresDate: 1, renewal }),
    );

    expect(await getProfile(hiker)).toHaveProperty('premiumUntil', expiresAt);
  });

  test('ends premium after a refund notification', async ({ apple, hiker }) => {
    const subscription = apple.addSubscription();
    await apple.submitPurchase(subscription);
    subscription.status = Status.REVOKED;

    await apple.sendNotification(subscription);

    expect(await getProfile(hiker)).toHaveProperty('isPremium', false);
  });

  test('grants nothing for the unexpired receipt of a refunded purchase', async ({ apple }) => {
    const { entitlement } = await apple.submitPurchase(
      apple.addSubscription({ status: Status.REVOKED }),
    );

    expect(entitlement.isPremium).toBe(false);
  });

  test('moves a subscription to the account that bought it again', async ({
    apple,
    hiker,
    server,
  }) => {
    const otherHiker = await server.signIn();
    const subscription = apple.addSubscription();
    await apple.submitPurchase(subscription);
    subscription.appAccountToken = otherHiker.user.id;

    await apple.submitPurchase(subscription, otherHiker);

    expect(await Promise.all([hiker, otherHiker].map(getProfile))).toMatchObject([
      { isPremium: false },
      { isPremium: true },
    ]);
  });
});

describe('Google Play', () => {
  test.for([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('maps state %s to isPremium %s', async ([state, expectedIsPremium], { google }) => {
    const { entitlement } = await google.submitPurchase(google.addSubscription({ state }));

    expect(entitlement.isPremium).toBe(expectedIsPremium);
  });

  test('acknowledges a purchase after a failed attempt', async ({ google, server, stores }) => {
    await server.runPendingJobs();
    const subscription = google.addSubscription();
    await google.submitPurchase(subscription);
    stores.failNextRequest('POST');
    await server.runPendingJobs();
    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');

    await server.runPendingJobs();

    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('grants a purchase that only a notification reports', async ({ google, hiker }) => {
    await google.sendNotification({ subscriptionNotification: google.addSubscription() });

    expect(await getProfile(hiker)).toHaveProperty('isPremium', true);
  });

  test('ends premium after a voided purchase notification', async ({ google, hiker }) => {
    const subscription = google.addSubscription();
    await google.submitPurchase(subscription);
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await google.sendNotification({ voidedPurchaseNotification: subscription });

    expect(await getProfile(hiker)).toHaveProperty('isPremium', false);
  });

  test('accepts a test notification', async ({ google }) => {
    await expect(google.sendNotification({ testNotification: {} })).resolves.toBeUndefined();
  });

  test('refuses a notification with a wrong secret', async ({ google }) => {
    await expect(google.sendNotification({}, 'wrong')).rejects.toHaveProperty('code', 'forbidden');
  });

  test.for(['unknown-token', '..', 'a/b'])(
    'refuses the token %s',
    async (purchaseToken, { google }) => {
      await expect(google.submitPurchase({ purchaseToken })).rejects.toHaveProperty(
        'code',
        'purchaseInvalid',
      );
    },
  );

  test('reports an outage of the store as unavailable', async ({ google, stores }) => {
    stores.failNextRequest('GET');

    await expect(google.submitPurchase(google.addSubscription())).rejects.toHaveProperty(
      'code',
      'unavailable',
    );
  });
});

describe('test purchases', () => {
  test('limits a sandbox purchase to TEST_PREMIUM_DURATION_MS', async ({ apple, server }) => {
    const subscription = apple.addSubscription({ environment: 'Sandbox' });

    const { entitlement } = await apple.submitPurchase(subscription);

    expect(entitlement.premiumUntil).toBe(server.clock.getTimeMs() + TEST_PREMIUM_DURATION_MS);
  });

  test('limits a Play test purchase to TEST_PREMIUM_DURATION_MS', async ({ google, server }) => {
    const subscription = google.addSubscription();
    subscription.testPurchase = {};

    const { entitlement } = await google.submitPurchase(subscription);

    expect(entitlement.premiumUntil).toBe(server.clock.getTimeMs() + TEST_PREMIUM_DURATION_MS);
  });

  test.for([
    ['Sandbox', false],
    ['Production', true],
  ])(
    'maps a %s purchase after that period to isPremium %s',
    async ([environment, expectedIsPremium], { apple, server }) => {
      await apple.submitPurchase(apple.addSubscription({ environment: 'Sandbox' }));
      server.clock.advanceTime(TEST_PREMIUM_DURATION_MS);

      const { entitlement } = await apple.submitPurchase(apple.addSubscription({ environment }));

      expect(entitlement.isPremium).toBe(expectedIsPremium);
    },
  );
});

describe('ownership', () => {
  test('refuses the receipt of another user', async ({ apple, server }) => {
    const submission = apple.submitPurchase(apple.addSubscription(), await server.signIn());

    await expect(submission).rejects.toHaveProperty('code', 'conflict');
  });

  test('gives a purchase without an account id to one of its concurrent submitters', async ({
    google,
    server,
  }) => {
    const subscription = google.addSubscription({ accountId: undefined });
    const hikers = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));

    await Promise.allSettled(hikers.map((hiker) => google.submitPurchase(subscription, hiker)));

    const profiles = await Promise.all(hikers.map(getProfile));
    expect(profiles.filter(({ isPremium }) => isPremium)).toHaveLength(1);
  });

  test('restores the purchase of a deleted account to a new one', async ({
    apple,
    hiker,
    server,
  }) => {
    const subscription = apple.addSubscription();
    await apple.submitPurchase(subscription);
    await hiker.api.request(deleteAccountEndpoint);

    const { entitlement } = await apple.submitPurchase(subscription, await server.signIn());

    expect(entitlement.isPremium).toBe(true);
  });

  test.for(['apple', 'google'])(
    'refuses a receipt of the fake store as %s',
    async (store, { hiker, expiresAt }) => {
      await expect(grantPremium(hiker.api, expiresAt, { store })).rejects.toHaveProperty(
        'code',
        'purchaseInvalid',
      );
    },
  );
});

describe('without notifications', () => {
  test('ends premium at the expiry time', async ({ apple, hiker, server }) => {
    await apple.submitPurchase(apple.addSubscription());

    server.clock.advanceTime(PERIOD_MS);

    expect(await getProfile(hiker)).toHaveProperty('isPremium', false);
  });

  test.for([
    ['a renewal at the expiry time', { expiresDate: Date.UTC(2030, 0) }, PERIOD_MS, true],
    ['a refund after a day', { status: Status.REVOKED }, DAY_MS, false],
  ])('finds %s', async ([, changes, delayMs, expectedIsPremium], { apple, hiker, server }) => {
    const subscription = apple.addSubscription();
    await apple.submitPurchase(subscription);
    Object.assign(subscription, changes);
    server.clock.advanceTime(delayMs);

    await server.services.memberships.reconcilePurchases();
    await server.runPendingJobs();

    expect(await getProfile(hiker)).toHaveProperty('isPremium', expectedIsPremium);
  });
});
