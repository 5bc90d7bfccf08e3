import type { Account } from '../src/api';

let lastId = 0;

/** Returns an id that is unique within the test file, such as `item-3`. */
export function createId(prefix: string): string {
  lastId += 1;
  return `${prefix}-${lastId}`;
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    email: 'owner@example.com',
    locale: 'en',
    plan: 'free',
    proExpiresAt: null,
    itemCount: 0,
    itemLimit: 20,
    canAddItem: true,
    boughtCount: 0,
    collectionCount: 0,
    notifyDrop: true,
    notifyDiscount: true,
    notifyRestock: true,
    statsOptIn: false,
    ...overrides,
  };
}
