import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlatform } from '../../services/platform';
import { useSubmitPurchase } from './useBilling';
import { useIsOffline } from './useIsOffline';

/** A purchase that fails here stays unfinished, so the next attempt submits it again. */
function ignoreFailure(): void {}

/**
 * Submits purchases that complete outside Paywall, and resubmits unfinished ones at launch, on
 * reconnect and on return to the foreground.
 */
export function usePurchaseSync(): void {
  const { billing } = usePlatform();
  const submit = useSubmitPurchase();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      return;
    }
    function resubmitUnfinishedPurchases(): void {
      billing
        .getUnfinishedPurchases()
        .then(purchases => Promise.all(purchases.map(submit)))
        .catch(ignoreFailure);
    }

    const subscriptions = [
      billing.subscribeToPurchases(purchase => submit(purchase).catch(ignoreFailure)),
      focusManager.subscribe(isFocused => isFocused && resubmitUnfinishedPurchases()),
    ];
    resubmitUnfinishedPurchases();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [billing, submit, isOffline]);
}
