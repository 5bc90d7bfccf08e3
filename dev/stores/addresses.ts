import type { Product, Store } from './types';

export const PORT = Number(process.env.DEMO_STORES_PORT ?? 8100);
export const SHORT_LINK_HOST = 'go.localhost';

export function getStoreDomain(store: Store): string {
  return `${store.id}.localhost`;
}

export function getStoreUrl(store: Store, path = '/'): string {
  return `http://${getStoreDomain(store)}:${PORT}${path}`;
}

export function getProductUrl(product: Product): string {
  return getStoreUrl(product.store, `/products/${product.slug}`);
}

export function getPhotoUrl(product: Product): string | null {
  return product.photo === null ? null : getStoreUrl(product.store, `/photos/${product.id}.jpg`);
}

export function getShortUrl(product: Product): string {
  return `http://${SHORT_LINK_HOST}:${PORT}/${product.id}`;
}
