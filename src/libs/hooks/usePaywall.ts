import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { accountQuery } from './useAccount';

/**
 * Returns a function that opens Paywall above the calling screen. Its promise resolves when that
 * screen is focused again: to true if the account is now Pro, so that the caller can continue.
 */
export function usePaywall(): () => Promise<boolean> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    () =>
      new Promise(resolve => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve(queryClient.getQueryData(accountQuery.queryKey)?.plan === 'pro');
        });
        navigation.navigate('Paywall');
      }),
    [navigation, queryClient],
  );
}
