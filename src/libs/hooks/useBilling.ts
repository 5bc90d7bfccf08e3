import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { submitPurchase } from '../../api';
import { usePlatform, type Purchase } from '../../services/platform';
import { accountQuery } from './useAccount';

type CheckoutRequest =
  { type: 'purchase'; productId: string; accountId: string } | { type: 'restore' };

export type CheckoutOutcome = 'pro' | 'pending' | 'cancelled' | 'inactive' | 'nothingToRestore';

export function useBillingProducts() {
  const { billing } = usePlatform();

  return useQuery({
    queryKey: ['billing', 'products'],
    async queryFn() {
      const products = await billing.products();
      if (products.length === 0) {
        throw new Error('The app store returned no products');
      }
      return products;
    },
    // A price from an earlier visit could differ from the one that the store charges.
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Returns a function that has the server verify a purchase, and resolves to true for Pro. */
export function useVerifyPurchase(): (purchase: Purchase) => Promise<boolean> {
  const { billing } = usePlatform();
  const queryClient = useQueryClient();

  return useCallback(
    async purchase => {
      const { store, receipt } = purchase;
      const { data: account } = await submitPurchase({ body: { store, receipt } });
      await queryClient.cancelQueries({ queryKey: accountQuery.queryKey });
      queryClient.setQueryData(accountQuery.queryKey, account);
      // The plan is already granted, and the store redelivers a purchase that fails to finish.
      await billing.finish(purchase).catch(() => undefined);
      return account.plan === 'pro';
    },
    [billing, queryClient],
  );
}

/** One mutation for buying and restoring, so that the latest attempt decides what is shown. */
export function useCheckout() {
  const { billing } = usePlatform();
  const verifyPurchase = useVerifyPurchase();

  const purchasePlan = async (productId: string, accountId: string): Promise<CheckoutOutcome> => {
    const outcome = await billing.purchase(productId, accountId);
    if (outcome.status !== 'purchased') {
      return outcome.status;
    }
    return (await verifyPurchase(outcome.purchase)) ? 'pro' : 'inactive';
  };

  const restorePurchases = async (): Promise<CheckoutOutcome> => {
    const results = await Promise.allSettled((await billing.restore()).map(verifyPurchase));
    if (results.some(result => result.status === 'fulfilled' && result.value)) {
      return 'pro';
    }
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    return 'nothingToRestore';
  };

  return useMutation({
    mutationFn: (request: CheckoutRequest) =>
      request.type === 'purchase'
        ? purchasePlan(request.productId, request.accountId)
        : restorePurchases(),
  });
}
