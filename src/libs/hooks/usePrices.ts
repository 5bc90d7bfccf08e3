import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { checkItemAgain, getPriceHistory } from '../../api';

export function createPriceHistoryQuery(itemId: string) {
  return queryOptions({
    queryKey: ['items', 'prices', itemId],
    queryFn: async () => (await getPriceHistory({ path: { item_id: itemId } })).data,
  });
}

export function usePriceHistory(itemId: string) {
  return useQuery(createPriceHistoryQuery(itemId));
}

/** `onTracked` also runs when the new status has already unmounted the calling component. */
export function useCheckItemAgain(itemId: string, onTracked: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => checkItemAgain({ path: { item_id: itemId } }),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: ['items'] });
      onTracked();
    },
  });
}
