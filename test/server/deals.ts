import type { Route } from './route';

export interface DealState {}

export function createDealState(): DealState {
  return {};
}

export const dealRoutes: Route[] = [];
