import type { Route } from './route';

export interface PriceState {}

export function createPriceState(): PriceState {
  return {};
}

export const priceRoutes: Route[] = [];
