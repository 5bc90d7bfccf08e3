/** The JSON API on plain `localhost`, through which seeds and tests read and change the stores. */
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { getPhotoUrl, getProductUrl, getShortUrl, getStoreDomain, getStoreUrl } from './addresses';
import { findCatalog } from './catalogs';
import { STORES } from './data/stores';
import { addProduct, findProductBySlug, listProducts, updateProduct } from './inventory';
import { createJsonReply, createTextReply, NOT_FOUND } from './replies';
import type { Product, Reply, Store } from './types';

const amountSchema = z.coerce.number().positive();

const changesSchema = z
  .strictObject({
    price: amountSchema,
    priorPrice: amountSchema.nullable(),
    lowest30: amountSchema.nullable(),
    inStock: z.boolean(),
  })
  .partial();

const creationSchema = changesSchema.extend({
  store: z.string().default('domowo'),
  title: z.string().min(1).default('Console table Deska'),
  price: amountSchema.default(100),
  hasPhoto: z.boolean().default(true),
  listed: z.boolean().default(false),
});

export type ProductCreation = z.input<typeof creationSchema>;
export type ProductDescription = ReturnType<typeof describeProduct>;

function describeStore(store: Store) {
  const catalog = findCatalog(store);
  return {
    name: store.name,
    domain: getStoreDomain(store),
    url: getStoreUrl(store),
    country: store.country,
    currency: store.currency,
    // The server reads Google's RSS and Atom feeds as one format.
    catalogFormat: store.catalogFormat?.replace(/_(rss|atom)$/, '') ?? null,
    catalogUrl: catalog ? getStoreUrl(store, catalog.path) : null,
    priceReadable: !store.blocksRobots && store.pageFormat !== 'priceOnRequest',
    publishesLowest30: store.publishesLowest30 ?? false,
  };
}

function describeProduct(product: Product) {
  return {
    slug: product.slug,
    storeDomain: getStoreDomain(product.store),
    title: product.title,
    url: getProductUrl(product),
    shortUrl: getShortUrl(product),
    photoUrl: getPhotoUrl(product),
    currency: product.store.currency,
    price: product.price.toFixed(2),
    priorPrice: product.priorPrice?.toFixed(2) ?? null,
    lowest30: product.lowest30?.toFixed(2) ?? null,
    inStock: product.inStock,
  };
}

function createProduct(body: unknown): Reply {
  const { store: storeId, hasPhoto, listed, ...fields } = creationSchema.parse(body);
  const store = STORES.find(({ id }) => id === storeId);
  if (!store) {
    return createTextReply(`Unknown store: ${storeId}`, 400);
  }
  const photo = hasPhoto ? 'abel-y-costa-716024' : null;
  const product = addProduct(store, { ...fields, slug: randomUUID(), photo }, listed);
  return createJsonReply(describeProduct(product), 201);
}

export async function serveControlApi(request: IncomingMessage, pathname: string): Promise<Reply> {
  switch (`${request.method} ${pathname}`) {
    case 'GET /api/stores':
      return createJsonReply(STORES.map(describeStore));
    case 'GET /api/products':
      return createJsonReply(STORES.flatMap(listProducts).map(describeProduct));
    case 'POST /api/products':
      return createProduct(await json(request));
  }
  const product = findProductBySlug(/^\/api\/products\/([\w-]+)$/.exec(pathname)?.[1]);
  if (!product) {
    return NOT_FOUND;
  }
  if (request.method === 'PATCH') {
    updateProduct(product, changesSchema.parse(await json(request)));
  }
  return createJsonReply(describeProduct(product));
}
