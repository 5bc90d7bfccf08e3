import { Linking, Platform } from 'react-native';
import * as iap from 'react-native-iap';
import type { Billing, BillingProduct, Purchase, PurchaseOutcome } from '../platform';
import { PRO_PRODUCT_IDS } from '../proProducts';

const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const PERIODS = ['monthly', 'yearly'] as const;
const PRODUCT_IDS: string[] = Object.values(PRO_PRODUCT_IDS);

/** The store reports the result of `requestPurchase` through events, not through its promise. */
interface PurchaseRequest {
  productId: string;
  resolve(purchase: iap.Purchase): void;
  reject(error: unknown): void;
}

async function fetchSubscriptions(): Promise<iap.ProductSubscription[]> {
  const products: iap.ProductOrSubscription[] =
    (await iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' })) ?? [];
  return products.filter(product => product.type === 'subs');
}

/** Google Play lists promotions beside the base plan, which alone has a single pricing phase. */
function findBasePlan(subscription?: iap.ProductSubscription): iap.SubscriptionOffer | undefined {
  return subscription?.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

async function fetchBillingProducts(): Promise<BillingProduct[]> {
  const subscriptions = await fetchSubscriptions();
  return PERIODS.flatMap(period => {
    const subscription = subscriptions.find(({ id }) => id === PRO_PRODUCT_IDS[period]);
    if (!subscription) {
      return [];
    }
    const { displayPrice, price } = findBasePlan(subscription) ?? subscription;
    const { id, currency } = subscription;
    return typeof price === 'number' ? [{ id, period, displayPrice, price, currency }] : [];
  });
}

async function openPurchaseSheet(sku: string, accountId: string): Promise<void> {
  const subscriptions = await fetchSubscriptions();
  const offerToken = findBasePlan(subscriptions.find(({ id }) => id === sku))?.offerTokenAndroid;
  await iap.requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: accountId },
      google: {
        skus: [sku],
        obfuscatedAccountId: accountId,
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
      },
    },
  });
}

function hasCode(error: unknown, ...codes: iap.ErrorCode[]): boolean {
  return codes.some(code => (error as Partial<iap.PurchaseError> | undefined)?.code === code);
}

/** Rethrows `error` unless it is an ordinary end of a purchase. */
function getErrorOutcome(error: unknown): PurchaseOutcome {
  if (hasCode(error, iap.ErrorCode.UserCancelled)) {
    return { status: 'cancelled' };
  }
  if (hasCode(error, iap.ErrorCode.DeferredPayment, iap.ErrorCode.Pending)) {
    return { status: 'pending' };
  }
  throw error;
}

function isUnacknowledged(purchase: iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid;
}

export class StoreBilling implements Billing {
  private connection: Promise<void> | null = null;
  private activeRequest: PurchaseRequest | null = null;
  private readonly listeners = new Set<(purchase: Purchase) => void>();
  /** `finishTransaction` takes the library's own purchase object. */
  private readonly storePurchases = new Map<string, iap.Purchase>();

  async products(): Promise<BillingProduct[]> {
    await this.connect();
    return fetchBillingProducts();
  }

  async purchase(productId: string, accountId: string): Promise<PurchaseOutcome> {
    await this.connect();
    // Google Play would sell the other plan beside one that the server has yet to confirm.
    const [ownedPurchase] = this.collectPaidPurchases(await iap.getAvailablePurchases());
    if (ownedPurchase) {
      return { status: 'purchased', purchase: ownedPurchase };
    }
    try {
      const result = await new Promise<iap.Purchase>((resolve, reject) => {
        this.activeRequest = { productId, resolve, reject };
        openPurchaseSheet(productId, accountId).catch(reject);
      });
      const [purchase] = this.collectPaidPurchases([result]);
      return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
    } catch (error) {
      return getErrorOutcome(error);
    } finally {
      this.activeRequest = null;
    }
  }

  async restore(): Promise<Purchase[]> {
    await this.connect();
    try {
      await iap.restorePurchases();
    } catch (error) {
      // Declining the App Store's password prompt leaves the purchases known to the device.
      if (!hasCode(error, iap.ErrorCode.UserCancelled)) {
        throw error;
      }
    }
    return this.collectPaidPurchases(await iap.getAvailablePurchases());
  }

  async finish({ id }: Purchase): Promise<void> {
    const purchase = this.storePurchases.get(id);
    if (purchase) {
      await iap.finishTransaction({ purchase, isConsumable: false });
      this.storePurchases.delete(id);
    }
  }

  async getUnfinishedPurchases(): Promise<Purchase[]> {
    await this.connect();
    return this.collectPaidPurchases(
      Platform.OS === 'ios'
        ? await iap.getPendingTransactionsIOS()
        : (await iap.getAvailablePurchases()).filter(isUnacknowledged),
    );
  }

  subscribeToPurchases(listener: (purchase: Purchase) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  async openManagement(): Promise<void> {
    // The library's Android deep link needs a product, which another device's purchase lacks.
    if (Platform.OS === 'android') {
      await Linking.openURL(PLAY_SUBSCRIPTIONS_URL);
      return;
    }
    await this.connect();
    await iap.deepLinkToSubscriptionsIOS();
  }

  private connect(): Promise<void> {
    this.connection ??= this.openConnection().catch(error => {
      this.connection = null;
      throw error;
    });
    return this.connection;
  }

  private async openConnection(): Promise<void> {
    if (!(await iap.initConnection())) {
      throw new Error('initConnection returned false: the app store is unavailable');
    }
    iap.purchaseUpdatedListener(purchase => this.handlePurchaseUpdate(purchase));
    iap.purchaseErrorListener(error => this.activeRequest?.reject(error));
  }

  private handlePurchaseUpdate(update: iap.Purchase): void {
    if (update.productId === this.activeRequest?.productId) {
      this.activeRequest.resolve(update);
      return;
    }
    for (const purchase of this.collectPaidPurchases([update])) {
      this.listeners.forEach(listener => listener(purchase));
    }
  }

  private collectPaidPurchases(storePurchases: iap.Purchase[]): Purchase[] {
    const store = Platform.OS === 'ios' ? 'apple' : 'google';
    const purchases: Purchase[] = [];
    for (const storePurchase of storePurchases) {
      const { id, productId, purchaseState, purchaseToken } = storePurchase;
      if (purchaseState === 'purchased' && purchaseToken && PRODUCT_IDS.includes(productId)) {
        this.storePurchases.set(id, storePurchase);
        purchases.push({ id, productId, store, receipt: purchaseToken });
      }
    }
    return purchases;
  }
}
