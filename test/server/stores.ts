import type { Route } from './route';

export interface StoreState {}

export function createStoreState(): StoreState {
  return {};
}

export const storeRoutes: Route[] = [];
