import type {
  CreateItemData,
  CreatePreviewData,
  DeleteItemData,
  GetItemCountsData,
  GetItemData,
  ItemCounts,
  ItemCreate,
  ItemDetail,
  ListItemsData,
  MarkItemBoughtData,
  PageItemSummary,
  PreviewResult,
  ProductPreview,
  RestoreItemData,
  UpdateItemData,
  UploadItemPhotoData,
} from '../../src/api';
import { buildFailedPreview, buildItem, buildPhoto } from '../itemFactories';
import { defineRoute, findOrThrow, HttpError, type Route, type RouteRequest } from './route';
import type { ServerState } from './state';

const PAGE_SIZE = 30;

export interface ItemState {
  /** Newest first. Saves and deletions adjust the counts in `account`; assigning a list does not. */
  items: ItemDetail[];
  /** The pages that the server can read. Any other link is blocked. */
  previews: ProductPreview[];
}

export function createItemState(): ItemState {
  return { items: [], previews: [] };
}

function adjustItemCount({ account }: ServerState, difference: number): void {
  account.itemCount += difference;
  account.canAddItem = account.itemLimit === null || account.itemCount < account.itemLimit;
}

function findPreview(state: ServerState, url: string): ProductPreview {
  return state.previews.find(preview => preview.url === url) ?? buildFailedPreview(url);
}

function findCollections(state: ServerState, collectionIds: string[]) {
  return collectionIds.map(id => findOrThrow(state.collections, id));
}

/** Adds an item as `POST /items` does, and throws 402 at the plan's limit. */
export function addItem(state: ServerState, body: ItemCreate): ItemDetail {
  const { itemCount, itemLimit } = state.account;
  if (itemLimit !== null && itemCount >= itemLimit) {
    throw new HttpError(402, 'item_limit_reached');
  }
  const preview = findPreview(state, body.url);
  const item = buildItem({
    url: body.url,
    title: body.title ?? preview.title ?? preview.storeName,
    storeName: preview.storeName,
    photo: preview.photo,
    currency: body.currency ?? preview.currency,
    price: preview.price ?? body.savedPrice ?? null,
    savedPrice: body.savedPrice ?? preview.price,
    currentPrice: preview.price,
    priceTracked: preview.priceTracked,
    collections: findCollections(state, body.collectionIds ?? []),
  });
  state.items.unshift(item);
  adjustItemCount(state, 1);
  return item;
}

const SORT_KEYS: Record<string, (item: ItemDetail) => number> = {
  newest: () => 0,
  biggest_drop: item => -Number(item.dropAmount) / Number(item.priceBeforeDrop ?? 1),
  price: item => Number(item.price ?? Number.MAX_VALUE),
};

function listItems({ query, state }: RouteRequest<ListItemsData>): PageItemSummary {
  const { status = 'active', sort = 'newest', search = '', collectionId } = query;
  const getSortKey = SORT_KEYS[sort]!;
  const items = state.items
    .filter(item => item.status === status)
    .filter(item => `${item.title} ${item.storeName}`.toLowerCase().includes(search.toLowerCase()))
    .filter(item => !collectionId || item.collections.some(({ id }) => id === collectionId))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
  const start = Number(query.cursor ?? 0);
  const end = start + PAGE_SIZE;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

function setBoughtAt(state: ServerState, itemId: string, boughtAt: string | null): ItemDetail {
  const item = findOrThrow(state.items, itemId);
  Object.assign(item, { boughtAt, status: boughtAt ? 'bought' : 'active' });
  state.account.boughtCount = state.items.filter(({ status }) => status === 'bought').length;
  return item;
}

export const itemRoutes: Route[] = [
  defineRoute<CreatePreviewData, PreviewResult>('POST', '/previews', ({ body, state }) => {
    const url = /https?:\/\/\S+/.exec(body.text)?.[0];
    if (!url) {
      throw new HttpError(422, 'invalid_url');
    }
    const item = state.items.find(candidate => candidate.url === url);
    return { existingItemId: item?.id ?? null, preview: item ? null : findPreview(state, url) };
  }),

  defineRoute<CreateItemData, ItemDetail>('POST', '/items', ({ body, state, setStatus }) => {
    const existingItem = state.items.find(item => item.url === body.url);
    setStatus(existingItem ? 200 : 201);
    return existingItem ?? addItem(state, body);
  }),

  defineRoute<ListItemsData, PageItemSummary>('GET', '/items', listItems),

  defineRoute<GetItemCountsData, ItemCounts>('GET', '/items/counts', ({ state }) => {
    const activeItems = state.items.filter(item => item.status === 'active');
    const cheaperItems = activeItems.filter(item => item.dropAmount !== null);
    return { activeCount: activeItems.length, cheaperCount: cheaperItems.length };
  }),

  defineRoute<GetItemData, ItemDetail>('GET', '/items/{item_id}', ({ path, state }) =>
    findOrThrow(state.items, path.item_id),
  ),

  defineRoute<UpdateItemData, ItemDetail>('PATCH', '/items/{item_id}', ({ body, path, state }) => {
    const { collectionIds, ...fields } = body;
    const item = findOrThrow(state.items, path.item_id);
    Object.assign(item, fields);
    item.price = item.currentPrice ?? item.savedPrice;
    item.collections = collectionIds ? findCollections(state, collectionIds) : item.collections;
    return item;
  }),

  defineRoute<UploadItemPhotoData, ItemDetail>('PUT', '/items/{item_id}/photo', ({ path, state }) =>
    Object.assign(findOrThrow(state.items, path.item_id), { photo: buildPhoto('uploaded') }),
  ),

  defineRoute<MarkItemBoughtData, ItemDetail>('POST', '/items/{item_id}/bought', request =>
    setBoughtAt(request.state, request.path.item_id, new Date().toISOString()),
  ),

  defineRoute<RestoreItemData, ItemDetail>('POST', '/items/{item_id}/restore', request =>
    setBoughtAt(request.state, request.path.item_id, null),
  ),

  defineRoute<DeleteItemData, void>('DELETE', '/items/{item_id}', ({ path, state }) => {
    const deletedItem = findOrThrow(state.items, path.item_id);
    state.items = state.items.filter(item => item !== deletedItem);
    adjustItemCount(state, -1);
  }),
];
