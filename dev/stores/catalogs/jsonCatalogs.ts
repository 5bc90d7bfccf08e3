import { getPhotoUrl, getProductUrl } from '../addresses';
import { markup } from '../markup';
import { listOffers } from '../offers';
import { createJsonReply } from '../replies';
import type { Product, Reply, Store } from '../types';

// Shoper returns fewer rows than `limit` asks for. A small maximum makes a client page.
const SHOPER_MAX_PAGE_SIZE = 4;

function getInteger(query: URLSearchParams, name: string, defaultValue: number): number {
  return Number(query.get(name)) || defaultValue;
}

function getPage(products: Product[], query: URLSearchParams, pageSize: number): Product[] {
  const offset = (getInteger(query, 'page', 1) - 1) * pageSize;
  return products.slice(offset, offset + pageSize);
}

function listImages(product: Product): { src: string }[] {
  const src = getPhotoUrl(product);
  return src === null ? [] : [{ src }];
}

export function renderShopify(store: Store, products: Product[], query: URLSearchParams): Reply {
  const page = getPage(products, query, getInteger(query, 'limit', 30));
  return createJsonReply({
    products: page.map(product => ({
      id: product.id,
      title: product.title,
      handle: product.slug,
      vendor: store.name,
      images: listImages(product),
      variants: listOffers(product).map(offer => ({
        id: offer.id,
        title: offer.variantName ?? 'Default Title',
        price: offer.price.toFixed(2),
        compare_at_price: offer.priorPrice?.toFixed(2) ?? null,
        available: product.inStock,
      })),
    })),
  });
}

function formatMinorUnits(amount: number): string {
  return String(Math.round(amount * 100));
}

export function renderWooCommerce(
  store: Store,
  products: Product[],
  query: URLSearchParams,
): Reply {
  const isSaleOnly = query.get('on_sale') === 'true';
  const matches = products.filter(product => !isSaleOnly || product.priorPrice !== null);
  const pageSize = getInteger(query, 'per_page', 10);
  const reply = createJsonReply(
    getPage(matches, query, pageSize).map(product => ({
      id: product.id,
      name: markup`${product.title}`.source,
      type: 'simple',
      permalink: getProductUrl(product),
      on_sale: product.priorPrice !== null,
      is_in_stock: product.inStock,
      images: listImages(product),
      prices: {
        price: formatMinorUnits(product.price),
        regular_price: formatMinorUnits(product.priorPrice ?? product.price),
        sale_price: formatMinorUnits(product.price),
        price_range: null,
        currency_code: store.currency,
        currency_minor_unit: 2,
      },
    })),
  );
  reply.headers['X-WP-Total'] = String(matches.length);
  reply.headers['X-WP-TotalPages'] = String(Math.ceil(matches.length / pageSize));
  return reply;
}

function describeShoperPrice(product: Product, divisor: number) {
  return {
    base_float: Number(((product.priorPrice ?? product.price) / divisor).toFixed(2)),
    final_float: Number((product.price / divisor).toFixed(2)),
  };
}

export function renderShoper(_store: Store, products: Product[], query: URLSearchParams): Reply {
  const polishVatFactor = 1.23;
  const pageSize = Math.min(getInteger(query, 'limit', 10), SHOPER_MAX_PAGE_SIZE);
  const offset = getInteger(query, 'offset', 0);
  return createJsonReply({
    count: products.length,
    pages: Math.ceil(products.length / pageSize),
    list: products.slice(offset, offset + pageSize).map(product => ({
      id: product.id,
      name: product.title,
      url: getProductUrl(product),
      can_buy: product.inStock,
      main_image: product.photo === null ? null : String(product.id),
      main_image_filename: product.photo === null ? null : `${product.id}.jpg`,
      price: {
        gross: describeShoperPrice(product, 1),
        net: describeShoperPrice(product, polishVatFactor),
      },
    })),
  });
}
