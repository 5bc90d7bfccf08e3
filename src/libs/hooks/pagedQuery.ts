import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

type Page<Row> = { items: Row[]; nextCursor: string | null };

// A module-level function, because React Query repeats `select` whenever its identity changes.
function selectRows<Row>(data: InfiniteData<Page<Row>>): Row[] {
  return data.pages.flatMap(page => page.items);
}

/** The options of a cursor-paged list, whose `data` is the rows of all loaded pages. */
export function createPagedQuery<Row>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Row> }>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: selectRows<Row>,
  });
}

/** Applies `update` to each cached page of every list whose key starts with `queryKey`. */
export function updateCachedRows<Row>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (rows: Row[]) => Row[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Row>>>(
    { queryKey },
    data =>
      data && { ...data, pages: data.pages.map(page => ({ ...page, items: update(page.items) })) },
  );
}

export function removeCachedRow(queryClient: QueryClient, queryKey: QueryKey, rowId: string): void {
  updateCachedRows<{ id: string }>(queryClient, queryKey, rows =>
    rows.filter(({ id }) => id !== rowId),
  );
}
