import type { CatalogFormat, Product, Reply, Store } from '../types';
import { renderShoper, renderShopify, renderWooCommerce } from './jsonCatalogs';
import { renderCeneo, renderGoogleAtom, renderGoogleRss, renderYml } from './xmlCatalogs';

interface Catalog {
  path: string;
  render(store: Store, products: Product[], query: URLSearchParams): Reply;
}

const CATALOGS: Record<CatalogFormat, Catalog> = {
  shopify: { path: '/products.json', render: renderShopify },
  woocommerce: { path: '/wp-json/wc/store/v1/products', render: renderWooCommerce },
  shoper: { path: '/webapi/front/pl_PL/products/PLN/list', render: renderShoper },
  google_rss: { path: '/feeds/google.xml', render: renderGoogleRss },
  google_atom: { path: '/feeds/google.atom', render: renderGoogleAtom },
  ceneo: { path: '/feeds/ceneo.xml', render: renderCeneo },
  yml: { path: '/products_feed.xml', render: renderYml },
};

export function findCatalog(store: Store): Catalog | undefined {
  return store.catalogFormat && CATALOGS[store.catalogFormat];
}
