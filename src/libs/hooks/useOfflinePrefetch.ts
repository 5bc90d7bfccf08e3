import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { alertsQuery } from './useAlerts';
import { collectionsQuery } from './useCollections';
import { dealFeedQuery, picksQuery } from './useDeals';
import { eventsQuery } from './useEvents';
import { useIsOffline } from './useIsOffline';
import { createItemsQuery } from './useItems';
import { storesQuery } from './useStores';

// Each collection costs one request at every launch, and their number is unlimited.
const MAX_PREFETCHED_COLLECTION_COUNT = 20;

/** Sends one request at a time, so that the visible screen's requests are not held up. */
async function prefetchLists(queryClient: QueryClient, signal: AbortSignal): Promise<void> {
  const steps = [
    () => queryClient.prefetchInfiniteQuery(createItemsQuery({ status: 'bought' })),
    () => queryClient.prefetchInfiniteQuery(alertsQuery),
    () => queryClient.prefetchInfiniteQuery(eventsQuery),
    () => queryClient.prefetchQuery(picksQuery),
    () => queryClient.prefetchInfiniteQuery(dealFeedQuery),
    () => queryClient.prefetchQuery(storesQuery),
  ];
  await queryClient.prefetchQuery(collectionsQuery);
  const collections = queryClient.getQueryData(collectionsQuery.queryKey) ?? [];
  for (const { id: collectionId } of collections.slice(0, MAX_PREFETCHED_COLLECTION_COUNT)) {
    steps.push(() => queryClient.prefetchInfiniteQuery(createItemsQuery({ collectionId })));
  }
  for (const prefetch of steps) {
    if (signal.aborted) {
      return;
    }
    await prefetch();
    // A prefetched list is for offline use. Opening it online still loads the current one.
    queryClient.invalidateQueries({ type: 'inactive', refetchType: 'none' });
  }
}

/** Caches every list at launch and on reconnect, so that unopened ones are readable offline too. */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      return;
    }
    const controller = new AbortController();
    prefetchLists(queryClient, controller.signal);
    return () => controller.abort();
  }, [isOffline, queryClient]);
}
