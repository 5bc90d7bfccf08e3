import { getPhotoUrl } from '../addresses';
import { Markup, markup } from '../markup';
import { listOffers, type Offer } from '../offers';
import type { Product } from '../types';

function getAvailability(product: Product): string {
  return `https://schema.org/${product.inStock ? 'InStock' : 'OutOfStock'}`;
}

function describeOffer(product: Product, offer: Offer) {
  const priceCurrency = product.store.currency;
  return {
    '@type': 'Offer',
    url: offer.url,
    price: offer.price.toFixed(2),
    priceCurrency,
    availability: getAvailability(product),
    ...(offer.priorPrice !== null && {
      priceSpecification: {
        '@type': 'UnitPriceSpecification',
        priceType: 'https://schema.org/StrikethroughPrice',
        price: offer.priorPrice.toFixed(2),
        priceCurrency,
      },
    }),
  };
}

export function renderJsonLd(product: Product): Markup {
  const json = JSON.stringify({
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: product.title,
    image: getPhotoUrl(product) ?? undefined,
    offers: listOffers(product).map(offer => describeOffer(product, offer)),
  });
  // A literal "<" in a title could close the script element.
  const source = new Markup(json.replaceAll('<', '\\u003c'));
  return markup`<script type="application/ld+json">${source}</script>`;
}

export function renderMicrodata(product: Product, offer: Offer): Markup {
  return markup`<div itemscope itemtype="https://schema.org/Product">
    <meta itemprop="name" content="${product.title}">
    <link itemprop="image" href="${getPhotoUrl(product)}">
    <div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
      <meta itemprop="price" content="${offer.price.toFixed(2)}">
      <meta itemprop="priceCurrency" content="${product.store.currency}">
      <link itemprop="availability" href="${getAvailability(product)}">
    </div>
  </div>`;
}

function renderProperties(properties: Record<string, string | null>): Markup {
  return markup`${Object.entries(properties)
    .filter(([, content]) => content !== null)
    .map(([property, content]) => markup`<meta property="${property}" content="${content}">`)}`;
}

export function renderLinkPreview(product: Product): Markup {
  return renderProperties({
    'og:type': 'product',
    'og:title': product.title,
    'og:image': getPhotoUrl(product),
  });
}

export function renderOpenGraphOffer(product: Product, offer: Offer): Markup {
  return renderProperties({
    'product:price:amount': offer.price.toFixed(2),
    'product:price:currency': product.store.currency,
    'product:original_price:amount': offer.priorPrice?.toFixed(2) ?? null,
    'product:availability': product.inStock ? 'in stock' : 'out of stock',
  });
}
