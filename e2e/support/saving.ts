import type { Page } from '@playwright/test';
import type { ProductCreation } from '../../dev/stores/control';
import { createItem, type ItemDetail } from '../../src/api';
import type { TestAccount } from './accounts';
import { createDemoProduct } from './demoStores';

export const FREE_ITEM_LIMIT = 20;

export function buildSharePath(text: string): string {
  return `/?share=${encodeURIComponent(text)}`;
}

export function getSaveButton(page: Page) {
  return page.getByRole('button', { name: 'Save to wishlist' });
}

export async function saveDemoProduct(
  { client }: TestAccount,
  product: ProductCreation,
  collectionIds: string[] = [],
): Promise<ItemDetail> {
  const { url } = await createDemoProduct(product);
  return (await createItem({ client, body: { url, collectionIds } })).data;
}

/** Returns the product whose variants take up the plan. */
export async function fillFreePlan({ client }: TestAccount) {
  const product = await createDemoProduct({ hasPhoto: false });
  const variantUrls = Array.from(
    { length: FREE_ITEM_LIMIT - 1 },
    (_, index) => `${product.url}?size=${index}`,
  );
  await Promise.all(
    [product.url, ...variantUrls].map(url => createItem({ client, body: { url } })),
  );
  return product;
}
