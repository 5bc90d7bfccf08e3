import type { DealStore, ListStoresData, UpdateStoreFollowData } from '../../src/api';
import { defineRoute, findOrThrow, type Route } from './route';

export interface StoreState {
  stores: DealStore[];
}

export function createStoreState(): StoreState {
  return { stores: [] };
}

export const storeRoutes: Route[] = [
  defineRoute<ListStoresData, DealStore[]>('GET', '/stores', ({ state }) => state.stores),

  defineRoute<UpdateStoreFollowData, void>(
    'PATCH',
    '/stores/{store_id}/follow',
    ({ body, path, state, setStatus }) => {
      Object.assign(findOrThrow(state.stores, path.store_id), body);
      setStatus(204);
    },
  ),
];
