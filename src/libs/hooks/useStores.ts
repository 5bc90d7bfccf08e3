import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { listStores, updateStoreFollow, type DealStore } from '../../api';
import { updateCachedDeals } from './useDeals';

export const storesQuery = queryOptions({
  queryKey: ['stores'],
  queryFn: async () => (await listStores()).data,
});

export function useStores() {
  return useQuery(storesQuery);
}

export type FollowChanges = Partial<Pick<DealStore, 'followed' | 'hidden'>>;
type FollowUpdate = { storeId: string; changes: FollowChanges };

const UPDATE_KEY = ['stores', 'follow'];

/** Applies the changes at once and reverts them when the request fails. */
export function useUpdateStoreFollow() {
  const queryClient = useQueryClient();
  const { queryKey } = storesQuery;

  const setCachedStore = (storeId: string, changes: FollowChanges) =>
    queryClient.setQueryData(queryKey, stores =>
      stores?.map(store => (store.id === storeId ? { ...store, ...changes } : store)),
    );

  return useMutation({
    mutationKey: UPDATE_KEY,
    // A shared scope sends consecutive updates in order.
    scope: { id: 'stores' },
    mutationFn: ({ storeId, changes }: FollowUpdate) =>
      updateStoreFollow({ path: { store_id: storeId }, body: changes }),
    async onMutate({ storeId, changes }) {
      await queryClient.cancelQueries({ queryKey });
      const previousStore = queryClient.getQueryData(queryKey)?.find(({ id }) => id === storeId);
      setCachedStore(storeId, changes);
      return previousStore;
    },
    onError: (_error, { storeId }, previousStore) => setCachedStore(storeId, { ...previousStore }),
    onSuccess(_response, { storeId, changes }) {
      if (changes.hidden === true || changes.followed === false) {
        updateCachedDeals(queryClient, deals => deals.filter(deal => deal.storeId !== storeId));
      }
    },
    onSettled() {
      const isLastUpdate = queryClient.isMutating({ mutationKey: UPDATE_KEY }) === 1;
      if (isLastUpdate) {
        queryClient.invalidateQueries({ queryKey });
        queryClient.invalidateQueries({ queryKey: ['deals'] });
      }
    },
  });
}
