import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findCatalog } from './catalogs';
import { findProductById, findProductBySlug, listProducts } from './inventory';
import { markup } from './markup';
import { renderDocument } from './pages/layout';
import { renderHomePage } from './pages/listPages';
import { renderProductPage } from './pages/productPage';
import { createHtmlReply, createReply, createTextReply, NOT_FOUND } from './replies';
import type { Product, Reply, Store } from './types';

const PHOTO_DIRECTORY = path.join(__dirname, '../../node_modules/@vendure/create/assets/images');
const PRODUCT_PATH = /^\/products\/([\w-]+)$/;
// Shoper's catalog gives an image's identifier, from which a client builds one of the last two.
const PHOTO_PATH =
  /^\/(?:photos\/|userdata\/public\/gfx\/|environment\/cache\/images\/\d+_\d+_productGfx_)(\d+)/;

const ROBOTS_TXT = 'User-agent: *\nDisallow: /cart\nDisallow: /checkout\n';

const BLOCKED_PAGE = renderDocument('en', {
  title: 'Access denied',
  body: markup`<main><h1>Access denied</h1><p>Verify that you are a human.</p></main>`,
});

async function servePhoto(product: Product | undefined): Promise<Reply> {
  if (!product?.photo) {
    return NOT_FOUND;
  }
  const photo = await readFile(path.join(PHOTO_DIRECTORY, `${product.photo}-unsplash.jpg`));
  return createReply('image/jpeg', photo);
}

export async function serveStorefront(store: Store, url: URL, isBrowser: boolean): Promise<Reply> {
  const { pathname, searchParams } = url;
  if (pathname === '/robots.txt') {
    return createTextReply(ROBOTS_TXT);
  }
  if (store.blocksRobots && !isBrowser) {
    return createHtmlReply(BLOCKED_PAGE, 403);
  }
  if (pathname === '/') {
    return createHtmlReply(renderHomePage(store));
  }
  const catalog = findCatalog(store);
  if (pathname === catalog?.path) {
    return catalog.render(store, listProducts(store), searchParams);
  }
  const product = findProductBySlug(PRODUCT_PATH.exec(pathname)?.[1]);
  if (product?.store === store) {
    return createHtmlReply(renderProductPage(product, searchParams.get('variant')));
  }
  return servePhoto(findProductById(PHOTO_PATH.exec(pathname)?.[1]));
}
