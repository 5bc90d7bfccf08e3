import { getProductUrl, getShortUrl, getStoreUrl } from '../addresses';
import { STORES } from '../data/stores';
import { listProducts } from '../inventory';
import { markup, type Markup } from '../markup';
import type { PageFormat, Store } from '../types';
import { renderDocument, renderPhoto, renderProductGrid, renderStoreDocument } from './layout';

const PAGE_FORMAT_DESCRIPTIONS: Record<PageFormat, string> = {
  jsonLd: 'Prices in JSON-LD',
  microdata: 'Prices in microdata',
  openGraph: 'Prices in Open Graph tags',
  visibleText: 'Prices in visible text only',
  priceOnRequest: 'Publishes no prices',
};

export function renderHomePage(store: Store): Markup {
  return renderStoreDocument(store, {
    title: store.tagline,
    body: markup`<h1>${store.tagline}</h1>${renderProductGrid(listProducts(store))}`,
  });
}

function renderStoreLinks(store: Store): Markup {
  const cards = listProducts(store).map(
    product => markup`<div class="card">
      <a href="${getProductUrl(product)}">${renderPhoto(product)}${product.title}</a>
      <code class="link">${getProductUrl(product)}</code>
      <code class="link">${getShortUrl(product)}</code>
    </div>`,
  );
  return markup`<h2><a href="${getStoreUrl(store)}">${store.name}</a></h2>
    <p class="note">${store.blocksRobots ? 'Blocks robots' : PAGE_FORMAT_DESCRIPTIONS[store.pageFormat]}</p>
    <div class="grid">${cards}</div>`;
}

export function renderIndexPage(): Markup {
  return renderDocument('en', {
    title: 'Demo stores',
    body: markup`<main>
      <h1>Demo stores</h1>
      <p>Click a link or its short form to select it, then paste it into Wishfall.</p>
      ${STORES.map(renderStoreLinks)}
    </main>`,
  });
}
