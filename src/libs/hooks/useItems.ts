import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import {
  createItem,
  deleteItem,
  getItem,
  getItemCounts,
  listItems,
  markItemBought,
  restoreItem,
  updateItem,
  uploadItemPhoto,
  type ItemCreate,
  type ItemDetail,
  type ItemSort,
  type ItemStatus,
  type ItemUpdate,
} from '../../api';
import type { PickedPhoto } from '../../services/platform';
import { createPagedQuery, removeCachedRow } from './pagedQuery';
import { createPriceHistoryQuery } from './usePrices';
import { useCountUsage } from './useUsageStatistics';

const LIST_KEY = ['items', 'list'];
// A photo takes longer to send on a mobile connection than the default timeout allows.
const UPLOAD_TIMEOUT_MS = 60_000;

type ItemFilter = {
  status?: ItemStatus;
  collectionId?: string;
  search?: string;
  sort?: ItemSort;
};

export function createItemsQuery(filter: ItemFilter = {}) {
  const { status = 'active', sort = 'newest', collectionId } = filter;
  const query = { status, sort, collectionId, search: filter.search?.trim() || undefined };

  return {
    ...createPagedQuery([...LIST_KEY, query], cursor => listItems({ query: { ...query, cursor } })),
    meta: { persist: query.search === undefined },
  };
}

function createItemQuery(itemId: string) {
  return queryOptions({
    queryKey: ['items', 'detail', itemId],
    queryFn: async () => (await getItem({ path: { item_id: itemId } })).data,
  });
}

const itemCountsQuery = queryOptions({
  queryKey: ['items', 'counts'],
  queryFn: async () => (await getItemCounts()).data,
});

export function useItems(filter?: ItemFilter) {
  return useInfiniteQuery({ ...createItemsQuery(filter), placeholderData: keepPreviousData });
}

export function useItem(itemId: string) {
  return useQuery(createItemQuery(itemId));
}

export function useItemCounts() {
  return useQuery(itemCountsQuery);
}

/** Refreshes every query that lists or counts items. */
export function invalidateItemLists(queryClient: QueryClient): void {
  const otherRoots = [['account'], ['collections'], ['events'], ['deals'], ['alerts']];
  for (const queryKey of [LIST_KEY, itemCountsQuery.queryKey, ...otherRoots]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

function cacheItem(queryClient: QueryClient, item: ItemDetail): void {
  queryClient.setQueryData(createItemQuery(item.id).queryKey, item);
  invalidateItemLists(queryClient);
}

/** `isCreated` is false when the link was already saved; `item` is then the existing one. */
export function useSaveItem() {
  const queryClient = useQueryClient();
  const countUsage = useCountUsage();
  return useMutation({
    async mutationFn(body: ItemCreate) {
      const { data, status } = await createItem({ body });
      return { item: data, isCreated: status === HttpStatusCode.Created };
    },
    onSuccess({ item, isCreated }) {
      cacheItem(queryClient, item);
      if (isCreated) {
        countUsage('item_saved');
      }
    },
  });
}

export function useUpdateItem() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ itemId, changes }: { itemId: string; changes: ItemUpdate }) =>
      (await updateItem({ path: { item_id: itemId }, body: changes })).data,
    onSuccess: item => cacheItem(queryClient, item),
  });
}

export function useUploadItemPhoto() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ itemId, photo }: { itemId: string; photo: PickedPhoto }) {
      // React Native's FormData takes a file descriptor where a browser takes a Blob, and the
      // generated serializer would turn that descriptor into JSON.
      const file = photo.file as Blob;
      const formData = new FormData();
      formData.append('photo', file);
      const response = await uploadItemPhoto({
        path: { item_id: itemId },
        body: { photo: file },
        bodySerializer: () => formData,
        timeout: UPLOAD_TIMEOUT_MS,
      });
      return response.data;
    },
    onSuccess: item => cacheItem(queryClient, item),
  });
}

function useStatusChange(changeStatus: typeof markItemBought | typeof restoreItem) {
  const queryClient = useQueryClient();
  const countUsage = useCountUsage();
  return useMutation({
    mutationFn: async (itemId: string) => (await changeStatus({ path: { item_id: itemId } })).data,
    onSuccess(item) {
      removeCachedRow(queryClient, LIST_KEY, item.id);
      cacheItem(queryClient, item);
      // The history includes the tracking status, and a bought item is not checked.
      queryClient.invalidateQueries({ queryKey: createPriceHistoryQuery(item.id).queryKey });
      if (item.status === 'bought') {
        countUsage('item_bought');
      }
    },
  });
}

export function useMarkItemBought() {
  return useStatusChange(markItemBought);
}

export function useRestoreItem() {
  return useStatusChange(restoreItem);
}

export function useDeleteItem() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(itemId: string) {
      await deleteItem({ path: { item_id: itemId } });
    },
    onSuccess(_result, itemId) {
      removeCachedRow(queryClient, LIST_KEY, itemId);
      invalidateItemLists(queryClient);
      // A refetch would show an error on the detail screen while it closes.
      const { queryKey } = createItemQuery(itemId);
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    },
  });
}
