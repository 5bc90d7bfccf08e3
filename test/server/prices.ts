import type { CheckItemAgainData, GetPriceHistoryData, PriceHistory } from '../../src/api';
import { buildPriceHistory } from '../trackingFactories';
import { defineRoute, type Route } from './route';

export interface PriceState {
  /** By item ID. An item without an entry has a flat history. */
  priceHistories: Record<string, PriceHistory>;
}

export function createPriceState(): PriceState {
  return { priceHistories: {} };
}

export const priceRoutes: Route[] = [
  defineRoute<GetPriceHistoryData, PriceHistory>(
    'GET',
    '/items/{item_id}/prices',
    ({ path, state }) => state.priceHistories[path.item_id] ?? buildPriceHistory(),
  ),

  defineRoute<CheckItemAgainData, PriceHistory>(
    'POST',
    '/items/{item_id}/check',
    ({ path, state }) => (state.priceHistories[path.item_id] = buildPriceHistory()),
  ),
];
