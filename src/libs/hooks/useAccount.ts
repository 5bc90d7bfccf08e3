import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  deleteAccount,
  exportAccount,
  getAccount,
  updateAccount,
  type Account,
  type AccountUpdate,
} from '../../api';
import { usePlatform } from '../../services/platform';
import { useSession } from './useSession';

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: async () => (await getAccount()).data,
});

export function useAccount() {
  return useQuery(accountQuery);
}

export type AccountChanges = { [Field in keyof AccountUpdate]: NonNullable<AccountUpdate[Field]> };

const UPDATE_KEY = ['account', 'update'];

/** Applies the changes at once and reverts to the server's values when the request fails. */
export function useUpdateAccount() {
  const queryClient = useQueryClient();
  const { queryKey } = accountQuery;

  return useMutation({
    mutationKey: UPDATE_KEY,
    // A shared scope sends consecutive updates in order.
    scope: { id: 'account' },
    mutationFn: async (changes: AccountChanges) => (await updateAccount({ body: changes })).data,
    async onMutate(changes): Promise<Account | undefined> {
      await queryClient.cancelQueries({ queryKey });
      const previousAccount = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, account => account && { ...account, ...changes });
      return previousAccount;
    },
    onSettled(account, _error, _changes, previousAccount) {
      const isLastUpdate = queryClient.isMutating({ mutationKey: UPDATE_KEY }) === 1;
      if (isLastUpdate) {
        queryClient.setQueryData(queryKey, account ?? previousAccount);
      }
      if (isLastUpdate && !account) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useExportAccount() {
  const { shareSheet } = usePlatform();

  return useMutation({
    async mutationFn() {
      const { data } = await exportAccount();
      const text = JSON.stringify(data, null, 2);
      await shareSheet.shareFile({ name: 'wishfall.json', mimeType: 'application/json', text });
    },
  });
}

export function useDeleteAccount() {
  const session = useSession();

  return useMutation({
    mutationFn: (password: string) => deleteAccount({ body: { password } }),
    onSuccess: () => session.signOut(),
  });
}
