import { Linking, Platform } from 'react-native';
import * as iap from 'react-native-iap';
import { PRO_PRODUCT_IDS } from '../proProducts';
import { StoreBilling } from './billing.service';

jest.mock('react-native-iap', () => ({
  ErrorCode: {
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  deepLinkToSubscriptionsIOS: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const library = jest.mocked(iap);
const { monthly: MONTHLY_ID, yearly: YEARLY_ID } = PRO_PRODUCT_IDS;
const PURCHASE = { id: 'order-1', productId: YEARLY_ID, store: 'apple', receipt: 'token-1' };

function buildStorePurchase(fields: Partial<iap.PurchaseAndroid> = {}) {
  return {
    id: 'order-1',
    productId: YEARLY_ID,
    purchaseState: 'purchased',
    purchaseToken: 'token-1',
    ...fields,
  } as iap.Purchase;
}

function buildSubscription(id: string, price: number, subscriptionOffers: object[] = []) {
  const fields = { id, type: 'subs', price, displayPrice: `${price} zł`, currency: 'PLN' };
  return { ...fields, subscriptionOffers } as iap.ProductSubscription;
}

function buildPlayOffer(offerTokenAndroid: string, price: number, phaseCount: number) {
  const pricingPhasesAndroid = { pricingPhaseList: new Array(phaseCount).fill({}) };
  return { offerTokenAndroid, price, displayPrice: `${price} zł`, pricingPhasesAndroid };
}

function emitPurchase(purchase: iap.Purchase) {
  library.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
}

function emitError(code: string) {
  library.purchaseErrorListener.mock.lastCall?.[0]({ code: code as iap.ErrorCode, message: code });
}

function answerPurchaseRequest(emitEvent: () => void) {
  library.requestPurchase.mockImplementation(async () => {
    emitEvent();
    return [];
  });
}

let billing: StoreBilling;

beforeEach(() => {
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach(mock => mock.mockReset());
  Platform.OS = 'ios';
  library.initConnection.mockResolvedValue(true);
  library.getAvailablePurchases.mockResolvedValue([]);
  library.fetchProducts.mockResolvedValue([
    buildSubscription(YEARLY_ID, 89.99),
    buildSubscription(MONTHLY_ID, 12.99),
  ]);
  answerPurchaseRequest(() => emitPurchase(buildStorePurchase()));
  billing = new StoreBilling();
});

test('lists both plans with the store’s prices', async () => {
  expect(await billing.products()).toEqual([
    { id: MONTHLY_ID, period: 'monthly', displayPrice: '12.99 zł', price: 12.99, currency: 'PLN' },
    { id: YEARLY_ID, period: 'yearly', displayPrice: '89.99 zł', price: 89.99, currency: 'PLN' },
  ]);
});

test('connects again after a failed connection', async () => {
  library.initConnection.mockResolvedValueOnce(false);

  await expect(billing.products()).rejects.toThrow('unavailable');
  expect(await billing.products()).toHaveLength(2);
});

test('a purchase carries the account identifier and stays unfinished', async () => {
  const outcome = await billing.purchase(YEARLY_ID, 'account-1');

  expect(outcome).toEqual({ status: 'purchased', purchase: PURCHASE });
  expect(library.requestPurchase.mock.lastCall?.[0].request).toEqual({
    apple: { sku: YEARLY_ID, appAccountToken: 'account-1' },
    google: { skus: [YEARLY_ID], obfuscatedAccountId: 'account-1', subscriptionOffers: [] },
  });
  expect(library.finishTransaction).not.toHaveBeenCalled();
});

test('finishes a purchase as a non-consumable', async () => {
  await billing.purchase(YEARLY_ID, 'account-1');
  await billing.finish({ ...PURCHASE, store: 'apple' });

  expect(library.finishTransaction.mock.calls).toEqual([
    [{ purchase: buildStorePurchase(), isConsumable: false }],
  ]);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('the error event %s gives the outcome %s', async (code, status) => {
  answerPurchaseRequest(() => emitError(code));

  expect(await billing.purchase(YEARLY_ID, 'account-1')).toEqual({ status });
});

test('any other error event rejects the purchase', async () => {
  answerPurchaseRequest(() => emitError('network-error'));

  await expect(billing.purchase(YEARLY_ID, 'account-1')).rejects.toMatchObject({
    code: 'network-error',
  });
});

test('a subscriber gets the existing purchase instead of a second charge', async () => {
  library.getAvailablePurchases.mockResolvedValue([buildStorePurchase()]);

  const outcome = await billing.purchase(MONTHLY_ID, 'account-1');

  expect(outcome).toEqual({ status: 'purchased', purchase: PURCHASE });
  expect(library.requestPurchase).not.toHaveBeenCalled();
});

test('a pending purchase reaches subscribers once it is paid', async () => {
  const listener = jest.fn();
  billing.subscribeToPurchases(listener);
  answerPurchaseRequest(() => emitPurchase(buildStorePurchase({ purchaseState: 'pending' })));

  expect(await billing.purchase(YEARLY_ID, 'account-1')).toEqual({ status: 'pending' });
  emitPurchase(buildStorePurchase());

  expect(listener.mock.calls).toEqual([[PURCHASE]]);
});

test('restores only Pro purchases, also when the password prompt is declined', async () => {
  library.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });
  library.getAvailablePurchases.mockResolvedValue([
    buildStorePurchase(),
    buildStorePurchase({ id: 'order-2', productId: 'another.product' }),
  ]);

  expect(await billing.restore()).toEqual([PURCHASE]);
});

test('unfinished purchases on iOS are the pending transactions', async () => {
  library.getPendingTransactionsIOS.mockResolvedValue([buildStorePurchase() as iap.PurchaseIOS]);

  expect(await billing.getUnfinishedPurchases()).toEqual([PURCHASE]);
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    const offers = [buildPlayOffer('trial', 0, 2), buildPlayOffer('base', 89.99, 1)];
    library.fetchProducts.mockResolvedValue([buildSubscription(YEARLY_ID, 0, offers)]);
  });

  test('shows and buys the base plan, not a promotion', async () => {
    const [product] = await billing.products();
    await billing.purchase(YEARLY_ID, 'account-1');

    expect(product?.displayPrice).toBe('89.99 zł');
    expect(library.requestPurchase.mock.lastCall?.[0].request.google).toMatchObject({
      subscriptionOffers: [{ sku: YEARLY_ID, offerToken: 'base' }],
    });
  });

  test('unfinished purchases are the unacknowledged ones', async () => {
    library.getAvailablePurchases.mockResolvedValue([
      buildStorePurchase({ isAcknowledgedAndroid: false }),
      buildStorePurchase({ id: 'order-2', isAcknowledgedAndroid: true }),
    ]);

    expect(await billing.getUnfinishedPurchases()).toEqual([{ ...PURCHASE, store: 'google' }]);
  });

  test('subscription management opens in Google Play', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

    await billing.openManagement();

    expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });
});
