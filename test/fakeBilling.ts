import { formatPrice } from '../src/libs/utils/prices';
import { i18n, type Language } from '../src/locales';
import type { Billing, BillingProduct, Purchase } from '../src/services/platform';
import { PRO_PRODUCT_IDS } from '../src/services/proProducts';

const PRICES = { yearly: 89.99, monthly: 12.99 };

/** A real store formats the price for the user's region; the fake follows the app's language. */
export function buildProduct(period: BillingProduct['period']): BillingProduct {
  const price = PRICES[period];
  const displayPrice = formatPrice(price, 'PLN', i18n.language as Language);
  return { id: PRO_PRODUCT_IDS[period], period, displayPrice, price, currency: 'PLN' };
}

export interface FakeBilling extends Billing {
  /** `refused` completes the purchase with a receipt that the server rejects. */
  outcome: 'purchased' | 'refused' | 'pending' | 'cancelled';
  isAvailable: boolean;
  ownedPurchases: Purchase[];
  unfinishedPurchases: Purchase[];
  managementOpenCount: number;
  /** Completes a purchase outside `purchase()`, as the approval of a pending one does. */
  deliverPurchase(productId: string, accountId: string): void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(purchase: Purchase) => void>();

  function requireAvailability(): void {
    if (!billing.isAvailable) {
      throw new Error('The app store is unavailable');
    }
  }

  function recordPurchase(productId: string, accountId: string): Purchase {
    const id = `${accountId}-${billing.ownedPurchases.length + 1}`;
    const purchase: Purchase = {
      id,
      productId,
      store: 'google',
      receipt: billing.outcome === 'refused' ? 'refused' : `fake:${productId}:${id}`,
    };
    billing.ownedPurchases.push(purchase);
    billing.unfinishedPurchases.push(purchase);
    return purchase;
  }

  const billing: FakeBilling = {
    outcome: 'purchased',
    isAvailable: true,
    ownedPurchases: [],
    unfinishedPurchases: [],
    managementOpenCount: 0,
    async products() {
      requireAvailability();
      return [buildProduct('monthly'), buildProduct('yearly')];
    },
    async purchase(productId, accountId) {
      requireAvailability();
      if (billing.outcome === 'pending' || billing.outcome === 'cancelled') {
        return { status: billing.outcome };
      }
      return { status: 'purchased', purchase: recordPurchase(productId, accountId) };
    },
    async restore() {
      requireAvailability();
      return [...billing.ownedPurchases];
    },
    async finish(purchase) {
      requireAvailability();
      billing.unfinishedPurchases = billing.unfinishedPurchases.filter(
        ({ id }) => id !== purchase.id,
      );
    },
    async getUnfinishedPurchases() {
      requireAvailability();
      return [...billing.unfinishedPurchases];
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openManagement() {
      requireAvailability();
      billing.managementOpenCount += 1;
    },
    deliverPurchase(productId, accountId) {
      const purchase = recordPurchase(productId, accountId);
      listeners.forEach(listener => listener(purchase));
    },
  };
  return billing;
}
