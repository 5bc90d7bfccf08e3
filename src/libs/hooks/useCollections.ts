import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {
  createCollection,
  deleteCollection,
  listCollections,
  renameCollection,
  reorderCollections,
  type CollectionSummary,
} from '../../api';

const REORDER_KEY = ['collections', 'reorder'];

export const collectionsQuery = queryOptions({
  queryKey: ['collections'],
  queryFn: async () => (await listCollections()).data,
});

export function useCollections() {
  return useQuery(collectionsQuery);
}

function updateCachedCollections(
  queryClient: QueryClient,
  update: (collections: CollectionSummary[]) => CollectionSummary[],
): void {
  queryClient.setQueryData(collectionsQuery.queryKey, cached => cached && update(cached));
}

/** The account counts collections, and an item's detail names them. */
function invalidateCollections(queryClient: QueryClient): void {
  for (const queryKey of [collectionsQuery.queryKey, ['account'], ['items', 'detail']]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

export function useCreateCollection() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (name: string) => (await createCollection({ body: { name } })).data,
    onSuccess(created) {
      updateCachedCollections(queryClient, collections => [
        ...collections.filter(({ id }) => id !== created.id),
        created,
      ]);
      invalidateCollections(queryClient);
    },
  });
}

export function useRenameCollection() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ collectionId, name }: { collectionId: string; name: string }) =>
      (await renameCollection({ path: { collection_id: collectionId }, body: { name } })).data,
    onSuccess(renamed) {
      updateCachedCollections(queryClient, collections =>
        collections.map(collection => (collection.id === renamed.id ? renamed : collection)),
      );
      invalidateCollections(queryClient);
    },
  });
}

/** Applies the order at once and reverts it when the request fails. */
export function useReorderCollections() {
  const queryClient = useQueryClient();
  const { queryKey } = collectionsQuery;

  return useMutation({
    mutationKey: REORDER_KEY,
    // A shared scope sends consecutive drags in order.
    scope: { id: 'collections' },
    async mutationFn(collectionIds: string[]) {
      await reorderCollections({ body: { collectionIds } });
    },
    async onMutate(collectionIds) {
      await queryClient.cancelQueries({ queryKey });
      const previousCollections = queryClient.getQueryData(queryKey);
      updateCachedCollections(queryClient, collections =>
        [...collections].sort(
          (first, second) => collectionIds.indexOf(first.id) - collectionIds.indexOf(second.id),
        ),
      );
      return previousCollections;
    },
    onError(_error, _collectionIds, previousCollections) {
      queryClient.setQueryData(queryKey, previousCollections);
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: REORDER_KEY }) === 1) {
        invalidateCollections(queryClient);
      }
    },
  });
}

export function useDeleteCollection() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(collectionId: string) {
      await deleteCollection({ path: { collection_id: collectionId } });
    },
    onSuccess(_result, collectionId) {
      updateCachedCollections(queryClient, collections =>
        collections.filter(({ id }) => id !== collectionId),
      );
      invalidateCollections(queryClient);
    },
  });
}
