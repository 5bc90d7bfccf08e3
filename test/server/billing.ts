import type { Account, SubmitPurchaseData } from '../../src/api';
import { defineRoute, HttpError, type Route } from './route';

export interface BillingState {
  /** What the app store reports about a genuine purchase. */
  isSubscriptionActive: boolean;
}

export const PRO_PLAN = {
  plan: 'pro',
  proExpiresAt: '2099-03-15T12:00:00Z',
  itemLimit: null,
  canAddItem: true,
} satisfies Partial<Account>;

export function createBillingState(): BillingState {
  return { isSubscriptionActive: true };
}

export const billingRoutes: Route[] = [
  defineRoute<SubmitPurchaseData, Account>('POST', '/billing/purchases', ({ body, state }) => {
    if (!body.receipt.startsWith('fake:')) {
      throw new HttpError(422, 'purchase_refused');
    }
    return state.isSubscriptionActive ? Object.assign(state.account, PRO_PLAN) : state.account;
  }),
];
