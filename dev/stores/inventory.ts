import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PORT } from './addresses';
import { POLISH_PRODUCTS } from './data/polishProducts';
import { STORES } from './data/stores';
import { UKRAINIAN_PRODUCTS } from './data/ukrainianProducts';
import type { Product, ProductDefinition, Store } from './types';

type ProductChanges = Partial<Pick<Product, 'price' | 'priorPrice' | 'lowest30' | 'inStock'>>;

const FIRST_PRODUCT_ID = 1001;
const DEFINITIONS = { ...POLISH_PRODUCTS, ...UKRAINIAN_PRODUCTS };

// Changes to the built-in products are saved, so that after a restart the stores still agree with
// the development database. The port in the name separates development from end-to-end runs.
const CHANGES_PATH = path.join(__dirname, `../../node_modules/.cache/demo-stores/${PORT}.json`);

const savedChanges: Record<string, ProductChanges> = existsSync(CHANGES_PATH)
  ? JSON.parse(readFileSync(CHANGES_PATH, 'utf8'))
  : {};

const products: Product[] = [];

export function addProduct(store: Store, definition: ProductDefinition, listed: boolean): Product {
  const product = {
    priorPrice: null,
    lowest30: null,
    inStock: true,
    variants: [],
    ...definition,
    id: FIRST_PRODUCT_ID + products.length,
    store,
    listed,
  };
  products.push(product);
  return product;
}

export function loadProducts(): void {
  for (const store of STORES) {
    for (const definition of DEFINITIONS[store.id] ?? []) {
      addProduct(store, { ...definition, ...savedChanges[definition.slug] }, true);
    }
  }
}

export function updateProduct(product: Product, changes: ProductChanges): void {
  Object.assign(product, changes);
  if (DEFINITIONS[product.store.id]?.some(({ slug }) => slug === product.slug)) {
    savedChanges[product.slug] = { ...savedChanges[product.slug], ...changes };
    mkdirSync(path.dirname(CHANGES_PATH), { recursive: true });
    writeFileSync(CHANGES_PATH, JSON.stringify(savedChanges));
  }
}

export function listProducts(store: Store): Product[] {
  return products.filter(product => product.store === store && product.listed);
}

export function findProductBySlug(slug: string | undefined): Product | undefined {
  return products.find(product => product.slug === slug);
}

export function findProductById(id: string | undefined): Product | undefined {
  return products.find(product => String(product.id) === id);
}
