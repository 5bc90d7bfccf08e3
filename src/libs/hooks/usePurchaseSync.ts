import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../services/platform';
import { useVerifyPurchase } from './useBilling';
import { useIsOffline } from './useIsOffline';

/** A purchase that fails here stays unfinished, so the next attempt submits it again. */
function ignoreFailure(): void {}

/**
 * Submits purchases that complete outside Paywall, and resubmits unfinished ones at launch, on
 * reconnect and on return to the foreground.
 */
export function usePurchaseSync(): void {
  const { billing } = usePlatform();
  const verifyPurchase = useVerifyPurchase();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      return;
    }
    const resubmitUnfinishedPurchases = (): void => {
      billing
        .getUnfinishedPurchases()
        .then(purchases => Promise.all(purchases.map(verifyPurchase)))
        .catch(ignoreFailure);
    };

    const subscriptions = [
      billing.subscribeToPurchases(purchase => verifyPurchase(purchase).catch(ignoreFailure)),
      focusManager.subscribe(isFocused => isFocused && resubmitUnfinishedPurchases()),
    ];
    resubmitUnfinishedPurchases();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [billing, verifyPurchase, isOffline]);
}
