import type { Gift, GiftReservation, ItemDetail } from '../src/api';
import { createId } from './factories';
import type { StoredEvent } from './server/events';

export function buildGift(item: ItemDetail, reservation: GiftReservation | null = null): Gift {
  const { id: itemId, title, storeName, photo, price, currency } = item;
  const isBought = item.status === 'bought';
  const id = createId('gift');
  return { id, itemId, title, storeName, photo, price, currency, isBought, reservation };
}

/** A published event in surprise mode, without a date or gifts. */
export function buildEvent(overrides: Partial<StoredEvent> = {}): StoredEvent {
  return {
    id: createId('event'),
    title: 'My birthday',
    occasion: 'birthday',
    date: null,
    note: '',
    surprise: true,
    state: 'published',
    gifts: [],
    ...overrides,
  };
}
