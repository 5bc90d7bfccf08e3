import { accountRoutes, createAccountState, type AccountState } from './account';
import { alertRoutes, createAlertState, type AlertState } from './alerts';
import { authRoutes, createAuthState, type AuthState } from './auth';
import { billingRoutes, createBillingState, type BillingState } from './billing';
import { collectionRoutes, createCollectionState, type CollectionState } from './collections';
import { dealRoutes, createDealState, type DealState } from './deals';
import { eventRoutes, createEventState, type EventState } from './events';
import { itemRoutes, createItemState, type ItemState } from './items';
import { priceRoutes, createPriceState, type PriceState } from './prices';
import { storeRoutes, createStoreState, type StoreState } from './stores';
import type { Route } from './route';

export type ServerState = AccountState &
  AlertState &
  AuthState &
  BillingState &
  CollectionState &
  DealState &
  EventState &
  ItemState &
  PriceState &
  StoreState;

export function createServerState(): ServerState {
  return {
    ...createAccountState(),
    ...createAlertState(),
    ...createAuthState(),
    ...createBillingState(),
    ...createCollectionState(),
    ...createDealState(),
    ...createEventState(),
    ...createItemState(),
    ...createPriceState(),
    ...createStoreState(),
  };
}

/** The first match wins, so a literal path precedes a template that also matches it. */
export const routes: Route[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...collectionRoutes,
  ...dealRoutes,
  ...eventRoutes,
  ...itemRoutes,
  ...priceRoutes,
  ...storeRoutes,
];
