import type { InboxAlert, PriceChange, PriceHistory } from '../src/api';
import { DAY_MS } from '../src/libs/utils/dates';
import { createId } from './factories';

export function getTimestampDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

export function buildPriceChange(daysAgo: number, price: string | null, inStock = true) {
  return { checkedAt: getTimestampDaysAgo(daysAgo), price, inStock } satisfies PriceChange;
}

export function buildPriceHistory(overrides: Partial<PriceHistory> = {}): PriceHistory {
  return {
    status: 'active',
    canCheckAgain: false,
    currency: 'PLN',
    lastCheckedAt: getTimestampDaysAgo(0),
    nextCheckAt: getTimestampDaysAgo(-1),
    changes: [buildPriceChange(10, '100.00')],
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<InboxAlert> = {}): InboxAlert {
  return {
    id: createId('alert'),
    kind: 'drop',
    itemId: 'item-1',
    itemTitle: 'Desk lamp',
    storeName: 'Domowo',
    photo: null,
    oldPrice: '100.00',
    newPrice: '80.00',
    currency: 'PLN',
    reachedTargetPrice: null,
    isRead: false,
    createdAt: getTimestampDaysAgo(0),
    ...overrides,
  };
}
