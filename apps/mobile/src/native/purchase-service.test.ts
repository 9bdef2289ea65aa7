import { APP_ID, PREMIUM_PRODUCT_ID } from '@hiking/api/purchases';
import { resetNativeEnvironment, setPlatform } from '../../test/native-environment';
import { NativePurchaseService } from './purchase-service';

// Only the native object is replaced, so the JavaScript of react-native-iap runs.
const mockStore = {
  addPurchaseErrorListener: (listener) => (mockStore.emitError = listener),
  addPurchaseUpdatedListener: (listener) => (mockStore.emitPurchase = listener),
  removePurchaseErrorListener: () => {},
  deepLinkToSubscriptionsAndroid: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  requestPurchase: jest.fn(),
  syncIOS: jest.fn(),
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockStore },
}));

const PRODUCT = { id: PREMIUM_PRODUCT_ID, title: 'Premium', description: '', type: 'subs' };
const MONTHLY_PHASE = { billingPeriod: 'P1M', formattedPrice: '₩4,900' };
const TRIAL_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free' };

const ANDROID_PRODUCT = {
  ...PRODUCT,
  platform: 'android',
  subscriptionOffers: JSON.stringify([
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, MONTHLY_PHASE] },
    },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [MONTHLY_PHASE] } },
  ]),
};

const IOS_PRODUCT = {
  ...PRODUCT,
  platform: 'ios',
  displayPrice: '¥600',
  subscriptionPeriodUnitIOS: 'month',
  subscriptionPeriodNumberIOS: 1,
};

const PURCHASE = {
  id: 'order-a',
  productId: PREMIUM_PRODUCT_ID,
  purchaseToken: 'token-a',
  purchaseState: 'purchased',
  store: 'google',
  transactionDate: 1,
  quantity: 1,
  isAutoRenewing: true,
};

beforeEach(() => {
  resetNativeEnvironment();
  mockStore.initConnection.mockResolvedValue(true);
  mockStore.fetchProducts.mockResolvedValue([ANDROID_PRODUCT]);
});

function requestPurchase(emitResult) {
  mockStore.requestPurchase.mockImplementation(async () => emitResult());
  return new NativePurchaseService().requestPurchase('user-a');
}

test('reads the price and period of the Play base plan', async () => {
  expect(await new NativePurchaseService().fetchOffer()).toMatchObject({
    displayPrice: '₩4,900',
    periodUnit: 'month',
    periodCount: 1,
  });
});

test('buys the base plan for the account', async () => {
  await requestPurchase(() => mockStore.emitPurchase(PURCHASE));

  expect(mockStore.requestPurchase.mock.lastCall[0].google).toMatchObject({
    obfuscatedAccountId: 'user-a',
    subscriptionOffers: [{ sku: PREMIUM_PRODUCT_ID, offerToken: 'base' }],
  });
});

test.each([
  ['purchased', false],
  ['pending', true],
])('maps purchaseState %s to isPending %s', async (purchaseState, isPending) => {
  const result = await requestPurchase(() =>
    mockStore.emitPurchase({ ...PURCHASE, purchaseState }),
  );

  expect(result).toMatchObject({ receipt: 'token-a', isPending });
});

test.each([
  ['user-cancelled', 'canceled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['duplicate-purchase', 'alreadyOwned'],
])('maps the error %s to %s', async (code, expectedResult) => {
  expect(await requestPurchase(() => mockStore.emitError({ code, message: code }))).toBe(
    expectedResult,
  );
});

test('rejects for any other error', async () => {
  const request = requestPurchase(() =>
    mockStore.emitError({ code: 'network-error', message: '' }),
  );

  await expect(request).rejects.toThrow('network-error');
});

test('connects again after a failed connection', async () => {
  const purchaseService = new NativePurchaseService();
  mockStore.initConnection.mockResolvedValueOnce(false);
  await expect(purchaseService.fetchOffer()).rejects.toThrow('initConnection');

  expect(await purchaseService.fetchOffer()).toHaveProperty('displayPrice', '₩4,900');
});

test('rejects when the store lacks the product', async () => {
  mockStore.fetchProducts.mockResolvedValue([]);

  await expect(new NativePurchaseService().fetchOffer()).rejects.toThrow('lacks product');
});

test('lists no purchase of another product', async () => {
  mockStore.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other' }]);

  expect(await new NativePurchaseService().listPurchases()).toEqual([]);
});

test('acknowledges a purchase without consuming it', async () => {
  mockStore.finishTransaction.mockResolvedValue(true);
  const purchase = await requestPurchase(() => mockStore.emitPurchase(PURCHASE));

  await purchase.finishPurchase();

  expect(mockStore.finishTransaction).toHaveBeenCalledWith({
    android: { purchaseToken: 'token-a', isConsumable: false },
  });
});

test('opens the Play page of the subscription', async () => {
  await new NativePurchaseService().openManagement();

  expect(mockStore.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
    skuAndroid: PREMIUM_PRODUCT_ID,
    packageNameAndroid: APP_ID,
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
    mockStore.fetchProducts.mockResolvedValue([IOS_PRODUCT]);
  });

  test('reads the price and period of the App Store product', async () => {
    expect(await new NativePurchaseService().fetchOffer()).toEqual({
      displayPrice: '¥600',
      periodUnit: 'month',
      periodCount: 1,
    });
  });

  test('buys the product for the account', async () => {
    await requestPurchase(() =>
      mockStore.emitPurchase({ ...PURCHASE, store: 'apple', transactionId: '1' }),
    );

    expect(mockStore.requestPurchase.mock.lastCall[0].apple).toMatchObject({
      sku: PREMIUM_PRODUCT_ID,
      appAccountToken: 'user-a',
    });
  });

  test('maps a dismissed App Store sign-in to a canceled restore', async () => {
    mockStore.syncIOS.mockRejectedValue(
      new Error('{"code":"user-cancelled","message":"Canceled"}'),
    );

    expect(await new NativePurchaseService().restorePurchases()).toBe('canceled');
  });
});
