import type {
  DealCard,
  ListDealsData,
  ListPicksData,
  PageDealCard,
  SaveDealData,
  SavedDeal,
} from '../../src/api';
import { addItem } from './items';
import { defineRoute, findOrThrow, HttpError, type Route } from './route';
import type { ServerState } from './state';

const PAGE_SIZE = 30;

export interface DealState {
  /** Newest first. */
  deals: DealCard[];
  picks: DealCard[];
}

export function createDealState(): DealState {
  return { deals: [], picks: [] };
}

function findSavedItemId(state: ServerState, deal: DealCard): string | null {
  return state.items.find(item => item.url === deal.url)?.id ?? null;
}

function listVisibleDeals(state: ServerState, deals: DealCard[]): DealCard[] {
  return deals
    .filter(deal => {
      const store = findOrThrow(state.stores, deal.storeId);
      return store.followed && !store.hidden;
    })
    .map(deal => ({ ...deal, savedItemId: findSavedItemId(state, deal) }));
}

export const dealRoutes: Route[] = [
  defineRoute<ListDealsData, PageDealCard>('GET', '/deals', ({ query, state }) => {
    const deals = listVisibleDeals(state, state.deals);
    const start = Number(query.cursor ?? 0);
    const end = start + PAGE_SIZE;
    return { items: deals.slice(start, end), nextCursor: end < deals.length ? String(end) : null };
  }),

  defineRoute<ListPicksData, DealCard[]>('GET', '/deals/picks', ({ state }) =>
    listVisibleDeals(state, state.picks),
  ),

  defineRoute<SaveDealData, SavedDeal>('POST', '/deals/{deal_id}/save', ({ path, state }) => {
    const deal = state.deals.find(({ id }) => id === path.deal_id);
    if (!deal) {
      throw new HttpError(404, 'deal_ended');
    }
    const savedItemId = findSavedItemId(state, deal);
    const itemId = savedItemId ?? addItem(state, { url: deal.url, title: deal.title }).id;
    return { itemId, isCreated: savedItemId === null, priceTracked: true };
  }),
];
