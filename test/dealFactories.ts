import type { DealCard, DealStore } from '../src/api';
import { createId } from './factories';
import { buildPhoto } from './itemFactories';

export function buildStore(overrides: Partial<DealStore> = {}): DealStore {
  return {
    id: createId('store'),
    name: 'Domowo',
    domain: 'domowo.example',
    country: 'PL',
    dealCount: 1,
    followed: false,
    hidden: false,
    ...overrides,
  };
}

/** An unsaved "Offer" at 75 PLN, reduced from 100. */
export function buildDeal(store: DealStore, overrides: Partial<DealCard> = {}): DealCard {
  const id = createId('deal');
  return {
    id,
    storeId: store.id,
    storeName: store.name,
    url: `https://${store.domain}/${id}`,
    title: 'Oak stool',
    photo: buildPhoto(),
    price: '75.00',
    oldPrice: '100.00',
    currency: 'PLN',
    discount: null,
    savedItemId: null,
    ...overrides,
  };
}
