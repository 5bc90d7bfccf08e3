import type { ItemCollection, ItemDetail, Photo, ProductPreview } from '../src/api';
import { createId } from './factories';

export function buildPhoto(name = createId('photo')): Photo {
  return {
    gridUrl: `https://api.test/media/${name}/grid.jpg`,
    detailUrl: `https://api.test/media/${name}/detail.jpg`,
    width: 800,
    height: 600,
  };
}

/** A tracked, active item at 100 PLN that has not changed since it was saved. */
export function buildItem(overrides: Partial<ItemDetail> = {}): ItemDetail {
  const id = overrides.id ?? createId('item');
  return {
    id,
    url: `https://domowo.example/products/${id}`,
    title: 'Desk lamp',
    storeName: 'Domowo',
    photo: buildPhoto(id),
    currency: 'PLN',
    price: '100.00',
    savedPrice: '100.00',
    currentPrice: '100.00',
    targetPrice: null,
    priceBeforeDrop: null,
    dropAmount: null,
    priceTracked: true,
    inStock: true,
    isBackInStock: false,
    status: 'active',
    boughtAt: null,
    lastCheckedAt: '2027-01-01T12:00:00Z',
    createdAt: '2027-01-01T12:00:00Z',
    collections: [],
    events: [],
    ...overrides,
  };
}

export function buildCollection(name: string): ItemCollection {
  return { id: createId('collection'), name };
}

export function buildPreview(overrides: Partial<ProductPreview> = {}): ProductPreview {
  return {
    url: 'https://domowo.example/armchair-fjord',
    storeName: 'Domowo',
    title: 'Armchair Fjord',
    photo: buildPhoto(),
    price: '1299.00',
    currency: 'PLN',
    priceTracked: true,
    failure: null,
    ...overrides,
  };
}

export function buildFailedPreview(url: string): ProductPreview {
  return {
    url,
    storeName: new URL(url).hostname,
    title: null,
    photo: null,
    price: null,
    currency: null,
    priceTracked: false,
    failure: 'blocked',
  };
}
