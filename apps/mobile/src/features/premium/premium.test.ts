import { ApiError } from '@hiking/api/errors';
import { submitPurchaseEndpoint } from '@hiking/api/purchases';
import {
  addOfflineUseEndpoint,
  consumeUseEndpoint,
  getQuotaStatusEndpoint,
} from '@hiking/api/quotas';
import { UNUSED_BALANCE } from '@hiking/domain/quota';
import { DAY_MS } from '@hiking/domain/time';
import { waitFor } from '@testing-library/react-native/pure';
import { AccountPhone } from '../../../test/account-phone';
import { buildUser } from '../../../test/test-session';

const SERVER_TIME_MS = Date.UTC(2026, 9, 10);
const OCTOBER = { periodStart: '2026-10-01', resetsAt: Date.parse('2026-11-01T00:00:00+09:00') };
const PREMIUM = { isPremium: true, premiumUntil: SERVER_TIME_MS + DAY_MS };
const ONE_USE_LEFT = {
  entitlement: { isPremium: false, premiumUntil: null },
  balances: {
    plant: UNUSED_BALANCE,
    preview3d: { count: 2, period: OCTOBER },
    ar: { count: 2, period: null },
  },
  serverTime: SERVER_TIME_MS,
};

let phone;

beforeEach(() => {
  phone = new AccountPhone();
});

describe('quotas', () => {
  const consumeUse = (feature) => phone.account.quotas.consumeUse(feature);

  async function goOfflineWithOneUseLeft() {
    phone.server.setHandler(getQuotaStatusEndpoint, () => ONE_USE_LEFT);
    await phone.signIn();
    await phone.account.quotas.refreshStatus();
    phone.setOnline(false);
  }

  test('returns false for quotaExceeded', async () => {
    phone.server.setHandler(
      consumeUseEndpoint,
      () => new ApiError('quotaExceeded', 'At the limit'),
    );
    await phone.signIn();

    expect(await consumeUse('ar')).toBe(false);
  });

  test('counts concurrent offline uses against the last known balance', async () => {
    await goOfflineWithOneUseLeft();

    expect(await Promise.all([consumeUse('ar'), consumeUse('ar')])).toEqual([true, false]);
  });

  test('keeps the balance and the offline uses after a restart', async () => {
    await goOfflineWithOneUseLeft();
    await consumeUse('preview3d');

    await phone.launchApp();

    expect(await consumeUse('preview3d')).toBe(false);
  });

  test('sends an offline use after a reconnection', async () => {
    phone.server.setHandler(addOfflineUseEndpoint, () => ONE_USE_LEFT);
    await goOfflineWithOneUseLeft();
    await consumeUse('preview3d');

    phone.setOnline(true);

    await waitFor(() =>
      expect(phone.server.getRequests(addOfflineUseEndpoint)).toMatchObject([
        { body: { feature: 'preview3d', periodStart: '2026-10-01' } },
      ]),
    );
  });

  test('starts a new month offline', async () => {
    await goOfflineWithOneUseLeft();
    await consumeUse('preview3d');

    phone.services.clock.timeMs = OCTOBER.resetsAt;

    expect(phone.account.quotas.getRemainingCount('preview3d')).toBe(3);
  });

  test('keeps the month of the server on a phone whose clock is a year ahead', async () => {
    phone.services.clock.advanceTime(365 * DAY_MS);

    await goOfflineWithOneUseLeft();

    expect(phone.account.quotas.getRemainingCount('preview3d')).toBe(1);
  });

  test('keeps the last known entitlement offline after its expiry time', async () => {
    await phone.signIn({ user: buildUser(PREMIUM) });

    phone.services.clock.advanceTime(2 * DAY_MS);

    expect(await Promise.all(['ar', 'ar', 'ar', 'ar'].map(consumeUse))).not.toContain(false);
  });
});

describe('purchases', () => {
  const acceptReceipt = () => ({ entitlement: PREMIUM, subscription: null });
  const buySubscription = () => phone.account.purchases.buySubscription();

  beforeEach(async () => {
    phone.server.setHandler(submitPurchaseEndpoint, acceptReceipt);
    await phone.signIn();
  });

  test('sends a receipt once and finishes its purchase', async () => {
    await buySubscription();

    const sentReceipts = phone.server
      .getRequests(submitPurchaseEndpoint)
      .map(({ body }) => body.receipt);
    expect(sentReceipts).toHaveLength(1);
    expect([...phone.services.purchaseService.finishedReceipts]).toEqual(sentReceipts);
  });

  test.each(['canceled', 'pending', 'failed'])(
    'grants nothing for a %s purchase',
    async (nextOutcome) => {
      phone.services.purchaseService.store.setState({ nextOutcome });

      expect(await buySubscription()).toBe(nextOutcome);
      expect(phone.session.user.isPremium).toBe(false);
    },
  );

  test.each([
    ['unavailable', 'unconfirmed'],
    ['conflict', 'otherAccount'],
    ['purchaseInvalid', 'refused'],
  ])('leaves a purchase unfinished after the error %s', async (errorCode, expectedOutcome) => {
    phone.server.setHandler(submitPurchaseEndpoint, () => new ApiError(errorCode, 'Refused'));

    expect(await buySubscription()).toBe(expectedOutcome);
    expect(phone.services.purchaseService.finishedReceipts.size).toBe(0);
  });

  test('activates an unconfirmed purchase at the next launch', async () => {
    phone.server.isReachable = false;
    await buySubscription();
    phone.server.isReachable = true;

    await phone.launchApp();

    await waitFor(() => expect(phone.session.user).toMatchObject(PREMIUM));
  });

  test('activates a pending purchase when the store approves it', async () => {
    await phone.services.purchaseService.grantSubscription();

    await waitFor(() => expect(phone.session.user).toMatchObject(PREMIUM));
  });

  test('reports a restore that finds no purchase', async () => {
    expect(await phone.account.purchases.restorePurchases()).toBe('notFound');
  });
});
