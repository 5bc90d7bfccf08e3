import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  useInfiniteQuery,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { listDeals, listPicks, saveDeal, type DealCard } from '../../api';
import { hasErrorCode } from '../../services/apiError';
import { createPagedQuery, updateCachedRows } from './pagedQuery';
import { invalidateItemLists } from './useItems';
import { useCountUsage } from './useUsageStatistics';

export const dealFeedQuery = createPagedQuery(['deals', 'feed'], cursor =>
  listDeals({ query: { cursor } }),
);

export const picksQuery = queryOptions({
  queryKey: ['deals', 'picks'],
  queryFn: async () => (await listPicks()).data,
});

export function useDealFeed() {
  return useInfiniteQuery({ ...dealFeedQuery, enabled: useIsFocused() });
}

/**
 * The first request of the day fixes the picks. It waits for focus, because a request sent while
 * the user is still choosing stores would take all ten from the first one.
 */
export function usePicks() {
  return useQuery({ ...picksQuery, enabled: useIsFocused() });
}

export function updateCachedDeals(
  queryClient: QueryClient,
  update: (deals: DealCard[]) => DealCard[],
): void {
  queryClient.setQueryData(picksQuery.queryKey, picks => picks && update(picks));
  updateCachedRows(queryClient, dealFeedQuery.queryKey, update);
}

export function useSaveDeal(dealId: string) {
  const queryClient = useQueryClient();
  const countUsage = useCountUsage();
  const mutationKey = ['deals', 'save', dealId];

  const { mutateAsync } = useMutation({
    mutationKey,
    mutationFn: async (id: string) => (await saveDeal({ path: { deal_id: id } })).data,
    onSuccess({ itemId, isCreated }, id) {
      if (isCreated) {
        countUsage('item_saved');
      }
      updateCachedDeals(queryClient, deals =>
        deals.map(deal => (deal.id === id ? { ...deal, savedItemId: itemId } : deal)),
      );
      invalidateItemLists(queryClient);
    },
    onError(error) {
      if (hasErrorCode(error, 'deal_ended')) {
        queryClient.invalidateQueries({ queryKey: ['deals'] });
      }
    },
  });

  // Read by key, because one deal can be on two cards and list cells are recycled.
  return { saveAsItem: () => mutateAsync(dealId), isSaving: useIsMutating({ mutationKey }) > 0 };
}
