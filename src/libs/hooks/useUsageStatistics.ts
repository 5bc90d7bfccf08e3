import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { countUsage, type UsageCounter } from '../../api';
import { accountQuery } from './useAccount';

/** Returns a function that increments an anonymous counter, or does nothing without the opt-in. */
export function useCountUsage(): (counter: UsageCounter) => void {
  const queryClient = useQueryClient();

  return useCallback(
    counter => {
      if (queryClient.getQueryData(accountQuery.queryKey)?.statsOptIn) {
        // A lost count is not worth a retry or an error message.
        countUsage({ body: { counter } }).catch(() => {});
      }
    },
    [queryClient],
  );
}

/** Counts the launch and each return from the background. */
export function useAppOpenCounter(): void {
  const incrementCounter = useCountUsage();

  useEffect(() => {
    let isInBackground = false;
    incrementCounter('app_opened');
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && isInBackground) {
        incrementCounter('app_opened');
      }
      // iOS is also `inactive` under a system dialog, which does not close the app.
      isInBackground = state === 'inactive' ? isInBackground : state === 'background';
    });
    return () => subscription.remove();
  }, [incrementCounter]);
}
