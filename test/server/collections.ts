import type {
  CollectionSummary,
  CreateCollectionData,
  DeleteCollectionData,
  ItemCollection,
  ListCollectionsData,
  RenameCollectionData,
  ReorderCollectionsData,
} from '../../src/api';
import { buildCollection } from '../itemFactories';
import { defineRoute, findOrThrow, HttpError, type Route } from './route';
import type { ServerState } from './state';

export interface CollectionState {
  /** An item belongs to the collections in its own `collections` field. */
  collections: ItemCollection[];
}

export function createCollectionState(): CollectionState {
  return { collections: [] };
}

function summarizeCollection(state: ServerState, collection: ItemCollection): CollectionSummary {
  const members = state.items.filter(
    item => item.status === 'active' && item.collections.some(({ id }) => id === collection.id),
  );
  return { ...collection, itemCount: members.length };
}

function validateUniqueName(state: ServerState, name: string, ownId?: string): void {
  const others = state.collections.filter(({ id }) => id !== ownId);
  if (others.some(other => other.name.toLowerCase() === name.toLowerCase())) {
    throw new HttpError(409, 'collection_name_taken');
  }
}

export const collectionRoutes: Route[] = [
  defineRoute<ListCollectionsData, CollectionSummary[]>('GET', '/collections', ({ state }) =>
    state.collections.map(collection => summarizeCollection(state, collection)),
  ),

  defineRoute<CreateCollectionData, CollectionSummary>(
    'POST',
    '/collections',
    ({ body, state }) => {
      validateUniqueName(state, body.name);
      const collection = buildCollection(body.name);
      state.account.collectionCount = state.collections.push(collection);
      return summarizeCollection(state, collection);
    },
  ),

  defineRoute<ReorderCollectionsData, void>('PUT', '/collections/order', ({ body, state }) => {
    state.collections = body.collectionIds.map(id => findOrThrow(state.collections, id));
  }),

  defineRoute<RenameCollectionData, CollectionSummary>(
    'PATCH',
    '/collections/{collection_id}',
    ({ body, path, state }) => {
      const collection = findOrThrow(state.collections, path.collection_id);
      validateUniqueName(state, body.name, collection.id);
      collection.name = body.name;
      return summarizeCollection(state, collection);
    },
  ),

  defineRoute<DeleteCollectionData, void>(
    'DELETE',
    '/collections/{collection_id}',
    ({ path, state }) => {
      const deletedId = findOrThrow(state.collections, path.collection_id).id;
      for (const holder of [state, ...state.items]) {
        holder.collections = holder.collections.filter(({ id }) => id !== deletedId);
      }
      state.account.collectionCount = state.collections.length;
    },
  ),
];
