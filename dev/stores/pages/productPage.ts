import { listProducts } from '../inventory';
import { markup, type Markup } from '../markup';
import { listOffers, selectOffer, type Offer } from '../offers';
import type { Product } from '../types';
import { renderPhoto, renderProductGrid, renderStoreDocument } from './layout';
import {
  renderJsonLd,
  renderLinkPreview,
  renderMicrodata,
  renderOpenGraphOffer,
} from './structuredData';
import { formatPrice, getWording } from './wording';

const RELATED_PRODUCT_COUNT = 4;

function renderHead(product: Product, offer: Offer): Markup {
  const { pageFormat } = product.store;
  return markup`${pageFormat !== 'visibleText' && renderLinkPreview(product)}
    ${pageFormat === 'jsonLd' && renderJsonLd(product)}
    ${pageFormat === 'openGraph' && renderOpenGraphOffer(product, offer)}`;
}

function renderLowest30({ store, lowest30 }: Product): Markup | null {
  if (!store.publishesLowest30 || lowest30 === null) {
    return null;
  }
  return markup`<p class="note">Najniższa cena z 30 dni przed obniżką:
    <span>${formatPrice(store, lowest30)}</span></p>`;
}

function renderVariants(product: Product, selectedOffer: Offer): Markup {
  const links = listOffers(product).map(
    ({ id, url, variantName }) =>
      markup`<a href="${url}" aria-current="${String(id === selectedOffer.id)}">${variantName}</a>`,
  );
  return markup`<p class="variants">${links}</p>`;
}

function renderOffer(product: Product, offer: Offer): Markup {
  const { store, inStock } = product;
  const wording = getWording(store);
  if (store.pageFormat === 'priceOnRequest') {
    return markup`<button>${wording.priceOnRequest}</button>`;
  }
  return markup`<div class="product-prices">
      <span class="price">${formatPrice(store, offer.price)}</span>
      ${offer.priorPrice !== null && markup`<del>${formatPrice(store, offer.priorPrice)}</del>`}
      ${renderLowest30(product)}
    </div>
    ${product.variants.length > 0 && renderVariants(product, offer)}
    <p class="availability">${inStock ? wording.inStock : wording.outOfStock}</p>
    <button ${!inStock && 'disabled'}>${wording.addToCart}</button>`;
}

export function renderProductPage(product: Product, variantId: string | null): Markup {
  const { store } = product;
  const wording = getWording(store);
  const offer = selectOffer(product, variantId);
  const relatedProducts = listProducts(store)
    .filter(other => other !== product)
    .slice(0, RELATED_PRODUCT_COUNT);
  return renderStoreDocument(store, {
    title: product.title,
    head: renderHead(product, offer),
    body: markup`<article class="product">
        ${renderPhoto(product)}
        <div>
          <h1>${product.title}</h1>
          ${renderOffer(product, offer)}
          <p class="note">${wording.description}</p>
          ${store.pageFormat === 'microdata' && renderMicrodata(product, offer)}
        </div>
      </article>
      <section class="related-products">
        <h2>${wording.related}</h2>
        ${renderProductGrid(relatedProducts)}
      </section>`,
  });
}
