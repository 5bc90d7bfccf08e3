import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getPhotoUrl, getProductUrl } from '../addresses';
import { Markup, markup } from '../markup';
import type { Product, Store } from '../types';
import { formatPrice, getWording } from './wording';

const STYLE = new Markup(readFileSync(path.join(__dirname, 'style.css'), 'utf8'));

interface PageContent {
  title: string;
  head?: Markup;
  body: Markup;
}

export function renderDocument(language: string, { title, head, body }: PageContent): Markup {
  return markup`<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    ${head ?? null}
    <style>${STYLE}</style>
  </head>
  <body>${body}</body>
</html>`;
}

export function renderStoreDocument(store: Store, content: PageContent): Markup {
  const wording = getWording(store);
  return renderDocument(wording.language, {
    title: `${content.title} | ${store.name}`,
    head: markup`<meta property="og:site_name" content="${store.name}">
      <style>:root { --brand: ${store.brandColor}; }</style>
      ${content.head ?? null}`,
    body: markup`<div class="banner">${wording.delivery}</div>
      <header><a class="logo" href="/">${store.name}</a></header>
      <main>${content.body}</main>
      <footer>${wording.disclaimer}</footer>`,
  });
}

export function renderPhoto(product: Product): Markup | null {
  const photoUrl = getPhotoUrl(product);
  return photoUrl === null ? null : markup`<img src="${photoUrl}" alt="${product.title}">`;
}

function renderCardPrice({ store, price, priorPrice }: Product): Markup {
  if (store.pageFormat === 'priceOnRequest') {
    return markup`${getWording(store).priceOnRequest}`;
  }
  return markup`${formatPrice(store, price)}
    ${priorPrice !== null && markup`<del>${formatPrice(store, priorPrice)}</del>`}`;
}

export function renderProductGrid(products: Product[]): Markup {
  const cards = products.map(
    product => markup`<a class="card" href="${getProductUrl(product)}">
      ${renderPhoto(product)}${product.title}<strong>${renderCardPrice(product)}</strong>
    </a>`,
  );
  return markup`<div class="grid">${cards}</div>`;
}
