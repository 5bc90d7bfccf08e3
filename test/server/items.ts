import type { Route } from './route';

export interface ItemState {}

export function createItemState(): ItemState {
  return {};
}

export const itemRoutes: Route[] = [];
