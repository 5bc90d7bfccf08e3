import type { Route } from './route';

export interface CollectionState {}

export function createCollectionState(): CollectionState {
  return {};
}

export const collectionRoutes: Route[] = [];
