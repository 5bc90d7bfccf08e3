import { getPhotoUrl, getProductUrl, getStoreUrl } from '../addresses';
import { markup, type Markup } from '../markup';
import { createXmlReply } from '../replies';
import type { Product, Reply, Store } from '../types';

const GOOGLE_NAMESPACE = 'http://base.google.com/ns/1.0';

function renderGoogleFields(product: Product): Markup {
  const formatPrice = (amount: number) => `${amount.toFixed(2)} ${product.store.currency}`;
  return markup`
    <g:id>${product.id}</g:id>
    <g:image_link>${getPhotoUrl(product)}</g:image_link>
    <g:condition>new</g:condition>
    <g:availability>${product.inStock ? 'in_stock' : 'out_of_stock'}</g:availability>
    <g:shipping><g:country>${product.store.country}</g:country><g:price>${formatPrice(15)}</g:price></g:shipping>
    <g:price>${formatPrice(product.priorPrice ?? product.price)}</g:price>
    ${product.priorPrice !== null && markup`<g:sale_price>${formatPrice(product.price)}</g:sale_price>`}`;
}

export function renderGoogleRss(store: Store, products: Product[]): Reply {
  const items = products.map(
    product => markup`<item>
      <title>${product.title}</title>
      <link>${getProductUrl(product)}</link>
      ${renderGoogleFields(product)}
    </item>`,
  );
  return createXmlReply(markup`<rss version="2.0" xmlns:g="${GOOGLE_NAMESPACE}"><channel>
    <title>${store.name}</title>
    <link>${getStoreUrl(store)}</link>
    <description>${store.tagline}</description>
    ${items}
  </channel></rss>`);
}

export function renderGoogleAtom(store: Store, products: Product[]): Reply {
  const entries = products.map(
    product => markup`<entry>
      <title>${product.title}</title>
      <link href="${getProductUrl(product)}"/>
      ${renderGoogleFields(product)}
    </entry>`,
  );
  return createXmlReply(markup`<feed xmlns="http://www.w3.org/2005/Atom" xmlns:g="${GOOGLE_NAMESPACE}">
    <title>${store.name}</title>
    <link rel="self" href="${getStoreUrl(store)}"/>
    <updated>${new Date().toISOString()}</updated>
    ${entries}
  </feed>`);
}

export function renderCeneo(_store: Store, products: Product[]): Reply {
  const offers = products.map(
    product => markup`<o id="${product.id}" url="${getProductUrl(product)}" price="${product.price.toFixed(2)}"
        avail="${product.inStock ? 1 : 99}" stock="${product.inStock ? 12 : 0}">
      <name>${product.title}</name>
      <imgs><main url="${getPhotoUrl(product)}"/></imgs>
    </o>`,
  );
  return createXmlReply(markup`<offers version="1"><group name="other">${offers}</group></offers>`);
}

export function renderYml(store: Store, products: Product[]): Reply {
  const offers = products.map(
    product => markup`<offer id="${product.id}" available="${String(product.inStock)}">
      <url>${getProductUrl(product)}</url>
      <price>${product.price}</price>
      ${product.priorPrice !== null && markup`<oldprice>${product.priorPrice}</oldprice>`}
      <currencyId>${store.currency}</currencyId>
      <picture>${getPhotoUrl(product)}</picture>
      <name>${product.title}</name>
    </offer>`,
  );
  return createXmlReply(markup`<!DOCTYPE yml_catalog SYSTEM "shops.dtd">
  <yml_catalog date="${new Date().toISOString().slice(0, 16).replace('T', ' ')}"><shop>
    <name>${store.name}</name>
    <url>${getStoreUrl(store)}</url>
    <currencies><currency id="${store.currency}" rate="1"/></currencies>
    <offers>${offers}</offers>
  </shop></yml_catalog>`);
}
